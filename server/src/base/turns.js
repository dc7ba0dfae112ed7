import { setTimeout as delay } from 'node:timers/promises';
import { isPostgres } from './db/engine.js';

/** The longest that long work keeps the event loop, or a transaction, at one go. */
const SLICE_MS = 15;

/**
 * Gives `run(owner, task)`, which runs `places` tasks at a time. The owner that was served longest
 * ago goes next, so a thousand tasks of one company delay another's by one.
 */
export function fairQueue(places) {
  const lines = new Map();
  let running = 0;

  function startNext() {
    if (running === places || !lines.size) return;
    const [[owner, line]] = lines;
    const start = line.shift();
    lines.delete(owner);
    if (line.length) lines.set(owner, line);
    running++;
    start().finally(() => {
      running--;
      // Whoever came while this task ran goes before its owner's next one.
      const rest = lines.get(owner);
      if (lines.delete(owner)) lines.set(owner, rest);
      startNext();
    });
  }

  return (owner, task) =>
    new Promise((resolve, reject) => {
      if (!lines.has(owner)) lines.set(owner, []);
      lines.get(owner).push(() => Promise.resolve().then(task).then(resolve, reject));
      startNext();
    });
}

/** A request needs several turns of the event loop, so wait until it is quiet, or `ms` have passed. */
async function giveWay(ms) {
  const end = performance.now() + ms;
  for (let isBusy = true; isBusy;) {
    const before = performance.eventLoopUtilization();
    await delay(1);
    isBusy = performance.eventLoopUtilization(before).active > 0.4 && performance.now() < end;
  }
}

/** How long work shares the event loop and the write lock. Call neither inside a transaction. */
export function createTurns(db) {
  // SQLite works on the event loop itself, so a second slice could only lengthen the wait.
  const queue = fairQueue(isPostgres(db) ? 4 : 1);

  /** Runs one short slice of a company's long work, after the other companies' and any request. */
  const take = (companyId, slice) =>
    queue(companyId, async () => {
      await giveWay(2 * SLICE_MS);
      return slice();
    });

  /** Calls `write(db, item)` for each item, in as many short transactions as that takes. */
  async function writeEach(companyId, items, write) {
    const results = [];
    async function writeSome(db) {
      const end = performance.now() + SLICE_MS;
      do results.push(await write(db, items[results.length]));
      while (results.length < items.length && performance.now() < end);
    }
    while (results.length < items.length) {
      await take(companyId, () => db.transaction().execute(writeSome));
    }
    return results;
  }

  return { take, writeEach };
}
