import { once } from 'node:events';
import https from 'node:https';
import { decodeBuffer } from 'encoding-sniffer';
import { cnpjRoot } from '#core';
import { makeServerIdentity } from './certificates.js';
import { createFaults } from './faults.js';
import { createHandler } from './handler.js';
import { readIssuedDocument } from './loaded.js';
import { openMemory } from './memory.js';
import { authorize, cancelDocument } from './registry.js';

export { makeTestCertificate } from './certificates.js';

const LOOPBACK = { commonName: 'Sefaz sandbox', hosts: ['127.0.0.1'], days: 3650 };

let identityOfProcess;

/** Starts a local Sefaz on loopback. Without `dataDir` it forgets everything when it closes. */
export async function startSandbox({ dataDir, clock = Date } = {}) {
  const identity = await (identityOfProcess ??= makeServerIdentity(LOOPBACK));
  const memory = openMemory(dataDir);
  const faults = createFaults();
  const calls = [];
  // Any client certificate passes the handshake: the handler judges it, as Sefaz does.
  const server = https.createServer(
    { ...identity, requestCert: true, rejectUnauthorized: false, maxVersion: 'TLSv1.2' },
    createHandler({ memory, clock, faults, calls }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const change = work => memory.atomically(() => work({ memory, now: clock.now() }));

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    ca: identity.cert,
    calls,
    fault: faults.add,

    /** Authorizes an issuer's XML, which then has its real parties, digest and deadlines. */
    load: (xml, { authorizedAt } = {}) =>
      change(context => {
        const text =
          typeof xml === 'string' ? xml : decodeBuffer(xml, { defaultEncoding: 'UTF-8' });
        const utf8 = text.trimStart().replace(/^(<\?xml[^>]*encoding=.)[\w-]+/, '$1UTF-8');
        const document = readIssuedDocument(utf8, { authorizedAt, now: context.now });
        authorize(context, document);
        return document.key;
      }),

    cancel: key => change(context => cancelDocument(context, key)),

    /** Erases what a CNPJ asked and declared, for when its company is deleted. */
    forget(cnpj) {
      change(() => [cnpj, cnpjRoot(cnpj)].forEach(memory.forget));
      calls.splice(0, calls.length, ...calls.filter(call => call.cnpj !== cnpj));
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      memory.close();
    },
  };
}
