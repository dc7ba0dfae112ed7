import path from 'node:path';
import { sql } from 'kysely';
import { checkOf, composeKey, tickersOf } from '#core';
import { signUpWithCompany } from '../../../../testing/apiClient.js';
import { app, signedInDevice } from '../../../../testing/devices/device.js';
import { runDockStory } from '../../../../testing/devices/dockSimulation.js';
import { importSample } from '../../../../testing/dock.js';
import { createFaults } from '../../../../testing/faults.js';
import { joinCompany } from '../../../../testing/members.js';
import { handClock, scratchInstallation, startTestServer } from '../../../../testing/server.js';
import { runTaxdocs } from '../../../../testing/serverProcess.js';
import { readSettings } from '../../base/settings.js';
import { startServer } from '../../server.js';

const faults = createFaults();
let shared;
beforeAll(async () => {
  shared = await startTestServer({ inMemory: true, wrap: faults.wrap, clock: handClock() });
});
afterAll(() => shared.close());

test('a scan that release 1.0.0 had not sent arrives when it was read, and a typed key does not', async () => {
  const account = await signUpWithCompany(shared.url);
  const device = await signedInDevice(shared, account);
  const createdAt = new Date(shared.services.clock.now() - 3_600_000).toISOString();
  ['barcode', 'manual'].forEach((source, position) => {
    const operation = {
      id: source,
      kind: 'create_doc',
      companyId: account.company.id,
      userId: account.user.id,
      accessKey: composeKey({ number: position + 1 }),
      payload: { source },
      position,
      createdAt,
      state: 'queued',
      attempts: 0,
      notBefore: 0,
      revision: 0,
      version: 1,
    };
    device.disk.texts.set(
      `${device.select(app.selectScope)}/outbox/${source}`,
      JSON.stringify(operation),
    );
  });
  await device.restart();
  await device.sync();

  expect(device.operations()).toEqual([]);
  expect(device.documents()).toMatchObject([
    { source: 'manual', arrivedAt: null },
    { source: 'barcode', arrivedAt: createdAt, arrivedBy: account.email },
  ]);
});

test('two devices that crash and lose replies agree on arrivals, moves and checks', async () => {
  const kinds = new Set();
  for (let seed = 1; seed <= Number(process.env.SEEDS ?? 8); seed++) {
    for (const kind of await runDockStory({ server: shared, faults }, seed)) kinds.add(kind);
  }
  expect([...kinds].sort()).toEqual(['arrival', 'check', 'create_doc', 'move']);
}, 600_000);

test("after a restore, arrivals, deliveries and checks come back in their authors' names", async () => {
  const scratch = await scratchInstallation();
  const settings = readSettings({ ...scratch.env, DATABASE_URL: undefined });
  const backup = path.join(settings.DATA_DIR, 'backup.sqlite');
  let server = await startServer(settings);
  try {
    const ana = await signUpWithCompany(server.url);
    const bia = await joinCompany(server.url, ana);
    const kept = await importSample(ana, { number: 1 }, { items: 3 });
    await sql`vacuum into ${backup}`.execute(server.services.db);

    const lost = await importSample(ana, { number: 2 }, { items: 3 });
    const fed = await ana.capture(composeKey({ number: 3 }), 'feed');
    const devices = await Promise.all([ana, bia].map(user => signedInDevice(server, user)));
    const syncAll = async () => {
      for (const device of [...devices, ...devices]) await device.sync();
    };
    await syncAll();
    const arrivedAt = new Date().toISOString();
    const scans = [kept, lost, fed].map(({ accessKey }) => ({ accessKey, arrivedAt }));
    await devices[1].dispatch(app.saveScans(scans, 'load'));
    const remarks = [{ id: 'r', item: 3, kind: 'over', quantity: 2 }];
    for (const document of [kept, lost]) {
      await devices[0].dispatch(app.changeCheck(document, { right: [1] }));
      await devices[1].dispatch(app.changeCheck(document, { right: [2], remarks }));
    }
    await syncAll();
    const dockOf = each => ({
      arrival: [each.arrivedAt, each.arrivedBy, each.dock?.deliveries],
      tickers: tickersOf(checkOf(each)),
      remarks: checkOf(each).remarks,
    });
    const shownOn = device => new Map(device.documents().map(each => [each.number, dockOf(each)]));
    const before = shownOn(devices[0]);
    expect(before.get(2).arrival).toMatchObject([arrivedAt, bia.email, [{ id: 'load' }]]);

    await server.close();
    const env = { ...scratch.env, DATABASE_URL: '' };
    expect(await runTaxdocs(env, 'restore', backup, '--replace')).toMatchObject({ status: 0 });
    server = await startServer(settings);
    for (const device of devices) device.server = server;
    await syncAll();

    for (const device of devices) {
      expect(device.operations()).toEqual([]);
      expect(shownOn(device)).toEqual(before);
    }
  } finally {
    await server.close().finally(scratch.remove);
  }
});
