import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { removeCertificates } from '../../authority/certificates/store.js';
import { dropTrialChecks } from '../../documents/dock/trial.js';
import { changeDocument } from '../../documents/records/records.js';
import { rereadDocument } from '../../documents/files/reread.js';
import { installationOf } from '../../base/installation.js';
import { SetupError } from '../../base/setupError.js';
import { assertStopped, withExistingDatabase } from './database.js';

const UNJUDGED = {
  status: 'pending',
  protocol: null,
  manifestation: 'none',
  disputed: false,
  lastConsultedAt: null,
  verdict: null,
  verdictAt: null,
  authorizedAt: null,
  authorityCode: null,
  authorityMessage: null,
  authorityDigest: null,
  notAParty: false,
  notServed: null,
  summarizedAt: null,
  cancelledAt: null,
  concludedElsewhere: false,
  consulting: false,
  waitingUntil: null,
};

const UNREAD = {
  issuerName: null,
  issueDate: null,
  totalCents: null,
  recipientName: null,
  recipientCnpj: null,
  purpose: null,
};

/** The authority never describes a consumer coupon: its date and total came from its QR code. */
const mayHoldInvention = ({ model, verdict, summarizedAt, xmlFileId }) =>
  !['65', '59'].includes(model) && Boolean(verdict || summarizedAt || xmlFileId);

/** An imported file that the authority later sent too counts as the authority's, but has a name. */
const reclaimImportedFiles = db =>
  db
    .updateTable('documentFiles')
    .set({ origin: 'imported' })
    .where('name', 'is not', null)
    .execute();

/** The keys that a trial's feed brought are fictitious too. One stays only for its users' work. */
const dropFeedDocuments = db =>
  db
    .deleteFrom('documents')
    .where('source', '=', 'feed')
    .where('arrivedAt', 'is', null)
    .where('dock', 'is', null)
    .where('id', 'not in', db.selectFrom('documentFiles').select('documentId'))
    .execute();

async function dropTrialRows(db) {
  const filesOf = comparison =>
    db.selectFrom('documentFiles').select('fileId').where('origin', comparison, 'imported');
  await db
    .deleteFrom('files')
    .where('id', 'in', filesOf('!='))
    .where('id', 'not in', filesOf('='))
    .execute();
  for (const table of ['documentFiles', 'events']) {
    await db.deleteFrom(table).where('origin', '!=', 'imported').execute();
  }
  for (const table of [
    'jobs',
    'pacingMarks',
    'feedCursors',
    'feeds',
    'feedGaps',
    'feedItems',
    'idempotentReplies',
    'documentLinks',
    'exports',
  ]) {
    await db.deleteFrom(table).execute();
  }
  await removeCertificates(db, { isTest: 1 });
  await db.updateTable('certificates').set({ acceptedAt: null }).execute();
  // The real feed clashes with other software that reads it, so it must be chosen anew.
  await db
    .updateTable('companies')
    .set({
      receiveAutomatically: 0,
      feedNotice: null,
      awareAutomatically: 0,
      awarenessOrderedBy: null,
    })
    .execute();
}

async function carryOver(db) {
  await reclaimImportedFiles(db);
  await dropTrialChecks(db);
  await dropTrialRows(db);
  await dropFeedDocuments(db);
  const documents = await db.selectFrom('documents').selectAll().execute();
  for (const document of documents) {
    const fields = { ...UNJUDGED, ...(mayHoldInvention(document) && UNREAD) };
    // That word would say that the real authority sent it.
    if (document.source === 'feed') fields.source = 'manual';
    await rereadDocument(db, await changeDocument(db, document, fields));
  }
  // A new identity keeps devices from replaying their trial work in production.
  await db
    .updateTable('installation')
    .set({ authority: 'production', databaseId: randomUUID(), epoch: randomUUID() })
    .execute();
  return documents.length;
}

/** Accounts, captured keys and imported files stay, as pending. All that the trial's authority said goes. */
export async function goLive(settings) {
  await assertStopped(settings);
  const count = await withExistingDatabase(settings, async db => {
    if ((await installationOf(db)).authority === 'production') {
      throw new SetupError('This database is in production already. Nothing changed.');
    }
    return db.transaction().execute(carryOver);
  });
  for (const name of ['sandbox.db', 'sandbox.db-journal']) {
    rmSync(path.join(settings.DATA_DIR, name), { force: true });
  }
  console.log(`The database is now in production. Documents kept, as pending: ${count}.`);
  console.log('Start the server with AUTHORITY=production and AUTHORITY_CA_FILE.');
}
