import { leavesKeyUnknown, pickKeys } from '#core';
import { loadPictureTools } from './pictureTools.js';

/** Lends `use` an image's `pageCount`, and the functions that `read` a page and `readAgain`. */
export async function withImage(bytes, use) {
  const { countImagePages, decodeImage, isBlank, scanHarder, scanPicture } =
    await loadPictureTools();

  async function read(index) {
    const picture = await decodeImage(bytes, index);
    const texts = await scanPicture(picture);
    const page = { role: 'picture', texts, verdict: pickKeys(texts) };
    if (page.verdict.ok) return [page];
    // A dim QR code has no sharper edges than a blank sheet, so it gets its second look.
    const isEmpty = leavesKeyUnknown(page.verdict) && isBlank(picture);
    return [
      {
        ...page,
        role: isEmpty ? 'blank' : 'picture',
        isDoubtful: true,
        image: !isEmpty && { bytes, index },
      },
    ];
  }

  async function readAgain(index, page) {
    const texts = [...page.texts, ...(await scanHarder(await decodeImage(bytes, index)))];
    return { ...page, texts, verdict: pickKeys(texts) };
  }

  return use({ pageCount: await countImagePages(bytes), read, readAgain });
}
