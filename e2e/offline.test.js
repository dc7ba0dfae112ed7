import { signUpWithCompany } from '../testing/apiClient.js';
import { shown, tab } from './support/browser.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

test('the Pending tab says when the device is offline, and when nothing waits', async () => {
  const { page, context } = await panel.open({ account: await signUpWithCompany(panel.url) });
  await tab(page, 'Pending').click();
  await shown(page, 'Nothing is waiting to be sent');
  await context.setOffline(true);
  const banner = await shown(page, /You are offline/);
  await context.setOffline(false);
  await banner.waitFor({ state: 'hidden' });
});
