import { formatDay, formatMoney, keyFields, MODEL_NAMES } from '@taxdocs/core';

/** "NF-e Nº 48213". */
export function nameOfKey(accessKey) {
  const { model, number } = keyFields(accessKey);
  return `${MODEL_NAMES[model]} Nº ${number}`;
}

/** A key holds only the month, which stands in until the day is known. */
export const issuedOn = ({ issueDate, issueMonth }) => formatDay(issueDate ?? issueMonth);

export const totalOf = ({ totalCents }) => (totalCents == null ? '—' : formatMoney(totalCents));
