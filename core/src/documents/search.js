import { foldForSearch, parseCents } from '../formats.js';

// The rules of matching, for the server and the device alike. A document becomes a text of words,
// each after a space; a query becomes terms; and a term is found where a word starts with it.
// A sign marks the words that are not plain: "#" a number, "=" a total and "_" an amount.

/** A shorter piece of a key is found only at either end: a few digits occur somewhere in most keys. */
export const KEY_PIECE_ANYWHERE = 11;

/** What people type before a number, and the prefix of a key in an XML's Id. */
const LABELS =
  /(^|\s)(?:(?:n\.?[º°]\.?|n\.|r\$)\s*|(?:no\.?|nfc?-?e?|c[tf]-?e(?: os)?|nota|pedido)\s+|[a-z]{2}e(?=\w{44}))+(?=\d)/gi;
const SERIES = /^([\d.]+) \/ \d+$/;
const IN_GROUPS = /^[\d\s./-]+$|^\d{4}(?: \w{4})+ \w{1,4}$/;
const WITH_CENTS = /^(\d{1,3}(?:\.\d{3})+|\d+)(?:,(\d{0,2})|\.(\d{1,2}))$/;
const DECIMALS = /\d+[.,]\d{1,2}(?!\d)/g;
const WHOLE = /^(?:\d{1,3}(?:\.\d{3})+|\d+)$/;
const LONGEST_WORD = 60;

const fold = text => foldForSearch(text).slice(0, LONGEST_WORD);
const withoutZeros = digits => digits.replace(/^0+(?=\d)/, '');
const amountWord = cents => `_${Math.floor(cents / 100)}_${String(cents % 100).padStart(2, '0')}`;

/** "PARAF.SEXT" is found whole and by each part, "0042" as 42, and "1,5L" by its 1,5. */
function wordsOfText(text) {
  const words = new Set();
  for (const chunk of text.normalize('NFC').split(/\s+/)) {
    const parts = chunk.split(/[^\wÀ-ÿ]+/);
    for (const word of (parts.length > 1 ? [chunk, ...parts] : parts).map(fold)) {
      words.add(word).add(withoutZeros(word));
    }
  }
  for (const decimal of text.match(DECIMALS) ?? []) words.add(amountWord(parseCents(decimal) ?? 0));
  words.delete('');
  return [...words].map(word => ` ${word}`).join('');
}

const KEPT_TEXTS = 20_000;
const wordsByText = new Map();

/** Folding is the slow part, and a company sees the same issuers and products again and again. */
function wordsOf(text) {
  if (!text) return '';
  if (wordsByText.size >= KEPT_TEXTS) wordsByText.clear();
  if (!wordsByText.has(text)) wordsByText.set(text, wordsOfText(text));
  return wordsByText.get(text);
}

/** The words of what a list shows, and of the instalments' amounts. */
export function documentWords({ accessKey, number, issuerName, totalCents, instalments }) {
  const key = accessKey.toLowerCase();
  let words = ` ${number} #${number} ${key.slice(0, 10)} ${key.slice(6, 20)}${wordsOf(issuerName)}`;
  if (key.startsWith('000', 6)) words += ` ${key.slice(9, 20)}`;
  if (totalCents != null) words += ` =${totalCents} ${amountWord(totalCents)}`;
  for (const { cents } of instalments ?? []) if (cents != null) words += ` ${amountWord(cents)}`;
  return `${words} `;
}

/** The words of one item: `{ description, code, gtin, order, totalCents }`, any of them absent. */
export const lineWords = ({ description, code, gtin, order, totalCents }) =>
  [description, code, gtin, order].map(wordsOf).join('') +
  (totalCents == null ? '' : ` ${amountWord(totalCents)}`);

function termOf(chunk) {
  const [, whole, afterComma, afterDot] = WITH_CENTS.exec(chunk) ?? [];
  if (whole) {
    const reais = withoutZeros(whole.replaceAll('.', ''));
    const cents = afterComma ?? afterDot;
    // "11.22" may be on its way to a CNPJ.
    const plain = afterDot ? [` ${fold(chunk)}`] : [];
    return {
      starts: [` _${reais}_${cents}`, ...plain],
      exact: ` =${parseCents(`${reais},${cents}`)} `,
    };
  }
  const word = fold(chunk);
  const bare = withoutZeros(word);
  const starts = [...new Set([` ${word}`, ` ${bare}`])];
  const isOfKey = /^\d{4}/.test(word) || (/\d/.test(word) && word.length >= KEY_PIECE_ANYWHERE);
  const keyPiece = isOfKey ? word.toUpperCase() : undefined;
  if (!WHOLE.test(chunk)) return word ? { starts, keyPiece } : null;
  return { starts: [...starts, ` _${bare}_`], keyPiece, exact: ` #${bare} ` };
}

/**
 * What a document must all have. Each term is `{ starts, keyPiece, exact }`: it is found by any of
 * the texts in `starts`, or by its piece of the key. `exact` marks the document that it names.
 */
export function searchTerms(query = '') {
  const text = query.replace(LABELS, '$1').trim().replace(SERIES, '$1');
  const chunks = IN_GROUPS.test(text) ? [text.replace(/\s/g, '')] : text.split(/\s+/);
  return chunks.map(termOf).filter(Boolean);
}

const hasKeyPiece = (accessKey, piece) =>
  piece.length >= KEY_PIECE_ANYWHERE ? accessKey.includes(piece) : accessKey.endsWith(piece);

export const hasTerm = (accessKey, words, { starts, keyPiece }) =>
  starts.some(start => words.includes(start)) ||
  (keyPiece !== undefined && hasKeyPiece(accessKey, keyPiece));

/** Whether a term is the document's very number or total. Those are listed first. */
export const isExactMatch = (words, terms) =>
  terms.some(({ exact }) => exact !== undefined && words.includes(exact));

/** The item that has most of the terms which the document's own words lack, or null. */
export function matchingLine(document, lines, terms) {
  const own = documentWords(document);
  const lacking = terms.filter(term => !hasTerm(document.accessKey, own, term));
  let best = { line: null, found: 0 };
  for (const line of lacking.length ? lines : []) {
    const words = lineWords(line);
    const found = lacking.filter(term => hasTerm('', words, term)).length;
    if (found > best.found) best = { line, found };
    if (found === lacking.length) break;
  }
  return best.line;
}

const wordsByDocument = new WeakMap();

/** A device's documents never change in place, so each one's words are worked out once. */
export function keptWords(document) {
  let words = wordsByDocument.get(document);
  if (words === undefined) wordsByDocument.set(document, (words = documentWords(document)));
  return words;
}

/** Whether the terms are all found in the document's own words or among its `lines`. */
export function matchesWithLines(document, lines, terms) {
  const words = keptWords(document) + lines.map(lineWords).join('');
  return terms.every(term => hasTerm(document.accessKey, words, term));
}

/** The matches in their given order, exact ones first. `isFoundInside` adds those found by an item. */
export function searchDocuments(documents, query, isFoundInside = () => false) {
  const terms = searchTerms(query);
  if (!terms.length) return documents;
  const [exact, others] = [[], []];
  for (const document of documents) {
    const words = keptWords(document);
    if (terms.every(term => hasTerm(document.accessKey, words, term)) || isFoundInside(document)) {
      (isExactMatch(words, terms) ? exact : others).push(document);
    }
  }
  return exact.concat(others);
}
