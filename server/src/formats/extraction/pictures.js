// A picture is `{ data, width, height }`, one grey byte a pixel.
import sharp from 'sharp';
import { LIMITS, Refusal } from '#core';

sharp.cache(false);
sharp.concurrency(1);

/** An A4 sheet at 300 dpi. More pixels take memory and time, and show no more bars. */
export const MOST_PIXELS = 9_000_000;

async function toPicture(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const broken = () => {
  throw new Refusal('image_broken');
};

/** How many pages an image file has: more than one only for a TIFF from a scanner. */
export async function countImagePages(bytes) {
  const { format, pages = 1 } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(broken);
  if (format === 'tiff' && pages > LIMITS.pdfPages) throw new Refusal('image_too_long');
  return format === 'tiff' ? pages : 1;
}

export async function decodeImage(bytes, page = 0) {
  // Phones and scanners write JPEGs with harmless faults, which sharp would refuse by default.
  const image = sharp(bytes, { page, limitInputPixels: false, failOn: 'error' });
  const { width, height } = (await image.metadata().catch(broken)).autoOrient;
  if (width * height > LIMITS.imagePixels) throw new Refusal('image_too_large');
  const scale = Math.sqrt(MOST_PIXELS / (width * height));
  if (scale < 1) image.resize({ width: Math.ceil(width * scale) });
  return toPicture(image.autoOrient().flatten({ background: '#fff' })).catch(broken);
}

/** The picture after `change`, a function that adds steps to a sharp pipeline. */
export const retouch = ({ data, width, height }, change) =>
  toPicture(change(sharp(data, { raw: { width, height, channels: 1 } })));
