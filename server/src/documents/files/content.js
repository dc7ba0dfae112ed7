import { changeDocument } from '../records/records.js';
import { digestsOf } from '../../formats/model/digest.js';
import { readXml } from '../../formats/model/readXml.js';
import { readFile } from './store.js';

/** A copy's digests are worked out once, the first time that there is one to compare them with. */
async function matchesDigest(db, copy, authorityDigest) {
  let { digest } = copy;
  if (!digest) {
    digest = digestsOf(await readFile(db, copy.fileId)).join(' ');
    await db
      .updateTable('documentFiles')
      .set({ digest })
      .where('fileId', '=', copy.fileId)
      .execute();
  }
  return digest.split(' ').includes(authorityDigest);
}

/** The XML that is printed, how far it can be trusted, and whether an imported copy is false. */
async function chooseXml(db, copies, { authorityDigest }, hasPdf) {
  const imported = copies
    .filter(copy => copy.origin === 'imported')
    .sort((a, b) => b.hasProtocol - a.hasProtocol);
  const matching = [];
  for (const copy of authorityDigest ? imported : []) {
    if (await matchesDigest(db, copy, authorityDigest)) matching.push(copy);
  }
  const differs = Boolean(authorityDigest) && matching.length < imported.length;

  const trusted = copies.find(copy => copy.origin === 'authority') ?? matching[0];
  if (trusted) return { copy: trusted, check: 'verified', differs };
  if (imported.length)
    return { copy: imported[0], check: differs ? 'mismatch' : 'unverified', differs };
  // What the sandbox invented never displaces a file of the user's.
  return hasPdf || !copies.length ? {} : { copy: copies[0], check: 'verified' };
}

/**
 * Decides which of the document's files is printed, and fills its record from that one.
 * `fresh` is `{ fileId, xml }` for a file that was just read, to spare reading it again.
 */
export async function refreshContent(db, document, fresh) {
  const files = await db
    .selectFrom('documentFiles')
    .selectAll()
    .where('documentId', '=', document.id)
    .orderBy('position')
    .execute();
  const pdf = files.find(file => file.kind === 'pdf' && file.pages);
  const { copy, check, differs } = await chooseXml(
    db,
    files.filter(file => file.kind === 'xml'),
    document,
    Boolean(pdf),
  );
  const choice = {
    xmlFileId: copy?.fileId ?? null,
    xmlCheck: check ?? null,
    pdfFileId: pdf?.fileId ?? null,
    pdfPages: pdf?.pages ?? null,
  };
  if (!copy) return changeDocument(db, document, { ...choice, details: null });

  const { fields, details } =
    copy.fileId === fresh?.fileId ? fresh.xml : readXml(await readFile(db, copy.fileId));
  // A false copy fills only blanks, so that it cannot displace what the authority said.
  const known = Object.entries(fields).filter(
    ([name, value]) => value !== null && (check !== 'mismatch' || document[name] === null),
  );
  return changeDocument(db, document, {
    ...choice,
    ...Object.fromEntries(known),
    details: JSON.stringify({ ...details, ...(differs && { importedCopyDiffers: true }) }),
  });
}
