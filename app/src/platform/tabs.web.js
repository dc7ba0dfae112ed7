const channel = new BroadcastChannel('taxdocs.outbox');

/**
 * Runs the task while no other tab runs one of that name. A page served over plain HTTP has no
 * locks: two tabs may then send one operation, and its idempotency key makes that harmless.
 */
export const exclusively = (name, task) =>
  navigator.locks ? navigator.locks.request(name, task) : task();

/** Tells the other tabs that the disk has changed. */
export const announce = () => channel.postMessage(null);

export function onAnnouncement(listener) {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
