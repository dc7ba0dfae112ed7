import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { brasiliaDay, composeKey, formatDay, formatTaxId, groupKey } from '#core';
import { makeTestCertificate } from '../sandbox/src/index.js';
import { signUpWithCompany, succeeded } from '../testing/apiClient.js';
import { giveCertificate } from '../testing/authority.js';
import { scanPdf } from '../testing/readPdf.js';
import { sampleXml } from '../testing/sampleXml.js';
import { button, DESKTOP, PHONE, sharedFile, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { cards } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();
const DAY_MS = 86_400_000;

let lastNumber = 0;
const nextKey = model =>
  composeKey({ model, number: ++lastNumber, issueMonth: brasiliaDay(Date.now()).slice(0, 7) });
const sandbox = () => panel.server.services.sandbox;
const choice = (page, name) => page.getByRole('radio', { name: new RegExp(`^\\W*${name}`) });
const eventsSentBy = ({ company }) =>
  sandbox().calls.filter(call => call.cnpj === company.cnpj && call.service.includes('Evento'));

async function newAccount({ certificate = true } = {}) {
  const account = await signUpWithCompany(panel.url, { cnpj: generateCnpj() });
  if (certificate) await giveCertificate(account);
  return account;
}

/** Opens the detail of a document of a new account, consulted beforehand if `authorized`. */
async function openDetail({ model, authorized, certificate, ...device } = {}) {
  const account = await newAccount({ certificate });
  const { id, accessKey } = await account.capture(nextKey(model));
  if (authorized) await succeeded(account.api.post(`/documents/${id}/consult`));
  const opened = await panel.open({ account, path: `/panel/document/${accessKey}`, ...device });
  await shown(opened.page, authorized ? 'Authorized' : 'Pending');
  return { ...opened, account, stored: () => succeeded(account.api.get(`/documents/${id}`)) };
}

test('Acceptance check 6: Consult authorizes a pending NF-e, shows its protocol and enables View PDF', async () => {
  const { page, stored } = await openDetail();
  await shown(page, 'Available after authorization');
  expect(await button(page, 'View PDF').isDisabled()).toBe(true);
  await button(page, 'Consult').click();
  await shown(page, 'Authorized');
  await shown(page, (await stored()).protocol);
  expect(await button(page, 'View PDF').isEnabled()).toBe(true);
});

test('Acceptance check 7: "Operation not performed" is blocked with a 10-character justification', async () => {
  const { page, account, stored } = await openDetail({ authorized: true });
  await button(page, 'Manifest').click();
  await choice(page, 'Confirm operation').waitFor();
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
  expect(await button(page, 'Submit').isDisabled()).toBe(true);

  await choice(page, 'Operation not performed').click();
  await page.getByLabel('Justification').fill('Não chegou');
  await button(page, 'Submit').click();
  await shown(page, 'The justification needs at least 15 characters');
  expect((await stored()).events).toEqual([]);
  expect(eventsSentBy(account)).toEqual([]);

  await button(page, 'Close').click();
  await button(page, 'Keep writing').click();
  await page.goBack();
  await button(page, 'Keep writing').click();
  await page.getByLabel('Justification').fill('Não chegou à nossa doca');
  await button(page, 'Submit').click();
  await shown(page, 'Not performed');
  expect(await button(page, 'Manifest').count()).toBe(0);
});

test('Acceptance check 8: a disagreement on a CT-e is accepted and marks it disputed, and an NF-e offers none', async () => {
  const { page, account, stored } = await openDetail({ model: '57', authorized: true });
  expect(await button(page, 'Manifest').count()).toBe(0);
  await button(page, 'Disagreement').click();
  await page.getByLabel('Justification').fill('Frete cobrado acima do contratado');
  await button(page, 'Submit').click();
  await shown(page, 'Disputed');
  await shown(page, 'Accepted');
  await shown(page, new RegExp(account.email));
  expect(await stored()).toMatchObject({ disputed: true, events: [{ state: 'accepted' }] });

  const nfe = await openDetail({ authorized: true });
  await button(nfe.page, 'Manifest').waitFor();
  expect(await button(nfe.page, 'Disagreement').count()).toBe(0);
});

test('Acceptance check 11: Consult with no certificate prompts to upload one, and works once it is there', async () => {
  const { page, account, stored } = await openDetail({ certificate: false });
  await button(page, 'Consult').click();
  await shown(page, 'Upload a digital certificate in Settings');
  await button(page, 'Open certificate settings').click();

  const { cnpj } = account.company;
  const { pfx, password } = await makeTestCertificate({
    cnpj,
    validUntil: Date.now() + 20 * DAY_MS,
  });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /Choose the certificate file/).click(),
  ]);
  await chooser.setFiles({ name: 'a1.pfx', mimeType: 'application/x-pkcs12', buffer: pfx });
  await page.getByLabel('Certificate password').fill('not this one');
  await button(page, 'Upload certificate').click();
  await shown(page, 'Wrong password for this certificate');
  await page.getByLabel('Certificate password').fill(password);
  expect(await page.getByText('Wrong password for this certificate').count()).toBe(0);
  await button(page, 'Upload certificate').click();
  await shown(page, /expires in 20 days/);
  await shown(page, formatTaxId(cnpj));
  const [{ certificate }] = (await succeeded(account.api.get('/companies'))).items;
  await shown(page, formatDay(certificate.validUntil));
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    password,
  );

  expect((await stored()).status).toBe('pending');
  await button(page, 'Back').click();
  await button(page, 'Consult').click();
  await shown(page, 'Authorized');
});

