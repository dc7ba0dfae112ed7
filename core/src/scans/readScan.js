import { KEY_LENGTH, checkKey, doubtsAbout } from '../keys/accessKey.js';
import { isBankSlip, lookalikeOf } from './lookalikes.js';
import { qrDetails } from './qrDetails.js';

const LONGEST_TEXT = 100_000;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s./-]+/g;

const refuse = (code, details) => ({ ok: false, code, ...details });

/** Undoes what printers, scanners and clipboards add: escapes, padding, a symbology prefix. */
const tidy = text =>
  text
    .normalize('NFKC')
    .replace(/%(?:25)*([0-7][0-9a-f])/gi, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)))
    .replace(INVISIBLE, '')
    .replace(/[^ -\uffff]/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim()
    .replace(/^\][CQ]\d/, '')
    .toUpperCase();

const isGroup = word => /^\d[\dA-Z]{3}$/.test(word ?? '');

/** Eleven groups of four and no twelfth are meant as a key, whichever digit is wrong. */
const isAllInFours = (words, first, next, scan) =>
  !scan.ok &&
  next - first === 11 &&
  !isGroup(words[first - 1]) &&
  !isGroup(words[next]) &&
  words.slice(first, next).every(word => word.length === 4);

/** Every run of 44 characters that starts and ends where a word does, with its verdict. */
function candidatesIn(text) {
  const found = [];
  for (const stretch of text.split(/[^A-Z0-9\s./-]+/)) {
    const words = stretch.split(SEPARATORS);
    words.forEach((word, first) => {
      let joined = word.replace(/^[A-Z]+/, '');
      if (!/^\d\d/.test(joined)) return;
      let next = first + 1;
      while (joined.length < KEY_LENGTH && next < words.length) joined += words[next++];
      const scan = checkKey(joined);
      if (scan.code === 'invalid_length' || scan.code === 'invalid_characters') return;
      // Groups can line up by chance in a longer number, so they must also hold a real issuer.
      const isPlausible = scan.cautions ? scan.cautions.length === 0 : doubtsAbout(joined) === 0;
      if (next === first + 1 || isPlausible || isAllInFours(words, first, next, scan))
        found.push({ ...scan, ...(!scan.ok && { characters: joined }) });
    });
  }
  return found;
}

function verdictOn(text, compact) {
  const bare = compact.replace(/^(NFC?E|CTE|CFE)/, '');
  const meantAsKey = /^(\d{1,6}|\d{6}[A-Z0-9]*|[A-Z0-9]{20}\d{24})$/.test(bare);
  if (meantAsKey && bare.length === KEY_LENGTH) return checkKey(bare);

  const candidates = candidatesIn(text);
  const keys = [...new Set(candidates.filter(scan => scan.ok).map(scan => scan.key))];
  if (keys.length > 1) return refuse('several_keys', { keys });
  if (keys.length === 1) return checkKey(keys[0]);
  if (candidates.length > 0) return candidates[0];
  if (!meantAsKey) return refuse('no_key');
  return bare.length === KEY_LENGTH / 2 ? refuse('partial_key', { half: bare }) : checkKey(bare);
}

/**
 * Finds the access key in whatever a scanner read or a user typed or pasted. A refusal's `code` is
 * the check that failed, and its `lookalike` names what the text is instead, where we can tell.
 */
export function readScan(input) {
  if (typeof input !== 'string' || input.length > LONGEST_TEXT) return refuse('no_key');
  const text = tidy(input);
  const compact = text.replace(SEPARATORS, '');
  const scan = verdictOn(text, compact);
  if (!scan.ok) {
    // One mistyped key in some 100 passes as a bank slip, but most of it still makes sense as a key.
    const isTypo = compact.length === KEY_LENGTH && doubtsAbout(compact) <= 1;
    return isTypo ? scan : { ...scan, ...lookalikeOf(compact) };
  }
  // One bank slip in some 200 passes as a key, but then its state, month and issuer make no sense.
  if (scan.cautions.length > 1 && isBankSlip(scan.key)) {
    return refuse('no_key', { lookalike: 'bank_slip' });
  }
  return { ...scan, ...qrDetails(text, scan) };
}

/** A refusal that says nothing worth telling: a parcel's label, a poster, a misread frame. */
export const isNoise = scan =>
  !scan.ok &&
  !scan.lookalike &&
  ['no_key', 'invalid_length', 'invalid_characters'].includes(scan.code);
