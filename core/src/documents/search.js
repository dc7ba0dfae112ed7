import { foldForSearch } from '../formats.js';

/**
 * The text that search terms are looked for in. A space marks each place where a short number may
 * start: the key, its last group, the issuer's CNPJ, the document's number and the issuer's name.
 */
export function searchTextOf({ accessKey, number, issuerName }, fold = foldForSearch) {
  const key = accessKey.toLowerCase();
  return ` ${key} ${key.slice(-4)} ${key.slice(6, 11)} ${number} ${fold(issuerName ?? '')}`;
}

/** What a document's search text must all contain. Terms hold only a-z, digits and that space. */
export function searchTerms(query = '') {
  const whole = foldForSearch(query);
  // A few digits occur somewhere in most keys, so they must start one of the marked places.
  if (/^[1-9]\d{0,4}$/.test(whole)) return [` ${whole}`];
  // Keys and CNPJs are typed in groups; the words of a name may come in any order.
  const terms = /^\d/.test(whole) ? [whole] : query.split(/\s+/).map(foldForSearch);
  return terms.filter(Boolean);
}

const searchTexts = new WeakMap();
const foldedNames = new Map();

// Folding is the slow part of a first search, and a company has few issuers for its documents.
function foldName(name) {
  if (!foldedNames.has(name)) foldedNames.set(name, foldForSearch(name));
  return foldedNames.get(name);
}

function rememberedSearchText(document) {
  let text = searchTexts.get(document);
  if (!text) searchTexts.set(document, (text = searchTextOf(document, foldName)));
  return text;
}

/** Until a document's day is known, it is within any range that touches its month. */
function isWithin({ issueDate, issueMonth }, from, to) {
  const issued = issueDate ?? issueMonth;
  return (
    (!from || issued >= from.slice(0, issued.length)) &&
    (!to || issued <= to.slice(0, issued.length))
  );
}

/** The device's twin of the API's list filters. An empty or missing filter lets everything pass. */
export function filterDocuments(
  documents,
  { type, status, manifestation, bookmarked, q, from, to },
) {
  const terms = searchTerms(q);
  return documents.filter(
    document =>
      (!type || document.model === type) &&
      (!status || document.status === status) &&
      (!manifestation || document.manifestation === manifestation) &&
      (!bookmarked || document.bookmarked) &&
      (!(from || to) || isWithin(document, from, to)) &&
      terms.every(term => rememberedSearchText(document).includes(term)),
  );
}
