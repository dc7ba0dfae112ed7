import { qrPattern } from '../drawing/codes.js';
import { atLeast, beside, code, stack } from '../layout/blocks.js';
import { textBox } from '../layout/fields.js';
import { A4, paginate, roomOn } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import { joined, remarkLines } from '../values.js';
import { danfeHeader, receiptStub } from './danfeHeader.js';
import { itemsTable } from './danfeItems.js';
import { additionalText } from './danfeNotes.js';
import {
  billingSection,
  classicTotals,
  issqnSection,
  partySections,
  reformLayoutTotals,
  section,
  shippingSection,
} from './danfeSections.js';
import { middleBox, WIDTH } from './shared.js';

/** Notes issued from this day on have the layout of NT 2026.010. */
const REFORM_LAYOUT_SINCE = '2026-12-01';

const NOTES_HEIGHT = { least: 64, usual: 150 };
const AUTHORITY_WIDTH = 170;
const QR_WIDTH = 104;

function additionalData(invoice) {
  const { qr, contingencyNote, fiscalRemarks } = invoice;
  const width = WIDTH - AUTHORITY_WIDTH - (qr ? QR_WIDTH : 0);
  const reserved = joined('\n', contingencyNote, remarkLines(fiscalRemarks));
  const boxes = beside([
    textBox('INFORMAÇÕES COMPLEMENTARES', additionalText(invoice), width),
    textBox('RESERVADO AO FISCO', reserved, AUTHORITY_WIDTH),
    qr && middleBox(code(qrPattern(qr), QR_WIDTH, QR_WIDTH - 4, QR_WIDTH - 4)),
  ]);
  return section('DADOS ADICIONAIS', atLeast(NOTES_HEIGHT.least, boxes));
}

export function danfe(invoice, marks) {
  const isReformLayout = invoice.issuedAt >= REFORM_LAYOUT_SINCE;
  const { banners, footer, watermarks } = pageMarks(marks, invoice, WIDTH);
  const stub = receiptStub(invoice);
  const header = stack([banners, danfeHeader(invoice, isReformLayout)]);
  const issqn = issqnSection(invoice);
  const main = stack([
    ...partySections(invoice),
    billingSection(invoice),
    ...(isReformLayout ? [...reformLayoutTotals(invoice), issqn] : classicTotals(invoice)),
    shippingSection(invoice),
    section('DADOS DOS PRODUTOS / SERVIÇOS', itemsTable(invoice.items)),
  ]);

  // The additional data stays at the foot of the first sheet. It takes all the room that the
  // items leave, or else its usual height, and what is left of it follows the last item.
  const aboveNotes = !isReformLayout && issqn;
  const spare = roomOn(A4, stub, header, main, aboveNotes, footer);
  const room = Math.max(spare, NOTES_HEIGHT.usual);
  const notes = additionalData(invoice);
  const [firstNotes, laterNotes] = notes.height <= room ? [notes] : notes.split(room);
  const firstFoot = stack([aboveNotes, firstNotes]);
  const body = stack([main, laterNotes]);
  return paginate({ paper: A4, stub, header, body, firstFoot, footer, watermarks });
}
