import { kindOf } from '../../store/kinds';
import { keysOf } from '../../store/operations';

/** The waits after the first four attempts; the fifth is the last. */
export const BACKOFF_MS = [30_000, 120_000, 600_000, 600_000];
export const MAX_ATTEMPTS = BACKOFF_MS.length + 1;

/**
 * Each lane works on one operation at a time, so a slow upload holds up nothing but other uploads.
 * With the request that waits for changes they stay within a browser's six connections to a host.
 */
export const LANES = ['request', 'upload', 'upload', 'device', 'digits'];

/** Printed digits are slow to read, so they have a lane where no barcode waits behind them. */
export const isOnDevice = lane => lane === 'device' || lane === 'digits';

export function laneOf(operation) {
  if (operation.state === 'discarding') return 'request';
  if (kindOf(operation).work) return operation.payload?.forDigits ? 'digits' : 'device';
  return operation.file ? 'upload' : 'request';
}

const isToSend = ({ state }) => state === 'queued' || state === 'discarding';

/** A rejected operation holds up nothing, unless it is the capture. */
const holdsUp = operation =>
  isToSend(operation) ||
  operation.state === 'failed' ||
  (operation.state === 'rejected' && operation.makesDocument);

/** For each operation that must wait its turn, the first unsent one on the same document. */
export function obstaclesOf(operations) {
  const firsts = new Map();
  const obstacles = new Map();
  for (const operation of operations.filter(holdsUp)) {
    for (const document of keysOf(operation).map(key => operation.companyId + key)) {
      if (!firsts.has(document)) firsts.set(document, operation);
      else if (operation.state !== 'discarding') obstacles.set(operation.id, firsts.get(document));
    }
  }
  return obstacles;
}

// A wait longer than any of ours means that the clock was set back.
const restOf = ({ notBefore }, now) => (notBefore > now + BACKOFF_MS.at(-1) ? 0 : notBefore - now);

/** The operations that may go now: wishes to cancel first, then the oldest. */
export function dueOperations(operations, now) {
  const obstacles = obstaclesOf(operations);
  const due = operations.filter(
    each => isToSend(each) && !obstacles.has(each.id) && restOf(each, now) <= 0,
  );
  const isWish = ({ state }) => state === 'discarding';
  return [...due.filter(isWish), ...due.filter(each => !isWish(each))];
}

/** How long until the next operation that is resting falls due, or Infinity. */
export const nextRestEnd = (operations, now) =>
  operations
    .filter(isToSend)
    .map(operation => restOf(operation, now))
    .reduce((soonest, rest) => (rest > 0 ? Math.min(soonest, rest) : soonest), Infinity);
