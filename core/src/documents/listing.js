import { brasiliaDay } from '../events/prerequisites.js';
import { FLAGS, hasFlag, leftOutOfSums } from './standing.js';

const DAY_MS = 86_400_000;

/** How far ahead the office looks for instalments. */
export const DUE_SOON_DAYS = 7;

/** Today in Brasília and the `days` that follow it. */
export const daysAhead = (days, now) =>
  Array.from({ length: days + 1 }, (_, n) => brasiliaDay(now + n * DAY_MS));

/** The instalments that fall on one of the `days`. Nothing is due on what a sum leaves out. */
function instalmentsDue(document, days) {
  const due = document.instalments?.filter(({ dueDate }) => days.includes(dueDate)) ?? [];
  return due.length && leftOutOfSums(document) ? [] : due;
}

/** Until a document's day is known, it is within any range that touches its month. */
function isWithin({ issueDate, issueMonth }, from, to) {
  const issued = issueDate ?? issueMonth;
  return (
    (!from || issued >= from.slice(0, issued.length)) &&
    (!to || issued <= to.slice(0, issued.length))
  );
}

/** The API's list filters but for the search. An empty or missing one lets everything pass. */
export function filterDocuments(documents, filters, now) {
  const { type, status, flag, manifestation, bookmarked, issuer, due, month, from, to } = filters;
  const days = due ? daysAhead(Number(due), now) : null;
  return documents.filter(
    document =>
      (!type || document.model === type) &&
      (!status || document.status === status) &&
      (!manifestation || document.manifestation === manifestation) &&
      (!bookmarked || document.bookmarked) &&
      (!issuer || document.issuerCnpj === issuer) &&
      (!month || document.issueMonth === month) &&
      (!(from || to) || isWithin(document, from, to)) &&
      (!flag || hasFlag(document, flag, now)) &&
      (!days || instalmentsDue(document, days).length > 0),
  );
}

/**
 * `count` is of all the documents. `totalCents` leaves out those that `leftOut` counts by reason,
 * and lacks the `unknown` others whose total is not known.
 */
export function sumDocuments(documents) {
  const sum = { count: documents.length, totalCents: 0, unknown: 0, leftOut: {} };
  for (const document of documents) {
    const reason = leftOutOfSums(document);
    if (reason) sum.leftOut[reason] = (sum.leftOut[reason] ?? 0) + 1;
    else if (document.totalCents == null) sum.unknown++;
    else sum.totalCents += document.totalCents;
  }
  return sum;
}

/** Each issuer's sum, the largest first. */
export function sumBySupplier(documents) {
  const byIssuer = new Map();
  for (const document of documents) {
    if (!byIssuer.has(document.issuerCnpj)) byIssuer.set(document.issuerCnpj, []);
    byIssuer.get(document.issuerCnpj).push(document);
  }
  return [...byIssuer]
    .map(([issuerCnpj, own]) => ({
      issuerCnpj,
      issuerName: own.find(document => document.issuerName)?.issuerName ?? null,
      ...sumDocuments(own),
    }))
    .sort((a, b) => b.totalCents - a.totalCents || b.count - a.count);
}

/** How many documents have each flag, and the instalments that are due soon: `{ flags, due }`. */
export function countAttention(documents, now) {
  const flags = Object.fromEntries(FLAGS.map(flag => [flag, 0]));
  const due = { count: 0, cents: 0 };
  const days = daysAhead(DUE_SOON_DAYS, now);
  for (const document of documents) {
    for (const flag of FLAGS) if (hasFlag(document, flag, now)) flags[flag]++;
    for (const { cents } of instalmentsDue(document, days)) {
      due.count++;
      due.cents += cents ?? 0;
    }
  }
  return { flags, due };
}
