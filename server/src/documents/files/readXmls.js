import { readXml } from '../../formats/model/readXml.js';

const TASK = new URL('../../formats/model/readTask.js', import.meta.url);

/** A note of some 40 items takes a millisecond, which is less than the trip to a worker. */
const QUICK_BYTES = 32 * 1024;

// A "docZip" may unpack to anything, and a zero byte means UTF-16, in which it would not be seen.
const isQuick = ([bytes, ...more]) =>
  !more.length && bytes.length <= QUICK_BYTES && !bytes.includes('docZip') && !bytes.includes(0);

/** The parts of each XML, read without holding the event loop. */
export async function readXmls({ workers }, companyId, files) {
  if (!files.length || isQuick(files)) return files.map(readXml);
  const read = await workers.run(companyId, TASK, files);
  return read.map((parts, i) => parts.map(part => ({ ...part, bytes: part.bytes ?? files[i] })));
}

export const documentAmong = (parts, accessKey) =>
  parts.find(part => part.kind === 'document' && part.accessKey === accessKey);
