import { parseCents, formatCents } from '#core';
import { barPattern } from '../drawing/codes.js';
import { code, gap, headed, stack } from '../layout/blocks.js';
import {
  amount,
  clock,
  day,
  decimal,
  documentNumber,
  freeText,
  isNonZero,
  joined,
  named,
  partyId,
  remarkLines,
} from '../values.js';
import {
  addressLine,
  itemBlock,
  keyLine,
  line,
  middle,
  paymentLines,
  qrBlock,
  quantityText,
  rollPages,
  RULE,
  spread,
  spreadIfAny,
  together,
  WIDTH,
} from './roll.js';

const TEST_MARK = ['= T E S T E =', ...Array(3).fill('>'.repeat(44))].join('\n');

function itemLines(item) {
  const { product, issqn, estimatedTaxes } = item;
  const taxes = estimatedTaxes && `(${decimal(estimatedTaxes)})*`;
  return itemBlock(
    item,
    spread(joined('  ', quantityText(item), taxes), decimal(item.total)),
    spreadIfAny('desconto sobre item', product.vDesc, '-'),
    spreadIfAny('acréscimo sobre item', product.vOutro, '+'),
    spreadIfAny('rateio de desconto sobre subtotal', product.vRatDesc, '-'),
    spreadIfAny('rateio de acréscimo sobre subtotal', product.vRatAcr, '+'),
    spreadIfAny('dedução para ISSQN', issqn.vDeducISSQN),
    spreadIfAny('base de cálculo ISSQN', issqn.vBC),
  );
}

function totalsBlock({ items, adjustments, total }) {
  // The XML's own sums leave services out, so these are added up here, in cents.
  const sum = name =>
    items.reduce((cents, { product }) => cents + (parseCents(product[name]) ?? 0), 0);
  const [discounts, additions] = [sum('vDesc'), sum('vOutro')];
  return together(
    spread('Total bruto de itens', formatCents(sum('vProd'))),
    discounts > 0 && spread('Total de descontos sobre item', formatCents(-discounts)),
    additions > 0 && spread('Total de acréscimos sobre item', `+${formatCents(additions)}`),
    spreadIfAny('Desconto sobre subtotal', adjustments.vDescSubtot, '-'),
    spreadIfAny('Acréscimo sobre subtotal', adjustments.vAcresSubtot, '+'),
    spread('TOTAL R$', amount(total), true, 11),
  );
}

/** The full extract of a CF-e SAT. */
export function couponExtract(coupon, marks) {
  const { issuer, recipient, delivery, isTest, estimatedTaxes, issuedAt } = coupon;
  const name = `Extrato Nº ${isTest ? '000000' : coupon.number}`;
  const registrations = [
    named('CNPJ', partyId(issuer)),
    named('IE', issuer.stateId),
    named('IM', issuer.cityId),
  ];
  const heading = [
    middle(issuer.tradeName, true, 10),
    middle(issuer.name, true, 9),
    middle(addressLine(issuer)),
    middle(joined('  ', ...registrations), false, 7.5),
    RULE,
    middle(`${name}\nCUPOM FISCAL ELETRÔNICO - SAT`, true, 10),
    isTest && middle(TEST_MARK, true),
    RULE,
  ];
  const legend = spread(
    '# | COD | DESC | QTD | UN | VL UN R$ | (VL TR R$)*',
    'VL ITEM R$',
    true,
    6.5,
  );
  const sellerNotes = joined(
    '\n',
    freeText(coupon.notes),
    isNonZero(estimatedTaxes) &&
      `Valor aproximado dos tributos deste cupom (conforme Lei Fed. 12.741/2012): R$ ${decimal(estimatedTaxes)}`,
    coupon.items.some(item => item.estimatedTaxes) && '* Valor aproximado dos tributos do item',
  );
  const notes = (title, text) =>
    text && headed(stack([RULE, line(title, true)]), line(text, false, 7));
  return rollPages(coupon, marks, name, heading, [
    line(`CPF/CNPJ do Consumidor: ${partyId(recipient) || 'Não identificado'}`),
    line(named('Razão Social/Nome', recipient?.name)),
    RULE,
    headed(legend, stack(coupon.items.map(itemLines))),
    RULE,
    totalsBlock(coupon),
    paymentLines(coupon.payments),
    spreadIfAny('Troco R$', coupon.change),
    notes('', remarkLines(coupon.fiscalRemarks)),
    notes('DADOS PARA ENTREGA', delivery && named('Endereço', addressLine(delivery))),
    notes('OBSERVAÇÕES DO CONTRIBUINTE', sellerNotes),
    together(
      RULE,
      middle(`SAT Nº ${documentNumber(coupon.device)}`, true),
      middle(joined(' - ', day(issuedAt), clock(issuedAt))),
      keyLine(coupon.key),
      gap(3),
      code(barPattern(coupon.key), WIDTH, WIDTH, 30),
      gap(4),
      qrBlock(coupon.qr),
      coupon.key.startsWith('35') &&
        middle('Consulte o QR Code pelo aplicativo "De olho na nota"', false, 7),
    ),
  ]);
}
