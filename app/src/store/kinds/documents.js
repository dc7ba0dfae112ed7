import { blanksFilled, capturedDocument, isVoid, keyFields } from '@taxdocs/core';
import { UNKNOWN_FACTS } from '../unknownFacts';

/** A deleted document comes back with its files and events. Only a good verdict is asked for again. */
const reimported = deleted => ({
  ...deleted,
  deletedAt: null,
  bookmarked: false,
  ...(!isVoid(deleted.verdict) && {
    status: 'pending',
    verdict: null,
    protocol: null,
    pdfKind: null,
    pdfVersion: null,
    pdfUrl: null,
  }),
});

function captured(document, { id, companyId, accessKey, payload, userId, createdAt }) {
  if (document && !document.deletedAt) return { ...document, ...blanksFilled(document, payload) };
  const base = document
    ? reimported(document)
    : { ...UNKNOWN_FACTS, ...capturedDocument({ accessKey, ...payload }), id: null, companyId };
  const origin = { source: payload.source, createdAt, createdBy: userId, unsentCapture: id };
  return { ...base, ...blanksFilled(base, payload), ...origin };
}

/** Whether a restored server lacks a capture: it never had it, or has only an earlier deletion. */
const isLost = (held, restored) =>
  // The feed would bring its document again, but not what was done to it at the dock.
  (held.source !== 'feed' || Boolean(held.arrivedAt || held.dock)) &&
  (!restored || (Boolean(restored.deletedAt) && restored.deletedAt < held.createdAt));

export const documentKinds = {
  create_doc: {
    captures: true,
    request: ({ companyId, accessKey, payload }) => ({
      method: 'post',
      url: `/companies/${companyId}/documents`,
      data: { accessKey, ...payload },
    }),
    replay(held, restored) {
      if (!isLost(held, restored)) return [];
      const { accessKey, source, issueDate, totalCents } = held;
      const day = issueDate?.startsWith(keyFields(accessKey).issueMonth) ? issueDate : null;
      return [{ payload: { source, issueDate: day, totalCents } }];
    },
    // A code that release 1.0.0 read with a camera is an arrival, which follows as a new request.
    settle: (_, { isScan, createdAt: at, round = 0 }) =>
      isScan && { kind: 'arrival', payload: { at }, round: round + 1, makesDocument: false },
    apply: captured,
    icon: 'barcode',
    name: () => 'outbox.kinds.create_doc',
    ifDiscarded: () => 'outbox.ifDiscarded.capture',
  },

  bookmark: {
    request: ({ payload }, { documentId }) => ({
      method: 'patch',
      url: `/documents/${documentId}`,
      data: payload,
    }),
    replay: (held, restored) =>
      held.bookmarked && isLost(held, restored) ? [{ payload: { bookmarked: true } }] : [],
    apply: (document, { payload }) => ({ ...document, bookmarked: payload.bookmarked }),
    icon: 'star-o',
    name: ({ payload }) => `outbox.kinds.${payload.bookmarked ? 'bookmark' : 'unbookmark'}`,
    ifDiscarded: () => 'outbox.ifDiscarded.bookmark',
  },

  delete: {
    request: ({ payload }, { documentId }) =>
      payload.deleted
        ? { method: 'delete', url: `/documents/${documentId}` }
        : { method: 'post', url: `/documents/${documentId}/restore` },
    apply: (document, { payload, createdAt }) => ({
      ...document,
      deletedAt: payload.deleted ? createdAt : null,
    }),
    icon: 'trash-o',
    name: ({ payload }) => `outbox.kinds.${payload.deleted ? 'delete' : 'restore'}`,
    ifDiscarded: ({ payload }) => `outbox.ifDiscarded.${payload.deleted ? 'delete' : 'restore'}`,
  },
};
