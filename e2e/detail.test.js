import { composeKey } from '#core';
import { signUpWithCompany, succeeded, TEST_COMPANY } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { pdfOf } from '../testing/samplePdfs.js';
import { sampleXml } from '../testing/sampleXml.js';
import { eventXml } from '../testing/untidyXml.js';
import { button, sharedFile, shown } from './support/browser.js';
import { card } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

let account;
beforeEach(async () => (account = await signUpWithCompany(panel.url)));

const ours = key => sampleXml(key, { recipientCnpj: TEST_COMPANY.cnpj });
const upload = (bytes, name) =>
  succeeded(account.api.upload(`/companies/${account.company.id}/files`, bytes, { name }));
const open = async key => (await panel.open({ account, path: `/panel/document/${key}` })).page;

test('the detail leads with the standing, worst first, and asking the authority settles a cancelling file', async () => {
  const key = composeKey({ number: 7410 });
  await upload(sampleXml(key).replace('<finNFe>1', '<finNFe>4'));
  await upload(eventXml(key, { code: '110110', text: 'Onde se lê 10 volumes, leia-se 12' }));
  await upload(eventXml(key));
  await giveCertificate(account);
  const page = await open(key);

  await shown(page, /Reason: “Pedido desfeito”/);
  expect(await page.locator('body').innerText()).toMatch(
    /Cancelled, says a file\n.*For another CNPJ\n.*11\.444\.777\/0001-61.*NF-e Nº 7410.*Share PDF.*leia-se 12.*Return\n/s,
  );
  await button(page, 'Consult at authority').click();
  await shown(page, /The issuer cancelled it/);
  expect(await page.getByText('Cancelled, says a file').count()).toBe(0);
});

test('a PDF that was imported opens as it came while the document has no PDF of its own', async () => {
  const key = composeKey({ number: 12 });
  const pdf = await pdfOf({ lines: ['DANFE', 'CHAVE DE ACESSO', key] });
  await upload(pdf, 'nota do fornecedor.pdf');
  const page = await open(key);
  await shown(page, 'Available after authorization');
  await button(page, 'Imported files (1)').click();
  await button(page, 'Share nota do fornecedor.pdf').click();
  expect(Buffer.from((await sharedFile(page)).bytes).equals(Buffer.from(pdf))).toBe(true);
});

test('a double tap on the bin deletes once and opens nothing, and the address then offers Restore', async () => {
  const key = composeKey({ number: 13 });
  const [{ id }] = (await upload(ours(key))).results;
  const { page } = await panel.open({ account });
  await card(page, 13).click();
  const address = page.url();
  const { x, y, width, height } = await button(page, 'Delete').boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
  await shown(page, 'No documents yet – tap + to import');
  expect(page.url()).toMatch(/\/documents$/);

  await page.goto(address);
  await shown(page, /^Deleted on /);
  const restored = page.waitForResponse(/restore$/);
  await button(page, 'Restore').click();
  await button(page, 'Share PDF').waitFor();
  await restored;
  expect((await account.api.get(`/documents/${id}`)).status).toBe(200);
});
