/** @import { Vertex } from './layeredGraph' */

/**
 * Rows of vertices, one from each of several consecutive layers, that share a y.
 * @typedef {object} Blocks
 * @property {number[]} rootIndexes By vertex index: the index of its block's first vertex.
 * @property {number[]} nextIndexes By vertex index: the index of the next in its block, or -1.
 */

function compareByPosition(first, second) {
  return first.position - second.position;
}

function getMedians(neighbors) {
  if (neighbors.length < 2) return neighbors;
  if (neighbors.length === 2) {
    return neighbors[0].position < neighbors[1].position ? neighbors : [neighbors[1], neighbors[0]];
  }
  const sortedNeighbors = neighbors.slice().sort(compareByPosition);
  return sortedNeighbors.slice((neighbors.length - 1) >> 1, (neighbors.length >> 1) + 1);
}

/**
 * Returns, by vertex index, the one or two median neighbours that each vertex may align with.
 * A segment that crosses the middle of a long edge is left out, so that long edges stay straight.
 * @param {'predecessors'|'successors'} side
 * @returns {Vertex[][]}
 */
export function findAlignmentCandidates({ vertices, layers }, side) {
  const candidates = new Array(vertices.length).fill(null);
  for (let layerIndex = 0; layerIndex < layers.length; layerIndex++) {
    const layer = layers[layerIndex];
    let upperBound = -1;
    let rangeStart = 0;
    for (let position = 0; position <= layer.length; position++) {
      let lowerBound = Infinity;
      if (position < layer.length) {
        const vertex = layer[position];
        if (!vertex.isDummy || !vertex[side][0].isDummy) continue;
        candidates[vertex.index] = vertex[side];
        lowerBound = vertex[side][0].position;
      }
      for (; rangeStart < position; rangeStart++) {
        const vertex = layer[rangeStart];
        candidates[vertex.index] = keepBetween(getMedians(vertex[side]), upperBound, lowerBound);
      }
      upperBound = lowerBound;
      rangeStart = position + 1;
    }
  }
  return candidates;
}

function keepBetween(medians, upperBound, lowerBound) {
  if (medians.length === 0) return medians;
  if (medians[0].position > upperBound && medians[medians.length - 1].position < lowerBound) {
    return medians;
  }
  return medians.filter(({ position }) => position > upperBound && position < lowerBound);
}

/**
 * Joins each vertex to the block of a candidate, unless that would cross an earlier alignment.
 * @param {Vertex[][]} layers In the order in which blocks grow.
 * @param {1|-1} direction 1 prefers the upper candidate, and -1 the lower.
 * @returns {Blocks}
 */
export function buildBlocks(layers, candidates, direction) {
  const rootIndexes = new Array(candidates.length).fill(0);
  const nextIndexes = new Array(candidates.length).fill(-1);
  for (let layerIndex = 0; layerIndex < layers.length; layerIndex++) {
    const layer = layers[layerIndex];
    let lastRank = -candidates.length;
    let position = direction === 1 ? 0 : layer.length - 1;
    for (let remaining = layer.length; remaining > 0; remaining--, position += direction) {
      const vertex = layer[position];
      const { index } = vertex;
      const medians = candidates[index];
      rootIndexes[index] = index;
      if (medians.length === 0) continue;

      let median = medians[direction === 1 ? 0 : medians.length - 1];
      if (median.position * direction <= lastRank) {
        median = medians[direction === 1 ? medians.length - 1 : 0];
        if (median.position * direction <= lastRank) continue;
      }
      lastRank = median.position * direction;
      rootIndexes[index] = rootIndexes[median.index];
      nextIndexes[median.index] = index;
    }
  }
  return { rootIndexes, nextIndexes };
}
