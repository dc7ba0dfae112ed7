import { strToU8, ZipDeflate, ZipPassThrough } from 'fflate';

// fflate compresses and checksums. The records are written here (APPNOTE 6.3, section 4.3), since
// its own archive has no ZIP64 and silently wraps round past 65,535 entries or 4 GB.

const MAX_16 = 0xffff;
const MAX_32 = 0xffffffff;
const VERSION = 20;
const VERSION_ZIP64 = 45;
const UTF8_NAMES = 0x800;

/** Little-endian numbers of the given widths in bytes, followed by byte arrays. */
function record(widths, numbers, ...tails) {
  const bytes = [];
  numbers.forEach((number, field) => {
    for (let byte = 0; byte < widths[field]; byte++, number = Math.floor(number / 256)) {
      bytes.push(number % 256);
    }
  });
  return joinBytes([bytes, ...tails]);
}

export function joinBytes(chunks) {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

function dosTime(date) {
  const day = (date.getFullYear() - 1980) * 512 + (date.getMonth() + 1) * 32 + date.getDate();
  return day * 65536 + date.getHours() * 2048 + date.getMinutes() * 32 + (date.getSeconds() >> 1);
}

function endRecords(count, size, start) {
  const end = record(
    [4, 4, 2, 2, 4, 4, 2],
    [
      0x06054b50,
      0,
      ...[count, count].map(n => Math.min(n, MAX_16)),
      size,
      Math.min(start, MAX_32),
      0,
    ],
  );
  if (count < MAX_16 && start < MAX_32) return end;
  const locator = record([4, 4, 8, 4], [0x07064b50, 0, start + size, 1]);
  return record(
    [4, 8, 2, 2, 8, 8, 8, 8, 8],
    [0x06064b50, 44, VERSION_ZIP64, VERSION_ZIP64, 0, count, count, size, start],
    locator,
    end,
  );
}

const [STORED, DEFLATED] = [0, 8];

/** A file as the ZIP holds it. `data` is `size` bytes deflated, or as they are if not `compressed`. */
export function packFile(content, compressed) {
  const packer = compressed ? new ZipDeflate('', { level: 1 }) : new ZipPassThrough('');
  const chunks = [];
  packer.ondata = (error, chunk) => chunks.push(chunk);
  packer.push(content, true);
  const data = chunks.length === 1 ? chunks[0] : joinBytes(chunks);
  return { data, size: content.length, crc: packer.crc >>> 0, compressed };
}

/** Writes a ZIP piece by piece, keeping only its directory. Each call gives the next chunks. */
export function createZipWriter(date) {
  const time = dosTime(date);
  const directory = [];
  let offset = 0;

  function add(path, { data, size, crc, compressed }) {
    const name = strToU8(path);
    const isFar = offset >= MAX_32;
    const version = isFar ? VERSION_ZIP64 : VERSION;
    const extra = isFar ? record([2, 2, 8], [1, 8, offset]) : [];
    const common = record(
      [2, 2, 2, 4, 4, 4, 4, 2],
      [
        version,
        UTF8_NAMES,
        compressed ? DEFLATED : STORED,
        time,
        crc,
        data.length,
        size,
        name.length,
      ],
    );
    const header = joinBytes([record([4], [0x04034b50]), common, [0, 0], name]);
    const place = record([2, 10, 4], [extra.length, 0, Math.min(offset, MAX_32)]);
    directory.push(record([4, 2], [0x02014b50, version], common, place, name, extra));
    offset += header.length + data.length;
    return [header, data];
  }

  function end() {
    const listing = joinBytes(directory);
    return [listing, endRecords(directory.length, listing.length, offset)];
  }

  return { add, end };
}
