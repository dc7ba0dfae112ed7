import { foldForSearch } from '../formats.js';

/**
 * The text that search terms are looked for in. A space marks each place where a short number may
 * start: the key, its last group, the issuer's CNPJ, the document's number and the issuer's name.
 */
export function searchTextOf({ accessKey, number, issuerName }) {
  const key = accessKey.toLowerCase();
  return ` ${key} ${key.slice(-4)} ${key.slice(6, 11)} ${number} ${foldForSearch(issuerName ?? '')}`;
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

const foldedNames = new Map();

// Folding is the slow part of a first search, and a company has few issuers for its documents.
function foldName(name) {
  let folded = foldedNames.get(name);
  if (folded === undefined) foldedNames.set(name, (folded = foldForSearch(name)));
  return folded;
}

/** As if the term were looked for in `searchTextOf`, without building that text for every document. */
function termTest(term) {
  const text = term.trim();
  const upper = text.toUpperCase();
  if (text === term) {
    return ({ accessKey, issuerName }) =>
      accessKey.includes(upper) || foldName(issuerName ?? '').includes(text);
  }
  return ({ accessKey, number, issuerName }) =>
    accessKey.startsWith(text) ||
    accessKey.startsWith(text, 40) ||
    accessKey.startsWith(text, 6) ||
    String(number).startsWith(text) ||
    foldName(issuerName ?? '').startsWith(text);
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
  const tests = searchTerms(q).map(termTest);
  return documents.filter(
    document =>
      (!type || document.model === type) &&
      (!status || document.status === status) &&
      (!manifestation || document.manifestation === manifestation) &&
      (!bookmarked || document.bookmarked) &&
      (!(from || to) || isWithin(document, from, to)) &&
      tests.every(passes => passes(document)),
  );
}
