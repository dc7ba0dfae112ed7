import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { rootCertificates } from 'node:tls';
import { composeKey } from '#core';
import { apiClient, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { scratchInstallation } from '../../../../testing/server.js';
import { runTaxdocs, spawnServer } from '../../../../testing/serverProcess.js';
import { PLANS } from '../../accounts/plans/index.js';
import { readSettings } from '../../base/settings.js';
import { withDatabase } from './database.js';

let scratch, env, server, account, company;
const get = address => succeeded(apiClient(server.url, account.token).get(address));
const listed = async query => (await get(`${company}/documents?${query}`)).items;

beforeEach(async () => {
  scratch = await scratchInstallation();
  env = scratch.env;
  server = await spawnServer(env);
  account = await signUpWithCompany(server.url);
  company = `/companies/${account.company.id}`;
  await succeeded(account.api.post(`${company}/test-certificate`));
});
afterEach(async () => {
  await server.stop();
  await scratch.remove();
});

test('go-live keeps keys and imported files as pending, and drops what the sandbox said', async () => {
  const xml = sampleXmlBytes(composeKey({ number: 1 }));
  const [imported] = (
    await succeeded(account.api.upload(`${company}/files`, xml, { name: 'nota.xml' }))
  ).results;
  const scanned = await account.capture(composeKey({ number: 2 }));
  for (const { id } of [imported, scanned]) {
    await succeeded(account.api.post(`/documents/${id}/consult`));
  }
  await succeeded(account.api.post(`/documents/${scanned.id}/events`, { code: '210210' }));
  while (!(await get(`/documents/${scanned.id}`)).hasXml) await delay(50);
  const { issuerName } = await get(`/documents/${scanned.id}`);
  const { url } = await succeeded(account.api.post(`/documents/${imported.id}/links`));
  await succeeded(account.api.patch(`${company}/receiving`, { receiveAutomatically: true }));
  let brought;
  while (!(brought = (await listed('type=CT-e'))[0])) await delay(50);
  await succeeded(account.api.send('PUT', `/documents/${brought.id}/arrival`, {}));
  const trial = await get('/health');
  expect((await runTaxdocs(env, 'go-live')).output).toMatch(/in use/);
  await server.stop();
  // As when homologation sends the very file that was imported.
  await withDatabase(readSettings(env), db =>
    db
      .updateTable('documentFiles')
      .set({ origin: 'authority' })
      .where('documentId', '=', imported.id)
      .execute(),
  );
  expect(await runTaxdocs(env, 'go-live')).toMatchObject({ status: 0 });
  expect((await runTaxdocs(env)).output).toMatch(/in production mode/);

  // With no certificate and no job left, this server has nothing to call the authority with.
  const AUTHORITY_CA_FILE = path.join(env.DATA_DIR, 'root.pem');
  writeFileSync(AUTHORITY_CA_FILE, rootCertificates[0]);
  server = await spawnServer({ ...env, AUTHORITY: 'production', AUTHORITY_CA_FILE });
  const pending = { status: 'pending', verdict: null, protocol: null, events: [] };
  expect(await get(`/documents/${scanned.id}`)).toMatchObject({
    ...pending,
    manifestation: 'none',
    hasXml: false,
    issuerName: null,
    totalCents: null,
  });
  expect(await get(`/documents/${imported.id}`)).toMatchObject({ ...pending, totalCents: 12345 });
  expect((await get(`/documents/${imported.id}/xml`)).equals(xml)).toBe(true);
  expect(JSON.stringify(await get('/companies'))).toContain('"certificate":null');
  expect(await listed('')).toMatchObject([
    { id: brought.id, source: 'manual', arrivedBy: account.email, hasXml: false, details: null },
    { id: scanned.id },
    { id: imported.id },
  ]);
  const found = await listed(new URLSearchParams({ q: issuerName }));
  expect(found.map(each => each.id)).not.toContain(scanned.id);
  expect((await apiClient(server.url).get(new URL(url).pathname)).body.code).toBe('link_ended');
  expect((await get('/health')).databaseId).not.toBe(trial.databaseId);
});

test('another encryption key is refused, and replace-key costs only the certificates', async () => {
  const { id } = await account.capture(composeKey({ number: 1 }));
  await server.stop();
  expect((await runTaxdocs(env, 'replace-key')).output).toMatch(/is the right one/);
  const other = { ...env, ENCRYPTION_KEY: randomBytes(32).toString('hex') };
  expect((await runTaxdocs(other)).output).toMatch(/holds another one.*replace-key/s);
  expect(await runTaxdocs(other, 'replace-key')).toMatchObject({ status: 0 });
  server = await spawnServer(other);
  expect(await get(`/documents/${id}`)).toMatchObject({ number: 1 });
  expect(JSON.stringify(await get('/companies'))).toContain('"certificate":null');
});

test('the host assigns a plan while the server runs, and is told of a wrong name', async () => {
  const plan = Object.keys(PLANS)[0];
  expect(await runTaxdocs(env, 'plan', account.email, plan)).toMatchObject({ status: 0 });
  expect(JSON.stringify(await get(`${company}/plan`))).toContain(`"${plan}"`);
  expect(await runTaxdocs(env, 'plan', account.email, 'gold')).toEqual({
    status: 1,
    output: expect.stringContaining(plan),
  });
});
