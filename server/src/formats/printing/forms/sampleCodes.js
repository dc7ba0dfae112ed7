import { groupKey } from '#core';
import { barPattern, qrPattern } from '../drawing/codes.js';
import { centred, code, cutLine, gap, stack, unbroken } from '../layout/blocks.js';
import { A4, paginate } from '../layout/pages.js';

const WIDTH = A4.inner;

// Each code has a band of the page to itself, so that a camera sees one at a time.
const sample = ({ title, note, barcode, qr }) =>
  unbroken(
    stack([
      cutLine(WIDTH, 20),
      centred(title, WIDTH, 12, true),
      centred(note ?? '', WIDTH, 9),
      gap(4),
      barcode && code(barPattern(barcode), WIDTH, 440, 44),
      barcode && stack([gap(2), centred(groupKey(barcode), WIDTH, 9)]),
      qr && code(qrPattern(qr), WIDTH, 120, 120),
    ]),
  );

export function sampleCodesSheet(samples, heading) {
  const header = stack([
    centred(heading, WIDTH, 16, true),
    centred('Documentos fictícios, sem valor fiscal / Made-up documents', WIDTH, 9),
  ]);
  return paginate({ paper: A4, header, body: stack(samples.map(sample)) });
}
