import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes as readWithZxing } from 'zxing-wasm/reader';
import { pickKeys, readBarcodes } from '#core';
import { MOST_PIXELS, retouch } from './pictures.js';

// Left to itself, zxing-wasm would download its engine.
const engine = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(engine) } });

async function zxing({ data, width, height }, options) {
  // As a PGM file the pixels go in as they are; the other way in takes four bytes for each.
  const file = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
  const codes = await readWithZxing(file, { textMode: 'Plain', tryInvert: false, ...options });
  return codes.map(code => code.text);
}

/** The texts of the Code 128 barcodes and QR codes in a picture. */
export async function scanPicture(picture) {
  const stock = await zxing(picture, { formats: ['Code128', 'QRCode'] });
  return [...stock, ...(await readBarcodes(picture))];
}

const SECOND_LOOKS = [{ scale: 2, blur: 1 }];

/** Looks again for a QR code, in retouched copies, until one holds a key or time runs short. */
export async function scanHarder(picture, hasTime) {
  const texts = [];
  for (const { scale, blur } of SECOND_LOOKS) {
    if (!hasTime() || pickKeys(texts).ok) break;
    if (picture.data.length * scale * scale > MOST_PIXELS) continue;
    const width = Math.ceil(picture.width * scale);
    const copy = await retouch(picture, image => image.resize({ width }).blur(blur));
    texts.push(...(await zxing(copy, { formats: ['QRCode'] })));
  }
  return texts;
}
