import { centred, framed, unbroken } from '../layout/blocks.js';
import { fieldRow, sectionsWith } from '../layout/fields.js';
import { table } from '../layout/table.js';
import { WIDTH } from './shared.js';

/* The look of the DACTE: bold values in low boxes, under shaded title bars. */

export const VALUE = { size: 8, bold: true };

export const section = sectionsWith(title =>
  framed(centred(title, WIDTH, 6.5, true), { padding: 0.8, color: [0.93, 0.93, 0.93] }),
);

export const whole = (title, ...blocks) => unbroken(section(title, ...blocks));

export const row = (...cells) => fieldRow(cells, WIDTH, VALUE);

/** A table whose columns share the width, from `[title, entry => text, align]`; none if empty. */
export function listOf(entries, ...columns) {
  const layout = columns.map(([title, , align]) => ({ title, align, least: 40 }));
  const rows = entries.map(entry => columns.map(([, cell]) => cell(entry) ?? ''));
  return rows.length > 0 && table(layout, rows, WIDTH);
}

export const listSection = (title, entries, ...columns) =>
  entries.length > 0 && section(title, listOf(entries, ...columns));