test('Scan, Consult, Aware yields the full DANFE with no file imported', async () => {
  const account = await newAccount();
  const xml = sampleXml(nextKey(), { recipientCnpj: account.company.cnpj, items: 3 });
  const key = sandbox().load(xml, { authorizedAt: Date.now() });
  const { page } = await panel.open({ account, camera: await cameraVideo([key]) });
  await button(page, 'Scan').click();
  await button(page, 'Save').click();
  await button(page, 'Consult').click();
  await shown(page, 'Metalúrgica Exemplo Ltda');
  await button(page, 'Manifest').click();
  await choice(page, 'Aware of operation').click();
  await button(page, 'Submit').click();
  await shown(page, /The PDF is the full DANFE/);

  await button(page, 'Share PDF').click();
  const { text, barcodes } = await scanPdf((await sharedFile(page)).bytes);
  for (const printed of ['DANFE', 'Produto de teste 3', '370,35', groupKey(key)]) {
    expect(text).toContain(printed);
  }
  expect(barcodes).toContain(key);
});

test('an event made offline shows as queued, not as registered, until the authority accepts it', async () => {
  const { page, context } = await openDetail({ authorized: true });
  await context.setOffline(true);
  await button(page, 'Manifest').click();
  await choice(page, 'Confirm operation').click();
  await button(page, 'Submit').click();
  await shown(page, 'Queued');
  await shown(page, 'Queued: confirmation');
  expect(await page.getByText(/^(Confirmed|Accepted)$/).count()).toBe(0);
  await context.setOffline(false);
  await shown(page, 'Confirmed');
  await shown(page, 'Accepted');
});

test('a block shows until when the document waits, and an outage keeps the last verdict in sight', async () => {
  const { page, stored } = await openDetail({ authorized: true, timezoneId: 'UTC' });
  sandbox().fault({ service: 'NFeConsultaProtocolo4', kind: 'down', times: 3 });
  await button(page, 'Consult').click();
  await shown(page, /Last answer: Authorized/);
  expect(await button(page, 'View PDF').isEnabled()).toBe(true);

  sandbox().fault({ service: 'NFeConsultaProtocolo4', kind: 'reply', cStat: 656 });
  await button(page, 'Consult').click();
  const notice = await shown(page, /waiting until/);
  expect(await notice.textContent()).toContain((await stored()).waitingUntil.slice(11, 16));
});

test('a justification outlives the pane that a narrower window takes away', async () => {
  const account = await newAccount();
  await account.capture(nextKey('57'));
  const { page } = await panel.open({ account, viewport: DESKTOP });
  await cards(page).click();
  await button(page, 'Disagreement').click();
  await page.getByLabel('Justification').fill('Frete não contratado');
  await page.setViewportSize(PHONE);
  await page.getByTestId('document-row').waitFor({ state: 'detached' });
  expect(await page.getByLabel('Justification').inputValue()).toBe('Frete não contratado');
});

test("the accountant's manifestation is not shown as ours, and nothing more is offered", async () => {
  const { page, account, stored } = await openDetail({ authorized: true });
  sandbox().declare(account.company.cnpj, (await stored()).accessKey, '210200');
  await button(page, 'Manifest').click();
  await choice(page, 'Confirm operation').click();
  await button(page, 'Submit').click();
  await shown(page, 'Already registered elsewhere');
  await shown(page, 'Manifested elsewhere');
  expect(await page.getByText(/^(Confirmed|Accepted)$/).count()).toBe(0);
  expect(await button(page, 'Manifest').count()).toBe(0);
});

test('an item that could not be read is named in Settings, and can be saved', async () => {
  const account = await newAccount();
  sandbox().fault({ service: 'NFeDistribuicaoDFe', kind: 'damaged', damage: 'xml' });
  await account.api.patch(`/companies/${account.company.id}/receiving`, {
    receiveAutomatically: true,
  });
  await panel.server.services.jobs.idle();
  const { page } = await panel.open({ account, path: '/panel/receiving' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /NSU 1 /).click(),
  ]);
  expect(download.suggestedFilename()).toBe('sefaz-nfe-1.xml');
});

test('a trial tests its connection, and its feed brings notes, freight, their XML and their events', async () => {
  const account = await newAccount({ certificate: false });
  const { page } = await panel.open({ account, path: '/panel/receiving' });
  const toggle = (name, checked) =>
    page.getByRole('switch', { name: new RegExp(`^\\W*${name}`), checked });
  await toggle('Receive documents automatically', false).click();
  await button(page, 'Open certificate settings').click();
  await button(page, 'Use a test certificate').click();
  sandbox().fault({ service: 'NFeRecepcaoEvento4', kind: 'http', status: 403 });
  await button(page, 'Test the connection').click();
  await shown(page, '1 of 8 services failed.');
  await shown(page, /^Certificate refused/);
  await button(page, 'Back').click();
  expect(await page.getByText('Upload a digital certificate in Settings').count()).toBe(0);

  await toggle('Receive documents automatically', false).click();
  await shown(page, 'Last good read');
  await toggle('Register awareness automatically', false).click();
  await shown(page, /Awareness is a legal act/);
  expect(eventsSentBy(account).filter(call => call.body.includes('210210'))).toEqual([]);
  await button(page, 'Turn on').click();
  await toggle('Register awareness automatically', true).waitFor();
  await button(page, 'Back').click();
  for (const chip of ['Aware', 'Corrected', 'Cancelled']) await shown(page, chip);

  const { items } = await succeeded(account.api.get(`/companies/${account.company.id}/documents`));
  const keysOf = model => items.filter(each => each.model === model).map(each => each.accessKey);
  const cited = items.flatMap(each => each.details?.citedKeys ?? []);
  expect([keysOf('55').length, keysOf('57').length, cited.length]).toEqual([5, 2, 3]);
  expect(keysOf('55')).toEqual(expect.arrayContaining(cited));
});
