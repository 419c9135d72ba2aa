// The network simplex method of Gansner et al. The nodes form a forest of edges that span one
// layer each. A subtree moves as a whole for as long as that shortens the edges around it.

/** Bounds the nodes visited, for each node of the component. Large graphs stop near the optimum. */
const VISITS_PER_NODE = 40;

function getParent(node) {
  const edge = node.parentEdge;
  if (edge === null) return null;
  return edge.source === node ? edge.target : edge.source;
}

function sumBalances(sortedNodes) {
  for (let index = sortedNodes.length - 1; index >= 0; index--) {
    const node = sortedNodes[index];
    node.subtreeBalance += node.outgoing.length - node.incoming.length;
    if (node.parentEdge !== null) node.parentEdge.source.subtreeBalance += node.subtreeBalance;
  }
}

/** True when the subtree gains from moving, and its edge to the parent would only grow. */
function canImprove(node) {
  const { parentEdge, subtreeBalance } = node;
  if (subtreeBalance === 0) return false;
  return parentEdge === null || (parentEdge.target === node) === subtreeBalance > 0;
}

function collectSubtree(root, visitMark) {
  const subtree = [root];
  for (let index = 0; index < subtree.length; index++) {
    const node = subtree[index];
    const { incoming, outgoing } = node;
    node.visitMark = visitMark;
    for (let edgeIndex = incoming.length - 1; edgeIndex >= 0; edgeIndex--) {
      const edge = incoming[edgeIndex];
      if (edge.source.parentEdge === edge) subtree.push(edge.source);
    }
    for (let edgeIndex = outgoing.length - 1; edgeIndex >= 0; edgeIndex--) {
      const edge = outgoing[edgeIndex];
      if (edge.target.parentEdge === edge) subtree.push(edge.target);
    }
  }
  return subtree;
}

/** Returns the shortest edge that joins `subtree` to a node outside it, on the side it moves to. */
function findBlockingEdge(subtree, isMovingRight) {
  const { visitMark } = subtree[0];
  let blockingEdge = null;
  let shortestSpan = Infinity;
  for (let index = 0; index < subtree.length && shortestSpan > 1; index++) {
    const edges = isMovingRight ? subtree[index].outgoing : subtree[index].incoming;
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const { source, target } = edges[edgeIndex];
      if ((isMovingRight ? target : source).visitMark === visitMark) continue;
      if (target.layer - source.layer < shortestSpan) {
        shortestSpan = target.layer - source.layer;
        blockingEdge = edges[edgeIndex];
      }
    }
  }
  return blockingEdge;
}

/** Adds `amount` to the balances of the ancestors of `node`, and returns their number. */
function updateAncestors(node, amount) {
  let ancestorCount = 0;
  for (let ancestor = getParent(node); ancestor !== null; ancestor = getParent(ancestor)) {
    ancestor.subtreeBalance += amount;
    ancestorCount++;
  }
  return ancestorCount;
}

/** Turns a detached tree so that `newRoot` is its root, and hangs it on `edge`. */
function attachTree(newRoot, edge, treeBalance) {
  let parentEdge = edge;
  let balance = treeBalance;
  for (let node = newRoot; node !== null;) {
    const formerParent = getParent(node);
    const formerEdge = node.parentEdge;
    const formerBalance = node.subtreeBalance;
    node.parentEdge = parentEdge;
    node.subtreeBalance = balance;
    parentEdge = formerEdge;
    balance = treeBalance - formerBalance;
    node = formerParent;
  }
}

/** Moves the subtree of `root` until an edge blocks it. Returns the number of nodes visited. */
function moveSubtree(root, visitMark) {
  const balance = root.subtreeBalance;
  const isMovingRight = balance > 0;
  const subtree = collectSubtree(root, visitMark);
  const edge = findBlockingEdge(subtree, isMovingRight);
  const shift = (edge.target.layer - edge.source.layer - 1) * (isMovingRight ? 1 : -1);
  if (shift !== 0)
    for (let index = 0; index < subtree.length; index++) subtree[index].layer += shift;

  const formerDepth = updateAncestors(root, -balance);
  root.parentEdge = null;
  const newRoot = isMovingRight ? edge.source : edge.target;
  attachTree(newRoot, edge, balance);
  return subtree.length + formerDepth + updateAncestors(newRoot, balance);
}

/**
 * Changes the nodes' layers to minimize the total length of the edges.
 * @param {import('./components').Node[]} sortedNodes One component, in topological order. Each
 *   node with prerequisites has a `parentEdge` from the layer before its own.
 */
export function minimizeEdgeLengths(sortedNodes) {
  sumBalances(sortedNodes);
  const visitBudget = VISITS_PER_NODE * sortedNodes.length;
  let visitCount = 0;
  let isImproved = true;
  while (isImproved) {
    isImproved = false;
    for (let index = sortedNodes.length - 1; index >= 0 && visitCount < visitBudget; index--) {
      const node = sortedNodes[index];
      if (!canImprove(node)) continue;
      visitCount += moveSubtree(node, visitCount + 1);
      isImproved = true;
    }
  }
}
