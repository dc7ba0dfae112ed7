import { textBox } from '../layout/fields.js';
import { day, decimal, joined, moment, named, nameOf, partyId, taxId } from '../values.js';
import { MODES } from './dacteHeader.js';
import { listOf, listSection, row, section } from './dacteParts.js';
import { WIDTH } from './shared.js';

const coded = names => code => nameOf(names, code);

const HANDLING = {
  '01': 'Certificado do expedidor para embarque de animal vivo',
  '02': 'Artigo perigoso conforme Declaração do Expedidor anexa',
  '03': 'Somente em aeronave cargueira',
  '04': 'Artigo perigoso, declaração do expedidor não requerida',
  '05': 'Artigo perigoso em quantidade isenta',
  '06': 'Gelo seco para refrigeração',
  '07': 'Não restrito',
  '08': 'Artigo perigoso em carga consolidada',
  '09': 'Autorização da autoridade governamental anexa',
  10: 'Baterias de íons de lítio, Seção II da PI965 (CAO)',
  11: 'Baterias de íons de lítio, Seção II da PI966',
  12: 'Baterias de íons de lítio, Seção II da PI967',
  13: 'Baterias de metal lítio, Seção II da PI968 (CAO)',
  14: 'Baterias de metal lítio, Seção II da PI969',
  15: 'Baterias de metal lítio, Seção II da PI970',
  99: 'Outro (ver observações)',
};

const RAILWAY_END = coded({ 1: 'Ferrovia de origem', 2: 'Ferrovia de destino' });

/** For each mode, rows of `[label, element, how to write it, share of the width]`. */
const MODE_ROWS = {
  '01': [
    [
      ['RNTRC DA EMPRESA', 'RNTRC'],
      ['CIOT', 'CIOT'],
      ['LOTAÇÃO', 'lota', coded({ 0: 'Não', 1: 'Sim' })],
      ['DATA PREVISTA DE ENTREGA', 'dPrev', day],
      ['ORDENS DE COLETA', 'nOcc'],
    ],
  ],
  '02': [
    [
      ['NÚMERO OPERACIONAL (AWB)', 'nOCA'],
      ['NÚMERO DA MINUTA', 'nMinu'],
      ['DATA PREVISTA DE ENTREGA', 'dPrevAereo', day],
      ['CLASSE DA TARIFA', 'CL', coded({ M: 'M - Mínima', G: 'G - Geral', E: 'E - Específica' })],
      ['CÓDIGO DA TARIFA', 'cTar'],
      ['VALOR DA TARIFA', 'vTar', decimal],
    ],
    [
      ['DIMENSÃO', 'xDime'],
      ['INFORMAÇÕES DE MANUSEIO', 'cInfManu', coded(HANDLING), 5],
    ],
  ],
  '03': [
    [
      ['IDENTIFICAÇÃO DO NAVIO / REBOCADOR', 'xNavio', String, 2],
      ['IRIN', 'irin'],
      ['NÚMERO DA VIAGEM', 'nViag'],
      ['DIREÇÃO', 'direc', coded({ N: 'Norte', S: 'Sul', L: 'Leste', O: 'Oeste' })],
      ['TIPO DE NAVEGAÇÃO', 'tpNav', coded({ 0: 'Interior', 1: 'Cabotagem' })],
    ],
    [
      ['IDENTIFICAÇÃO DAS BALSAS', 'xBalsa', String, 4],
      ['BASE DE CÁLC. DO AFRMM', 'vPrest', decimal],
      ['VALOR DO AFRMM', 'vAFRMM', decimal],
    ],
  ],
  '04': [
    [
      [
        'TIPO DE TRÁFEGO',
        'tpTraf',
        coded({ 0: 'Próprio', 1: 'Mútuo', 2: 'Rodoferroviário', 3: 'Rodoviário' }),
      ],
      ['FLUXO FERROVIÁRIO', 'fluxo'],
      ['RESPONSÁVEL PELO FATURAMENTO', 'respFat', RAILWAY_END],
      ['FERROVIA EMITENTE', 'ferrEmi', RAILWAY_END],
      ['VALOR DO FRETE', 'vFrete', decimal],
    ],
  ],
  '05': [
    [
      ['VALOR DA TARIFA', 'vTar', decimal],
      ['INÍCIO DA PRESTAÇÃO', 'dIni', day],
      ['FIM DA PRESTAÇÃO', 'dFim', day],
    ],
  ],
  '06': [
    [
      ['CERTIFICADO DO OPERADOR DE TRANSPORTE MULTIMODAL', 'COTM'],
      ['INDICADOR NEGOCIÁVEL', 'indNegociavel', coded({ 0: 'Não negociável', 1: 'Negociável' })],
    ],
  ],
};

