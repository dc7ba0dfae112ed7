import {
  arrivalsLackedBy,
  checksLackedBy,
  withArrival,
  withCheck,
  withMove,
  withoutArrival,
} from '@taxdocs/core';

const applying = rule => (document, operation) => ({
  ...document,
  ...rule(document, { at: operation.createdAt, ...operation.payload }),
});

/** With what the clock reads as it leaves, the server can allow for one that is wrong. */
const timed = ({ payload }, now) => ({
  data: payload,
  headers: payload.restored ? {} : { 'Device-Time': new Date(now).toISOString() },
});

// These times came from the server, so this device's clock has no bearing on them.
const replaying = lackedBy => (held, restored) =>
  lackedBy(restored, held).map(change => ({ payload: { ...change, restored: true } }));

const shown = (icon, name) => ({
  icon,
  name: () => `outbox.kinds.${name}`,
  ifDiscarded: () => `outbox.ifDiscarded.${name}`,
});

export const dockKinds = {
  arrival: {
    request: (operation, { documentId, now }) => ({
      method: 'put',
      url: `/documents/${documentId}/arrival`,
      ...timed(operation, now),
    }),
    replay: replaying(arrivalsLackedBy),
    apply: applying(withArrival),
    ...shown('truck', 'arrival'),
  },

  undo_arrival: {
    request: (_, { documentId }) => ({ method: 'delete', url: `/documents/${documentId}/arrival` }),
    apply: applying(withoutArrival),
    ...shown('truck', 'undo_arrival'),
  },

  check: {
    request: (operation, { documentId, now }) => ({
      method: 'patch',
      url: `/documents/${documentId}/check`,
      ...timed(operation, now),
    }),
    replay: replaying(checksLackedBy),
    apply: applying(withCheck),
    ...shown('check-square-o', 'check'),
  },

  photo: {
    request: ({ payload }, { documentId }) => ({
      method: 'post',
      url: `/documents/${documentId}/photos`,
      data: payload,
    }),
    ...shown('camera', 'photo'),
  },

  move: {
    request: ({ payload: { companyId } }, { documentId }) => ({
      method: 'post',
      url: `/documents/${documentId}/move`,
      data: { companyId },
    }),
    apply: applying(withMove),
    ...shown('building', 'move'),
  },
};
