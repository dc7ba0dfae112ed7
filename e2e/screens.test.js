import { mkdirSync } from 'node:fs';
import axe from 'axe-core';
import { apiClient, succeeded } from '../testing/apiClient.js';
import { cameraVideo } from './support/camera.js';
import { cards, longPress } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

/** Set SCREENSHOTS to a folder to keep a picture of every screen that is checked here. */
const pictures = process.env.SCREENSHOTS;

const SIGNED_OUT = ['sign-in', 'sign-up', 'reset', 'sandbox'];
// prettier-ignore
const SIGNED_IN = [
  'documents', 'bookmarks', 'pending', 'settings', 'scan', 'batch', 'key', 'import', 'companies',
  'members', 'certificate', 'receiving', 'export', 'delete-account',
];
const TEXT_ID =
  /\b(account|capture|common|companies|documents|events|outbox|sandbox|sharing)\.[a-z]\w+|{{|undefined|NaN/;

/** What is wrong with the page as it stands: access faults, sideways overflow, untranslated text. */
async function faultsOf(page, name) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && /\w/.test(document.body.innerText),
  );
  await page.waitForTimeout(500);
  if (pictures) {
    mkdirSync(pictures, { recursive: true });
    await page.screenshot({ path: `${pictures}/${name}.png` });
  }
  await page.evaluate(axe.source);
  const { violations, overflows, text } = await page.evaluate(async () => ({
    violations: (await window.axe.run()).violations,
    overflows: document.documentElement.scrollWidth > innerWidth,
    text: document.body.innerText,
  }));
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`),
    overflows && 'wider than the window',
    TEXT_ID.exec(text)?.[0],
  ]
    .filter(Boolean)
    .map(fault => `${name}: ${fault}`);
}

test.each([
  [375, 'light', 'en-US'],
  [375, 'dark', 'pt-BR'],
  [768, 'light', 'pt-BR'],
  [1280, 'dark', 'en-US'],
])(
  'at %i wide, %s, in %s, no screen has a serious fault',
  async (width, colorScheme, locale) => {
    const options = { viewport: { width, height: 812 }, colorScheme, locale };
    const faults = [];
    const check = async (page, name) =>
      faults.push(...(await faultsOf(page, `${width}-${colorScheme}-${name}`)));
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
    const { accessKey } = items.find(document => document.pdfKind === 'full');
    const { page, context } = await panel.open({
      ...options,
      account,
      camera: await cameraVideo([null]),
    });
    await cards(page).first().waitFor();
    for (const path of SIGNED_IN) await visit(page, path);
    await visit(page, `document/${accessKey}`, 'document');
    await page.goto(`/panel/document/${accessKey}/pdf`);
    await page.locator('[role=document] canvas').waitFor();
    await check(page, 'viewer');

    await page.goto(`/panel/documents?accessKey=${accessKey}`);
    await longPress(cards(page).first());
    await context.setOffline(true);
    await check(page, 'selection-offline');
    await page.getByRole('button', { name: /^(Filters|Filtros)$/ }).click();
    await check(page, 'filters');
    expect(faults).toEqual([]);
  },
  300_000,
);
