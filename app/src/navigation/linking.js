import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import {
  anytimeScreens,
  companyScreens,
  signedOutScreens,
  tabScreens,
  userScreens,
} from './screens';

// An address is /panel/c/<company>/<screen>, with "branches" for "c" when all of the company's
// branches are on show. Without that part it opens in the company that the device used last.

const PLACE = /^\/?panel\/(c|branches)\/([^/?]+)/;

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const config = {
  path: 'panel',
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: pathsOf(tabScreens) },
    ...pathsOf([...companyScreens, ...userScreens, ...signedOutScreens, ...anytimeScreens]),
  },
};

function stateOf(address) {
  const state = getStateFromPath(address.replace(PLACE, '/panel'), config);
  // The library would show this path again as it is, without the company.
  if (state) delete findFocusedRoute(state).path;
  return state;
}

/** What an address asks for that takes a sign-in or another company, or else null. */
export function destinationOf(address) {
  const [, kind, companyId] = PLACE.exec(address) ?? [];
  const state = stateOf(address);
  const name = state && findFocusedRoute(state).name;
  const needsCompany = [...tabScreens, ...companyScreens].some(screen => screen.name === name);
  if (!companyId && !needsCompany) return null;
  return { companyId, allBranches: kind === 'branches', routes: state?.routes, address };
}

export function addressOf(state, { companyId, allBranches, destination }) {
  // It stays in the bar over the sign-in form and the picker, so that a reload keeps it too.
  const isWaiting = !companyId && ['SignIn', 'Companies'].includes(findFocusedRoute(state).name);
  if (isWaiting && destination?.address) return destination.address;
  const path = getPathFromState(state, config);
  if (!companyId) return path;
  return path.replace('/panel', `/panel/${allBranches ? 'branches' : 'c'}/${companyId}`);
}

/** Addresses that survive a reload in the panel, and open the same screens on a phone. */
export const linkingFor = store => ({
  prefixes: ['taxdocs://'],
  config,
  getStateFromPath: stateOf,
  getPathFromState: state => addressOf(state, store.getState().session),
});
