import { buildFileName } from './fileName';

test.each([
  ['New kitchen', 'New kitchen.pdf'],
  ['Küche 😀', 'Küche 😀.pdf'],
  ['../../Q1/Q2: 50% "done"?', 'Q1 Q2 50 done.pdf'],
  ['Line\nbreak\u202E', 'Line break.pdf'],
  ['...', 'Project.pdf'],
])('the project %j is saved as %j', (projectName, expected) => {
  expect(buildFileName(projectName)).toBe(expected);
});

test('the longest name fits in 255 bytes and splits no character', () => {
  const fileName = buildFileName('😀'.repeat(80), ' list');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^(😀)+ list\.pdf$/u);
});
