import { scanFromURLAsync } from 'expo-camera';
import { Image } from 'react-native';
import { copiesOf, greyOfJpeg } from './jpeg';
import { render, withJpeg } from './manipulate';

/** Decoding a whole JPEG would freeze the screen for seconds, so it is done this much at a time. */
const STRIP_ROWS = 96;

export const measurePicture = ({ uri }) => Image.getSize(uri);

/** Only QR codes on iOS, and a rejection on an Android without Play services. */
export async function* systemReadings({ uri }) {
  const codes = await scanFromURLAsync(uri, ['code128', 'qr']);
  yield codes.map(code => code.raw ?? code.data);
}

async function greyOf(image, { quality, repeats }, signal) {
  const { width, height } = image;
  const data = new Uint8Array(width * height * repeats);
  for (let originY = 0; originY < height && !signal?.aborted; originY += STRIP_ROWS) {
    const area = { originX: 0, originY, width, height: Math.min(STRIP_ROWS, height - originY) };
    const strip = await render(image, context => context.crop(area));
    const bytes = await withJpeg(strip, quality, file => file.bytes()).finally(() =>
      strip.release(),
    );
    data.set(greyOfJpeg(bytes, repeats).data, originY * repeats * width);
  }
  return { data, width, height: height * repeats };
}

/**
 * Copies of the picture for the still reader, the quickest first, as `{ load, isLastResort }`.
 * `load()` gives one grey byte a pixel, and stops short once `signal` aborts.
 */
export async function* greyCopies({ uri }, { signal }) {
  const whole = await render(uri);
  try {
    for (const { size, turned, isWhole, ...how } of copiesOf(whole)) {
      const load = async () => {
        const image = await render(whole, context =>
          (turned ? context.rotate(90) : context).resize(size),
        );
        return greyOf(image, how, signal).finally(() => image.release());
      };
      yield { load, isLastResort: isWhole };
    }
  } finally {
    whole.release();
  }
}
