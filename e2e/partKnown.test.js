import { setTimeout } from 'node:timers/promises';
import { composeKey } from '#core';
import axe from 'axe-core';
import { printXml } from '../server/src/formats/printing/index.js';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { pdfOf } from '../testing/samplePdfs.js';
import { sampleXmlBytes } from '../testing/sampleXml.js';
import { button, shown, signIn, tab } from './support/browser.js';
import { openImport, pickFiles } from './support/capturing.js';
import { cards, longPress } from './support/list.js';
import { openOffice } from './support/office.js';
import { setUpPanel } from './support/panel.js';

// What the app says where it knows only part of the story.

const panel = setUpPanel();
const key = composeKey({ number: 12 });

test('the viewer does not call a document gone while the documents have not loaded', async () => {
  const account = await signUpWithCompany(panel.url);
  const { page } = await panel.open({ path: '/health' });
  await page.route(/\/changes\b/, route => route.fulfill({ status: 500 }));
  await signIn(page, account);
  await shown(page, 'The documents have not loaded');
  await page.goto(`/panel/document/${key}/pdf`);
  await shown(page, 'The documents have not loaded');
  await page.unroute(/\/changes\b/);
  await page.reload();
  await shown(page, 'This document is not in this company');
});

test('what a PDF shows is called provisional until the XML comes', async () => {
  const account = await signUpWithCompany(panel.url);
  const upload = bytes =>
    succeeded(account.api.upload(`/companies/${account.company.id}/files`, bytes));
  await upload(await printXml(sampleXmlBytes(key)));
  const { page } = await panel.open({ account, path: `/panel/document/${key}` });
  const caution = await shown(page, /are provisional until the XML/);
  await upload(sampleXmlBytes(key));
  await caution.waitFor({ state: 'detached' });
});

test('Pending names the page of a file that was refused', async () => {
  const { page } = await panel.open({ account: await signUpWithCompany(panel.url) });
  await shown(page, /No documents yet/);
  const mistyped = composeKey({ number: 13 }).replace(/.$/, digit => (Number(digit) + 1) % 10);
  const form = accessKey => ({ lines: ['DANFE', 'CHAVE DE ACESSO', accessKey] });
  const buffer = Buffer.from(await pdfOf(form(key), form(mistyped)));
  await pickFiles(page, { name: 'stack.pdf', mimeType: '', buffer });
  await shown(page, /1 failed/);
  await page.goto('/panel/pending');
  await page
    .getByRole('group', { name: 'Import file' })
    .getByText(/^Page 2: /)
    .waitFor();
});

test('Sign out counts the unsaved reads of a company that is not open', async () => {
  const account = await signUpWithCompany(panel.url);
  const other = await succeeded(
    account.api.post('/companies', { name: 'Padaria Sol', cnpj: '60701190000104', uf: 'SP' }),
  );
  const { page } = await panel.open({ account, path: `/panel/c/${other.id}/documents` });
  await openImport(page, 'Batch scan');
  await shown(page, /No camera found|Camera access is off/);
  await page.keyboard.type(`${key}\n`);
  await shown(page, /^New/);
  await page.goto(`/panel/c/${account.company.id}/documents`);
  await tab(page, 'Settings').click();
  await button(page, /Sign out/).click();
  await shown(page, /^1 scanned document is not saved\. It waits/);
});

test('All branches says when Sefaz was last read, and for how many of them', async () => {
  const account = await openOffice(panel.server);
  const path = `/panel/branches/${account.company.id}/documents`;
  await giveCertificate(account);
  await succeeded(
    account.api.patch(`/companies/${account.company.id}/receiving`, { receiveAutomatically: true }),
  );
  const isRead = ({ feed }) => feed?.lastReadAt;
  while (!(await succeeded(account.api.get('/companies'))).items.some(isRead))
    await setTimeout(100);
  const { page } = await panel.open({ account, path });
  await shown(page, /^Sefaz last read .* \(1 of 2 branches\)$/);
});

test('the keyboard can scroll a long batch report that has no button yet', async () => {
  const account = await signUpWithCompany(panel.url);
  await giveCertificate(account);
  for (let number = 1; number <= 15; number++) await account.capture(composeKey({ number }));
  const { page, context } = await panel.open({ account });
  await longPress(cards(page).first());
  await button(page, 'Select all').click();
  await context.setOffline(true);
  await button(page, 'Consult').click();
  await shown(page, '0 of 15 finished');
  await page.evaluate(axe.source);
  const { violations, passes } = await page.evaluate(() =>
    window.axe.run('[role=dialog]', { runOnly: ['scrollable-region-focusable'] }),
  );
  expect([violations, passes.length]).toEqual([[], 1]);
});
