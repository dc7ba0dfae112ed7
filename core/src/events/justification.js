export const JUSTIFICATION_LENGTH = { min: 15, max: 255 };

// What phone keyboards and word processors put in unasked.
const PLAIN_FORMS = [
  [/[\u2018-\u201b\u2032]/g, "'"],
  [/[\u201c-\u201f\u2033]/g, '"'],
  [/[\u2010-\u2015\u2022\u2212]/g, '-'],
  [/\u2026/g, '...'],
  [/\u20ac/g, 'EUR'],
  [/[\u00ad\u200b-\u200f\u2060]/g, ''],
];

const OUTSIDE_LATIN_1 = /[^ -~\u00a1-\u00ff]/gu;

/** The text as the authority's schema takes it: one line of Latin-1, with no space at either end. */
export function cleanJustification(text) {
  return PLAIN_FORMS.reduce(
    (cleaned, [pattern, plain]) => cleaned.replace(pattern, plain),
    (text ?? '').normalize('NFC'),
  )
    .replace(OUTSIDE_LATIN_1, character => {
      // A letter with a foreign accent keeps its base letter; an emoji or a line break is a space.
      const [base] = character.normalize('NFD');
      return /[a-z]/i.test(base) ? base : ' ';
    })
    .replace(/ +/g, ' ')
    .trim();
}

export function checkJustification(text) {
  const justification = cleanJustification(text);
  const { min, max } = JUSTIFICATION_LENGTH;
  if (justification.length < min) return { ok: false, code: 'justification_too_short' };
  if (justification.length > max) return { ok: false, code: 'justification_too_long' };
  return { ok: true, justification };
}
