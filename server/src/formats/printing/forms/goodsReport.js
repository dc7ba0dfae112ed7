import {
  checkedItems,
  formatMoney,
  formatQuantity,
  groupKey,
  MODEL_NAMES,
  quantityReceived,
  tickersOf,
} from '#core';
import {
  beside,
  centred,
  framed,
  gap,
  prose,
  sheetNumber,
  stack,
  unbroken,
} from '../layout/blocks.js';
import { fieldRow, sectionsWith } from '../layout/fields.js';
import { A4, paginate } from '../layout/pages.js';
import { table } from '../layout/table.js';
import { pageMarks } from '../marks.js';
import { brasiliaMoment, day, documentNumber, joined, seriesNumber, taxId } from '../values.js';

const WIDTH = A4.inner;
const PHOTOS_ACROSS = 3;
const PHOTO = { width: WIDTH / PHOTOS_ACROSS, height: 150, margin: 3 };

const KINDS = { short: 'Falta', over: 'Sobra', damaged: 'Avaria' };

const section = sectionsWith(title =>
  stack([gap(12), prose(title, WIDTH, { size: 9, bold: true }), gap(2)]),
);

const row = (...cells) => fieldRow(cells, WIDTH, { size: 10 });

const amountOf = (quantity, { unit }) => joined(' ', formatQuantity(quantity), unit);

const signedBy = ({ by, at }) => `${by ?? 'Usuário não identificado'}, em ${brasiliaMoment(at)}`;

function photoBlock(photo) {
  const { width, height, margin } = PHOTO;
  const scale = Math.min((width - 2 * margin) / photo.width, (height - 2 * margin) / photo.height);
  const [across, down] = [photo.width * scale, photo.height * scale];
  return {
    width,
    height: down + 2 * margin,
    draw: (page, x, y) => page.picture(photo.jpeg, x + margin, y + margin, across, down),
  };
}

function remarkBlock(remark, item, photos) {
  const held = remark.photos.map(id => photos.get(id)).filter(Boolean);
  const lacking = remark.photos.length - held.length;
  const rows = Array.from({ length: Math.ceil(held.length / PHOTOS_ACROSS) }, (_, i) =>
    beside(held.slice(i * PHOTOS_ACROSS, (i + 1) * PHOTOS_ACROSS).map(photoBlock)),
  );
  const title = `Item ${remark.item} – ${joined(' – ', item.code, item.description)}`;
  const finding = `${KINDS[remark.kind]} de ${amountOf(remark.quantity, item)}`;
  const words = stack([
    prose(title, WIDTH, { size: 9 }),
    prose(finding, WIDTH, { size: 11, bold: true }),
    // A note of many short lines must not outgrow a page.
    remark.note && prose(remark.note.replace(/\s+/g, ' '), WIDTH, { size: 10 }),
    prose(`Registrado por ${signedBy(remark)}`, WIDTH, { size: 8 }),
    lacking > 0 && prose(`Fotos que não chegaram ao servidor: ${lacking}`, WIDTH, { size: 8 }),
    ...rows,
  ]);
  return unbroken(framed(words, { padding: 4 }));
}

const COLUMNS = [
  { title: 'ITEM', align: 'right' },
  { title: 'CÓDIGO', most: 90 },
  { title: 'DESCRIÇÃO', least: 150 },
  { title: 'NA NOTA', align: 'right', most: 90 },
  { title: 'RECEBIDO', align: 'right', most: 90 },
  { title: 'RESULTADO', most: 130 },
];

function itemRows(items, check) {
  const tickers = tickersOf(check);
  return items.map((item, index) => {
    const remarks = check.remarks.filter(remark => remark.item === index + 1);
    const isChecked = remarks.length > 0 || tickers.has(index + 1);
    const findings = remarks.map(
      ({ kind, quantity }) => `${KINDS[kind]} de ${formatQuantity(quantity)}`,
    );
    return [
      String(index + 1),
      item.code,
      item.description,
      amountOf(item.quantity, item),
      isChecked ? amountOf(quantityReceived(item, remarks) ?? item.quantity, item) : '',
      isChecked ? findings.join('; ') || 'Conforme' : 'Não conferido',
    ];
  });
}

function outcomeOf(items, check) {
  const checked = [...checkedItems(check)].filter(item => item <= items.length).length;
  const differing = new Set(check.remarks.map(remark => remark.item)).size;
  const differences = differing
    ? `${differing} ${differing > 1 ? 'itens' : 'item'} com ressalva`
    : 'nenhuma ressalva';
  return `Itens conferidos: ${checked} de ${items.length}; ${differences}.`;
}

/**
 * What the company found when it checked a note's goods, for the supplier. `photos` maps an id to
 * `{ jpeg, width, height }`.
 */
export function goodsReport({ document, company, items, orderNumbers, check, photos }, marks) {
  const { model, number, series, totalCents, arrivedAt, arrivedBy } = document;
  const name = `${MODEL_NAMES[model]} ${documentNumber(number)}`;
  const { banners, footer, watermarks } = pageMarks(marks, { model }, WIDTH);
  const itemOf = remark => items[remark.item - 1] ?? { description: 'não consta no XML atual' };
  const heading = stack([
    centred('RELATÓRIO DE CONFERÊNCIA DE MERCADORIAS', WIDTH, 15, true),
    gap(3),
    centred(outcomeOf(items, check), WIDTH, 12, true),
  ]);
  const body = stack([
    framed(heading, { padding: 8 }),
    section(
      'NOTA',
      row(['FORNECEDOR', document.issuerName, 3], ['CNPJ / CPF', taxId(document.issuerCnpj)]),
      row(['RECEBEDOR', company.name, 3], ['CNPJ', taxId(company.cnpj)]),
      row(
        ['DOCUMENTO', name],
        ['SÉRIE', seriesNumber(series), 0.5],
        ['EMISSÃO', day(document.issueDate ?? '')],
        orderNumbers.length > 0 && ['PEDIDO', orderNumbers.join(', ').slice(0, 200)],
        ['VALOR TOTAL', totalCents == null ? '' : formatMoney(totalCents)],
      ),
      row(['CHAVE DE ACESSO', groupKey(document.accessKey)]),
      arrivedAt && row(['CHEGADA REGISTRADA POR', signedBy({ by: arrivedBy, at: arrivedAt })]),
      ...check.ticks.map(ticks => row(['CONFERIDO POR', signedBy(ticks)])),
    ),
    check.remarks.length > 0 &&
      section('RESSALVAS', ...check.remarks.map(each => remarkBlock(each, itemOf(each), photos))),
    section('ITENS', table(COLUMNS, itemRows(items, check), WIDTH, { size: 8 })),
  ]);
  const foot = stack([
    footer,
    gap(4),
    sheetNumber(
      `${name}. Registro do recebedor, sem valor fiscal e não enviado à Sefaz. Horários de Brasília. Folha `,
      WIDTH,
      { size: 7 },
    ),
  ]);
  return {
    title: `Conferência da ${name}`,
    pages: paginate({ paper: A4, header: banners, body, footer: foot, watermarks }),
  };
}
