// A page's words in the order that they are drawn. PDFium builds every rule and measures every
// glyph first, which takes several times as long, so it is kept for whatever is unusual.
import { decoderOf } from './fonts.js';
import { openObjects } from './objects.js';
import { Tokens, Unusual } from './syntax.js';

const IDENTITY = [1, 0, 0, 1, 0, 0];
const LINE_END = Buffer.from('\n');
const MOST_DEPTH = 8;

/** In thousandths of the font's size: a wider gap inside a string parts two words. */
const WORD_GAP = 200;

/** Glyphs are not measured, so text placed a letter or two at a time cannot be joined into words. */
const LEAST_MEAN_PIECE = 4;

const multiply = (m, n) => [
  m[0] * n[0] + m[1] * n[2],
  m[0] * n[1] + m[1] * n[3],
  m[2] * n[0] + m[3] * n[2],
  m[2] * n[1] + m[3] * n[3],
  m[4] * n[0] + m[5] * n[2] + n[4],
  m[4] * n[1] + m[5] * n[3] + n[5],
];

function listPages(file, node, inherited, pages = [], seen = new Set()) {
  if (seen.has(node)) throw new Unusual();
  seen.add(node);
  const resources = file.get(node, '/Resources') ?? inherited;
  const kids = file.get(node, '/Kids');
  if (!kids) pages.push({ node, resources });
  for (const kid of kids ?? []) listPages(file, file.resolve(kid), resources, pages, seen);
  return pages;
}

/** Adds to `sheet` the text that a content stream shows (ISO 32000-1, 9.4). */
function readContent(file, sheet, content, resources, outer, depth) {
  const tokens = new Tokens(content);
  const named = (kind, name) => file.get(file.get(resources, kind), name);
  const saved = [];
  const operands = [];
  let count = 0;
  let { matrix, font, size, leading } = outer;
  let line = IDENTITY;
  let moved = true;

  function startLine(next) {
    line = next;
    moved = true;
  }
  const moveBy = (x, y) => startLine(multiply([1, 0, 0, 1, x, y], line));

  function show(parts) {
    if (moved) {
      const [a, b, c, d, x, y] = multiply(line, matrix);
      const drop = Math.abs((y - sheet.y) * a - (x - sheet.x) * b);
      sheet.text += drop < Math.abs(size * (a * d - b * c)) / 2 ? ' ' : '\n';
      sheet.x = x;
      sheet.y = y;
      sheet.pieces++;
      moved = false;
    }
    font.decode ??= decoderOf(file, font);
    for (const part of parts) {
      if (typeof part !== 'number') sheet.text += font.decode(part.codes);
      else if (part < -WORD_GAP) sheet.text += ' ';
    }
  }

  function drawObject(object) {
    if (file.get(object, '/Subtype') !== '/Form') return;
    if (depth === MOST_DEPTH) throw new Unusual();
    const state = {
      matrix: multiply(file.get(object, '/Matrix') ?? IDENTITY, matrix),
      font,
      size,
      leading,
    };
    const own = file.get(object, '/Resources') ?? resources;
    readContent(file, sheet, file.streamOf(object), own, state, depth + 1);
  }

  for (let token; (token = tokens.next()) !== undefined;) {
    if (typeof token !== 'string' || token[0] === '/') {
      operands[count++] = token;
      continue;
    }
    const last = operands[count - 1];
    count = 0;
    // prettier-ignore
    switch (token) {
      case 'q': saved.push({ matrix, font, size, leading }); break;
      case 'Q': if (saved.length) ({ matrix, font, size, leading } = saved.pop()); break;
      case 'cm': matrix = multiply(operands, matrix); break;
      case 'BT': startLine(IDENTITY); break;
      case 'Tf': font = named('/Font', operands[0]); size = last; break;
      case 'TL': leading = last; break;
      case 'Tm': startLine(operands.slice(0, 6)); break;
      case 'TD': leading = -last; moveBy(operands[0], last); break;
      case 'Td': moveBy(operands[0], last); break;
      case 'T*': moveBy(0, -leading); break;
      case 'TJ': show(last); break;
      case 'Tj': show([last]); break;
      case "'": case '"': moveBy(0, -leading); show([last]); break;
      case 'Do': drawObject(named('/XObject', last)); break;
      case 'BI': throw new Unusual();
    }
  }
}

function textOfPage(file, { node, resources }) {
  const streams = [file.get(node, '/Contents')].flat().map(file.resolve).map(file.streamOf);
  const content =
    streams.length === 1 ? streams[0] : Buffer.concat(streams.flatMap(data => [data, LINE_END]));
  const sheet = { text: '', pieces: 0, x: NaN, y: NaN };
  readContent(file, sheet, content, resources, { matrix: IDENTITY, leading: 0 }, 0);
  return sheet.text.length < sheet.pieces * (LEAST_MEAN_PIECE + 1) ? null : sheet.text;
}

/** Gives a function from a page's index to its text, or to null where PDFium must read it. */
export function skimPdf(bytes, pageCount) {
  let file;
  let pages;
  let failed = false;
  return index => {
    if (failed) return null;
    try {
      file ??= openObjects(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
      pages ??= listPages(file, file.get(file.catalog, '/Pages'));
      return pages.length === pageCount ? textOfPage(file, pages[index]) : null;
    } catch {
      // A damaged file can fail here in any way. PDFium mends it, or says what is wrong.
      failed = true;
      return null;
    }
  };
}
