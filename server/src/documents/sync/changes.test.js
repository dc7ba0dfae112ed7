import { setTimeout as sleep } from 'node:timers/promises';
import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { startTestServer } from '../../../../testing/server.js';
import { captureDocument } from '../records/records.js';

let server;
let account;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => (account = await signUpWithCompany(server.url)));

const ask = (query, headers) =>
  account.api.get(
    `/companies/${account.company.id}/changes?${new URLSearchParams(query)}`,
    headers,
  );
const changes = query => succeeded(ask(query));

test('changes since a cursor come in pages, and include deletions', async () => {
  const first = await account.capture(composeKey({ number: 1 }));
  await account.capture(composeKey({ number: 2 }));
  const page = await changes({ limit: 1 });
  expect(page).toMatchObject({ items: [{ number: 1 }], more: true, reset: false });

  await account.api.delete(`/documents/${first.id}`);
  const rest = await changes({ cursor: page.cursor, epoch: page.epoch });
  expect(rest).toMatchObject({
    items: [{ number: 2 }, { number: 1, deletedAt: expect.any(String) }],
    more: false,
  });
  expect(await changes({ cursor: rest.cursor })).toMatchObject({ items: [], cursor: rest.cursor });
});

test('no change is skipped when a transaction that began first is slow to commit', async () => {
  const capture = (number, ms) =>
    server.services.db.transaction().execute(async db => {
      const fields = {
        companyId: account.company.id,
        accessKey: composeKey({ number }),
        source: 'manual',
      };
      await captureDocument({ ...server.services, db }, fields);
      await sleep(ms);
    });
  let done = false;
  const writes = Promise.all([capture(1, 200), sleep(30).then(() => capture(2, 0))]).then(
    () => (done = true),
  );
  const seen = [];
  for (let cursor = 0, last = false; !last;) {
    last = done;
    const page = await changes({ cursor });
    seen.push(...page.items.map(item => item.number));
    cursor = page.cursor;
  }
  await writes;
  expect(seen).toEqual([1, 2]);
});

test('a cursor from another history gets everything again', async () => {
  await account.capture(composeKey({ number: 1 }));
  const { cursor } = await changes({});
  for (const query of [{ cursor, epoch: 'before-the-restore' }, { cursor: cursor + 100 }]) {
    expect(await changes(query)).toMatchObject({ reset: true, items: [{ number: 1 }] });
  }
});

test('work that names another user, database or history is refused', async () => {
  const { databaseId } = server.services.installation;
  const statusWith = async headers => (await ask({}, headers)).status;
  expect(await statusWith({ 'device-scope': `${databaseId}.${account.user.id}` })).toBe(200);
  expect(await statusWith({ 'device-scope': `${databaseId}.someone` })).toBe(409);
  expect(await statusWith({ 'device-scope': `trial.${account.user.id}` })).toBe(409);
  expect(await statusWith({ 'device-epoch': 'before-the-restore' })).toBe(409);
});
