import { printable, widthOf, wrap } from '../drawing/text.js';
import { anchor, beside, centred, framed, headed, INSET, lineHeight } from './blocks.js';

const ROW_PADDING = 2.5;
const HEADING_SIZE = 5.5;

const widestLine = (text, size) =>
  Math.max(...text.split('\n').map(line => widthOf(line, size, true)));

/**
 * Each column gets what its longest cell needs, up to its `most`, and those with `least` share
 * what is left. When that is too little, the widest columns give way and their cells wrap.
 */
function columnWidths(columns, rows, width, size) {
  const wanted = columns.map(({ title, least, most = Infinity }, i) => {
    if (least) return least;
    let widest = widestLine(title, HEADING_SIZE);
    for (const row of rows) widest = Math.max(widest, widthOf(printable(row[i]), size));
    return Math.min(widest + 2 * INSET + 0.5, most);
  });
  const capped = cap => wanted.map((each, i) => (columns[i].least ? each : Math.min(each, cap)));
  const spare = widths => widths.reduce((left, each) => left - each, width);
  let widths = wanted;
  for (let cap = width; spare(widths) < 0; cap--) widths = capped(cap);
  const extra = spare(widths) / columns.filter(column => column.least).length;
  return widths.map((each, i) => (columns[i].least ? each + extra : each));
}

function rowOf(cells, step) {
  const lineCount = cells.reduce((most, lines) => Math.max(most, lines.length), 1);
  return { cells, height: lineCount * step + ROW_PADDING };
}

function rowsBlock(rows, grid) {
  const { widths, styles, width, size, step, grows } = grid;
  return {
    width,
    height: rows.reduce((sum, row) => sum + row.height, 0),
    grows,
    draw(page, x, top, height) {
      let left = x;
      const anchors = widths.map((each, i) => {
        page.frame(left, top, each, height);
        left += each;
        return anchor(left - each, each, styles[i].align);
      });
      let y = top;
      for (const { cells, height: rowHeight } of rows) {
        const baseline = y + ROW_PADDING / 2 + size * 0.9;
        cells.forEach((lines, i) =>
          lines.forEach((line, n) => page.text(line, anchors[i], baseline + n * step, styles[i])),
        );
        y += rowHeight;
        if (y < top + height - 1) page.line(x, y, x + width, y, { faint: true });
      }
    },
    split(room) {
      let count = 0;
      while (count < rows.length - 1 && rows[count].height <= room) room -= rows[count++].height;
      const [head, rest] = [rows.slice(0, count), rows.slice(count)];
      // Only a very tall row is cut between two pages.
      const lines = Math.floor((room - ROW_PADDING) / step);
      if (rest[0]?.height > 25 * step && lines > 2) {
        const { cells } = rest[0];
        const part = (from, to) => cells.map(cell => cell.slice(from, to));
        head.push(rowOf(part(0, lines), step));
        rest[0] = rowOf(part(lines), step);
      }
      return head.length > 0 ? [rowsBlock(head, grid), rowsBlock(rest, grid)] : null;
    },
  };
}

/** Rows of text under `{ title, align, least, most }` columns, at least one of them with `least`. */
export function table(columns, rows, width, { size = 7, grows } = {}) {
  const widths = columnWidths(columns, rows, width, size);
  const step = lineHeight(size);
  const styles = columns.map(({ align }) => ({ size, align }));
  const titles = columns.map(({ title }, i) =>
    framed(centred(title, widths[i], HEADING_SIZE, true), { padding: 1.5, middle: true }),
  );
  const wrapped = row => row.map((text, i) => wrap(text, widths[i] - 2 * INSET, size));
  const body = rows.map(row => rowOf(wrapped(row), step));
  return headed(beside(titles), rowsBlock(body, { widths, styles, width, size, step, grows }));
}

/** A table of short entries, several to a row. */
export function tableAcross(count, columns, entries, width, options) {
  const blank = columns.map(() => '');
  const across = each => Array.from({ length: count }, (_, i) => each(i)).flat();
  const rows = Array.from({ length: Math.max(1, Math.ceil(entries.length / count)) }, (_, row) =>
    across(i => entries[row * count + i] ?? blank),
  );
  return table(
    across(() => columns),
    rows,
    width,
    options,
  );
}
