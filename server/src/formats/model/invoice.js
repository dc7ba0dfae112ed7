import { NOT_PURCHASES } from '#core';
import { child, children } from '../xml/tree.js';
import {
  all,
  allTexts,
  allValues,
  NOBODY,
  readBilling,
  readParty,
  readReformTaxes,
  readRemarks,
  texts,
  variant,
} from './nodes.js';

/** Elements of a product that the law wants printed: lots, medicines, vehicles, arms and fuel. */
const PARTICULARS = new Set(['rastro', 'med', 'veicProd', 'arma', 'comb']);

/** By finNFe (NT 2025.002). */
const PURPOSES = new Map([
  ['2', 'complement'],
  ['3', 'adjustment'],
  ['4', 'return'],
  ['5', 'credit'],
  ['6', 'debit'],
]);

function purposeOf({ finNFe, tpNF }) {
  const stated = PURPOSES.get(finNFe) ?? 'normal';
  return tpNF === '0' && !NOT_PURCHASES.includes(stated) ? 'entry' : stated;
}

/** A product without one has "SEM GTIN", or zeros. */
const gtinOf = (text = '') => (/^(?!0+$)\d{8,14}$/.test(text) ? text : null);

export function readItem(node, index) {
  const productNode = child(node, 'prod');
  const taxes = child(node, 'imposto');
  const product = texts(productNode);
  const particulars = productNode?.children.filter(each => PARTICULARS.has(each.name)) ?? [];
  return {
    position: node.attributes.nItem ?? String(index + 1),
    code: product.cProd ?? '',
    gtin: gtinOf(product.cEAN),
    taxedGtin: gtinOf(product.cEANTrib),
    orderNumber: product.xPed || null,
    name: product.xProd ?? '',
    note: texts(node).infAdProd,
    unit: product.uCom ?? '',
    quantity: product.qCom,
    unitPrice: product.vUnCom,
    total: product.vProd,
    product,
    particulars: particulars.map(each => texts(each)),
    icms: variant(taxes, 'ICMS'),
    ipi: texts(child(child(taxes, 'IPI'), 'IPITrib')),
    issqn: texts(child(taxes, 'ISSQN')),
    selective: texts(child(taxes, 'IS')),
    reform: readReformTaxes(child(taxes, 'IBSCBS')),
    estimatedTaxes: texts(taxes).vItem12741,
  };
}

function readReformTotals(total) {
  const group = child(total, 'IBSCBSTot');
  if (!group && !child(total, 'ISTot')) return null;
  return {
    ...texts(group),
    ...texts(group, 'gIBS/gIBSUF'),
    ...texts(group, 'gIBS/gIBSMun'),
    ...texts(group, 'gCBS'),
    ...texts(group, 'gMono'),
    ...texts(total, 'ISTot'),
    ...texts(total),
  };
}

function readShipping(node) {
  return {
    payer: texts(node).modFrete,
    carrier: readParty(child(node, 'transporta')) ?? NOBODY,
    vehicle: texts(node, 'veicTransp'),
    trailers: allTexts(node, 'reboque'),
    volumes: allTexts(node, 'vol'),
    seals: allValues(node, 'vol/lacres/nLacre'),
  };
}

/** An NF-e or NFC-e of layout 2.00 to 4.00. Groups of taxes keep the layout's own field names. */
export function readInvoice(info) {
  const ide = texts(info, 'ide');
  const total = child(info, 'total');
  const totals = texts(total, 'ICMSTot');
  const extra = child(info, 'infAdic');
  const supplement = texts(info.parent, 'infNFeSupl');
  // Before 4.00 each payment was a "pag" of its own.
  const payments = [...allTexts(info, 'pag/detPag'), ...allTexts(info, 'pag')];
  return {
    number: ide.nNF ?? '',
    issuedAt: ide.dhEmi ?? ide.dEmi ?? '',
    leftAt: ide.dhSaiEnt ?? [ide.dSaiEnt, ide.hSaiEnt].filter(Boolean).join('T'),
    direction: ide.tpNF ?? '',
    purpose: purposeOf(ide),
    recipient: readParty(child(info, 'dest')),
    pickup: readParty(child(info, 'retirada')),
    delivery: readParty(child(info, 'entrega')),
    items: children(info, 'det').map(readItem),
    totals,
    total: totals.vNF,
    services: texts(total, 'ISSQNtot'),
    withheld: texts(total, 'retTrib'),
    reformTotals: readReformTotals(total),
    shipping: readShipping(child(info, 'transp')),
    ...readBilling(child(info, 'cobr')),
    payments: payments
      .filter(each => each.tPag)
      .map(({ tPag, xPag, vPag }) => ({ method: tPag, name: xPag, value: vPag })),
    change: texts(info, 'pag').vTroco,
    references: all(info, 'ide/NFref')
      .flatMap(each => each.children)
      .map(each => ({ kind: each.name, key: each.text.trim(), ...texts(each) })),
    purchase: texts(info, 'compra'),
    export: texts(info, 'exporta'),
    notes: texts(extra).infCpl,
    fiscalNotes: texts(extra).infAdFisco,
    remarks: readRemarks(extra, 'obsCont'),
    fiscalRemarks: readRemarks(extra, 'obsFisco'),
    qr: supplement.qrCode,
    lookupAddress: supplement.urlChave,
  };
}
