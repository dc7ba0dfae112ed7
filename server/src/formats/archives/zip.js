import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { LIMITS, Refusal } from '#core';

/** Folders, and the files that macOS and Windows slip into an archive. */
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.[^./]|Thumbs\.db$|desktop\.ini$)/i;

const asBrokenZip = error => {
  throw error instanceof Refusal ? error : new Refusal('zip_broken');
};

async function unpack(zip, entry) {
  if (entry.uncompressedSize > LIMITS.fileBytes) throw new Refusal('file_too_large');
  const bytes = await buffer(await zip.openReadStreamPromise(entry));
  if (crc32(bytes) !== entry.crc32) throw new Refusal('zip_broken');
  return bytes;
}

async function list(bytes, totals) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (totals.entries + zip.entryCount > LIMITS.zipEntries) throw new Refusal('zip_too_many');
  const entries = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  const unpackedSize = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (totals.bytes + unpackedSize > LIMITS.zipBytes) throw new Refusal('zip_too_large');
  totals.entries += entries.length;
  totals.bytes += unpackedSize;
  return entries
    .filter(entry => !CLUTTER.test(entry.fileName))
    .map(entry => ({ name: entry.fileName, read: () => unpack(zip, entry).catch(asBrokenZip) }));
}

/**
 * The files of a ZIP as `{ name, read() }`, before unpacking any. They are added to `totals`, which
 * all the archives of one upload share, unless that would pass a limit.
 */
export const zipEntries = (bytes, totals) => list(bytes, totals).catch(asBrokenZip);
