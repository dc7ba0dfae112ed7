import { LIMITS, pickKeys, readBarcodes, Refusal } from '@taxdocs/core';
import { greyPicture, measurePicture, systemReadings } from '../../platform/pictures';

const broken = () => {
  throw new Refusal('image_broken');
};

/** The scans in a picture, read on the device. Throws a Refusal that says why there are none. */
export async function readPicture(file, { onProgress, signal }) {
  const { width, height } = await measurePicture(file).catch(broken);
  if (width * height > LIMITS.imagePixels) throw new Refusal('image_too_large');

  const texts = [];
  try {
    for await (const found of systemReadings(file)) {
      texts.push(...found);
      if (pickKeys(texts).ok) break;
    }
  } catch {
    // The still reader does not need the system's decoder.
  }

  if (!pickKeys(texts).ok) {
    const half = start => ({ signal, onProgress: share => onProgress(start + share / 2) });
    const grey = await greyPicture(file, half(0)).catch(broken);
    texts.push(...(await readBarcodes(grey, half(0.5))));
  }

  const result = pickKeys(texts);
  if (!result.ok) throw new Refusal(result.code, result);
  return result.scans;
}
