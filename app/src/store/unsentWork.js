import { kindOf } from './kinds';
import { keysOf } from './operations';

/** A refused capture stays in sight, so that the scan is not lost. */
const isInForce = operation =>
  ['queued', 'failed', 'waiting'].includes(operation.state) ||
  (operation.state === 'rejected' && operation.makesDocument);

/** The documents that the operations touch, by key, as they will be once those are sent. */
export function withUnsentWork({ byKey }, operations) {
  const touched = new Map();
  for (const operation of operations.filter(isInForce)) {
    const { captures, apply = document => document } = kindOf(operation);
    for (const key of keysOf(operation)) {
      const document = touched.get(key) ?? byKey.get(key);
      if (!document && !captures) continue;
      const syncState = operation.state === 'waiting' ? document.syncState : 'local';
      touched.set(key, { ...apply(document, operation), syncState });
    }
  }
  return touched;
}
