import { blanksFilled, linesOf } from '#core';
import { readXml } from '../../formats/model/readXml.js';
import { fitsItsForm } from '../../formats/printing/index.js';
import { saveLines } from '../listing/indexing.js';
import { changeDocument } from '../records/records.js';
import { chooseXml, filesOf, formsAmong, wasImported } from './choose.js';
import { addCitations, dropCitations, keysCiting } from './citations.js';
import { documentAmong, readXmls } from './readXmls.js';
import { readFile } from './store.js';

const NO_CONTENT = {
  items: [],
  volumes: null,
  orderNumbers: [],
  instalments: [],
  citedKeys: [],
  notes: null,
};

/**
 * Writes all that is kept beside a document from what is inside it. This runs whenever its XML has
 * been chosen or read again. `replaces` says that an earlier content was written.
 */
export async function saveContent(db, document, content, replaces) {
  if (replaces) await dropCitations(db, document);
  await addCitations(db, document, content.citedKeys);
  const lines = linesOf(content);
  if (replaces || lines.length) await saveLines(db, document, lines);
}

async function cnpjOf(db, { companyId }) {
  const company = db.selectFrom('companies').select('cnpj').where('id', '=', companyId);
  return (await company.executeTakeFirstOrThrow()).cnpj;
}

function isAddressedElsewhere(model, { parties }, cnpj) {
  if (model === '57' || model === '67') return parties.every(({ taxId }) => taxId !== cnpj);
  const taxId = parties.find(({ role }) => role === 'recipient')?.taxId;
  // A coupon often carries the CPF of whoever did the company's shopping.
  return Boolean(taxId) && taxId !== cnpj && (model === '55' || taxId.length === 14);
}

/** A false copy fills only blanks, so that it cannot displace what the authority said. */
const fieldsFrom = ({ fields }, document, check) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== null && (check !== 'mismatch' || document[name] === null),
    ),
  );

/** Only a suspect file is laid out here, and only a short one. Any other is found out when drawn. */
const isUndrawable = ({ hasLongField, bytes }) =>
  hasLongField && bytes.length < 100_000 && !fitsItsForm(bytes);

const instalmentsOf = ({ content: { instalments } }) =>
  instalments.length ? JSON.stringify(instalments) : null;

/** What the PDFs show fills the blanks, and replaces what the sandbox had invented. */
function shownByPdfs(forms, document) {
  const shown = Object.assign({}, ...forms.map(form => JSON.parse(form.shown)).reverse());
  return document.xmlFileId ? { ...shown, purpose: null } : blanksFilled(document, shown);
}

/**
 * The `fields` that follow from the document's `files`, and its `content` if that has to be written
 * anew. The caller may give what it has at hand: `read`, the parts just read by file id, and the
 * company's `cnpj`.
 */
export async function planContent(db, document, files, { read, cnpj }) {
  const forms = formsAmong(files);
  const { copy, check, doubts } = await chooseXml(db, files, document, forms.length > 0);
  const choice = {
    xmlFileId: copy?.fileId ?? null,
    xmlCheck: check ?? null,
    ownProtocol: copy?.protocol ?? null,
    pdfFileId: forms[0]?.fileId ?? null,
    pdfPages: forms[0]?.pages ?? null,
    importedFiles: files.filter(wasImported).length,
  };
  if (!copy) {
    const blank = { details: null, instalments: null, addressedElsewhere: false };
    const fields = { ...choice, ...blank, ...shownByPdfs(forms, document) };
    return { fields, content: document.details && NO_CONTENT };
  }

  let part = read?.get(copy.fileId);
  if (!part && (copy.fileId !== document.xmlFileId || !document.details)) {
    part = documentAmong(readXml(await readFile(db, copy.fileId)), document.accessKey);
  }
  const details = part?.details ?? JSON.parse(document.details ?? null);
  const owner = cnpj ?? (await cnpjOf(db, document));
  const fields = {
    ...choice,
    ...(part && { ...fieldsFrom(part, document, check), instalments: instalmentsOf(part) }),
    ...(part && isUndrawable(part) && { undrawableXmlId: copy.fileId }),
    addressedElsewhere: Boolean(details) && isAddressedElsewhere(document.model, details, owner),
    details: details && JSON.stringify({ ...details, ...doubts }),
  };
  return { fields, content: part?.content };
}

/** Decides which of the document's files is printed, and fills its record from that one. */
export async function refreshContent(db, document, { fields: others, ...atHand } = {}) {
  const { fields, content } = await planContent(db, document, await filesOf(db, document), atHand);
  const changed = await changeDocument(db, document, { ...others, ...fields });
  if (content) await saveContent(db, changed, content, Boolean(document.details));
  return changed;
}

/** What is inside the document, from its XML, and which of the company's documents cite it. */
export async function readContent(services, document) {
  const { xmlFileId, companyId, accessKey } = document;
  const files = xmlFileId ? [await readFile(services.db, xmlFileId)] : [];
  const [parts = []] = await readXmls(services, companyId, files);
  const content = documentAmong(parts, accessKey)?.content ?? NO_CONTENT;
  return { ...content, citedBy: await keysCiting(services.db, document) };
}
