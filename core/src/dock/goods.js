/** "1.234,5", with the four decimals that an NF-e allows and no trailing zeros. */
export function formatQuantity(quantity) {
  const [whole, decimals] = Number(quantity).toFixed(4).split('.');
  const fraction = decimals.replace(/0+$/, '');
  return whole.replace(/\B(?=(\d{3})+$)/g, '.') + (fraction && `,${fraction}`);
}

const QUANTITY_FORMS = [
  /^(\d*)(?:[.,](\d{0,4}))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{0,4}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{0,4})$/,
];

/** A typed quantity as `{ ok: true, quantity }`. Keypads differ, so a comma and a point both do. */
export function readQuantity(typed) {
  const text = typed.trim();
  // "1.500" is fifteen hundred in Brazil, and one and a half on a keypad that has only a point.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    const [whole, decimal] = [text.replace('.', ''), formatQuantity(text)];
    return { ok: false, code: 'quantity_ambiguous', text, whole, decimal };
  }
  const match = QUANTITY_FORMS.map(form => form.exec(text)).find(Boolean);
  const quantity = match && Number(`0${match[1].replace(/\D/g, '')}.${match[2] ?? ''}`);
  return quantity > 0 && quantity < 1e11
    ? { ok: true, quantity }
    : { ok: false, code: 'quantity_invalid' };
}

/** The GTIN in a product's code as 14 digits, or null. GS1-128 and DataMatrix lead with (01). */
export function gtinOf(code) {
  const text = (code ?? '').trim().replace(/^\][A-Za-z]\d/, '');
  const digits = /^(\d{8}|\d{12,14})$/.exec(text)?.[1] ?? /^\(?0[12]\)?(\d{14})/.exec(text)?.[1];
  if (!digits || !Number(digits)) return null;
  const gtin = digits.padStart(14, '0');
  const sum = [...gtin].reduce((total, digit, i) => total + digit * (i % 2 ? 1 : 3), 0);
  return sum % 10 === 0 ? gtin : null;
}

/** A case carries its product's GTIN behind a packaging digit, with a check digit of its own. */
const productOf = gtin => gtin.slice(1, 13);

/** The numbers of the items that a scanned code names: by GTIN, by its case's, or by supplier's code. */
export function itemsForCode(items, code) {
  const gtin = gtinOf(code);
  const gtinsOf = item => [item.gtin, item.taxedGtin].map(gtinOf).filter(Boolean);
  const tests = [
    item => gtinsOf(item).includes(gtin),
    item => gtin && gtinsOf(item).map(productOf).includes(productOf(gtin)),
    item => item.code === code.trim(),
  ];
  for (const matches of tests) {
    const numbers = items.flatMap((item, index) => (matches(item) ? [index + 1] : []));
    if (numbers.length) return numbers;
  }
  return [];
}
