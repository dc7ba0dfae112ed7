import { composeKey, EVENT_CODES } from '#core';
import { signUp, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { app, signedInDevice } from '../../../../testing/devices/device.js';
import { createFaults } from '../../../../testing/faults.js';
import { handClock, startTestServer } from '../../../../testing/server.js';

// The app's own outbox, against the real server.

const faults = createFaults();
const aware = { code: EVENT_CODES.aware };
let server;
let account;
let device;
let clock;
let first;
let second;
let serial = 1000;

beforeAll(async () => (server = await startTestServer({ inMemory: true, wrap: faults.wrap })));
afterAll(() => server.close());
beforeEach(async () => {
  account = await signUpWithCompany(server.url);
  await giveCertificate(account);
  clock = handClock();
  device = await signedInDevice(server, account, { clock });
  await device.sync();
  [first, second] = [composeKey({ number: ++serial }), composeKey({ number: ++serial })];
  faults.requests.length = 0;
});
afterEach(() => {
  faults.clear();
  expect(device.faults).toEqual([]);
});

const capture = (...keys) =>
  device.dispatch(app.saveCaptures(keys.map(accessKey => ({ accessKey, source: 'barcode' }))));
const listed = async () =>
  (await succeeded(account.api.get(`/companies/${account.company.id}/documents`))).items;
const writes = () => faults.requests.filter(({ method }) => method !== 'GET');

async function finish() {
  await device.sync();
  await server.services.jobs.idle();
  await device.sync();
}

test('work done offline survives a restart, uses up no attempts, and goes in the order it was done', async () => {
  device.offline = true;
  await capture(first, second);
  await device.dispatch(app.queueEvents([second], aware));
  await device.dispatch(app.queueConsults([first]));
  await device.dispatch(app.setBookmarked([first], true));
  await device.restart();
  for (let round = 0; round < 6; round++) await device.sync();
  expect(device.select(app.selectOnline)).toBe(false);
  expect(device.documents()).toMatchObject([
    { accessKey: second, id: null, events: [{ state: 'queued' }], manifestation: 'none' },
    { accessKey: first, bookmarked: true, syncState: 'local' },
  ]);
  expect(device.operations().map(each => each.attempts)).toEqual([0, 0, 0, 0, 0]);

  const order = device.operations().map(each => each.id);
  device.offline = false;
  await finish();
  expect(writes().map(request => request.key)).toEqual(order);
  expect(device.operations()).toEqual([]);
  expect(device.documents()).toEqual(await listed());
});

test('a failing operation waits 30 s, 2 min, 10 min and 10 min, and holds up only its own document', async () => {
  await capture(first, second);
  await finish();
  const lift = faults.inject({ method: 'PATCH', status: 500, times: Infinity });
  await device.dispatch(app.setBookmarked([first], true));
  await device.dispatch(app.deleteDocuments([first, second]));
  await device.sync();
  for (const [index, wait] of [30_000, 120_000, 600_000, 600_000].entries()) {
    clock.advance(wait - 1);
    await device.sync();
    expect(device.operations()[0]).toMatchObject({ attempts: index + 1, state: 'queued' });
    clock.advance(1);
    await device.sync();
  }
  expect(device.operations()).toMatchObject([
    { state: 'failed', attempts: 5 },
    { kind: 'delete', attempts: 0 },
  ]);
  expect(await listed()).toMatchObject([{ accessKey: first }]);

  lift();
  await device.dispatch(app.retryOperations([device.operations()[0].id]));
  await device.sync();
  expect([device.operations(), await listed()]).toEqual([[], []]);
});

test('a refusal keeps the server’s message and is not sent again, while 408 and 429 only wait', async () => {
  await capture(first);
  for (const status of [408, 429, 422]) {
    faults.inject({ method: 'POST', status });
    await device.sync();
    expect(device.operations()[0].state).toBe(status === 422 ? 'rejected' : 'queued');
    clock.advance(30_000);
  }
  await device.sync();
  expect(writes()).toHaveLength(3);
  expect(device.operations()).toMatchObject([{ lastError: 'Invalid request: refused for a test' }]);
  expect(device.documents()).toMatchObject([{ accessKey: first }]);
});

test('a key that a colleague saved first is adopted, with the work queued on it', async () => {
  await capture(first);
  await device.dispatch(app.setBookmarked([first], true));
  const { id } = await account.capture(first, 'manual');
  await device.sync();
  expect(device.operations()).toEqual([]);
  expect(device.documents()).toMatchObject([{ id, source: 'manual', bookmarked: true }]);
});

test('work still leaves when the server fails to list changes', async () => {
  faults.inject({ method: 'GET', status: 500, times: Infinity });
  await capture(first);
  await device.sync();
  expect([device.operations(), device.documents()]).toMatchObject([[], [{ syncState: 'synced' }]]);
});

test('an event whose reply was lost is not shown as rejected after a colleague deletes the document', async () => {
  const { id } = await account.capture(first);
  await device.sync();
  const queued = await device.dispatch(app.queueEvents([first], aware));
  faults.inject({ method: 'POST', loseReply: true });
  await finish();
  await account.api.delete(`/documents/${id}`);
  clock.advance(30_000);
  await finish();
  expect(device.operations()).toEqual([]);
  expect(await device.dispatch(app.awaitOutcomes(queued))).toMatchObject([{ ok: true }]);
});

test('a double tap saves once', async () => {
  expect(await Promise.all([capture(first, first), capture(first)])).toEqual([
    { saved: [first], alreadyHeld: [] },
    { saved: [], alreadyHeld: [first] },
  ]);
});

test('an expired sign-in keeps the queue and still takes scans', async () => {
  await capture(first);
  faults.inject({ method: 'POST', status: 401 });
  await device.sync();
  await capture(second);
  await device.sync();
  expect(device.operations()).toMatchObject([{ attempts: 0, state: 'queued' }, { attempts: 0 }]);
  device.changeSession({ expired: false });
  await device.sync();
  expect(await listed()).toHaveLength(2);
});

test('work is never sent with another user’s token', async () => {
  await capture(first);
  device.token = (await signUp(server.url)).token;
  await device.sync();
  expect(writes().filter(request => request.key)).toEqual([]);
  expect(device.operations()).toMatchObject([{ attempts: 0, state: 'queued' }]);
});

test('a Wi-Fi sign-in page is not taken for the server’s receipt', async () => {
  await capture(first);
  faults.inject({ method: 'POST', status: 200 });
  await device.sync();
  expect(device.operations()).toMatchObject([{ state: 'queued', errorCode: 'unreachable' }]);
});

test('a full disk refuses a save, and does not stop earlier work from leaving', async () => {
  await capture(first);
  await device.dispatch(app.queueEvents([first], aware));
  device.disk.full = true;
  await expect(capture(second)).rejects.toMatchObject({ code: 'storage_failed' });
  await finish();
  expect(device.operations()).toEqual([]);
  expect(device.documents()).toMatchObject([{ accessKey: first, manifestation: 'aware' }]);
  expect(device.select(state => state.outbox.diskFull)).toBe(true);

  device.disk.full = false;
  await device.sync();
  expect(device.select(state => state.outbox.diskFull)).toBe(false);
  await device.restart();
  expect(device.documents()).toEqual(await listed());
});

test('a batch’s outcomes wait for every answer, and name each failure', async () => {
  const keys = [first, composeKey({ number: 404 }), composeKey({ model: '59', number: 1 })];
  await capture(...keys);
  const queued = await device.dispatch(app.queueConsults(keys));
  const again = await device.dispatch(app.queueConsults([first]));
  expect(again[0].operationId).toBe(queued[0].operationId);
  const outcomes = device.dispatch(app.awaitOutcomes(queued));
  await finish();
  expect((await outcomes).map(each => each.code)).toEqual([
    null,
    'unknown_to_authority',
    'consult_unavailable',
  ]);
});

describe('Discard', () => {
  const discard = () => device.dispatch(app.discardOperation(device.operations()[0].id));

  async function queueEvent() {
    await capture(first);
    await finish();
    return device.dispatch(app.queueEvents([first], aware));
  }

  test('of a capture takes the work that depends on it, with no connection', async () => {
    device.offline = true;
    await capture(first, second);
    const outcomes = device.dispatch(
      app.awaitOutcomes(await device.dispatch(app.queueConsults([first]))),
    );
    expect(await discard()).toBe('discarded');
    expect(device.operations()).toMatchObject([{ accessKey: second }]);
    expect(await outcomes).toMatchObject([{ ok: false, code: 'operation_discarded' }]);
  });

  test('of an event that never reached the server asks it first, and stops a late arrival', async () => {
    await queueEvent();
    faults.inject({ method: 'POST', status: 500 });
    await device.sync();
    device.offline = true;
    await expect(discard()).rejects.toMatchObject({ code: 'unreachable' });
    device.offline = false;
    const [{ id, documentId }] = device.operations();
    expect(await discard()).toBe('discarded');
    const late = await account.api.post(`/documents/${documentId}/events`, aware, {
      'idempotency-key': id,
    });
    expect(late.body.code).toBe('operation_discarded');
    await finish();
    expect(await listed()).toMatchObject([{ events: [] }]);
  });

  test('of an event whose reply was lost says that it was already sent', async () => {
    const outcomes = device.dispatch(app.awaitOutcomes(await queueEvent()));
    faults.inject({ method: 'POST', loseReply: true });
    await device.sync();
    await server.services.jobs.idle();
    expect(await discard()).toBe('already_sent');
    expect(await outcomes).toMatchObject([{ ok: true }]);
  });

  test('of a consultation cancels the server’s job while the authority is down', async () => {
    await capture(composeKey({ number: 503 }));
    await device.dispatch(app.queueConsults([composeKey({ number: 503 })]));
    await finish();
    expect(device.operations()).toMatchObject([{ state: 'waiting' }]);
    expect(device.select(app.selectPendingCount)).toBe(0);
    expect(await discard()).toBe('discarded');
    expect(await listed()).toMatchObject([{ consulting: false }]);
  });
});
