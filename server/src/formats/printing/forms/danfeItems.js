import { table } from '../layout/table.js';
import { amount, day, decimal, isNonZero, joined } from '../values.js';
import { WIDTH } from './shared.js';

const plain = text => text;
const trimmed = text => decimal(text, 0);

const PARTICULARS = {
  nLote: ['Lote', plain],
  qLote: ['Qtd.', trimmed],
  dFab: ['Fab.', day],
  dVal: ['Val.', day],
  cProdANVISA: ['ANVISA', plain],
  vPMC: ['PMC', decimal],
  chassi: ['Chassi', plain],
  xCor: ['Cor', plain],
  nMotor: ['Motor', plain],
  nSerie: ['Série', plain],
  anoFab: ['Ano fab.', plain],
  anoMod: ['Ano mod.', plain],
  nCano: ['Cano', plain],
  descr: ['Descrição', plain],
  cProdANP: ['Cód. ANP', plain],
};

const SUBSTITUTION = { vBCST: 'BC ST', vICMSST: 'ICMS ST', vFCP: 'FCP', vFCPST: 'FCP ST' };

/** A name and its values, which a line break must not part. */
const pair = (name, ...values) =>
  values.some(Boolean) && joined(' ', `${name}:`, ...values).replaceAll(' ', '\u00a0');

const taxPair = (name, { rate, value }) => pair(name, rate && `${decimal(rate)}%`, decimal(value));

const particularsLine = group =>
  Object.keys(group)
    .filter(name => group[name] && Object.hasOwn(PARTICULARS, name))
    .map(name => `${PARTICULARS[name][0]}: ${PARTICULARS[name][1](group[name])}`)
    .join('  ');

const reformLine = ({ situation, classification, base, state, city, federal }) =>
  joined(
    '  ',
    pair('CST IBS/CBS', situation),
    pair('cClassTrib', classification),
    pair('BC', decimal(base)),
    taxPair('IBS UF', state),
    taxPair('IBS Mun.', city),
    taxPair('CBS', federal),
  );

function description({ name, note, particulars, product, icms, reform, selective }) {
  const substitution = Object.keys(SUBSTITUTION)
    .filter(field => isNonZero(icms[field]))
    .map(field => pair(SUBSTITUTION[field], decimal(icms[field])));
  // The manual wants both printed where the taxed unit or its price differs from the one sold.
  const differs = (taxed, sold) =>
    product[taxed] && Number(product[taxed]) !== Number(product[sold]);
  const otherUnit =
    product.uTrib &&
    (differs('vUnTrib', 'vUnCom') || (product.uTrib !== product.uCom && differs('qTrib', 'qCom')));
  return joined(
    '\n',
    name,
    note,
    ...particulars.map(particularsLine),
    otherUnit && `Trib.: ${trimmed(product.qTrib)} ${product.uTrib} x ${decimal(product.vUnTrib)}`,
    product.nFCI && `FCI: ${product.nFCI}`,
    substitution.join('  '),
    reform && reformLine(reform),
    selective.vIS &&
      joined(
        '  ',
        pair('BC IS', decimal(selective.vBCIS)),
        taxPair('IS', { rate: selective.pIS, value: selective.vIS }),
      ),
  );
}

const centre = (title, cell) => ({ title, cell, align: 'center' });
const figure = (title, cell) => ({ title, cell, align: 'right' });

function columnsFor(items) {
  const situation = items.some(({ icms }) => icms.CSOSN) ? 'CSOSN' : 'CST';
  return [
    { title: 'CÓDIGO\nPRODUTO', cell: item => item.code, most: 74 },
    { title: 'DESCRIÇÃO DO PRODUTO / SERVIÇO', cell: description, least: 120 },
    centre('NCM/SH', ({ product }) => product.NCM ?? ''),
    centre(situation, ({ icms }) => (icms.orig ?? '') + (icms.CST ?? icms.CSOSN ?? '')),
    centre('CFOP', ({ product }) => product.CFOP ?? ''),
    centre('UN', item => item.unit),
    figure('QUANT.', item => decimal(item.quantity, 4)),
    figure('VALOR\nUNIT.', item => decimal(item.unitPrice)),
    figure('VALOR\nTOTAL', item => decimal(item.total)),
    items.some(({ product }) => isNonZero(product.vDesc)) &&
      figure('VALOR\nDESC.', ({ product }) => amount(product.vDesc)),
    figure('B. CÁLC.\nICMS', ({ icms }) => amount(icms.vBC)),
    figure('VALOR\nICMS', ({ icms }) => amount(icms.vICMS)),
    figure('VALOR\nIPI', ({ ipi }) => amount(ipi.vIPI)),
    figure('ALÍQ.\nICMS', ({ icms }) => amount(icms.pICMS)),
    figure('ALÍQ.\nIPI', ({ ipi }) => amount(ipi.pIPI)),
  ].filter(Boolean);
}

export function itemsTable(items) {
  const columns = columnsFor(items);
  const rows = items.map(item => columns.map(column => column.cell(item)));
  return table(columns, rows, WIDTH, { size: 6.5, grows: true });
}
