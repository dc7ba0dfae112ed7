import { button, DESKTOP, shown } from './support/browser.js';
import { cameraVideo } from './support/camera.js';
import { card } from './support/list.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

test('"Try the demo" opens a company whose camera reads a sample code off another screen', async () => {
  const { page: desk } = await panel.open({ viewport: DESKTOP });
  await button(desk, /^Sandbox: answers are invented/).click();
  await shown(desk, 'Number ending in 404');
  const picture = desk.getByRole('img', { name: 'Barcode of a sample NF-e' }).first();
  const camera = await cameraVideo([await picture.screenshot()]);

  const { page } = await panel.open({ camera });
  await button(page, 'Try the demo').click();
  await card(page, 48213).getByText('Aware').waitFor();
  await button(page, 'Scan').click();
  await button(page, 'Save').click();
  await shown(page, /52001/);
  await page.goto('/');
  await card(page, 52001).waitFor();
});
