import { decodeProfile } from './decode.js';
import { createTiles, findPatches, measureTileRow, patchCovers, TILE_STEPS } from './locate.js';
import { straighten } from './straighten.js';

/** The picture is searched every pixel, then more coarsely for barcodes that were seen up close. */
const STEPS = [1, 2, 4, 8];
const PATCHES_PER_STEP = 8;

/** A patch is given up when its first bands show not even a few symbols in a row. */
const BANDS_ON_TRUST = 2;
const PROMISING_TRAIL = 6;

/** Beside a barcode that was read, a patch of less than this share of its promise is only print. */
const LEAST_SHARE = 0.15;

const WORK_BETWEEN_PAUSES_MS = 25;

/** Runs of slices to average and decode, as [first, last]. Wide ones beat noise, thin ones creases. */
// prettier-ignore
const BANDS = [
  [2, 3], [4, 5], [1, 3], [4, 6], [1, 2], [5, 6], [0, 3], [4, 7], [0, 1], [6, 7],
  [3, 3], [4, 4], [2, 2], [5, 5], [1, 1], [6, 6], [0, 0], [7, 7],
];

function averageBand(sliceAt, [first, last]) {
  const profile = sliceAt(first).slice();
  for (let slice = first + 1; slice <= last; slice++) {
    const shades = sliceAt(slice);
    for (let i = 0; i < profile.length; i++) profile[i] += shades[i];
  }
  return profile;
}

/** Bars that a screen or a fax snapped to whole pixels look right again once they are blurred. */
function soften(profile) {
  for (let pass = 0; pass < 4; pass++) {
    let previous = profile[0];
    for (let i = 1; i < profile.length - 1; i++) {
      const shade = profile[i];
      profile[i] = (previous + 2 * shade + profile[i + 1]) / 4;
      previous = shade;
    }
  }
}

/**
 * The checksum lets one misreading in 103 through, so a text counts only when two bands that share
 * no row of the picture both give it.
 */
function* readBands(sliceAt, softened, progress) {
  const sightings = [];
  const agreed = new Set();
  let longestTrail = 0;
  let upsideDown = false;
  for (const [tried, band] of BANDS.entries()) {
    if (tried === BANDS_ON_TRUST && !sightings.length && longestTrail < PROMISING_TRAIL) break;
    yield progress;
    const profile = averageBand(sliceAt, band);
    if (softened) soften(profile);
    let read = decodeProfile(upsideDown ? profile.reverse() : profile);
    if (!read.texts.length) {
      const turned = decodeProfile(profile.reverse());
      if (turned.texts.length) upsideDown = !upsideDown;
      if (turned.texts.length || turned.trail > read.trail) read = turned;
    }
    longestTrail = Math.max(longestTrail, read.trail);
    for (const text of read.texts) {
      const isApart = ([first, last]) => first > band[1] || last < band[0];
      if (sightings.some(other => other.text === text && isApart(other.band))) agreed.add(text);
      sightings.push({ text, band });
    }
    // A long trail beside a text that was read may be the other half of a CF-e key.
    if (read.trail >= PROMISING_TRAIL) continue;
    if (agreed.size && sightings.every(({ text }) => agreed.has(text))) break;
  }
  return [...agreed];
}

function* readSlices(sliceAt, patch, progress) {
  const texts = yield* readBands(sliceAt, false, progress);
  return texts.length || !patch.crisp ? texts : yield* readBands(sliceAt, true, progress);
}

/** Bars are half ink, so it is the margins round them that tip a slice towards light or dark. */
function isOnDark(shades) {
  const middle = shades.subarray(shades.length / 3, (2 * shades.length) / 3);
  const meanOf = values => values.reduce((sum, value) => sum + value) / values.length;
  return meanOf(shades) < 0.95 * meanOf(middle);
}

function inverted(shades) {
  const lightest = shades.reduce((most, shade) => Math.max(most, shade));
  return shades.map(shade => 1.15 * lightest - shade);
}

function* readPatch(picture, patch, progress) {
  const sliceAt = straighten(picture, patch);
  if (!sliceAt) return [];
  const texts = yield* readSlices(sliceAt, patch, progress);
  if (texts.length || !isOnDark(sliceAt(3))) return texts;
  return yield* readSlices(slice => inverted(sliceAt(slice)), patch, progress);
}

/** Adds what it reads to `texts`, and yields the share done wherever it can be paused. */
function* search(picture, texts) {
  const read = [];
  const steps = STEPS.filter(
    step => Math.max(picture.width, picture.height) > 5 * TILE_STEPS * step,
  );
  for (const [round, step] of steps.entries()) {
    // Each round takes about half as long as the one before.
    const progressAt = share => 1 - (2 - share) / 2 ** (round + 1);
    const tiles = createTiles(picture, step);
    for (let row = 0; row < tiles.rows; row++) {
      measureTileRow(picture, tiles, row);
      if (row % 8 === 7) yield progressAt(row / tiles.rows / 2);
    }
    const patches = findPatches(tiles).slice(0, PATCHES_PER_STEP);
    for (const [index, patch] of patches.entries()) {
      const isSpent = other =>
        patchCovers(other, patch) || patch.promise < LEAST_SHARE * other.promise;
      if (read.some(isSpent)) continue;
      const found = yield* readPatch(picture, patch, progressAt(0.5 + index / patches.length / 2));
      if (found.length) read.push(patch);
      found.forEach(text => texts.add(text));
    }
  }
}

const isWhole = ({ data, width, height }) =>
  Number.isInteger(width) &&
  Number.isInteger(height) &&
  height > 0 &&
  data?.length >= width * height;

/**
 * The texts of the Code 128 barcodes in a picture of one grey byte a pixel, each once.
 * It pauses often, so that a screen stays alive, and tells `onProgress` the share done, from 0 to 1.
 * Once `signal` aborts, it gives what it has read so far.
 */
export async function readBarcodes(picture, { onProgress, signal } = {}) {
  const texts = new Set();
  let resumed = Date.now();
  for (const progress of isWhole(picture) ? search(picture, texts) : []) {
    if (Date.now() - resumed >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(progress);
      await new Promise(resolve => setTimeout(resolve, 0));
      resumed = Date.now();
    }
    if (signal?.aborted) return [...texts];
  }
  onProgress?.(1);
  return [...texts];
}
