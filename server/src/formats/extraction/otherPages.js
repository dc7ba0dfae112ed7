// Says of each page that is in no document why it is not.

/** A page that never was a document of its own gets the name of what it is. */
function skippedAs({ role, verdict, isSlip, name }) {
  if (role === 'blank' && !verdict.ok) return 'blank';
  if (isSlip) return 'slip';
  const isWords = ['foreign', 'unknown', 'letter'].includes(role) && verdict.code === 'no_key';
  return verdict.ok || (isWords && !name) ? 'other' : null;
}

function refusalOn({ code, lookalike, name, characters, suggestions }, page) {
  const named = name ?? page.name;
  const details = {
    ...((lookalike || page.name) && { lookalike: lookalike ?? 'unsupported_model' }),
    ...(named && { name: named }),
  };
  const misprinted = code === 'invalid_check_digit' &&
    characters && [{ characters, confirmable: false }];
  const offered = [suggestions, page.suggestions, misprinted].find(each => each?.length);
  return { code, details, ...(offered && { suggestions: offered }) };
}

const likeness = ({ code, details, suggestions = [] }) =>
  JSON.stringify([code, details, suggestions.map(each => each.characters)]);

/** Adds a page to the list, as part of the entry before it if that says the same. */
function addPage(list, entry, index) {
  const last = list.at(-1);
  if (last?.pages.at(-1) === index - 1 && likeness(last) === likeness(entry))
    last.pages.push(index);
  else list.push({ ...entry, pages: [index] });
}

/**
 * `unread` are `{ pages, code, details, suggestions }`, for what may be a document that was not
 * taken. `skipped` are `{ pages, code }`, where the code is blank, slip or other.
 */
export function accountForRest(pages, documents) {
  const taken = new Set(documents.flatMap(document => document.pages));
  const [unread, skipped] = [[], []];
  pages.forEach((page, index) => {
    if (taken.has(index)) {
      // One picture may show several papers.
      for (const other of page.verdict.refusals ?? [])
        addPage(unread, refusalOn(other, page), index);
      return;
    }
    const code = page.suggestions?.length ? null : skippedAs(page);
    if (code) addPage(skipped, { code }, index);
    else addPage(unread, refusalOn(page.verdict, page), index);
  });
  if (!documents.length && !unread.length) {
    return { unread: [{ code: 'no_key', details: {}, pages: [...pages.keys()] }], skipped: [] };
  }
  // "No access key found in this file" is true only of a file that has nothing else to show.
  const isAlone = !documents.length && unread.length === 1;
  for (const entry of unread) if (entry.code === 'no_key' && !isAlone) entry.code = 'page_no_key';
  return { unread, skipped };
}
