import { hasFlag, standingOf } from '../documents/standing.js';
import { standingLabel } from '../documents/standingWords.js';

const DEADLINE_SUFFIX = '-near';

/**
 * What a document's pages, file names and index row say against it, worst first, as
 * `{ code, weight, label }` in Portuguese. A file outlives the day it was made, so no label counts days.
 */
export function marksOf(document, now) {
  const standing = standingOf(document, now).filter(({ quiet }) => !quiet);
  const saysMore = standing.some(({ code }) => code === 'cancelled_after_arrival');
  const marks = standing.filter(({ code }) => !(code === 'cancelled' && saysMore));
  // A file can carry a protocol of its own that the authority does not know.
  if (document.verdict === 'not_found') {
    const reds = marks.filter(({ weight }) => weight === 'red').length;
    marks.splice(reds, 0, { code: 'not_found', weight: 'amber' });
  }
  return marks.map(({ code, weight }) => ({
    code,
    weight,
    label: standingLabel(code, { document, language: 'pt' }),
  }));
}

/** A PDF's version at `now`. A deadline draws near with no change to the record, and is printed. */
export function pdfVersionAt(document, version, now) {
  const isNear = hasFlag(document, 'deadline_near', now);
  return version && version.replace(DEADLINE_SUFFIX, '') + (isNear ? DEADLINE_SUFFIX : '');
}
