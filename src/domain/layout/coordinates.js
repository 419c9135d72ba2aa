import { buildBlocks, findAlignmentCandidates } from './alignment';
import { findAdjacency, placeBlocks } from './blockPlacement';
import { LANE_PITCH, NODE_HEIGHT, ROW_PITCH } from './dimensions';

// The method of Brandes and Köpf: align vertices into straight blocks in four ways (with
// predecessors or successors, upwards or downwards), and give each vertex the median result.

/** A drawing may be this many times as tall as its fullest layer before it is compacted. */
const MAXIMUM_STRETCH = 2;

function getMedianOfFour(first, second, third, fourth) {
  const sum = first + second + third + fourth;
  return (
    (sum - Math.min(first, second, third, fourth) - Math.max(first, second, third, fourth)) / 2
  );
}

function getPitch(vertex) {
  return vertex.isDummy ? LANE_PITCH : ROW_PITCH;
}

function measureLayer(layer) {
  let height = 0;
  for (let position = 0; position < layer.length; position++) height += getPitch(layer[position]);
  return height;
}

/** Keeps the candidates that are about level with their vertex when each layer is packed tightly. */
function keepLevelCandidates({ vertices, layers }, candidatesBySide) {
  const packedYs = new Array(vertices.length).fill(0);
  layers.forEach((layer) => {
    let top = -measureLayer(layer) / 2;
    layer.forEach((vertex) => {
      packedYs[vertex.index] = top + getPitch(vertex) / 2;
      top += getPitch(vertex);
    });
  });
  return candidatesBySide.map((candidates) =>
    candidates.map((medians, index) =>
      medians.filter((median) => Math.abs(packedYs[median.index] - packedYs[index]) <= ROW_PITCH),
    ),
  );
}

function isStretched(layers, ys) {
  const height = ys.reduce((maximum, y) => (y > maximum ? y : maximum), 0) * 2;
  return layers.every((layer) => MAXIMUM_STRETCH * measureLayer(layer) < height);
}

/** Returns the four placements, each as the vertices' y by index. */
function listPlacements(layeredGraph, isTree) {
  const { layers } = layeredGraph;
  const reversedLayers = layers.slice().reverse();
  const downwards = findAdjacency(layeredGraph, 1);
  const upwards = findAdjacency(layeredGraph, -1);
  const computePlacement = (orderedLayers, candidates, direction) =>
    placeBlocks(
      buildBlocks(orderedLayers, candidates, direction),
      direction === 1 ? downwards : upwards,
      direction,
    );

  let leftCandidates = findAlignmentCandidates(layeredGraph, 'predecessors');
  let rightCandidates = findAlignmentCandidates(layeredGraph, 'successors');
  let firstPlacement = computePlacement(layers, leftCandidates, 1);
  // In a long, tangled graph, straight blocks push each other into a tall and sparse staircase.
  if (!isTree && isStretched(layers, firstPlacement)) {
    [leftCandidates, rightCandidates] = keepLevelCandidates(layeredGraph, [
      leftCandidates,
      rightCandidates,
    ]);
    firstPlacement = computePlacement(layers, leftCandidates, 1);
  }
  return [
    firstPlacement,
    computePlacement(layers, leftCandidates, -1),
    computePlacement(reversedLayers, rightCandidates, 1),
    computePlacement(reversedLayers, rightCandidates, -1),
  ];
}

/**
 * Sets each vertex's `y`, so that the drawing starts at `top`.
 * @param {{ top: number, isTree: boolean }} options A tree is as tall as centring it requires.
 * @returns {number} The bottom of the drawing.
 */
export function assignCoordinates(layeredGraph, { top, isTree }) {
  const { vertices } = layeredGraph;
  const [first, second, third, fourth] = listPlacements(layeredGraph, isTree);
  let minimumY = Infinity;
  let maximumY = -Infinity;
  for (let index = 0; index < vertices.length; index++) {
    const y = Math.round(getMedianOfFour(first[index], second[index], third[index], fourth[index]));
    const halfHeight = (vertices[index].isDummy ? LANE_PITCH : NODE_HEIGHT) / 2;
    vertices[index].y = y;
    if (y - halfHeight < minimumY) minimumY = y - halfHeight;
    if (y + halfHeight > maximumY) maximumY = y + halfHeight;
  }
  const shift = top - minimumY;
  for (let index = 0; index < vertices.length; index++) vertices[index].y += shift;
  return maximumY + shift;
}
