import { createChainGraph } from '../../../test/helpers/scene';
import { cullScene, getRegion, isRegionStale } from './culling';
import { batchNodes } from './overview';
import { createScene } from './scene';

const SIZE = { width: 390, height: 700 };
const VIEWPORT = { x: -600, y: -600, scale: 1 };
const MOUNTED_NODE_LIMIT = 160;

describe.each([1000, 5000])('with %d tasks', (taskCount) => {
  const scene = createScene(createChainGraph(50, taskCount / 50));

  test.each([2, 1, 0.6, 0.45, 0.25, 0.1, 0.02])('few nodes are mounted at scale %d', (scale) => {
    const region = getRegion({ x: -1500 * scale, y: -600 * scale, scale }, SIZE);
    const { nodes, isDetailed } = cullScene(scene, region, false);
    const taskViewsById = { get: () => ({ state: 'blocked', color: '#6FD0D1' }) };
    const mountedShapes = isDetailed ? nodes : batchNodes(nodes, taskViewsById, () => false);

    expect(mountedShapes.length).toBeGreaterThan(0);
    expect(mountedShapes.length).toBeLessThan(MOUNTED_NODE_LIMIT);
  });
});

test('a small project keeps its titles when it is zoomed out to fit', () => {
  const region = getRegion({ x: 0, y: 0, scale: 0.3 }, SIZE);

  expect(cullScene(createScene(createChainGraph(6)), region, false).isDetailed).toBe(true);
});

test('an edge that only crosses the region is kept', () => {
  const [crossingEdge, distantEdge] = [900, 9000].map((y) => ({
    points: [-5000, 5000].map((x) => ({ x, y })),
  }));
  const scene = { nodes: [], edges: [crossingEdge, distantEdge] };

  expect(cullScene(scene, getRegion(VIEWPORT, SIZE), false).edges).toEqual([crossingEdge]);
});

test('a node that leaves the region is kept until its transition ends', () => {
  const origin = { x: 700, y: 700, width: 148, height: 68 };
  const scene = { nodes: [{ ...origin, x: 9000, origin }], edges: [] };
  const countNodes = (isInTransition) =>
    cullScene(scene, getRegion(VIEWPORT, SIZE), isInTransition).nodes.length;

  expect([countNodes(true), countNodes(false)]).toEqual([1, 0]);
});

test.each([
  ['a short pan', { x: -700 }, false],
  ['a pan that nears its border', { x: -760 }, true],
  ['a large zoom', { x: -1200, y: -1200, scale: 2 }, true],
])('after %s, whether the region is stale', (_, change, isStale) => {
  expect(isRegionStale(getRegion(VIEWPORT, SIZE), { ...VIEWPORT, ...change }, SIZE)).toBe(isStale);
});
