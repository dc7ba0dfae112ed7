import { composeKey } from '#core';
import { signUpWithCompany, succeeded, TEST_COMPANY } from '../../../../testing/apiClient.js';
import { joinCompany } from '../../../../testing/members.js';
import { handClock, startTestServer } from '../../../../testing/server.js';
import { captureDocument } from '../../documents/records/records.js';
import { assignPlan } from './index.js';

// Five minutes before February begins in Brasília.
const clock = handClock(Date.parse('2027-01-31T23:55:00-03:00'));
let server, admin, base;
beforeAll(async () => (server = await startTestServer({ clock, env: { DEFAULT_PLAN: 'basic' } })));
beforeEach(async () => {
  admin = await signUpWithCompany(server.url);
  base = `/companies/${admin.company.id}`;
});
afterAll(() => server.close());

const plan = () => succeeded(admin.api.get(`${base}/plan`));

test('a second company needs a larger plan, and a CNPJ is added once however it is typed', async () => {
  const add = cnpj => admin.api.post('/companies', { ...TEST_COMPANY, cnpj });
  expect((await add('11.222.333/0001-81')).body).toMatchObject({ code: 'company_limit', limit: 1 });
  await assignPlan(server.services.db, ` ${admin.email.toUpperCase()}`, 'unlimited');
  expect((await add('11.222.333/0001-81')).status).toBe(201);
  expect((await add('11222333000181')).body.code).toBe('company_exists');
  expect((await add('11222333000182')).body.message).toBe('Invalid CNPJ');
  expect(await plan()).toMatchObject({ name: 'unlimited', usage: { companies: 2 } });
});

test('open invitations take seats, and a company has the largest plan among its admins', async () => {
  const invite = email => admin.api.post(`${base}/invitations`, { email, role: 'operator' });
  const second = await joinCompany(server.url, admin, 'admin');
  await succeeded(invite('one@example.com'));
  await succeeded(invite('one@example.com'));
  expect((await invite('two@example.com')).body.code).toBe('member_limit');
  await assignPlan(server.services.db, second.email, 'standard');
  expect((await invite('two@example.com')).status).toBe(201);
});

test("passing the document allowance refuses no scan, and the count restarts with Brasília's month", async () => {
  await server.services.db.transaction().execute(async db => {
    for (let number = 1; number <= 200; number++) {
      const capture = { accessKey: composeKey({ number }), source: 'manual' };
      await captureDocument({ db, clock }, { companyId: admin.company.id, ...capture });
    }
  });
  await admin.capture(composeKey({ number: 201 }));
  expect(await plan()).toMatchObject({
    limits: { documentsPerMonth: 200 },
    usage: { documentsPerMonth: 201 },
  });
  clock.advance(5 * 60_000);
  expect((await plan()).usage.documentsPerMonth).toBe(0);
});

test('assigning names what is wrong', async () => {
  const { db } = server.services;
  await expect(assignPlan(db, admin.email, 'gold')).rejects.toThrow('basic, standard, unlimited');
  await expect(assignPlan(db, 'nobody@example.com', 'basic')).rejects.toThrow('No account');
});
