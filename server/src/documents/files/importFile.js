import { isUtf8 } from 'node:buffer';
import { Refusal } from '#core';
import { kindOfFile } from '../../formats/extraction/fileKind.js';
import { decodeXml } from '../../formats/xml/tree.js';
import { attachFound, attachXml } from './attach.js';
import { readXml, splitLot } from '../../formats/model/readXml.js';
import { storeFile } from './store.js';
import { zipEntries } from '../../formats/archives/zip.js';

// Each commit waits for the disk, so a ZIP is saved in groups; small ones let other requests through.
const GROUP_FILES = 100;
const GROUP_BYTES = 8 * 1024 * 1024;

// Each try waits its turn at the reader, and a ZIP is too much to send again for one file.
const READER_TRIES = 5;

/** By content, since names and types are whatever the sender's software chose. */
function kindOf(bytes) {
  const head = bytes.subarray(0, 1024);
  if (head.toString('latin1', 0, 2) === 'PK') return 'zip';
  if (decodeXml(head).trimStart().startsWith('<')) return 'xml';
  return kindOfFile(bytes);
}

/** A refusal concerns one file, and the others go on. */
async function orRefused(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) return [{ refusal: error }];
    throw error;
  }
}

const isReaderBusy = ([item]) => item?.refusal?.code === 'reader_busy';

async function readXmlItems(bytes) {
  const xml = readXml(bytes);
  // Kept as it is, it would show garbled names and fail the authority's digest like a forgery.
  if (!isUtf8(bytes) && decodeXml(bytes).includes('\ufffd'))
    throw new Refusal('xml_wrong_encoding');
  if (xml.kind !== 'lot') return [{ bytes, xml }];
  return (
    await Promise.all(splitLot(bytes).map(part => orRefused(() => readXmlItems(part))))
  ).flat();
}

/** The slow part, done outside any transaction: one item for each document in the file. */
async function readItems({ reader, body }, bytes) {
  const kind = kindOf(bytes);
  if (kind === 'zip') throw new Refusal('zip_nested');
  if (kind === 'xml') return readXmlItems(bytes);
  const wanted = body.accessKeys?.split(',');
  const documents = await reader.extractKeys(bytes);
  return documents
    .filter(found => !wanted || wanted.includes(found.accessKey))
    .map(found => ({ bytes, found, source: kind }));
}

async function readZipEntry(call, entry, tries = READER_TRIES) {
  const items = await orRefused(async () => readItems(call, await entry.read()));
  return isReaderBusy(items) && tries > 1 ? readZipEntry(call, entry, tries - 1) : items;
}

/** A busy reader says nothing about the file, so the reply is the 503 that clients send again. */
async function readLoneFile(call) {
  const items = await orRefused(() => readItems(call, call.file.buffer));
  if (isReaderBusy(items)) throw items[0].refusal;
  return items;
}

async function saveItem(call, { name, refusal, bytes, xml, found, source }, pdfIds) {
  if (refusal) return { ...refusal.toJSON(), ok: false, file: name };
  const owner = { companyId: call.company.id, userId: call.user.id };
  if (source === 'pdf' && !pdfIds.has(bytes))
    pdfIds.set(bytes, await storeFile(call.db, owner.companyId, bytes));
  const { document, created } = xml
    ? await attachXml(call, { ...owner, bytes, xml, origin: 'imported' })
    : await attachFound(call, { ...owner, found, source, fileId: pdfIds.get(bytes) });
  if (created) await call.onCaptured(call, call.company, document);
  return {
    ok: true,
    id: document.id,
    accessKey: document.accessKey,
    created,
    kind: xml?.kind ?? 'document',
    file: name,
  };
}

const saveGroup = (call, items) =>
  call.db.transaction().execute(async db => {
    const results = [];
    const pdfIds = new Map();
    for (const item of items) results.push(await saveItem({ ...call, db }, item, pdfIds));
    return results;
  });

/**
 * Imports an XML, PDF, picture or ZIP of them, and gives an outcome for each document or file.
 * `call.onCaptured` runs for each new document, in the transaction that saves it.
 */
export async function importFile(call) {
  const { buffer, originalname } = call.file;
  const isZip = kindOf(buffer) === 'zip';
  const entries = isZip ? await zipEntries(buffer) : [{ name: originalname }];
  if (!entries.length) throw new Refusal('no_key');

  const results = [];
  let group = [];
  let groupBytes = 0;
  for (const entry of entries) {
    const items = await (isZip ? readZipEntry(call, entry) : readLoneFile(call));
    group.push(...items.map(item => ({ ...item, name: entry.name })));
    groupBytes += items[0]?.bytes?.length ?? 0;
    if (group.length >= GROUP_FILES || groupBytes >= GROUP_BYTES || entry === entries.at(-1)) {
      results.push(...(await saveGroup(call, group)));
      group = [];
      groupBytes = 0;
    }
  }
  return results;
}
