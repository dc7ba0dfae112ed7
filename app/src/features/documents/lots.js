import { failure, LIMITS, SUCCESS } from '@taxdocs/core';

const placeOf = ({ companyId, accessKey }) => ({ companyId, accessKey });

/** The outcomes of work that is done once it is saved, as a bookmark is. */
export const savedOutcomes = documents => documents.map(each => ({ ...placeOf(each), ...SUCCESS }));

/**
 * Gives the documents to `queue` fifty at a time, and gathers what it gives for each. A lot that
 * cannot be saved is reported as failed, and the others go on. `onProgress` gets how many are done.
 */
export async function runInLots(documents, queue, onProgress = () => {}) {
  const results = [];
  for (let start = 0; start < documents.length; start += LIMITS.batch) {
    const lot = documents.slice(start, start + LIMITS.batch);
    const failed = ({ code = 'storage_failed', details }) =>
      lot.map(each => ({ ...placeOf(each), ...failure(code, details) }));
    results.push(...(await queue(lot).catch(failed)));
    onProgress(start + lot.length);
  }
  return results;
}
