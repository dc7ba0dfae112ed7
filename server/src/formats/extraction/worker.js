import { Refusal } from '#core';
import { readImage } from './readImage.js';
import { readPdf } from './readPdf.js';

/** An error loses its class on the way out of a worker, so a refusal goes as plain data. */
export default async function extract({ kind, bytes, begun, hurryAt }) {
  Atomics.store(begun, 0, 1);
  const hasTime = () => Date.now() < hurryAt;
  try {
    return { documents: await (kind === 'pdf' ? readPdf : readImage)(bytes, hasTime) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, details: error.details };
    throw error;
  }
}
