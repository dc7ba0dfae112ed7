import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { onSessionEnded } from '../../api/client';
import { remote } from '../../api/remote';
import { restoreLanguage } from '../../i18n/language';
import { reportCrash } from '../../platform/crashReports';
import { onSecretsChangedElsewhere } from '../../platform/secrets';
import * as storage from '../../platform/storage';
import { sessionChanged, SIGNED_OUT } from '../../store/slices/session';
import { SESSION_REFRESH_MS } from '../../sync/pace';
import { followOtherTab, leave, refreshSession, startSession } from './session';

const SESSION_VERSION = 1;

/** Saves what the app needs to open offline, whenever it changes. */
function mirrorToDisk({ getState, dispatch }) {
  let last = getState().session;
  return () => {
    const [before, session] = [last, getState().session];
    if (session === before) return;
    last = session;
    const { user, server, companies, companiesKnown, companyId } = session;
    if (before.user && before.user.id !== user?.id) dispatch(remote.util.resetApiState());
    // On a full disk the last copy stays, and the outbox tells the user about the space.
    const stored = { version: SESSION_VERSION, user, server, companies, companiesKnown, companyId };
    if (user) storage.write({ session: stored }).catch(() => {});
  };
}

/** Starts the session and keeps it true to the server and to other tabs. Gives the way to stop. */
export function keepSession(store) {
  const { dispatch } = store;
  const refresh = () => AppState.currentState === 'active' && dispatch(refreshSession());
  const foreground = AppState.addEventListener('change', refresh);
  const timer = setInterval(refresh, SESSION_REFRESH_MS);
  const stops = [
    () => foreground.remove(),
    () => clearInterval(timer),
    setupListeners(dispatch, (_, { onFocus }) => {
      const focus = AppState.addEventListener(
        'change',
        now => now === 'active' && dispatch(onFocus()),
      );
      return () => focus.remove();
    }),
    store.subscribe(mirrorToDisk(store)),
    onSecretsChangedElsewhere(() => dispatch(followOtherTab())),
    // A plain expiry leaves the app usable. A removal or a deletion takes the documents away.
    onSessionEnded(({ code, details }) =>
      dispatch(
        ['access_removed', 'account_deleted'].includes(code)
          ? leave(code, details)
          : sessionChanged({ expired: true }),
      ),
    ),
  ];

  restoreLanguage()
    .then(() => dispatch(startSession()))
    .catch(error => {
      reportCrash(error);
      dispatch(sessionChanged(SIGNED_OUT));
    });
  return () => stops.forEach(stop => stop());
}
