import { coalesce } from '@taxdocs/core';
import pLimit from 'p-limit';
import { scopeChanged, selectScope, sessionOutdated } from '../../store/scope';
import { companiesFollowed, deviceDataErased } from '../../store/slices/documents';
import { Closed, openWorkspace } from './workspace';

const unlessStopped = signal => error => {
  if (!signal.aborted) throw error;
  return false;
};

/**
 * Keeps a workspace open for whoever is signed in. It touches the world only through `device`
 * (`api`, `storage`, `files`, `tabs`, `readPicture`, `now`, `newId`, `report`) and has no timers, so
 * it also runs under Node.
 */
export function createSync(device) {
  const { storage, files, report } = device;
  const wakeListeners = new Set();
  const watchers = new Set();
  let store;
  let scope = null;
  let session = {};
  let workspace = null;
  const erasing = pLimit(1);

  const wake = () => wakeListeners.forEach(listener => listener());

  /** Refusals and lost connections are in the store for the user to see; the rest are our faults. */
  function handle(error) {
    if (error.code === 'scope_outdated') store.dispatch(sessionOutdated());
    if (error.status === undefined && !(error instanceof Closed)) report(error);
    return false;
  }

  const erase = isErased =>
    erasing(async () => storage.remove((await storage.keys()).filter(isErased))).catch(handle);

  function changeScope(next) {
    const previous = scope;
    scope = next;
    workspace?.close();
    // Every other scope, in case the app was stopped while it erased one.
    const ready = erase(name => name.includes('/documents/') && !name.startsWith(`${next}/`));
    workspace =
      next && openWorkspace({ ...device, ...store, scope, userId: session.user.id, ready, handle });
    store.dispatch(scopeChanged());
    if (previous) store.dispatch(deviceDataErased({ scope: previous, everything: false }));
  }

  function follow(state) {
    const before = session;
    session = state.session;
    const startedSignedOut = before.phase === 'starting' && session.phase === 'signedOut';
    if (selectScope(state) !== scope || startedSignedOut) changeScope(selectScope(state));
    else if (scope) {
      const gone = before.companies.filter(
        ({ id }) => !session.companies.some(kept => kept.id === id),
      );
      for (const { id } of gone)
        store.dispatch(deviceDataErased({ scope, companyId: id, everything: false }));
      if (session.companyId === before.companyId && session.expired === before.expired) return;
    }
    workspace?.open(session.companyId).catch(handle);
    wake();
  }

  function onErased({ scope: erased, companyId, everything }) {
    if (everything) {
      if (erased === scope) workspace.close();
      erase(name => name.startsWith(`${erased}/`));
      files.eraseFolder(erased).catch(handle);
    } else if (companyId) {
      if (erased === scope) workspace.closeCompany(companyId);
      erase(name => name.startsWith(`${erased}/documents/${companyId}/`));
    }
  }

  const middleware = api => {
    store = api;
    return next => action => {
      const result = next(action);
      if (deviceDataErased.match(action)) onErased(action.payload);
      if (companiesFollowed.match(action))
        for (const id of action.payload) workspace?.open(id).catch(handle);
      if (api.getState().session !== session) follow(api.getState());
      for (const watcher of watchers) watcher();
      return result;
    };
  };

  // These never reject, and give false when they could not be done.
  const safely = async work => Boolean(workspace) && work(workspace).catch(handle);
  const pull = coalesce(() => safely(each => each.pull()));
  const send = () => safely(each => each.send());

  return {
    middleware,
    workspace: () => workspace,
    /** Brings the followed companies up to date. */
    pull,
    pullCompany: companyId => safely(each => each.pullCompany(companyId)),
    /** Waits for the next change, for up to `wait` seconds, and takes it. */
    listen: ({ wait, signal }) =>
      safely(each => each.listen({ wait, signal }).catch(unlessStopped(signal))),
    /** Sends what is due. Gives true if there was anything. */
    send,
    /** One pull and one round of sending. Gives true when another should follow. */
    run: () => pull().then(send),
    reload: coalesce(() => safely(each => each.reload())),
    /** Resolves with the selector's first truthy result. */
    until: selector =>
      new Promise(resolve => {
        function watcher() {
          const result = selector(store.getState());
          if (!result) return;
          watchers.delete(watcher);
          resolve(result);
        }
        watchers.add(watcher);
        watcher();
      }),
    wake,
    onWake(listener) {
      wakeListeners.add(listener);
      return () => wakeListeners.delete(listener);
    },
  };
}
