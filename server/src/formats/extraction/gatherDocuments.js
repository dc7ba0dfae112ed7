// Turns what was read on each page into documents, and gives each its pages.
import { Refusal } from '#core';

const isFormPage = page => page.role === 'form' || page.role === 'scan';

const isKeyless = page => page.verdict.code === 'no_key' && page.role !== 'foreign';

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
        scan,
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
  const { key, issueDate, totalCents } = Object.assign({}, ...places.map(place => place.scan));
  const pages = [...new Set(indexes)].sort((a, b) => a - b);
  return { accessKey: key, pages, ownForm, issueDate, totalCents };
}

function refusalOf(pages) {
  const refusals = pages.map(page => page.verdict).filter(verdict => !verdict.ok);
  const named = code => refusals.find(refusal => refusal.code === code && !refusal.lookalike);
  const { code, name } = named('unsupported_model') ??
    named('invalid_check_digit') ?? { code: 'no_key' };
  return new Refusal(code, name && { name });
}

/** `pages` each have a `role` and the `verdict` of pickKeys. Throws the Refusal that says most. */
export function gatherDocuments(pages) {
  // Beside a real form, a key in a covering note or a packing list is merely cited.
  const hasForm = pages.some(page => isFormPage(page) && !isKeyless(page));
  const documents = placesOfKeys(pages)
    .filter(places => !hasForm || !places.every(place => place.inPassing))
    .map(describeDocument);
  if (!documents.length) throw refusalOf(pages);
  return documents.sort((a, b) => a.pages[0] - b.pages[0]);
}
