import { LANE_PITCH, ROW_PITCH } from './dimensions';

const HALF_LANE_PITCH = LANE_PITCH / 2;
const HALF_ROW_PITCH = ROW_PITCH / 2;

/**
 * For each vertex index, the index of the adjacent vertex of its layer in `direction` (or -1), and
 * the smallest distance between their centres.
 */
export function findAdjacency({ vertices, layers }, direction) {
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
export function placeBlocks(blocks, adjacency, direction) {
  const stack = stackBlocks(blocks, adjacency);
  closeGaps(blocks, adjacency, stack);
  const { offsets, order } = stack;
  let extent = 0;
  for (let index = 0; index < order.length; index++) {
    if (offsets[order[index]] > extent) extent = offsets[order[index]];
  }
  const middle = extent >> 1;
  const { rootIndexes } = blocks;
  const ys = new Array(rootIndexes.length);
  for (let index = 0; index < ys.length; index++) {
    const offset = offsets[rootIndexes[index]];
    ys[index] = direction === 1 ? offset - middle : middle - offset;
  }
  return ys;
}
