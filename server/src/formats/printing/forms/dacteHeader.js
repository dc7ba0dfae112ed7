import { qrPattern } from '../drawing/codes.js';
import {
  atLeast,
  beside,
  centred,
  code,
  cutLine,
  framed,
  gap,
  sheetNumber,
  stack,
} from '../layout/blocks.js';
import { fieldRow, label } from '../layout/fields.js';
import { NOBODY } from '../../model/nodes.js';
import {
  documentNumber,
  isNonZero,
  joined,
  moment,
  named,
  nameOf,
  partyId,
  seriesNumber,
} from '../values.js';
import { row, VALUE } from './dacteParts.js';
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

const QR_WIDTH = 104;

export const MODES = {
  '01': 'RODOVIÁRIO',
  '02': 'AÉREO',
  '03': 'AQUAVIÁRIO',
  '04': 'FERROVIÁRIO',
  '05': 'DUTOVIÁRIO',
  '06': 'MULTIMODAL',
};

const KINDS = {
  0: 'Normal',
  1: 'Complemento de Valores',
  2: 'Anulação',
  3: 'Substituição',
  5: 'Simplificado',
  6: 'Substituição de Simplificado',
};

const SERVICES = {
  0: 'Normal',
  1: 'Subcontratação',
  2: 'Redespacho',
  3: 'Redespacho Intermediário',
  4: 'Vinculado a Multimodal',
  6: 'Transporte de Pessoas',
  7: 'Transporte de Valores',
  8: 'Excesso de Bagagem',
};

const PAYERS = { 0: 'Remetente', 1: 'Expedidor', 2: 'Recebedor', 3: 'Destinatário', 4: 'Outros' };

const PAYMENT_TERMS = { 0: 'Pago', 1: 'A pagar', 2: 'Outros' };

const LOOKUP =
  'Consulta de autenticidade no portal nacional do CT-e, no site da Sefaz Autorizadora ou em www.cte.fazenda.gov.br/portal';

export function deliveryStub({ model, number, series }) {
  const received =
    model === '67'
      ? 'OS SERVIÇOS DESTE CONHECIMENTO'
      : 'OS VOLUMES DESTE CONHECIMENTO EM PERFEITO ESTADO';
  const blank = (title, width) => fieldRow([[title, '']], width, VALUE);
  const identity = `${model === '67' ? 'CT-e OS' : 'CT-e'}\nNº ${documentNumber(number)}\nSÉRIE ${seriesNumber(series)}`;
  return stack([
    middleBox(
      centred(
        `DECLARO QUE RECEBI ${received}, PELO QUE DOU POR CUMPRIDO O PRESENTE CONTRATO DE TRANSPORTE`,
        WIDTH,
        6.5,
      ),
    ),
    beside([
      stack([blank('NOME', 160), blank('RG', 160)]),
      blank('ASSINATURA / CARIMBO', WIDTH - 300 - QR_WIDTH),
      stack([
        blank('INÍCIO DA PRESTAÇÃO - DATA / HORA', 140),
        blank('TÉRMINO DA PRESTAÇÃO - DATA / HORA', 140),
      ]),
      middleBox(centred(identity, QR_WIDTH, 9, true)),
    ]),
    cutLine(WIDTH),
  ]);
}

function identityColumn(transport, width) {
  const { key, model, icms } = transport;
  const forServices = model === '67';
  const style = { ...VALUE, ...CENTER };
  const secondCode =
    isOnSecurityPaper(transport) &&
    contingencyCode(
      transport,
      transport.payer ?? NOBODY,
      isNonZero(icms.vICMS),
      isNonZero(icms.vICMSSTRet),
    );
  const subtitle = `Documento Auxiliar do Conhecimento de Transporte Eletrônico${forServices ? ' para Outros Serviços' : ''}`;
  const numbers = [
    ['MODELO', model, 3.2],
    ['SÉRIE', seriesNumber(transport.series), 2.8],
    ['NÚMERO', documentNumber(transport.number), 5.5],
    ['DATA E HORA DE EMISSÃO', moment(transport.issuedAt), 9],
  ];
  return stack([
    middleBox(
      centred(forServices ? 'DACTE OS' : 'DACTE', width, 12, true),
      centred(subtitle, width, 7),
    ),
    beside([
      fieldRow(numbers, width - 40, style),
      framed(stack([gap(0.8), label('FOLHA', 40), sheetNumber('', 40, style)])),
    ]),
    barcodeBox(key, width, 32),
    keyField(key, width),
    lookupBox(LOOKUP, secondCode, width),
  ]);
}

/** The head of every sheet. */
export function dacteHeader(transport) {
  const { issuer, ide, qr, payerRole } = transport;
  const codeWidth = barcodeColumn(transport.key, 272);
  const issuerWidth = WIDTH - codeWidth - QR_WIDTH;
  const registrations = joined(
    '\n',
    named('CNPJ/CPF', partyId(issuer)),
    named('IE', issuer.stateId),
  );
  const mode = middleBox(
    centred('MODAL', QR_WIDTH, 7),
    centred(nameOf(MODES, ide.modal), QR_WIDTH, 10, true),
  );
  const suframa = transport.recipient?.suframa;
  return stack([
    beside([
      middleBox(
        ...issuerLines(issuer, issuerWidth, 10),
        gap(3),
        centred(registrations, issuerWidth, 8),
      ),
      identityColumn(transport, codeWidth),
      stack([
        atLeast(25.85, mode),
        middleBox(
          qr ? code(qrPattern(qr), QR_WIDTH, QR_WIDTH - 4, QR_WIDTH - 4) : gap(0, QR_WIDTH),
        ),
      ]),
    ]),
    row(
      ['TIPO DO CT-E', nameOf(KINDS, ide.tpCTe)],
      ['TIPO DO SERVIÇO', nameOf(SERVICES, ide.tpServ)],
      payerRole && ['TOMADOR DO SERVIÇO', nameOf(PAYERS, payerRole)],
      transport.model === '57' && ['CT-E GLOBALIZADO', ide.indGlobalizado === '1' ? 'Sim' : 'Não'],
      ide.forPag && ['FORMA DE PAGAMENTO', nameOf(PAYMENT_TERMS, ide.forPag)],
      suframa && ['INSC. SUFRAMA DO DESTINATÁRIO', suframa],
    ),
    row(
      ['CFOP - NATUREZA DA PRESTAÇÃO', joined(' - ', ide.CFOP, ide.natOp), 3],
      [...protocolCell(transport), 2, CENTER],
    ),
  ]);
}
