import fc from 'fast-check';
import { checkForm, ERRORS, FORMS } from '../index.js';

const company = cnpj => checkForm(FORMS.company, { name: ' Padaria ', cnpj, uf: 'sp' });

test.each([
  '45723174000110',
  '45.723.174/0001-10',
  ' 45 723 174 0001 10\n',
  '\u202a45.723.174/0001-10\u202c',
])('the CNPJ typed as %j is the same company', cnpj => {
  expect(company(cnpj)).toEqual({
    values: { name: 'Padaria', cnpj: '45723174000110', uf: 'SP' },
    problems: {},
  });
});

test('a CNPJ may hold letters, in either case', () => {
  expect(company('12.abc.345/01de-35')).toMatchObject({
    values: { cnpj: '12ABC34501DE35' },
    problems: {},
  });
});

test.each(['', '45723174000111', '4572317400011', '00000000000000'])('%j is not a CNPJ', cnpj => {
  expect(company(cnpj).problems).toEqual({ cnpj: 'invalid_cnpj' });
});

test.each(['ana', 'ana@example', 'a@b.com, c@d.com', 'a@b.com\r\nBcc: c@d.com', 'Ana <a@b.com>'])(
  '%j is not one email address',
  email =>
    expect(checkForm(FORMS.askReset, { email }).problems).toEqual({ email: 'invalid_email' }),
);

test('cleaning twice changes nothing, so the form and the server agree, and every problem has a message', () => {
  const fields = Object.values(FORMS).flatMap(Object.values);
  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.string({ unit: 'grapheme' }), (field, text) => {
      const value = field.clean(text);
      const code = field.problem(value);
      if (code) expect(ERRORS).toHaveProperty(code);
      else expect(field.clean(value)).toBe(value);
    }),
    { seed: 7, numRuns: 500 },
  );
});
