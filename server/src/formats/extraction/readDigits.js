// The process that reads printed digits, one page for each message.
import { createRequire } from 'node:module';
import { createWorker, OEM } from 'tesseract.js';
import { findLines, recognizeWith, suggestKeys, TESSERACT_SETTINGS } from '#core/digits/index.js';
import { dataUrlOf, decodeImage } from './pictures.js';

// Left to itself, tesseract.js would download its model and keep it in the working folder.
const model = createRequire(import.meta.url).resolve('@tesseract.js-data/eng/package.json');
const OPTIONS = { langPath: model.replace('package.json', '4.0.0_best_int'), cacheMethod: 'none' };

let starting;

async function recognize(strip, how) {
  starting ??= createWorker('eng', OEM.LSTM_ONLY, OPTIONS, TESSERACT_SETTINGS);
  return recognizeWith(await starting)(strip, how);
}

/** The suggestions on one page of an image: `{ characters, confirmable, crop }`, the last a data URL. */
async function readDigits({ bytes, index }) {
  const picture = await decodeImage(bytes, index);
  const found = await suggestKeys(picture, findLines(picture), recognize);
  const withCrop = async each => ({ ...each, crop: await dataUrlOf(each.crop) });
  return Promise.all(found.map(withCrop));
}

process.on('message', image =>
  readDigits(image).then(
    suggestions => process.send({ suggestions }),
    error => process.send({ error }),
  ),
);
process.on('disconnect', () => process.exit());
