import { buffer } from 'node:stream/consumers';
import { crc32, inflateRawSync } from 'node:zlib';
import yauzl from 'yauzl';
import { isClutter, LIMITS, Refusal } from '#core';

const asBrokenZip = error => {
  throw error instanceof Refusal ? error : new Refusal('zip_broken');
};

const DEFLATE = 8;

/** Setting a stream up costs several times the unpacking of a note. A large file must not block. */
const SMALL_BYTES = 256 * 1024;

async function inflate(archive, zip, entry) {
  const { compressionMethod, compressedSize, uncompressedSize } = entry;
  const isSmall = Math.max(compressedSize, uncompressedSize) <= SMALL_BYTES;
  if (compressionMethod !== DEFLATE || entry.isEncrypted() || !isSmall) {
    return buffer(await zip.openReadStreamPromise(entry));
  }
  const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
  const packed = archive.subarray(fileDataStart, fileDataStart + compressedSize);
  return inflateRawSync(packed, { maxOutputLength: uncompressedSize || 1 });
}

async function unpack(archive, zip, entry) {
  if (entry.uncompressedSize > LIMITS.fileBytes) throw new Refusal('file_too_large');
  const bytes = await inflate(archive, zip, entry);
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
    .filter(entry => !isClutter(entry.fileName))
    .map(entry => ({
      name: entry.fileName,
      read: () => unpack(bytes, zip, entry).catch(asBrokenZip),
    }));
}

/**
 * The files of a ZIP as `{ name, read() }`, before unpacking any. They are added to `totals`, which
 * all the archives of one upload share, unless that would pass a limit.
 */
export const zipEntries = (bytes, totals) => list(bytes, totals).catch(asBrokenZip);
