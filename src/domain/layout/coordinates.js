import { buildBlocks, findAlignmentCandidates } from './alignment';
import { LANE_PITCH, NODE_HEIGHT, ROW_PITCH } from './dimensions';

// The method of Brandes and Köpf: align vertices into straight blocks in four ways (with
// predecessors or successors, upwards or downwards), and give each vertex the median result.

const HALF_LANE_PITCH = LANE_PITCH / 2;
const HALF_ROW_PITCH = ROW_PITCH / 2;
const HALF_NODE_HEIGHT = NODE_HEIGHT / 2;

/** A drawing may be this many times as tall as its fullest layer before it is compacted. */
const MAXIMUM_STRETCH = 2;

/**
 * For each vertex index, the index of the adjacent vertex of its layer in `direction` (or -1), and
 * the smallest distance between their centres.
 */
function findAdjacency({ vertices, layers }, direction) {
  const adjacentIndexes = new Array(vertices.length).fill(-1);
  const distances = new Array(vertices.length).fill(0);
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index];
    const layer = layers[vertex.layer];
    const adjacentPosition = vertex.position + direction;
    if (adjacentPosition < 0 || adjacentPosition === layer.length) continue;
    const adjacent = layer[adjacentPosition];
    adjacentIndexes[index] = adjacent.index;
    distances[index] =
      (vertex.isDummy ? HALF_LANE_PITCH : HALF_ROW_PITCH) +
      (adjacent.isDummy ? HALF_LANE_PITCH : HALF_ROW_PITCH);
  }
  return { adjacentIndexes, distances };
}

/** Stacks the blocks from offset 0. Returns the offsets by root index, and the stacking order. */
function stackBlocks({ rootIndexes, nextIndexes }, { adjacentIndexes, distances }) {
  const vertexCount = rootIndexes.length;
  const pendingCounts = new Array(vertexCount).fill(0);
  for (let index = 0; index < vertexCount; index++) {
    if (adjacentIndexes[index] !== -1) pendingCounts[rootIndexes[adjacentIndexes[index]]]++;
  }
  const order = [];
  for (let index = 0; index < vertexCount; index++) {
    if (rootIndexes[index] === index && pendingCounts[index] === 0) order.push(index);
  }

  const offsets = new Array(vertexCount).fill(0);
  for (let orderIndex = 0; orderIndex < order.length; orderIndex++) {
    const root = order[orderIndex];
    for (let index = root; index !== -1; index = nextIndexes[index]) {
      if (adjacentIndexes[index] === -1) continue;
      const adjacentRoot = rootIndexes[adjacentIndexes[index]];
      const offset = offsets[root] + distances[index];
      if (offset > offsets[adjacentRoot]) offsets[adjacentRoot] = offset;
      if (--pendingCounts[adjacentRoot] === 0) order.push(adjacentRoot);
    }
  }
  return { offsets, order };
}

/** Moves each block up to the blocks stacked after it, which closes the gaps of stacking. */
function closeGaps({ rootIndexes, nextIndexes }, { adjacentIndexes, distances }, stack) {
  const { offsets, order } = stack;
  for (let orderIndex = order.length - 1; orderIndex >= 0; orderIndex--) {
    const root = order[orderIndex];
    let limit = Infinity;
    for (let index = root; index !== -1; index = nextIndexes[index]) {
      if (adjacentIndexes[index] === -1) continue;
      const offset = offsets[rootIndexes[adjacentIndexes[index]]] - distances[index];
      if (offset < limit) limit = offset;
    }
    if (limit !== Infinity) offsets[root] = limit;
  }
}

/** Returns each vertex's y by index, with the middle of the drawing at 0. */
function placeBlocks(blocks, adjacency, direction) {
  const stack = stackBlocks(blocks, adjacency);
  closeGaps(blocks, adjacency, stack);
  const { offsets, order } = stack;
  const middle = order.reduce((extent, root) => Math.max(extent, offsets[root]), 0) / 2;
  return blocks.rootIndexes.map((root) => (offsets[root] - middle) * direction);
}

function getMedianOfFour(first, second, third, fourth) {
  const sum = first + second + third + fourth;
  return (
    (sum - Math.min(first, second, third, fourth) - Math.max(first, second, third, fourth)) / 2
  );
}

/** Sets each vertex's `y`. Returns the top and bottom of the drawing. */
function placeVertices(layeredGraph, [predecessorCandidates, successorCandidates]) {
  const { vertices, layers } = layeredGraph;
  const reversedLayers = layers.slice().reverse();
  const [first, second, third, fourth] = [1, -1].flatMap((direction) => {
    const adjacency = findAdjacency(layeredGraph, direction);
    return [
      buildBlocks(layers, predecessorCandidates, direction),
      buildBlocks(reversedLayers, successorCandidates, direction),
    ].map((blocks) => placeBlocks(blocks, adjacency, direction));
  });

  let minimumY = Infinity;
  let maximumY = -Infinity;
  vertices.forEach((vertex, index) => {
    vertex.y = Math.round(
      getMedianOfFour(first[index], second[index], third[index], fourth[index]),
    );
    const halfHeight = vertex.isDummy ? HALF_LANE_PITCH : HALF_NODE_HEIGHT;
    if (vertex.y - halfHeight < minimumY) minimumY = vertex.y - halfHeight;
    if (vertex.y + halfHeight > maximumY) maximumY = vertex.y + halfHeight;
  });
  return { minimumY, maximumY };
}

function getPitch(vertex) {
  return 2 * (vertex.isDummy ? HALF_LANE_PITCH : HALF_ROW_PITCH);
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

/**
 * Sets each vertex's `y`, so that the drawing starts at `top`.
 * @param {{ top: number, isTree: boolean }} options A tree is as tall as centring it requires.
 * @returns {number} The bottom of the drawing.
 */
export function assignCoordinates(layeredGraph, { top, isTree }) {
  const { vertices, layers } = layeredGraph;
  const candidatesBySide = ['predecessors', 'successors'].map((side) =>
    findAlignmentCandidates(layeredGraph, side),
  );
  let extent = placeVertices(layeredGraph, candidatesBySide);

  // In a long, tangled graph, straight blocks push each other into a tall and sparse staircase.
  const sparseLayerHeight = (extent.maximumY - extent.minimumY) / MAXIMUM_STRETCH;
  if (!isTree && layers.every((layer) => measureLayer(layer) < sparseLayerHeight)) {
    extent = placeVertices(layeredGraph, keepLevelCandidates(layeredGraph, candidatesBySide));
  }

  const shift = top - extent.minimumY;
  vertices.forEach((vertex) => {
    vertex.y += shift;
  });
  return extent.maximumY + shift;
}
