import { coalesce } from '@taxdocs/core';
import { progressed } from '../../store/slices/outbox';
import { sendWish } from './discard';
import { dueOperations, isOnDevice, laneOf, LANES } from './order';
import { pullPage } from './pull';
import { sendOperation, workOnDevice } from './send';

/** `send()` works on everything that is due, and gives true if there was anything. */
export function openLanes(context, connection) {
  const { outbox, tabs, dispatch, getState, now } = context;
  const working = new Map();

  const mayUseServer = () => getState().outbox.online && !getState().session.expired;
  const due = lane =>
    dueOperations(outbox.operations(), now()).find(
      each => laneOf(each) === lane && (each.state === 'discarding' || !working.has(each.id)),
    );

  function attempt(operation, watch) {
    if (isOnDevice(laneOf(operation))) return workOnDevice(context, operation, watch);
    const counts = connection.isInService(operation.companyId);
    return sendOperation(context, operation, { ...watch, counts });
  }

  async function work(operation) {
    const { id } = operation;
    if (operation.state === 'discarding') return sendWish(context, operation);
    const stop = new AbortController();
    const onProgress = share => working.get(id) === stop && dispatch(progressed({ id, share }));
    working.set(id, stop);
    onProgress(0);
    try {
      const watch = { signal: stop.signal, onProgress };
      return await tabs.exclusively(`operation ${id}`, () => attempt(operation, watch));
    } finally {
      onProgress(null);
      working.delete(id);
      // A picture may go on to the digits' lane or the server, which passed it over while it was here.
      const next = outbox.operations().find(each => each.id === id);
      if (next && laneOf(next) !== laneOf(operation)) lanes[LANES.indexOf(laneOf(next))]();
    }
  }

  async function drain(lane) {
    const reached = new Set();
    let worked = false;
    for (let next; (isOnDevice(lane) || mayUseServer()) && (next = due(lane));) {
      const { companyId } = next;
      if (!isOnDevice(lane) && !reached.has(companyId)) {
        // Asking for changes first shows whether the API can be reached, and still has our history.
        await connection.through(companyId, () => pullPage(context, companyId));
        reached.add(companyId);
      } else {
        worked = true;
        if (!(await work(next))) reached.clear();
      }
    }
    return worked;
  }

  const lanes = LANES.map(lane => coalesce(() => drain(lane).catch(context.handle)));

  return {
    send: async () => (await Promise.all(lanes.map(run => run()))).includes(true),
    /** Stops the uploads and readings of what has been discarded, here or in another tab. */
    stopUnwanted() {
      for (const [id, stop] of working) {
        const operation = outbox.operations().find(each => each.id === id);
        if (operation?.state !== 'queued') stop.abort();
      }
    },
    stopAll: () => working.forEach(stop => stop.abort()),
  };
}
