import { suggestFromText } from '@taxdocs/core/digits/index.js';
import { fitWithin } from './grey';
import { render, withJpeg } from './manipulate';

const LONGEST_SIDE = 3000;
const WIDEST_CROP = 900;

/** iOS ignores EXIF rotation, so each try is a copy that is already turned. */
const TURNS = [0, 90, 270, 180];

/** The recognizer tells no places, so the key is hemmed in: `[axis, share kept]` at each step. */
const NARROWING = [
  ['y', 0.5],
  ['y', 0.5],
  ['y', 0.5],
  ['x', 0.62],
  ['y', 0.5],
];

async function textOf(image) {
  // Loaded on first use: the package throws as it is imported into a build that lacks it.
  const { extractTextFromImage } = require('expo-text-extractor');
  return (await withJpeg(image, 0.92, file => extractTextFromImage(file.uri))).join('\n');
}

/** The first, middle and last part of an image along one axis. */
function partsOf({ width, height }, axis, share) {
  const size =
    axis === 'y'
      ? { width, height: Math.ceil(height * share) }
      : { width: Math.ceil(width * share), height };
  return [0, 0.5, 1].map(place => ({
    ...size,
    originX: Math.floor((width - size.width) * place),
    originY: Math.floor((height - size.height) * place),
  }));
}

async function partShowing(image, characters, [axis, share]) {
  // A near miss may come out a little differently each time, so its two ends are enough.
  const ends = [characters.slice(0, 8), characters.slice(-8)];
  for (const area of partsOf(image, axis, share)) {
    const part = await render(image, context => context.crop(area));
    const text = (await textOf(part)).toUpperCase().replace(/[^\dA-Z]/g, '');
    if (ends.every(end => text.includes(end))) return part;
    part.release();
  }
  return null;
}

/** The smallest part of the image in which the key is still read, as a data URL. */
async function cropOf(whole, characters, signal) {
  let image = await render(whole);
  for (const step of NARROWING) {
    const part = !signal?.aborted && (await partShowing(image, characters, step));
    if (!part) continue;
    image.release();
    image = part;
  }
  const small = await render(image, context => context.resize(fitWithin(image, WIDEST_CROP)));
  const base64 = await withJpeg(small, 0.6, file => file.base64());
  [image, small].forEach(each => each.release());
  return `data:image/jpeg;base64,${base64}`;
}

/**
 * The keys printed in a picture, as `{ characters, confirmable, crop }`, by the system's recognizer.
 * It rejects where that cannot run, as on an Android that has yet to fetch its model.
 */
export async function recognizeKeys({ uri }, { signal }) {
  const whole = await render(uri);
  const images = [];
  try {
    let best = { found: [] };
    for (const turn of TURNS) {
      const image = await render(whole, context =>
        context.resize(fitWithin(whole, LONGEST_SIDE)).rotate(turn),
      );
      images.push(image);
      const found = suggestFromText(await textOf(image));
      if (found[0]?.confirmable || (found.length && !best.image)) best = { image, found };
      else images.pop().release();
      if (found[0]?.confirmable || signal?.aborted) break;
    }
    const suggestions = [];
    for (const each of best.found) {
      suggestions.push({ ...each, crop: await cropOf(best.image, each.characters, signal) });
    }
    return suggestions;
  } finally {
    [whole, ...images].forEach(image => image.release());
  }
}
