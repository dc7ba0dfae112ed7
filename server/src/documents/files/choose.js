import { examine } from '../../formats/model/signature.js';
import { readFile } from './store.js';

// Which of a document's files is printed and shared, and how far it can be trusted.

export const filesOf = (db, document) =>
  db
    .selectFrom('documentFiles')
    .selectAll()
    .where('documentId', '=', document.id)
    .orderBy('position')
    .execute();

/** A file that the authority sent later too keeps the name that it was imported under. */
export const wasImported = ({ origin, name }) => origin === 'imported' || Boolean(name);

/** A copy is examined once, the first time that there is a digest to compare it with. */
async function examined(db, copy) {
  if (copy.digest) return copy;
  const { digests, isSigned } = examine(await readFile(db, copy.fileId));
  const found = { digest: digests.join(' '), isSigned: Number(isSigned) };
  await db.updateTable('documentFiles').set(found).where('fileId', '=', copy.fileId).execute();
  return { ...copy, ...found };
}

const isTrue = (copy, { authorityDigest }) =>
  Boolean(copy.digest?.split(' ').includes(authorityDigest));

const hasFalseProtocol = (copy, { protocol }) =>
  Boolean(protocol && copy.protocol && copy.protocol !== protocol);

/** A matching digest shows that the content is true. It takes more to be the file that was issued. */
const isOriginal = (copy, document) =>
  isTrue(copy, document) && copy.isSigned && copy.protocol && copy.protocol === document.protocol;

/** Whether the authority has no better XML to give. */
export const holdsOriginal = async (db, document) =>
  (await filesOf(db, document)).some(
    file => file.kind === 'xml' && (file.origin !== 'imported' || isOriginal(file, document)),
  );

/** `{ copy, check, doubts }`, where `doubts` tells what is false in any imported copy. */
export async function chooseXml(db, files, document, hasPdf) {
  const copies = files.filter(file => file.kind === 'xml');
  const imported = [];
  for (const copy of copies.filter(({ origin }) => origin === 'imported')) {
    imported.push(document.authorityDigest ? await examined(db, copy) : copy);
  }
  imported.sort((a, b) => b.hasProtocol - a.hasProtocol);
  const matching = imported.filter(copy => isTrue(copy, document));
  const honest = matching.filter(copy => !hasFalseProtocol(copy, document));
  const differs = Boolean(document.authorityDigest) && matching.length < imported.length;
  const doubts = {
    importedCopyDiffers: differs || undefined,
    protocolDiffers: honest.length < matching.length || undefined,
  };

  const trusted =
    copies.find(copy => copy.origin === 'authority') ??
    honest.find(copy => isOriginal(copy, document)) ??
    honest[0];
  if (trusted) return { copy: trusted, check: 'verified', doubts };
  if (matching.length) return { copy: matching[0], check: 'unverified', doubts };
  if (imported.length) {
    return { copy: imported[0], check: differs ? 'mismatch' : 'unverified', doubts };
  }
  // What the sandbox invented never displaces a file of the user's.
  return hasPdf || !copies.length ? {} : { copy: copies[0], check: 'verified' };
}

const pageCount = file => JSON.parse(file.pages).length;

/** The PDFs that are the document's own form: the fullest first, then the newest. */
export const formsAmong = files =>
  files
    .filter(file => file.kind === 'pdf' && file.pages)
    .sort((a, b) => pageCount(b) - pageCount(a) || b.position - a.position);
