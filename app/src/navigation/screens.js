import { screens as account, signedOutScreens } from '../features/account/routes';
import { screens as capture } from '../features/capture/routes';
import { screens as companies } from '../features/companies/routes';
import { screens as documents } from '../features/documents/routes';
import { screens as events } from '../features/events/routes';
import { screens as outbox } from '../features/outbox/routes';
import { screens as sandbox } from '../features/sandbox/routes';
import { screens as sharing } from '../features/sharing/routes';

// Order matters: a user with no company lands on the first screen that needs none, the picker.
const all = [
  ...companies,
  ...documents,
  ...capture,
  ...sharing,
  ...events,
  ...outbox,
  ...account,
  ...sandbox,
];

/**
 * Each screen is `{ name, component, path }`. It needs a company unless it says `withoutCompany`
 * (signed in is enough) or `anytime`; one with a `tab` icon lives in the tab bar.
 */
export const tabScreens = all.filter(screen => screen.tab);
export const companyScreens = all.filter(
  screen => !screen.tab && !screen.withoutCompany && !screen.anytime,
);
export const userScreens = all.filter(screen => screen.withoutCompany);
export const anytimeScreens = all.filter(screen => screen.anytime);
export { signedOutScreens };
