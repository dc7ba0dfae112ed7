import { renameSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { composeKey, EVENT_CODES } from '#core';
import { apiClient, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { app, pickedFile, signedInDevice } from '../../../../testing/devices/device.js';
import { seedDocuments } from '../../../../testing/seedDocuments.js';
import { scratchInstallation, startTestServer } from '../../../../testing/server.js';
import { openDatabase } from '../../base/db/open.js';
import { sqliteFile } from '../../base/db/sqlite.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../base/settings.js';

// The app's own copy of a company's documents, against the real server.

let server;
let account;
beforeAll(async () => (server = await startTestServer({ inMemory: true })));
afterAll(() => server.close());
beforeEach(async () => (account = await signUpWithCompany(server.url)));

const keyOf = number => composeKey({ number });
const capture = (device, ...numbers) =>
  device.dispatch(
    app.saveCaptures(numbers.map(number => ({ accessKey: keyOf(number), source: 'manual' }))),
  );
const namesOn = (device, folder) =>
  [...device.disk.texts.keys()].filter(name => name.includes(folder));

async function deviceWith(count) {
  const keys = await seedDocuments(server.services.db, account.company, count);
  const device = await signedInDevice(server, account);
  await device.sync();
  return { device, keys };
}

test('a large company opens offline, and a save writes only what changed', async () => {
  const { device, keys } = await deviceWith(2500);
  device.offline = true;
  await device.restart();
  expect(device.select(app.selectDocumentsLoaded)).toBe(true);
  expect(device.documents().map(each => each.accessKey)).toEqual(keys.toReversed());
  expect(Math.max(...[...device.disk.texts.values()].map(text => text.length))).toBeLessThan(
    500_000,
  );

  device.offline = false;
  device.disk.writes.length = 0;
  await device.dispatch(app.setBookmarked([keys[5]], true));
  await device.sync();
  await device.sync();
  expect(JSON.stringify(device.disk.writes).length).toBeLessThan(5000);
});

test('many changes do not make the disk grow', async () => {
  const { device, keys } = await deviceWith(10);
  for (let round = 0; round < 120; round++) {
    await device.dispatch(app.setBookmarked([keys[1]], round % 2 === 1));
    await device.sync();
  }
  expect(namesOn(device, '/documents/').length).toBeLessThan(45);
  await device.restart();
  expect(device.documents()).toHaveLength(10);
  expect(device.select(app.selectDocument, keys[1]).bookmarked).toBe(true);
});

test.each([
  ['missing', (texts, name) => texts.delete(name)],
  ['damaged', (texts, name) => texts.set(name, '[{"acc')],
])('a copy with a %s part is fetched again, and unsent work stays', async (_, spoil) => {
  const { device } = await deviceWith(600);
  await capture(device, 1);
  spoil(device.disk.texts, namesOn(device, '/documents/')[0]);
  await device.restart();
  await device.sync();
  await device.restart();
  expect(device.documents()).toHaveLength(601);
});

test('a copy in the shape of release 1.0.0 serves offline, and is replaced though nothing changed', async () => {
  const { device } = await deviceWith(3);
  const fresh = device.documents();
  for (const name of namesOn(device, '/documents/')) {
    const stored = JSON.parse(device.disk.texts.get(name));
    const old = stored.map?.(({ flags, arrivedAt, instalments, ...document }) => document);
    device.disk.texts.set(name, JSON.stringify(old ?? { ...stored, version: 1 }));
  }
  await device.restart();
  expect(device.select(app.selectDocumentsLoaded)).toBe(true);
  expect(device.documents()).toMatchObject(fresh.map(({ id }) => ({ id, instalments: [] })));
  await device.sync();
  await device.restart();
  expect(device.documents()).toEqual(fresh);
});

test('a held request brings a colleague’s change, also in a branch that is followed', async () => {
  const branch = await succeeded(
    account.api.post('/companies', { name: 'Filial', cnpj: '45723174000200', uf: 'SP' }),
  );
  const device = await signedInDevice(server, account);
  await device.dispatch(app.companiesFollowed([branch.id]));
  await device.sync();
  for (const { id } of [account.company, branch]) {
    const listening = device.listen();
    await account.api.post(`/companies/${id}/documents`, { accessKey: keyOf(1) });
    expect(await listening).toBe(true);
    expect(device.select(app.selectDocuments, id)).toMatchObject([{ companyId: id }]);
  }
});

test('two tabs with no locks neither lose nor double each other’s work', async () => {
  const { device: one } = await deviceWith(0);
  const two = await signedInDevice(server, account, { disk: one.disk });
  await Promise.all([capture(one, 1, 2), capture(two, 2, 3)]);
  await Promise.all([one.reload(), two.reload()]);
  await Promise.all([one.sync(), two.sync()]);
  await one.restart();
  expect(
    one
      .documents()
      .map(each => each.number)
      .sort(),
  ).toEqual([1, 2, 3]);
  expect([one.operations(), two.operations(), one.faults, two.faults]).toEqual([[], [], [], []]);
});

describe('erasing', () => {
  test('signing out erases the documents, and keeps unsent work for the same user only', async () => {
    const { device } = await deviceWith(3);
    await capture(device, 1);
    device.signOut();
    const other = await signUpWithCompany(server.url);
    await device.signIn(other, [other.company]);
    await device.sync();
    expect([device.documents(), device.operations(), namesOn(device, account.company.id)]).toEqual([
      [],
      [],
      [],
    ]);

    await device.signIn(account, [account.company]);
    await device.sync();
    expect(device.documents().filter(each => each.id)).toHaveLength(4);
  });

  test('removal from a company erases its documents, and shows the work that was refused', async () => {
    const { device } = await deviceWith(3);
    await capture(device, 1);
    await server.services.db
      .deleteFrom('memberships')
      .where('userId', '=', account.user.id)
      .execute();
    device.changeSession({ companies: [], companyId: null });
    await device.sync();
    expect(namesOn(device, '/documents/')).toEqual([]);
    expect(device.operations()).toMatchObject([{ state: 'rejected', errorCode: 'company_left' }]);
  });

  test('deleting the account erases unsent work too', async () => {
    const { device } = await deviceWith(3);
    await capture(device, 1);
    await device.dispatch(app.importFiles([pickedFile('nota.xml', '<a/>')]));
    await device.dispatch(
      app.deviceDataErased({ scope: device.select(app.selectScope), everything: true }),
    );
    device.signOut();
    await new Promise(setImmediate);
    expect([namesOn(device, ''), device.disk.kept.size]).toEqual([[], 0]);
  });
});

test.each([
  ['a restore', db => db.updateTable('installation').set({ epoch: 'restored' }).execute()],
  ['a database file is copied back by hand', () => {}],
])(
  'after %s, a device sends again the captures that the server lacks, no event, and forgets no cancellation',
  async (_, mark) => {
    const scratch = await scratchInstallation();
    const settings = readSettings({ ...scratch.env, DATABASE_URL: undefined });
    const backup = path.join(settings.DATA_DIR, 'backup.sqlite');
    let running = await startServer(settings);
    try {
      const owner = await signUpWithCompany(running.url);
      await giveCertificate(owner);
      const device = await signedInDevice(running, owner);
      await capture(device, 410, 1);
      await device.sync();
      await sql`vacuum into ${backup}`.execute(running.services.db);

      await capture(device, 2, 3, 4);
      await device.dispatch(app.setBookmarked([keyOf(2)], true));
      await device.dispatch(app.deleteDocuments([keyOf(4)]));
      await device.dispatch(app.queueConsults([keyOf(410)]));
      await device.dispatch(app.queueEvents([keyOf(1), keyOf(2)], { code: EVENT_CODES.aware }));
      await device.sync();
      await running.services.jobs.idle();
      await device.sync();
      await running.close();
      await device.dispatch(app.setBookmarked([keyOf(3)], true));

      renameSync(backup, sqliteFile(settings));
      const db = await openDatabase(settings, {});
      await mark(db);
      await db.destroy();
      device.server = running = await startServer(settings);
      await device.sync();
      expect(device.select(app.selectDocument, keyOf(410)).verdict).toBe('cancelled');
      await running.services.jobs.idle();
      await device.sync();
      await device.restart();

      const { items } = await succeeded(
        apiClient(running.url, owner.token).get(`/companies/${owner.company.id}/documents`),
      );
      expect(items.map(each => [each.number, each.bookmarked, each.events.length]).sort()).toEqual([
        [1, false, 0],
        [2, true, 0],
        [3, true, 0],
        [410, false, expect.any(Number)],
      ]);
      expect(items.find(each => each.number === 410).status).toBe('cancelled');
      expect(device.documents()).toEqual(expect.arrayContaining(items));
      expect([device.documents().length, device.operations(), device.faults]).toEqual([4, [], []]);
    } finally {
      await running.close();
      await scratch.remove();
    }
  },
);
