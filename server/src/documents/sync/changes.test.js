import { setTimeout as sleep } from 'node:timers/promises';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { sql } from 'kysely';
import { composeKey } from '#core';
import { apiClient, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { joinCompany } from '../../../../testing/members.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { startTestServer } from '../../../../testing/server.js';
import { startServer } from '../../server.js';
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

describe('with wait', () => {
  const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

  /** Gives `{ reply }` once the server has found nothing, and holds the request. */
  async function hold(query, { api = account.api, at = server } = {}) {
    const { notices } = at.services;
    const { watch } = notices;
    const isHeld = new Promise(resolve => {
      notices.watch = names => {
        notices.watch = watch;
        const own = watch(names);
        return { ...own, next: ms => (resolve(), own.next(ms)) };
      };
    });
    const search = new URLSearchParams({ wait: 100, ...query });
    const reply = api.get(`/companies/${account.company.id}/changes?${search}`);
    await isHeld;
    return { reply };
  }

  test('the reply comes at once if there is a change, at the next commit, or empty in time', async () => {
    await account.capture(composeKey({ number: 1 }));
    const { cursor, items } = await changes({ wait: 100 });
    expect(items).toHaveLength(1);
    expect(await changes({ cursor, wait: 0.05 })).toMatchObject({ items: [], cursor });

    const { reply } = await hold({ cursor });
    await account.capture(composeKey({ number: 2 }));
    expect((await reply).body).toMatchObject({ items: [{ number: 2 }], changedToo: [] });
  });

  test('one request waits for several companies, and tells nothing of a stranger’s', async () => {
    const branch = await succeeded(
      account.api.post('/companies', { name: 'Filial', cnpj: generateCnpj(), uf: 'SP' }),
    );
    const { reply } = await hold({ also: `${branch.id}:0` });
    await account.api.post(`/companies/${branch.id}/documents`, {
      accessKey: composeKey({ number: 1 }),
    });
    expect((await reply).body).toMatchObject({ items: [], changedToo: [branch.id] });

    const { company } = await signUpWithCompany(server.url);
    expect(await changes({ wait: 100, also: `${company.id}:9,none:9` })).toMatchObject({
      changedToo: [company.id, 'none'],
    });
    expect((await ask({ wait: 1, also: 'x' })).status).toBe(422);
  });

  test('whoever is removed while waiting is refused at once, and hears of no change', async () => {
    const operator = await joinCompany(server.url, account);
    const { reply } = await hold({}, operator);
    await server.services.db.transaction().execute(async db => {
      await db.deleteFrom('memberships').where('userId', '=', operator.user.id).execute();
      const fields = {
        companyId: account.company.id,
        accessKey: composeKey({ number: 1 }),
        source: 'manual',
      };
      await captureDocument({ ...server.services, db }, fields);
    });
    expect(await reply).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('a new role or certificate ends it, with another version of the company', async () => {
    const operator = await joinCompany(server.url, account);
    const base = `/companies/${account.company.id}`;
    const versions = [(await operator.api.get(`${base}/changes`)).body.companyVersion];
    for (const change of [
      () => account.api.patch(`${base}/members/${operator.user.id}`, { role: 'admin' }),
      () => account.api.post(`${base}/test-certificate`),
    ]) {
      const { reply } = await hold({}, operator);
      await succeeded(change());
      versions.push((await reply).body.companyVersion);
    }
    expect(new Set(versions).size).toBe(3);
  });

  test('a session that ends while waiting is refused at once', async () => {
    const { reply } = await hold({});
    await account.api.post('/auth/sign-out', { refreshToken: account.refreshToken });
    expect((await reply).status).toBe(401);
  });

  test('a shutdown ends it', async () => {
    const own = await startTestServer({ inMemory: true });
    account = await signUpWithCompany(own.url);
    const { reply } = await hold({}, { at: own });
    await own.close();
    expect(await reply).toMatchObject({ status: 200, body: { items: [] } });
  });

  onPostgres(
    'another server’s commit ends it, also after the connections have dropped',
    async () => {
      const other = await startServer(server.services.settings);
      const api = apiClient(other.url, account.token);
      const { db } = server.services;
      const sessions = condition =>
        sql`from pg_stat_activity where datname = current_database() and ${sql.raw(condition)}`;
      try {
        const first = await hold({}, { api, at: other });
        const open = await sql`select pid ${sessions("state = 'idle in transaction'")}`.execute(db);
        await account.capture(composeKey({ number: 1 }));
        const { cursor } = (await first.reply).body;
        expect([cursor > 0, open.rows]).toEqual([true, []]);

        const second = await hold({ cursor }, { api, at: other });
        await sql`select pg_terminate_backend(pid) ${sessions("query like 'listen %'")}`.execute(
          db,
        );
        await account.capture(composeKey({ number: 2 }));
        expect((await second.reply).body.items).toMatchObject([{ number: 2 }]);
      } finally {
        await other.close();
      }
    },
  );
});

describe('an Idempotency-Key', () => {
  const withKey = key => ({ 'idempotency-key': key });
  const capture = (body, key) =>
    account.api.post(`/companies/${account.company.id}/documents`, body, withKey(key));

  function upload(bytes, key) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), 'nota.xml');
    return account.api.post(`/companies/${account.company.id}/files`, form, withKey(key));
  }

  test('replays for the same body in any order, and is refused with another', async () => {
    const [accessKey, other] = [1, 2].map(number => composeKey({ number }));
    const first = await capture({ accessKey, source: 'barcode' }, 'k');
    expect(await capture({ source: 'barcode', accessKey }, 'k')).toMatchObject({
      status: 201,
      body: first.body,
    });
    expect(await capture({ accessKey: other, source: 'barcode' }, 'k')).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('used for another request') },
    });

    // As release 1.0.0 kept it.
    await server.services.db.updateTable('idempotentReplies').set({ fingerprint: null }).execute();
    expect((await capture({ accessKey, source: 'barcode' }, 'k')).body).toEqual(first.body);
  });

  test('covers an upload: its reply is kept, and another file or a cancelled key is refused', async () => {
    const [one, two] = [1, 2].map(number => sampleXmlBytes(composeKey({ number })));
    const { body } = await upload(one, 'k');
    expect([body.results[0].created, (await upload(one, 'k')).body]).toEqual([true, body]);
    expect((await account.api.get('/operations/k')).body).toEqual({ served: true, reply: body });
    expect((await upload(two, 'k')).status).toBe(422);

    const cancel = async key =>
      (await account.api.post(`/operations/${key}/cancel`)).body.cancelled;
    expect([await cancel('k'), await cancel('j'), await cancel('j')]).toEqual([false, true, true]);
    expect((await upload(two, 'j')).body.code).toBe('operation_discarded');
    expect((await changes({})).items).toHaveLength(1);

    const stranger = await signUpWithCompany(server.url);
    expect((await stranger.api.get('/operations/k')).body).toEqual({ served: false });
  });
});
