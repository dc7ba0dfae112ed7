import { composeKey, FLAGS, MODELS, STATUSES } from '#core';
import { examine } from '../server/src/formats/model/signature.js';
import { printXml } from '../server/src/formats/printing/index.js';
import { succeeded } from '../testing/apiClient.js';
import { openAccount, passTime } from '../testing/authority.js';
import { readPdf } from '../testing/readPdf.js';
import { sampleXml } from '../testing/sampleXml.js';
import { handClock } from '../testing/server.js';
import { exportOf, importFile, rowOf } from '../testing/sharing.js';
import { eventXml } from '../testing/untidyXml.js';
import { button, PHONE } from './support/browser.js';
import { card, cards } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const clock = handClock(Date.now() - 10 * 60_000);
const panel = setUpPanel({ clock });
let account;

const ours = ({ accessKey }, options) =>
  sampleXml(accessKey, { recipientCnpj: account.company.cnpj, items: 2, ...options });
const upload = file => importFile(account, file);

function authorize(document, authorizedAt) {
  const [digest] = examine(ours(document)).digests;
  panel.server.services.sandbox.load(ours(document, { digest }), { authorizedAt });
}

/** The ways to a standing, all through the API and the sandbox. */
const STEPS = {
  xml: document => upload(ours(document)),
  longXml: document => upload(ours(document, { items: 40 })),
  pdf: async document => upload(await printXml(Buffer.from(ours(document)))),
  anothersXml: document => upload(ours(document, { recipientCnpj: '11444777000161' })),
  returnXml: document => upload(ours(document).replace('<finNFe>1', '<finNFe>4')),
  alteredXml(document) {
    authorize(document, clock.now());
    return upload(ours(document, { itemCents: 99_900 }));
  },
  age: document => authorize(document, clock.now() - 85 * 86_400_000),
  cancellation: ({ accessKey }) => upload(eventXml(accessKey)),
  letter: ({ accessKey }) => upload(eventXml(accessKey, { code: '110110' })),
  arrive: ({ id }) => succeeded(account.api.send('PUT', `/documents/${id}/arrival`, {})),
  consult: document => account.consult(document),
};

const ASKABLE = MODELS.filter(model => model !== '59');

/*
 * `steps` follow the capture of a key whose number has this `ending`. Then:
 * - `status` and `flags` are the API's, and an NF-e that awaits its goods is `not_arrived` too
 * - `chips` are on the card, the table's row, the detail and the batch report, in this order
 * - `marks` are on every page, in every file's name and in the index; "@" agrees with the model
 * - `situation` is the index's, and `apart` the folder of what its sum leaves out
 * - `report` is the mark that a batch consultation gets
 */
const AUTHORIZED = { status: 'authorized', situation: 'Autorizado', report: 'succeeded' };
const PENDING = { status: 'pending', situation: 'Não consultado', chips: ['Pending'] };
const RED = { ...AUTHORIZED, report: 'red' };
const CANCELLED = {
  ...RED,
  ending: 410,
  status: 'cancelled',
  situation: 'CANCELADO',
  chips: ['Cancelled'],
  marks: ['Cancelad@'],
  apart: 'Cancelados',
};
const BY_FILE = {
  ...RED,
  flags: ['cancelled_by_file'],
  chips: ['Cancelled, says a file', 'Authorized'],
  marks: ['Cancelad@ segundo arquivo'],
  situation: 'CANCELADO SEGUNDO ARQUIVO',
  apart: 'Cancelados',
};
const ANOTHERS = {
  ...RED,
  flags: ['other_recipient'],
  chips: ['For another CNPJ', 'Authorized'],
  marks: ['Para outro CNPJ'],
  apart: 'Outro CNPJ',
};
const ofCoupon = row => ({
  ...row,
  models: ['59'],
  status: 'pending',
  chips: [row.chips[0], 'Pending'],
  situation: row.situation === 'Autorizado' ? 'Não consultado' : row.situation,
});

