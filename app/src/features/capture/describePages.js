/** "Page 3" or "Pages 3–5", for a run of pages. */
export const describePages = (pages, t) =>
  t('reading.pages.named', {
    count: pages.length,
    pages: pages.length > 1 ? `${pages[0]}–${pages.at(-1)}` : pages[0],
  });

/** A line for each run of pages that an import's results say were no document. */
export const describeSkipped = (results, fileName, t) =>
  results.flatMap(({ file, skipped = [] }) =>
    skipped.map(({ pages, code }) => {
      const where = [file !== fileName && file, describePages(pages, t)].filter(Boolean).join(', ');
      return `${where}: ${t(`reading.pages.${code}`)}`;
    }),
  );
