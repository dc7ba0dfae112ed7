import { composeKey } from '#core';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { seedDocuments } from '../testing/seedDocuments.js';
import { button, DESKTOP, shown, tab } from './support/browser.js';
import { card, cards, longPress } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

const INVOICE = composeKey({ number: 48213 });
const FREIGHT = composeKey({ model: '57', number: 9104, series: 2, issueMonth: '2026-11' });
const BARE = composeKey({ number: 771, issuerCnpj: '12ABC34501DE35', issueMonth: '2026-12' });

async function openWithDocuments(options) {
  const account = await signUpWithCompany(panel.url);
  const importXml = (...sample) =>
    succeeded(
      account.api.upload(`/companies/${account.company.id}/files`, sampleXmlBytes(...sample)),
    );
  await importXml(INVOICE, { items: 3 });
  await importXml(FREIGHT, { issuerName: 'Transportes São João S.A.', itemCents: 86000 });
  await account.capture(BARE);
  const device = await panel.open({ account, ...options });
  await shown(device.page, '3 documents');
  return { ...device, account };
}

const listedNumbers = async page =>
  (await cards(page).allInnerTexts())
    .map(text => Number(/Nº (\d+)/.exec(text)[1]))
    .sort((a, b) => a - b);
const radio = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

test('Acceptance check 2: an empty company shows the empty message and the + button', async () => {
  const { page } = await panel.open({ account: await signUpWithCompany(panel.url) });
  await shown(page, 'No documents yet – tap + to import');
  await button(page, 'Import').click();
  for (const option of ['Camera', 'From file', 'Manual key', 'Batch scan'])
    await shown(page, option);
  expect(page.url()).toMatch(/\/panel\/c\/[\w-]+\/documents$/);
});

test('a card shows every field, and the month while the day is unknown', async () => {
  const { page } = await openWithDocuments();
  const invoice = await card(page, 48213).innerText();
  for (const field of [
    'NF-e',
    'Metalúrgica Exemplo Ltda',
    '11.222.333/0001-81',
    'Nº 48213 / 1',
    '05/01/2027',
    'R$ 370,35',
    'Pending',
  ]) {
    expect(invoice).toContain(field);
  }
  expect(await card(page, 771).innerText()).toMatch(
    /Issuer not known yet[^]*12\.ABC\.345\/01DE-35[^]*\n12\/2026/,
  );
  expect(await card(page, 771).getByRole('img', { name: 'Synced' }).count()).toBe(1);
});

test('search works offline and ignores case, accents and punctuation', async () => {
  const { page, context } = await openWithDocuments();
  await context.setOffline(true);
  const search = page.getByRole('textbox', { name: /^Key, issuer/ });
  for (const [query, number] of [
    ['SAO JOAO', 9104],
    ['12.abc.345', 771],
    ['48213', 48213],
    [FREIGHT.replace(/.{4}/g, '$& '), 9104],
  ]) {
    await search.fill(query);
    await shown(page, '1 document');
    expect(await listedNumbers(page)).toEqual([number]);
  }
  await search.fill('nobody');
  await shown(page, 'No document matches');
  await button(page, 'Clear search and filters').click();
  await shown(page, '3 documents');
});

test('filters narrow the list, and a date range matches a bare key by its month', async () => {
  const { page } = await openWithDocuments();
  await button(page, 'Filters').click();
  await radio(page, 'Type', 'CT-e').click();
  await button(page, 'Show 1').waitFor();
  await radio(page, 'Status', 'Authorized').click();
  await button(page, 'Show 0').waitFor();
  await button(page, 'Clear').click();
  await page.getByLabel('From', { exact: true }).pressSequentially('31022026');
  await shown(page, 'Enter a date as DD/MM/YYYY');
  await button(page, 'Show 3').click();
  await shown(page, '“31/02/2026” is not a date, so it filters nothing');
  await button(page, 'Clear').click();
  expect(await page.getByLabel('From', { exact: true }).inputValue()).toBe('');
  await page.getByLabel('From', { exact: true }).fill('15/12/2026');
  await page.getByLabel('To', { exact: true }).pressSequentially('20122026');
  await button(page, 'Show 1').click();
  expect(await listedNumbers(page)).toEqual([771]);
});

test('a starred document appears under Bookmarks', async () => {
  const { page } = await openWithDocuments();
  await card(page, 9104).getByRole('button', { name: 'Bookmark', exact: true }).click();
  await tab(page, 'Bookmarks').click();
  await shown(page, '1 document');
  expect(await listedNumbers(page)).toEqual([9104]);
});

test('a long press selects, and a deletion can be undone', async () => {
  const { page } = await openWithDocuments();
  await longPress(card(page, 48213));
  await card(page, 771).click();
  await shown(page, '2 selected');
  await button(page, 'Delete').click();
  await shown(page, '2 succeeded, 0 failed');
  expect(await listedNumbers(page)).toEqual([9104]);
  await button(page, 'Undo').click();
  await shown(page, '3 documents');
});

test("the detail shows the XML's parties and values, and offers the PDF of an XML with its own protocol", async () => {
  const { page } = await openWithDocuments();
  await card(page, 48213).click();
  await page.reload();
  for (const text of [
    'Comércio Modelo S.A.',
    'Products',
    'Protocol in the file',
    /not addressed to your company/,
  ])
    await shown(page, text);
  expect(await button(page, 'View PDF').isDisabled()).toBe(false);
  await button(page, 'Back').click();
  await shown(page, '3 documents');
});

test('the wide panel has the detail beside the list, an address that survives a reload, and checkboxes for the keyboard', async () => {
  const { page } = await openWithDocuments({ viewport: DESKTOP });
  await card(page, 9104).click();
  await shown(page, 'CT-e Nº 9104 · Series 2');
  await page.reload();
  await shown(page, 'CT-e Nº 9104 · Series 2');
  await page.getByRole('checkbox', { name: 'Select NF-e Nº 771' }).press('Space');
  await shown(page, '1 selected');
  expect(await cards(page).count()).toBe(3);
});

test('a long list mounts few rows, even under another screen, and keeps its place', async () => {
  const account = await signUpWithCompany(panel.url);
  await seedDocuments(panel.server.services.db, account.company, 2000);
  const { page } = await panel.open({ account });
  await shown(page, '2,000 documents');
  const middleCard = () =>
    page.evaluate(
      () => document.elementFromPoint(180, 400).closest('[data-testid=document-card]')?.innerText,
    );
  const first = await middleCard();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(500);
  const reached = await middleCard();
  expect(reached).not.toBe(first);

  await page.mouse.click(180, 400);
  await button(page, 'Back').waitFor();
  expect(await page.getByTestId('document-card').count()).toBeLessThan(40);
  await page.goBack();
  await page.waitForFunction(
    text =>
      document.elementFromPoint(180, 400).closest('[data-testid=document-card]')?.innerText ===
      text,
    reached,
  );

  await longPress(
    page.getByTestId('document-card').filter({ hasText: /Nº \d+ /.exec(reached)[0] }),
  );
  await button(page, 'Select all').click();
  await shown(page, '2,000 selected');
});
