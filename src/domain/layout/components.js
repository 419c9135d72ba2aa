import { NODE_HEIGHT } from './dimensions';

/**
 * @typedef {object} Node
 * @property {string} taskId
 * @property {Edge[]} incoming
 * @property {Edge[]} outgoing
 * @property {number} layer The column within its component.
 * @property {Edge|null} parentEdge Its edge towards the root of its tree, while layers are assigned.
 * @property {number} subtreeBalance The outgoing minus the incoming edges of its subtree.
 * @property {number} visitMark Identifies the last traversal that visited it.
 * @property {import('./layeredGraph').Vertex|null} vertex Null for a task without links.
 * @property {Component|null} component
 *
 * @typedef {object} Edge
 * @property {string} dependencyId
 * @property {Node} source
 * @property {Node} target
 * @property {boolean} isReversed True when its ends were swapped to break a cycle.
 * @property {import('./layeredGraph').Vertex|null} firstDummy In the first layer that it crosses.
 * @property {number|null} laneY Set when it runs above its component.
 *
 * @typedef {object} Component
 * @property {Node[]} nodes In creation order.
 * @property {Edge[]} edges In creation order.
 * @property {number} columnCount
 * @property {number} height
 * @property {number} left
 * @property {number} top
 */

/** Links the input. A self-link and a dependency with an unknown end get no edge. */
export function buildGraph(taskIds, dependencies) {
  const nodesByTaskId = new Map();
  const nodes = taskIds.map((taskId) => {
    const node = {
      taskId,
      incoming: [],
      outgoing: [],
      layer: 0,
      parentEdge: null,
      subtreeBalance: 0,
      visitMark: 0,
      vertex: null,
      component: null,
    };
    nodesByTaskId.set(taskId, node);
    return node;
  });

  const edges = [];
  dependencies.forEach(({ id: dependencyId, fromTaskId, toTaskId }) => {
    const source = nodesByTaskId.get(fromTaskId);
    const target = nodesByTaskId.get(toTaskId);
    if (source === undefined || target === undefined || source === target) return;
    const edge = { dependencyId, source, target, isReversed: false, firstDummy: null, laneY: null };
    source.outgoing.push(edge);
    target.incoming.push(edge);
    edges.push(edge);
  });
  return { nodes, edges };
}

function markComponent(firstNode, component) {
  const pendingNodes = [firstNode];
  while (pendingNodes.length > 0) {
    const node = pendingNodes.pop();
    if (node.component !== null) continue;
    node.component = component;
    const { incoming, outgoing } = node;
    for (let index = 0; index < incoming.length; index++) pendingNodes.push(incoming[index].source);
    for (let index = 0; index < outgoing.length; index++) pendingNodes.push(outgoing[index].target);
  }
}

/**
 * @returns {Component[]} The connected components, in the creation order of their first tasks. Each
 *   has the size of one node until it is arranged.
 */
export function findComponents({ nodes, edges }) {
  const components = [];
  nodes.forEach((node) => {
    if (node.component === null) {
      const component = {
        nodes: [],
        edges: [],
        columnCount: 1,
        height: NODE_HEIGHT,
        left: 0,
        top: 0,
      };
      markComponent(node, component);
      components.push(component);
    }
    node.component.nodes.push(node);
  });
  edges.forEach((edge) => edge.source.component.edges.push(edge));
  return components;
}