const TABLE = [
  { ...PENDING, models: ASKABLE, steps: '', flags: ['no_xml'], hasPdf: false },
  { ...PENDING, models: MODELS, steps: 'xml' },
  { ...AUTHORIZED, steps: 'consult', flags: ['no_xml'], chips: ['Authorized'] },
  { ...AUTHORIZED, steps: 'xml arrive consult', chips: ['Authorized'] },
  { ...CANCELLED, steps: 'longXml consult' },
  { ...CANCELLED, models: ['55'], steps: 'consult' },
  { ...CANCELLED, models: ['55', '65'], steps: 'pdf consult' },
  {
    ...CANCELLED,
    steps: 'xml arrive consult',
    flags: ['cancelled_after_arrival'],
    chips: ['Cancelled', 'Cancelled before arrival'],
    marks: ['Cancelad@ antes da chegada'],
  },
  {
    ...RED,
    ending: 403,
    steps: 'xml consult',
    status: 'denied',
    chips: ['Denied'],
    marks: ['Denegad@'],
    situation: 'DENEGADO',
    apart: 'Denegados',
    hasPdf: false,
  },
  {
    ending: 404,
    steps: 'xml consult',
    status: 'not_found',
    chips: ['Not found'],
    marks: ['Não encontrad@'],
    situation: 'Não encontrado na Sefaz',
    report: 'failed',
  },
  {
    ending: 503,
    steps: 'xml consult',
    status: 'error',
    chips: ['Error'],
    situation: 'Falha na consulta',
    report: 'failed',
  },
  { ...BY_FILE, steps: 'xml consult cancellation' },
  { ...ofCoupon(BY_FILE), steps: 'xml cancellation' },
  {
    ...RED,
    steps: 'alteredXml consult',
    flags: ['differs'],
    chips: ['Content differs', 'Authorized'],
    marks: ['Conteúdo divergente'],
    apart: 'Divergentes',
  },
  { ...ANOTHERS, steps: 'anothersXml consult' },
  { ...ofCoupon(ANOTHERS), steps: 'anothersXml' },
  {
    ...AUTHORIZED,
    models: ['55'],
    steps: 'age xml consult',
    flags: ['deadline_near'],
    chips: ['Authorized', '5 days to manifest'],
    marks: ['Prazo próximo'],
  },
  {
    ...AUTHORIZED,
    models: ['55', '57', '67'],
    steps: 'xml consult letter',
    flags: ['corrected'],
    chips: ['Authorized', 'Corrected'],
    marks: ['Carta de correção'],
  },
  {
    ...AUTHORIZED,
    models: ['55'],
    steps: 'returnXml consult',
    flags: ['not_a_purchase'],
    chips: ['Authorized', 'Return'],
    marks: ['Devolução'],
    apart: 'Nao sao compras',
  },
  {
    ...BY_FILE,
    models: ['55'],
    steps: 'anothersXml consult letter cancellation',
    flags: ['cancelled_by_file', 'other_recipient', 'corrected'],
    chips: ['Cancelled, says a file', 'For another CNPJ', 'Corrected', 'Authorized'],
    marks: ['Cancelad@ segundo arquivo', 'Para outro CNPJ', 'Carta de correção'],
  },
];

const CASES = TABLE.flatMap(({ models = ASKABLE, ...row }) =>
  models.map(model => ({ ...row, model })),
).map(({ ending = 1, flags = [], marks = [], hasPdf = true, ...row }, index) => {
  const number = 1000 * (index + 1) + ending;
  const awaitsGoods =
    row.model === '55' && row.status === 'authorized' && !/arrive|anothers|return/.test(row.steps);
  const all = [...flags, awaitsGoods && 'not_arrived'];
  return {
    ...row,
    number,
    hasPdf,
    name: `model ${row.model}, number ${number}, after "${row.steps}"`,
    accessKey: composeKey({ model: row.model, number }),
    flags: FLAGS.filter(flag => all.includes(flag)),
    marks: marks.map(mark => mark.replace('@', /55|65/.test(row.model) ? 'a' : 'o')),
  };
});

const WORDS = [...new Set([...CASES.flatMap(({ chips }) => chips), 'Not arrived', 'No XML'])];
const QUIET = { not_arrived: 'Not arrived', no_xml: 'No XML' };
const chipsIn = text => text.split('\n').filter(line => WORDS.includes(line));

const inName = marks =>
  marks.map(mark =>
    mark
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .replace(/^./, first => first.toLowerCase()),
  );
const bracketsOf = name =>
  /\((.*)\)/
    .exec(name)[1]
    .split(', ')
    .filter(word => !/resumo|sandbox/.test(word));
const nameOf = reply => reply.headers.get('content-disposition');

let exported;
beforeAll(async () => {
  account = await openAccount(panel.server);
  for (const each of CASES) {
    const document = await account.capture(each.accessKey);
    each.id = document.id;
    for (const step of each.steps.split(' ').filter(Boolean)) {
      each.versionBefore = (await account.read(document)).pdfVersion;
      each.outcome = await STEPS[step](document);
      clock.advance(2000);
    }
  }
  // For the tries after which an unreachable authority is an error, and for a new minute's allowance.
  await passTime(panel.server, 65_000);
  exported = await exportOf(account);
}, 120_000);

test('the table has every status and every flag', () => {
  expect(new Set(CASES.map(({ status }) => status))).toEqual(new Set(STATUSES));
  expect(new Set(CASES.flatMap(({ flags }) => flags))).toEqual(new Set(FLAGS));
});

