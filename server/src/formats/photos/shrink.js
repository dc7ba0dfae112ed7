import { LIMITS, Refusal } from '#core';
import { kindOfFile } from '../extraction/fileKind.js';

const unreadable = () => {
  throw new Refusal('photo_unreadable');
};

/** An upright JPEG of at most `side` pixels each way, without the place where it was taken. */
export async function shrinkPhoto(bytes, side) {
  if (kindOfFile(bytes) !== 'image') unreadable();
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > LIMITS.imagePixels) throw new Refusal('image_too_large');
  const { data, info } = await image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .jpeg({ quality: 75 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { jpeg: data, width: info.width, height: info.height };
}
