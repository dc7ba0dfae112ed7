import { fileOutcome } from '../../store/kinds/files';
import { errorFields, NO_ERROR } from '../../store/operations';
import { UNKNOWN_FACTS } from '../../store/unknownFacts';

// What release 1.0.0 stored, in today's shapes.

/** Also from a reply that the server has kept since then. The server's next copy replaces it. */
export const upgradeDocument = document =>
  document.flags ? document : { ...UNKNOWN_FACTS, ...document, outdated: true };

/** Picked files had a list of their own, at `<scope>/<company>/imports/<id>`. */
export const isImportName = name => name.split('/')[2] === 'imports';

function endingOf({ state, error, outcome }) {
  if (state === 'failed') {
    const details = error.details ?? error;
    return { ...errorFields({ ...error, details }), state: 'rejected', settled: true };
  }
  if (state !== 'done') return { state: 'queued' };
  const { keys, failures, ...counts } = outcome;
  const results = [...keys.map(accessKey => ({ ok: true, accessKey })), ...failures];
  return { state, settled: true, outcome: { ...fileOutcome({ results }), ...counts } };
}

function payloadOf({ kind, chosen, found }) {
  if (kind === 'picture') return { captures: chosen ?? found };
  return chosen ? { accessKeys: chosen.map(capture => capture.accessKey).join(',') } : {};
}

function fromImport(name, job) {
  const [scope, companyId] = name.split('/');
  const { id, order } = job;
  return {
    id,
    kind: job.kind === 'picture' ? 'picture' : 'file',
    companyId,
    userId: scope.split('.').at(-1),
    payload: payloadOf(job),
    file: { name: job.name, type: job.type, path: `${scope}/${companyId}/${id}.file` },
    position: order,
    createdAt: new Date(order).toISOString(),
    revision: 0,
    attempts: 0,
    notBefore: 0,
    ...NO_ERROR,
    ...endingOf(job),
  };
}

/** `earlier` has the operations that were stored before this one. */
export function upgradeOperation(name, stored, earlier) {
  if (isImportName(name)) return fromImport(name, stored);
  const capture = earlier.findLast(
    ({ kind, companyId, accessKey }) =>
      kind === 'create_doc' && companyId === stored.companyId && accessKey === stored.accessKey,
  );
  const makesDocument = stored.kind === 'create_doc';
  const isScan = makesDocument && ['barcode', 'qrcode'].includes(stored.payload.source);
  return { ...stored, makesDocument, isScan, dependsOn: capture?.id };
}
