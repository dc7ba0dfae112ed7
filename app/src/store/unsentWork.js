import { capturedDocument, isEventOnItsWay } from '@taxdocs/core';

function localDocument({ companyId, accessKey, payload, userId, createdAt }, deleted) {
  return {
    ...capturedDocument({ accessKey, ...payload }),
    id: null,
    companyId,
    createdAt,
    createdBy: userId,
    verdict: null,
    details: null,
    consulting: false,
    hasXml: false,
    pdfKind: null,
    pdfUrl: null,
    deletedAt: null,
    // Importing a deleted document again brings its events back.
    manifestation: deleted?.manifestation ?? 'none',
    disputed: deleted?.disputed ?? false,
    events: deleted?.events ?? [],
  };
}

function withQueuedEvent(document, { id, payload, userId, createdAt }) {
  // The server has it already when only the reply was lost.
  const known = event =>
    event.code === payload.code && (isEventOnItsWay(event) || event.state === 'accepted');
  if (document.events.some(known)) return document;
  const event = {
    ...payload,
    id,
    documentId: document.id,
    state: 'queued',
    origin: 'user',
    protocol: null,
    authorityMessage: null,
    createdAt,
    createdBy: userId,
  };
  return { ...document, events: [...document.events, event] };
}

const EFFECTS = {
  create_doc: (document, operation) =>
    document && !document.deletedAt ? document : localDocument(operation, document),
  bookmark: (document, { payload }) => ({ ...document, bookmarked: payload.bookmarked }),
  delete: (document, { payload, createdAt }) => ({
    ...document,
    deletedAt: payload.deleted ? createdAt : null,
  }),
  event: withQueuedEvent,
  consult: document => document,
};

/** The documents that the operations touch, by key, as they will be once those are sent. */
export function withUnsentWork({ byKey }, operations) {
  const touched = new Map();
  for (const operation of operations) {
    const { kind, accessKey, state } = operation;
    const document = touched.get(accessKey) ?? byKey.get(accessKey);
    // A refused capture stays in sight, so that the scan is not lost.
    if (kind !== 'create_doc' && (!document || state === 'rejected')) continue;
    const syncState = state === 'waiting' ? document.syncState : 'local';
    touched.set(accessKey, { ...EFFECTS[kind](document, operation), syncState });
  }
  return touched;
}
