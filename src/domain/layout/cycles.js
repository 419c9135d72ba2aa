function reverseEdge(edge) {
  const { source, target } = edge;
  source.outgoing.splice(source.outgoing.indexOf(edge), 1);
  target.incoming.splice(target.incoming.indexOf(edge), 1);
  source.incoming.push(edge);
  target.outgoing.push(edge);
  edge.source = target;
  edge.target = source;
  edge.isReversed = true;
}

/**
 * Reverses the back edges of a depth-first search, which leaves no cycle.
 * @param {import('./components').Node[]} nodes
 * @returns {import('./components').Node[]} The nodes in topological order.
 */
export function breakCycles(nodes) {
  const isOnPathByNode = new Map();
  const postorder = [];
  const backEdges = [];

  nodes.forEach((root) => {
    if (isOnPathByNode.has(root)) return;
    isOnPathByNode.set(root, true);
    const path = [{ node: root, edgeIndex: 0 }];
    while (path.length > 0) {
      const step = path[path.length - 1];
      if (step.edgeIndex === step.node.outgoing.length) {
        isOnPathByNode.set(step.node, false);
        postorder.push(path.pop().node);
        continue;
      }
      const edge = step.node.outgoing[step.edgeIndex++];
      const isOnPath = isOnPathByNode.get(edge.target);
      if (isOnPath === undefined) {
        isOnPathByNode.set(edge.target, true);
        path.push({ node: edge.target, edgeIndex: 0 });
      } else if (isOnPath) {
        backEdges.push(edge);
      }
    }
  });

  backEdges.forEach(reverseEdge);
  return postorder.reverse();
}
