import { flagsOf } from '#core';
import { attachFound, attachPart } from './attach.js';
import { readUpload } from './readUpload.js';
import { storeFile } from './store.js';

/** A PDF of many documents is stored once. */
async function pdfIdOf({ db, company, pdfIds }, { source, bytes }) {
  if (source !== 'pdf') return undefined;
  if (!pdfIds.has(bytes)) pdfIds.set(bytes, await storeFile(db, company.id, bytes));
  return pdfIds.get(bytes);
}

async function saveItem(call, item) {
  const { name, refusal, part, found, source } = item;
  if (refusal) return { ...refusal.toJSON(), ok: false, file: name };
  const owner = { companyId: call.company.id, userId: call.user.id, name };
  const { document, created } = part
    ? await attachPart(call, part, { ...owner, origin: 'imported' })
    : await attachFound(call, { ...owner, found, source, fileId: await pdfIdOf(call, item) });
  await call.onImported(call, call.company, document, created);
  return {
    ok: true,
    id: document.id,
    accessKey: document.accessKey,
    created,
    kind: part?.kind ?? 'document',
    file: name,
    ...(found && { pages: found.pages?.map(page => page + 1), skipped: found.skipped }),
    status: document.status,
    verdict: document.verdict,
    purpose: document.purpose,
    flags: flagsOf(document, call.clock.now()),
  };
}

/** One item is no more work than any other request, and need not wait for a turn. */
function saveItems(call, items, isFirst) {
  const save = (db, item) => saveItem({ ...call, db }, item);
  if (!isFirst || items.length !== 1) return call.turns.writeEach(call.company.id, items, save);
  return call.db.transaction().execute(async db => [await save(db, items[0])]);
}

/** A later file may have cancelled what an earlier one brought. */
function withLastStanding(results) {
  const last = new Map(results.map(result => [result.id, result]));
  return results.map(result => {
    const { status, verdict, purpose, flags } = last.get(result.id);
    return result.ok ? { ...result, status, verdict, purpose, flags } : result;
  });
}

/**
 * Imports an XML, PDF, picture, email or ZIP, and gives an outcome for each document or file.
 * `call.onImported` runs for each document, in the transaction that saves it.
 */
export async function importFile(request) {
  const call = { ...request, pdfIds: new WeakMap() };
  const reading = readUpload(call);
  const results = [];
  let next = await reading.next();
  while (!next.done) {
    // The next files are read while these are written.
    const saving = saveItems(call, next.value, !results.length);
    const [saved, following] = await Promise.allSettled([saving, reading.next()]);
    const failed = [saved, following].find(({ status }) => status === 'rejected');
    if (failed) throw failed.reason;
    results.push(...saved.value);
    next = following.value;
  }
  return withLastStanding(results);
}
