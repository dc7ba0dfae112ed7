import { sql } from 'kysely';
import pino from 'pino';
import { composeKey, EVENT_CODES } from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { startTestServer } from '../../../../testing/server.js';
import { loggable } from '../../base/loggable.js';

test('the log holds no key, CNPJ, name, email or secret, at any level, even when things fail', async () => {
  let written = '';
  const server = await startTestServer({
    log: pino({ level: 'trace' }, { write: line => (written += line) }),
  });
  const { db, jobs, sandbox } = server.services;
  try {
    const account = await signUpWithCompany(server.url, { name: 'Quiet Bakery' });
    const { api, company, email, password, token } = account;
    const base = `/companies/${company.id}`;
    const key = composeKey({ number: 88 });
    const xml = sampleXml(key, { issuerName: 'Secret Supplier' });
    const justification = 'The goods never arrived at our dock';
    await giveCertificate(account);
    const [{ id }] = (await succeeded(api.upload(`${base}/files`, xml, { name: `${key}.xml` })))
      .results;
    await api.upload(`${base}/files`, xml.slice(0, -40), { name: `${key}.xml` });
    await api.get(`${base}/documents?q=Secret Supplier`);
    await api.post(`/documents/${id}/events`, { code: EVENT_CODES.not_performed, justification });
    sandbox.fault({ kind: 'down' });
    await api.post(`/documents/${id}/consult`, {}, { prefer: 'respond-async' });
    await jobs.idle();
    await server.api.post('/auth/sign-in', { email, password: `${password}!` });

    await sql`alter table events rename to gone`.execute(db);
    expect((await api.get(`${base}/documents?q=${key}`)).status).toBe(500);

    expect(written).toContain('request failed');
    expect(written).toContain('authority');
    const content = [key, key.slice(6, 20), company.cnpj, 'Quiet', 'Secret', justification];
    for (const text of [...content, email, password, token]) expect(written).not.toContain(text);
  } finally {
    await server.close();
  }
});

test("an error's message stays out of the log, even a line of it that looks like a stack frame", () => {
  const logged = JSON.stringify(
    loggable(new TypeError('Bad XML from Secret Supplier\n  at Secret Street, 10')),
  );
  expect(logged).toContain('TypeError');
  expect(logged).toContain('logs.test.js');
  expect(logged).not.toContain('Secret');
});
