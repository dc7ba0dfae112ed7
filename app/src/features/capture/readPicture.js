import { LIMITS, pickKeys, readBarcodes, Refusal } from '@taxdocs/core';
import pLimit from 'p-limit';
import { recognizeKeys } from '../../platform/digits';
import { greyCopies, measurePicture, systemReadings } from '../../platform/pictures';

const broken = () => {
  throw new Refusal('image_broken');
};

async function readCodes(file, { onProgress, signal, firstOnly }) {
  const texts = [];
  const hasKey = () => pickKeys(texts).ok;
  try {
    for await (const found of systemReadings(file)) {
      texts.push(...found);
      if (hasKey()) break;
    }
  } catch {
    // The still reader does not need the system's decoder.
  }

  // The system may have read one paper of two, as when it reads QR codes alone.
  let left = 1;
  for await (const { load, isLastResort } of greyCopies(file, { signal })) {
    if (signal?.aborted || (hasKey() && (firstOnly || isLastResort))) break;
    left /= 2;
    onProgress(1 - left * 1.5);
    texts.push(...(await readBarcodes(await load(), { signal })));
    onProgress(1 - left);
  }
  return texts;
}

/**
 * pickKeys' verdict on all the codes in a picture, read on the device; with `firstOnly`, on those
 * found by the time one gave a key. It throws a Refusal for a picture that cannot be opened.
 */
export async function readPicture(file, options) {
  const { width, height } = await measurePicture(file).catch(broken);
  if (width * height > LIMITS.imagePixels) throw new Refusal('image_too_large');
  return pickKeys(await readCodes(file, options).catch(broken));
}

/** The recognizer takes one picture at a time, and no barcode waits in this queue. */
const inTurn = pLimit(1);

/**
 * A picture's refusal with the `suggestions` that its printed digits give, or with `digitsUnread`
 * where the recognizer could not run.
 */
export const withPrintedDigits = (refusal, file, options) =>
  inTurn(() => recognizeKeys(file, options)).then(
    suggestions => (suggestions.length ? { ...refusal, suggestions } : refusal),
    () => ({ ...refusal, digitsUnread: true }),
  );
