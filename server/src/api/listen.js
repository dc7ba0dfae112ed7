import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { SetupError } from '../base/setupError.js';

const GRACE_MS = 10_000;

export const isEveryAddress = host => ['0.0.0.0', '::'].includes(host);

export const originOf = (protocol, host, port) =>
  `${protocol}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

function secureServer({ TLS_CERT_FILE, TLS_KEY_FILE }) {
  try {
    return https.createServer({
      cert: readFileSync(TLS_CERT_FILE),
      key: readFileSync(TLS_KEY_FILE),
    });
  } catch (error) {
    throw new SetupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a matching pair of PEM files: ${error.message}`,
    );
  }
}

/** Serves `handler`. Its `close` takes no new connection and lets running requests finish. */
export async function listen(handler, settings) {
  const { HOST, PORT, TLS_CERT_FILE } = settings;
  const server = TLS_CERT_FILE ? secureServer(settings) : http.createServer();
  // Longer than a proxy's usual minute, so that it never reuses a connection as we drop it.
  server.keepAliveTimeout = 65_000;
  let running = 0;
  server.on('request', (request, response) => {
    running++;
    response.once('close', () => running--);
    handler(request, response);
  });
  await once(server.listen(PORT, HOST), 'listening').catch(error => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${HOST}, port ${PORT} (${error.code}). Check HOST and PORT.`,
    );
  });

  const host = isEveryAddress(HOST) ? '127.0.0.1' : HOST;
  return {
    url: originOf(TLS_CERT_FILE ? 'https' : 'http', host, server.address().port),
    async close() {
      const closed = once(server.close(), 'close');
      for (let waited = 0; running && waited < GRACE_MS; waited += 20) await delay(20);
      server.closeAllConnections();
      await closed;
    },
  };
}
