import { beside, stack, unbroken } from '../layout/blocks.js';
import { A4, paginate } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import { decimal, joined, nameOf } from '../values.js';
import { dacteHeader, deliveryStub } from './dacteHeader.js';
import { charterSection, insuranceSection, modeSection } from './dacteModes.js';
import { listSection, row, whole } from './dacteParts.js';
import {
  billingSection,
  chargesSection,
  closingBoxes,
  earlierSection,
  partyBox,
  payerBox,
  relatedSection,
  remarksSection,
  sourcesSection,
  taxSection,
} from './dacteSections.js';
import { RIGHT, WIDTH } from './shared.js';

const UNITS = { '00': 'M3', '01': 'KG', '02': 'TON', '03': 'UN', '04': 'LITROS', '05': 'MMBTU' };

/** A simplified CT-e gives the kind of measure as a code. */
const MEASURES = {
  '00': 'CUBAGEM DA NF-E',
  '01': 'CUBAGEM AFERIDA',
  '02': 'PESO BRUTO DA NF-E',
  '03': 'PESO BRUTO AFERIDO',
  '04': 'PESO CUBADO',
  '05': 'PESO BASE DO FRETE',
  '06': 'PESO OPERACIONAL',
  '07': 'CAIXAS',
  '08': 'PALETES',
  '09': 'SACAS',
  10: 'CONTÊINERES',
  11: 'ROLOS',
  12: 'BOMBONAS',
  13: 'LATAS',
  14: 'LITRAGEM',
  15: 'MILHÃO DE BTU',
  99: 'OUTROS',
};

const MEASURES_ACROSS = 6;
const FOOT_HEIGHT = 260;

const start = ({ xMunIni, UFIni }) => joined(' - ', xMunIni, UFIni);
const end = ({ xMunFim, UFFim }) => joined(' - ', xMunFim, UFFim);

function partyBoxes({ sender, recipient, dispatcher, receiver }) {
  const two = (...parties) =>
    unbroken(beside(parties.map(([role, party]) => partyBox(role, party, WIDTH / 2))));
  return [
    two(['REMETENTE', sender], ['DESTINATÁRIO', recipient]),
    two(['EXPEDIDOR', dispatcher], ['RECEBEDOR', receiver]),
  ];
}

function cargoRows({ cargo, measures }) {
  const cells = measures.map(({ tpMed, qCarga, cUnid }) => [
    nameOf(MEASURES, tpMed),
    joined(' ', decimal(qCarga, cUnid === '03' ? 0 : 3), nameOf(UNITS, cUnid)),
  ]);
  const rows = Array.from({ length: Math.ceil(cells.length / MEASURES_ACROSS) }, (_, i) =>
    row(...cells.slice(i * MEASURES_ACROSS, (i + 1) * MEASURES_ACROSS)),
  );
  return stack([
    row(
      ['PRODUTO PREDOMINANTE', cargo.proPred, 2.5],
      ['OUTRAS CARACTERÍSTICAS DA CARGA', cargo.xOutCat, 1.5],
      cargo.vCargaAverb && ['VALOR PARA AVERBAÇÃO', decimal(cargo.vCargaAverb), 1, RIGHT],
      ['VALOR TOTAL DA CARGA', decimal(cargo.vCarga ?? cargo.vMerc), 1, RIGHT],
    ),
    ...rows,
  ]);
}

const legsSection = ({ legs }) =>
  listSection(
    'DETALHAMENTO DAS PRESTAÇÕES',
    legs,
    ['ITEM', each => each.position],
    ['INÍCIO', start],
    ['TÉRMINO', end],
    ['VALOR DA PRESTAÇÃO', each => decimal(each.vPrest), 'right'],
    ['VALOR A RECEBER', each => decimal(each.vRec), 'right'],
  );

const newVehiclesSection = ({ newVehicles }) =>
  listSection(
    'VEÍCULOS NOVOS TRANSPORTADOS',
    newVehicles,
    ['CHASSI', each => each.chassi],
    ['COR', each => each.xCor],
    ['MARCA / MODELO', each => each.cMod],
    ['VALOR UNITÁRIO', each => decimal(each.vUnit), 'right'],
    ['FRETE UNITÁRIO', each => decimal(each.vFrete), 'right'],
  );

/**
 * When `lists` run past the first sheet, the boxes of `tail` stay at its foot, as far as they leave
 * room. They are often blank, and would otherwise make a last sheet with nothing on it.
 */
function pagesOf(transport, marks, lists, tail) {
  const flowing = [...tail, closingBoxes(transport)].filter(Boolean);
  const foot = [];
  while (flowing.length > 0 && stack([flowing.at(-1), ...foot]).height <= FOOT_HEIGHT) {
    foot.unshift(flowing.pop());
  }
  const { banners, footer, watermarks } = pageMarks(marks, transport, WIDTH);
  return paginate({
    paper: A4,
    stub: deliveryStub(transport),
    header: stack([banners, dacteHeader(transport)]),
    body: stack([...lists, ...flowing]),
    firstFoot: stack(foot),
    footer,
    watermarks,
  });
}

export function dacte(transport, marks) {
  const { ide, legs } = transport;
  return pagesOf(
    transport,
    marks,
    [
      row(['INÍCIO DA PRESTAÇÃO', start(ide)], ['TÉRMINO DA PRESTAÇÃO', end(ide)]),
      // A simplified CT-e has legs, and names no party but the tomador.
      ...(legs.length > 0 ? [] : partyBoxes(transport)),
      payerBox(transport),
      cargoRows(transport),
      insuranceSection('SEGURO DA CARGA', transport.insurance),
      legsSection(transport),
      chargesSection(transport),
      taxSection(transport),
      sourcesSection('DOCUMENTOS ORIGINÁRIOS', transport, { grows: true }),
      earlierSection(transport),
      relatedSection(transport),
      newVehiclesSection(transport),
      billingSection(transport),
    ],
    [remarksSection(transport), modeSection(transport)],
  );
}

export function dacteOs(transport, marks) {
  const { ide, service, sources, insurance } = transport;
  return pagesOf(
    transport,
    marks,
    [
      row(
        ['INÍCIO DA PRESTAÇÃO', start(ide)],
        ['PERCURSO DO VEÍCULO', transport.route.join(' - ')],
        ['TÉRMINO DA PRESTAÇÃO', end(ide)],
      ),
      payerBox(transport),
      whole(
        'INFORMAÇÕES DA PRESTAÇÃO DO SERVIÇO',
        row(
          ['QUANTIDADE', decimal(service.qCarga, 0), 1, RIGHT],
          ['DESCRIÇÃO DO SERVIÇO PRESTADO', service.xDescServ, 5],
        ),
      ),
      chargesSection(transport),
      taxSection(transport),
      sources.length > 0 && sourcesSection('DOCUMENTOS REFERENCIADOS', transport),
      relatedSection(transport),
      billingSection(transport),
    ],
    [
      remarksSection(transport, { grows: true }),
      insuranceSection('SEGURO DA VIAGEM', insurance.length > 0 ? insurance : [{}]),
      charterSection(transport),
    ],
  );
}
