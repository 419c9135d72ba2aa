import { minimizeEdgeLengths } from './networkSimplex';

/** Puts `node` in the layer after its latest prerequisite, whose edge becomes its `parentEdge`. */
function moveToEarliestLayer(node) {
  const { incoming } = node;
  let latestEdge = incoming[0];
  for (let index = 1; index < incoming.length; index++) {
    if (incoming[index].source.layer > latestEdge.source.layer) latestEdge = incoming[index];
  }
  node.layer = latestEdge.source.layer + 1;
  node.parentEdge = latestEdge;
}

/**
 * Sets each node's `layer`, from 0, so that every edge points right and edges are short.
 * @param {import('./components').Node[]} sortedNodes One component, in topological order.
 * @returns {number} The number of layers.
 */
export function assignLayers(sortedNodes) {
  sortedNodes.forEach((node) => {
    if (node.incoming.length > 0) moveToEarliestLayer(node);
  });
  minimizeEdgeLengths(sortedNodes);

  let firstLayer = Infinity;
  let lastLayer = -Infinity;
  sortedNodes.forEach((node) => {
    // Such a node costs the same in any layer between its neighbours.
    if (node.incoming.length === node.outgoing.length) moveToEarliestLayer(node);
    if (node.layer < firstLayer) firstLayer = node.layer;
    if (node.layer > lastLayer) lastLayer = node.layer;
  });
  if (firstLayer !== 0) {
    sortedNodes.forEach((node) => {
      node.layer -= firstLayer;
    });
  }
  return lastLayer - firstLayer + 1;
}
