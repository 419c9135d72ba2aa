const SHORTENING_ROUND_COUNT = 2;

function getEarliestLayer({ incoming }) {
  let layer = -Infinity;
  for (let index = 0; index < incoming.length; index++) {
    const sourceLayer = incoming[index].source.layer;
    if (sourceLayer > layer) layer = sourceLayer;
  }
  return layer + 1;
}

function getLatestLayer({ outgoing }) {
  let layer = Infinity;
  for (let index = 0; index < outgoing.length; index++) {
    const targetLayer = outgoing[index].target.layer;
    if (targetLayer < layer) layer = targetLayer;
  }
  return layer - 1;
}

// A node moves to the side with more edges. On a tie it moves both ways in turn, which lets a
// whole chain follow its last node to the right, and leaves the others as early as possible.
function shortenEdges(sortedNodes) {
  for (let index = sortedNodes.length - 1; index >= 0; index--) {
    const node = sortedNodes[index];
    if (node.outgoing.length >= node.incoming.length) node.layer = getLatestLayer(node);
  }
  for (let index = 0; index < sortedNodes.length; index++) {
    const node = sortedNodes[index];
    if (node.incoming.length >= node.outgoing.length) node.layer = getEarliestLayer(node);
  }
}

/**
 * Sets each node's `layer`, from 0, so that every edge points right and edges are short.
 * @param {import('./components').Node[]} sortedNodes One component, in topological order.
 * @returns {number} The number of layers.
 */
export function assignLayers(sortedNodes) {
  sortedNodes.forEach((node) => {
    node.layer = node.incoming.length === 0 ? 0 : getEarliestLayer(node);
  });
  for (let round = 0; round < SHORTENING_ROUND_COUNT; round++) shortenEdges(sortedNodes);
  return sortedNodes.reduce((lastLayer, node) => Math.max(lastLayer, node.layer), 0) + 1;
}
