import { screens as all } from '../features';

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
export { signedOutScreens } from '../features/account';
