import { authorityKinds } from './authority';
import { dockKinds } from './dock';
import { documentKinds } from './documents';
import { fileKinds } from './files';

/**
 * Every kind of operation. An operation is `{ kind, companyId, payload }`, with the `accessKey` of
 * its document (or `accessKeys`, if several) and the `file` that it carries, if any.
 *
 * Sent
 * - `request(operation, { documentId, now })`: method, url and data. A file goes as multipart. The data
 *   must be the same at every attempt, so what changes between them belongs in `headers`.
 * - `captures`: it names its document by key, and may make it (its draft then has `makesDocument`).
 * - `receipt`: a field that the server's reply must have. "id" unless given.
 * - `settle(reply, operation)`: the fields with which it stays in the outbox. By default it is done.
 * - `answer(document, operation)`: while it is "waiting", the authority's outcome, if it has come.
 * - `withdraw(documentId, key)`: the request that takes it back from the server's own queue.
 * - `work(file, operation, tools)`: done on the device, in place of a request.
 * - `replay(held, restored)`: after a restore from backup, the drafts that give the server what the
 *   device's document has and the restored one (which may be missing) lacks.
 *
 * Applied
 * - `apply(document, operation)`: the document as it will be once this is sent.
 *
 * Shown and discarded
 * - `icon`, and `name(operation)`, the text key of its title.
 * - `ifDiscarded(operation)`: the text key that says how things stand without it.
 */
export const KINDS = { ...documentKinds, ...authorityKinds, ...fileKinds, ...dockKinds };

export const kindOf = operation => KINDS[operation.kind];
