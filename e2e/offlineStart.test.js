import { composeKey } from '#core';
import { signUpWithCompany } from '../testing/apiClient.js';
import { button, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { setUpPanel } from './support/panel.js';

// At the socket, since a browser's offline switch does not reach every service worker.
const CONNECTIONS = {
  working: (app, request, response) => app(request, response),
  cut: (_, request) => request.socket.destroy(),
  silent() {},
};
let connection = 'working';
const panel = setUpPanel({
  wrap: app => (request, response) => CONNECTIONS[connection](app, request, response),
});

test('with a server that is silent or out of reach, the panel reloads, shows its documents and scans', async () => {
  const account = await signUpWithCompany(panel.url);
  await account.capture(composeKey({ number: 1 }));
  const camera = await cameraVideo([composeKey({ number: 2 })]);
  const { page } = await panel.open({ account, camera, serviceWorkers: 'allow' });
  await shown(page, '1 document');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

  connection = 'silent';
  await page.reload();
  await shown(page, '1 document');

  connection = 'cut';
  await page.reload();
  await shown(page, '1 document');
  await button(page, 'Scan').click();
  await button(page, 'Save').click();
  await shown(page, 'NF-e Nº 2 · Series 1');

  connection = 'working';
  const held = async () =>
    (await account.api.get(`/companies/${account.company.id}/documents`)).body.items;
  while ((await held()).length < 2) await page.waitForTimeout(200);
  expect((await held())[0]).toMatchObject({ number: 2, source: 'barcode' });
});
