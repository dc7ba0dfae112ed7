import { scopeChanged, selectScope, sessionOutdated } from '../../store/scope';
import { deviceDataErased } from '../../store/slices/documents';
import { Closed, openWorkspace } from './workspace';

/** Gives a function that runs the task now or, if it is running, once more when it ends. */
function coalescing(task) {
  let running = Promise.resolve();
  let next = null;
  return () =>
    (next ??= running.then(() => {
      next = null;
      const result = task();
      running = result.catch(() => {});
      return result;
    }));
}

/**
 * Keeps a workspace open for whoever is signed in. It touches the world only through `device`
 * (`api`, `storage`, `tabs`, `now`, `newId`, `report`) and has no timers, so it also runs under Node.
 */
export function createSync(device) {
  const { storage, report } = device;
  const wakeListeners = new Set();
  const watchers = new Set();
  let store;
  let scope = null;
  let session = {};
  let workspace = null;
  let erasing = Promise.resolve();

  const wake = () => wakeListeners.forEach(listener => listener());

  /** Refusals and lost connections are in the store for the user to see; the rest are our faults. */
  function handle(error) {
    if (error.code === 'scope_outdated') store.dispatch(sessionOutdated());
    if (error.status === undefined && !(error instanceof Closed)) report(error);
    return false;
  }

  function erase(isErased) {
    const run = async () => storage.remove((await storage.keys()).filter(isErased));
    erasing = erasing.then(run).catch(handle);
  }

  function changeScope(next) {
    const previous = scope;
    scope = next;
    workspace?.close();
    // Every other scope, in case the app was stopped while it erased one.
    erase(name => name.includes('/documents/') && !name.startsWith(`${next}/`));
    workspace =
      next &&
      openWorkspace({ ...device, ...store, scope, userId: session.user.id, ready: erasing });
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
      if (api.getState().session !== session) follow(api.getState());
      for (const watcher of watchers) watcher();
      return result;
    };
  };

  return {
    middleware,
    workspace: () => workspace,
    /** One exchange with the server. Gives true when another should follow at once. */
    run: coalescing(async () => (await workspace?.exchange().catch(handle)) ?? false),
    reload: coalescing(async () => workspace?.reload().catch(handle)),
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
