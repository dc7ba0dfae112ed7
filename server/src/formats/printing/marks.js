import { framed, gap, prose, stack } from './layout/blocks.js';

// Pale enough that black text and bars stay readable over them, in colour or in grey.
const RED = [1, 0.83, 0.83];
const GREY = [0.88, 0.88, 0.88];
const BANNER_RED = [1, 0.88, 0.88];
const BANNER_GREY = [0.93, 0.93, 0.93];

const UNVERIFIED =
  'Conteúdo não verificado: provém de arquivo importado e não foi conferido com a Sefaz.';

const isFeminine = model => model === '55' || model === '65';

function noticesFor({ authority, cancelled, check }, { model, isTest, isDenied, contingency }) {
  const ending = isFeminine(model) ? 'A' : 'O';
  return [
    check === 'mismatch' && {
      grave: true,
      banner: 'ATENÇÃO: O CONTEÚDO DESTE ARQUIVO DIFERE DO QUE A SEFAZ REGISTROU. NÃO O UTILIZE.',
      watermark: 'CONTEÚDO DIVERGENTE',
    },
    cancelled && {
      grave: true,
      banner: 'DOCUMENTO CANCELADO',
      watermark: `CANCELAD${ending}`,
    },
    isDenied && { grave: true, banner: 'USO DENEGADO', watermark: `DENEGAD${ending}` },
    authority === 'sandbox' && {
      banner: 'SANDBOX: SIMULAÇÃO, SEM CONSULTA À SEFAZ – SEM VALOR FISCAL',
      watermark: 'SEM VALOR FISCAL',
    },
    (authority === 'homologation' || isTest) && {
      banner: `EMITID${ending} EM AMBIENTE DE HOMOLOGAÇÃO – SEM VALOR FISCAL`,
      watermark: 'SEM VALOR FISCAL',
    },
    contingency && { banner: `EMITID${ending} EM CONTINGÊNCIA – ${contingency}` },
  ].filter(Boolean);
}

/**
 * What every page must say about a document's standing: `banners` for its head, a `footer` and
 * `watermarks`. The first two take room of their own, so that they cover nothing.
 */
export function pageMarks(marks, document, width) {
  const notices = noticesFor(marks, document);
  const banner = ({ banner: text, grave }) => [
    framed(prose(text, width, { size: grave ? 10 : 8, bold: true, align: 'center' }), {
      padding: 1,
      color: grave ? BANNER_RED : BANNER_GREY,
    }),
    gap(2),
  ];
  const stamps = new Map(notices.map(({ watermark, grave }) => [watermark, grave ? RED : GREY]));
  return {
    banners: stack(notices.flatMap(banner)),
    footer: stack(
      marks.check === 'unverified' ? [gap(2), prose(UNVERIFIED, width, { size: 7 })] : [],
    ),
    watermarks: [...stamps].filter(([text]) => text).map(([text, color]) => ({ text, color })),
  };
}
