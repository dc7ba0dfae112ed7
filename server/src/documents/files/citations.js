// Both engines limit the values of one statement, and a CT-e may cite thousands of notes.
const AT_ONCE = 1000;

export async function addCitations(db, { id: documentId, companyId }, citedKeys) {
  for (let from = 0; from < citedKeys.length; from += AT_ONCE) {
    const keys = citedKeys.slice(from, from + AT_ONCE);
    await db
      .insertInto('citations')
      .values(keys.map(citedKey => ({ documentId, companyId, citedKey })))
      .execute();
  }
}

export const dropCitations = (db, document) =>
  db.deleteFrom('citations').where('documentId', '=', document.id).execute();

/** The keys of the company's documents that cite this one, such as the CT-e that carried it. */
export async function keysCiting(db, { companyId, accessKey }) {
  const rows = await db
    .selectFrom('citations')
    .innerJoin('documents', 'documents.id', 'citations.documentId')
    .select('documents.accessKey')
    .where('citations.companyId', '=', companyId)
    .where('citations.citedKey', '=', accessKey)
    .where('documents.deletedAt', 'is', null)
    .orderBy('documents.accessKey')
    .execute();
  return rows.map(row => row.accessKey);
}
