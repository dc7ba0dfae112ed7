import { Refusal } from '#core';
import { filesIn } from '../../formats/archives/unpack.js';
import { readFoundItems } from '../../formats/extraction/items.js';
import { readXmls } from './readXmls.js';

// The slow half of an import, done outside any transaction and off the event loop.

const MAIL_TASK = new URL('../../formats/archives/mail.js', import.meta.url);

/** About 50 ms of a worker's time. */
const BATCH = { files: 100, bytes: 512 * 1024 };

/** One item for each document in a PDF or picture, and for each run of pages that was not read. */
async function readPrinted({ reader, body, company }, { kind, bytes, name }) {
  const wanted = body.accessKeys?.split(',');
  const items = await readFoundItems(reader, bytes, { owner: company.id, name });
  const hasChoice = wanted && items.some(item => item.found);
  return items
    .filter(({ found }) => !hasChoice || wanted.includes(found?.accessKey))
    .map(item => ({ ...item, bytes, source: kind }));
}

async function readOther(call, file) {
  try {
    return file.refusal ? [file] : await readPrinted(call, file);
  } catch (error) {
    if (error instanceof Refusal) return [{ refusal: error }];
    throw error;
  }
}

const itemOf = ({ refusal, ...part }) =>
  refusal ? { refusal: new Refusal(refusal.code, refusal.details) } : { part };

const named = (items, { name }) => items.map(item => ({ ...item, name }));

async function readBatch(call, files) {
  const read = await readXmls(
    call,
    call.company.id,
    files.map(file => file.bytes),
  );
  return files.flatMap((file, i) => named(read[i].map(itemOf), file));
}

/**
 * The upload's contents in its own order, a list at a time. Each item has the `name` of its file,
 * and a `part` of an XML, a document `found` in a PDF or picture, or a `refusal`.
 */
export async function* readUpload(call) {
  const { file: upload, workers, company } = call;
  const attachmentsOf = bytes => workers.run(company.id, MAIL_TASK, bytes);
  let batch = [];
  let size = 0;
  for await (const file of filesIn(upload.originalname, upload.buffer, attachmentsOf)) {
    const isXml = file.kind === 'xml';
    if (isXml) {
      batch.push(file);
      size += file.bytes.length;
    }
    if (!isXml || batch.length >= BATCH.files || size >= BATCH.bytes) {
      yield readBatch(call, batch);
      [batch, size] = [[], 0];
    }
    if (!isXml) yield named(await readOther(call, file), file);
  }
  yield readBatch(call, batch);
}
