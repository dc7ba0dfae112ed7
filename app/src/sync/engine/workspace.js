import { sessionOutdated } from '../../store/scope';
import { companyClosed, companyLoaded } from '../../store/slices/documents';
import { operationsDiscarded, outboxChanged } from '../../store/slices/outbox';
import { openDocumentFile } from './documentFile';
import { openOutboxFile } from './outboxFile';
import { pullCompany } from './pull';
import { isUnreachable, scopedRequests } from './requests';
import { goesToAuthority, nextDue, rejection, sendOperation } from './send';
import { takingTurns } from './turns';

/** Between runs of this many operations, changes are pulled again. */
const OPERATIONS_PER_RUN = 50;

/** Thrown into whatever was under way when its user signed out or its company was erased. */
export class Closed extends Error {}

/** The same context, with a disk, a network and a store that stop working at `close()`. */
function closable(context) {
  let open = true;
  const guarded = target =>
    Object.fromEntries(
      Object.entries(target).map(([name, call]) => [
        name,
        (...args) => (open ? call(...args) : Promise.reject(new Closed())),
      ]),
    );
  return {
    ...context,
    storage: guarded(context.storage),
    api: guarded({ request: request => context.api.request(request) }),
    dispatch: action => open && context.dispatch(action),
    close: () => (open = false),
  };
}

/** The documents and the outbox of one user on one database. `ready` is awaited before any read. */
export function openWorkspace(options) {
  const base = closable(options);
  const { dispatch, getState, now, tabs, ready } = base;
  const outbox = openOutboxFile(base);
  const requests = scopedRequests(base);
  const context = { ...base, outbox, requests, documentsOf };
  const companies = new Map();
  const inTurn = takingTurns();
  let outboxRead = false;

  async function documentsOf(companyId) {
    await ready;
    if (!companies.has(companyId)) {
      const own = closable(base);
      companies.set(companyId, { ...openDocumentFile(own, companyId), close: own.close });
    }
    const file = companies.get(companyId);
    await file.opened;
    return file;
  }

  async function readOutbox() {
    await ready;
    if (!outboxRead) await outbox.reload();
    outboxRead = true;
  }

  /** Reads what the device holds, with no need of the server. */
  async function open(companyId) {
    const [file] = await Promise.all([companyId && documentsOf(companyId), readOutbox()]);
    const { outbox: status, session } = getState();
    if (file && (file.head().complete || !status.online || session.expired)) {
      dispatch(companyLoaded(companyId));
    }
  }

  /** Takes in other tabs' work. They write a document before they remove its operation. */
  async function reload() {
    await ready;
    await Promise.all([...companies.values()].map(file => file.reload()));
    await outbox.reload();
  }

  /** Runs the task on the operation as it now is, while nothing else here or in another tab does. */
  const holding = (id, task) =>
    inTurn(() =>
      tabs.exclusively(`operation ${id}`, async () => {
        const find = () => outbox.operations().find(operation => operation.id === id);
        if (find() && !(await outbox.isCurrent(find()))) await reload();
        return find() && task(find());
      }),
    );

  async function noteOnline() {
    if (getState().outbox.online) return;
    dispatch(outboxChanged({ online: true }));
    // What failed as the connection dropped goes as it returns, and keeps its place in the order.
    for (const { id, state, errorCode } of outbox.operations()) {
      if (state !== 'queued' || errorCode !== 'unreachable') continue;
      await holding(id, () => outbox.update(id, { notBefore: 0 }));
    }
  }

  /** The user was removed from the company, or it was deleted. */
  async function abandon(companyId, error) {
    for (const { id, state } of outbox.operations().filter(each => each.companyId === companyId)) {
      if (state === 'waiting') await outbox.remove([id]);
      if (state === 'queued') await holding(id, () => outbox.update(id, rejection(error)));
    }
    dispatch(sessionOutdated());
  }

  /** Also the test of whether the API is reachable, so that being offline uses up no attempts. */
  async function pull(companyId) {
    try {
      await pullCompany(context, companyId);
    } catch (error) {
      if (isUnreachable(error)) dispatch(outboxChanged({ online: false }));
      if (error.code === 'storage_failed') dispatch(outboxChanged({ diskFull: true }));
      if (error.code === 'not_found') await abandon(companyId, error);
      // A server that fails to list changes may still take work.
      else if (error.status !== 500) throw error;
    } finally {
      dispatch(companyLoaded(companyId));
    }
    await noteOnline();
  }

  const due = () => nextDue(outbox.operations(), now());

  /** Pulls, then sends. Gives true when there is reason to run again at once. */
  async function exchange() {
    const { companyId, expired } = getState().session;
    await open(companyId);
    if (expired) return false;

    const unfinished = outbox
      .operations()
      .filter(({ state }) => state === 'queued' || state === 'waiting');
    const pulled = new Set([companyId, ...unfinished.map(each => each.companyId)].filter(Boolean));
    for (const id of pulled) await pull(id);

    for (let sent = 0; sent < OPERATIONS_PER_RUN; sent++) {
      const next = due();
      if (!next) return sent > 0;
      if (!pulled.has(next.companyId)) break;
      await holding(next.id, operation => due() === operation && sendOperation(context, operation));
    }
    return true;
  }

  /** Gives "discarded", or "already_sent" when it was too late. Needs the server if that may have it. */
  const discard = id =>
    holding(id, async operation => {
      const { companyId, accessKey, kind, state, documentId } = operation;
      const held = (await documentsOf(companyId)).collection().byKey.get(accessKey);
      const onServer = Boolean(held) && !held.deletedAt;
      let tooLate = kind === 'create_doc' && onServer;
      if (goesToAuthority(operation) && documentId && state !== 'rejected') {
        tooLate = !(await requests.cancel(operation, documentId));
      }
      // Without its capture, the later work on a document has nothing to apply to.
      const depends = other =>
        kind === 'create_doc' &&
        !onServer &&
        other.companyId === companyId &&
        other.accessKey === accessKey &&
        other.position > operation.position;
      const ids = [
        id,
        ...outbox
          .operations()
          .filter(depends)
          .map(other => other.id),
      ];
      if (tooLate && goesToAuthority(operation)) await pullCompany(context, companyId);
      if (!tooLate) dispatch(operationsDiscarded(ids));
      await outbox.remove(ids);
      return tooLate ? 'already_sent' : 'discarded';
    });

  return {
    open,
    reload,
    exchange,
    discard,
    close: base.close,
    add: outbox.add,
    retry: id =>
      holding(
        id,
        ({ state }) =>
          state !== 'waiting' && outbox.update(id, { state: 'queued', attempts: 0, notBefore: 0 }),
      ),
    async receive(documents) {
      for (const companyId of new Set(documents.map(document => document.companyId))) {
        const file = await documentsOf(companyId);
        await file.receive(documents.filter(document => document.companyId === companyId));
      }
    },
    closeCompany(companyId) {
      companies.get(companyId)?.close();
      companies.delete(companyId);
      dispatch(companyClosed(companyId));
    },
  };
}
