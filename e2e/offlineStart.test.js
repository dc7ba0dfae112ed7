import { composeKey } from '#core';
import { signUpWithCompany } from '../testing/apiClient.js';
import { button, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { setUpPanel } from './support/panel.js';

// At the socket, since a browser's offline switch does not reach every service worker.
let reachable = true;
const panel = setUpPanel({
  wrap: app => (request, response) =>
    reachable ? app(request, response) : request.socket.destroy(),
});

test('with no server in reach, the panel reloads, shows its documents and scans', async () => {
  const account = await signUpWithCompany(panel.url);
  await account.capture(composeKey({ number: 1 }));
  const camera = await cameraVideo([composeKey({ number: 2 })]);
  const { page } = await panel.open({ account, camera, serviceWorkers: 'allow' });
  await shown(page, '1 document');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

  reachable = false;
  await page.reload();
  await shown(page, '1 document');
  await button(page, 'Scan').click();
  await button(page, 'Save').click();
  await shown(page, 'NF-e Nº 2 · Series 1');

  reachable = true;
  const held = async () =>
    (await account.api.get(`/companies/${account.company.id}/documents`)).body.items;
  while ((await held()).length < 2) await page.waitForTimeout(200);
  expect((await held())[0]).toMatchObject({ number: 2, source: 'barcode' });
});
