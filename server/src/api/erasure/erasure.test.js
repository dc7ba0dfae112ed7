import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { composeKey, EVENT_CODES } from '#core';
import {
  apiClient,
  signUp,
  signUpWithCompany,
  succeeded,
  TEST_COMPANY,
} from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { joinCompany } from '../../../../testing/members.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { seedDocuments } from '../../../../testing/seedDocuments.js';
import { handClock, scratchInstallation, startTestServer } from '../../../../testing/server.js';
import { findTraces } from '../../../../testing/traces.js';
import { readSettings } from '../../base/settings.js';
import { startServer } from '../../server.js';
import { companyColumns, personColumns } from './tables.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const once = () => ({ 'Idempotency-Key': randomUUID() });
const signIn = ({ email, password }) => server.api.post('/auth/sign-in', { email, password });

test('after account deletion, nothing of the company is in the database or the data folder', async () => {
  const bystander = await signUpWithCompany(server.url);
  const kept = await bystander.capture(composeKey({ number: 1 }));

  // The founder outlives the company, holding replies that name it under no company's id.
  const founder = await signUp(server.url);
  const fields = { name: 'Vanishing Bakery', cnpj: '11444777000161', uf: 'SP' };
  founder.company = await succeeded(founder.api.post('/companies', fields, once()));
  const admin = await joinCompany(server.url, founder, 'admin');
  const { api, company } = admin;
  const base = `/companies/${company.id}`;
  await succeeded(api.patch(`${base}/members/${founder.user.id}`, { role: 'operator' }));
  await giveCertificate(admin);

  const [imported, scanned] = [771201, 771202].map(number => composeKey({ number }));
  await succeeded(
    api.upload(`${base}/files`, sampleXmlBytes(imported, { issuerName: 'Secret Supplier' })),
  );
  const { id } = await succeeded(
    founder.api.post(`${base}/documents`, { accessKey: scanned, source: 'manual' }, once()),
  );
  await succeeded(founder.api.post('/documents/batch', { action: 'bookmark', ids: [id] }, once()));
  await succeeded(api.post(`/documents/${id}/consult`, {}, once()));
  const justification = 'The goods never arrived at our dock';
  await succeeded(
    api.post(`/documents/${id}/events`, { code: EVENT_CODES.not_performed, justification }, once()),
  );
  await succeeded(api.patch(`${base}/receiving`, { receiveAutomatically: true }));
  await succeeded(
    api.post(`${base}/invitations`, { email: 'invitee@example.com', role: 'operator' }),
  );
  await succeeded(server.api.post('/auth/reset', { email: admin.email }));
  await server.services.jobs.idle();

  const texts = [
    company.id,
    fields.name,
    fields.cnpj,
    fields.cnpj.slice(0, 8),
    id,
    imported,
    scanned,
    'Secret Supplier',
    justification,
    'invitee@example.com',
    admin.email,
    admin.user.id,
  ];
  const before = (await findTraces(server, texts)).join('\n');
  for (const text of [...texts, 'sandbox.db', '.txt', 'idempotentReplies'])
    expect(before).toContain(text);

  expect((await api.delete('/account')).status).toBe(204);
  expect(await findTraces(server, texts)).toEqual([]);
  expect((await signIn(founder)).status).toBe(200);
  expect((await bystander.api.get(`/documents/${kept.id}`)).status).toBe(200);
  const { refreshToken } = admin;
  expect((await server.api.post('/auth/refresh', { refreshToken })).body.code).toBe(
    'account_deleted',
  );
});

test('a company with another admin outlives the account, and goes when both leave at once', async () => {
  const first = await signUpWithCompany(server.url);
  const { id } = await first.capture(composeKey({ number: 2 }));
  const second = await joinCompany(server.url, first, 'admin');
  const third = await joinCompany(server.url, second, 'admin');
  expect((await succeeded(first.api.get('/account'))).soleAdminOf).toEqual([]);
  await succeeded(first.api.delete('/account'));
  expect(await succeeded(second.api.get(`/documents/${id}`))).toMatchObject({ createdBy: null });

  await Promise.all([second, third].map(({ api }) => succeeded(api.delete('/account'))));
  expect(await findTraces(server, [first.company.id])).toEqual([]);
});

