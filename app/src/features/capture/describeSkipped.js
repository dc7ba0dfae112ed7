import { atPlace } from '../outbox';

/** A line for each run of pages that an import's results say were no document. */
export const describeSkipped = (results, fileName, t) =>
  results.flatMap(({ file, skipped = [] }) =>
    skipped.map(({ pages, code }) =>
      atPlace({ file, pages }, fileName, t(`reading.pages.${code}`), t),
    ),
  );
