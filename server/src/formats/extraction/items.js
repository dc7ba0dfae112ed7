import { Refusal } from '#core';

const fromOne = ({ pages, ...rest }) => ({ ...rest, pages: pages.map(index => index + 1) });

/**
 * What an import makes of a PDF or a picture: `{ found, told }` for each document, and `{ refusal }`
 * for each run of pages that may be one and was not taken. `told` and the refusal's details go into
 * the outcomes, with pages counted from 1. The first outcome also lists the pages that were skipped.
 */
export async function readFoundItems(reader, bytes, options) {
  const { documents, unread, skipped } = await reader.read(bytes, options);
  const toldOf = ({ pages }, isFirst) => ({
    ...fromOne({ pages }),
    ...(isFirst && skipped.length > 0 && { skipped: skipped.map(fromOne) }),
  });
  return [
    ...documents.map((found, index) => ({ found, told: toldOf(found, index === 0) })),
    ...unread.map(({ code, details, suggestions, ...entry }, index) => ({
      refusal: new Refusal(code, {
        ...details,
        suggestions,
        ...toldOf(entry, index + documents.length === 0),
      }),
    })),
  ];
}