test('an operator cannot delete the account; asking, then removal, erases them but not their work', async () => {
  const admin = await signUpWithCompany(server.url, { cnpj: '11222333000262' });
  await giveCertificate(admin);
  const operator = await joinCompany(server.url, admin);
  const { id } = await admin.capture(composeKey({ number: 3 }));
  await succeeded(operator.api.post(`/documents/${id}/events`, { code: EVENT_CODES.aware }));
  await succeeded(admin.api.patch(`/documents/${id}`, { bookmarked: true }, once()));
  expect((await operator.api.delete('/account')).status).toBe(403);

  await succeeded(operator.api.post('/account/deletion-request'));
  await succeeded(admin.api.delete(`/companies/${admin.company.id}/members/${operator.user.id}`));
  expect(await findTraces(server, [operator.email, operator.user.id])).toEqual([]);
  expect((await succeeded(admin.api.get(`/documents/${id}`))).events).toMatchObject([
    { state: 'accepted', createdByEmail: null },
  ]);
});

test('someone who asked for deletion is kept while they have another company', async () => {
  const admin = await signUpWithCompany(server.url);
  const operator = await joinCompany(server.url, admin);
  await succeeded(operator.api.post('/companies', TEST_COMPANY));
  await succeeded(operator.api.post('/account/deletion-request'));
  await succeeded(admin.api.delete('/account'));
  expect((await signIn(operator)).status).toBe(200);
});

describe('an act that cannot be undone', () => {
  const outdated = { status: 409, body: { code: 'confirmation_outdated' } };
  const as = ({ confirmation }) => `?confirmation=${confirmation}`;
  const refusalOf = async ({ refreshToken }) =>
    (await server.api.post('/auth/refresh', { refreshToken })).body;

  test('does not erase a company after the screen said that none would go', async () => {
    const first = await signUpWithCompany(server.url);
    const { id } = await first.capture(composeKey({ number: 4 }));
    const second = await joinCompany(server.url, first, 'admin');
    const operator = await joinCompany(server.url, first);
    const shown = await succeeded(first.api.get('/account'));
    expect(shown.soleAdminOf).toEqual([]);
    await succeeded(second.api.delete('/account'));
    expect(await first.api.delete(`/account${as(shown)}`)).toMatchObject(outdated);
    await succeeded(operator.api.get(`/documents/${id}`));

    const again = await succeeded(first.api.get('/account'));
    expect(again.soleAdminOf).toMatchObject([
      { id: first.company.id, members: [{ email: operator.email, accountErased: false }] },
    ]);
    await succeeded(first.api.delete(`/account${as(again)}`));
    expect(await refusalOf(operator)).toMatchObject({
      code: 'access_removed',
      cause: 'company_deleted',
      hasOthers: false,
    });
  });

  test('does not erase the account of a member who was only to be removed', async () => {
    const admin = await signUpWithCompany(server.url);
    const operator = await joinCompany(server.url, admin);
    const base = `/companies/${admin.company.id}/members`;
    const describe = async () =>
      (await succeeded(admin.api.get(base))).items.find(({ role }) => role === 'operator');
    const remove = shown => admin.api.delete(`${base}/${operator.user.id}${as(shown)}`);
    const shown = await describe();
    await succeeded(operator.api.post('/account/deletion-request'));
    expect(await remove(shown)).toMatchObject(outdated);
    const again = await describe();
    expect([shown.erasedOnRemoval, again.erasedOnRemoval]).toEqual([false, true]);
    await succeeded(remove(again));
    expect((await refusalOf(operator)).code).toBe('account_deleted');
  });

  test('deletes a company only with the members that it named, and leaves its admin signed in', async () => {
    const admin = await signUpWithCompany(server.url, { name: 'Mistyped Shop' });
    const base = `/companies/${admin.company.id}`;
    await succeeded(admin.api.post('/account/deletion-request'));
    const shown = await succeeded(admin.api.get(`${base}/deletion`));
    const newcomer = await joinCompany(server.url, admin);
    await succeeded(newcomer.api.post('/companies', TEST_COMPANY));
    expect(await admin.api.delete(base + as(shown))).toMatchObject(outdated);

    await succeeded(
      admin.api.delete(base + as(await succeeded(admin.api.get(`${base}/deletion`)))),
    );
    expect((await succeeded(admin.api.get('/companies'))).items).toEqual([]);
    expect(await findTraces(server, [admin.company.id, 'Mistyped Shop'])).toEqual([]);
    expect(await refusalOf(newcomer)).toMatchObject({ cause: 'company_deleted', hasOthers: true });
  });
});

