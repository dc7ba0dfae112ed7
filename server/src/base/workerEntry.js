import { getPriority, setPriority } from 'node:os';
import { Refusal } from '#core';

// The event loop's requests go first. Only on Linux does a thread have a priority of its own.
if (process.platform === 'linux') setPriority(Math.min(getPriority() + 10, 19));

/** An error loses its class on the way out of a worker, so a refusal goes as plain data. */
export default async function perform({ task, input }) {
  try {
    return { result: await (await import(task)).default(input) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, details: error.details } };
    throw error;
  }
}
