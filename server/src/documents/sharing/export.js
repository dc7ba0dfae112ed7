import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { bundleFileName } from '#core';
import { createArchive } from '#core/bundles/archive.js';
import { pdfKindOf } from '../records/printed.js';
import { readFile } from '../files/store.js';
import { loggable } from '../../base/loggable.js';
import { drawPdf } from './pdf.js';

const PAGE = 100;

const holdsXml = ({ exists, selectFrom }) =>
  exists(
    selectFrom('documentFiles')
      .select('fileId')
      .whereRef('documentId', '=', 'documents.id')
      .where('kind', '!=', 'pdf'),
  );

/** A month's documents; or all of them, with the deleted ones whose XML the law still wants kept. */
export function exported(db, companyId, month) {
  const all = db.selectFrom('documents').where('companyId', '=', companyId);
  return month
    ? all.where('issueMonth', '=', month).where('deletedAt', 'is', null)
    : all.where(eb => eb.or([eb('deletedAt', 'is', null), holdsXml(eb)]));
}

export const exportName = ({ installation }, company, month) =>
  bundleFileName(company, month ?? 'completo', 'zip', installation.authority);

/** Each row with its stored XMLs, a page at a time, so that no query stays open between them. */
async function* documentsWithFiles(db, companyId, month) {
  for (let after = ''; ;) {
    const rows = await exported(db, companyId, month)
      .selectAll()
      .where('accessKey', '>', after)
      .orderBy('accessKey')
      .limit(PAGE)
      .execute();
    if (!rows.length) return;
    const files = await db
      .selectFrom('documentFiles')
      .select(['documentId', 'fileId', 'kind'])
      .where(
        'documentId',
        'in',
        rows.map(row => row.id),
      )
      .where('kind', '!=', 'pdf')
      .orderBy('position')
      .execute();
    for (const row of rows) yield [row, files.filter(file => file.documentId === row.id)];
    after = rows.at(-1).accessKey;
  }
}

/** One PDF that cannot be drawn must not cost the whole export. The index says that it is absent. */
function pdfIfAny(services, row) {
  if (row.deletedAt || !pdfKindOf(row)) return null;
  return drawPdf(services, row).catch(error => {
    services.log.error({ error: loggable(error) }, 'PDF left out of an export');
    return null;
  });
}

async function* archiveChunks(services, company, month) {
  const { db, clock, installation } = services;
  const { authority } = installation;
  const archive = createArchive({ authority, date: new Date(clock.now()), byMonth: !month });

  for await (const [row, files] of documentsWithFiles(db, company.id, month)) {
    const pdf = await pdfIfAny(services, row);
    const content = { pdf: pdf?.bytes, events: [], others: [] };
    for (const { fileId, kind } of files) {
      const bytes = await readFile(db, fileId);
      if (fileId === row.xmlFileId) content.xml = bytes;
      else content[kind === 'event' ? 'events' : 'others'].push(bytes);
    }
    const pdfKind = pdf?.pdfKind ?? pdfKindOf(row);
    const document = { ...row, pdfKind, hasXml: Boolean(row.xmlFileId) };
    const chunks = archive.add(document, content);
    if (chunks.length) yield Buffer.concat(chunks);
    // SQLite and the drawing are synchronous, so other requests get their turn here.
    await nextTurn();
  }
  yield* archive.end();
}

/** Streams the ZIP as fast as the client takes it. A failure cuts the reply, so it never looks whole. */
export async function sendExport(call, company, month) {
  call.response.attachment(exportName(call, company, month)).flushHeaders();
  await pipeline(archiveChunks(call, company, month), call.response).catch(error => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
