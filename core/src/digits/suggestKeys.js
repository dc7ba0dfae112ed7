// Reads the key that is printed on a page whose codes cannot be read. What comes of it is only a
// suggestion: a check digit lets one misreading in eleven through.
import { roleBy } from '../scans/printedKeys.js';
import { cutStrip } from './cutStrip.js';
import { charactersIn, isConfirmable, withoutCargo } from './readings.js';

const MOST_LINES = 7;
const LEAST_PROMISE = 0.12;

/** Once a key is read, only a line with this share of its promise can be another. */
const RIVAL_SHARE = 0.7;

/** A whole form has more lines than this, and its own key within the first part of its print. */
const FORM_LINES = 80;
const HEAD_DEPTH = 0.45;

const RIGHT_WAY_UP = 60;

/** The shorter part of a key that a till printed on two lines goes with one of this many digits. */
const WRAPPED = { least: 20, most: 41 };

/** How a line is shown to the recognizer, in turn, until two readings agree on a valid key. */
const LOOKS = [
  { size: 28 },
  { size: 24, stretch: 1.1, weight: 1.4, digitsOnly: true },
  { size: 28, stretch: 1.15, weight: 0.7 },
  { size: 32, digitsOnly: true, raw: true },
  { size: 24, stretch: 0.9, weight: 2 },
  { size: 22, stretch: 1.3, weight: 0.6, digitsOnly: true, raw: true },
  { size: 28, stretch: 1.25, weight: 1.4, raw: true },
];

/** The recognizer knows ordinary type, in which 44 digits are about this many heights long. */
const USUAL_LENGTH = 32;

const CROP = { size: 20, above: 1.2, below: 1.2, beside: 0.8 };

const lengthOf = ({ from, to, height }) => Math.hypot(to.x - from.x, to.y - from.y) / height;

const turnOver = line => ({ ...line, from: line.to, to: line.from, depth: 1 - line.depth });

/** The lines over or under `line` (`side` -1 or 1) within `reach` heights, nearest first. */
function neighbours(lines, line, side, reach) {
  const length = lengthOf(line);
  const [cos, sin] = ['x', 'y'].map(
    axis => (line.to[axis] - line.from[axis]) / length / line.height ** 2,
  );
  const along = ({ x, y }) => (x - line.from.x) * cos + (y - line.from.y) * sin;
  const away = ({ x, y }) => side * ((y - line.from.y) * cos - (x - line.from.x) * sin);
  return lines
    .filter(({ from, to }) => along(to) > -8 && along(from) < length)
    .filter(({ from }) => away(from) > 0.6 && away(from) < reach)
    .sort((a, b) => away(a.from) - away(b.from));
}

