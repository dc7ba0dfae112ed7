import { groupKey } from '#core';
import { barPattern } from '../drawing/codes.js';
import { centred, code, framed, gap, prose, stack } from '../layout/blocks.js';
import { sectionsWith } from '../layout/fields.js';
import { A4 } from '../layout/pages.js';

/* Parts of the sheets that have no official layout: the summary and the correction letter. */

export const WIDTH = A4.inner;

export const section = sectionsWith(title =>
  stack([gap(14), prose(title, WIDTH, { size: 9, bold: true }), gap(2)]),
);

const box = (...blocks) => framed(stack(blocks), { padding: 10 });

export const sheetHeading = (title, subtitle, accessKey) =>
  stack([
    box(centred(title, WIDTH, 20, true), gap(4), centred(subtitle, WIDTH, 12, true)),
    box(
      code(barPattern(accessKey), WIDTH, 420, 52),
      gap(6),
      centred('CHAVE DE ACESSO', WIDTH, 7),
      centred(groupKey(accessKey), WIDTH, 14, true),
    ),
  ]);
