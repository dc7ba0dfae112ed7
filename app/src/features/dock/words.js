import { checkProgress, formatQuantity, formatTaxId, hasGoods } from '@taxdocs/core';
import dayjs from 'dayjs';
import { formatClock, formatMoment } from '../../i18n/formatTime';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const issuerOf = ({ issuerName, issuerCnpj }) => issuerName ?? formatTaxId(issuerCnpj);

export const amountOf = (quantity, { unit }) => `${formatQuantity(quantity)} ${unit}`.trim();

export const kilosOf = weight => weight && `${formatQuantity(weight)} kg`;

/** "today 09:42", or the whole date. */
export const whenOf = (t, iso) =>
  dayjs(iso).isSame(dayjs(), 'day')
    ? t('dock.today', { time: formatClock(iso) })
    : formatMoment(iso);

export const volumesOf = (t, { details }) =>
  details?.volumes?.count && t('dock.volumes', { count: details.volumes.count });

export const itemCountOf = (t, document) =>
  hasGoods(document) && t('dock.items', { count: document.details.itemCount });

/** A chip's props for how far the check has come, or null before it starts. */
export function checkChip(t, document) {
  const { checked, total, remarks } = checkProgress(document);
  if (remarks) return { tone: 'waiting', label: t('dock.check.remarks', { count: remarks }) };
  if (!checked) return null;
  return checked === total
    ? { tone: 'good', label: t('dock.check.done') }
    : { tone: 'info', label: t('dock.check.partly', { checked, total }) };
}

export const findingOf = (t, { kind, quantity }) =>
  t(`dock.remark.found.${kind}`, { quantity: formatQuantity(quantity) });

/** The branch that a document went to: by name for its users, and by CNPJ for others. */
export const destinationOf = ({ companyId, cnpj }, companies) =>
  companies.find(({ id }) => id === companyId)?.name ?? formatTaxId(cnpj);
