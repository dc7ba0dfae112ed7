import { groupKey, keyFields } from '#core';
import { atLeast, beside, framed, growing, stack, unbroken } from '../layout/blocks.js';
import { field, inlineRow, textBox } from '../layout/fields.js';
import { tableAcross } from '../layout/table.js';
import { NOBODY } from '../../model/nodes.js';
import {
  amount,
  day,
  decimal,
  freeText,
  isNonZero,
  joined,
  named,
  nameOf,
  partyId,
  phone,
  postcode,
  remarkLines,
} from '../values.js';
import { listSection, row, section, whole } from './dacteParts.js';
import { billCells, hasAny, instalmentsTable, RIGHT, WIDTH } from './shared.js';

const SITUATIONS = {
  '00': '00 - Tributação normal do ICMS',
  20: '20 - Tributação com redução de BC',
  40: '40 - ICMS isento',
  41: '41 - ICMS não tributado',
  51: '51 - ICMS diferido',
  60: '60 - ICMS cobrado por substituição tributária',
  90: '90 - ICMS outros',
};

const SOURCE_KINDS = {
  infNFe: 'NF-e',
  infNF: 'NF',
  infDCe: 'DC-e',
  infDocAnt: 'CT-e',
  infDocRef: 'Ref.',
};
const OTHER_SOURCES = {
  '00': 'Declaração',
  10: 'Dutoviário',
  59: 'CF-e SAT',
  65: 'NFC-e',
  99: 'Outros',
};

const RELATIONS = {
  complemented: 'CT-e complementado',
  annulled: 'CT-e anulado',
  replaced: 'CT-e substituído',
  cancelled: 'CT-e cancelado',
  multimodal: 'CT-e multimodal vinculado',
  valuables: 'GTV-e',
};

export function partyBox(role, someone, width) {
  const party = someone ?? NOBODY;
  const line = (...cells) => inlineRow(cells, width, 52);
  const lines = stack([
    line([role, party.name]),
    line(['ENDEREÇO', joined(' - ', party.street, party.district)]),
    line(['MUNICÍPIO', joined(' - ', party.city, party.state), 3], ['CEP', postcode(party)]),
    line(['CNPJ / CPF', partyId(party)], ['INSC. ESTADUAL', party.stateId]),
    line(['PAÍS', party.country], ['FONE', phone(party)]),
  ]);
  return unbroken(framed(lines, { padding: 1 }));
}

export function payerBox({ payer }) {
  const party = payer ?? NOBODY;
  const line = (...cells) => inlineRow(cells, WIDTH, 76);
  const lines = stack([
    line(
      ['TOMADOR DO SERVIÇO', party.name, 5],
      ['MUNICÍPIO', joined(' - ', party.city, party.state), 3],
    ),
    line(
      ['ENDEREÇO', joined(' - ', party.street, party.district), 5],
      ['CEP', postcode(party)],
      ['PAÍS', party.country, 2],
    ),
    line(
      ['CNPJ / CPF', partyId(party), 2.5],
      ['INSC. ESTADUAL', party.stateId, 2.5],
      ['FONE', phone(party), 3],
    ),
  ]);
  return unbroken(framed(lines, { padding: 1 }));
}

export function chargesSection({ charges, totals }) {
  const columns = [
    { title: 'NOME', least: 84 },
    { title: 'VALOR', least: 50, align: 'right' },
  ];
  const entries = charges.map(each => [
    joined(' ', each.xNome, each.leg && `(item ${each.leg})`),
    decimal(each.vComp),
  ]);
  const total = (title, value) => field(title, amount(value), 110, { bold: true, align: 'right' });
  return section(
    'COMPONENTES DO VALOR DA PRESTAÇÃO DO SERVIÇO',
    beside([
      tableAcross(3, columns, entries, WIDTH - 110),
      unbroken(
        stack([
          total('VALOR TOTAL DO SERVIÇO', totals.vTPrest),
          total('VALOR A RECEBER', totals.vRec ?? totals.vTRec),
        ]),
      ),
    ]),
  );
}

const figure = (title, value) => [title, decimal(value), 1, RIGHT];

const reformRow = ({ situation, classification, base, state, city, federal }, total) =>
  row(
    ['CST / CLASSIF. IBS E CBS', joined(' / ', situation, classification), 1.3],
    figure('BC DO IBS / CBS', base),
    figure('ALÍQ. IBS UF', state.rate),
    figure('VALOR IBS UF', state.value),
    figure('ALÍQ. IBS MUN.', city.rate),
    figure('VALOR IBS MUN.', city.value),
    figure('ALÍQ. CBS', federal.rate),
    figure('VALOR CBS', federal.value),
    total && figure('TOTAL DO DF-E', total),
  );

