import { isValidBoleto } from '@brazilian-utils/brazilian-utils/is-valid-boleto';
import { checkDigit } from '../keys/accessKey.js';

/** A bank slip's barcode has its check digit in fifth place, and writes 1 where a key writes 0. */
const isSlipBarcode = digits =>
  /^\d{3}9\d{40}$/.test(digits) &&
  checkDigit(digits.slice(0, 4) + digits.slice(5)).replace('0', '1') === digits[4];

export const isBankSlip = text =>
  /^\d{44,48}$/.test(text) && (isSlipBarcode(text) || isValidBoleto(text));

/** The second barcode of a form on security paper, emission types 2 and 5 (MOC Anexo II, 3.9). */
const isContingencyBarcode = text =>
  /^\d{2}[25][A-Z0-9]{12}\d{21}$/.test(text) && checkDigit(text.slice(0, 35)) === text[35];

const isServiceInvoice = text => /^\d{9}[A-Z0-9]{12}\d{29}$|^HTTPS?:.*NFSE/.test(text);

/** Names the codes that people scan by mistake, from text in upper case with no separators. */
export function lookalikeOf(text) {
  if (text.startsWith('000201') && text.includes('BRGOVBCBPIX')) return { lookalike: 'pix_code' };
  if (/^\W*\d,?\d{0,16}E\+43\W*$/.test(text)) return { lookalike: 'rounded_key' };
  if (isBankSlip(text)) return { lookalike: 'bank_slip' };
  if (isContingencyBarcode(text)) return { lookalike: 'contingency_barcode' };
  if (isServiceInvoice(text)) return { lookalike: 'unsupported_model', name: 'NFS-e' };
  return null;
}
