import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { composeKey } from '#core';
import { apiClient, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { sampleXmlBytes } from '../../../../testing/sampleXml.js';
import { scratchInstallation } from '../../../../testing/server.js';
import { runTaxdocs, spawnServer } from '../../../../testing/serverProcess.js';

const xml = sampleXmlBytes(composeKey({ number: 1 }));
const BY_AMOUNT = '?q=123,45';
let scratch, elsewhere, server, account, file, saved, health, imported;

const healthOf = async () => (await apiClient(server.url).get('/health')).body;

async function heldNumbers(query = '') {
  const api = apiClient(server.url, account.token);
  const { items } = await succeeded(api.get(`/companies/${account.company.id}/documents${query}`));
  return items.map(item => item.number).sort((a, b) => a - b);
}

beforeAll(async () => {
  [scratch, elsewhere] = [await scratchInstallation(), await scratchInstallation()];
  file = path.join(scratch.env.DATA_DIR, 'backups/first.sqlite');
  server = await spawnServer(scratch.env);
  account = await signUpWithCompany(server.url);
  const upload = account.api.upload(`/companies/${account.company.id}/files`, xml);
  [imported] = (await succeeded(upload)).results;
  health = await healthOf();
  // The backup is to hold a filled search index.
  await heldNumbers(BY_AMOUNT);

  let isSaving = true;
  const saving = runTaxdocs(scratch.env, 'backup', file).finally(() => (isSaving = false));
  const bookmark = bookmarked => account.api.patch(`/documents/${imported.id}`, { bookmarked });
  for (let count = 0; isSaving; count++) await succeeded(bookmark(count % 2 === 0));
  saved = await saving;
  await account.capture(composeKey({ number: 2 }));
});

afterAll(async () => {
  await server.stop();
  await Promise.all([scratch.remove(), elsewhere.remove()]);
});

test('a backup is made while the server writes, names the key, and overwrites nothing', async () => {
  expect(saved).toEqual({
    status: 0,
    output: expect.stringMatching(/Keep a copy of .*(encryption\.key|ENCRYPTION_KEY)/),
  });
  expect((await runTaxdocs(scratch.env, 'backup', file)).output).toMatch(/already exists/);
  expect((await runTaxdocs(elsewhere.env, 'backup', `${file}.2`)).output).toMatch(/No server has/);
});

test('a restore refuses a running server, unasked replacement and a damaged file', async () => {
  const refusal = async (...args) => (await runTaxdocs(scratch.env, 'restore', ...args)).output;
  expect(await refusal(file, '--replace')).toMatch(/in use/);
  await server.stop();
  expect(await refusal(file)).toMatch(/add --replace/);
  const whole = readFileSync(file);
  for (const bytes of [whole.subarray(0, whole.length / 2), 'not a database', '']) {
    writeFileSync(`${file}.damaged`, bytes);
    expect(await refusal(`${file}.damaged`, '--replace')).toMatch(/not a whole taxdocs backup/);
  }
  server = await spawnServer(scratch.env);
  expect(await heldNumbers()).toEqual([1, 2]);
});

test('a restore brings back that moment under a new epoch, even after a crash', async () => {
  await server.stop('SIGKILL');
  expect(await runTaxdocs(scratch.env, 'restore', file, '--replace')).toMatchObject({ status: 0 });
  server = await spawnServer(scratch.env);
  expect(await heldNumbers()).toEqual([1]);
  expect(await heldNumbers(BY_AMOUNT)).toEqual([1]);
  const after = await healthOf();
  expect(after.databaseId).toBe(health.databaseId);
  expect(after.epoch).not.toBe(health.epoch);
});

test('a backup restores on another machine, which then asks for the key', async () => {
  await server.stop();
  const { ENCRYPTION_KEY, ...env } = elsewhere.env;
  expect((await runTaxdocs(env, 'restore', file)).output).toMatch(/First put its key/);
  expect((await runTaxdocs(env)).output).toMatch(/needs the encryption key.*does not exist/);
  expect(existsSync(path.join(env.DATA_DIR, 'encryption.key'))).toBe(false);

  server = await spawnServer({
    ...env,
    ENCRYPTION_KEY: scratch.env.ENCRYPTION_KEY,
    ENCRYPTION_KEY_FILE: path.join(scratch.env.DATA_DIR, 'encryption.key'),
  });
  const served = await apiClient(server.url, account.token).get(`/documents/${imported.id}/xml`);
  expect(served.body.equals(xml)).toBe(true);
});
