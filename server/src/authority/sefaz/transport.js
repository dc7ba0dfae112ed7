import { once } from 'node:events';
import https from 'node:https';
import { createSecureContext } from 'node:tls';
import { LIMITS } from '#core';
import { decodeXml } from '../../formats/xml/tree.js';

export const CALL_TIMEOUT_MS = 45_000;
// Below the servers' own keep-alive, so that a request never goes out on a closing connection.
const IDLE_SOCKET_MS = 3000;
const IDLE_AGENT_MS = 5 * 60_000;

const CERTIFICATE_ALERT = /alert (handshake failure|unknown ca|.*certificate)/i;
const UNTRUSTED = /CERT|UNABLE_TO_VERIFY|INVALID_CA|INVALID_PURPOSE/;
const NO_ROUTE = /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|E(HOST|NET)UNREACH)$/;

/** `progress.isConnected` is set once the handshake is over, and the request can have been read. */
async function post(url, { contentType, body }, options, progress) {
  const headers = { 'content-type': contentType, 'content-length': Buffer.byteLength(body) };
  const request = https.request(url, { method: 'POST', headers, ...options });
  request.once('socket', socket => {
    progress.isConnected = socket.authorized;
    if (!socket.authorized) socket.once('secureConnect', () => (progress.isConnected = true));
  });
  // A failure after the reply has begun surfaces where the reply is read.
  const [response] = await once(request.on('error', () => {}).end(body), 'response');
  const chunks = [];
  let size = 0;
  for await (const chunk of response) {
    if ((size += chunk.length) > LIMITS.xmlBytes) throw new RangeError('The reply is too large');
    chunks.push(chunk);
  }
  return { status: response.statusCode, bytes: Buffer.concat(chunks) };
}

function failureOf({ code = '', message }, { isConnected }, signal) {
  if (signal.aborted || code === 'ETIMEDOUT') return 'timeout';
  if (CERTIFICATE_ALERT.test(message)) return 'certificate';
  if (isConnected) return 'dropped';
  if (UNTRUSTED.test(code)) return 'trust';
  return NO_ROUTE.test(code) ? 'network' : 'handshake';
}

/** A SOAP fault comes with 500, and is read like any reply. */
function outcomeOf({ status, bytes }) {
  if (status === 200 || status === 500) return { xml: decodeXml(bytes) };
  return {
    failure: status === 403 ? 'certificate' : 'http',
    detail: `HTTP ${status}`,
    mayHaveArrived: status > 500 && status !== 503,
  };
}

/**
 * HTTPS with a client certificate. `send` gives `{ xml }`, or `{ failure, detail, mayHaveArrived }`.
 * A failure is network, trust, handshake, certificate, timeout, dropped or http.
 */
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
    async send(identity, url, request, limitMs = timeoutMs) {
      const signal = AbortSignal.timeout(Math.min(limitMs, timeoutMs));
      const progress = {};
      let outcome;
      try {
        outcome = outcomeOf(
          await post(url, request, { agent: agentOf(identity), signal }, progress),
        );
      } catch (error) {
        const failure = failureOf(error, progress, signal);
        const mayHaveArrived = Boolean(progress.isConnected) && failure !== 'certificate';
        outcome = { failure, detail: failure === 'timeout' ? null : error.code, mayHaveArrived };
      }
      if (outcome.failure) {
        log.warn({ service: request.service, ...outcome }, 'a call to the authority failed');
      }
      return outcome;
    },
    close: () => [...agents.keys()].forEach(drop),
  };
}
