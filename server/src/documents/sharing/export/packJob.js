import { crc32, deflateRawSync } from 'node:zlib';
import print from '../printJob.js';

/** As core's `packFile`, by zlib, which is several times as quick. */
const pack = (bytes, compressed) => ({
  // A copy, since a slice would take the whole of zlib's buffer out of the worker.
  data: compressed ? new Uint8Array(deflateRawSync(bytes, { level: 1 })) : bytes,
  size: bytes.length,
  crc: crc32(bytes),
  compressed,
});

/** In a worker: makes each `{ job }` or `{ bytes, compressed }` ready for a ZIP. A failed job is null. */
export default async function packAll(items) {
  const packed = [];
  for (const { job, bytes, compressed } of items) {
    if (!job) packed.push(pack(bytes, compressed));
    else
      packed.push(
        await print(job).then(
          pdf => pack(pdf, false),
          () => null,
        ),
      );
  }
  return packed;
}
