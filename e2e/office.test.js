import { composeKey, formatMoney } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { seedDocuments } from '../testing/seedDocuments.js';
import { button, PHONE, shown } from './support/browser.js';
import { card, cards } from './support/list.js';
import { noteKey, openOffice } from './support/office.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

const WIDE = { width: 1440, height: 900 };

async function atDesk(account, { place = 'c', query = '', ...options } = {}) {
  const path = `/panel/${place}/${account.company.id}/documents${query}`;
  return panel.open({ account, path, viewport: WIDE, ...options });
}

const search = page => page.getByRole('textbox', { name: /^Key, issuer/ });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const sumOf = page => page.getByTestId('list-sum').innerText();
const listed = async page =>
  (
    await cards(page)
      .getByRole('checkbox')
      .evaluateAll(all => all.map(each => each.ariaLabel))
  ).map(label => Number(/\d+$/.exec(label)));
const totalsOf = ({ api }, { id }, query = '') =>
  succeeded(api.get(`/companies/${id}/totals${query}`));

test('the counts filter the table, whose sum is the API’s, and the address keeps the view', async () => {
  const account = await openOffice(panel.server);
  const { page } = await atDesk(account);
  await shown(page, '8 documents');
  expect(await sumOf(page)).toBe(
    formatMoney((await totalsOf(account, account.company)).totalCents),
  );
  await shown(page, /Left out of the sum: .*Cancelled \(1\).* · 1 total is not known/);
  expect(await checkbox(page, /Content differs/).count()).toBe(0);

  for (const [count, number] of [
    ['1 Cancelled after arrival', 7002],
    ['1 For another CNPJ', 7007],
    ['1 No XML', 7010],
    ['R$ 8.638,50 Due in 7 days', 7001],
    ['1 Deadline is near', 7006],
  ]) {
    await checkbox(page, count).click();
    await card(page, number).waitFor();
    expect(await listed(page)).toEqual([number]);
  }
  expect(await card(page, 7006).innerText()).toContain('3 days to manifest');
  await checkbox(page, '1 Deadline is near').click();

  // The device fetches the items of recent notes by itself, and the last step needs them.
  await page.waitForFunction(
    () =>
      performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('/content'))
        .length >= 7,
  );
  await button(page, 'By supplier').click();
  const largest = page.getByTestId('supplier').first();
  expect(await largest.innerText()).toMatch(
    /^Cerealista Teste Ltda\s+R\$ 12\.932,25[^]*3 documents/,
  );
  await largest.click();
  await button(page, 'Total, R$').click();
  await search(page).fill('arroz');
  await page.waitForURL(/(?=.*issuer=20000000)(?=.*sort=-total)(?=.*q=arroz)/);
  await page.reload();
  await shown(page, '3 documents');
  expect(await listed(page)).toEqual([7001, 7004, 7007]);
  expect(await card(page, 7004).innerText()).toContain('Arroz agulhinha 5 kg');

  await page.context().setOffline(true);
  await shown(page, /^Offline, items are searched only/);
  await shown(page, '3 documents');
});

test('Back returns to the document before, and its address opens it on a phone', async () => {
  const { page } = await atDesk(await openOffice(panel.server));
  const opened = number => shown(page, new RegExp(`^NF-e Nº ${number} · Series`));
  for (const number of [7001, 7003]) {
    await card(page, number).click();
    await opened(number);
  }
  await page.goBack();
  await opened(7001);
  await page.goForward();
  await opened(7003);
  await page.getByRole('grid').press('ArrowDown');
  await opened(7004);
  await page.waitForURL(new RegExp(noteKey(7004)));

  await page.setViewportSize(PHONE);
  await page.reload();
  await opened(7004);
  await button(page, 'Back').click();
  await shown(page, '8 documents');
});

