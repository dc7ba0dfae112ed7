import { signUpWithCompany } from '../testing/apiClient.js';
import { shown } from './support/browser.js';
import { setUpPanel } from './support/panel.js';

const panel = setUpPanel();

test('the panel opens on the company', async () => {
  const { page } = await panel.open({ account: await signUpWithCompany(panel.url) });
  await shown(page, 'Comércio Demo Ltda');
  expect(page.url()).toMatch(/\/panel\/documents$/);
});
