import { blanksFilled, capturedDocument, Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { readXml } from '../../formats/model/readXml.js';
import {
  addDocument,
  captureDocument,
  lockDocument,
  recaptureDocument,
} from '../records/records.js';
import { planContent, refreshContent, saveContent } from './content.js';
import { storeFile } from './store.js';
import { addToTimeline, timelineFacts } from './timeline.js';

export { refreshContent };

export async function linkFile(db, document, link) {
  const position = db
    .selectFrom('documentFiles')
    .select(eb => eb.fn.countAll().as('count'))
    .where('documentId', '=', document.id);
  await db
    .insertInto('documentFiles')
    .values({ documentId: document.id, position, ...link, name: link.name?.slice(-200) })
    .onConflict(conflict =>
      // The authority vouches for a file that it sends, even if the user had it first.
      link.origin === 'authority'
        ? conflict.columns(['documentId', 'fileId']).doUpdateSet({ origin: 'authority' })
        : conflict.doNothing(),
    )
    .execute();
}

/** What a file's link keeps of the protocol that the file carries. */
export const protocolColumns = ({ ownProtocol = null }) => ({
  hasProtocol: Number(Boolean(ownProtocol)),
  protocol: ownProtocol,
});

/** Most XMLs bring a new document, whose row is then written once: its indexes make that the cost. */
async function addWithFile(call, capture, link, atHand) {
  const { db } = call;
  const draft = { ...capturedDocument(capture), companyId: capture.companyId };
  const { fields, content } = await planContent(db, draft, [link], atHand);
  const document = await addDocument(call, capture, fields);
  await linkFile(db, document, link);
  await saveContent(db, document, content, false);
  return { document, created: true };
}

async function documentFor(call, held, capture, origin) {
  if (!held) return { document: await addDocument(call, capture), created: true };
  // Only a user brings a deleted document back.
  if (origin !== 'imported') return { document: held, created: false };
  return recaptureDocument(call, held, capture);
}

/**
 * Keeps one part of an XML, a document or its events, capturing its key if need be. It never sets a
 * status: a file may be forged, or cancelled since. `origin` is imported, authority or sandbox.
 */
export async function attachPart(call, part, { companyId, userId, origin, source = 'xml', name }) {
  const { db, clock, company } = call;
  const capture = { companyId, userId, accessKey: part.accessKey, source };
  const held = await lockDocument(db, capture);
  const fileId = await storeFile(db, companyId, part.bytes);
  const isDocument = part.kind === 'document';
  const link = {
    fileId,
    kind: isDocument ? 'xml' : 'event',
    origin,
    name,
    ...protocolColumns(part),
  };
  const atHand = {
    read: new Map(isDocument ? [[fileId, part]] : []),
    cnpj: company?.id === companyId ? company.cnpj : undefined,
  };
  if (!held && !part.events.length) return addWithFile(call, capture, link, atHand);

  const { document, created } = await documentFor(call, held, capture, origin);
  await linkFile(db, document, link);
  await addToTimeline(db, document, part.events, { origin, now: isoTime(clock) });
  const fields = part.events.length ? await timelineFacts(db, document) : {};
  return { document: await refreshContent(db, document, { ...atHand, fields }), created };
}

/** The same for all of an XML, whose parts `xml` may be read already. Gives the first one's document. */
export async function attachXml(call, { bytes, xml = readXml(bytes), ...owner }) {
  const kept = [];
  for (const part of xml.filter(({ refusal }) => !refusal)) {
    kept.push(await attachPart(call, part, owner));
  }
  if (!kept.length) throw new Refusal(xml[0].refusal.code, xml[0].refusal.details);
  return kept[0];
}

/** Captures one document that was found in a PDF or picture. `fileId` is the PDF, kept with it. */
export async function attachFound(call, { fileId, name, found, ...capture }) {
  const { document, created } = await captureDocument(call, { ...found, ...capture });
  if (!fileId) return { document, created };
  await linkFile(call.db, document, {
    fileId,
    name,
    kind: 'pdf',
    origin: 'imported',
    pages: found.ownForm ? JSON.stringify(found.pages) : null,
    shown: JSON.stringify(blanksFilled({}, found)),
  });
  return { document: await refreshContent(call.db, document), created };
}
