import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { button, shown, tab } from './support/browser.js';
import { card } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

let account, first, second, accessKey;
beforeAll(async () => {
  account = await signUpWithCompany(panel.url, { name: 'Head Office' });
  first = account.company;
  second = await succeeded(
    account.api.post('/companies', { name: 'Coast Branch', cnpj: '45723174000200', uf: 'RJ' }),
  );
  await account.capture(composeKey({ number: 1 }));
  accessKey = composeKey({ number: 2 });
  await succeeded(
    account.api.post(`/companies/${second.id}/documents`, { accessKey, source: 'manual' }),
  );
});

const at = (company, path) => `/panel/c/${company.id}/${path}`;

test('two tabs keep their own companies through a reload, and Back returns to the last company', async () => {
  const { page, context } = await panel.open({ account, path: '/panel/documents' });
  await page.waitForURL(at(first, 'documents'));
  const other = await context.newPage();
  await other.goto(at(first, 'documents'));
  await tab(other, 'Settings').click();
  await button(other, /^Head Office/).click();
  await button(other, /^Coast Branch/).click();
  await card(other, 2).waitFor();
  await other.waitForURL(at(second, 'documents'));

  await page.reload();
  await card(page, 1).waitFor();
  expect(page.url()).toContain(at(first, 'documents'));

  await other.goBack();
  await card(other, 1).waitFor();
  await other.waitForURL(at(first, 'documents'));
  await button(other, /Head Office/).click();
  await button(other, /^All branches/).click();
  await other.waitForURL(`/panel/branches/${first.id}/documents`);
});

test("a document's address outlasts the sign-in form and its reload, and another's company is refused", async () => {
  const address = at(second, `document/${accessKey}`);
  const { page } = await panel.open({ path: address });
  await button(page, 'Sign in').waitFor();
  await page.reload();
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');
  await button(page, 'Delete').waitFor();
  await page.waitForURL(address);
  await button(page, 'Back').click();
  await card(page, 2).waitFor();

  await page.goto(at({ id: 'unknown' }, 'key'));
  await shown(page, /^That address is of a company that you are not in/);
  await button(page, /^Head Office/).click();
  await card(page, 1).waitFor();
});

test('Back closes an open sheet and leaves the screen under it, also on the first screen', async () => {
  const { page } = await panel.open({ account, path: at(first, 'documents') });
  const sheet = page.getByRole('dialog');
  async function backCloses(opener, path) {
    await button(page, opener).click();
    await sheet.waitFor();
    await page.evaluate(() => history.back());
    await sheet.waitFor({ state: 'detached' });
    await button(page, opener).waitFor();
    expect(page.url()).toContain(at(first, path));
  }
  await backCloses('Filters', 'documents');
  await backCloses('Filters', 'documents');
  await button(page, /Head Office/).click();
  await backCloses('Add company', 'companies');

  await page.goBack();
  await card(page, 1).waitFor();
  const left = page.waitForEvent('load');
  await page.evaluate(() => history.back());
  await left;
});

test("the banner alone clears the status bar, and a toast stays under the header's buttons", async () => {
  const { page, context } = await panel.open({ account, path: at(first, 'documents') });
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });
  await page.goto(at(second, `document/${accessKey}`));
  const bottomOf = async control => {
    const { y, height } = await control.boundingBox();
    return y + height;
  };
  const banner = await bottomOf(button(page, /^Sandbox/));
  expect(banner).toBeGreaterThan(47);
  expect((await button(page, 'Back').boundingBox()).y - banner).toBeLessThan(20);

  const buttons = await bottomOf(button(page, 'Delete'));
  await button(page, 'Delete').click();
  await button(page, 'Undo').click({ trial: true });
  const toast = page.getByRole('alert').filter({ has: button(page, 'Undo') });
  expect((await toast.boundingBox()).y).toBeGreaterThan(buttons);
});
