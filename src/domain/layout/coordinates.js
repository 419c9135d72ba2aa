import { buildBlocks, findAlignmentCandidates } from './alignment';
import { LANE_PITCH, NODE_HEIGHT, ROW_PITCH } from './dimensions';

// The method of Brandes and Köpf: align vertices into straight blocks in four ways (with
// predecessors or successors, upwards or downwards), and give each vertex the median result.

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
      (vertex.isDummy ? LANE_PITCH / 2 : ROW_PITCH / 2) +
      (adjacent.isDummy ? LANE_PITCH / 2 : ROW_PITCH / 2);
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

/**
 * Sets each vertex's `y`, so that the drawing starts at `top`.
 * @returns {number} The bottom of the drawing.
 */
export function assignCoordinates(layeredGraph, top) {
  const { vertices, layers } = layeredGraph;
  const reversedLayers = layers.slice().reverse();
  const predecessorCandidates = findAlignmentCandidates(layeredGraph, 'predecessors');
  const successorCandidates = findAlignmentCandidates(layeredGraph, 'successors');
  const [first, second, third, fourth] = [1, -1].flatMap((direction) => {
    const adjacency = findAdjacency(layeredGraph, direction);
    return [
      placeBlocks(buildBlocks(layers, predecessorCandidates, direction), adjacency, direction),
      placeBlocks(
        buildBlocks(reversedLayers, successorCandidates, direction),
        adjacency,
        direction,
      ),
    ];
  });

  let minimumY = Infinity;
  let maximumY = -Infinity;
  vertices.forEach((vertex, index) => {
    vertex.y = Math.round(
      getMedianOfFour(first[index], second[index], third[index], fourth[index]),
    );
    const halfHeight = (vertex.isDummy ? LANE_PITCH : NODE_HEIGHT) / 2;
    if (vertex.y - halfHeight < minimumY) minimumY = vertex.y - halfHeight;
    if (vertex.y + halfHeight > maximumY) maximumY = vertex.y + halfHeight;
  });
  vertices.forEach((vertex) => {
    vertex.y += top - minimumY;
  });
  return top + maximumY - minimumY;
}
