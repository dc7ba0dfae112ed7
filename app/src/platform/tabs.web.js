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

const SPARE_CONNECTIONS = 2;

/**
 * Runs a task that holds a connection open, or skips it if too many tabs do: over HTTP/1.1 they all
 * share six connections to a host. With no locks, only the tab that has the focus may hold one, and
 * the task is given a way to ask whether it still does.
 */
export async function withSpareConnection(task) {
  if (!navigator.locks) return document.hasFocus() ? task(() => document.hasFocus()) : undefined;
  for (let place = 0; place < SPARE_CONNECTIONS; place++) {
    const hold = lock => lock && task().then(() => true);
    if (await navigator.locks.request(`connection ${place}`, { ifAvailable: true }, hold)) break;
  }
}
