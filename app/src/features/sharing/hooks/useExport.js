import { Refusal } from '@taxdocs/core';
import { downloadLarge } from '../../../platform/handOver';
import { disownExport, fetchExport, requestExport } from '../api/exports';
import { useLongTask } from './useLongTask';

const POLL_MS = 400;
/** A download that has not begun by now was blocked or declined, and its address has run out. */
const START_MS = 120_000;

const pause = () => new Promise(resolve => setTimeout(resolve, POLL_MS));

/** Asks the server how far the export is until it is over, or until `isOver()`. */
async function follow({ companyId, id }, onProgress, isOver) {
  const startBy = Date.now() + START_MS;
  while (!isOver()) {
    await pause();
    // The download is another request, and may well outlive one question that fails.
    const progress = await fetchExport(companyId, id).catch(() => null);
    if (progress?.state === 'finished') return progress.tally;
    const neverBegan = progress?.state === 'waiting' && Date.now() > startBy;
    if (progress?.state === 'failed' || neverBegan) throw new Refusal('export_failed');
    if (progress && !isOver()) onProgress(progress.done);
  }
  return null;
}

/** `start(choice)` downloads an export. Its result is `{ name, tally }`, with the `file` on a phone. */
export function useExport() {
  const task = useLongTask();
  const start = choice =>
    task.start(async ({ signal, onProgress }) => {
      const link = await requestExport(choice);
      if (signal.aborted) return null;
      const { companyId } = choice;
      let isBroken = false;
      const download = downloadLarge(link, { signal }).catch(error => {
        isBroken = true;
        disownExport(companyId, link.id).catch(() => {});
        throw error;
      });
      const following = follow(
        { companyId, id: link.id },
        onProgress,
        () => isBroken || signal.aborted,
      );
      const [file, tally] = await Promise.all([download, following]);
      return { name: link.name, file, tally };
    });
  return { ...task, start };
}
