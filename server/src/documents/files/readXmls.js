import { readXml } from '../../formats/model/readXml.js';

const TASK = new URL('../../formats/model/readTask.js', import.meta.url);

/** Some 10 ms of work, which is less than a worker takes to start. */
const QUICK_BYTES = 256 * 1024;

/** Naming a file's encoding costs as much as parsing this many bytes, however short the file. */
const BYTES_A_FILE = 16 * 1024;

// A "docZip" may unpack to anything, and a zero byte means UTF-16, in which it would not be seen.
const isQuick = files =>
  files.reduce((sum, bytes) => sum + bytes.length + BYTES_A_FILE, 0) <= QUICK_BYTES &&
  !files.some(bytes => bytes.includes('docZip') || bytes.includes(0));

/** The parts of each XML, read without holding the event loop. */
export async function readXmls({ workers }, companyId, files) {
  if (isQuick(files)) return files.map(readXml);
  const read = await workers.run(companyId, TASK, files);
  return read.map((parts, i) => parts.map(part => ({ ...part, bytes: part.bytes ?? files[i] })));
}

export const documentAmong = (parts, accessKey) =>
  parts.find(part => part.kind === 'document' && part.accessKey === accessKey);
