import { mkdirSync } from 'node:fs';
import pino from 'pino';
import { startSandbox } from '../../sandbox/src/index.js';
import { createMailer } from './accounts/mail/mailer.js';
import { createApp } from './api/app.js';
import { startEraser } from './api/erasure/eraser.js';
import { keepPruningReplies } from './api/http/idempotency.js';
import { consultIfDoubted } from './api/unaskedConsults.js';
import { listen } from './api/listen.js';
import { startAuthority } from './authority/start.js';
import { systemClock } from './base/clock.js';
import { createNotices } from './base/db/notices.js';
import { openDatabase } from './base/db/open.js';
import { watchDatabase } from './base/db/outage.js';
import { sharingCommits } from './base/db/sharedCommits.js';
import { clearScratch, lockFolder } from './base/folderLock.js';
import { readInstallation } from './base/installation.js';
import { SetupError } from './base/setupError.js';
import { createTurns } from './base/turns.js';
import { openVault } from './base/vault.js';
import { createWorkers } from './base/workers.js';
import { keepIndexing } from './documents/listing/indexing.js';
import { startRereading } from './documents/files/reread.js';
import { createDocumentCache } from './documents/records/documentCache.js';
import { createReader } from './formats/extraction/index.js';

/** Gives the function that frees it. Only servers on PostgreSQL may share a folder. */
function takeDataFolder({ DATA_DIR, DATABASE_URL }) {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const unlock = DATABASE_URL ? () => {} : lockFolder(DATA_DIR);
  if (!unlock) {
    throw new SetupError(
      `The data folder ${DATA_DIR} is in use by another server.\n` +
        'Stop that one, or set DATA_DIR to another folder. Only PostgreSQL serves several.',
    );
  }
  clearScratch(DATA_DIR);
  return unlock;
}

async function ownSandbox({ settings, clock }, closers) {
  if (settings.AUTHORITY !== 'sandbox') return undefined;
  const sandbox = await startSandbox({ dataDir: settings.DATA_DIR, clock, inventsTrade: true });
  closers.push(sandbox.close);
  return sandbox;
}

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
    closers.push(takeDataFolder(settings));
    const notices = createNotices();
    const db = await openDatabase(settings, {
      log,
      inMemory: options.inMemory,
      onNotice: notices.hear,
    });
    closers.push(() => db.destroy(), notices.close);
    await notices.start(db, settings);
    const installation = await readInstallation(db, settings);
    const vault = await openVault(db, settings);
    const reader = createReader({ log });
    const workers = createWorkers();
    closers.push(reader.close, workers.close);
    const turns = createTurns(db);
    const services = { settings, clock, log, db, installation, vault, reader, workers, turns };

    services.notices = notices;
    services.transact = sharingCommits(db);
    services.keptJson = createDocumentCache(8);
    services.keptPdfs = createDocumentCache(8);
    services.databaseWatch = watchDatabase(db);
    services.mailer = createMailer(services, () => settings.PUBLIC_URL ?? listener.url);
    closers.push(services.mailer.settled);
    services.sandbox = options.sandbox ?? (await ownSandbox(services, closers));
    startAuthority(services, closers, options);
    closers.push(keepPruningReplies(services), keepIndexing(services));
    services.rereading = startRereading(services, consultIfDoubted);
    closers.push(services.rereading.stop);
    services.eraser = startEraser(services);
    closers.push(services.eraser.stop);

    const listener = await listen(wrap(createApp(services)), settings);
    // Held requests end first, or the listener would wait for them.
    closers.push(listener.close, notices.close);
    // Not before: a job's mail links to this address.
    services.jobs.wake();
    return { url: listener.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