test.each(CASES)('the API, the PDF, the names and the index of $name', async each => {
  const { id, accessKey, status, flags, marks, apart } = each;
  const { api, company } = account;
  const document = await account.read(each);
  expect(document).toMatchObject({ status, flags });
  if (each.outcome?.ok) expect(each.outcome).toMatchObject({ status, flags });
  for (const filter of [`status=${status}`, ...flags.map(flag => `flag=${flag}`)]) {
    const list = await succeeded(api.get(`/companies/${company.id}/documents?limit=100&${filter}`));
    expect(list.items.map(item => item.id)).toContain(id);
  }
  const batch = await succeeded(api.post('/documents/batch', { action: 'unbookmark', ids: [id] }));
  expect(batch.results).toMatchObject([{ status, flags }]);
  expect(batch.alerts).toHaveLength(Number(each.report === 'red'));

  const pdf = await api.get(`/documents/${id}/pdf`);
  expect(pdf.status).toBe(each.hasPdf ? 200 : 409);
  if (each.hasPdf) {
    if (marks.length) expect(document.pdfVersion).not.toBe(each.versionBefore);
    const { pages } = await readPdf(pdf.body);
    expect(pages[0].text).toMatch(new RegExp(marks.join('.*').toUpperCase()));
    for (const { text } of pages) {
      for (const mark of [...marks, 'sandbox']) expect(text).toContain(mark.toUpperCase());
      if (!marks.length) expect(text).not.toMatch(/CANCELAD|DIVERGENTE|OUTRO CNPJ|PRAZO PRÓXIMO/);
    }
  }

  const row = rowOf(exported, accessKey);
  const paths = [each.hasPdf && row['Arquivo PDF'], document.hasXml && row['Arquivo XML']].filter(
    path => path !== false,
  );
  const xml = document.hasXml && (await api.get(`/documents/${id}/xml`));
  const names = [each.hasPdf && pdf, xml].filter(Boolean).map(nameOf);
  for (const name of [...names, ...paths]) expect(bracketsOf(name)).toEqual(inName(marks));
  for (const path of paths) {
    expect(exported[path]).toBeDefined();
    expect(path.split('/').slice(2, -1)).toEqual(apart ? [apart] : []);
  }
  expect(row).toMatchObject({ Situação: each.situation, Alertas: marks.join(', ') });
  expect(row[apart ? 'Valor (R$)' : 'Valor fora da soma (R$)']).toBe('');
});

test('the card, the row, the detail and the batch report of each', async () => {
  const { page } = await panel.open({
    account,
    viewport: { ...PHONE, height: 190 * CASES.length },
  });
  const quietOf = ({ flags }) => flags.map(flag => QUIET[flag]).filter(Boolean);
  const seen = async (cases, textOf) => {
    const said = {};
    for (const each of cases) said[each.name] = await textOf(each);
    return said;
  };
  async function expectChips(textOf, chipsOf) {
    const found = await seen(CASES, async each => chipsIn(await textOf(each)));
    expect(found).toEqual(await seen(CASES, chipsOf));
  }
  const listed = ({ number }) => card(page, number).innerText();
  await expectChips(listed, each => each.chips);

  await page.setViewportSize({ width: 1440, height: 64 * CASES.length });
  await page.getByRole('grid').waitFor();
  await expectChips(listed, each => [
    ...each.chips,
    ...quietOf(each).filter(word => word === 'No XML'),
  ]);

  const details = {};
  const rows = await cards(page).allInnerTexts();
  const inOrder = rows.map(text =>
    CASES.find(({ number }) => text.split('\n').includes(`${number}`)),
  );
  await page.setViewportSize({ width: 1440, height: 700 });
  await card(page, inOrder[0].number).click();
  const hero = page.getByTestId('document-hero');
  for (const each of inOrder) {
    await hero.getByText(`Nº ${each.number} ·`).waitFor();
    details[each.name] = chipsIn(await hero.innerText()).sort();
    await page.getByRole('grid').press('ArrowDown');
  }
  expect(details).toEqual(await seen(CASES, each => [...each.chips, ...quietOf(each)].sort()));

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Consult').first().click();
  // The server's clock must move for it to try an unreachable authority again.
  const ticking = setInterval(() => {
    clock.advance(2000);
    panel.server.services.jobs.wake();
  }, 100);
  await page
    .getByText(/^\d+ succeeded, \d+ failed/)
    .waitFor({ timeout: 60_000 })
    .finally(() => clearInterval(ticking));
  await button(page, /^Show more/).click();
  const outcomes = await page
    .getByTestId(/^outcome-/)
    .evaluateAll(all =>
      all.map(each => [each.dataset.testid.slice('outcome-'.length), each.innerText]),
    );
  const asked = CASES.filter(each => each.report);
  const outcomeOf = ({ number }) => outcomes.find(([, text]) => text.includes(`Nº ${number}\n`));
  expect(await seen(asked, each => [outcomeOf(each)[0], chipsIn(outcomeOf(each)[1])])).toEqual(
    await seen(asked, ({ report, chips }) => [report, report === 'failed' ? [] : chips]),
  );
  expect(outcomes.map(([mark]) => mark).join()).toMatch(/^(red,)+(failed,)+(succeeded,?)+$/);
}, 180_000);
