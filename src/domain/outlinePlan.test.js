import { listOutlineLinks, readPastedOutline } from './outlinePlan';

function listLinks(text, isSequential) {
  const { lines } = readPastedOutline(text);
  return listOutlineLinks(lines, { isSequential })
    .map(({ from, to }) => lines[from].title + lines[to].title)
    .sort();
}

test('in parallel, each line is a prerequisite of the line that it stands under', () => {
  expect(listLinks('A\n\tB\n\t\tC\n\tD\nE', false)).toEqual(['BA', 'CB', 'DA']);
});

test('in order, siblings form a chain that ends at their parent', () => {
  expect(listLinks('A\n\tB\n\t\tC\n\tD\nE', true)).toEqual(['AE', 'BD', 'CB', 'DA']);
});

test('one line with a trailing line break is not an outline', () => {
  expect(readPastedOutline('Buy milk\r\n')).toBeNull();
});

test('1,000 lines are accepted', () => {
  expect(readPastedOutline('Task\n\n'.repeat(1000)).error).toBeNull();
});

test('1,001 lines are refused with the limit', () => {
  expect(readPastedOutline('Task\n'.repeat(1001)).error).toBe(
    'Paste up to 1,000 lines at a time. This has 1,001.',
  );
});

test('an overlong line is named', () => {
  expect(readPastedOutline(`Short\nLong ${'x'.repeat(200)}`).error).toMatch(/^The line “Long x+…”/);
});
