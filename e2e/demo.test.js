import { brasiliaDay, formatMoney, parseCents } from '#core';
import { apiClient, succeeded } from '../testing/apiClient.js';
import { readIndex, readZip } from '../testing/readZip.js';
import { button, DESKTOP, downloaded, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { card, cards } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

test('"Try the demo" opens a company whose camera reads a sample code off another screen', async () => {
  const { page: desk } = await panel.open({ viewport: DESKTOP });
  await button(desk, /^Sandbox: answers are invented/).click();
  await shown(desk, 'Number ending in 404');
  const picture = desk.getByRole('img', { name: 'Barcode of a sample NF-e' }).first();
  const camera = await cameraVideo([await picture.screenshot()]);

  const { page } = await panel.open({ camera });
  await button(page, 'Try the demo').click();
  await card(page, 48901).getByText('Aware').waitFor();
  await button(page, 'Scan').click();
  await button(page, /Matriz Demo/)
    .last()
    .click();
  await button(page, 'Save').click();
  await shown(page, /52001/);
  await page.goto('/');
  await card(page, 52001).waitFor();
});

test('the office’s questions take three clicks or a search, and every sum agrees to the cent', async () => {
  const { page } = await panel.open({ viewport: { width: 1440, height: 900 }, shareSheet: false });
  const opened = page.waitForResponse(/\/demo$/);
  await button(page, 'Try the demo').click();
  const api = apiClient(panel.url, (await (await opened).json()).token);
  const { items: branches } = await succeeded(api.get('/companies'));

  /** Waits until the list has the count that the API gives, and compares their sums. */
  async function expectTotals(query) {
    const [one, other] = await Promise.all(
      branches.map(({ id }) => succeeded(api.get(`/companies/${id}/totals?${query}`))),
    );
    const totals = {
      count: one.count + other.count,
      totalCents: one.totalCents + other.totalCents,
    };
    expect(totals.count).toBeGreaterThan(1);
    await shown(page, `${totals.count} documents`);
    expect(await page.getByTestId('list-sum').innerText()).toBe(formatMoney(totals.totalCents));
    return totals;
  }
  async function expectRows(words) {
    for (const row of await cards(page).allInnerTexts()) expect(row).toMatch(words);
  }
  await expectTotals('');

  for (const [flag, label, words] of [
    ['cancelled_after_arrival', 'Cancelled after arrival', /Cancelled after arrival/],
    ['no_xml', 'No XML', /No XML/],
    ['deadline_near', 'Deadline is near', /[1-7] days to manifest/],
  ]) {
    const tile = page.getByRole('checkbox', { name: new RegExp(`^\\d+ ${label}`) });
    await tile.click();
    const { count } = await expectTotals(`flag=${flag}`);
    expect(parseInt(await tile.innerText())).toBe(count);
    await expectRows(words);
    await tile.click();
  }

  const search = page.getByRole('textbox', { name: /^Key, issuer/ });
  await search.fill('mucarela');
  await expectTotals('q=mucarela');
  await expectRows(/Laticínios Fictícios[^]*Queijo muçarela/);
  await search.fill('');

  const month = brasiliaDay(Date.now() - 31 * 86_400_000).slice(0, 7);
  const monthName = new Date(`${month}-15`).toLocaleString('en', { month: 'long' });
  await button(page, 'All months').click();
  await page.getByRole('dialog').getByText(monthName).click();
  const { count, totalCents } = await expectTotals(
    `from=${month}-01&to=${month}-${new Date(month.slice(0, 4), month.slice(5), 0).getDate()}`,
  );

  await button(page, 'Export this list').click();
  await page.getByRole('radio', { name: 'XML only' }).click();
  const { bytes } = await downloaded(page, () => button(page, /^Export( as it is)?$/).click());
  const cents = readIndex(readZip(bytes)).map(row =>
    parseCents(row['Valor (R$)'].replaceAll('.', '').replace(',', '.')),
  );
  expect([cents.length, cents.reduce((sum, each) => sum + each, 0)]).toEqual([count, totalCents]);
});
