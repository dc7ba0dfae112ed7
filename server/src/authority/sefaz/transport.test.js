import { constants } from 'node:crypto';
import { once } from 'node:events';
import https from 'node:https';
import pino from 'pino';
import { makeServerIdentity, makeTestCertificate } from '../../../../sandbox/src/certificates.js';
import { openPfx } from '../certificates/pfx.js';
import { createTransport } from './transport.js';

// Habits of the real servers that the sandbox does not have, played by a server on loopback.

const CNPJ = '45723174000110';
let host;
let identity;

beforeAll(async () => {
  host = await makeServerIdentity({ commonName: 'test', hosts: ['127.0.0.1'], days: 1 });
  const { pfx, password } = await makeTestCertificate({ cnpj: CNPJ });
  identity = { id: 'test', ...openPfx(pfx, password).identity };
});

async function sendTo(listener, options, connection) {
  const server = https.createServer({ ...host, maxVersion: 'TLSv1.2', ...options }, listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const transport = createTransport({
    ca: host.cert,
    log: pino({ level: 'silent' }),
    ...connection,
  });
  const url = `https://127.0.0.1:${server.address().port}/`;
  const result = await transport.send(identity, url, { contentType: 'text/xml', body: '<a/>' });
  transport.close();
  server.closeAllConnections();
  await once(server.close(), 'close');
  return result;
}

test('the certificate is presented when it is asked for only after the request', async () => {
  // A server that wants a certificate must not resume the anonymous session.
  const secureOptions = constants.SSL_OP_NO_SESSION_RESUMPTION_ON_RENEGOTIATION;
  const { xml } = await sendTo(
    (request, response) =>
      request.resume().on('end', () => {
        const { socket } = request;
        const asking = { requestCert: true, rejectUnauthorized: false };
        socket.renegotiate(asking, () => response.end(socket.getPeerCertificate().subject.CN));
      }),
    { secureOptions },
  );
  expect(xml).toContain(CNPJ);
});

test('a server with only CBC suites is reached, and its Latin-1 is read', async () => {
  const reply = '<?xml version="1.0" encoding="ISO-8859-1"?><a>Rejeição</a>';
  const answer = (_, response) => response.end(Buffer.from(reply, 'latin1'));
  expect(await sendTo(answer, { ciphers: 'ECDHE-RSA-AES256-SHA384' })).toEqual({ xml: reply });
});

const status = code => (_, response) => response.writeHead(code).end();
const breakOff = (_, response) => response.write('<ret', () => response.destroy());
const stall = () => {};

test.each([
  ['HTTP 403', 'certificate', false, () => sendTo(status(403))],
  ['HTTP 503', 'http', false, () => sendTo(status(503))],
  ["a gateway's time-out", 'http', true, () => sendTo(status(504))],
  ['a reply that breaks off', 'dropped', true, () => sendTo(breakOff)],
  ['a server that stalls', 'timeout', true, () => sendTo(stall, {}, { timeoutMs: 1500 })],
  ['an unknown root', 'trust', false, () => sendTo(stall, {}, { ca: identity.cert })],
  [
    'no TLS version in common',
    'handshake',
    false,
    () => sendTo(stall, { minVersion: 'TLSv1', maxVersion: 'TLSv1.1' }),
  ],
])(
  '%s is named "%s", and whether the request may have been read is %s',
  async (_, failure, mayHaveArrived, send) => {
    expect(await send()).toMatchObject({ failure, mayHaveArrived });
  },
);
