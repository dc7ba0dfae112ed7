import { consultOutcome, eventOutcome, failure, isEventOnItsWay, isVoid } from '@taxdocs/core';

const withdrawal = kind => (documentId, operationId) => ({
  method: 'post',
  url: `/documents/${documentId}/cancel`,
  data: { kind, operationId },
});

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

/** The server takes these at once, and the operation then waits for the authority's answer. */
export const authorityKinds = {
  consult: {
    request: ({ payload: { bulk } }, { documentId }) => ({
      method: 'post',
      url: `/documents/${documentId}/consult`,
      data: bulk && { bulk },
    }),
    settle: () => ({ state: 'waiting' }),
    answer(document) {
      if (document.consulting) return undefined;
      const { status, authorityCode, authorityMessage } = document;
      const isBlank = status === 'pending' && !authorityCode && !authorityMessage;
      return isBlank ? failure('answer_lost') : consultOutcome(document);
    },
    withdraw: withdrawal('consult'),
    // A cancellation or a denial is never forgotten: it shows until the authority has said it again.
    replay: ({ verdict }, restored) =>
      isVoid(verdict) && !isVoid(restored?.verdict) ? [{ payload: { verdict, bulk: true } }] : [],
    apply: (document, { payload: { verdict } }) =>
      verdict ? { ...document, verdict, status: verdict } : document,
    icon: 'refresh',
    name: () => 'outbox.kinds.consult',
    ifDiscarded: () => 'outbox.ifDiscarded.consult',
  },

  // A legal act, so it has no `replay`: it is never sent again unasked.
  event: {
    request: ({ payload: { code, justification } }, { documentId }) => ({
      method: 'post',
      url: `/documents/${documentId}/events`,
      data: { code, justification: justification ?? undefined },
    }),
    settle: reply => ({ state: 'waiting', eventId: reply.id }),
    answer(document, { eventId, payload }) {
      const event = document.events.findLast(({ id, code }) =>
        eventId ? id === eventId : code === payload.code,
      );
      if (!event) return failure('answer_lost');
      return isEventOnItsWay(event) ? undefined : eventOutcome(event);
    },
    withdraw: withdrawal('event'),
    apply: withQueuedEvent,
    icon: 'gavel',
    name: ({ payload }) => `outbox.kinds.${payload.code}`,
    ifDiscarded: () => 'outbox.ifDiscarded.event',
  },
};
