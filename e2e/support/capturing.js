import { setTimeout as sleep } from 'node:timers/promises';
import { succeeded } from '../../testing/apiClient.js';
import { button } from './browser.js';

export const PIX = '00020126360014br.gov.bcb.pix0114+551199999999952040000530398658026304ABCD';

/** Taps +, then one of the import sheet's ways in. */
export async function openImport(page, way) {
  await button(page, 'Import').click();
  await button(page, new RegExp(way)).click();
}

/** The company's documents, once the device has sent `count` of them. */
export async function documentsOnServer({ api, company }, count) {
  for (let tries = 0; ; tries++) {
    const { items } = await succeeded(api.get(`/companies/${company.id}/documents?limit=100`));
    if (items.length >= count || tries === 200) return items;
    await sleep(100);
  }
}

export async function pickFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openImport(page, 'From file'),
  ]);
  await chooser.setFiles(files);
}
