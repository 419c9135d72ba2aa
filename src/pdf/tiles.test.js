import * as fc from 'fast-check';

import { generateChain } from '../../bench/graphs';
import { computeLayout } from '../domain/layout/computeLayout';
import { splitIntoTiles } from './tiles';

const TILE_SIZE = { width: 1200, height: 700 };

const coordinateArbitrary = fc.integer({ min: -3000, max: 3000 });
const nodesArbitrary = fc.array(
  fc
    .record({ x: coordinateArbitrary, y: coordinateArbitrary })
    .map((corner) => ({ ...corner, width: 148, height: 68 })),
  { minLength: 1, maxLength: 150, size: 'max' },
);

function expectForAll(assertion) {
  fc.assert(
    fc.property(nodesArbitrary, (nodes) => {
      assertion(splitIntoTiles({ nodes, edges: [] }, TILE_SIZE), nodes);
    }),
    { seed: 41 },
  );
}

function isInside(node, { x, y, width, height }) {
  return (
    node.x > x && node.y > y && node.x + node.width < x + width && node.y + node.height < y + height
  );
}

test('each node is in exactly one tile', () => {
  expectForAll((tiles, nodes) => {
    const tiledNodes = tiles.flatMap((tile) => tile.nodes);
    expect([tiledNodes.length, new Set(tiledNodes).size]).toEqual([nodes.length, nodes.length]);
  });
});

test('no tile cuts one of its nodes', () => {
  expectForAll((tiles) => {
    expect(
      tiles.flatMap(({ nodes, bounds }) => nodes.filter((node) => !isInside(node, bounds))),
    ).toEqual([]);
  });
});

test('no tile is larger than a page', () => {
  expectForAll((tiles) => {
    expect(Math.max(...tiles.map(({ bounds }) => bounds.width))).toBeLessThanOrEqual(
      TILE_SIZE.width,
    );
    expect(Math.max(...tiles.map(({ bounds }) => bounds.height))).toBeLessThanOrEqual(
      TILE_SIZE.height,
    );
  });
});

test('no tile is empty', () => {
  expectForAll((tiles) => expect(tiles.filter(({ nodes }) => nodes.length === 0)).toEqual([]));
});

test('an edge between two tiles is in both', () => {
  const tiles = splitIntoTiles(computeLayout(generateChain(18)), TILE_SIZE);
  const hasEdge = ({ edges }) => edges.some(({ dependencyId }) => dependencyId === '5>6');
  expect(tiles.map(hasEdge)).toEqual([true, true, false]);
});

test('a node that a tile would cut leaves a connector there', () => {
  const nodes = [0, 640].map((y) => ({ x: 0, y, width: 148, height: 68 }));
  nodes.push({ ...nodes[0], x: 196, y: 596 });
  const [first] = splitIntoTiles({ nodes, edges: [] }, TILE_SIZE);
  expect(first.connectors).toEqual([{ node: nodes[1], tileIndex: 1 }]);
});
