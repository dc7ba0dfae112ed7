import { formatDay, formatMoney, keyFields, MODEL_NAMES } from '@taxdocs/core';

/** "NF-e Nº 48213". */
export function nameOfKey(accessKey) {
  const { model, number } = keyFields(accessKey);
  return `${MODEL_NAMES[model]} Nº ${number}`;
}

const FORM_NAMES = { 55: 'DANFE', 65: 'DANFE NFC-e', 57: 'DACTE', 67: 'DACTE OS' };

/** What the document's printed form is called. */
export const formName = (t, { model }) => FORM_NAMES[model] ?? t('standing.extract');

/** A key holds only the month, which stands in until the day is known. */
export const issuedOn = ({ issueDate, issueMonth }) => formatDay(issueDate ?? issueMonth);

export const totalOf = ({ totalCents }) => (totalCents == null ? '—' : formatMoney(totalCents));
