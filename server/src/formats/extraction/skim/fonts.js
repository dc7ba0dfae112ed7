// Turns the codes of a PDF's strings into text (ISO 32000-1, 9.10).
import { Tokens, Unusual } from './syntax.js';

const MOST_CODES = 70_000;
const LATIN_FONT = /^\/(Helvetica|Times|Courier)/;

const numberOf = ({ codes }) => [...codes].reduce((sum, code) => sum * 256 + code.charCodeAt(0), 0);
const textOf = ({ codes }) => Buffer.from(codes, 'latin1').swap16().toString('utf16le');

/** Gives a function from a code to its text. Ranges stay ranges, since one may span every code. */
function readUnicodeMap(bytes) {
  const tokens = new Tokens(bytes);
  const known = new Map();
  const ranges = [];
  for (let token; (token = tokens.next()) !== undefined;) {
    if (token === 'beginbfchar') {
      const items = tokens.itemsUntil('endbfchar');
      for (let i = 0; i < items.length; i += 2) known.set(numberOf(items[i]), textOf(items[i + 1]));
    } else if (token === 'beginbfrange') {
      const items = tokens.itemsUntil('endbfrange');
      for (let i = 0; i < items.length; i += 3)
        ranges.push({ first: numberOf(items[i]), last: numberOf(items[i + 1]), to: items[i + 2] });
    }
    if (known.size + ranges.length > MOST_CODES) throw new Unusual();
  }
  return code => {
    if (!known.has(code)) {
      const range = ranges.find(({ first, last }) => code >= first && code <= last);
      if (!range) throw new Unusual();
      const { first, to } = range;
      known.set(
        code,
        to.codes ? String.fromCharCode(numberOf(to) + code - first) : textOf(to[code - first]),
      );
    }
    return known.get(code);
  };
}

/** A function from a string's codes to its text, for a font that says plainly what they mean. */
export function decoderOf({ get, streamOf }, font) {
  const encoding = get(font, '/Encoding');
  const isWide = get(font, '/Subtype') === '/Type0';
  const isLatin = encoding
    ? encoding === '/WinAnsiEncoding'
    : LATIN_FONT.test(get(font, '/BaseFont'));
  if (!font.has('/ToUnicode') && isLatin) return codes => codes;
  if (!font.has('/ToUnicode') || (isWide && encoding !== '/Identity-H')) throw new Unusual();
  const textOfCode = readUnicodeMap(streamOf(get(font, '/ToUnicode')));
  return codes => {
    let text = '';
    for (let i = 0; i < codes.length; i++)
      text += textOfCode(
        isWide ? codes.charCodeAt(i) * 256 + codes.charCodeAt(++i) : codes.charCodeAt(i),
      );
    return text;
  };
}
