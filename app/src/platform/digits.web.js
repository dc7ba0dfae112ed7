import { recognizeWith, suggestKeys, TESSERACT_SETTINGS } from '@taxdocs/core/digits/index.js';
import { greyPicture } from './pictures';

const VENDOR = '/vendor/digits';

// Left alone, tesseract.js fetches its parts from a CDN. The service worker keeps them once used.
const OPTIONS = {
  workerPath: `${VENDOR}/worker.js`,
  corePath: `${VENDOR}/engine.js`,
  langPath: VENDOR,
  workerBlobURL: false,
  cacheMethod: 'none',
};

let loading = null;
let attempts = 0;

async function loadRecognizer() {
  // A browser remembers that a module failed, so each attempt has an address of its own.
  const { default: tesseract } = await import(
    /* @metro-ignore */ `${VENDOR}/tesseract.js?${attempts++}`
  );
  const worker = await new Promise((resolve, reject) => {
    // A model that fails to load is told only to the handler.
    const options = { ...OPTIONS, errorHandler: reject };
    tesseract
      .createWorker('eng', tesseract.OEM.LSTM_ONLY, options, TESSERACT_SETTINGS)
      .then(resolve, reject);
  });
  return recognizeWith(worker);
}

const prepareRecognizer = () =>
  (loading ??= loadRecognizer().catch(error => {
    loading = null;
    throw error;
  }));

function findLinesApart(picture) {
  const worker = new Worker('/lines.js', { type: 'module' });
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = reject;
    worker.postMessage(picture);
  }).finally(() => worker.terminate());
}

function dataUrlOf({ data, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pixels = new ImageData(width, height);
  pixels.data.forEach((_, at) => (pixels.data[at] = at % 4 === 3 ? 255 : data[at >> 2]));
  canvas.getContext('2d').putImageData(pixels, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.7);
}

/** See digits.js. */
export async function recognizeKeys(file, { signal }) {
  const picture = await greyPicture(file);
  const lines = await findLinesApart(picture);
  // A picture with no line like a key never loads the recognizer.
  const recognize = async (strip, how) => (await prepareRecognizer())(strip, how);
  const found = await suggestKeys(picture, lines, recognize, { signal });
  return found.map(each => ({ ...each, crop: dataUrlOf(each.crop) }));
}
