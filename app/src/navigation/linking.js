import {
  anytimeScreens,
  companyScreens,
  signedOutScreens,
  tabScreens,
  userScreens,
} from './screens';

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Addresses that survive a reload in the panel, and open the same screens on a phone. */
export const linking = {
  prefixes: ['taxdocs://'],
  config: {
    path: 'panel',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(tabScreens) },
      ...pathsOf([...companyScreens, ...userScreens, ...signedOutScreens, ...anytimeScreens]),
    },
  },
};
