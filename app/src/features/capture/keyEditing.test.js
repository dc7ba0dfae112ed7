import { composeKey, groupKey } from '@taxdocs/core';
import { editKey } from './keyEditing';

const key = composeKey({ issuerCnpj: '12ABC34501DE35', number: 123 });

/** Edits with the caret written as "^". */
function edit(before, after, options) {
  const { text, caret } = editKey(before, after.replace('^', ''), after.indexOf('^'), options);
  return `${text.slice(0, caret)}^${text.slice(caret)}`;
}

test.each([
  ['a fifth digit starts a group', '3527', '35270^', '3527 0^'],
  ['a letter is raised', '3527 01', '3527 01a^', '3527 01A^'],
  ['an insertion keeps its place', '3527 0112', '359^27 0112', '359^2 7011 2'],
  ['an insertion crosses a space', '3527 0112', '35279^ 0112', '3527 9^011 2'],
  ['a deletion keeps its place', '3527 0112', '3^27 0112', '3^270 112'],
  ['deleting a space takes the digit before it', '3527 0112', '3527^0112', '352^0 112'],
  ['a typed space changes nothing', '3527', '3527 ^', '3527^'],
  ['an address stays as typed', 'http:', 'http:/^', 'http:/^'],
])('%s', (_, before, after, expected) => expect(edit(before, after)).toBe(expected));

test('deleting a space forwards takes the digit after it', () => {
  expect(edit('3527 0112', '3527^0112', { forward: true })).toBe('3527^ 112');
});

test('a pasted key replaces what was half typed', () => {
  expect(edit('3527', `3527NFe${key}^`)).toBe(`${groupKey(key)}^`);
});

test('a forty-fifth character is shown, and none is dropped', () => {
  expect(edit(groupKey(key), `9^${groupKey(key)}`).replace('^', '')).toBe(groupKey(`9${key}`));
});
