// Finds the keys in a page's text, and how each one is set among the words round it.
import { checkKey, KEY_LENGTH } from '../keys/accessKey.js';

const RUN = /\d(?:[ .\-/\r\n\t\u00a0]{0,3}[\dA-Z]){43,}/g;
const LABEL = /chave\s*(de\s*)?(acesso|consulta)[^\d]{0,120}$/i;
const CITING =
  /\bref\b|refer[eê]n|\borigem\b|origin[aá]|vinculad|relacionad|anterior|substitu|complementad|devolu|devolvid|retorno|remessa/i;
const CITING_SECTION =
  /(informa..es complementares|dados adicionais|documentos origin.rios|observa..es)(?![^]*(DANFE|DACTE|consulte))[^]*$/i;

/** The headings over a DACTE's list of the notes that it carries. */
const CARGO_HEADING = /\bt(ipo|p)\.?\s*doc|cnpj\s*\/\s*chave|chave do df/i;

/** What the words just before a key make of it: 'cited', 'own', or null where they do not say. */
export function roleBy(words) {
  if ([CITING, CITING_SECTION, CARGO_HEADING].some(pattern => pattern.test(words))) return 'cited';
  return LABEL.test(words) ? 'own' : null;
}

/** The words of a run of digits and capitals, without the prefix that a key has in an XML's Id. */
const wordsOf = run =>
  Array.from(run[0].matchAll(/\d[\dA-Z]*|(?<![\dA-Z])(?!NFE|CTE|CFE)[A-Z][\dA-Z]*/g), word => ({
    text: word[0],
    from: run.index + word.index,
  }));

/** The key that begins with word `first`, if the words from there on make exactly one. */
function keyAt(words, first) {
  if (!/^\d/.test(words[first].text)) return null;
  let key = '';
  let next = first;
  while (key.length < KEY_LENGTH && next < words.length) key += words[next++].text;
  if (key.length !== KEY_LENGTH) return null;
  const scan = checkKey(key);
  if (scan.code === 'invalid_characters') return null;
  const parts = words.slice(first, next);
  const inFours = parts.every(part => part.text.length === 4);
  // The figures of a table can add up to 44 digits, so other groupings must make sense throughout.
  if (!inFours && parts.length > 1 && scan.cautions?.length !== 0) return null;
  const last = parts.at(-1);
  return { key, scan, inFours, from: parts[0].from, to: last.from + last.text.length };
}

const doubtsAbout = ({ scan }) =>
  scan.cautions?.length ?? (scan.code === 'unsupported_model' ? 3 : 4);

/** A year beside a key's groups makes a twelfth group, and two readings: the likelier one stays. */
function keysInRun(run) {
  const words = wordsOf(run);
  const kept = [];
  for (let first = 0; first < words.length; first++) {
    const found = keyAt(words, first);
    if (!found) continue;
    const rival = kept.at(-1);
    if (!rival || rival.to <= found.from) kept.push(found);
    else if (doubtsAbout(found) < doubtsAbout(rival)) kept[kept.length - 1] = found;
  }
  return kept;
}

/**
 * Each printed key, valid or not, with its `scan`, and whether it is `labelled` as an access key,
 * stands `alone` on its line, is set `inFours`, or is `cited` as another document's.
 */
export function findPrintedKeys(text) {
  const keys = [...text.matchAll(RUN)].flatMap(keysInRun);
  keys.forEach((found, index) => {
    const previous = keys[index - 1];
    const before = text.slice(Math.max(previous?.to ?? 0, found.from - 300), found.from);
    const lastLines = before.split('\n').slice(-2).join(' ');
    const listed = Boolean(previous?.cited) && before.length < 30;
    found.labelled = LABEL.test(before);
    found.alone =
      /(^|\n)\s*$/.test(before) && /^[ \t]*([\r\n]|$)/.test(text.slice(found.to, found.to + 9));
    found.cited = listed || CITING.test(lastLines) || CITING_SECTION.test(before);
  });
  return keys;
}
