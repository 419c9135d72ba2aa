import {
  getEdgeScrollChange,
  MAX_SCALE,
  panViewport,
  toScenePoint,
  zoomViewport,
} from './viewport';

const SIZE = { width: 400, height: 800 };
const BOUNDS = { x: 0, y: 0, width: 1000, height: 1000 };
const VIEWPORT = { x: -100, y: 40, scale: 0.5 };
const FOCAL_POINT = { x: 150, y: 300 };

test('a zoom keeps the scene point between the fingers', () => {
  const zoomedViewport = zoomViewport(VIEWPORT, 2, FOCAL_POINT, 0.1);

  expect(toScenePoint(zoomedViewport, FOCAL_POINT)).toEqual(toScenePoint(VIEWPORT, FOCAL_POINT));
});

test.each([
  [100, MAX_SCALE],
  [0.001, 0.1],
])('a zoom by %d stops at the scale %d', (factor, expectedScale) => {
  expect(zoomViewport(VIEWPORT, factor, FOCAL_POINT, 0.1).scale).toBe(expectedScale);
});

test('a scale that is already below the minimum does not jump to it', () => {
  expect(zoomViewport(VIEWPORT, 0.9, FOCAL_POINT, 0.8).scale).toBe(VIEWPORT.scale);
});

test('a pan leaves part of the scene on the screen', () => {
  const viewport = panViewport(VIEWPORT, { x: 9999, y: -9999 }, BOUNDS, SIZE);

  expect(viewport).toEqual({ x: 280, y: -380, scale: 0.5 });
});

test('a viewport beyond the limits pans back without a jump', () => {
  const viewport = panViewport({ x: 900, y: 0, scale: 1 }, { x: -10, y: 0 }, BOUNDS, SIZE);

  expect(viewport.x).toBe(890);
});

test.each([
  ['in the middle', { x: 200, y: 400 }, { x: 0, y: 0 }],
  ['at the left border', { x: 5, y: 400 }, { x: 1, y: 0 }],
  ['below the canvas', { x: 200, y: 900 }, { x: 0, y: -1 }],
])('a finger %s scrolls towards that side', (_, point, expectedSigns) => {
  const { x, y } = getEdgeScrollChange(point, SIZE, 16);

  expect({ x: Math.sign(x), y: Math.sign(y) }).toEqual(expectedSigns);
});
