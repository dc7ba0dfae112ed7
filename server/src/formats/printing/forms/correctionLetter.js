import { keyFields, MODEL_NAMES } from '#core';
import { atLeast, framed, prose, stack } from '../layout/blocks.js';
import { fieldRow } from '../layout/fields.js';
import { A4, paginate } from '../layout/pages.js';
import { pageMarks } from '../marks.js';
import { authorityMoment, documentNumber, seriesNumber, taxId } from '../values.js';
import { section, sheetHeading, WIDTH } from './plainSheet.js';

/** The pages of `marks.correction`, which follow whichever form the document has. None without one. */
export function correctionLetter(marks, { isTest } = {}) {
  const { correction } = marks;
  if (!correction) return [];
  const { accessKey, text, sequence, protocol, at, isImported } = correction;
  const { model, number, series, issuerCnpj } = keyFields(accessKey);
  // The letter is vouched for apart from its document.
  const check = isImported ? 'unverified' : 'verified';
  const standing = marks.standing?.filter(mark => mark.code !== 'corrected');
  const { banners, ...rest } = pageMarks({ ...marks, check, standing }, { model, isTest }, WIDTH);
  const row = (...cells) => fieldRow(cells, WIDTH, { size: 12 });
  const body = stack([
    sheetHeading(
      'CARTA DE CORREÇÃO ELETRÔNICA',
      'A carta mais recente substitui as anteriores.',
      accessKey,
    ),
    section(
      'DOCUMENTO E EVENTO',
      row(
        ['TIPO', MODEL_NAMES[model]],
        ['NÚMERO', documentNumber(number)],
        ['SÉRIE', seriesNumber(series)],
        ['CNPJ / CPF DO EMITENTE', taxId(issuerCnpj), 1.5],
      ),
      row(
        ['SEQUÊNCIA', String(sequence)],
        ['DATA E HORA DO EVENTO', authorityMoment(at), 2],
        ['PROTOCOLO DO EVENTO', protocol?.slice(0, 60) ?? 'Não consta', 1.5],
      ),
    ),
    section(
      'CORREÇÃO',
      atLeast(
        120,
        framed(prose(text || 'O texto não consta.', WIDTH, { size: 12 }), { padding: 6 }),
      ),
    ),
  ]);
  return paginate({ paper: A4, header: banners, body, ...rest });
}
