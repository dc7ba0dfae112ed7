import { groupKey } from '#core';
import { qrPattern } from '../drawing/codes.js';
import { printable, widthOf } from '../drawing/text.js';
import {
  beside,
  centred,
  code,
  cutLine,
  INSET,
  prose,
  sheetNumber,
  stack,
  unbroken,
} from '../layout/blocks.js';
import { paginate, ROLL } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import { decimal, isNonZero, joined, postcode } from '../values.js';
import { paymentName } from './payments.js';

/* Parts that the two till-roll forms have in common. */

export const WIDTH = ROLL.inner;

const SIZE = 8;

export const RULE = cutLine(WIDTH, 6);

export const line = (text, bold, size = SIZE) => prose(text ?? '', WIDTH, { size, bold });

export const middle = (text, bold, size = SIZE) => centred(text ?? '', WIDTH, size, bold);

export const together = (...blocks) => unbroken(stack(blocks));

/** Text on the left and an amount on the right. */
export function spread(left, right, bold, size = SIZE) {
  const taken = Math.min(widthOf(printable(right), size, bold) + 2 * INSET + 1, WIDTH / 2);
  return unbroken(
    beside([
      prose(left, WIDTH - taken, { size, bold }),
      prose(right, taken, { size, bold, align: 'right' }),
    ]),
  );
}

export const spreadIfAny = (left, value, sign = '') =>
  isNonZero(value) && spread(left, sign + decimal(value));

/** An item stays on one page, unless its note is too long for that. */
export function itemBlock({ position, code: itemCode, name, note }, ...amounts) {
  const title = line(joined('  ', position.padStart(3, '0'), itemCode, name));
  const block = stack([title, note && line(note, false, 7), ...amounts]);
  return block.height < 200 ? unbroken(block) : block;
}

export const quantityText = ({ quantity, unit, unitPrice }) =>
  `${decimal(quantity, 0)} ${unit} x ${decimal(unitPrice)}`;

export const paymentLines = payments =>
  stack(payments.map(each => spread(paymentName(each), decimal(each.value))));

export const addressLine = party =>
  joined(
    ', ',
    party.street,
    party.district,
    joined(' - ', party.city, party.state),
    party.postcode && `CEP ${postcode(party)}`,
  );

export const keyLine = key =>
  prose(groupKey(key), WIDTH, { size: SIZE, smallest: 6, bold: true, align: 'center' });

/** At least 25 mm, and larger for a long text, so that its modules stay printable. */
export function qrBlock(text) {
  const pattern = qrPattern(text);
  const side = Math.min(Math.max(pattern.columns * 1.8, 110), WIDTH);
  return code(pattern, WIDTH, side, side);
}

/** A long roll is cut into sheets, each of which says whose it is. */
export function rollPages(document, marks, name, heading, blocks) {
  const { banners, footer, watermarks } = pageMarks(marks, document, WIDTH);
  const sheet = sheetNumber(`${name} - Folha `, WIDTH, { size: 7, align: 'right' });
  const numbered = { ...sheet, draw: (page, ...at) => page.isAlone || sheet.draw(page, ...at) };
  return paginate({
    paper: ROLL,
    header: stack([banners, ...heading]),
    body: stack(blocks),
    footer: stack([numbered, footer]),
    watermarks,
  });
}
