import { keyFields } from '../keys/accessKey.js';

export const STATUSES = ['pending', 'authorized', 'cancelled', 'denied', 'not_found', 'error'];
export const MANIFESTATIONS = ['none', 'confirmed', 'aware', 'unknown', 'not_performed'];
export const SOURCES = ['barcode', 'qrcode', 'image', 'pdf', 'manual', 'xml', 'feed'];

/** What is known of a document when its key is captured, on the device and the server alike. */
export function capturedDocument({ accessKey, source, issueDate = null, totalCents = null }) {
  const { model, issuerCnpj, number, series, issueMonth } = keyFields(accessKey);
  return {
    accessKey,
    model,
    issuerCnpj,
    issuerName: null,
    number,
    series,
    issueMonth,
    issueDate,
    totalCents,
    status: 'pending',
    protocol: null,
    manifestation: 'none',
    disputed: false,
    bookmarked: false,
    source,
    lastConsultedAt: null,
  };
}

/** A PDF exists once the authority has authorized the document; a CF-e has no authority to ask. */
export const isPrintable = ({ model, verdict }) =>
  model === '59' || verdict === 'authorized' || verdict === 'cancelled';
