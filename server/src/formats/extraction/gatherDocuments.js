// Turns what was read on each page into documents, and gives each its pages.
import { accountForRest } from './otherPages.js';

const isFormPage = page => page.role === 'form' || page.role === 'scan';

const isKeyless = page =>
  page.verdict.code === 'no_key' && page.role !== 'foreign' && !page.suggestions?.length;

/** A till receipt has its title on the first page and its key on the last. */
function pagesLeadingTo(pages, index) {
  for (let first = index - 1; first >= 0 && isKeyless(pages[first]); first--) {
    if (pages[first].isReceipt && !pages[first].continues)
      return Array.from({ length: index - first }, (_, i) => first + i);
  }
  return [];
}

/** Later sheets of a form should repeat its key, but not every printer does. */
function pagesFollowing(pages, index) {
  const following = [];
  for (let next = index + 1; next < pages.length && isKeyless(pages[next]); next++) {
    if (!pages[next].continues && next - index > pages[index].sheetsLeft) break;
    following.push(next);
  }
  return following;
}

function placesOfKeys(pages) {
  const places = new Map();
  pages.forEach((page, index) => {
    const leading = page.verdict.ok ? pagesLeadingTo(pages, index) : [];
    for (const scan of page.verdict.scans ?? []) {
      const inForm = isFormPage(page) || leading.length > 0;
      const indexes = inForm ? [...leading, index, ...pagesFollowing(pages, index)] : [index];
      const place = {
        scan: { ...page.facts, ...scan },
        indexes,
        inForm,
        inPassing: !inForm && page.role === 'unknown' && !page.texts.length,
      };
      places.set(scan.key, [...(places.get(scan.key) ?? []), place]);
    }
  });
  return [...places.values()];
}

function describeDocument(places) {
  const ownForm = places.some(place => place.inForm);
  const indexes = places.filter(place => place.inForm === ownForm).flatMap(place => place.indexes);
  const { key, issuerName, issueDate, totalCents } = Object.assign(
    {},
    ...places.map(place => place.scan),
  );
  const pages = [...new Set(indexes)].sort((a, b) => a - b);
  return { accessKey: key, pages, ownForm, issuerName, issueDate, totalCents };
}

/** A page whose printed digits spell a key that another page's code gave is that document's. */
function withKnownDigits(pages) {
  const scans = pages.flatMap(page => page.verdict.scans ?? []);
  return pages.map(page => {
    const known = page.suggestions?.map(({ characters }) =>
      scans.find(scan => scan.key === characters),
    );
    if (!known?.length || !known.every(Boolean)) return page;
    return { ...page, suggestions: [], verdict: { ok: true, scans: known } };
  });
}

/**
 * Accounts for every page, counted from zero; each has a `role` and the `verdict` of pickKeys.
 * `documents` are `{ accessKey, pages, ownForm, issuerName, issueDate, totalCents }` in page order,
 * where `ownForm` says that the pages are the printed form. `unread` and `skipped` hold the rest.
 */
export function gatherDocuments(read) {
  const pages = withKnownDigits(read);
  // Beside a real form, a key in a covering note or a packing list is merely cited.
  const hasForm = pages.some(page => isFormPage(page) && !isKeyless(page));
  const documents = placesOfKeys(pages)
    .filter(places => !hasForm || !places.every(place => place.inPassing))
    .map(describeDocument)
    .sort((a, b) => a.pages[0] - b.pages[0]);
  return { documents, ...accountForRest(pages, documents) };
}
