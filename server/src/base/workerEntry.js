import { Refusal } from '#core';

/** An error loses its class on the way out of a worker, so a refusal goes as plain data. */
export default async function perform({ task, input }) {
  try {
    return { result: await (await import(task)).default(input) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, details: error.details } };
    throw error;
  }
}
