import { distributedItem, findDocument, settleFacts } from './registry.js';
import { eventsOf, register } from './services/events.js';

// The demo's months of trade would take hours to ask for within the authority's limits.

/**
 * Fixes an invented document's `facts` for its `recipient`, and registers what that has `declared`,
 * as `{ type, at }`. Every later call is answered accordingly.
 */
export function settleHistory({ memory }, { key, recipient, declared, ...facts }) {
  settleFacts(memory, key, recipient, { recipient, ...facts });
  if (!declared) return;
  const { type, at } = declared;
  const event = { id: type + key, organ: '91', author: recipient, key, type, sequence: 1 };
  register({ memory, now: at }, event);
}

/** The document's facts, the asker's `events`, and `xmlOf(kind)` for what a lot would carry. */
export function recount(context, asker, key) {
  const document = findDocument(context, key, asker);
  return {
    ...document,
    events: eventsOf(context.memory, asker, key),
    xmlOf: kind => distributedItem(document, kind).xml,
  };
}
