import { LANE_PITCH } from './dimensions';

// An edge costs one dummy for each layer that it crosses, which is quadratic in a deep graph with
// many long edges. Past a budget, the longest edges bypass the layers, in lanes above them.

function countDummies({ source, target }) {
  return target.layer - source.layer - 1;
}

/** Splits `edges` into the shortest ones that fit `dummyBudget`, and the rest. */
export function partitionEdges(edges, dummyBudget) {
  if (edges.reduce((sum, edge) => sum + countDummies(edge), 0) <= dummyBudget) {
    return { layeredEdges: edges, bypassEdges: [] };
  }
  const layeredEdges = [];
  const bypassEdges = [];
  let dummyCount = 0;
  for (const edge of [...edges].sort(
    (first, second) => countDummies(first) - countDummies(second),
  )) {
    dummyCount += countDummies(edge);
    (dummyCount <= dummyBudget ? layeredEdges : bypassEdges).push(edge);
  }
  return { layeredEdges, bypassEdges };
}

/**
 * Sets each edge's `laneY`. Edges from one node share a lane, and a lane is reused after its end.
 * @returns {number} The height of all lanes.
 */
export function assignBypassLanes(bypassEdges, layerCount) {
  if (bypassEdges.length === 0) return 0;

  const edgesBySource = new Map();
  for (const edge of bypassEdges) {
    if (!edgesBySource.has(edge.source)) edgesBySource.set(edge.source, []);
    edgesBySource.get(edge.source).push(edge);
  }
  const startingBundlesByLayer = Array.from({ length: layerCount }, () => []);
  edgesBySource.forEach((bundle, source) => startingBundlesByLayer[source.layer].push(bundle));

  const endingLanesByLayer = Array.from({ length: layerCount }, () => []);
  const freeLanes = [];
  let laneCount = 0;
  startingBundlesByLayer.forEach((bundles, layer) => {
    for (const lane of endingLanesByLayer[layer]) freeLanes.push(lane);
    for (const bundle of bundles) {
      const lane = freeLanes.pop() ?? laneCount++;
      for (const edge of bundle) edge.laneY = (lane + 0.5) * LANE_PITCH;
      endingLanesByLayer[Math.max(...bundle.map((edge) => edge.target.layer))].push(lane);
    }
  });
  return (laneCount + 1) * LANE_PITCH;
}
