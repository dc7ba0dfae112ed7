// The issuer, date and total that a form prints, until its XML or the authority gives them.
// Each is taken only from right after its label, and only if every place that prints it agrees.
import { parseCents } from '../formats.js';
import { dayWithin } from './qrDetails.js';

const MONEY = String.raw`[:\s]*(?:R\$)?[:\s]*(\d{1,3}(?:\.\d{3})*,\d\d)(?![\d,]|\s+(?:R\$\s*)?[\d.]+,\d\d)`;

/** A label in the middle of a row of labels is followed by another column's value. */
const label = words => String.raw`(?:^|\d\s*-?\s)(?:${words.replaceAll(' ', String.raw`\s*`)})`;
const total = words => new RegExp(label(words) + MONEY, 'gim');

const FREIGHT_TOTAL = total('valor total d[ao] (?:servi.o|presta..o)');
const TOTALS = {
  55: total(String.raw`v(?:alor|\.) total da (?:nota|NF-?e)|valor total(?=:)`),
  57: FREIGHT_TOTAL,
  67: FREIGHT_TOTAL,
  65: total('valor a pagar'),
  59: total(String.raw`total(?= R\$)`),
};

const DATE = /emiss.o[:\s]*(\d\d)\/(\d\d)\/(\d{4})/gi;

/** The words of a DANFE's receipt stub (MOC Anexo II), and the heading of its issuer's box. */
const STUB = /recebemos\s+de\s+([^]{2,80}?),?\s+(?:os\s+produtos|as\s+mercadorias)/gi;
const ISSUER_BOX =
  /identifica..o do emitente[ \t]*\r?\n(?!danfe|dacte)([^\r\n]{2,60})\r?\n(?:rua|r\.|av|rod|al|estr|pra.a|trav)/gi;

/** The one value that all matches give, or undefined. */
function agreed(text, pattern, valueOf) {
  const values = new Set(Array.from(text.matchAll(pattern), valueOf));
  return (values.size === 1 && [...values][0]) || undefined;
}

const nameOf = ([, name]) =>
  name
    .replace(/\s+/g, ' ')
    .replace(/\W*(CNPJ\W*)?\d\d\.\d{3}\.\d{3}\/.*/i, '')
    .trim();

/** `{ issuerName, issueDate, totalCents }` from the text of the form whose key is `scan`. */
export function printedFacts(text, { model, issueMonth }) {
  const facts = {
    issuerName: (model === '55' && agreed(text, STUB, nameOf)) || agreed(text, ISSUER_BOX, nameOf),
    issueDate: agreed(text, DATE, ([, day, month, year]) =>
      dayWithin(issueMonth, `${year}-${month}-${day}`),
    ),
    totalCents: agreed(text, TOTALS[model], ([, amount]) => parseCents(amount.replaceAll('.', ''))),
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
}
