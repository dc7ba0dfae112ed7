import { createSelector } from '@reduxjs/toolkit';
import { cpfOfIssuer, formatDay, formatTaxId, keyFields, MODEL_NAMES } from '@taxdocs/core';
import { selectDocuments } from '../../store/slices/documents';

/** "NF-e Nº 48213". */
export function titleOf(accessKey) {
  const { model, number } = keyFields(accessKey);
  return `${MODEL_NAMES[model]} Nº ${number}`;
}

const selectIssuerNames = createSelector([selectDocuments], documents => {
  const names = new Map();
  for (const { issuerCnpj, issuerName } of documents) {
    if (issuerName && !names.has(issuerCnpj)) names.set(issuerCnpj, issuerName);
  }
  return names;
});

/** A key holds no name, but an earlier document from the same issuer may. */
export const selectIssuerName = (state, accessKey) =>
  selectIssuerNames(state).get(accessKey.slice(6, 20));

/** Rows of `[label, value]` for a key, each appearing as soon as its characters are there. */
export function factsOf(characters, t) {
  const { uf, issueMonth, issuerCnpj, model, number, series } = keyFields(characters);
  const coupon = model === '59';
  const issuer = formatTaxId(issuerCnpj);
  return [
    [2, 'state', uf ?? '?'],
    [6, 'month', formatDay(issueMonth)],
    [20, cpfOfIssuer(issuerCnpj) ? 'issuerCpf' : 'issuerCnpj', issuer],
    [22, 'type', MODEL_NAMES[model] ?? model],
    [coupon ? 37 : 34, coupon ? 'couponNumber' : 'number', `${number} / ${series}`],
  ].map(([needed, label, value]) => [
    t(`capture.fields.${label}`),
    characters.length >= needed ? value : '–',
  ]);
}

/** "11 documents saved, 1 already imported", leaving out what is zero. */
export const describeCounts = (counts, t) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`capture.counts.${name}`, { count }))
    .join(', ');
