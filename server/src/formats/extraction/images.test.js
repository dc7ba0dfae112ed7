import sharp from 'sharp';
import { composeKey } from '#core';
import { photographBarcodes } from '../../../../testing/barcodePictures.js';
import { codeImage, imageOf } from '../../../../testing/samplePdfs.js';
import { createReader } from './index.js';

const reader = createReader();
afterAll(reader.close);

const KEY = composeKey({ number: 1501 });
const RECEIPT = composeKey({ number: 77, model: '65' });
const RECEIPT_QR = `https://example.com/nfce/qrcode?p=${RECEIPT}|2|1|1|9D6AB4765658166993902F7F7C26FCD0965E328F`;

const keysIn = async bytes => (await reader.extractKeys(await bytes)).map(found => found.accessKey);
const codeFor = bytes => keysIn(bytes).catch(refusal => refusal.code);
const photo = async (...codes) =>
  imageOf(await photographBarcodes(codes, { angle: 25, blur: 0.6, shadow: 0.6 }));

describe('the keys of an image', () => {
  test.each(['jpeg', 'png', 'webp', 'tiff', 'gif'])(
    'a tilted, shaded %s gives its key',
    async format => {
      const bytes = await (await photo(KEY)).toFormat(format).toBuffer();
      expect(await reader.extractKeys(bytes)).toEqual([
        { accessKey: KEY, pages: [0], ownForm: false },
      ]);
    },
  );

  test.each([
    [
      'turned and mirrored by its EXIF data',
      image => image.withMetadata({ orientation: 5 }).jpeg(),
    ],
    ['in CMYK', image => image.toColourspace('cmyk').jpeg()],
    ['with 16 bits a channel', image => image.toColourspace('rgb16').png()],
    ['of 20 megapixels', image => image.resize(5000, 4000, { fit: 'contain' }).jpeg()],
  ])('one %s gives the same key', async (_, save) => {
    expect(await keysIn(save(await photo(KEY)).toBuffer())).toEqual([KEY]);
  });

  test('black bars on a transparent ground are read', async () => {
    expect(await keysIn(codeImage('code128', KEY, { backgroundcolor: undefined }))).toEqual([KEY]);
  });

  test('each page of a scanner’s TIFF is read', async () => {
    const other = composeKey({ number: 2702 });
    const pages = await Promise.all([KEY, other].map(key => codeImage('code128', key)));
    const tiff = sharp(pages, { join: { animated: true } }).tiff({ compression: 'lzw' });
    expect(await keysIn(tiff.toBuffer())).toEqual([KEY, other]);
  });

  test('the two barcodes of a CF-e are joined', async () => {
    const coupon = composeKey({ model: '59', series: 900004019, number: 24 });
    expect(await keysIn((await photo(...coupon.match(/.{22}/g))).png().toBuffer())).toEqual([
      coupon,
    ]);
  });

  test('light codes on a dark ground are read', async () => {
    expect(await keysIn((await photo(KEY)).negate().png().toBuffer())).toEqual([KEY]);
    const qr = sharp(await codeImage('qrcode', RECEIPT_QR)).removeAlpha();
    expect(await keysIn(qr.negate().png().toBuffer())).toEqual([RECEIPT]);
  });

  test('a dim, blurred QR code is read', async () => {
    const qr = sharp(await codeImage('qrcode', RECEIPT_QR, { scale: 2 }));
    expect(await keysIn(qr.blur(2.2).linear(0.2, 30).png().toBuffer())).toEqual([RECEIPT]);
  });

  test('a QR code on curled paper is read', async () => {
    const flat = sharp(await codeImage('qrcode', RECEIPT_QR)).extractChannel(0);
    const { data, info } = await flat.raw().toBuffer({ resolveWithObject: true });
    const curled = data.map((_, i) => {
      const down = Math.floor(i / info.width) / info.height;
      return data[
        Math.floor((down + 0.22 * down * (1 - down)) * info.height) * info.width + (i % info.width)
      ];
    });
    expect(
      await keysIn(
        imageOf({ ...info, data: curled })
          .png()
          .toBuffer(),
      ),
    ).toEqual([RECEIPT]);
  });

  test('a barcode that holds no key gives none', async () => {
    expect(await codeFor(codeImage('code128', 'PARCEL 123456'))).toBe('no_key');
  });
});

describe('an image that cannot be read', () => {
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: '#fff' } });

  test('a cut one is broken', async () => {
    const jpeg = await (await photo(KEY)).jpeg().toBuffer();
    expect(await codeFor(jpeg.subarray(0, 60))).toBe('image_broken');
    expect(await codeFor(jpeg.subarray(0, 3000))).toBe('image_broken');
  });

  test('a HEIC photo is refused by name', async () => {
    const header = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
    expect(await codeFor(header)).toBe('image_heic');
  });

  test('one past 64 megapixels is refused', async () => {
    expect(await codeFor(blank(8000, 8100).png({ compressionLevel: 1 }).toBuffer())).toBe(
      'image_too_large',
    );
  });

  test.each([
    [1, 1],
    [20_000, 1],
    [1, 20_000],
  ])('one of %i by %i pixels has no key', async (width, height) => {
    expect(await codeFor(blank(width, height).png().toBuffer())).toBe('no_key');
  });

  test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg"/>'])(
    '%j is not an image',
    async text => {
      expect(await codeFor(Buffer.from(text))).toBe('unsupported_file');
    },
  );
});
