import { formatDay, formatTaxId } from '#core';

/* How values are written on a form. Whatever lacks the expected shape is printed as it came. */

/** A decimal in Brazilian notation, with every digit that counts and at least `places` decimals. */
export function decimal(text = '', places = 2) {
  const match = /^(-?)(\d{1,30})(?:\.(\d{0,30}))?$/.exec(text);
  if (!match) return text;
  const [, sign, digits, decimals = ''] = match;
  const whole = digits.length > 3 ? digits.replace(/\B(?=(\d{3})+$)/g, '.') : digits;
  const needed = decimals.length > places ? decimals.replace(/0+$/, '') : decimals;
  const fraction = needed.padEnd(places, '0');
  return fraction ? `${sign}${whole},${fraction}` : sign + whole;
}

/** An amount that a form shows even when the XML leaves it out. */
export const amount = text => decimal(text || '0');

export const isNonZero = text => /[1-9]/.test(text ?? '');

export const day = (iso = '') => (/^\d{4}-\d\d-\d\d/.test(iso) ? formatDay(iso) : iso);

/** The clock time as written, with no change of zone. */
export const clock = (iso = '') => /\d\d:\d\d(:\d\d)?/.exec(iso)?.[0] ?? '';

export const moment = iso => joined(' ', day(iso), clock(iso));

const BRASILIA = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/Sao_Paulo',
  dateStyle: 'short',
  timeStyle: 'medium',
});

export const brasiliaMoment = time => moment(BRASILIA.format(new Date(time)));

/** A time from the authority keeps its own offset; one stored in UTC is shown as in Brasília. */
export const authorityMoment = iso =>
  iso?.endsWith('Z') ? brasiliaMoment(iso) : moment(iso ?? '');

export const taxId = (id = '') => formatTaxId(id);

export const partyId = party => (party ? taxId(party.id) || party.foreignId : '');

/** Brazil's masks fit no address abroad. */
const masked = (field, pattern, mask) => party =>
  party.state === 'EX' ? party[field] : party[field].replace(pattern, mask);

export const postcode = masked('postcode', /^(\d{5})(\d{3})$/, '$1-$2');

export const phone = masked('phone', /^([1-9]\d)(\d{4,5})(\d{4})$/, '($1) $2-$3');

export const remarkLines = remarks =>
  remarks.map(({ name, text }) => joined(': ', name, text)).join('\n');

export const documentNumber = number =>
  String(number)
    .padStart(9, '0')
    .replace(/^(\d{3})(\d{3})(\d{3})$/, '$1.$2.$3');

export const seriesNumber = series => String(series).padStart(3, '0');

export const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** "Label: value", or nothing where there is no value. */
export const named = (name, value) => (value ? `${name}: ${value}` : '');

/** The name of a code, or the code itself when the list lacks it. */
export const nameOf = (names, code = '') => (Object.hasOwn(names, code) ? names[code] : code);

/** The schemas forbid line breaks, so issuers write a semicolon, with no space after it, for one. */
export const freeText = (text = '') => text.replace(/^;+/, '').replace(/;(?![; ])/g, ';\n');
