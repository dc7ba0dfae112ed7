import { once } from 'node:events';
import https from 'node:https';
import { decodeBuffer } from 'encoding-sniffer';
import { cnpjRoot } from '#core';
import { makeServerIdentity } from './certificates.js';
import { createFaults } from './faults.js';
import { createHandler } from './handler.js';
import { recount, settleHistory } from './history.js';
import { inventDocument } from './invented/index.js';
import { readIssuedDocument } from './loaded.js';
import { openMemory } from './memory.js';
import { authorize, cancelDocument, findDocument } from './registry.js';
import { openFeed } from './services/distribution.js';
import { eventsOf, register } from './services/events.js';
import { accept } from './services/manifestation.js';

export { makeKeyPair, makeTestCertificate } from './certificates.js';
export { scenarioOf } from './invented/index.js';
export { TRADES } from './invented/trades.js';

const LOOPBACK = { commonName: 'Sefaz sandbox', hosts: ['127.0.0.1'], days: 3650 };

let identityOfProcess;

/**
 * Starts a local Sefaz on loopback. Without `dataDir` it forgets everything when it closes. With
 * `inventsTrade`, invented suppliers send documents to whoever reads a feed.
 */
export async function startSandbox({ dataDir, clock = Date, inventsTrade = false } = {}) {
  const identity = await (identityOfProcess ??= makeServerIdentity(LOOPBACK));
  const memory = openMemory(dataDir);
  const faults = createFaults();
  const calls = [];
  // Any client certificate passes the handshake: the handler judges it, as Sefaz does.
  const server = https.createServer(
    { ...identity, requestCert: true, rejectUnauthorized: false, maxVersion: 'TLSv1.2' },
    createHandler({ memory, clock, faults, calls, inventsTrade }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const change = work => memory.atomically(() => work({ memory, now: clock.now() }));

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    ca: identity.cert,
    calls,
    fault: faults.add,

    /** Authorizes an issuer's XML, which then has its real parties, digest and deadlines. */
    load: (xml, { authorizedAt, authorizer } = {}) =>
      change(context => {
        const text =
          typeof xml === 'string' ? xml : decodeBuffer(xml, { defaultEncoding: 'UTF-8' });
        const utf8 = text.trimStart().replace(/^(<\?xml[^>]*encoding=.)[\w-]+/, '$1UTF-8');
        const document = readIssuedDocument(utf8, { authorizedAt, now: context.now });
        authorize(context, { ...document, authorizer });
        return document.key;
      }),

    /** Authorizes a key now, with invented content but a fixed recipient and real deadlines. */
    issue: (key, recipient) =>
      change(context => {
        const times = { issuedAt: context.now, authorizedAt: context.now };
        authorize(context, inventDocument(key, recipient, { ...times, invented: false }));
        return key;
      }),

    /** Registers an event as other software of the company's would have. */
    declare: (author, key, type) =>
      change(context => {
        const event = { id: type + key, organ: '91', author, key, type, sequence: 1 };
        const document = findDocument(context, key, author);
        return document.family === 'nfe'
          ? accept(context, event, document)
          : register(context, event);
      }),

    /** Gives invented documents a past. See `settleHistory`. */
    settle: histories => change(context => histories.forEach(each => settleHistory(context, each))),

    /** All that the authority would tell `asker` of a key, with no call and no limit. */
    recount: (asker, key) => recount({ memory, now: clock.now() }, asker, key),

    eventsOf: (author, key) => eventsOf(memory, author, key),

    /** Every item that a CNPJ's feed has numbered, as `{ nsu, key, kind }`. */
    itemsOf: (cnpj, family) =>
      change(context =>
        Array.from({ length: openFeed({ ...context, family }, cnpj).highest }, (_, index) => ({
          nsu: index + 1,
          ...memory.get(cnpj, `item/${family}/${index + 1}`),
        })),
      ),

    cancel: key => change(context => cancelDocument(context, key)),

    /** Erases what a CNPJ asked and declared, for when its company is deleted. */
    forget(cnpj, { hasBranches } = {}) {
      change(() => (hasBranches ? [cnpj] : [cnpj, cnpjRoot(cnpj)]).forEach(memory.forget));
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
