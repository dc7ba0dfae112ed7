// How a phone gets grey pixels, when its image tools give only files and JavaScript decodes slowly.
import decodeJpeg from 'jpeg-js/lib/decoder';
import { fitWithin } from './grey';

const LONGEST_SIDE = 2200;

const SQUASH = 5;

/**
 * The copies to read a picture in. Bars lose nothing when squashed along their length, and a fifth
 * of the pixels decode five times as fast: first for bars that stand, then, `turned`, for those that
 * lie. The reader's tiles need some height, so each row is then repeated. The last is the whole picture.
 */
export function copiesOf(picture) {
  const { width, height } = fitWithin(picture, LONGEST_SIDE);
  return [
    { size: { width, height: Math.ceil(height / SQUASH) }, quality: 0.75, repeats: 2 },
    {
      size: { width: height, height: Math.ceil(width / SQUASH) },
      quality: 0.75,
      repeats: 2,
      turned: true,
    },
    { size: { width, height }, quality: 0.9, repeats: 1, isWhole: true },
  ];
}

/** One grey byte a pixel, with each row `repeats` times. A JPEG's first channel is its grey already. */
export function greyOfJpeg(bytes, repeats) {
  const options = { useTArray: true, colorTransform: false, formatAsRGBA: false };
  const { data: channels, width, height } = decodeJpeg(bytes, options);
  const data = new Uint8Array(width * height * repeats);
  for (let y = 0, from = 0; y < height; y++) {
    const first = y * repeats * width;
    for (let at = first, end = first + width; at < end; at++, from += 3) data[at] = channels[from];
    for (let copy = 1; copy < repeats; copy++)
      data.set(data.subarray(first, first + width), first + copy * width);
  }
  return { data, width, height: height * repeats };
}
