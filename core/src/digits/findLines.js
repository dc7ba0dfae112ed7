// Finds the lines of print in a picture, and ranks them by how much they look like an access key.
// A browser's worker loads this folder's files as they are, so this one and its imports use no package.
import { findBlots, rubOutRules } from './glyphs.js';
import { inkOf, invert, isLightOnDark, shrink } from './ink.js';
import { level, skewOf } from './level.js';

/** An A4 sheet at 200 dpi, where the smallest digits that the manuals allow are 11 pixels high. */
const MOST_PIXELS = 4_200_000;
const LEAST_HEIGHT = 5;

/** No character is higher than this share of the picture's longer side, and no stroke longer. */
const MOST_HEIGHT = 1 / 16;

/** Lengths from here on are in heights of a line's characters. This one spans a monospaced space. */
const WIDEST_GAP = 2;
const KEY_LENGTHS = { least: 20, most: 58 };

/** From one group of four digits to the next. */
const GROUP_PITCHES = { least: 2, most: 5.4 };

const middleOf = values => values.sort((a, b) => a - b)[values.length >> 1];

/** Joins each glyph to the nearest chain on its left that it lines up with. */
function chain(glyphs) {
  const chains = [];
  let open = [];
  for (const glyph of glyphs.sort((a, b) => a.left - b.left)) {
    open = open.filter(
      ({ right, top, bottom }) => glyph.left - right <= WIDEST_GAP * (bottom - top),
    );
    let best = null;
    for (const each of open) {
      const shared = Math.min(each.bottom, glyph.bottom) - Math.max(each.top, glyph.top);
      const higher = Math.max(each.bottom - each.top, glyph.bottom - glyph.top);
      if (shared >= 0.62 * higher && !(best?.glyphs.length > each.glyphs.length)) best = each;
    }
    if (!best) {
      best = { ...glyph, glyphs: [] };
      chains.push(best);
      open.push(best);
    }
    best.glyphs.push(glyph);
    best.right = Math.max(best.right, glyph.right);
    // The band follows a line that bends, but not one odd glyph.
    best.top += (glyph.top - best.top) / 3;
    best.bottom += (glyph.bottom - best.bottom) / 3;
  }
  return chains;
}

/** The straight line through the middle of a chain: its row `at(x)`, and how `even` its glyphs are. */
function fit({ left, right, glyphs }) {
  const height = middleOf(glyphs.map(glyph => glyph.bottom - glyph.top));
  const usual = glyphs.filter(
    ({ top, bottom }) => Math.abs(bottom - top - height) <= 1 + height / 12,
  );
  const points = usual.map(glyph => [
    (glyph.left + glyph.right) / 2,
    (glyph.top + glyph.bottom) / 2,
  ]);
  const mean = of => points.reduce((sum, point) => sum + of(...point), 0) / points.length;
  const [x0, y0] = [mean(x => x), mean((_, y) => y)];
  const slope = mean((x, y) => (x - x0) * (y - y0)) / (mean(x => (x - x0) ** 2) + height ** 2);
  return {
    left,
    right,
    height,
    even: usual.length / glyphs.length,
    at: x => y0 + slope * (x - x0),
  };
}

/** Digits are all as wide as each other, so a key's ink repeats itself one group further on. */
function rhythmOf({ left, right, height, at }, inkAt) {
  const columns = new Float32Array(right - left);
  let mean = 0;
  for (let x = left; x < right; x++) {
    const top = Math.round(at(x) - height / 2);
    let count = 0;
    for (let y = top; y < top + height; y++) count += inkAt(x, y) ?? 0;
    mean += (columns[x - left] = Math.sqrt(count)) / columns.length;
  }
  const likeness = lag => {
    let sum = 0;
    for (let x = lag; x < columns.length; x++)
      sum += (columns[x] - mean) * (columns[x - lag] - mean);
    return sum / (columns.length - lag);
  };
  let best = 0;
  for (
    let lag = Math.round(GROUP_PITCHES.least * height);
    lag < GROUP_PITCHES.most * height;
    lag++
  ) {
    best = Math.max(best, likeness(lag));
  }
  return best / (likeness(0) || 1);
}

function promiseOf(line, inkAt) {
  const length = (line.right - line.left) / line.height;
  if (length < 0.7 * KEY_LENGTHS.least) return 0;
  const fits = length < KEY_LENGTHS.least ? 0.4 : length > KEY_LENGTHS.most ? 0.6 : 1;
  return fits * line.even * rhythmOf(line, inkAt);
}

/** The letters of a word stand closer than the rows of a table, which tells a page on its side. */
function closenessOf(chains) {
  let pairs = 0;
  for (const { glyphs } of chains) {
    for (let i = 1; i < glyphs.length; i++) {
      const { left, top, bottom } = glyphs[i];
      if (left - glyphs[i - 1].right < 0.3 * (bottom - top)) pairs++;
    }
  }
  return pairs;
}

function describeLines({ chains, inkAt, placeOf }) {
  const lines = chains
    .filter(({ left, right, top, bottom }) => right - left > 2.5 * (bottom - top))
    .map(fit)
    .sort((a, b) => a.at(a.left) - b.at(b.left));
  const amountOf = line => (line.right - line.left) / line.height;
  const whole = lines.reduce((sum, line) => sum + amountOf(line), 0);
  let before = 0;
  return lines.map(line => {
    const depth = (before + amountOf(line) / 2) / whole;
    before += amountOf(line);
    const [from, to] = [line.left, line.right].map(x => placeOf(x, line.at(x)));
    return { from, to, height: line.height, promise: promiseOf(line, inkAt), depth };
  });
}

/**
 * The lines of print, top first. Each runs `from` a point `to` another, is `height` pixels high, may
 * be `lightOnDark`, and has the share `depth` of the page's print above it. Its `promise` of being a
 * key is from 0 to 1. The page may be upside down.
 */
export function findLines(picture) {
  const factor = Math.ceil(Math.sqrt((picture.width * picture.height) / MOST_PIXELS));
  if (Math.min(picture.width, picture.height) < LEAST_HEIGHT * factor) return [];
  const small = shrink(picture, factor);
  const lightOnDark = isLightOnDark(small);
  const page = lightOnDark ? invert(small) : small;
  const slanted = inkOf(page);
  const levelled = level(page, skewOf(slanted));
  const ink = levelled.picture === page ? slanted : inkOf(levelled.picture);
  const mostHeight = MOST_HEIGHT * Math.max(page.width, page.height);
  rubOutRules(ink, mostHeight);

  const blots = findBlots(ink);
  const inkAt = (x, y) => ink.data[y * ink.width + x];
  function placeOf(across, down) {
    const { x, y } = levelled.placeOf(across, down);
    return { x: x * factor, y: y * factor };
  }
  const chainsOf = boxes =>
    chain(
      boxes.filter(({ top, bottom }) => bottom - top >= LEAST_HEIGHT && bottom - top <= mostHeight),
    );
  const upright = { chains: chainsOf(blots), inkAt, placeOf };
  const onItsSide = {
    chains: chainsOf(
      blots.map(({ left, right, top, bottom }) => ({
        left: top,
        right: bottom,
        top: ink.width - right,
        bottom: ink.width - left,
      })),
    ),
    inkAt: (x, y) => inkAt(ink.width - 1 - y, x),
    placeOf: (x, y) => placeOf(ink.width - y, x),
  };
  const view = closenessOf(onItsSide.chains) > closenessOf(upright.chains) ? onItsSide : upright;
  return describeLines(view).map(line => ({ ...line, height: line.height * factor, lightOnDark }));
}
