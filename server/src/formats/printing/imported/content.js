import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFStream,
} from '@cantoo/pdf-lib';
import { corners, numbers, written } from './geometry.js';

/** An annotation's Hidden and NoView flags. */
const HIDDEN = 0b100010;

// The rest could run scripts, or pull the file's other pages into the copy.
const KEPT_ENTRIES = /^\/(Type|Parent|Contents|Resources|MediaBox|CropBox|Rotate|UserUnit|Group)$/;

const get = (dict, name) => dict?.lookup?.(PDFName.of(name));

/** Operators that draw an annotation (a filled field, a stamp) as part of its page. */
function flattened(node, annotation) {
  const normal = get(get(annotation, 'AP'), 'N');
  const look = normal instanceof PDFDict ? normal.lookup(get(annotation, 'AS')) : normal;
  if (!(look instanceof PDFStream) || get(annotation, 'F')?.asNumber() & HIDDEN) return '';
  const [box, place, matrix] = [
    get(look.dict, 'BBox'),
    get(annotation, 'Rect'),
    get(look.dict, 'Matrix'),
  ];
  if (!(box instanceof PDFArray && place instanceof PDFArray)) return '';
  const [a, b, c, d, e, f] = matrix ? numbers(matrix) : [1, 0, 0, 1, 0, 0];
  const [x1, y1, x2, y2] = corners(box);
  const fitted = (p, q, shift, from, to) => {
    const ends = [x1, x2].flatMap(x => [y1, y2].map(y => p * x + q * y + shift));
    const scale = (to - from) / (Math.max(...ends) - Math.min(...ends) || 1);
    return [scale, from - Math.min(...ends) * scale];
  };
  const [left, bottom, right, top] = corners(place);
  const [[across, x], [up, y]] = [fitted(a, c, e, left, right), fitted(b, d, f, bottom, top)];
  look.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const name = node.newXObject('Annotation', node.context.register(look));
  return `q ${written([across, 0, 0, up, x, y])} cm ${name} Do Q\n`;
}

export function addOperators(node, before, after) {
  const stream = text => node.context.register(node.context.stream(text));
  node.addContentStream(stream(''));
  node.wrapContentStreams(stream(before), stream(after));
}

const operatorsOf = streams =>
  streams
    .filter(each => each instanceof PDFRawStream)
    .map(stream => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');

/** A copy of `resources` with only the pictures and forms that `streams` draw, at any depth. */
function usedResources(resources, streams, seen) {
  const offered = get(resources, 'XObject');
  if (!(offered instanceof PDFDict)) return resources;
  const used = resources.context.obj({});
  for (const pending = [streams]; pending.length > 0;) {
    for (const [, name] of operatorsOf(pending.pop()).matchAll(/\/([^\s/]{1,127})\s+Do\b/g)) {
      const object = get(offered, name);
      if (!(object instanceof PDFStream) || used.has(PDFName.of(name))) continue;
      used.set(PDFName.of(name), offered.get(PDFName.of(name)));
      if (get(object.dict, 'Subtype') !== PDFName.of('Form')) continue;
      const own = get(object.dict, 'Resources');
      // A form with no resources of its own draws from those of its page.
      if (!own) pending.push([object]);
      else if (!seen.has(object)) {
        object.dict.set(PDFName.of('Resources'), usedResources(own, [object], seen.add(object)));
      }
    }
  }
  const copy = resources.clone();
  copy.set(PDFName.of('XObject'), used);
  return copy;
}

/** Many files list all their pictures on every page, which would hand over other documents' scans. */
function dropUnusedPictures(node) {
  const contents = node.Contents();
  const streams =
    contents instanceof PDFArray
      ? contents.asArray().map((_, i) => contents.lookup(i))
      : [contents];
  const resources = usedResources(node.Resources(), streams, new Set());
  if (resources) node.set(PDFName.of('Resources'), resources);
}

/** Leaves a page with only what it shows, so that nothing can lie on top of our marks. */
export function reduceToContent({ node }) {
  dropUnusedPictures(node);
  const annotations = node.Annots();
  const drawn = annotations?.asArray().map((_, i) => flattened(node, annotations.lookup(i)));
  if (drawn?.some(Boolean)) addOperators(node, 'q\n', `\nQ\n${drawn.join('')}`);
  for (const key of node.keys()) if (!KEPT_ENTRIES.test(key.asString())) node.delete(key);
}
