// Tells from its text what a page is, and which of the keys on it are its own.
import { findPrintedKeys } from './printedKeys.js';

const SCANT_TEXT = 40;

const words = phrase => new RegExp(phrase.replaceAll(' ', '\\s*'), 'i');
const form = (models, title, acronym) => ({ role: 'form', models, title: words(title), acronym });

/** Printed forms, by the title that their manual demands. Those that we do not take are here too. */
const FORMS = [
  form(
    ['65', '55'],
    'auxiliar d[ae] nota fiscal (eletr.nica )?(de|para|ao) consumidor',
    /^DANFE\s*NFC-?e/im,
  ),
  form(['55'], 'auxiliar d[ae] nota fiscal eletr.nica(?! de servi)', /^DANFE\b/m),
  form(['57', '67'], 'auxiliar d[oe] conhecimento', /^DACTE\b/m),
  form(['59'], 'cupom fiscal eletr.nico', /^extrato\s*n/im),
  form(['58'], 'auxiliar d[oe] manifesto', /^DAMDFE\b/m),
  form(['63'], 'auxiliar d[oe] bilhete', /^DABPE\b/m),
  form(
    ['62', '66'],
    'auxiliar da nota fiscal (de energia|fatura de servi)',
    /^DAN(F3E|FE-?COM)\b/im,
  ),
];

/** A `letter` is about the document whose key it bears. What is `foreign` can only cite one. */
const OTHER_PAPERS = [
  {
    role: 'letter',
    title: words('carta de corre..o|DACCE|n.o . (um )?DANFE|auxiliar d[eo] evento'),
  },
  {
    role: 'foreign',
    name: 'NFS-e',
    title: words('DANFSe|nota fiscal (eletr.nica )?de servi.os?\\b'),
  },
  { role: 'foreign', title: words('\\bGNRE\\b') },
];

/** A slip is often printed under a form, so it names the page only where no form does. */
const SLIP = {
  role: 'foreign',
  title: words('ficha de compensa..o|recibo do (pagador|sacado)|nosso n.mero'),
};

function firstToAppear(text, pattern) {
  const found = FORMS.map(paper => ({ paper, at: text.search(paper[pattern]) }));
  return found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.paper;
}

function paperOf(text) {
  if (text.trim().length < SCANT_TEXT) return { role: 'picture' };
  const titled = firstToAppear(text, 'title') ?? OTHER_PAPERS.find(({ title }) => title.test(text));
  if (titled) return titled;
  const initialled = firstToAppear(text, 'acronym');
  if (!SLIP.title.test(text)) return initialled ?? { role: 'unknown' };
  // "DANFE 1234" on a slip only says what it pays for. A form has a key under its label as well.
  return initialled && findPrintedKeys(text).some(found => found.labelled) ? initialled : SLIP;
}

/** A form prints its own number apart from the key, with or without zeros and dots. */
function bearsNumber(text, { scan, from, to }) {
  const rest = `${text.slice(0, from)} ${text.slice(to)}`.replaceAll('.', '');
  return new RegExp(`(?<!\\d)0*${scan.number}(?!\\d)`).test(rest);
}

/** The manuals put the key under its label and over the words "Consulta de autenticidade". */
const isInKeyBox = (text, { labelled, to }) =>
  labelled && /^\s*consult/i.test(text.slice(to, to + 20));

function ownKeys(printed, { role, models }) {
  const uncited = printed.filter(found => !found.cited);
  if (role !== 'form') {
    const labelled = uncited.filter(found => found.labelled);
    if (labelled.length) return labelled;
    return uncited.filter(found => found.alone || printed.length === 1);
  }
  // A made-up key may name any model, and it is refused all the same.
  const fitting = uncited.filter(({ key, scan }) => models.includes(key.slice(20, 22)) || !scan.ok);
  const labelled = fitting.filter(found => found.labelled);
  return labelled.length ? labelled : fitting.filter(found => found.alone || found.inFours);
}

/**
 * The page's `role`, the `keys` that seem to be its own, and whether that is `sure` enough to spare
 * drawing the page. The rest helps to place pages that bear no key.
 */
export function readPageText(text) {
  const paper = paperOf(text);
  const printed = paper.role === 'foreign' ? [] : findPrintedKeys(text);
  const own = ownKeys(printed, paper);
  const keys = [...new Set(own.map(found => found.key))];
  const isProven = found =>
    found.scan.ok
      ? paper.role !== 'form' || isInKeyBox(text, found) || bearsNumber(text, found)
      : found.scan.code === 'unsupported_model';
  const [, sheet, sheets] =
    text.match(/\b(?:folha|fl|p.gina)[.:\s]*(\d+)\s*(?:\/|de)\s*(\d+)/i) ?? [];
  return {
    role: paper.role,
    name: paper.name,
    isSlip: paper === SLIP,
    isReceipt: ['65', '59'].includes(paper.models?.[0]),
    continues: Number(sheet) > 1 || /continua..o/i.test(text),
    sheetsLeft: Number(sheets) - Number(sheet) || 0,
    keys,
    sure: keys.length === 1 && isProven(own[0]),
  };
}
