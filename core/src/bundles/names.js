import { MODEL_NAMES } from '../keys/models.js';
import { marksOf } from './marks.js';

export const FILE_TYPES = {
  pdf: 'application/pdf',
  xml: 'application/xml',
  zip: 'application/zip',
};

const TRIAL_MARKS = { sandbox: 'sandbox', homologation: 'homologacao' };
const LEGAL_FORMS = /( (ltda|limitada|s ?a|me|epp|eireli))+$/i;
const LONGEST_PARTY = 40;

/** Text in the characters that every file system, mail program and unzipper keeps. */
const plain = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim();

export function plainParty(name) {
  const words = plain(name).replace(LEGAL_FORMS, '');
  if (words.length <= LONGEST_PARTY) return words;
  return words
    .slice(0, LONGEST_PARTY + 1)
    .replace(/ \S*$/, '')
    .slice(0, LONGEST_PARTY);
}

/** "stem (marks).extension". Outside production, the last mark says which trial the file is from. */
export function markedName(stem, extension, authority, marks = []) {
  const said = [...marks, TRIAL_MARKS[authority]].filter(Boolean).join(', ');
  return `${stem}${said && ` (${said})`}.${extension}`;
}

/** "NF-e 48213 Metalurgica Exemplo" */
export const documentTitle = ({ model, number, issuerName, issuerCnpj }) =>
  `${MODEL_NAMES[model]} ${number} ${plainParty(issuerName ?? '') || issuerCnpj}`;

/** The words in a name's brackets: the marks, worst first, then that a PDF is only a summary. */
export const nameWords = (marks, pdfKind) => [
  ...marks.map(({ label }) => plain(label).replace(/^./, letter => letter.toLowerCase())),
  pdfKind === 'summary' && 'resumo',
];

export const documentFileName = (document, extension, authority, now = Date.now()) =>
  markedName(
    documentTitle(document),
    extension,
    authority,
    nameWords(marksOf(document, now), extension === 'pdf' && document.pdfKind),
  );

/** "Documentos Comercio Demo 2027-01.zip", where `period` is a day, a month or a word. */
export const bundleFileName = (company, period, extension, authority) =>
  markedName(
    `Documentos ${plainParty(company.name) || company.cnpj} ${period}`,
    extension,
    authority,
  );
