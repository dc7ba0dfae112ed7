import { cpfOfIssuer } from './keys/taxId.js';

/** "R$ 1.234,56", in every language. */
export const formatMoney = cents => `R$ ${formatCents(cents)}`;

export function formatCents(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${cents < 0 ? '-' : ''}${whole},${digits.slice(-2)}`;
}

/** Cents from a decimal as XML and QR codes write it, without passing through a float. */
export function parseCents(text) {
  const match = /^(\d{1,13})(?:[.,](\d*))?$/.exec(text?.trim() ?? '');
  return match ? Number(match[1] + (match[2] ?? '').padEnd(2, '0').slice(0, 2)) : null;
}

/** A CNPJ or CPF with its punctuation; a key's zero-padded CPF is shown as the CPF. */
export function formatTaxId(id) {
  const plain = (id.length === 14 && cpfOfIssuer(id)) || id;
  return plain.length === 11
    ? plain.replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4')
    : plain.replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
}

export const groupKey = key => key.replace(/(.{4})(?=.)/g, '$1 ');

/** "05/01/2027" from an ISO date or time, and "01/2027" from a month, with no change of zone. */
export const formatDay = iso => iso.slice(0, 10).split('-').reverse().join('/');

/** Lower case with no accents or punctuation, so that searches ignore all three. */
export const foldForSearch = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
