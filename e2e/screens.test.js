import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import axe from 'axe-core';
import { apiClient, succeeded } from '../testing/apiClient.js';
import { tokenOfLink } from '../testing/members.js';
import { button, tab } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { cards, longPress } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

/**
 * Set SCREENSHOTS to a folder to keep a picture of every screen that is checked here. For those with
 * 200% text: SCREENSHOTS=/tmp/screens npm run test:browser -- e2e/screens.test.js -t 200%
 */
const pictures = process.env.SCREENSHOTS;

const FEATURES = new URL('../app/src/features/', import.meta.url);
const SIGNED_OUT = ['sign-in', 'sign-up', 'reset', 'sandbox'];
/** Every other screen whose address takes no parameter, so that a new one cannot be forgotten. */
const SIGNED_IN = readdirSync(FEATURES, { recursive: true })
  .filter(file => file.endsWith('routes.js'))
  .flatMap(
    file => readFileSync(new URL(file, FEATURES), 'utf8').match(/(?<=path: ')[\w/-]+(?=')/g) ?? [],
  )
  .filter(path => !SIGNED_OUT.includes(path));
const TEXT_ID =
  /\b(account|capture|common|companies|dock|documents|events|outbox|sandbox|sharing|verdict)\.[a-z]\w+|{{|undefined|NaN/;

/** Runs in the page: the first text that passes the window's side, where no scrolling brings it in. */
function textOffTheSide() {
  const isContained = node =>
    node !== document.body &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || isContained(node.parentElement));
  return [...document.querySelectorAll('#root [dir=auto], [role=dialog] [dir=auto]')].find(text => {
    const { left, right } = text.getBoundingClientRect();
    return text.innerText.trim() && (left < -1 || right > innerWidth + 1) && !isContained(text);
  })?.innerText;
}

/** A long screen is pictured a windowful at a time. */
async function keepPictures(page, name) {
  mkdirSync(pictures, { recursive: true });
  const scrollOn = () =>
    [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div')].some(box => {
      const before = box.scrollTop;
      if (getComputedStyle(box).overflowY === 'auto') box.scrollTop += box.clientHeight - 40;
      return box.scrollTop > before;
    });
  await page.screenshot({ path: `${pictures}/${name}.png` });
  for (let part = 2; part <= 6 && (await page.evaluate(scrollOn)); part++)
    await page.screenshot({ path: `${pictures}/${name}-${part}.png` });
}

