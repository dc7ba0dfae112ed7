import { setTimeout as sleep } from 'node:timers/promises';
import { ERRORS, Refusal } from '#core';

const USUAL_CODES = { 401: 'unauthenticated', 422: 'invalid_request', 429: 'rate_limited' };

function refuse(request, response, fault) {
  const { status, code = USUAL_CODES[status] ?? 'internal' } = fault;
  // Beyond 500, an error that names no cause is a gateway's own page.
  if (status > 500 && !fault.code) {
    request.resume();
    return response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Error</h1>');
  }
  const body = ERRORS[code] ? new Refusal(code, { reason: 'refused for a test' }) : { code };
  request.resume();
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/**
 * Cuts the reply short after the server has done the work. It starts well, because a browser
 * silently repeats a request whose connection closes before the first byte. With a `status`, a
 * gateway's error takes its place.
 */
function loseReply(response, { status }) {
  const reply = status
    ? `HTTP/1.1 ${status} Error\r\nconnection: close\r\ncontent-length: 0\r\n\r\n`
    : 'HTTP/1.1 200 OK\r\ncontent-length: 99\r\n\r\n{';
  response.write = () => true;
  response.end = () => response.socket?.end(reply);
}

/**
 * Makes the real server misbehave: pass `wrap` to startTestServer. `inject(fault)` gives the function
 * that lifts it. A fault has `method` and `path` (a RegExp) to choose requests, `times` (1 unless
 * given), and any of `delayMs`, `until` (a promise), `status` with an optional `code`, and `loseReply`.
 */
export function createFaults() {
  const active = new Set();
  const requests = [];

  function take({ method, url }) {
    const fault = [...active].find(
      each => (each.method ?? method) === method && (each.path?.test(url) ?? true),
    );
    if (fault && --fault.times === 0) active.delete(fault);
    return fault ?? {};
  }

  return {
    /** Every request so far, as `{ method, url, key, fault }`. */
    requests,
    inject(options) {
      const fault = { times: 1, ...options };
      active.add(fault);
      return () => active.delete(fault);
    },
    clear: () => active.clear(),
    wrap: app => async (request, response) => {
      const fault = take(request);
      const { method, url, headers } = request;
      requests.push({ method, url, key: headers['idempotency-key'], fault });
      if (fault.delayMs) await sleep(fault.delayMs);
      if (fault.until) await fault.until;
      if (fault.loseReply) loseReply(response, fault);
      else if (fault.status) return refuse(request, response, fault);
      app(request, response);
    },
  };
}