export function taxSection({
  icms,
  icmsAtDestination: shared,
  federalTaxes: federal,
  reform,
  totals,
}) {
  const situation = icms.indSN === '1' ? '90 - Simples Nacional' : nameOf(SITUATIONS, icms.CST);
  return whole(
    'INFORMAÇÕES RELATIVAS AO IMPOSTO',
    row(
      ['SITUAÇÃO TRIBUTÁRIA', icms.vICMSOutraUF ? '90 - ICMS devido a outra UF' : situation, 2.4],
      figure('BASE DE CÁLCULO', icms.vBC ?? icms.vBCOutraUF ?? icms.vBCSTRet),
      figure('ALÍQ. ICMS', icms.pICMS ?? icms.pICMSOutraUF ?? icms.pICMSSTRet),
      figure('VALOR ICMS', icms.vICMS ?? icms.vICMSOutraUF),
      figure('% RED. BC ICMS', icms.pRedBC ?? icms.pRedBCOutraUF),
      figure('ICMS ST', icms.vICMSSTRet),
      isNonZero(icms.vCred) && figure('CRÉDITO', icms.vCred),
      isNonZero(icms.vICMSDeson) && figure('ICMS DESONERADO', icms.vICMSDeson),
    ),
    isNonZero(shared.vBCUFFim) &&
      row(
        figure('BC DO ICMS NA UF DE TÉRMINO', shared.vBCUFFim),
        figure('ICMS DA UF DE TÉRMINO', shared.vICMSUFFim),
        figure('FCP DA UF DE TÉRMINO', shared.vFCPUFFim),
        figure('ICMS DA UF DE INÍCIO', shared.vICMSUFIni),
      ),
    hasAny(federal) &&
      row(
        ...['PIS', 'COFINS', 'IR', 'INSS', 'CSLL'].map(tax =>
          figure(`VALOR ${tax}`, federal[`v${tax}`]),
        ),
      ),
    reform && reformRow(reform, totals.vTotDFe),
  );
}

function citedNumber({ key, serie, nDoc }) {
  const fields = /^\d{6}\w{14}\d{24}$/.test(key) && keyFields(key);
  return fields ? `${fields.series} / ${fields.number}` : joined(' / ', serie, nDoc);
}

function citedTable(entries, options) {
  const columns = [
    { title: 'TIPO DOC.', most: 42 },
    { title: 'CHAVE DE ACESSO / IDENTIFICAÇÃO', least: 176 },
    { title: 'SÉRIE / Nº', most: 60 },
  ];
  const rows = entries.map(([kind, text, each]) => [
    kind,
    joined('\n', each.key && groupKey(each.key), text),
    citedNumber(each),
  ]);
  return tableAcross(2, columns, rows, WIDTH, options);
}

export function sourcesSection(title, { sources, sender }, options) {
  const entries = sources.map(each => {
    const value = each.vNF ?? each.vDocFisc ?? each.vDoc;
    const issuer = each.kind === 'infNF' && partyId(sender);
    const text = joined(
      ' - ',
      each.descOutros,
      issuer,
      day(each.dEmi),
      value && `R$ ${decimal(value)}`,
    );
    return [SOURCE_KINDS[each.kind] ?? nameOf(OTHER_SOURCES, each.tpDoc), text, each];
  });
  return section(title, citedTable(entries, options));
}

export function earlierSection({ earlierDocuments }) {
  const entries = earlierDocuments.map(each => [
    each.key ? 'CT-e' : 'Papel',
    joined(' - ', each.issuer.name, partyId(each.issuer), day(each.dEmi)),
    each,
  ]);
  return entries.length > 0 && section('DOCUMENTOS DE TRANSPORTE ANTERIOR', citedTable(entries));
}

export const relatedSection = ({ relatedKeys }) =>
  listSection(
    'DOCUMENTOS RELACIONADOS',
    Object.entries(relatedKeys).flatMap(([kind, keys]) => keys.map(key => ({ kind, key }))),
    ['RELAÇÃO', each => RELATIONS[each.kind]],
    ['CHAVE DE ACESSO', each => groupKey(each.key ?? '')],
  );

export const billingSection = ({ bill, instalments }) =>
  (hasAny(bill) || instalments.length > 0) &&
  section(
    'FATURA / DUPLICATAS',
    hasAny(bill) && row(...billCells(bill)),
    instalmentsTable(instalments),
  );

export function remarksSection({ extra, ide, flow, schedule, globalizedNotes }, { grows } = {}) {
  const when = joined(
    ' ',
    nameOf({ 1: 'em', 2: 'até', 3: 'a partir de', 4: 'de', 0: '' }, schedule.tpPer),
    joined(' a ', day(schedule.dProg), day(schedule.dIni), day(schedule.dFim)),
    nameOf({ 1: 'às', 2: 'até as', 3: 'a partir das', 4: 'das', 0: '' }, schedule.tpHor),
    joined(' às ', schedule.hProg, schedule.hIni, schedule.hFim),
  );
  const text = joined(
    '\n',
    freeText(extra.xObs),
    named('CT-e globalizado', globalizedNotes),
    named(
      'Características do transporte e do serviço',
      joined(', ', extra.xCaracAd, extra.xCaracSer),
    ),
    named('Entrega prevista', when),
    named('Fluxo da carga', joined(' > ', flow.xOrig, flow.stops.join(' > '), flow.xDest)),
    named('Rota', flow.xRota),
    named('Retirada pelo recebedor', ide.retira === '0' && (ide.xDetRetira || 'sim')),
  );
  const box = atLeast(30, textBox('', text, WIDTH));
  return section('OBSERVAÇÕES', grows ? growing(box) : box);
}

export function closingBoxes({ remarks, fiscalRemarks, totals, contingencyNote }) {
  const estimate = isNonZero(totals.vTotTrib) && `R$ ${decimal(totals.vTotTrib)}`;
  const issuers = joined(
    '\n',
    remarkLines(remarks),
    named('Valor aproximado dos tributos', estimate),
  );
  const reserved = joined('\n', totals.infAdFisco, remarkLines(fiscalRemarks), contingencyNote);
  return atLeast(
    36,
    beside([
      textBox('USO EXCLUSIVO DO EMISSOR DO CT-E', issuers, WIDTH * 0.6),
      textBox('RESERVADO AO FISCO', reserved, WIDTH * 0.4),
    ]),
  );
}
