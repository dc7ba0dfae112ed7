import { Encodings, Font, FontNames } from '@cantoo/pdf-lib/standard-fonts';

const REGULAR = Font.load(FontNames.TimesRoman);
const BOLD = Font.load(FontNames.TimesRomanBold);

const fontOf = ({ FontName }) => ({
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: FontName,
  Encoding: 'WinAnsiEncoding',
});

/** The fonts' dictionaries, by the names that a Canvas gives them. */
export const FONTS = { Tax: fontOf(REGULAR), TaxBold: fontOf(BOLD) };

const encoding = Encodings.WinAnsi;

// The library's own measuring applies kerning, which plain text operators do not.
function widthTable(font) {
  const widths = new Uint16Array(Math.max(...encoding.supportedCodePoints) + 1);
  for (const code of encoding.supportedCodePoints) {
    widths[code] = font.getWidthOfGlyph(encoding.encodeUnicodeCodePoint(code).name);
  }
  return widths;
}

const REGULAR_WIDTHS = widthTable(REGULAR);
const BOLD_WIDTHS = widthTable(BOLD);

// prettier-ignore
const SUBSTITUTES = {
  '≥': '>=', '≤': '<=', '≠': '<>', '≈': '~', '→': '->', '←': '<-', '−': '-', '‐': '-', '‒': '-',
  '―': '-', '⁄': '/', '′': "'", '″': '"', '●': '•', '▪': '•', '⌀': 'Ø', '∅': 'Ø', '№': 'Nº',
  'Ω': 'Ohm', 'μ': 'µ', 'Ł': 'L', 'ł': 'l', 'Đ': 'D', 'đ': 'd', 'ı': 'i', '\u00ad': '-',
};

const UNUSUAL = /[^\n -~\u00a0-\u00ac\u00ae-\u00ff]/gu;

function substitute(character) {
  if (SUBSTITUTES[character]) return SUBSTITUTES[character];
  if (/[\r\u2028\u2029]/.test(character)) return '\n';
  if (/[\p{Cc}\p{Z}]/u.test(character)) return ' ';
  if (encoding.canEncodeUnicodeCodePoint(character.codePointAt(0))) return character;
  if (/[\p{M}\p{Cf}]/u.test(character)) return '';
  const parts = character.normalize('NFKD');
  return parts === character ? '?' : parts.replace(UNUSUAL, substitute);
}

/** Text reduced to what the standard fonts hold (WinAnsi), with the nearest thing for the rest. */
export const printable = text =>
  text.search(UNUSUAL) < 0 ? text : text.normalize('NFC').replace(UNUSUAL, substitute);

/** The bytes of page operators whose text is printable. */
export const winAnsiBytes = operators =>
  Buffer.from(
    operators.replace(/[\u0100-\uffff]/g, character =>
      String.fromCharCode(encoding.encodeUnicodeCodePoint(character.charCodeAt(0)).code),
    ),
    'latin1',
  );

/** The width in points of printable text. */
export function widthOf(text, size, bold) {
  const widths = bold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let sum = 0;
  for (let i = 0; i < text.length; i++) sum += widths[text.charCodeAt(i)];
  return (sum * size) / 1000;
}

/** Lines no wider than `width`: broken at spaces, or inside a word that is longer than a line. */
export function wrap(anyText, width, size, bold) {
  const text = printable(anyText);
  const widths = bold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  const limit = (width * 1000) / size + 0.01;
  const lines = [];
  let start = 0;
  let space = -1;
  let used = 0;
  const endLine = end => {
    const line = text.slice(start, end).trim();
    if (line) lines.push(line);
    start = end;
    used = 0;
  };
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    if (code === 32) space = i;
    if (code === 10) endLine(i);
    else if ((used += widths[code]) > limit && i > start) {
      endLine(space > start ? space : i);
      i = text[start] === ' ' ? start : start - 1;
    }
  }
  endLine(text.length);
  return lines;
}

/** One line at `size` or somewhat smaller where that is enough, else several at `smallest`. */
export function fit(anyText, width, { size, smallest = size, bold }) {
  const text = printable(anyText);
  const natural = widthOf(text, size, bold);
  if (natural <= width && !text.includes('\n'))
    return { size, lines: text.trim() ? [text.trim()] : [] };
  const fitting = natural <= width ? size : Math.floor((size * width * 10) / natural) / 10;
  const chosen = Math.max(fitting, smallest);
  return { size: chosen, lines: wrap(text, width, chosen, bold) };
}
