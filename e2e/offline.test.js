import { readFileSync } from 'node:fs';
import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { createFaults } from '../testing/faults.js';
import { joinCompany } from '../testing/members.js';
import { readZip } from '../testing/readZip.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, shown, signIn, tab } from './support/browser.js';
import { openImport } from './support/capturing.js';
import { card, cards, longPress } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const faults = createFaults();
const panel = setUpPanel({ inMemory: true, wrap: faults.wrap });
const CAPTURES = { method: 'POST', path: /\/documents$/ };
const NOTHING_WAITS = 'Nothing is waiting to be sent';

let account;
beforeEach(async () => {
  faults.clear();
  faults.requests.length = 0;
  account = await signUpWithCompany(panel.url);
});

const keyOf = number => composeKey({ number });
const listed = async () =>
  (await succeeded(account.api.get(`/companies/${account.company.id}/documents`))).items.sort(
    (a, b) => a.number - b.number,
  );
const pendingTab = (page, count) =>
  page.getByRole('tab', { name: count ? `Pending, ${count}` : 'Pending', exact: true });
const operation = (page, name) => page.getByRole('group', { name, exact: true });
const star = (page, number) =>
  card(page, number).getByRole('button', { name: 'Bookmark', exact: true });

async function openPanel() {
  const device = await panel.open({ account });
  await shown(device.page, /^(No documents yet|\d+ documents?$)/);
  return device;
}

async function submitKey(page, number) {
  await button(page, 'Import').click();
  await (await shown(page, 'Manual key')).click();
  await page.getByRole('textbox', { name: 'Access key' }).fill(keyOf(number));
  await button(page, 'Save').click();
}

async function importKey(page, number) {
  await submitKey(page, number);
  await page.waitForURL(url => !url.pathname.endsWith('/key'));
  if (page.url().includes(keyOf(number))) await button(page, 'Back').click();
  await card(page, number).waitFor();
}

test('Acceptance check 9: three keys and a bookmark made offline all sync when the connection returns', async () => {
  const { page, context } = await openPanel();
  await context.setOffline(true);
  await shown(page, /You are offline/);
  for (const number of [11, 12, 13]) await importKey(page, number);
  await star(page, 12).click();
  await pendingTab(page, 4).click();
  await operation(page, 'Bookmark').getByText('Queued').waitFor();
  expect(await listed()).toEqual([]);

  await context.setOffline(false);
  await shown(page, NOTHING_WAITS);
  expect((await listed()).map(each => [each.number, each.bookmarked])).toEqual([
    [11, false],
    [12, true],
    [13, false],
  ]);
  await tab(page, 'Documents').click();
  await card(page, 13).waitFor();
  expect(await cards(page).getByRole('img', { name: 'Synced' }).count()).toBe(3);
});

test('Acceptance check 10: a batch consult with one unknown key reads "4 succeeded, 1 failed"', async () => {
  await giveCertificate(account);
  const [first, ...others] = [404, 24, 23, 22, 21];
  for (const number of [...others.toReversed(), first]) await account.capture(keyOf(number));
  const { page } = await openPanel();
  await longPress(card(page, first));
  for (const number of others) await card(page, number).click();
  await shown(page, '5 selected');
  await button(page, 'Consult').click();

  await shown(page, '4 succeeded, 1 failed');
  await shown(page, 'The authority does not know this key');
  await card(page, first).getByText('Not found').waitFor();
  expect((await listed()).map(each => each.status)).toEqual([
    ...others.map(() => 'authorized'),
    'not_found',
  ]);
});

test('a colleague’s capture and deletion appear without a reload', async () => {
  const { page } = await openPanel();
  const { id } = await account.capture(keyOf(31));
  await card(page, 31).waitFor();
  await account.api.delete(`/documents/${id}`);
  await shown(page, /No documents yet/);
});

test('documents and unsent work are there after a restart with the API out of reach', async () => {
  await account.capture(keyOf(41));
  const { page } = await openPanel();
  const lift = faults.inject({
    path: /^\/(companies|documents|health|account|auth)/,
    status: 502,
    times: Infinity,
  });
  await importKey(page, 42);
  await page.reload();
  await shown(page, '2 documents');
  await shown(page, /The server is failing \(error 502\)/);
  await button(page, 'Retry').waitFor();
  lift();
  // The app also tries by itself, and may have taken the button away already.
  await button(page, 'Retry').evaluateAll(([retry]) => retry?.click());
  await pendingTab(page, 0).waitFor();
  expect(await listed()).toHaveLength(2);
});

test('two tabs see each other’s unsent work, and send each operation once', async () => {
  const { page, context } = await openPanel();
  const other = await context.newPage();
  await other.goto('/');
  await shown(other, /No documents yet/);
  await context.setOffline(true);
  await Promise.all([importKey(page, 51), importKey(other, 52)]);
  await star(other, 51).click();
  await pendingTab(page, 3).waitFor();

  faults.inject({ ...CAPTURES, delayMs: 300, times: Infinity });
  await context.setOffline(false);
  for (const each of [page, other]) {
    await pendingTab(each, 0).waitFor();
    await shown(each, '2 documents');
  }
  expect(faults.requests.filter(request => request.key)).toHaveLength(3);
  expect(await listed()).toMatchObject([{ bookmarked: true }, { bookmarked: false }]);
});

