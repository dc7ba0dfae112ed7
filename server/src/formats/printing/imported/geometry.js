import { PDFName } from '@cantoo/pdf-lib';

/** What viewers assume of a page that states no size. */
const LETTER = [0, 0, 612, 792];

export const numbers = array => array.asArray().map((_, i) => array.lookup(i).asNumber());

export const written = values => values.map(value => value.toFixed(4)).join(' ');

/** A PDF rectangle may name any two opposite corners. */
export function corners(array) {
  const [x1, y1, x2, y2] = numbers(array);
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function visibleBox(node) {
  const hasSize = node.getInheritableAttribute(PDFName.of('MediaBox'));
  const media = hasSize ? corners(node.MediaBox()) : LETTER;
  const crop = node.CropBox() ? corners(node.CropBox()) : media;
  const box = media.map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, crop[i]));
  return box[2] > box[0] && box[3] > box[1] ? box : media;
}

/** The page as a reader sees it: its size, and the matrix that sets its content upright. */
export function viewOf(page) {
  const [left, bottom, right, top] = visibleBox(page.node);
  const quarterTurns = Math.round(page.getRotation().angle / 90) & 3;
  const [across, up] = [right - left, top - bottom];
  return {
    width: quarterTurns % 2 ? up : across,
    height: quarterTurns % 2 ? across : up,
    clip: [left, bottom, across, up],
    upright: [
      [1, 0, 0, 1, -left, -bottom],
      [0, -1, 1, 0, -bottom, right],
      [-1, 0, 0, -1, right, top],
      [0, 1, -1, 0, top, -left],
    ][quarterTurns],
  };
}
