import { widthOf } from '../drawing/text.js';
import { atLeast, beside, framed, gap, headed, INSET, prose, stack, unbroken } from './blocks.js';

const LABEL = { size: 6, smallest: 4.5 };
const OVER_LABEL = gap(0.8);

/** Every form repeats the same few hundred labels. The limit is for those that an XML names. */
const MOST_KEPT = 1000;
const labels = new Map();

export function label(text, width) {
  const kept = labels.get(text);
  if (kept?.width === width) return kept;
  if (labels.size === MOST_KEPT) labels.clear();
  const block = prose(text, width, LABEL);
  if (text.length < 100) labels.set(text, block);
  return block;
}

/** A box with a small label over its value. The value shrinks a little, then wraps. */
export function field(name, value, width, { size = 10, bold, align } = {}) {
  const text = atLeast(size * 1.15, prose(value, width, { size, smallest: 7, bold, align }));
  return framed(stack([OVER_LABEL, label(name, width), text]));
}

function widthsOf(cells, width) {
  const shares = cells.reduce((sum, cell) => sum + (cell[2] ?? 1), 0);
  return cells.map(cell => (width * (cell[2] ?? 1)) / shares);
}

/** A row of fields from `[label, value, share of the width, style]`. Falsy cells are left out. */
export function fieldRow(list, width, rowStyle) {
  const cells = list.filter(Boolean);
  const widths = widthsOf(cells, width);
  const boxes = cells.map(([name, value, , style], i) =>
    field(
      name,
      value ?? '',
      widths[i],
      style && rowStyle ? { ...rowStyle, ...style } : (style ?? rowStyle),
    ),
  );
  return unbroken(beside(boxes));
}

/** The same with no boxes, and each value on the line of its label. */
export function inlineRow(cells, width, labelWidth) {
  const widths = widthsOf(cells, width);
  const pairs = cells.flatMap(([name, value], i) => {
    const taken = i === 0 ? labelWidth : widthOf(name, LABEL.size) + 2 * INSET + 1;
    return [
      stack([gap(1.8), label(name, taken)]),
      prose(value ?? '', widths[i] - taken, { size: 8, smallest: 6.5, bold: true }),
    ];
  });
  return unbroken(atLeast(9.2, beside(pairs)));
}

/** A labelled box of running text, which may continue on the next page. */
export function textBox(name, text, width) {
  const later = () => label(`${name} (CONTINUAÇÃO)`.trim(), width);
  return framed(headed(label(name, width), prose(text, width, { size: 7 }), later), {
    padding: 1.5,
  });
}

/** Makes `section(title, ...blocks)` from a function that draws a title. */
export const sectionsWith =
  heading =>
  (title, ...blocks) =>
    headed(heading(title), stack(blocks), () => heading(`${title} (CONTINUAÇÃO)`));
