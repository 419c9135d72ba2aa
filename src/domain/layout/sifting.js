// Sifting moves one vertex at a time to the best position near its own. It counts the crossings
// on both sides of the layer exactly, so it never adds one.

/** A vertex stops looking further once it would add this many crossings to its best position. */
const CROSSING_TOLERANCE = 2;

// These two keep the cost linear in wide layers and around tasks with very many links.
const MAXIMUM_DISTANCE = 12;
const MAXIMUM_SEGMENT_PAIR_COUNT = 1024;

/** Longer than `MAXIMUM_DISTANCE`, because a vertex is also displaced by those that pass it. */
const MAXIMUM_RESTORE_DISTANCE = 4 * MAXIMUM_DISTANCE;

function compareSides(upperNeighbors, lowerNeighbors) {
  const upperCount = upperNeighbors.length;
  const lowerCount = lowerNeighbors.length;
  if (upperCount * lowerCount > MAXIMUM_SEGMENT_PAIR_COUNT) return Infinity;
  let change = 0;
  for (let upperIndex = 0; upperIndex < upperCount; upperIndex++) {
    const upperPosition = upperNeighbors[upperIndex].position;
    for (let lowerIndex = 0; lowerIndex < lowerCount; lowerIndex++) {
      const lowerPosition = lowerNeighbors[lowerIndex].position;
      if (upperPosition < lowerPosition) change++;
      else if (upperPosition > lowerPosition) change--;
    }
  }
  return change;
}

/** Returns the number of crossings that swapping two vertices of one layer would add. */
function getSwapCost(upper, lower) {
  // The most frequent case, in which each vertex has one neighbour on each side.
  if (upper.isDummy && lower.isDummy) {
    const leftGap = lower.predecessors[0].position - upper.predecessors[0].position;
    const rightGap = lower.successors[0].position - upper.successors[0].position;
    return Math.sign(leftGap) + Math.sign(rightGap);
  }
  return (
    compareSides(upper.predecessors, lower.predecessors) +
    compareSides(upper.successors, lower.successors)
  );
}

function moveVertex(layer, vertex, newPosition, direction) {
  for (let position = vertex.position; position !== newPosition; position += direction) {
    layer[position] = layer[position + direction];
    layer[position].position = position;
  }
  layer[newPosition] = vertex;
  vertex.position = newPosition;
}

/**
 * Sifts each vertex of `layer`. Of equally good positions it takes the farthest, which passes a
 * crossing along a long edge to a layer where it can be removed.
 * @param {1|-1} direction 1 moves vertices down, and -1 up.
 */
export function siftLayer(layer, direction) {
  const size = layer.length;
  for (let passedCount = 1; passedCount < size; passedCount++) {
    const startPosition = direction === 1 ? size - 1 - passedCount : passedCount;
    const vertex = layer[startPosition];
    let bestPosition = startPosition;
    let position = startPosition;
    let extraCost = 0;
    let stepCount = passedCount < MAXIMUM_DISTANCE ? passedCount : MAXIMUM_DISTANCE;
    for (; stepCount > 0 && extraCost < CROSSING_TOLERANCE; stepCount--) {
      position += direction;
      const other = layer[position];
      extraCost += direction === 1 ? getSwapCost(vertex, other) : getSwapCost(other, vertex);
      if (extraCost <= 0) {
        extraCost = 0;
        bestPosition = position;
      }
    }
    if (bestPosition !== startPosition) moveVertex(layer, vertex, bestPosition, direction);
  }
}

/** Moves each vertex of `layer` back towards its initial order, as far as that adds no crossing. */
export function restoreInitialOrder(layer) {
  for (let startPosition = 1; startPosition < layer.length; startPosition++) {
    const vertex = layer[startPosition];
    const limit = Math.max(0, startPosition - MAXIMUM_RESTORE_DISTANCE);
    let position = startPosition;
    while (
      position > limit &&
      layer[position - 1].initialPosition > vertex.initialPosition &&
      getSwapCost(layer[position - 1], vertex) <= 0
    ) {
      position--;
    }
    if (position !== startPosition) moveVertex(layer, vertex, position, -1);
  }
}
