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

/** Of what a code or a PDF shows, the values that the document lacks. */
export const blanksFilled = (document, shown) =>
  Object.fromEntries(
    ['issuerName', 'issueDate', 'totalCents']
      .filter(name => document[name] == null && shown[name] != null)
      .map(name => [name, shown[name]]),
  );

/**
 * A PDF exists once the authority has authorized the document, or while its XML carries a protocol
 * that the authority has not denied. A cancellation beside the XML tells of an authorization as well.
 * A CF-e has no authority to ask.
 */
export const isPrintable = ({ model, verdict, ownProtocol, cancelledByFile, xmlCheck }) =>
  model === '59' ||
  verdict === 'authorized' ||
  verdict === 'cancelled' ||
  (Boolean(ownProtocol || (cancelledByFile && xmlCheck)) && verdict !== 'denied');

const CORRECTION = '110110';

/** The correction letter in force, since each replaces those before it. */
export const latestCorrection = events =>
  events
    .filter(({ code, state }) => code === CORRECTION && state === 'accepted')
    .sort((a, b) => b.sequence - a.sequence)[0];

/** The lines that a search looks through, from a document's content: its items and its own order. */
export function linesOf({ items, orderNumbers }) {
  const lines = items.map(({ description, code, gtin, taxedGtin, orderNumber, totalCents }) => ({
    description,
    code,
    gtin: gtin ?? taxedGtin ?? undefined,
    order: orderNumber ?? undefined,
    totalCents,
  }));
  const onItems = new Set(lines.map(({ order }) => order));
  return [...lines, ...orderNumbers.filter(order => !onItems.has(order)).map(order => ({ order }))];
}
