import { gap, prose, stack, unbroken } from '../layout/blocks.js';
import { fieldRow, sectionsWith } from '../layout/fields.js';
import { NOBODY } from '../../model/nodes.js';
import {
  amount,
  clock,
  day,
  decimal,
  isNonZero,
  nameOf,
  partyId,
  phone,
  postcode,
} from '../values.js';
import { billCells, CENTER, hasAny, instalmentsTable, RIGHT, WIDTH } from './shared.js';

const FREIGHT_PAYERS = {
  0: '0 - Remetente (CIF)',
  1: '1 - Destinatário (FOB)',
  2: '2 - Terceiros',
  3: '3 - Próprio, remetente',
  4: '4 - Próprio, destinatário',
  9: '9 - Sem transporte',
};

export const section = sectionsWith(title =>
  stack([gap(2.5), prose(title, WIDTH, { size: 7, bold: true })]),
);

const row = (...cells) => fieldRow(cells, WIDTH);

const whole = (title, ...rows) => unbroken(section(title, ...rows));

/** A row of amounts, from labels by field name. The note's total stands out. */
const amounts = (values, labels) =>
  row(
    ...Object.entries(labels).map(([name, title]) => [
      title,
      amount(values[name]),
      1,
      { align: 'right', bold: name === 'vNF' },
    ]),
  );

/** The same for rare amounts: only those that the note has. */
function rareAmounts(values, labels) {
  const present = Object.entries(labels).filter(([name]) => isNonZero(values[name]));
  return present.length > 0 && amounts(values, Object.fromEntries(present));
}

function partySection(title, party, [first, second, third] = []) {
  return whole(
    title,
    row(['NOME / RAZÃO SOCIAL', party.name, 62], ['CNPJ / CPF', partyId(party), 21, CENTER], first),
    row(
      ['ENDEREÇO', party.street, 47],
      ['BAIRRO / DISTRITO', party.district, 24],
      ['CEP', postcode(party), 12, CENTER],
      second,
    ),
    row(
      ['MUNICÍPIO', party.state === 'EX' ? `${party.city} - ${party.country}` : party.city, 42],
      ['UF', party.state, 5, CENTER],
      ['FONE / FAX', phone(party), 15, CENTER],
      ['INSCRIÇÃO ESTADUAL', party.stateId, 21, CENTER],
      third,
    ),
  );
}

export const partySections = ({ recipient, pickup, delivery, issuedAt, leftAt }) => [
  partySection('DESTINATÁRIO / REMETENTE', recipient ?? NOBODY, [
    ['DATA DA EMISSÃO', day(issuedAt), 17, CENTER],
    ['DATA DA SAÍDA / ENTRADA', day(leftAt), 17, CENTER],
    ['HORA DA SAÍDA / ENTRADA', clock(leftAt), 17, CENTER],
  ]),
  pickup && partySection('INFORMAÇÕES DO LOCAL DE RETIRADA', pickup),
  delivery && partySection('INFORMAÇÕES DO LOCAL DE ENTREGA', delivery),
];

export const billingSection = ({ bill, instalments }) =>
  (hasAny(bill) || instalments.length > 0) &&
  section(
    'FATURA / DUPLICATAS',
    hasAny(bill) && row(...billCells(bill)),
    instalmentsTable(instalments),
  );

const ICMS = {
  vBC: 'BASE DE CÁLC. DO ICMS',
  vICMS: 'VALOR DO ICMS',
  vBCST: 'BASE DE CÁLC. ICMS ST',
  vST: 'VALOR DO ICMS ST',
};

const CHARGES = {
  vFrete: 'VALOR DO FRETE',
  vSeg: 'VALOR DO SEGURO',
  vDesc: 'DESCONTO',
  vOutro: 'OUTRAS DESPESAS',
};

const RARE = {
  vICMSDeson: 'ICMS DESONERADO',
  vFCP: 'VALOR DO FCP',
  vFCPST: 'VALOR DO FCP ST',
  vFCPSTRet: 'FCP ST RETIDO',
  vICMSUFRemet: 'ICMS UF REMETENTE',
  vICMSUFDest: 'ICMS UF DESTINO',
  vFCPUFDest: 'FCP UF DESTINO',
  vIPIDevol: 'IPI DEVOLVIDO',
  vICMSMono: 'ICMS MONOFÁSICO',
  vICMSMonoReten: 'ICMS MONO. RETENÇÃO',
  vICMSMonoRet: 'ICMS MONO. RETIDO',
};

