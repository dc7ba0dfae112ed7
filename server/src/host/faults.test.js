import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { composeKey } from '#core';
import { findProgram } from '../../../scripts/programs.js';
import { apiClient, signUpWithCompany, succeeded } from '../../../testing/apiClient.js';
import { sampleXmlBytes } from '../../../testing/sampleXml.js';
import { scratchInstallation } from '../../../testing/server.js';
import { runTaxdocs, spawnServer } from '../../../testing/serverProcess.js';
import { withScratch } from '../base/folderLock.js';
import { withDatabase } from './commands/database.js';

const testIf = condition => (condition ? test : test.skip);
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

let scratch, server;
beforeEach(async () => (scratch = await scratchInstallation()));
afterEach(async () => {
  await server?.stop();
  await scratch.remove();
});

const health = () => apiClient(server.url).get('/health');

async function until(isSo) {
  while (!(await isSo())) await delay(50);
}

function expectOutage(reply, code) {
  expect(reply).toMatchObject({ status: 503, body: { code } });
  expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
}

/** A way to the test's own PostgreSQL that can be cut, as a restart of the database does. */
async function cuttableLink(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const relay = net.createServer(client => {
    const database = net.connect(port || 5432, hostname);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => {}));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` });
  return {
    url: url.href,
    restore: () => once(relay.listen(url.port, '127.0.0.1'), 'listening'),
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

testIf(onPostgres)('the server rides out dropped connections and a database restart', async () => {
  const link = await cuttableLink(scratch.env.DATABASE_URL);
  server = await spawnServer({ ...scratch.env, DATABASE_URL: link.url });
  const { api, company } = await signUpWithCompany(server.url);
  const base = `/companies/${company.id}`;
  await succeeded(api.post(`${base}/test-certificate`));
  const replies = [];
  let [number, isSaving] = [0, true];
  const clients = Array.from({ length: 8 }, async () => {
    while (isSaving) {
      const accessKey = composeKey({ number: ++number * 1000 });
      replies.push(await api.post(`${base}/documents`, { accessKey }));
    }
  });
  const saved = () => replies.filter(reply => reply.status === 201).map(reply => reply.body.id);
  const savedMore = (before = saved().length) => until(() => saved().length > before + 8);

  await savedMore();
  await withDatabase(scratch.env, db =>
    db
      .selectFrom('pg_stat_activity')
      .select(eb => eb.fn('pg_terminate_backend', ['pid']).as('ended'))
      .where(eb => eb('datname', '=', eb.fn('current_database')))
      .where(eb => eb('pid', '<>', eb.fn('pg_backend_pid')))
      .execute(),
  );
  await savedMore();
  link.cut();
  expectOutage(await health(), 'database_down');
  expectOutage(await api.get(`${base}/documents`), 'database_down');
  await link.restore();
  await savedMore();
  isSaving = false;
  await Promise.all(clients);

  const refusals = replies.filter(reply => reply.status !== 201).map(reply => reply.body.code);
  expect(new Set(refusals)).toEqual(new Set(['database_down']));
  const { items } = await succeeded(api.get(`${base}/changes`));
  expect(items.map(item => item.id)).toEqual(expect.arrayContaining(saved()));
  expect((await health()).status).toBe(200);
  const consulted = await succeeded(api.post(`/documents/${saved()[0]}/consult`));
  expect(consulted.status).toBe('authorized');
  await server.stop();
  link.cut();
});

testIf(!onPostgres && findProgram('prlimit'))(
  'a database that cannot grow says so, goes on reading, and recovers with room',
  async () => {
    server = await spawnServer(scratch.env);
    const { api, company } = await signUpWithCompany(server.url);
    const limitFiles = size => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    let number = 0;
    const importOne = () => {
      const notes = randomBytes(2000).toString('hex');
      const xml = sampleXmlBytes(composeKey({ number: ++number }), { items: 100, notes });
      return api.upload(`/companies/${company.id}/files`, xml);
    };
    await succeeded(importOne());
    limitFiles(2_000_000);
    let reply;
    await until(async () => (reply = await importOne()).status !== 200);

    expectOutage(reply, 'database_full');
    expectOutage(await health(), 'database_full');
    expect(server.output()).toMatch(/"cause":"database_full".*SQLITE_(FULL|IOERR)/);
    const { items } = await succeeded(api.get(`/companies/${company.id}/documents?limit=500`));
    expect(items).toHaveLength(number - 1);

    limitFiles('unlimited');
    expect((await importOne()).status).toBe(200);
    await until(async () => (await health()).status === 200);
  },
);

testIf(!onPostgres)(
  'a second server is refused the folder, even after a crash freed it',
  async () => {
    await (await spawnServer(scratch.env)).stop('SIGKILL');
    server = await spawnServer(scratch.env);
    expect(await runTaxdocs(scratch.env)).toEqual({
      status: 1,
      output: expect.stringContaining(`${scratch.env.DATA_DIR} is in use by another server`),
    });
  },
);

test("a start clears what a killed backup or restore left, and spares a running one's", async () => {
  const left = path.join(scratch.env.DATA_DIR, '.unfinished-killed');
  await withScratch(scratch.env.DATA_DIR, async running => {
    mkdirSync(left);
    writeFileSync(path.join(left, 'taxdocs.sqlite'), 'half a backup');
    server = await spawnServer(scratch.env);
    expect([existsSync(left), existsSync(running)]).toEqual([false, true]);
  });
});
