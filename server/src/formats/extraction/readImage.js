import { pickKeys } from '#core';
import { gatherDocuments } from './gatherDocuments.js';

export async function readImage(bytes, hasTime) {
  // Loaded on demand, so that a worker that meets only text PDFs stays small.
  const { countImagePages, decodeImage } = await import('./pictures.js');
  const { scanHarder, scanPicture } = await import('./scanPicture.js');
  const pages = [];
  for (let page = 0, count = await countImagePages(bytes); page < count; page++) {
    const picture = await decodeImage(bytes, page);
    const texts = await scanPicture(picture);
    if (!pickKeys(texts).ok) texts.push(...(await scanHarder(picture, hasTime)));
    pages.push({ verdict: pickKeys(texts), role: 'picture' });
  }
  return gatherDocuments(pages);
}
