import { decodePixels, pixelsOf } from './decoder';
import { fitWithin, toGrey } from './grey';

/** Safari draws nothing on a canvas of more than 4096 by 4096. */
const LONGEST_SIDE = 4096;

/** Reads only the file's header, so that a huge picture is refused before it is decoded. */
export function measurePicture(file) {
  const image = new Image();
  return new Promise((resolve, reject) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = reject;
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function pixelsAt(file, scale) {
  const bitmap = await createImageBitmap(file);
  const scaled = { width: bitmap.width * scale, height: bitmap.height * scale };
  const { width, height } = fitWithin(scaled, LONGEST_SIDE);
  const pixels = pixelsOf(bitmap, width, height);
  bitmap.close();
  return pixels;
}

/** The texts that each attempt finds. A small print of a QR code often reads only once enlarged. */
export async function* systemReadings(file) {
  const { width, height } = await measurePicture(file);
  for (const scale of Math.max(width, height) > LONGEST_SIDE / 2 ? [1] : [1, 2]) {
    const codes = await decodePixels(await pixelsAt(file, scale), {
      tryDenoise: true,
      tryInvert: true,
    });
    yield codes.map(code => code.text);
  }
}

export const greyPicture = async file => toGrey(await pixelsAt(file, 1));

/** See pictures.js. A browser decodes quickly, so the one copy is the whole picture. */
export async function* greyCopies(file) {
  yield { load: () => greyPicture(file) };
}
