import {
  atLeast,
  beside,
  centred,
  cutLine,
  framed,
  gap,
  prose,
  sheetNumber,
  stack,
} from '../layout/blocks.js';
import { fieldRow, label } from '../layout/fields.js';
import { NOBODY } from '../../model/nodes.js';
import {
  amount,
  day,
  documentNumber,
  isNonZero,
  joined,
  named,
  nameOf,
  partyId,
  seriesNumber,
} from '../values.js';
import {
  barcodeBox,
  barcodeColumn,
  CENTER,
  contingencyCode,
  isOnSecurityPaper,
  issuerLines,
  keyField,
  lookupBox,
  middleBox,
  protocolCell,
  WIDTH,
} from './shared.js';

const TITLE_WIDTH = 94;

const LOOKUP =
  'Consulta de autenticidade no portal nacional da NF-e\nwww.nfe.fazenda.gov.br/portal ou no site da Sefaz Autorizadora';

const REGIMES = {
  1: '1 - Simples Nacional',
  2: '2 - Simples Nacional, excesso de sublimite de receita bruta',
  3: '3 - Regime Normal',
  4: '4 - Simples Nacional, Microempreendedor Individual (MEI)',
};

const numberLines = ({ number, series }, width) =>
  centred(`Nº ${documentNumber(number)}\nSÉRIE ${seriesNumber(series)}`, width, 10, true);

export function receiptStub(invoice) {
  const { issuer, recipient, issuedAt, total } = invoice;
  const width = WIDTH - 100;
  const to =
    recipient && joined(' - ', recipient.name, recipient.street, recipient.city, recipient.state);
  const text = joined(
    '  ',
    `RECEBEMOS DE ${issuer.name} OS PRODUTOS E/OU SERVIÇOS CONSTANTES DA NOTA FISCAL ELETRÔNICA INDICADA AO LADO.`,
    named('EMISSÃO', day(issuedAt)),
    `VALOR TOTAL: R$ ${amount(total)}`,
    named('DESTINATÁRIO', to),
  );
  const signature = [
    ['DATA DE RECEBIMENTO', ''],
    ['IDENTIFICAÇÃO E ASSINATURA DO RECEBEDOR', '', 3.5],
  ];
  return stack([
    beside([
      stack([
        framed(prose(text, width, { size: 6.5 }), { padding: 2 }),
        atLeast(24, fieldRow(signature, width)),
      ]),
      middleBox(centred('NF-e', 100, 13, true), numberLines(invoice, 100)),
    ]),
    cutLine(WIDTH),
  ]);
}

const titleBox = invoice =>
  middleBox(
    centred('DANFE', TITLE_WIDTH, 13, true),
    centred('Documento Auxiliar da Nota Fiscal Eletrônica', TITLE_WIDTH, 8),
    gap(2),
    beside([
      gap(0, 8),
      prose('0 - ENTRADA\n1 - SAÍDA', 60, { size: 8 }),
      middleBox(centred(invoice.direction, 17, 12, true)),
    ]),
    gap(2),
    numberLines(invoice, TITLE_WIDTH),
    sheetNumber('FOLHA ', TITLE_WIDTH, { size: 9, bold: true, align: 'center' }),
  );

/** The head of every sheet. */
export function danfeHeader(invoice, isReformLayout) {
  const { key, issuer, totals } = invoice;
  const codeWidth = barcodeColumn(key, 262);
  const issuerWidth = WIDTH - TITLE_WIDTH - codeWidth;
  const secondCode =
    isOnSecurityPaper(invoice) &&
    contingencyCode(
      invoice,
      invoice.recipient ?? NOBODY,
      isNonZero(totals.vICMS),
      isNonZero(totals.vST),
    );
  const issuerBox = stack([
    label('IDENTIFICAÇÃO DO EMITENTE', issuerWidth),
    gap(6),
    ...issuerLines(issuer, issuerWidth, issuerWidth > 150 ? 12 : 10),
  ]);
  return stack([
    beside([
      framed(issuerBox, { padding: 1 }),
      titleBox(invoice),
      stack([
        barcodeBox(key, codeWidth, 36),
        keyField(key, codeWidth),
        lookupBox(LOOKUP, secondCode, codeWidth),
      ]),
    ]),
    fieldRow(
      [
        ['NATUREZA DA OPERAÇÃO', invoice.nature, WIDTH - codeWidth],
        [...protocolCell(invoice), codeWidth, CENTER],
      ],
      WIDTH,
    ),
    fieldRow(
      [
        ['INSCRIÇÃO ESTADUAL', issuer.stateId],
        ['INSCRIÇÃO MUNICIPAL', issuer.cityId],
        ['INSCRIÇÃO ESTADUAL DO SUBST. TRIBUT.', issuer.substituteId],
        ['CNPJ / CPF', partyId(issuer)],
      ],
      WIDTH,
    ),
    isReformLayout &&
      fieldRow(
        [
          ['CÓDIGO DO REGIME TRIBUTÁRIO', nameOf(REGIMES, issuer.regime)],
          // NT 2026.010 reserves this field, and leaves it blank for now.
          ['TIPO DE REGIME DE APURAÇÃO DO IBS E DA CBS', ''],
        ],
        WIDTH,
      ),
  ]);
}
