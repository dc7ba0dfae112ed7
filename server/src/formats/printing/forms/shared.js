import { checkDigit, formatCents, groupKey, STATE_CODES } from '#core';
import { barPattern } from '../drawing/codes.js';
import { centred, code, framed, stack } from '../layout/blocks.js';
import { field } from '../layout/fields.js';
import { A4 } from '../layout/pages.js';
import { tableAcross } from '../layout/table.js';
import { amount, day, decimal, joined, named, phone, postcode } from '../values.js';

/* Parts that the A4 forms have in common. */

export const WIDTH = A4.inner;

export const RIGHT = { align: 'right' };
export const CENTER = { align: 'center' };

export const middleBox = (...blocks) => framed(stack(blocks), { padding: 2, middle: true });

/** A key with letters needs a barcode of at least 11.5 cm (NT Conjunta 2025.001). */
export const barcodeColumn = (key, usual) => (/[A-Z]/.test(key) ? 332 : usual);

export const barcodeBox = (text, width, height) =>
  framed(code(barPattern(text), width, width - 4, height), { padding: 3, middle: true });

export const keyField = (key, width) =>
  field('CHAVE DE ACESSO', groupKey(key), width, { size: 9.5, bold: true, align: 'center' });

export function issuerLines(issuer, width, size) {
  const lines = [
    issuer.street,
    joined(' - ', issuer.district, issuer.postcode && `CEP ${postcode(issuer)}`),
    joined(' - ', issuer.city, issuer.state),
    named('Fone', phone(issuer)),
  ];
  return [centred(issuer.name, width, size, true), centred(joined('\n', ...lines), width, 8)];
}

/** The label and the text of the protocol box. */
export function protocolCell({ protocol, authorizedAt, isEpecProtocol, disowned, isDenied }) {
  const title = `PROTOCOLO DE AUTORIZAÇÃO ${isEpecProtocol ? 'DO EPEC' : 'DE USO'}`;
  if (disowned) return [title, disowned];
  if (isDenied) return [title, 'USO DENEGADO'];
  return [title, protocol ? joined(' - ', protocol, authorizedAt) : 'Não consta no arquivo'];
}

export const isOnSecurityPaper = ({ emissionType }) => emissionType === '2' || emissionType === '5';

/** The 36 characters of the second barcode on security paper (MOC, Anexo II). */
export function contingencyCode({ emissionType, total, issuedAt }, party, hasOwnIcms, hasIcmsSt) {
  const padded = (text, length) =>
    text
      .replace(/[^0-9A-Z]/g, '')
      .padStart(length, '0')
      .slice(-length);
  const body = [
    padded(String(STATE_CODES[party.state] ?? '99'), 2),
    emissionType,
    padded(party.id, 14),
    padded(amount(total), 14),
    hasOwnIcms ? '1' : '2',
    hasIcmsSt ? '1' : '2',
    padded(issuedAt.slice(8, 10), 2),
  ].join('');
  return body + checkDigit(body);
}

/** Under the key: where to look the document up, or the second barcode of security paper. */
export const lookupBox = (advice, secondCode, width) =>
  secondCode
    ? middleBox(
        code(barPattern(secondCode), width, width - 4, 24),
        centred(groupKey(secondCode), width, 8, true),
      )
    : middleBox(centred(advice, width, 8));

export const billCells = ({ nFat, vOrig, vDesc, vLiq }) => [
  ['NÚMERO DA FATURA', nFat],
  ['VALOR ORIGINAL', decimal(vOrig), 1, RIGHT],
  ['VALOR DO DESCONTO', decimal(vDesc), 1, RIGHT],
  ['VALOR LÍQUIDO', decimal(vLiq), 1, RIGHT],
];

export const hasAny = group => Object.values(group).some(Boolean);

export function instalmentsTable(instalments) {
  const columns = [
    { title: 'PARCELA', least: 32, align: 'center' },
    { title: 'VENCIMENTO', align: 'center' },
    { title: 'VALOR', least: 56, align: 'right' },
  ];
  const rows = instalments.map(each => [
    each.number,
    day(each.dueDate ?? ''),
    each.cents === null ? '' : formatCents(each.cents),
  ]);
  return rows.length > 0 && tableAcross(Math.min(rows.length, 4), columns, rows, WIDTH);
}
