import { stringify } from 'csv-stringify/browser/esm/sync';
import { standingLabel } from '../documents/standingWords.js';
import { brasiliaTime } from '../events/prerequisites.js';
import { formatCents, formatDay, formatTaxId, groupKey } from '../formats.js';
import { MODEL_NAMES } from '../keys/models.js';

// One spelling for every model, so that a filter on the column finds them all.
const STATUS_NAMES = {
  authorized: 'Autorizado',
  cancelled: 'CANCELADO',
  denied: 'DENEGADO',
  not_found: 'Não encontrado na Sefaz',
};
const MANIFESTATION_NAMES = {
  confirmed: 'Confirmação da operação',
  aware: 'Ciência da operação',
  unknown: 'Desconhecimento da operação',
  not_performed: 'Operação não realizada',
};
const PDF_NAMES = {
  full: 'Completo',
  imported: 'Importado, não verificado',
  summary: 'Resumo, não é o documento auxiliar',
};
const XML_NAMES = {
  verified: 'Conferido com a Sefaz',
  unverified: 'Não verificado',
  mismatch: 'DIFERE DO AUTORIZADO',
};
const ENVIRONMENT_NAMES = {
  production: 'Produção',
  homologation: 'HOMOLOGAÇÃO, sem valor fiscal',
  sandbox: 'SANDBOX, sem valor fiscal',
};

const REASONS = {
  deleted: 'Excluído no aplicativo',
  no_xml: 'A empresa não tem o XML',
  xml_undrawable: 'O XML não cabe no formulário',
  denied: 'Documento denegado não tem PDF',
  not_found: 'A Sefaz não conhece esta chave',
  unsent: 'Ainda não enviado ao servidor',
  consult_failed: 'A consulta à Sefaz falhou',
  not_consulted: 'Sem PDF até a consulta à Sefaz',
  failed: 'Um arquivo não pôde ser obtido',
};
const CHANGES = { new: 'Novo', changed: 'Alterado desde a última exportação' };

function situation({ document: { verdict, status }, marks }) {
  if (marks.some(({ code }) => code === 'cancelled_by_file')) return 'CANCELADO SEGUNDO ARQUIVO';
  return STATUS_NAMES[verdict] ?? (status === 'error' ? 'Falha na consulta' : 'Não consultado');
}

function describeFile(part, description) {
  if (!part) return 'Não solicitado';
  if (part.kind) return description;
  return part.failure ? 'NÃO INCLUÍDO' : 'FALTA';
}

const describePdf = ({ pdf, originals }) =>
  pdf && !pdf.kind && originals.length
    ? 'Somente o arquivo importado, não verificado'
    : describeFile(pdf, PDF_NAMES[pdf?.kind]);

function remarks({ document, pdf, xml, change }) {
  const said = [
    CHANGES[change],
    document.deletedAt && REASONS.deleted,
    REASONS[pdf?.why],
    REASONS[xml?.why],
    document.status === 'error' && document.verdict && 'Falha na última consulta',
  ];
  return [...new Set(said.filter(Boolean))].join('. ');
}

const leftOutName = ({ leftOut, document }) =>
  leftOut === 'deleted' ? REASONS.deleted : standingLabel(leftOut, { document, language: 'pt' });

const money = ({ totalCents }) => (totalCents == null ? null : formatCents(totalCents));

function moment(iso) {
  const time = brasiliaTime(Date.parse(iso));
  return `${formatDay(time)} ${time.slice(11, 16)}`;
}

// Excel rounds a run of more than 15 digits and shortens one of 12, so keys and protocols are grouped.
// What a total leaves out has a column of its own, so that summing "Valor" gives the app's total.
const COLUMNS = {
  Tipo: ({ document }) => MODEL_NAMES[document.model],
  Número: ({ document }) => document.number,
  Série: ({ document }) => document.series,
  Emissão: ({ document }) => formatDay(document.issueDate ?? document.issueMonth),
  Emitente: ({ document }) => document.issuerName,
  'CNPJ ou CPF do emitente': ({ document }) => formatTaxId(document.issuerCnpj),
  'Valor (R$)': ({ document, leftOut }) => (leftOut ? null : money(document)),
  Situação: situation,
  Protocolo: ({ document }) => document.protocol && groupKey(document.protocol),
  Manifestação: ({ document }) =>
    document.disputed ? 'Prestação em desacordo' : MANIFESTATION_NAMES[document.manifestation],
  'Chave de acesso': ({ document }) => groupKey(document.accessKey),
  PDF: describePdf,
  XML: ({ document, xml }) => describeFile(xml, XML_NAMES[document.xmlCheck]),
  'Arquivo PDF': ({ pdfPath, originals }) => pdfPath ?? originals[0],
  'Arquivo XML': ({ xmlPath }) => xmlPath,
  Ambiente: ({ authority }) => ENVIRONMENT_NAMES[authority],
  Observação: remarks,
  Alertas: ({ marks }) => marks.map(({ label }) => label).join(', '),
  'Valor fora da soma (R$)': ({ document, leftOut }) => (leftOut ? money(document) : null),
  'Fora da soma por': row => row.leftOut && leftOutName(row),
  Chegada: ({ document }) => document.arrivedAt && moment(document.arrivedAt),
  'Recebido por': ({ document }) => document.arrivedBy,
  'Arquivos importados': ({ originals }) => originals.join(', '),
  Empresa: ({ company }) => company.name,
  'CNPJ da empresa': ({ company }) => formatTaxId(company.cnpj),
};

// Brazilian Excel splits on semicolons, and reads UTF-8 only after a byte order mark.
const DIALECT = {
  delimiter: ';',
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n]/,
};

export const indexHeading = () => `\ufeff${stringify([Object.keys(COLUMNS)], DIALECT)}`;

/** `row` is a plan's entry with its `company`, the `authority`, and the paths that it has in the ZIP. */
export const indexLine = row => stringify([Object.values(COLUMNS).map(cell => cell(row))], DIALECT);
