import { assignPositions, sortByBarycenter } from './barycenter';
import { countCrossings } from './crossingCount';
import { restoreInitialOrder, siftLayer } from './sifting';

/**
 * A round runs only while there are more crossings for each edge than its threshold. Each round
 * strays further from creation order, and makes the layout more sensitive to a small edit, so the
 * later ones are kept for tangled graphs.
 */
const ROUNDS = [
  { threshold: 0, startsByReversingTies: false },
  { threshold: 0.15, startsByReversingTies: false },
  { threshold: 0.3, startsByReversingTies: true },
];

/** Up to this many crossings for each edge, local moves are tried before any sweep. */
const LOCAL_REPAIR_LIMIT = 1;

/** Large graphs get fewer rounds: none begins once this many vertices have been swept. */
const VERTEX_BUDGET = 10_000;

function sweepBothWays(layers, reversesTies) {
  for (let index = 1; index < layers.length; index++) {
    sortByBarycenter(layers[index], true, reversesTies);
  }
  for (let index = layers.length - 2; index >= 0; index--) {
    sortByBarycenter(layers[index], false, reversesTies);
  }
}

function improveLocally(layers) {
  for (let index = 0; index < layers.length; index++) siftLayer(layers[index], -1);
  for (let index = layers.length - 1; index >= 0; index--) siftLayer(layers[index], 1);
  layers.forEach(restoreInitialOrder);
}

function copyLayers(layers) {
  return layers.map((layer) => layer.slice());
}

/** True when the mirror image, which has the same crossings, is closer to the initial order. */
function isUpsideDown(layers) {
  let correlation = 0;
  layers.forEach((layer) => {
    for (let position = 0; position < layer.length; position++) {
      correlation += layer[position].initialPosition * (2 * position + 1 - layer.length);
    }
  });
  return correlation < 0;
}

/** Returns the order with the fewest crossings among `layers` as given and after each round. */
function findBestSweep({ vertices, layers }, edgeCount, initialCount) {
  let bestLayers = copyLayers(layers);
  let bestCount = initialCount;
  const roundLimit = Math.ceil(VERTEX_BUDGET / vertices.length);
  for (const { threshold, startsByReversingTies } of ROUNDS.slice(0, roundLimit)) {
    if (bestCount <= threshold * edgeCount) break;
    if (startsByReversingTies) sweepBothWays(layers, true);
    sweepBothWays(layers, false);
    const crossingCount = countCrossings(layers);
    if (crossingCount < bestCount) {
      bestCount = crossingCount;
      bestLayers = copyLayers(layers);
    }
  }
  if (isUpsideDown(bestLayers)) bestLayers.forEach((layer) => layer.reverse());
  bestLayers.forEach(assignPositions);
  return bestLayers;
}

/**
 * Orders each layer so that few segments cross, and otherwise as it was. Sets each `position`.
 * @returns {import('./layeredGraph').Vertex[][]} The ordered layers.
 */
export function reduceCrossings(layeredGraph, edgeCount) {
  const { layers } = layeredGraph;
  let crossingCount = countCrossings(layers);
  // Local moves often clear a few crossings, and disturb the rest less than a sweep does.
  if (crossingCount > 0 && crossingCount <= LOCAL_REPAIR_LIMIT * edgeCount) {
    improveLocally(layers);
    crossingCount = countCrossings(layers);
  }
  if (crossingCount === 0) return layers;

  const bestLayers = findBestSweep(layeredGraph, edgeCount, crossingCount);
  improveLocally(bestLayers);
  return bestLayers;
}
