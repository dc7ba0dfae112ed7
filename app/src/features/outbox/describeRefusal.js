import { describeError } from '../../i18n/describeError';

/** "Page 3" or "Pages 3–5", for a run of pages. */
const describePages = (pages, t) =>
  t('outbox.pages', {
    count: pages.length,
    pages: pages.length > 1 ? `${pages[0]}–${pages.at(-1)}` : pages[0],
  });

/** `words`, after the entry and the pages of the file `fileName` that they are about. */
export function atPlace({ file, pages }, fileName, words, t) {
  const place = [file !== fileName && file, pages && describePages(pages, t)].filter(Boolean);
  return place.length ? `${place.join(', ')}: ${words}` : words;
}

/** A refusal's words. With a key to confirm, "no key" would be false. */
export const describeRefusal = (refusal, t) =>
  refusal.suggestions?.[0].crop ? t('outbox.toConfirm') : describeError(refusal);