test('a selection survives searching, and among all branches each action is its own company’s', async () => {
  const account = await openOffice(panel.server);
  const { page } = await atDesk(account, { place: 'branches' });
  await shown(page, '10 documents');
  const sums = await Promise.all(
    [account.company, account.branch].map(each => totalsOf(account, each)),
  );
  expect(await sumOf(page)).toBe(formatMoney(sums[0].totalCents + sums[1].totalCents));
  expect(await card(page, 7008).innerText()).toContain('Santos');

  for (const number of [7003, 7008]) {
    await search(page).fill(`Nº ${number}`);
    await checkbox(page, `Select NF-e Nº ${number}`).click();
  }
  await shown(page, '2 selected');
  await shown(page, '1 is not in the list below');
  await button(page, 'Delete').click();
  await shown(page, '2 succeeded, 0 failed');
  await page.getByRole('tab', { name: 'Pending', exact: true }).waitFor();
  for (const company of [account.company, account.branch]) {
    expect((await totalsOf(account, company, '?deleted=true')).count).toBe(1);
  }

  await search(page).fill('');
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Deleted' }).click();
  await button(page, 'Show 2').click();
  await checkbox(page, 'Select all').click();
  await button(page, 'Restore').click();
  await shown(page, 'No deleted documents');
  await button(page, 'Remove the filter Deleted').click();
  await shown(page, '10 documents');

  await checkbox(page, '2 Not arrived').click();
  await checkbox(page, 'Select all').click();
  await button(page, 'Mark as arrived').click();
  await checkbox(page, '0 Not arrived').click();
  await card(page, 7009).click();
  await shown(page, /^NF-e Nº 7009 · Series/);
  await page.waitForURL(new RegExp(`/branches/${account.branch.id}/`));
});

test('a long table mounts the rows in view, takes ranges, and runs past 50 with one report', async () => {
  const account = await signUpWithCompany(panel.url);
  await seedDocuments(panel.server.services.db, account.company, 1000);
  const { page } = await atDesk(account, { query: '?sort=number' });
  await shown(page, '1,000 documents');
  await checkbox(page, /Nº 3$/).click();
  await checkbox(page, /Nº 9$/).click({ modifiers: ['Shift'] });
  await shown(page, '7 selected');
  await page.keyboard.press('Shift+ArrowDown');
  await shown(page, '8 selected');
  await page.keyboard.press('End');
  await card(page, 1000).waitFor();
  expect(await cards(page).count()).toBeLessThan(25);
  await page.keyboard.press('Escape');

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'NFC-e' }).click();
  await button(page, 'Show 91').click();
  await checkbox(page, 'Select all').click();
  await shown(page, '91 selected');
  await button(page, 'Bookmark').last().click();
  await shown(page, '91 succeeded, 0 failed');
  await page.getByRole('tab', { name: 'Pending', exact: true }).waitFor();
  expect((await totalsOf(account, account.company, '?type=65&bookmarked=true')).count).toBe(91);
});

test('a report shows each answer as it comes, with the cancelled first and never ticked', async () => {
  const account = await signUpWithCompany(panel.url);
  await giveCertificate(account);
  const { id } = await account.capture(composeKey({ number: 1500 }));
  for (const number of [1410, 1404, 1001]) await account.capture(composeKey({ number }));
  const { page } = await atDesk(account);
  await page.route(`**/${id}/consult`, route => route.fulfill({ status: 500 }));
  await shown(page, /^First steps, 1 of 4/);
  await checkbox(page, 'Select all').click();
  await button(page, 'Consult').click();
  await shown(page, '3 of 4 finished');
  await shown(page, /Next try at \d\d:\d\d$/);
  const outcomes = await page
    .getByTestId(/^outcome-/)
    .evaluateAll(all => all.map(each => `${each.dataset.testid} ${/\d{4}/.exec(each.innerText)}`));
  expect(outcomes).toEqual([
    'outcome-red 1410',
    'outcome-failed 1404',
    'outcome-pending 1500',
    'outcome-succeeded 1001',
  ]);
});