const vProd = 'V. TOTAL DOS PRODUTOS';
const vNF = 'V. TOTAL DA NOTA';
const vIPI = 'VALOR DO IPI';
const vII = 'IMP. DE IMPORTAÇÃO';
const vPIS = 'VALOR DO PIS';
const vCOFINS = 'VALOR DA COFINS';
const vTotTrib = 'V. APROX. TRIBUTOS';

function reformSection(totals) {
  return whole(
    'TOTAL DO IBS / CBS / IS',
    amounts(totals, {
      vBCIBSCBS: 'BASE DE CÁLC. IBS / CBS',
      vCBS: 'VALOR DA CBS',
      vIBSUF: 'VALOR DO IBS UF',
      vIBSMun: 'VALOR DO IBS MUNICÍPIO',
      vIS: 'IMPOSTO SELETIVO',
      ...(totals.vNFTot && { vNFTot: 'TOTAL COM IBS / CBS / IS' }),
    }),
    rareAmounts(totals, {
      vIBSMono: 'IBS MONOFÁSICO',
      vCBSMono: 'CBS MONOFÁSICA',
      vIBSMonoReten: 'IBS MONO. POR RETENÇÃO',
      vCBSMonoReten: 'CBS MONO. POR RETENÇÃO',
      vIBSMonoRet: 'IBS MONO. RETIDO ANTES',
      vCBSMonoRet: 'CBS MONO. RETIDA ANTES',
    }),
  );
}

export const classicTotals = ({ totals, reformTotals }) => [
  whole(
    'CÁLCULO DO IMPOSTO',
    amounts(totals, { ...ICMS, vII, vPIS, vTotTrib, vProd }),
    amounts(totals, { ...CHARGES, vIPI, vCOFINS, vNF }),
    rareAmounts(totals, RARE),
  ),
  reformTotals && reformSection(reformTotals),
];

/** The three boxes of NT 2026.010. */
export const reformLayoutTotals = ({ totals, reformTotals }) => [
  whole('TOTAL DOS PRODUTOS E TOTAL DA NOTA', amounts(totals, { vProd, ...CHARGES, vNF })),
  whole(
    'TOTAL DO ICMS / IPI',
    amounts(totals, { ...ICMS, vIPI }),
    rareAmounts(totals, { ...RARE, vII, vPIS, vCOFINS, vTotTrib }),
  ),
  reformSection(reformTotals ?? {}),
];

export const issqnSection = ({ services, issuer }) =>
  hasAny(services) &&
  whole(
    'CÁLCULO DO ISSQN',
    row(
      ['INSCRIÇÃO MUNICIPAL', issuer.cityId],
      ['VALOR TOTAL DOS SERVIÇOS', amount(services.vServ), 1, RIGHT],
      ['BASE DE CÁLCULO DO ISSQN', amount(services.vBC), 1, RIGHT],
      ['VALOR DO ISSQN', amount(services.vISS), 1, RIGHT],
    ),
  );

export function shippingSection({ shipping: { payer, carrier, vehicle, volumes } }) {
  const volumeRow = volume =>
    row(
      ['QUANTIDADE', volume.qVol, 11, RIGHT],
      ['ESPÉCIE', volume.esp, 19],
      ['MARCA', volume.marca, 19],
      ['NUMERAÇÃO', volume.nVol, 17],
      ['PESO BRUTO', decimal(volume.pesoB, 3), 16, RIGHT],
      ['PESO LÍQUIDO', decimal(volume.pesoL, 3), 18, RIGHT],
    );
  return section(
    'TRANSPORTADOR / VOLUMES TRANSPORTADOS',
    row(
      ['NOME / RAZÃO SOCIAL', carrier.name, 38],
      ['FRETE POR CONTA', nameOf(FREIGHT_PAYERS, payer), 17],
      ['CÓDIGO ANTT', vehicle.RNTC, 11],
      ['PLACA DO VEÍCULO', vehicle.placa, 11],
      ['UF', vehicle.UF, 5, CENTER],
      ['CNPJ / CPF', partyId(carrier), 18, CENTER],
    ),
    row(
      ['ENDEREÇO', carrier.street, 49],
      ['MUNICÍPIO', carrier.city, 28],
      ['UF', carrier.state, 5, CENTER],
      ['INSCRIÇÃO ESTADUAL', carrier.stateId, 18, CENTER],
    ),
    stack((volumes.length > 0 ? volumes : [{}]).map(volumeRow)),
  );
}
