import { once } from 'node:events';
import https from 'node:https';
import { createSecureContext } from 'node:tls';
import { LIMITS } from '#core';
import { decodeXml } from '../../formats/xml/tree.js';

const CALL_TIMEOUT_MS = 20_000;
// Below the servers' own keep-alive, so that a request never goes out on a closing connection.
const IDLE_SOCKET_MS = 3000;
const IDLE_AGENT_MS = 5 * 60_000;
const CERTIFICATE_ALERT = /alert (handshake failure|unknown ca|.*certificate)/i;

async function post(url, { contentType, body }, options) {
  const headers = { 'content-type': contentType, 'content-length': Buffer.byteLength(body) };
  const request = https.request(url, { method: 'POST', headers, ...options });
  // A failure after the reply has begun surfaces where the reply is read.
  const [response] = await once(request.on('error', () => {}).end(body), 'response');
  const chunks = [];
  let size = 0;
  for await (const chunk of response) {
    if ((size += chunk.length) > LIMITS.xmlBytes) throw new RangeError('The reply is too large');
    chunks.push(chunk);
  }
  return { status: response.statusCode, xml: decodeXml(Buffer.concat(chunks)) };
}

/** HTTPS with a client certificate. `send` gives `{ xml }`, or `{ failure }` with a meaning. */
export function createTransport({ ca, log, timeoutMs = CALL_TIMEOUT_MS }) {
  const agents = new Map();

  function drop(id) {
    const { agent, expiry } = agents.get(id);
    clearTimeout(expiry);
    agent.destroy();
    agents.delete(id);
  }

  function agentOf({ id, key, cert, chain }) {
    if (!agents.has(id)) {
      const agent = new https.Agent({
        secureContext: createSecureContext({ key, cert: cert + chain, ca }),
        // Stated, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn it off.
        rejectUnauthorized: true,
        keepAlive: true,
        timeout: IDLE_SOCKET_MS,
      });
      agents.set(id, { agent, expiry: setTimeout(drop, IDLE_AGENT_MS, id).unref() });
    }
    agents.get(id).expiry.refresh();
    return agents.get(id).agent;
  }

  return {
    async send(identity, url, request) {
      const { service } = request;
      try {
        const options = { agent: agentOf(identity), signal: AbortSignal.timeout(timeoutMs) };
        const { status, xml } = await post(url, request, options);
        if (status !== 200) log.warn({ service, status }, 'the authority sent an HTTP error');
        return status === 403 ? { failure: 'certificate_refused' } : { xml };
      } catch (error) {
        log.warn({ service, code: error.code }, 'a call to the authority failed');
        return {
          failure: CERTIFICATE_ALERT.test(error.message) ? 'certificate_refused' : 'unreachable',
        };
      }
    },
    close: () => [...agents.keys()].forEach(drop),
  };
}