/** What is wrong with the page as it stands: access faults, sideways overflow, untranslated text. */
async function faultsOf(page, name) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && /\w/.test(document.body.innerText),
  );
  await page.waitForTimeout(500);
  const cutText = await page.evaluate(textOffTheSide);
  await page.evaluate(axe.source);
  const { violations, overflows, text } = await page.evaluate(async () => ({
    violations: (await window.axe.run()).violations,
    overflows: document.documentElement.scrollWidth > innerWidth,
    text: document.body.innerText,
  }));
  if (pictures) await keepPictures(page, name);
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`),
    overflows && 'wider than the window',
    cutText && `text off the side: ${cutText}`,
    TEXT_ID.exec(text)?.[0],
  ]
    .filter(Boolean)
    .map(fault => `${name}: ${fault}`);
}

/** The main sheets: a name, the address, and the Portuguese buttons that lead there. */
const sheetsOf = accessKey => [
  ['import', 'documents', 'Importar'],
  ['export-list', 'documents', 'Mais opções', /^Exportar esta lista/],
  ['manifest', `document/${accessKey}`, 'Manifestar'],
  ['link', `document/${accessKey}/pdf`, 'Compartilhar um link'],
  ['remark', `check/${accessKey}`, 'Ressalvas do item 1'],
  ['delivery', 'delivery/load', 'Compartilhar'],
  ['export-all', 'export', /^Tudo/],
  ['invite', 'members', 'Convidar alguém'],
  ['add-company', 'companies', 'Cadastrar empresa'],
];

/** Runs in the page: shares a text with the panel, as the system would. */
async function postShare() {
  const manifest = await fetch(document.querySelector('link[rel=manifest]').href);
  const { share_target: target } = await manifest.json();
  const form = Object.assign(document.createElement('form'), target);
  form.append(
    Object.assign(document.createElement('input'), {
      name: target.params.text,
      value: 'Segue a nota',
    }),
  );
  document.body.appendChild(form).submit();
}

test.each([
  [375, 'light', 'en-US', '100%'],
  [340, 'dark', 'pt-BR', '200%'],
  [768, 'light', 'pt-BR', '100%'],
  [1280, 'dark', 'en-US', '100%'],
])(
  'at %i wide, %s, in %s, with %s text, no screen has a serious fault',
  async (width, colorScheme, locale, textSize) => {
    const textScale = parseInt(textSize, 10) / 100;
    const options = {
      viewport: { width, height: width < 375 ? 640 : 812 },
      colorScheme,
      locale,
      textScale,
    };
    const faults = [];
    const check = async (page, name) =>
      faults.push(
        ...(await faultsOf(page, `${width}-${colorScheme}-${name.replaceAll('/', '-')}`)),
      );
    async function visit(page, path, name = path) {
      await page.goto(`/panel/${path}`);
      await check(page, name);
    }

    const stranger = await panel.open(options);
    for (const path of SIGNED_OUT) await visit(stranger.page, path);

    const account = await succeeded(apiClient(panel.url).post('/demo', {}));
    const api = apiClient(panel.url, account.token);
    const [company] = (await succeeded(api.get('/companies'))).items;
    const { items } = await succeeded(api.get(`/companies/${company.id}/documents`));
    const { id, accessKey } = items.find(
      ({ pdfKind, model }) => pdfKind === 'full' && model === '55',
    );
    for (const each of items.slice(0, 14))
      await api.send('PUT', `/documents/${each.id}/arrival`, { deliveryId: 'load' });
    const remarks = [{ id: 'r', item: 1, kind: 'short', quantity: 1 }];
    await succeeded(api.patch(`/documents/${id}/check`, { remarks }));
    const { page, context } = await panel.open({
      ...options,
      account,
      camera: await cameraVideo([null]),
    });
    await cards(page).first().waitFor();
    for (const path of SIGNED_IN) await visit(page, path);
    await visit(page, `document/${accessKey}`, 'document');
    await visit(page, 'delivery/load', 'delivery');
    await visit(page, `check/${accessKey}`, 'check');
    await page.goto(`/panel/document/${accessKey}/pdf`);
    await page.locator('[role=document] canvas').waitFor();
    await check(page, 'viewer');

    if (textScale > 1) {
      for (const [name, path, ...buttons] of sheetsOf(accessKey)) {
        await page.goto(`/panel/${path}`);
        for (const each of buttons) await button(page, each).last().click();
        await check(page, `sheet-${name}`);
      }
      const { link } = await succeeded(
        api.post(`/companies/${company.id}/invitations`, {
          email: 'ana@example.com',
          role: 'operator',
        }),
      );
      await visit(stranger.page, `invitation/${tokenOfLink(link)}`, 'invitation');
      for (const name of ['confirm', 'reset']) await visit(stranger.page, `${name}/used`);
      const installed = await panel.open({ ...options, account, serviceWorkers: 'allow' });
      await installed.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
      await installed.page.evaluate(postShare);
      await installed.page.getByRole('dialog', { name: 'De outro aplicativo' }).waitFor();
      await check(installed.page, 'sheet-incoming');
    }

    await page.goto(`/panel/documents${width >= 1000 ? `?accessKey=${accessKey}` : ''}`);
    await longPress(cards(page).first());
    await context.setOffline(true);
    await check(page, 'selection-offline');
    await page.getByRole('button', { name: /^(Filters|Filtros)$/ }).click();
    await check(page, 'filters');
    if (textScale > 1) {
      await button(page, 'Fechar').click();
      await button(page, 'Consultar').click();
      await check(page, 'sheet-report');
      await button(page, 'Fechar').click();
      await tab(page, /^Fila de envio/).click();
      await check(page, 'pending-offline');
    }
    expect(faults).toEqual([]);
  },
  300_000,
);
