import { taskNotesSchema, taskTitleSchema } from './validation';

test.each([
  ['surrounding space', '  Buy milk\u00A0'],
  ['a line break', 'Buy\r\nmilk'],
  ['a NUL character', 'Buy\0 milk'],
  ['a byte-order mark and a zero-width space', '\uFEFFBuy \u200Bmilk'],
])('a title with %s is stored as clean text', (_name, text) => {
  expect(taskTitleSchema.validateSync(text)).toBe('Buy milk');
});

test('a title keeps the joiners inside an emoji', () => {
  expect(taskTitleSchema.validateSync('👩‍👩‍👧')).toBe('👩‍👩‍👧');
});

test('a blank title is refused', () => {
  expect(() => taskTitleSchema.validateSync(' \n ')).toThrow('Give the task a title.');
});

test('a title of 200 emoji is accepted', () => {
  expect(taskTitleSchema.isValidSync('😀'.repeat(200))).toBe(true);
});

test('a title of 201 emoji is refused with its length', () => {
  expect(() => taskTitleSchema.validateSync('😀'.repeat(201))).toThrow(
    'Use at most 200 characters. This has 201.',
  );
});

test('notes keep their lines and indentation', () => {
  expect(taskNotesSchema.validateSync('One\r\n\ttwo\n')).toBe('One\n\ttwo\n');
});
