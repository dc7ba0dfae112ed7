import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';
import { Image } from 'react-native';
import { fitWithin, toGrey } from './grey';

const LONGEST_SIDE = 2200;

/** Decoding a whole JPEG would freeze the screen for seconds, so it is done this much at a time. */
const STRIP_ROWS = 96;

export const measurePicture = ({ uri }) => Image.getSize(uri);

/** Only QR codes on iOS, and a rejection on an Android without Play services. */
export async function* systemReadings({ uri }) {
  const codes = await scanFromURLAsync(uri, ['code128', 'qr']);
  yield codes.map(code => code.raw ?? code.data);
}

async function render(source, edit = () => {}) {
  const context = ImageManipulator.manipulate(source);
  try {
    edit(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function greyStrip(image, originY) {
  const height = Math.min(STRIP_ROWS, image.height - originY);
  const area = { originX: 0, originY, width: image.width, height };
  const strip = await render(image, context => context.crop(area));
  const { uri } = await strip.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  strip.release();
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return toGrey(decodeJpeg(bytes, { useTArray: true }));
}

/** The picture as one grey byte a pixel. It stops short once `signal` aborts. */
export async function greyPicture({ uri }, { onProgress, signal }) {
  const whole = await render(uri);
  const image = await render(whole, context => context.resize(fitWithin(whole, LONGEST_SIDE)));
  whole.release();
  try {
    const { width, height } = image;
    const data = new Uint8Array(width * height);
    for (let row = 0; row < height && !signal?.aborted; row += STRIP_ROWS) {
      data.set((await greyStrip(image, row)).data, row * width);
      onProgress(row / height);
    }
    return { data, width, height };
  } finally {
    image.release();
  }
}
