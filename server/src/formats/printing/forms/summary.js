import { formatDay, formatMoney, keyFields, MODEL_NAMES } from '#core';
import { gap, prose, stack } from '../layout/blocks.js';
import { fieldRow } from '../layout/fields.js';
import { A4, paginate } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import {
  authorityMoment,
  brasiliaMoment,
  documentNumber,
  nameOf,
  seriesNumber,
  taxId,
} from '../values.js';
import { section, sheetHeading, WIDTH } from './plainSheet.js';

const UNKNOWN = 'Não disponível';

const FORM_NAMES = {
  55: 'DANFE',
  65: 'DANFE NFC-e',
  57: 'DACTE',
  67: 'DACTE OS',
  59: 'extrato do CF-e',
};

const VERDICTS = {
  authorized: 'Uso autorizado',
  cancelled: 'Cancelado',
  denied: 'Uso denegado',
  not_found: 'Não consta na base da Sefaz',
};

const MANIFESTATIONS = {
  none: 'Nenhuma registrada por este sistema',
  confirmed: 'Confirmação da Operação',
  aware: 'Ciência da Operação',
  unknown: 'Desconhecimento da Operação',
  not_performed: 'Operação não Realizada',
};

// Names come from outside, and the sheet must stay one page.
const shortened = text => (text.length > 300 ? `${text.slice(0, 300)}…` : text);

const row = (...cells) =>
  fieldRow(
    cells.map(([name, value, ...rest]) => [name, shortened(value || UNKNOWN), ...rest]),
    WIDTH,
    { size: 12 },
  );

function standing(document, model) {
  if (model === '59') {
    return [row(['SITUAÇÃO', 'Não verificado: a Sefaz não oferece consulta de CF-e ao comprador'])];
  }
  const verdict = document.verdict ?? document.status;
  const shown = document.xmlCheck !== 'mismatch';
  const { protocol, authorizedAt, verdictAt, manifestation } = document;
  return [
    row(
      [
        'SITUAÇÃO',
        shown ? (VERDICTS[verdict] ?? 'Não consultado') : 'Conteúdo divergente',
        1,
        { bold: true },
      ],
      ['CONSULTADO EM (HORÁRIO DE BRASÍLIA)', verdictAt && brasiliaMoment(verdictAt)],
    ),
    row(
      ['PROTOCOLO DE AUTORIZAÇÃO DE USO', protocol],
      ['DATA E HORA DA AUTORIZAÇÃO', authorizedAt && authorityMoment(authorizedAt)],
    ),
    model === '55' &&
      row(['MANIFESTAÇÃO DO DESTINATÁRIO', nameOf(MANIFESTATIONS, manifestation ?? 'none')]),
  ];
}

/** One page of what is known without the XML. It must not pass for the official form. */
export function summarySheet(document, marks) {
  const { accessKey, issueDate, totalCents, recipientCnpj } = document;
  const { model, number, series, issueMonth, issuerCnpj, uf } = keyFields(accessKey);
  const hasXml = Boolean(document.xmlFileId);
  const { banners, footer, watermarks } = pageMarks(marks, { model }, WIDTH);
  const ownForm = model === '55' ? '' : ` nem um ${FORM_NAMES[model]}`;
  const body = stack([
    sheetHeading(
      `RESUMO DE ${MODEL_NAMES[model]}`,
      `Este resumo não é um DANFE${ownForm} e não substitui o documento fiscal.`,
      accessKey,
    ),
    section(
      'DOCUMENTO',
      row(
        ['TIPO', `${MODEL_NAMES[model]} (modelo ${model})`, 1.2],
        ['NÚMERO', model === '59' ? String(number).padStart(6, '0') : documentNumber(number)],
        [model === '59' ? 'Nº DO SAT' : 'SÉRIE', seriesNumber(series), 0.8],
        [issueDate ? 'DATA DE EMISSÃO' : 'MÊS DE EMISSÃO', formatDay(issueDate ?? issueMonth)],
        ['VALOR TOTAL', totalCents != null && formatMoney(totalCents), 1.2, { bold: true }],
      ),
    ),
    section(
      'EMITENTE',
      row(
        ['NOME / RAZÃO SOCIAL', document.issuerName, 10],
        ['CNPJ / CPF', taxId(document.issuerCnpj ?? issuerCnpj), 4],
        ['UF', uf ?? accessKey.slice(0, 2)],
      ),
    ),
    (document.recipientName || recipientCnpj) &&
      section(
        'DESTINATÁRIO',
        row(
          ['NOME / RAZÃO SOCIAL', document.recipientName, 2],
          ['CNPJ / CPF', recipientCnpj && taxId(recipientCnpj)],
        ),
      ),
    section('SITUAÇÃO NA SEFAZ', ...standing(document, model)),
    gap(14),
    prose(
      hasXml
        ? `O XML deste documento está guardado, mas um de seus campos é longo demais para o ${FORM_NAMES[model]}. Itens, impostos e demais dados constam apenas do XML.`
        : `Esta folha reúne o que se sabe do documento sem o seu XML. Itens, impostos e demais dados constam apenas do XML, que pode ser pedido ao emitente. Com ele importado, o ${FORM_NAMES[model]} completo passa a ser gerado no lugar deste resumo.`,
      WIDTH,
      { size: 10 },
    ),
  ]);
  return {
    title: `Resumo de ${MODEL_NAMES[model]} ${number}`,
    pages: paginate({ paper: A4, header: banners, body, footer, watermarks }),
  };
}
