import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes as readWithZxing } from 'zxing-wasm/reader';
import { pickKeys, readBarcodes } from '#core';
import { invert, isLightOnDark, shrink, toPgm } from '#core/digits/index.js';
import { MOST_PIXELS, retouch } from './pictures.js';
import { CURLS, uncurl } from './uncurl.js';

// Left to itself, zxing-wasm would download its engine.
const engine = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(engine) } });

/** Retouches that bring out a QR code: for one that is small or blurred, dim, or grainy. */
const SECOND_LOOKS = [
  { scale: 2, change: image => image.sharpen({ sigma: 3, m1: 2, m2: 2 }) },
  { scale: 1, change: image => image.blur(0.8).normalise() },
  { scale: 2, change: image => image.blur(1.2) },
];

/** Enlarging more than this takes seconds, and a picture so big rarely lacks pixels. */
const MOST_ENLARGED = MOST_PIXELS / 1.5;
const MOST_UNCURLED = 2;

/** Other companies' files wait meanwhile. */
const SECOND_LOOKS_MS = 4000;

function zxing(picture, options) {
  // As a PGM file the pixels go in as they are; the other way in takes four bytes for each.
  return readWithZxing(toPgm(picture), {
    formats: ['QRCode'],
    textMode: 'Plain',
    tryInvert: false,
    ...options,
  });
}

const textsOf = codes => codes.filter(code => code.isValid).map(code => code.text);

/** The texts of the Code 128 barcodes and QR codes in a picture. */
export async function scanPicture(picture) {
  const own = await readBarcodes(picture);
  // zxing's search for bars is slow, and seldom adds to ours.
  const options = own.length ? { tryRotate: false } : { formats: ['Code128', 'QRCode'] };
  return [...own, ...textsOf(await zxing(picture, options))];
}

/** The picture up to twice as wide, or itself where there is little room for that. */
export function enlarge(picture) {
  const scale = Math.min(2, Math.sqrt(MOST_ENLARGED / picture.data.length));
  return scale < 1.2
    ? picture
    : retouch(picture, image => image.resize({ width: Math.floor(picture.width * scale) }));
}

async function* secondLooks(picture) {
  if (isLightOnDark(shrink(picture, 3))) yield invert(picture);
  for (const { scale, change } of SECOND_LOOKS) {
    if (scale > 1 && picture.data.length * scale * scale > MOST_ENLARGED) continue;
    yield await retouch(picture, image => change(image.resize({ width: picture.width * scale })));
  }
  const seen = await zxing(picture, { returnErrors: true });
  const unread = seen.filter(code => !code.isValid).slice(0, MOST_UNCURLED);
  for (const curl of CURLS)
    for (const { position } of unread) yield uncurl(picture, position, curl);
}

/** Looks again for a QR code, in altered copies, until one holds a key or time runs short. */
export async function scanHarder(picture) {
  const texts = [];
  const end = Date.now() + SECOND_LOOKS_MS;
  for await (const copy of secondLooks(picture)) {
    texts.push(...textsOf(await zxing(copy)));
    if (pickKeys(texts).ok || Date.now() > end) break;
  }
  return texts;
}
