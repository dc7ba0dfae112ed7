import { parseCents } from '../formats.js';

const fromHex = hex =>
  hex.replace(/[0-9A-F]{2}/g, pair => String.fromCharCode(Number.parseInt(pair, 16)));

/** The date and total as each layout writes them (Manual do DANFE NFC-e e QR Code 6.0; SAT's). */
function fieldsOf(text, { key, model, issueMonth }) {
  const fields = text.includes(`${key}|`) ? text.split(key)[1].split('|').slice(1) : [];
  if (model === '59') {
    return { date: fields[0]?.replace(/^(\d{4})(\d{2})/, '$1-$2-'), total: fields[1] };
  }
  // Versions 2 and 3 carry the day and the total only when issued offline.
  if (fields.length >= 7) {
    return { date: `${issueMonth}-${fields[2].padStart(2, '0')}`, total: fields[3] };
  }
  const parameter = name => new RegExp(`[?&;]${name}=([^&]*)`).exec(text)?.[1] ?? '';
  const issuedAt = parameter('DHEMI');
  return { date: issuedAt.includes('-') ? issuedAt : fromHex(issuedAt), total: parameter('VNF') };
}

export function dayWithin(month, date = '') {
  const day = date.slice(0, 10);
  if (!/^\d{4}-\d{2}-\d{2}$/.test(day) || !day.startsWith(month)) return null;
  const [year, monthNumber, dayNumber] = day.split('-').map(Number);
  const rolled = new Date(Date.UTC(year, monthNumber - 1, dayNumber));
  return rolled.getUTCMonth() === monthNumber - 1 ? day : null;
}

/** What a QR code says beside its key. A date outside the key's own month is not believed. */
export function qrDetails(text, scan) {
  const { date, total } = fieldsOf(text, scan);
  const issueDate = dayWithin(scan.issueMonth, date);
  const totalCents = parseCents(total);
  return { ...(issueDate && { issueDate }), ...(totalCents !== null && { totalCents }) };
}
