import { stringify } from 'csv-stringify/browser/esm/sync';
import { formatCents, formatDay, formatTaxId, groupKey } from '../formats.js';
import { MODEL_NAMES } from '../keys/models.js';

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

function describeFile(path, exists, description) {
  if (path) return description;
  return exists ? 'NÃO INCLUÍDO' : 'FALTA';
}

// Excel rounds a run of more than 15 digits and shortens one of 12, so keys and protocols are grouped.
const COLUMNS = {
  Tipo: row => MODEL_NAMES[row.model],
  Número: row => row.number,
  Série: row => row.series,
  Emissão: row => formatDay(row.issueDate ?? row.issueMonth),
  Emitente: row => row.issuerName,
  'CNPJ ou CPF do emitente': row => formatTaxId(row.issuerCnpj),
  'Valor (R$)': row => (row.totalCents == null ? null : formatCents(row.totalCents)),
  Situação: row => STATUS_NAMES[row.verdict] ?? 'Não consultado',
  Protocolo: row => row.protocol && groupKey(row.protocol),
  Manifestação: row =>
    row.disputed ? 'Prestação em desacordo' : MANIFESTATION_NAMES[row.manifestation],
  'Chave de acesso': row => groupKey(row.accessKey),
  PDF: row => describeFile(row.pdfPath, row.pdfKind, PDF_NAMES[row.pdfKind]),
  XML: row => describeFile(row.xmlPath, row.hasXml, XML_NAMES[row.xmlCheck]),
  'Arquivo PDF': row => row.pdfPath,
  'Arquivo XML': row => row.xmlPath,
  Ambiente: row => ENVIRONMENT_NAMES[row.authority],
  Observação: row => (row.deletedAt ? 'Excluído no aplicativo' : null),
};

// Brazilian Excel splits on semicolons, and reads UTF-8 only after a byte order mark.
const DIALECT = {
  delimiter: ';',
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n]/,
};

export const indexHeading = () => `\ufeff${stringify([Object.keys(COLUMNS)], DIALECT)}`;

/** `row` is a document with `authority`, and the `pdfPath` and `xmlPath` that it has in the ZIP. */
export const indexLine = row => stringify([Object.values(COLUMNS).map(cell => cell(row))], DIALECT);
