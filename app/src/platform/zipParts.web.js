import { isClutter, LIMITS } from '@taxdocs/core';
import { createZipWriter, packFile } from '@taxdocs/core/bundles/zipWriter.js';
import { inflateSync } from 'fflate';

// An entry is `{ path, size, packedSize, read() }`, and reads as the ZIP writer takes it. A ZIP's
// entries are copied still compressed and with their checksums, so the server finds any damage.

/** Well within a request's limits, since an email among the entries adds its attachments. */
const PART = { count: 1000, packedSize: LIMITS.fileBytes * 0.8, size: LIMITS.zipBytes * 0.4 };
/** Not bundled, since Metro would put most of it in the chunk that every page loads. */
const ZIP_READER = '/vendor/zip/zip.js';
const WINDOW_BYTES = 2 ** 20;
const [STORED, DEFLATED] = [0, 8];

const sum = (entries, field) => entries.reduce((total, entry) => total + entry[field], 0);

/** Reads ranges of a blob from a window that moves on: a browser takes a millisecond over any read. */
function rangesOf(blob) {
  let [start, held] = [0, new Uint8Array()];
  return async (from, length) => {
    if (from < start || from + length > start + held.length) {
      const slice = blob.slice(from, from + Math.max(length, WINDOW_BYTES));
      [start, held] = [from, new Uint8Array(await slice.arrayBuffer())];
    }
    if (from + length > start + held.length) throw new Error('This ZIP is cut off');
    return held.slice(from - start, from - start + length);
  };
}

/** An entry's bytes follow its local header (APPNOTE 6.3, section 4.3.7). zip.js would set up a stream for each. */
async function packedBytes(range, { offset, compressedSize }) {
  const header = new DataView((await range(offset, 30)).buffer);
  return range(
    offset + 30 + header.getUint16(26, true) + header.getUint16(28, true),
    compressedSize,
  );
}

async function entriesOf(blob, folder = '') {
  const { BlobReader, ZipReader } = await import(/* @metro-ignore */ ZIP_READER);
  const range = rangesOf(blob);
  const listed = await new ZipReader(new BlobReader(blob)).getEntries();
  const canBeCopied = each =>
    !each.encrypted && [STORED, DEFLATED].includes(each.compressionMethod);
  // Entries that share their bytes could fill the disk with parts.
  if (!listed.every(canBeCopied) || sum(listed, 'compressedSize') > blob.size)
    throw new Error('This ZIP cannot be split');
  return listed.map(entry => ({
    path: folder + entry.filename,
    size: entry.uncompressedSize,
    packedSize: entry.compressedSize,
    read: async () => ({
      data: await packedBytes(range, entry),
      size: entry.uncompressedSize,
      crc: entry.signature,
      compressed: entry.compressionMethod === DEFLATED,
    }),
  }));
}

async function innerEntries(entry) {
  const { data, size, compressed } = await entry.read();
  const bytes = compressed ? inflateSync(data, { out: new Uint8Array(size) }) : data;
  return entriesOf(new Blob([bytes]), `${entry.path}/`);
}

/** A ZIP inside counts towards the same limits, so its entries take its place. */
async function flattened(entries) {
  const groups = [];
  for (const entry of entries) {
    const isZip = /\.zip$/i.test(entry.path) && entry.size <= LIMITS.zipBytes;
    groups.push(isZip ? await innerEntries(entry).catch(() => entry) : entry);
  }
  return groups.flat();
}

function inGroups(entries) {
  const groups = [];
  let room;
  for (const entry of entries) {
    const needs = {
      count: 1,
      size: entry.size,
      packedSize: entry.packedSize + 2 * entry.path.length,
    };
    if (!room || Object.keys(PART).some(measure => needs[measure] > room[measure])) {
      groups.push([]);
      room = { ...PART };
    }
    groups.at(-1).push(entry);
    for (const measure of Object.keys(PART)) room[measure] -= needs[measure];
  }
  return groups;
}

async function pack(entries, onProgress) {
  const parts = [];
  let done = 0;
  for (const group of inGroups(entries)) {
    const writer = createZipWriter(new Date());
    const chunks = [];
    for (const entry of group) {
      chunks.push(...writer.add(entry.path, await entry.read()));
      if (done++ % 100 === 0) onProgress(done / entries.length);
    }
    parts.push(new Blob([...chunks, ...writer.end()]));
  }
  return parts;
}

/** Files as ZIPs that a request each can take. */
export const packFiles = (files, onProgress) =>
  pack(
    files.map(file => ({
      path: file.name,
      size: file.size,
      packedSize: file.size,
      read: async () => packFile(new Uint8Array(await file.arrayBuffer()), true),
    })),
    onProgress,
  );

/**
 * Null if one request takes the ZIP. Otherwise its `parts`, and the paths of the entries that are
 * `tooLarge` for any request.
 */
export async function splitZip(file, onProgress) {
  const outer = await entriesOf(file);
  const flat = await flattened(outer);
  const counted = [...new Set([...outer, ...flat])];
  const fits =
    file.size <= LIMITS.fileBytes &&
    counted.length <= LIMITS.zipEntries &&
    sum(counted, 'size') <= LIMITS.zipBytes;
  if (fits) return null;

  const entries = flat.filter(({ path }) => !isClutter(path));
  const sendable = entries.filter(({ size }) => size <= LIMITS.fileBytes);
  if (!sendable.length) return null;
  const tooLarge = entries.filter(({ size }) => size > LIMITS.fileBytes).map(({ path }) => path);
  return { parts: await pack(sendable, onProgress), tooLarge };
}
