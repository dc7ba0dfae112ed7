import { MODEL_NAMES, OTHER_MODEL_NAMES } from './models.js';
import { STATE_CODES, stateOfCode } from './states.js';
import { cpfOfIssuer, isCnpj } from './taxId.js';

export const KEY_LENGTH = 44;

const KEY_SHAPE = /^\d{6}[A-Z0-9]{12}\d{26}$/;

/** Modulo 11, where a letter is worth its character code minus 48 (NT Conjunta 2025.001). */
export function checkDigit(body) {
  let sum = 0;
  for (let i = 0; i < body.length; i++) {
    sum += (body.charCodeAt(body.length - 1 - i) - 48) * (2 + (i % 8));
  }
  const remainder = sum % 11;
  return String(remainder < 2 ? 0 : 11 - remainder);
}

/** A CNPJ from its first 12 characters. Its two check digits follow the key's rule. */
export const withCnpjDigits = body => body + checkDigit(body) + checkDigit(body + checkDigit(body));

/** The fields of a key of 44 characters, unchecked. */
export function keyFields(key) {
  const model = key.slice(20, 22);
  // A CF-e has a 9-digit device and a 6-digit coupon where the others have series and number.
  const coupon = model === '59';
  return {
    uf: stateOfCode(key.slice(0, 2)),
    issueMonth: `20${key.slice(2, 4)}-${key.slice(4, 6)}`,
    issuerCnpj: key.slice(6, 20),
    model,
    series: Number(coupon ? key.slice(22, 31) : key.slice(22, 25)),
    number: Number(coupon ? key.slice(31, 37) : key.slice(25, 34)),
    emissionType: coupon ? null : key[34],
  };
}

function cautionsOf({ uf, issueMonth, issuerCnpj }) {
  const month = Number(issueMonth.slice(5));
  return [
    !uf && 'unknown_state',
    (month < 1 || month > 12) && 'impossible_month',
    !isCnpj(issuerCnpj) && !cpfOfIssuer(issuerCnpj) && 'invalid_issuer',
  ].filter(Boolean);
}

/** How many of the state, month, issuer and model of 44 characters make no sense. */
export function doubtsAbout(characters) {
  const fields = keyFields(characters);
  const isModel = MODEL_NAMES[fields.model] ?? OTHER_MODEL_NAMES[fields.model];
  return cautionsOf(fields).length + (isModel ? 0 : 1);
}

/** Checks a bare key: length, characters, check digit and model, in that order. */
export function checkKey(key) {
  if (key.length !== KEY_LENGTH) return { ok: false, code: 'invalid_length' };
  if (!KEY_SHAPE.test(key)) return { ok: false, code: 'invalid_characters' };
  if (checkDigit(key.slice(0, 43)) !== key[43]) return { ok: false, code: 'invalid_check_digit' };
  const fields = keyFields(key);
  if (!MODEL_NAMES[fields.model]) {
    const name = OTHER_MODEL_NAMES[fields.model] ?? `mod. ${fields.model}`;
    return { ok: false, code: 'unsupported_model', name };
  }
  return { ok: true, key, ...fields, cautions: cautionsOf(fields) };
}

/** Assembles a valid key, for sample codes and tests. */
export function composeKey({
  uf = 'SP',
  issueMonth = '2027-01',
  issuerCnpj = '11222333000181',
  model = '55',
  series = 1,
  number,
  emissionType = '1',
  code = 73920415,
}) {
  const digits = (value, width) => String(value).padStart(width, '0').slice(-width);
  const serial =
    model === '59'
      ? digits(series, 9) + digits(number, 6) + digits(code, 6)
      : digits(series, 3) + digits(number, 9) + emissionType + digits(code, 8);
  const body = STATE_CODES[uf] + issueMonth.slice(2).replace('-', '') + issuerCnpj + model + serial;
  return body + checkDigit(body);
}
