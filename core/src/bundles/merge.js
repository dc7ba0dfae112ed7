import { ParseSpeeds, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { Refusal } from '../errors/index.js';

// pdf-lib is large: the app imports this file on demand, and core's index leaves it out.

/** One bookmark a document, so that a reader's side panel lists them. */
function addBookmarks({ context, catalog }, starts) {
  const outline = context.nextRef();
  const refs = starts.map(() => context.nextRef());
  starts.forEach(({ title, page }, i) => {
    const item = {
      Title: PDFHexString.fromText(title),
      Parent: outline,
      Prev: refs[i - 1],
      Next: refs[i + 1],
      Dest: [page.ref, 'Fit'],
    };
    context.assign(refs[i], context.obj(item));
  });
  const root = {
    Type: 'Outlines',
    First: refs[0],
    Last: refs[refs.length - 1],
    Count: refs.length,
  };
  context.assign(outline, context.obj(root));
  catalog.set(PDFName.of('Outlines'), outline);
}

/** Joins PDFs in the order that they are added. One that is refused leaves the others whole. */
export async function createMerger(title) {
  const merged = await PDFDocument.create({ updateMetadata: false });
  merged.setTitle(title);
  const starts = [];

  async function pagesOf(bytes) {
    const source = await PDFDocument.load(bytes, {
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
    });
    return merged.copyPages(source, source.getPageIndices());
  }

  async function add(bookmark, bytes) {
    const pages = await pagesOf(bytes).catch(() => []);
    if (!pages.length) throw new Refusal('pdf_damaged');
    for (const page of pages) merged.addPage(page);
    starts.push({ title: bookmark, page: pages[0] });
  }

  function end() {
    addBookmarks(merged, starts);
    return merged.save({
      useObjectStreams: false,
      objectsPerTick: Infinity,
      updateFieldAppearances: false,
    });
  }

  return { add, end };
}
