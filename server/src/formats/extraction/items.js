import { Refusal } from '#core';

const fromOne = pages => pages.map(index => index + 1);

/**
 * What an import makes of a PDF or a picture: `{ found }` for each document, and `{ refusal }` for
 * each run of pages that may be one and was not taken. The first of them also lists the pages that
 * were `skipped`. Those, and a refusal's `pages`, go to the user as they are, and so count from 1.
 */
export async function readFoundItems(reader, bytes, options) {
  const { documents, unread, skipped } = await reader.read(bytes, options);
  const skippedAt = place =>
    place === 0 &&
    skipped.length > 0 && {
      skipped: skipped.map(({ code, pages }) => ({ code, pages: fromOne(pages) })),
    };
  return [
    ...documents.map((found, place) => ({ found: { ...found, ...skippedAt(place) } })),
    ...unread.map(({ code, details, suggestions, pages }, place) => ({
      refusal: new Refusal(code, {
        ...details,
        suggestions,
        pages: fromOne(pages),
        ...skippedAt(documents.length + place),
      }),
    })),
  ];
}
