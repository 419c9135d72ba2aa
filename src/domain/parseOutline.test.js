import { parseOutline } from './parseOutline';

const EXPECTED_OUTLINE = [
  { title: 'Party', depth: 0 },
  { title: 'Invite', depth: 1 },
  { title: 'Guest list', depth: 2 },
  { title: 'Cake', depth: 1 },
  { title: 'Thanks', depth: 0 },
];

test.each([
  ['tabs', 'Party\n\tInvite\n\t\tGuest list\n\tCake\nThanks'],
  ['Markdown', '- Party\n  * Invite\n    + Guest list\n  * Cake\n- Thanks\n'],
  ['checkboxes', '- [ ] Party\n    - [x] Invite\n        - [X] Guest list\n    [] Cake\n☐ Thanks'],
  [
    'CRLF and a byte-order mark',
    '\uFEFF• Party\r\n\t◦ Invite\r\n\t\t▪ Guest list\r\n\t◦ Cake\r\n• Thanks',
  ],
  ['CR', 'Party\r Invite\r  Guest list\r Cake\rThanks'],
  ['Unicode line separators', 'Party\u2028\tInvite\u2028\t\tGuest list\u2029\tCake\vThanks'],
  [
    'blank lines and rules',
    '\n\nParty\n \n  Invite\n\n    Guest list\n  -\n  Cake\n---\nThanks\n\n',
  ],
  ['numbers and letters', '1. Party\n   a) Invite\n      iv. Guest list\n   (b) Cake\n10) Thanks'],
  ['capital letters', 'I. Party\n  A. Invite\n    1. Guest list\n  B. Cake\nII. Thanks'],
  ['section numbers', '1. Party\n1.1 Invite\n1.1.1. Guest list\n1.2 Cake\n2. Thanks'],
  ['Word bullets', '\uF0B7\tParty\no\tInvite\n\uF0A7\tGuest list\no\tCake\n•\tThanks'],
  ['no-break spaces', 'Party\n\u00A0\u00A0Invite\n\u00A0 \u00A0 Guest list\n  Cake\nThanks'],
  ['tabs mixed with spaces', 'Party\n\tInvite\n\t    Guest list\n    Cake\nThanks'],
  [
    'a common indentation',
    '\t•\tParty\n\t\t•\tInvite\n\t\t\t•\tGuest list\n\t\t•\tCake\n\t•\tThanks',
  ],
  ['a skipped level', 'Party\n\t\t\tInvite\n\t\t\t\tGuest list\n\tCake\nThanks'],
  ['a quotation', '> - Party\n>   - Invite\n>     - Guest list\n>   - Cake\n> - Thanks'],
  [
    'inline markup',
    '## **Party**\n -Invite\n  - [Guest list](https://example.com)\n – `Cake`\nThanks',
  ],
])('reads a list with %s', (_name, text) => {
  expect(parseOutline(text)).toEqual(EXPECTED_OUTLINE);
});

test.each([
  '1.5 kg of flour',
  '3 eggs',
  '-5 degrees',
  'J. Smith to call',
  'e.g. apples',
  'o sole mio',
  '#house keys',
  '2*3*4',
  '🎂 Cake',
])('keeps the title "%s" whole', (title) => {
  expect(parseOutline(title)).toEqual([{ title, depth: 0 }]);
});

test('a first line that is indented more than the next is still at depth 0', () => {
  expect(parseOutline('    One\nTwo').map(({ depth }) => depth)).toEqual([0, 0]);
});

test('blank text has no lines', () => {
  expect(parseOutline(' \n\t\n')).toEqual([]);
});
