import { createChainGraph } from '../../../test/helpers/scene';
import { findTapTarget } from './hitTest';
import { createScene } from './scene';

// Two nodes of 148 by 68 at x = 0 and x = 196, with an edge between them at y = 34.
const scene = createScene(createChainGraph(2));
const [node] = scene.nodes;
const [edge] = scene.edges;

test.each([
  ['inside a node, beside its edge', { x: 146, y: 34 }, 1, { node }],
  ['just outside a node', { x: 70, y: 76 }, 1, { node }],
  ['half a finger from an edge', { x: 172, y: 55 }, 1, { edge }],
  ['half a finger from an edge, zoomed out', { x: 172, y: 75 }, 0.5, { edge }],
  ['more than half a finger from an edge', { x: 172, y: 58 }, 1, {}],
  ['on an edge between tiny nodes', { x: 160, y: 34 }, 0.1, { node }],
])('finds the target of a tap %s', (_, point, scale, expectedTarget) => {
  expect(findTapTarget(scene, point, scale)).toEqual(expectedTarget);
});
