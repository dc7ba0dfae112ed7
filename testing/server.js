import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { startServer } from '../server/src/server.js';
import { readSettings } from '../server/src/base/settings.js';
import { apiClient } from './apiClient.js';

/** A clock that moves only when told to. */
export function handClock(start = Date.now()) {
  let now = start;
  return { now: () => now, advance: ms => (now += ms) };
}

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database when TEST_DATABASE_URL is set. */
export async function scratchInstallation() {
  const env = {
    PORT: '0',
    LOG_LEVEL: 'error',
    ATTEMPTS_PER_ADDRESS: '1000000',
    DATA_DIR: mkdtempSync(path.join(os.tmpdir(), 'taxdocs-')),
  };
  const database = process.env.TEST_DATABASE_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await administer(`create database ${database}`);
    env.ENCRYPTION_KEY = randomBytes(32).toString('hex');
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: database,
    }).href;
  }
  async function remove() {
    rmSync(env.DATA_DIR, { recursive: true, force: true });
    if (database) await administer(`drop database ${database} with (force)`);
  }
  return { env, remove };
}

/** The real server on a scratch installation. `env` adds settings; the rest goes to startServer. */
export async function startTestServer({ env, ...options } = {}) {
  const scratch = await scratchInstallation();
  const server = await startServer(readSettings({ ...scratch.env, ...env }), options);
  return {
    ...server,
    api: apiClient(server.url),
    close: () => server.close().finally(scratch.remove),
  };
}
