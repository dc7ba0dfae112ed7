import { formatMoney, formatTaxId, standingLabel } from '@taxdocs/core';

/** "January 2027" from 2027-01. */
export const monthName = (t, month) =>
  t('documents.month.name', {
    month: t(`documents.month.names.${Number(month.slice(5))}`),
    year: month.slice(0, 4),
  });

export const supplierName = ({ issuerName, issuerCnpj }) => issuerName ?? formatTaxId(issuerCnpj);

/** Each branch's name by its id. Branches often share a name, and then the CNPJ tells them apart. */
export function branchNamesOf(branches) {
  const isShared = name => branches.filter(branch => branch.name === name).length > 1;
  return new Map(
    branches.map(({ id, name, cnpj, uf }) => [
      id,
      isShared(name) ? `${cnpj.slice(8, 12)} · ${uf}` : name,
    ]),
  );
}

/** The item by which a search found a document. */
export const lineText = (t, { description, code, gtin, order, totalCents }) =>
  [
    description,
    code && t('documents.line.code', { code }),
    gtin && `GTIN ${gtin}`,
    order && t('documents.line.order', { order }),
    totalCents != null && formatMoney(totalCents).replace(' ', '\u00a0'),
  ]
    .filter(Boolean)
    .join(' · ') || t('documents.line.some');

/** What core's `sumDocuments` left out and did not know, or nothing if the sum is of them all. */
export function sumNote(t, { leftOut, unknown }, language) {
  const reasons = Object.entries(leftOut).map(
    ([reason, count]) =>
      `${standingLabel(reason, { language })} (${count.toLocaleString(language)})`,
  );
  return [
    reasons.length > 0 && t('documents.sum.leftOut', { reasons: reasons.join(', ') }),
    unknown > 0 && t('documents.sum.unknown', { count: unknown }),
  ]
    .filter(Boolean)
    .join(' · ');
}
