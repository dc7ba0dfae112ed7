import { LIMITS, Refusal } from '@taxdocs/core';
import { refusedAs } from '../../store/operations';
import { sessionOutdated } from '../../store/scope';
import {
  companyClosed,
  companyLoaded,
  selectFollowedCompanies,
} from '../../store/slices/documents';
import { watchConnection } from './connection';
import { discard, dismiss, retry } from './discard';
import { openDocumentFile } from './documentFile';
import { openLanes } from './lanes';
import { openOutboxFile } from './outboxFile';
import { awaitChanges, pullAll } from './pull';
import { scopedRequests } from './requests';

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
    files: guarded(context.files),
    api: guarded({ request: request => context.api.request(request) }),
    dispatch: action => open && context.dispatch(action),
    close: () => (open = false),
  };
}

const UNREADABLE = ['NotFoundError', 'NotReadableError'];

/** The documents and the outbox of one user on one database. `ready` is awaited before any read. */
export function openWorkspace(options) {
  const base = closable(options);
  const { scope, files, newId, dispatch, getState, ready } = base;
  const companies = new Map();
  const reloadDocuments = () => Promise.all([...companies.values()].map(file => file.reload()));
  const outbox = openOutboxFile({ ...base, reloadDocuments });
  const requests = scopedRequests(base);
  const context = { ...base, outbox, requests, documentsOf, receive, noteCompanyVersion };
  const connection = watchConnection(context);
  const lanes = openLanes(context, connection);
  const companyVersions = new Map();
  let outboxRead = false;

  function noteCompanyVersion(companyId, version) {
    const before = companyVersions.get(companyId) ?? version;
    companyVersions.set(companyId, version);
    if (before !== version) dispatch(sessionOutdated());
  }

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

  async function receive(documents) {
    for (const companyId of new Set(documents.map(document => document.companyId))) {
      const file = await documentsOf(companyId);
      await file.receive(documents.filter(document => document.companyId === companyId));
    }
  }

  async function readOutbox() {
    await ready;
    if (!outboxRead) await outbox.reload();
    outboxRead = true;
  }

  const showLoaded = (companyId, file) =>
    dispatch(companyLoaded({ companyId, whole: file.head().complete }));

  /** Reads what the device holds, with no need of the server. */
  async function open(companyId) {
    const [file] = await Promise.all([companyId && documentsOf(companyId), readOutbox()]);
    const { outbox: status, session } = getState();
    if (file && (file.head().complete || !status.online || session.expired))
      showLoaded(companyId, file);
  }

  /** Gives true if the company's copy is now up to date. */
  async function pullCompany(companyId) {
    await open(companyId);
    if (getState().session.expired) return false;
    const file = await documentsOf(companyId);
    return connection
      .through(companyId, () => pullAll(context, companyId))
      .finally(() => showLoaded(companyId, file));
  }

  async function pullEach(companyIds) {
    let upToDate = true;
    for (const id of companyIds) upToDate = (await pullCompany(id)) && upToDate;
    return upToDate;
  }

  /** Copies a picked file to the device's own storage, and gives the fields of its operation. */
  async function keep(companyId, picked) {
    const { name, type, size, whole } = picked;
    // iOS looks for a PNG when a picture's path has no extension.
    const file = { name, type, size, whole, path: `${scope}/${companyId}/${newId()}.file` };
    const refused = code => ({ file, ...refusedAs(new Refusal(code)), settled: true });
    if (size > LIMITS.fileBytes) return refused('file_too_large');
    return files.keep(file.path, picked).then(
      () => ({ file }),
      error => refused(UNREADABLE.includes(error?.name) ? 'file_unreadable' : 'storage_failed'),
    );
  }

  return {
    open,
    keep,
    receive,
    pullCompany,
    add: outbox.add,
    openFile: ({ file }) => files.open(file.path, file),
    eraseFile: ({ file }) => files.erase(file.path),
    send: () => readOutbox().then(lanes.send),
    async pull() {
      await readOutbox();
      const followed = selectFollowedCompanies(getState());
      connection.keepOnly(followed);
      return pullEach(followed);
    },
    listen: async holding =>
      pullEach(await awaitChanges(context, selectFollowedCompanies(getState()), holding)),
    /** Takes in other tabs' work. They write a document before they remove its operation. */
    async reload() {
      await ready;
      await reloadDocuments();
      await outbox.reload();
      lanes.stopUnwanted();
    },
    discard: id => discard(context, id).finally(lanes.stopUnwanted),
    dismiss: id => dismiss(context, id),
    retry: (id, changes) => retry(context, id, changes),
    close() {
      base.close();
      lanes.stopAll();
    },
    closeCompany(companyId) {
      companies.get(companyId)?.close();
      companies.delete(companyId);
      dispatch(companyClosed(companyId));
    },
  };
}
