import { formatDay } from '#core';
import { framed, gap, prose, stack } from './layout/blocks.js';
import { authorityMoment, joined } from './values.js';

const WHITE = [1, 1, 1];

// A red banner is dark under white letters, so that it stands out on a grey printer too. A stamp is
// pale enough that black text and bars stay readable over it.
const LOOKS = {
  red: { fill: [0.72, 0.07, 0.07], color: WHITE, size: 11, stamp: [1, 0.8, 0.8] },
  amber: { fill: [1, 0.9, 0.62], size: 9 },
  blue: { fill: [0.85, 0.92, 1], size: 9 },
  grey: { fill: [0.93, 0.93, 0.93], size: 8, stamp: [0.88, 0.88, 0.88] },
};

const UNVERIFIED =
  'Conteúdo não verificado: provém de arquivo importado e não foi conferido com a Sefaz.';

const cancellation = ({ cancelledAt }) =>
  joined(' em ', 'Cancelamento registrado na Sefaz', cancelledAt && authorityMoment(cancelledAt));

/** What follows the name of each of core's marks on its banner. */
const EXPLANATIONS = {
  cancelled: cancellation,
  cancelled_after_arrival: cancellation,
  denied: () => 'A Sefaz denegou o uso deste documento',
  cancelled_by_file: () => 'Um arquivo importado traz o cancelamento, não confirmado na Sefaz',
  differs: () => 'O conteúdo importado difere do que a Sefaz registrou. Não o utilize',
  other_recipient: () => 'Este documento não se destina à empresa que o guardou',
  not_found: () => 'A chave não constava na base da Sefaz na última consulta',
  deadline_near: ({ deadline }) => deadline && `Manifestação até ${formatDay(deadline)}`,
  corrected: ({ correction }) => correction && 'Veja a carta ao final deste PDF',
  not_a_purchase: () => 'Este documento não é uma compra',
};

const isFeminine = model => model === '55' || model === '65';

function noticesFor(marks, { model, isTest, isDenied, contingency }) {
  const { authority, standing = [] } = marks;
  const ending = isFeminine(model) ? 'A' : 'O';
  const said = standing.map(({ code, weight, label }) => ({
    look: LOOKS[weight],
    banner: joined(' – ', label.toUpperCase(), EXPLANATIONS[code](marks)),
    watermark: weight === 'red' && label.toUpperCase(),
  }));
  const trial = banner => ({ look: LOOKS.grey, banner, watermark: 'SEM VALOR FISCAL' });
  return [
    isDenied && { look: LOOKS.red, banner: 'USO DENEGADO', watermark: `DENEGAD${ending}` },
    ...said,
    authority === 'sandbox' && trial('SANDBOX: SIMULAÇÃO, SEM CONSULTA À SEFAZ – SEM VALOR FISCAL'),
    (authority === 'homologation' || isTest) &&
      trial(`EMITID${ending} EM AMBIENTE DE HOMOLOGAÇÃO – SEM VALOR FISCAL`),
    contingency && { look: LOOKS.grey, banner: `EMITID${ending} EM CONTINGÊNCIA – ${contingency}` },
  ].filter(Boolean);
}

/**
 * What every page must say about a document's standing: `banners` for its head, a `footer` and
 * `watermarks`. The first two take room of their own, so that they cover nothing.
 */
export function pageMarks(marks, document, width) {
  const notices = noticesFor(marks, document);
  const banner = ({ banner: text, look: { fill, color, size } }) => [
    framed(prose(text, width, { size, color, bold: true, align: 'center' }), {
      padding: 2,
      color: fill,
    }),
    gap(2),
  ];
  // More than the worst of each colour would shrink them all past reading.
  const stamped = [LOOKS.red, LOOKS.grey].map(look => notices.find(each => each.look === look));
  return {
    banners: stack(notices.flatMap(banner)),
    footer: stack(
      marks.check === 'unverified' ? [gap(2), prose(UNVERIFIED, width, { size: 7 })] : [],
    ),
    watermarks: stamped
      .filter(notice => notice?.watermark)
      .map(({ watermark, look }) => ({ text: watermark, color: look.stamp })),
  };
}
