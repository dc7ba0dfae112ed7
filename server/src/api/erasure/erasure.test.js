import { randomUUID } from 'node:crypto';
import { composeKey, EVENT_CODES } from '#core';
import {
  signUp,
  signUpWithCompany,
  succeeded,
  TEST_COMPANY,
} from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { joinCompany } from '../../../../testing/members.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { startTestServer } from '../../../../testing/server.js';
import { findTraces } from '../../../../testing/traces.js';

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
