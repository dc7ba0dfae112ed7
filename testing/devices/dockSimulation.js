import assert from 'node:assert/strict';
import { checkOf, moveOf, tickersOf } from '#core';
import { addMembership } from '../../server/src/accounts/members/memberships.js';
import { signUp, signUpWithCompany, succeeded } from '../apiClient.js';
import { addBranch, importSample } from '../dock.js';
import { app, signedInDevice } from './device.js';
import { seededRandom } from './simulation.js';
import { operationsOn } from './simulationChecks.js';

const STEPS = 36;
const NOTES = 3;
const ITEMS = 8;

/** What a clerk does, or what happens to their device, each with its weight. */
function movesOf({ random, faults, clock, keys, branch }) {
  const act = (device, thunk) =>
    device.dispatch(thunk).catch(error => assert.equal(error.code, 'storage_failed'));
  const key = () => random.pick(keys);
  const item = () => 1 + random.below(ITEMS);
  let names = 0;

  function scan(device) {
    const arrivedAt = new Date(clock.advance(1000)).toISOString();
    const captures = [key(), key()].map(accessKey => ({ accessKey, source: 'barcode', arrivedAt }));
    return act(device, app.saveScans(captures, random.below(2) ? `load-${names++}` : undefined));
  }
  function remark(device) {
    const remarks = [{ id: `r${names++}`, item: item(), kind: 'short', quantity: 1 }];
    return act(device, app.changeCheck(key(), { remarks }));
  }

  return [
    [4, scan],
    [5, device => act(device, app.changeCheck(key(), { right: [item(), item()] }))],
    [3, remark],
    [2, device => act(device, app.moveDocument(key(), branch))],
    [7, device => device.exchange()],
    [2, device => device.killAfter(random.below(24))],
    [1, device => device.restart()],
    [2, device => (device.offline = !device.offline)],
    [1, device => (device.disk.full = random.below(4) === 0)],
    [3, () => faults.inject({ method: random.pick(['PUT', 'PATCH', 'POST']), loseReply: true })],
    [1, () => faults.inject({ method: random.pick(['PUT', 'PATCH']), status: 503 })],
    [1, () => clock.advance(40_000)],
  ].flatMap(([weight, move]) => Array(weight).fill(move));
}

async function emptyOutbox(device) {
  device.killAfter(Infinity);
  device.offline = device.disk.full = false;
  for (let round = 0; device.operations().length; round++) {
    assert.ok(round < 10, `The outbox does not empty: ${JSON.stringify(device.operations())}`);
    await device.dispatch(app.retryOperations(device.operations().map(({ id }) => id)));
    await device.sync();
  }
}

/** The document holds all of these operations' work, each in its author's name. */
function assertHolds(document, operations) {
  const payloadsOf = kind =>
    operations.filter(each => each.kind === kind).map(each => each.payload);
  const [first] = payloadsOf('arrival').sort((a, b) => (a.at < b.at ? -1 : 1));
  assert.deepEqual(
    [document.arrivedAt, document.arrivedBy],
    [first?.at ?? null, first?.by ?? null],
  );

  const changes = payloadsOf('check');
  const check = checkOf(document);
  assert.deepEqual(new Set(tickersOf(check).keys()), new Set(changes.flatMap(c => c.right ?? [])));
  assert.deepEqual(
    check.remarks.map(({ id, by }) => `${id} ${by}`).sort(),
    changes.flatMap(({ remarks = [], by }) => remarks.map(({ id }) => `${id} ${by}`)).sort(),
  );
}

/**
 * Plays a random story of arrivals, moves and checks on two devices, with faults, and throws unless
 * all agree at the end with nothing lost. Gives how many operations of each kind there were.
 */
export async function runDockStory({ server, faults }, seed) {
  const { db, clock } = server.services;
  const random = seededRandom(seed);
  const [admin, colleague] = await Promise.all([signUpWithCompany(server.url), signUp(server.url)]);
  const branch = await addBranch(admin);
  const companyIds = [admin.company.id, branch.id];
  for (const companyId of companyIds) {
    await addMembership(db, { userId: colleague.user.id, companyId, role: 'operator' });
  }
  const keys = [];
  for (let number = 1; number <= NOTES; number++) {
    const fields = { number, issueMonth: new Date(clock.now()).toISOString().slice(0, 7) };
    keys.push((await importSample(admin, fields, { items: ITEMS })).accessKey);
  }
  const devices = await Promise.all([admin, colleague].map(user => signedInDevice(server, user)));
  for (const device of devices) {
    device.changeSession({ companyId: admin.company.id });
    await device.sync();
  }

  const moves = movesOf({ random, faults, clock, keys, branch });
  for (let step = 0; step < STEPS; step++) await random.pick(moves)(random.pick(devices));
  faults.clear();
  for (const device of devices) await emptyOutbox(device);

  const held = [];
  for (const companyId of companyIds) {
    const { items } = await succeeded(admin.api.get(`/companies/${companyId}/changes`));
    held.push(new Map(items.map(document => [document.accessKey, document])));
    for (const device of devices) {
      await device.dispatch(app.openCompany(companyId));
      const shown = items.map(each =>
        device.select(app.selectAnyDocument, each.accessKey, companyId),
      );
      assert.equal(
        JSON.stringify(shown),
        JSON.stringify(items),
        `Seed ${seed}: a device disagrees`,
      );
      assert.deepEqual(device.faults, []);
    }
  }

  const operations = devices.flatMap(operationsOn);
  for (const key of keys) {
    const own = operations.filter(each => each.accessKey === key);
    const [here, there] = held.map(documents => documents.get(key));
    assert.equal(
      Boolean(there),
      own.some(each => each.kind === 'move'),
    );
    assertHolds(here, own);
    // Unless a later scan brought it back, the branch has all of it too.
    if (moveOf(here)) assertHolds(there, own);
    const loads = own.map(each => each.payload.deliveryId).filter(Boolean);
    assert.deepEqual(new Set(here.dock?.deliveries?.map(({ id }) => id)), new Set(loads));
  }
  return operations.map(each => each.kind);
}
