import { foldCharacters, foldText } from './foldText';

test.each([
  ['CAFÉ', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['Øresund', 'oresund'],
  ['Łódź', 'lodz'],
  ['Œuvre Æble', 'oeuvre aeble'],
  ['Đà Nẵng', 'da nang'],
  ['İstanbul ılık', 'istanbul ilik'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['ﬁle Ｎｏ１', 'file no1'],
  ['Mum’s', "mum's"],
  ['hy\u00ADphen', 'hyphen'],
  ['  two \n words\u00A0', 'two words'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('foldCharacters keeps white space', () => {
  expect(foldCharacters(' À\n b')).toBe(' a\n b');
});
