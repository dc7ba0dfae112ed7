import { composeKey } from '#core';
import { succeeded } from '../../../../testing/apiClient.js';
import { passTime, useAuthority } from '../../../../testing/authority.js';
import { HOUR, MINUTE } from './pacing.js';

const world = useAuthority();
const CONSULT = 'NFeConsultaProtocolo4';
const FETCH = 'NFeDistribuicaoDFe';

let lastNumber = 0;
const nextKey = fields => composeKey({ number: ++lastNumber, ...fields });
const captureMany = (account, count) =>
  Promise.all(Array.from({ length: count }, () => account.capture(nextKey())));

const consultAll = (account, documents) =>
  succeeded(
    account.post('/documents/batch', { action: 'consult', ids: documents.map(each => each.id) }),
  );

test("a 656 in the middle of a batch brings an hour's silence, and nothing becomes not_found", async () => {
  const account = await world.open();
  const documents = await captureMany(account, 6);
  world.sandbox.fault({ service: CONSULT, kind: 'slow', ms: 1, times: 2 });
  world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat: 656 });
  await consultAll(account, documents);
  await passTime(world.server, HOUR);
  expect(account.calls(CONSULT).map(call => call.cStat)).toEqual([100, 100, 656]);
  for (const document of await Promise.all(documents.slice(2).map(account.read))) {
    expect(document).toMatchObject({ status: 'pending', waitingUntil: expect.any(String) });
  }
  await passTime(world.server, 3 * MINUTE);
  for (const document of await Promise.all(documents.map(account.read))) {
    expect(document).toMatchObject({ status: 'authorized', waitingUntil: null });
  }
});

test('the eleventh consultation of one key waits for the hour, and holds up no other', async () => {
  const account = await world.open();
  const [document, other] = await captureMany(account, 2);
  for (let count = 0; count < 10; count++) await account.consult(document);
  const { status, body } = await account.api.post(`/documents/${document.id}/consult`);
  expect([status, body.consulting]).toEqual([202, true]);
  expect(Date.parse(body.waitingUntil)).toBeGreaterThan(world.clock.now() + HOUR);
  expect((await account.consult(other)).status).toBe('authorized');
  await passTime(world.server, HOUR + 2 * MINUTE);
  expect(account.calls(CONSULT).map(call => call.cStat)).toEqual(Array(12).fill(100));
});

test('a backlog of consultations leaves at 60 a minute, says until when, and lets a tap through', async () => {
  const account = await world.open();
  const documents = await Promise.all(
    Array.from({ length: 131 }, () => account.capture(nextKey({ model: '65' }))),
  );
  const tapped = documents.pop();
  for (let from = 0; from < 100; from += 50)
    await consultAll(account, documents.slice(from, from + 50));
  for (const { id } of documents.slice(100))
    await account.post(`/documents/${id}/consult`, { bulk: true });
  expect(account.calls(CONSULT)).toHaveLength(60);
  expect((await account.consult(tapped)).status).toBe('authorized');
  const { waitingUntil } = await account.read(documents.at(-1));
  expect(Date.parse(waitingUntil) - world.clock.now()).toBe(2 * MINUTE);
  await passTime(world.server, MINUTE);
  expect(account.calls(CONSULT)).toHaveLength(121);
  await passTime(world.server, MINUTE);
  expect(account.calls(CONSULT).map(call => call.cStat)).toEqual(Array(131).fill(100));
});

test('twenty fetches go out in an hour, and the document that a user is waiting for goes first', async () => {
  const account = await world.open();
  const documents = await captureMany(account, 45);
  await consultAll(account, documents);
  for (const document of documents.slice(-4)) {
    expect((await account.consult(document)).issuerName).not.toBeNull();
  }
  const watched = await account.consult(documents[40]);
  expect(watched).toMatchObject({ issuerName: null, waitingUntil: expect.any(String) });
  expect(account.calls(FETCH)).toHaveLength(20);
  const [soon, late] = await Promise.all([documents[20], documents[39]].map(account.read));
  expect(Date.parse(late.waitingUntil) - Date.parse(soon.waitingUntil)).toBeGreaterThan(HOUR);
  await passTime(world.server, HOUR + 2 * MINUTE);
  expect(account.calls(FETCH)[20].body).toContain(watched.accessKey);
  await passTime(world.server, 2 * HOUR);
  expect(account.calls(FETCH).map(call => call.cStat)).toEqual(Array(45).fill(138));
});

test('two accounts with one CNPJ share the allowance and nothing else', async () => {
  const first = await world.open();
  const second = await world.open({ cnpj: first.company.cnpj });
  const [theirs] = await captureMany(second, 1);
  for (const document of await captureMany(first, 20)) await first.consult(document);
  expect(await second.consult(theirs)).toMatchObject({ status: 'authorized', issuerName: null });
  await passTime(world.server, HOUR + 2 * MINUTE);
  expect((await second.read(theirs)).issuerName).not.toBeNull();
  expect(first.calls(FETCH).map(call => call.cStat)).toEqual(Array(21).fill(138));
  const { body } = await second.api.get(`/companies/${second.company.id}/documents`);
  expect(body.items).toHaveLength(1);
});

test("companies take turns, so one's backlog does not come before another's work", async () => {
  const busy = await world.open();
  const other = await world.open({ cnpj: busy.company.cnpj });
  const [backlog, [theirs]] = [await captureMany(busy, 8), await captureMany(other, 1)];
  world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat: 656 });
  await consultAll(busy, backlog);
  await consultAll(other, [theirs]);
  await passTime(world.server, HOUR + 2 * MINUTE);
  const firstTwo = busy.calls(CONSULT).slice(1, 3);
  expect(firstTwo.some(call => call.body.includes(theirs.accessKey))).toBe(true);
});

test("calls whose certificate was refused do not use up the owner's allowance", async () => {
  const owner = await world.open();
  const stranger = await world.open({ cnpj: owner.company.cnpj });
  const key = nextKey();
  const theirs = await stranger.capture(key);
  world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat: 280, times: 12 });
  for (let count = 0; count < 12; count++) await stranger.consult(theirs);
  expect((await owner.consult(await owner.capture(key))).status).toBe('authorized');
});