function createPage(picture, found, recognize) {
  let lines = found;
  let isUpright = false;
  const read = (line, look = LOOKS[0], widened = 1) =>
    recognize(cutStrip(picture, line, { ...look, stretch: (look.stretch ?? 1) * widened }), look);

  /** The first reading of a line. Until one is sure, it also settles which way up the page is. */
  async function begin(index) {
    const first = await read(lines[index]);
    const turned =
      !isUpright && first.confidence < RIGHT_WAY_UP && (await read(turnOver(lines[index])));
    const isTurned = turned.confidence >= RIGHT_WAY_UP;
    if (isTurned) lines = lines.map(turnOver);
    isUpright ||= isTurned || first.confidence >= RIGHT_WAY_UP;
    return (isTurned ? turned : first).text;
  }

  /** The line, with the next or the one before where the key runs over two. */
  async function partsOf(line, text) {
    const count = charactersIn(text).length;
    if (count < WRAPPED.least) return null;
    if (count > WRAPPED.most) return [{ line, text }];
    for (const side of [1, -1]) {
      const [other] = neighbours(lines, line, side, 2.6);
      const rest = other && { line: other, text: (await read(other)).text };
      if (!rest || Math.abs(count + charactersIn(rest.text).length - 44) > 1) continue;
      return side > 0 ? [{ line, text }, rest] : [rest, { line, text }];
    }
    return [{ line, text }];
  }

  async function readKey(parts) {
    const length = parts.reduce((sum, part) => sum + lengthOf(part.line), 0);
    const widened = Math.max(1, USUAL_LENGTH / length);
    const readings = [charactersIn(parts.map(part => part.text).join(' '))];
    if (readings[0].length < 36) return null;
    for (const look of LOOKS.slice(1)) {
      const texts = [];
      for (const { line } of parts) texts.push((await read(line, look, widened)).text);
      const characters = charactersIn(texts.join(' '));
      if (readings.includes(characters) && isConfirmable(characters))
        return { characters, confirmable: true };
      readings.push(characters);
    }
    const merit = one =>
      readings.filter(other => other === one).length - 2 * Math.abs(one.length - 44);
    return { characters: readings.sort((a, b) => merit(b) - merit(a))[0], confirmable: false };
  }

  async function isCited(line, text) {
    let role = roleBy(text.replace(/\d/g, ''));
    for (const other of neighbours(lines, line, -1, 7).slice(0, 3)) {
      role ??= roleBy((await read(other)).text);
    }
    return role === 'cited';
  }

  /** On a form, keys stand one under another only in the list of those that it cites. */
  const isListed = line =>
    [1, -1].some(side =>
      neighbours(lines, line, side, 2.6).some(
        other => other.promise > 0.35 && Math.abs(lengthOf(other) / lengthOf(line) - 1) < 0.15,
      ),
    );

  return { begin, partsOf, readKey, isCited, isListed, lineAt: index => lines[index] };
}

/** A till receipt has its key near its foot; any other form has it in its head. */
const isReceipt = characters => ['65', '59'].includes(characters.slice(20, 22));

/**
 * The page's own printed keys, as `{ characters, confirmable, crop }`, the last a grey picture of
 * the line. One that is not `confirmable` was a near miss, and is given only when no other is.
 * `lines` come from findLines. `recognize(picture, { raw, digitsOnly })` gives `{ text, confidence }`.
 */
export async function suggestKeys(picture, lines, recognize, { signal } = {}) {
  const page = createPage(picture, lines, recognize);
  const isForm = lines.length >= FORM_LINES;
  const isAside = line => isForm && (line.depth > HEAD_DEPTH || page.isListed(line));
  const waiting = new Set([...lines.keys()].filter(index => lines[index].promise > LEAST_PROMISE));
  const found = [];
  let leastPromise = 0;

  for (let tried = 0; tried < MOST_LINES && !signal?.aborted; tried++) {
    const rankOf = line => line.promise * (isAside(line) ? 0.5 : 1);
    const [best] = [...waiting]
      .map(index => ({ index, rank: rankOf(page.lineAt(index)) }))
      .sort((a, b) => b.rank - a.rank);
    if (!best || best.rank < leastPromise) break;
    waiting.delete(best.index);

    const text = await page.begin(best.index);
    const line = page.lineAt(best.index);
    const parts = await page.partsOf(line, text);
    if (!parts || (isAside(line) && !isReceipt(charactersIn(parts[0].text)))) continue;
    const key = await page.readKey(parts);
    if (!key || (await page.isCited(parts[0].line, parts[0].text))) continue;
    const [above, below] = [parts[0].line, parts.at(-1).line].map(each =>
      each === line ? CROP.above : 2.8,
    );
    found.push({
      ...key,
      depth: line.depth,
      crop: cutStrip(picture, line, { ...CROP, above, below }),
    });
    if (key.characters.length >= 42) leastPromise = Math.max(leastPromise, RIVAL_SHARE * best.rank);
  }
  return withoutCargo(found.sort((a, b) => a.depth - b.depth)).map(
    ({ characters, confirmable, crop }) => ({ characters, confirmable, crop }),
  );
}
