import { buildArrowheadPath, buildEdgePath, sampleEdgePath } from './edgePath';

const LONG_EDGE = [
  { x: 148, y: 34 },
  { x: 196, y: 134 },
  { x: 344, y: 134 },
  { x: 392, y: 34 },
];
const RETURNING_EDGE = [
  { x: 148, y: 34 },
  { x: 148, y: 84 },
  { x: 0, y: 84 },
  { x: 0, y: 134 },
];

test('a horizontal edge is a line that ends inside its arrowhead', () => {
  expect(
    buildEdgePath([
      { x: 148, y: 34 },
      { x: 196, y: 34 },
    ]),
  ).toBe('M148 34L189 34');
});

test('a sloped segment is a curve that is horizontal at both ends', () => {
  expect(buildEdgePath(LONG_EDGE)).toBe(
    'M148 34C172 34 172 134 196 134L344 134C364.5 134 364.5 34 385 34',
  );
});

test('the drawn line is level while it crosses a column', () => {
  const samples = sampleEdgePath(LONG_EDGE).filter(({ x }) => x >= 196 && x <= 344);
  expect(new Set(samples.map(({ y }) => y))).toEqual(new Set([134]));
});

test('a returning edge turns outside both of its nodes', () => {
  const xs = sampleEdgePath(RETURNING_EDGE).map(({ x }) => x);
  expect(Math.max(...xs)).toBeGreaterThan(160);
  expect(Math.min(...xs)).toBeLessThan(-12);
});

test('the arrowhead of a returning edge points right', () => {
  expect(buildArrowheadPath(RETURNING_EDGE)).toBe('M0 134L-8 129.5L-8 138.5Z');
});

test('the arrowhead of an edge that closes a cycle points left', () => {
  expect(buildArrowheadPath([...LONG_EDGE].reverse())).toBe('M148 34L156 29.5L156 38.5Z');
});
