import { formatDay } from '../formats.js';

const DAY_MS = 86_400_000;
const BRASILIA_OFFSET_MS = -3 * 3_600_000;

export const CERTIFICATE_WARNING_DAYS = 30;

/** "2027-01-06T09:30:00": the authority's wall clock, which has had no summer time since 2019. */
export const brasiliaTime = ms => new Date(ms + BRASILIA_OFFSET_MS).toISOString().slice(0, 19);

export const brasiliaDay = ms => brasiliaTime(ms).slice(0, 10);

/** Whether `company.certificate` serves on `today`, an ISO date; if so, for how many more days. */
export function checkCertificate({ certificate }, today = brasiliaDay(Date.now())) {
  if (!certificate) return { ok: false, code: 'certificate_missing' };
  const daysLeft = (Date.parse(certificate.validUntil) - Date.parse(today.slice(0, 10))) / DAY_MS;
  if (daysLeft < 0) {
    return { ok: false, code: 'certificate_expired', date: formatDay(certificate.validUntil) };
  }
  return { ok: true, daysLeft, expiresSoon: daysLeft <= CERTIFICATE_WARNING_DAYS };
}

export const checkConsult = ({ model }) =>
  model === '59' ? { ok: false, code: 'consult_unavailable' } : { ok: true };