test('Retry sends a capture whose reply was lost, and it is not doubled', async () => {
  const { page } = await openPanel();
  faults.inject({ ...CAPTURES, loseReply: true });
  await importKey(page, 61);
  await pendingTab(page, 1).click();
  await shown(page, /Attempt 2 of 5 at \d\d:\d\d/);
  await button(page, 'Retry').click();
  await shown(page, NOTHING_WAITS);
  expect(await listed()).toHaveLength(1);
});

test('a rejected capture shows the server’s message, and Discard asks before it goes', async () => {
  const { page } = await openPanel();
  faults.inject({ ...CAPTURES, status: 422 });
  await importKey(page, 71);
  await star(page, 71).click();
  await pendingTab(page, 2).click();
  await shown(page, 'Invalid request: refused for a test');
  await operation(page, 'Bookmark').getByText('On hold').waitFor();

  await button(operation(page, 'Import'), 'Discard').click();
  await shown(page, /This key will not be imported/);
  await button(page, 'Discard').last().click();
  await shown(page, NOTHING_WAITS);
  await tab(page, 'Documents').click();
  await shown(page, /No documents yet/);
  expect(await listed()).toEqual([]);
});

test('an event that is discarded while the server fails is never registered', async () => {
  await giveCertificate(account);
  const { id, accessKey } = await account.capture(keyOf(75));
  await succeeded(account.api.post(`/documents/${id}/consult`));
  const { page } = await panel.open({ account, path: `/panel/document/${accessKey}` });
  await button(page, 'Manifest').click();
  await page.getByRole('radio', { name: /Unknown operation/ }).click();
  const lift = faults.inject({ status: 500, times: Infinity });
  await button(page, 'Submit').click();
  await shown(page, /“Unknown operation” has not gone through/);
  await button(page, 'Back').click();
  await pendingTab(page, 1).click();
  await shown(page, /The server is failing \(error 500\)/);
  await button(page, 'Discard').click();
  await shown(page, /The server may have it already/);
  await button(page, 'Discard').last().click();
  await shown(page, /The server has yet to confirm/);
  await operation(page, 'Unknown operation').getByText('Cancelling').waitFor();

  lift();
  await shown(page, NOTHING_WAITS);
  expect(await listed()).toMatchObject([{ manifestation: 'none', events: [] }]);
});

test('a removed operator is shown the captures that were not sent, and can save them', async () => {
  const operator = await joinCompany(panel.url, account);
  const { page, context } = await panel.open({ account: operator });
  await shown(page, /No documents yet/);
  await context.setOffline(true);
  await importKey(page, 77);
  const chooser = page.waitForEvent('filechooser');
  await openImport(page, 'From file');
  const buffer = sampleXmlBytes(keyOf(78));
  await (await chooser).setFiles({ name: 'nota.xml', mimeType: 'text/xml', buffer });
  await shown(page, /Kept on this device/);
  await succeeded(
    account.api.delete(`/companies/${account.company.id}/members/${operator.user.id}`),
  );
  await context.setOffline(false);
  await page.getByLabel('Email').fill(operator.email);
  await page.getByLabel('Password', { exact: true }).fill(operator.password);
  await button(page, 'Sign in').click();

  await shown(page, /2 captures are for a company that you no longer belong to/);
  const download = page.waitForEvent('download');
  await button(page, 'Save keys and files').click();
  const files = readZip(readFileSync(await (await download).path()));
  expect(Object.values(files).map(each => Buffer.from(each).toString())).toEqual([
    `${keyOf(77)}\r\n`,
    String(buffer),
  ]);
});

test('six tabs leave connections for work, and all hear of it and of each other’s tray', async () => {
  const { page, context } = await openPanel();
  const others = await Promise.all(Array.from({ length: 5 }, () => context.newPage()));
  await Promise.all(others.map(each => each.goto('/').then(() => shown(each, /No documents yet/))));
  await importKey(page, 79);
  for (const each of others) await card(each, 79).getByRole('img', { name: 'Synced' }).waitFor();

  await openImport(page, 'Batch scan');
  await shown(page, /No camera found|Camera access is off/);
  await page.keyboard.type(`${keyOf(80)}\n`);
  await shown(others[0], /^1 .* not saved/);
});

test('an expired sign-in keeps the queue, lets the user go on, and sends after signing in', async () => {
  const { page } = await openPanel();
  await panel.server.services.db
    .deleteFrom('sessions')
    .where('userId', '=', account.user.id)
    .execute();
  await shown(page, /Your session has expired/);
  await importKey(page, 81);
  await pendingTab(page, 1).waitFor();
  await button(page, 'Sign in again').click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
  await card(page, 81).getByRole('img', { name: 'Synced' }).waitFor();
});

test('a full disk says that the key was not saved, and keeps it in the field', async () => {
  // Set before the first write, since Chromium remembers for a while that there was room.
  const { page, context } = await panel.open({ path: '/health' });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: panel.url, quotaSize: 1 });
  await signIn(page, account);
  await shown(page, /This device is out of space/);
  await submitKey(page, 91);
  await shown(page, 'Not saved: this device is out of space');
  expect(await listed()).toEqual([]);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: panel.url });
  await button(page, 'Save').click();
  await page.waitForURL(url => !url.pathname.endsWith('/key'));
});
