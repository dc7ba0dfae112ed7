import { Refusal } from '@taxdocs/core';
import { api, postAnonymously } from '../../api/client';
import {
  choosesServer,
  describeServer,
  loadServerAddress,
  saveServerAddress,
} from '../../api/serverAddress';
import { forgetTokens, readTokens, saveTokens } from '../../api/tokens';
import * as storage from '../../platform/storage';
import { selectScope } from '../../store/scope';
import { deviceDataErased } from '../../store/slices/documents';
import {
  fetchCompanies,
  refreshCompanies,
  refreshServer,
  selectUser,
  sessionChanged,
  SIGNED_OUT,
} from '../../store/slices/session';

const SIGNED_IN = { phase: 'signedIn', expired: false, endReason: null, endDetails: null };

/** The user is signed in whatever these two answer: what is missing comes with the next refresh. */
async function fetchSession(user) {
  const [server, companies] = await Promise.all(
    [describeServer(), fetchCompanies()].map(request => request.catch(() => null)),
  );
  // One of them may have heard that the account is gone.
  if (!(await readTokens())) return SIGNED_OUT;
  return {
    ...SIGNED_IN,
    user,
    ...(server && { server }),
    ...(companies && { companies }),
    companiesKnown: Boolean(companies),
  };
}

/** Being offline is no failure here: what the device holds stays on the screen. */
export const refreshSession = () => async (dispatch, getState) => {
  const { phase, address } = getState().session;
  if (choosesServer && !address) return;
  await Promise.allSettled([
    dispatch(refreshServer()),
    phase === 'signedIn' && dispatch(refreshCompanies()),
  ]);
};

async function lastSession(address) {
  // An iPhone's keychain outlives the app, so tokens may be there with no server to go with them.
  const tokens = (address || !choosesServer) && (await readTokens());
  if (!tokens) return SIGNED_OUT;
  const { version, ...saved } = (await storage.read('session')) ?? {};
  if (saved.user?.id === tokens.user.id) return { ...SIGNED_IN, ...saved };
  const session = await fetchSession(tokens.user);
  return { ...session, companyId: session.companies?.[0]?.id ?? null };
}

/** Opens on what the device holds, without waiting for the network. */
export const startSession = () => async dispatch => {
  const address = await loadServerAddress();
  dispatch(sessionChanged({ address, ...(await lastSession(address)) }));
  await dispatch(refreshSession());
};

/** Tokens are dropped first: they must never be shown to another server. */
export const chooseServer = address => async dispatch => {
  const server = await describeServer(address).catch(error => {
    throw error.status ? Object.assign(error, { code: 'not_our_server' }) : error;
  });
  await forgetTokens();
  await saveServerAddress(address);
  dispatch(sessionChanged({ ...SIGNED_OUT, address, server }));
};

function revoke(tokens) {
  if (!tokens) return;
  // Offline the server cannot be told, but the tokens are gone from the device all the same.
  postAnonymously('/auth/sign-out', { refreshToken: tokens.refreshToken }).catch(() => {});
}

/**
 * Signs in through any route that answers with tokens. The company picker follows, unless the reply
 * or the address names a company, or the same user was already in one.
 */
export const enterThrough = (path, body) => async (dispatch, getState) => {
  const reply = await postAnonymously(path, body);
  if (!reply?.user) throw new Refusal('unreachable');
  const previous = await readTokens();
  await saveTokens(reply);
  revoke(previous);
  const before = getState().session;
  const returning = before.user?.id === reply.user.id;
  // The last user's screens must not go on with this user's token while the companies load.
  if (before.user && !returning) dispatch(sessionChanged(SIGNED_OUT));

  const session = await fetchSession(reply.user);
  const { companyId, allBranches } = reply;
  const named = companyId && { destination: { companyId, allBranches } };
  dispatch(sessionChanged({ ...session, ...named }));
};

/** Sync erases the cached documents when the user changes, and keeps their unsent work. */
export const leave =
  (endReason = null, endDetails = null) =>
  async (dispatch, getState) => {
    const scope = selectScope(getState());
    await forgetTokens();
    dispatch(sessionChanged({ ...SIGNED_OUT, endReason, endDetails }));
    if (scope && endReason === 'account_deleted')
      dispatch(deviceDataErased({ scope, everything: true }));
    await storage.remove(['session']);
  };

export const signOut = () => async dispatch => {
  revoke(await readTokens());
  dispatch(sessionChanged({ destination: null }));
  await dispatch(leave());
};

export const deleteAccount = confirmation => async dispatch => {
  try {
    await api.delete('/account', { params: { confirmation } });
  } catch (error) {
    // The reply to an earlier try was lost.
    if (error.code !== 'account_deleted') throw error;
  }
  await dispatch(leave('account_deleted'));
};

/** After another tab has signed in or out, or renewed the tokens. */
export const followOtherTab = () => async (dispatch, getState) => {
  const userId = (await readTokens())?.user.id;
  if (getState().session.phase === 'starting') return;
  if (userId === selectUser(getState())?.id) return dispatch(sessionChanged({ expired: false }));
  dispatch(sessionChanged(SIGNED_OUT));
  if (userId) await dispatch(startSession());
};