test('a person leaves a table that erasure was never told of, and the JSON that quotes them', async () => {
  const { db } = server.services;
  const admin = await signUpWithCompany(server.url);
  const leaver = await joinCompany(server.url, admin, 'admin');
  const { id } = await admin.capture(composeKey({ number: 5 }));
  const companyId = admin.company.id;
  const dock = JSON.stringify({ check: { by: leaver.email } });
  await db
    .updateTable('documents')
    .set({ dock, arrivedBy: leaver.email })
    .where('id', '=', id)
    .execute();
  await sql`create table notes ("companyId" text, "writtenBy" text)`.execute(db);
  await db.insertInto('notes').values({ companyId, writtenBy: leaver.user.id }).execute();
  const changes = `/companies/${companyId}/changes`;
  const { cursor, epoch } = await succeeded(admin.api.get(changes));

  await succeeded(leaver.api.delete('/account'));
  expect(await findTraces(server, [leaver.email, leaver.user.id])).toEqual([]);
  const { items } = await succeeded(admin.api.get(`${changes}?cursor=${cursor}&epoch=${epoch}`));
  expect(items).toMatchObject([{ id }]);
  expect(await findTraces(server, [companyId])).toContain(`${companyId} in notes`);
  await succeeded(admin.api.delete('/account'));
  expect(await findTraces(server, [companyId])).toEqual([]);
  await db.schema.dropTable('notes').execute();
});

(process.env.TEST_DATABASE_URL ? test.skip : test)(
  'no step of an erasure reads a whole table that grows with the documents',
  async () => {
    const { db } = server.services;
    const { rows: foreignKeys } = await sql`select name as "table", "from" as "column"
    from sqlite_master, pragma_foreign_key_list(name) where type = 'table' and seq = 0`.execute(db);
    const unindexed = [];
    for (const { table, column } of [
      ...foreignKeys,
      ...(await companyColumns(db)),
      ...(await personColumns(db)),
    ]) {
      const [{ detail }] = await db
        .selectFrom(table)
        .selectAll()
        .where(column, '=', '')
        .explain(undefined, sql`query plan`);
      if (detail.startsWith('SCAN') && table !== 'companies') unindexed.push(`${table}.${column}`);
    }
    expect(unindexed).toEqual([]);
  },
);

describe('on a server that is restarted', () => {
  const clock = handClock();
  let scratch, own;
  async function restart() {
    await own?.close();
    own = await startServer(readSettings(scratch.env), { clock });
  }
  beforeAll(async () => {
    scratch = await scratchInstallation();
    await restart();
  });
  afterAll(() => own.close().finally(scratch.remove));

  test('a large company is gone for its users at once, and its erasure resumes after a stop', async () => {
    const admin = await signUpWithCompany(own.url, { name: 'Large Wholesaler' });
    const operator = await joinCompany(own.url, admin);
    const { id } = await admin.capture(composeKey({ number: 6 }));
    await seedDocuments(own.services.db, admin.company, 1500);
    await succeeded(admin.api.delete('/account'));
    await own.services.eraser.stop();
    expect(await findTraces(own, [admin.company.id])).toContain(`${admin.company.id} in documents`);

    const { email, password } = operator;
    const { token } = await succeeded(
      apiClient(own.url).post('/auth/sign-in', { email, password }),
    );
    expect((await apiClient(own.url, token).get(`/documents/${id}`)).status).toBe(404);
    const successor = await signUp(own.url, admin.email);

    await restart();
    await own.services.eraser.sweep();
    expect(
      await findTraces(own, [admin.company.id, admin.user.id, 'Large Wholesaler', id]),
    ).toEqual([]);
    await succeeded(apiClient(own.url, successor.token).get('/account'));
  });

  test('a demo is erased after a week without use, and no other account is', async () => {
    const api = apiClient(own.url);
    const refresh = ({ refreshToken }) => api.post('/auth/refresh', { refreshToken });
    const [unused, used] = [
      await succeeded(api.post('/demo', {})),
      await succeeded(api.post('/demo', {})),
    ];
    const ordinary = await signUp(own.url);
    clock.advance(6 * 24 * 3_600_000);
    await succeeded(refresh(used));
    await own.services.eraser.sweep();
    expect(await findTraces(own, [unused.companyId])).not.toEqual([]);

    clock.advance(24 * 3_600_000);
    await own.services.eraser.sweep();
    expect(await findTraces(own, [unused.companyId, unused.user.email])).toEqual([]);
    expect((await refresh(unused)).body).toMatchObject({
      code: 'account_deleted',
      cause: 'demo_unused',
    });
    for (const kept of [used, ordinary]) await succeeded(refresh(kept));
  });
});
