import { readSettings } from '../server/src/base/settings.js';
import { startServer } from '../server/src/server.js';
import { apiClient, succeeded } from '../testing/apiClient.js';
import { createFaults } from '../testing/faults.js';
import { releasedDevice, storeInBrowser } from '../testing/released/device.js';
import { installRelease } from '../testing/released/server.js';
import { scratchInstallation } from '../testing/server.js';
import { button, launchBrowser, openDevice, shown, tab } from './support/browser.js';
import { card } from './support/list.js';

const faults = createFaults();
let scratch, served, server, browser;

beforeAll(async () => {
  scratch = await scratchInstallation();
  const env = { ...scratch.env, DATABASE_URL: undefined };
  served = await installRelease(env);
  const settings = readSettings({ ...env, ENCRYPTION_KEY: served.encryptionKey });
  // It runs on from the release's moment, since calls to the authority are paced.
  const offset = served.now - Date.now();
  const options = { clock: { now: () => Date.now() + offset }, wrap: faults.wrap };
  [server, browser] = await Promise.all([startServer(settings, options), launchBrowser()]);
});
afterAll(() => Promise.all([browser?.close(), server?.close()]).finally(scratch.remove));

test('what release 1.0.0 stored on a device opens offline, and is all sent', async () => {
  const { page, faults: pageFaults } = await openDevice(browser, server.url, { path: '/health' });
  await page.evaluate(storeInBrowser, releasedDevice());
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  const API = url => /^\/(companies|documents|health|account|auth)/.test(url.pathname);
  await page.route(API, route => route.abort());
  await page.goto('/');
  await shown(page, /You are offline/);
  await shown(page, /^14 documents/);
  await shown(page, /^2 .* not saved/);
  await card(page, 21).waitFor();
  await tab(page, 'Pending, 7').click();
  for (const name of ['Import', 'Consult at authority', 'Bookmark', 'Delete', 'Confirm operation'])
    await page.getByRole('group', { name, exact: true }).waitFor();
  await shown(page, 'nota.xml');
  await page.goto(`/panel/document/${served.documents[0].accessKey}`);
  await shown(page, served.documents[0].protocol);

  await page.unroute(API);
  await page.goto('/panel/pending');
  await shown(page, 'Nothing is waiting to be sent');
  await tab(page, 'Documents').click();
  await button(page, 'Open the tray').click();
  const saved = page.waitForResponse(each => each.request().postData()?.includes('0000000251'));
  await button(page, /^Save all/).click();
  await saved;

  const api = apiClient(server.url, served.account.token);
  const held = async () =>
    (await succeeded(api.get(`/companies/${served.company.id}/changes`))).items;
  while (!(await held()).some(({ number }) => number === 24)) await page.waitForTimeout(100);
  expect(Object.fromEntries((await held()).map(each => [each.number, each]))).toMatchObject({
    4: { manifestation: 'confirmed' },
    5: { bookmarked: true },
    6: { deletedAt: expect.any(String) },
    21: { status: 'authorized' },
    22: { hasXml: true },
    23: { source: 'pdf' },
    25: { source: 'barcode' },
  });
  // The old copy lacks this release's fields, so it was fetched again from the start.
  expect(faults.requests.some(({ url }) => /changes\?cursor=0&epoch=/.test(url))).toBe(true);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  expect(pageFaults).toEqual([]);
});
