import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import http from 'node:http';
import pino from 'pino';
import { systemClock } from './clock.js';
import { openDatabase } from './db/open.js';
import { readInstallation } from './host/installation.js';
import { openVault } from './host/vault.js';
import { createApp } from './http/app.js';

/**
 * Opens everything that the routes depend on, and listens. Tests pass their own clock, log and
 * sandbox, an in-memory database, or a `wrap` that puts something in front of the app.
 */
export async function startServer(settings, options = {}) {
  const {
    clock = systemClock,
    log = pino({ level: settings.LOG_LEVEL }),
    wrap = app => app,
  } = options;
  const closers = [];
  const close = async () => {
    while (closers.length) await closers.pop()();
  };

  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    const db = await openDatabase(settings, { log, inMemory: options.inMemory });
    closers.push(() => db.destroy());
    const installation = await readInstallation(db, settings);
    const services = { settings, clock, log, db, installation, vault: openVault(settings) };

    const listener = http.createServer(wrap(createApp(services)));
    await once(listener.listen(settings.PORT, settings.HOST), 'listening');
    closers.push(() => {
      listener.closeAllConnections();
      return once(listener.close(), 'close');
    });
    return { url: `http://${settings.HOST}:${listener.address().port}`, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
