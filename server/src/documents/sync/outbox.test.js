import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { composeKey, EVENT_CODES } from '#core';
import { signUp, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { app, pickedFile, signedInDevice } from '../../../../testing/devices/device.js';
import { createFaults } from '../../../../testing/faults.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { handClock, startTestServer } from '../../../../testing/server.js';

// The app's own outbox, against the real server.

const [UNKNOWN, CANCELLED, UNREACHABLE] = [404, 410, 503].map(number => composeKey({ number }));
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
const listed = async ({ id } = account.company) =>
  (await succeeded(account.api.get(`/companies/${id}/documents`))).items;
const states = () => device.operations().map(({ kind, state }) => `${kind} ${state}`);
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

test('a batch’s outcomes show as they come, and name each failure', async () => {
  const keys = [first, UNKNOWN, composeKey({ model: '59', number: 1 }), UNREACHABLE];
  await capture(...keys);
  const queued = await device.dispatch(app.queueConsults(keys));
  const again = await device.dispatch(app.queueConsults([first]));
  expect(again[0].operationId).toBe(queued[0].operationId);
  await finish();
  expect(device.select(app.selectOutcomes, queued)).toMatchObject([
    { ok: true, accessKey: first, companyId: account.company.id },
    { code: 'unknown_to_authority' },
    { code: 'consult_unavailable' },
    { pending: true },
  ]);
});

test.each([500, 502, 503, 504, 522])(
  'a server that answers %i is failing, not offline, and work goes as soon as it recovers',
  async status => {
    const lift = faults.inject({ status, times: Infinity });
    await capture(first);
    await device.sync();
    expect(device.select(app.selectOnline)).toBe(true);
    expect(device.select(app.selectServerFault)).toMatchObject({ status });
    // Only a 500 shows that the API itself was reached.
    expect(device.operations()).toMatchObject([
      { errorStatus: status, attempts: Number(status === 500) },
    ]);
    lift();
    await device.sync();
    expect([device.operations(), device.select(app.selectServerFault)]).toEqual([[], null]);
  },
);

test('a company whose documents never came is not taken for an empty one', async () => {
  const lift = faults.inject({ status: 503, code: 'database_down', times: Infinity });
  const fresh = await signedInDevice(server, { ...account, api: { get: companies } });
  await fresh.sync();
  expect(fresh.select(app.selectDocumentsPartial)).toBe(true);
  expect(fresh.select(app.selectServerFault)).toMatchObject({ code: 'database_down' });
  lift();
  await fresh.sync();
  expect(fresh.select(app.selectDocumentsPartial)).toBe(false);

  function companies() {
    return { body: { items: [account.company] } };
  }
});

test('the authority’s refusal outlasts a restart, and stays until it is dismissed', async () => {
  device.offline = true;
  await capture(CANCELLED);
  await device.dispatch(app.queueEvents([CANCELLED], aware));
  await device.restart();
  device.offline = false;
  await finish();
  await device.restart();
  await finish();
  expect([states(), device.select(app.selectPendingCount)]).toEqual([['event refused'], 1]);
  expect(device.select(app.selectUnsentCount)).toBe(0);
  await device.dispatch(app.dismissOperations([device.operations()[0].id]));
  expect(device.operations()).toEqual([]);
});

test('Consult revives a consultation that has failed or been refused', async () => {
  await capture(first, UNKNOWN);
  await finish();
  const lift = faults.inject({ path: /consult/, status: 500, times: Infinity });
  await device.dispatch(app.queueConsults([first]));
  for (let attempt = 0; attempt < 5; attempt++, clock.advance(600_000)) await device.sync();
  lift();
  await device.dispatch(app.queueConsults([UNKNOWN]));
  await finish();
  expect(states()).toEqual(['consult failed', 'consult refused']);

  const queued = await device.dispatch(app.queueConsults([first, UNKNOWN]));
  expect(states()).toEqual(['consult queued', 'consult queued']);
  await finish();
  expect(device.select(app.selectOutcomes, queued).map(each => each.ok)).toEqual([true, false]);
  expect(
    new Set(
      writes()
        .filter(isConsult)
        .map(request => request.key),
    ).size,
  ).toBe(3);

  function isConsult({ url }) {
    return url.includes('/consult');
  }
});

test('deleting a capture that never left the device spares a colleague’s document', async () => {
  device.offline = true;
  await capture(first, second);
  await device.dispatch(app.deleteDocuments([first, second]));
  const theirs = await account.capture(first);
  device.offline = false;
  await device.sync();
  expect([await listed(), device.documents()]).toMatchObject([
    [{ id: theirs.id }],
    [{ id: theirs.id }],
  ]);
  expect(device.operations()).toMatchObject([
    { state: 'rejected', errorCode: 'captured_elsewhere' },
  ]);
});

test('a later capture fills the blanks, and importing again forgets no cancellation', async () => {
  await capture(first, CANCELLED);
  await device.dispatch(app.queueConsults([CANCELLED]));
  await finish();
  device.offline = true;
  await device.dispatch(app.deleteDocuments([CANCELLED]));
  const again = [{ accessKey: CANCELLED }, { accessKey: first, totalCents: 3715 }];
  expect(
    await device.dispatch(app.saveCaptures(again.map(each => ({ ...each, source: 'qrcode' })))),
  ).toEqual({ saved: [CANCELLED], alreadyHeld: [first] });
  const expected = [{ status: 'cancelled', verdict: 'cancelled' }, { totalCents: 3715 }];
  expect(device.documents()).toMatchObject(expected);
  device.offline = false;
  await device.sync();
  expect([await listed(), device.documents()]).toMatchObject([expected, expected]);
});

describe('files', () => {
  const xml = key => pickedFile('nota.xml', sampleXmlBytes(key), 'text/xml');
  const pick = (...files) => device.dispatch(app.importFiles(files));
  const uploads = () => writes().filter(({ url }) => url.includes('/files'));

  test('go to the company that they were picked for, and count as unsent', async () => {
    const branch = await succeeded(
      account.api.post('/companies', { name: 'Filial', cnpj: generateCnpj(), uf: 'SP' }),
    );
    device.offline = true;
    await pick(xml(first), pickedFile('dock.jpg', second));
    device.changeSession({ companies: [account.company, branch], companyId: branch.id });
    await device.restart();
    await device.sync();
    expect(states()).toEqual(['file queued', 'picture done', 'create_doc queued']);
    expect(device.select(app.selectUnsentCount)).toBe(2);

    device.offline = false;
    await device.sync();
    expect([(await listed()).length, await listed(branch)]).toEqual([2, []]);
    expect(device.operations().map(each => each.outcome)).toMatchObject([
      { added: 1, keys: [first], flagged: 1, results: [{ flags: ['other_recipient'] }] },
      { added: 1, keys: [second] },
    ]);
    await device.dispatch(app.dismissOperations(device.operations().map(({ id }) => id)));
    expect([device.operations(), device.disk.kept.size]).toEqual([[], 0]);
  });

  test('are not uploaded again when only the reply was lost', async () => {
    faults.inject({ method: 'POST', loseReply: true });
    await pick(xml(first));
    await device.sync();
    clock.advance(30_000);
    await device.sync();
    expect(uploads()).toHaveLength(1);
    expect(device.operations()).toMatchObject([{ state: 'done', outcome: { added: 1 } }]);
  });

  test('hold up no document while they upload, and can be discarded on their way', async () => {
    const gate = {};
    gate.promise = new Promise(resolve => (gate.open = resolve));
    faults.inject({ path: /\/files/, until: gate.promise });
    const [{ id }] = await pick(xml(first));
    await capture(second);
    const sending = device.exchange();
    await device.until(() => device.operations().length === 1);
    expect(device.select(app.selectProgress, id)).toBe(0);

    expect(await device.dispatch(app.discardOperation(id))).toBe('discarding');
    await sending;
    await device.sync();
    gate.open();
    expect(await device.dispatch(app.awaitDiscard(id))).toBe('discarded');
    expect([await listed(), device.disk.kept.size]).toMatchObject([[{ accessKey: second }], 0]);
  });

  test('are each refused by name, and a picture that the device cannot open is uploaded', async () => {
    const huge = { ...xml(first), size: 26 * 1024 * 1024 };
    await pick(huge, pickedFile('blank.png', ''), pickedFile('cut.jpg', 'no picture'));
    await device.sync();
    expect(device.operations()).toMatchObject([
      { state: 'rejected', errorCode: 'file_too_large' },
      { state: 'rejected', errorCode: 'no_key', kind: 'picture' },
      { state: 'rejected', settled: true, kind: 'file' },
    ]);
    expect(uploads()).toHaveLength(1);
  });
});

describe('Discard', () => {
  /** What the user is told at once, and then when the server has been asked. */
  async function discard({ id } = device.operations()[0]) {
    const told = [await device.dispatch(app.discardOperation(id))];
    await device.sync();
    if (told[0] === 'discarding') told.push(await device.dispatch(app.awaitDiscard(id)));
    return told;
  }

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
    expect(await discard()).toEqual(['discarded']);
    expect(device.operations()).toMatchObject([{ accessKey: second }]);
    expect(await outcomes).toMatchObject([{ ok: false, code: 'operation_discarded' }]);
  });

  test('of an import after a deletion, both offline, leaves the document deleted', async () => {
    await capture(first);
    await finish();
    device.offline = true;
    await device.dispatch(app.deleteDocuments([first]));
    await capture(first);
    await device.restart();
    expect(await discard(device.operations()[1])).toEqual(['discarded']);
    device.offline = false;
    await device.sync();
    expect([device.documents(), await listed()]).toEqual([[], []]);
  });

  test('of an event holds while the server fails, is sent first, and stops a late arrival', async () => {
    await queueEvent();
    const lift = faults.inject({ status: 500, times: Infinity });
    await device.sync();
    const [{ id }] = device.operations();
    expect(await discard()).toEqual(['discarding', 'discarding']);
    expect(device.documents()).toMatchObject([{ events: [] }]);

    await device.restart();
    await capture(second);
    lift();
    clock.advance(30_000);
    faults.requests.length = 0;
    await finish();
    expect(writes().map(({ url }) => url.match(/(\w+)\??$/)[1])).toEqual(['cancel', 'documents']);
    const [, document] = await listed();
    const late = await account.api.post(`/documents/${document.id}/events`, aware, {
      'idempotency-key': id,
    });
    expect([late.body.code, document.events, states()]).toEqual(['operation_discarded', [], []]);
  });

  test.each([
    ['an import', () => capture(second)],
    ['a deletion', () => device.dispatch(app.deleteDocuments([first]))],
    ['an event', () => device.dispatch(app.queueEvents([first], aware))],
    [
      'a file',
      () => device.dispatch(app.importFiles([pickedFile('a.xml', sampleXmlBytes(second))])),
    ],
  ])(
    'of %s whose reply was lost says that it is too late, even with a full disk',
    async (_, act) => {
      await capture(first);
      await finish();
      await act();
      faults.inject({ path: /^(?!.*changes)/, loseReply: true });
      device.disk.full = true;
      await device.sync();
      await server.services.jobs.idle();
      device.disk.full = false;
      await device.restart();
      expect(await discard()).toEqual(['discarding', 'too_late']);
      expect(device.operations()).toMatchObject([{ state: 'too_late' }]);
      expect(device.documents()).toEqual(await listed());
    },
  );

  test('of a consultation cancels the server’s job while the authority is down', async () => {
    await capture(UNREACHABLE);
    await device.dispatch(app.queueConsults([UNREACHABLE]));
    await finish();
    expect([states(), device.select(app.selectPendingCount)]).toEqual([['consult waiting'], 0]);
    expect(await discard()).toEqual(['discarding', 'discarded']);
    expect(await listed()).toMatchObject([{ consulting: false }]);
  });
});