const INSURED_BY = {
  0: 'Remetente',
  1: 'Expedidor',
  2: 'Recebedor',
  3: 'Destinatário',
  4: 'Emitente do CT-e',
  5: 'Tomador do serviço',
};

const HAZARD_UNITS = { 1: 'KG', 2: 'KG G', 3: 'LITROS', 4: 'TI', 5: 'UNIDADES' };

const vehiclesList = vehicles =>
  listOf(
    vehicles,
    ['PLACA DO VEÍCULO', each => joined(' / ', each.placa, each.UF)],
    ['RENAVAM', each => each.RENAVAM],
    ['PROPRIETÁRIO', each => each.owner?.name],
    ['CNPJ / CPF', each => partyId(each.owner)],
  );

export function modeSection({ ide, modeFields, containers, railways, vehicles, hazards }) {
  if (!Object.hasOwn(MODE_ROWS, ide.modal) || modeFields.size === 0) return null;
  const values = name => modeFields.get(name) ?? [];
  const cell = ([title, name, write = String, share]) => [
    title,
    values(name)
      .map(value => write(value))
      .join(', '),
    share,
  ];
  const origin = values('chCTeFerroOrigem').join(', ');
  return section(
    `DADOS ESPECÍFICOS DO MODAL ${MODES[ide.modal]}`,
    ...MODE_ROWS[ide.modal].map(cells => row(...cells.map(cell))),
    origin && textBox('CT-E DA FERROVIA DE ORIGEM', origin, WIDTH),
    vehiclesList(vehicles),
    listOf(
      containers,
      ['CONTÊINER', each => each.number],
      ['LACRES', each => each.seals.join(', ')],
    ),
    listOf(
      railways,
      ['FERROVIA ENVOLVIDA', each => each.name],
      ['CNPJ', each => partyId(each)],
      ['INSCRIÇÃO ESTADUAL', each => each.stateId],
    ),
    listOf(
      hazards,
      [
        'ARTIGO PERIGOSO (Nº ONU)',
        each => joined(' - ', each.nONU, each.xNomeAE, named('Risco', each.xClaRisco)),
      ],
      ['VOLUMES', each => each.qTotEmb ?? each.qVolTipo],
      [
        'QUANTIDADE TOTAL',
        each => joined(' ', decimal(each.qTotProd, 0), nameOf(HAZARD_UNITS, each.uniAP)),
      ],
    ),
  );
}

export const charterSection = ({ charterTerms, modeFields, vehicles }) =>
  modeFields.size > 0 &&
  section(
    'DADOS ESPECÍFICOS DO MODAL RODOVIÁRIO',
    row(
      ['TERMO DE AUTORIZAÇÃO DE FRETAMENTO', charterTerms.TAF],
      ['Nº DO REGISTRO ESTADUAL', charterTerms.NroRegEstadual],
      [
        'TIPO DE FRETAMENTO',
        nameOf({ 1: 'Eventual', 2: 'Contínuo' }, modeFields.get('tpFretamento')?.[0]),
      ],
      ['DATA E HORA DA VIAGEM', moment(modeFields.get('dhViagem')?.[0])],
    ),
    vehiclesList(vehicles),
  );

export const insuranceSection = (title, policies) =>
  listSection(
    title,
    policies,
    ['RESPONSÁVEL', each => nameOf(INSURED_BY, each.respSeg)],
    ['SEGURADORA', each => joined(' - ', each.xSeg, taxId(each.CNPJ))],
    ['NÚMERO DA APÓLICE', each => each.nApol],
    ['NÚMERO DA AVERBAÇÃO', each => each.nAver],
  );
