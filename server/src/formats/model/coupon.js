import { child, children } from '../xml/tree.js';
import { readItem } from './invoice.js';
import { allTexts, couponTime, readParty, readRemarks, texts } from './nodes.js';

/** A CF-e SAT. Its XML holds the parts of the QR's text, and not the text itself. */
export function readCoupon(info, key) {
  const ide = texts(info, 'ide');
  const total = child(info, 'total');
  const extra = child(info, 'infAdic');
  const recipient = readParty(child(info, 'dest'));
  const stamp = `${ide.dEmi ?? ''}${ide.hEmi ?? ''}`;
  const { vCFe, vCFeLei12741 } = texts(total);
  return {
    number: ide.nCFe ?? '',
    device: ide.nserieSAT ?? '',
    issuedAt: couponTime(ide),
    recipient,
    delivery: readParty(child(info, 'entrega')),
    items: children(info, 'det').map(readItem),
    adjustments: texts(total, 'DescAcrEntr'),
    total: vCFe,
    estimatedTaxes: vCFeLei12741,
    payments: allTexts(info, 'pgto/MP').map(({ cMP, vMP }) => ({ method: cMP, value: vMP })),
    change: texts(info, 'pgto').vTroco,
    notes: texts(extra).infCpl,
    // Layout 0.08 moved these out of infAdic.
    fiscalRemarks: [...readRemarks(extra, 'obsFisco'), ...readRemarks(info, 'obsFisco')],
    qr: [key, stamp, vCFe, recipient?.id, ide.assinaturaQRCODE].join('|'),
  };
}
