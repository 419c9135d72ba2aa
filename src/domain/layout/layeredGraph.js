/**
 * A node, or a dummy that reserves room where an edge crosses a layer.
 * @typedef {object} Vertex
 * @property {number} index Unique within its component, from 0.
 * @property {boolean} isDummy
 * @property {number} layer
 * @property {number} position Its index within its layer, from the top.
 * @property {Vertex[]} predecessors In the previous layer.
 * @property {Vertex[]} successors In the next layer.
 * @property {number} initialPosition Its position before crossings were reduced.
 * @property {number} sortKey
 * @property {number} y Its vertical centre.
 */

function addVertex(vertices, layer, isDummy, predecessors) {
  const vertex = {
    index: vertices.length,
    isDummy,
    layer,
    position: -1,
    predecessors,
    successors: isDummy ? [null] : [],
    initialPosition: -1,
    sortKey: 0,
    y: 0,
  };
  vertices.push(vertex);
  return vertex;
}

// A dummy's lists are created with their one slot, because pushing would reserve room for many.
function addSuccessor(vertex, successor) {
  if (vertex.isDummy) vertex.successors[0] = successor;
  else vertex.successors.push(successor);
}

function addSegments(vertices, edge) {
  const { source, target } = edge;
  let previous = source.vertex;
  for (let layer = source.layer + 1; layer < target.layer; layer++) {
    const dummy = addVertex(vertices, layer, true, [previous]);
    addSuccessor(previous, dummy);
    edge.firstDummy ??= dummy;
    previous = dummy;
  }
  target.vertex.predecessors.push(previous);
  addSuccessor(previous, target.vertex);
}

// Depth-first order draws a tree without crossings, with siblings in creation order. A task
// without prerequisites is visited from its first dependent, so that it starts next to that.
function fillLayers(nodes, layerCount) {
  const layers = [];
  while (layers.length < layerCount) layers.push([]);
  nodes.forEach(({ vertex: root }) => {
    if (root.predecessors.length > 0) return;
    const pendingVertices = [root];
    while (pendingVertices.length > 0) {
      const vertex = pendingVertices.pop();
      if (vertex.position !== -1) continue;
      vertex.position = layers[vertex.layer].push(vertex) - 1;
      vertex.initialPosition = vertex.position;
      const { predecessors, successors } = vertex;
      for (let index = predecessors.length - 1; index >= 0; index--) {
        if (predecessors[index].predecessors.length === 0)
          pendingVertices.push(predecessors[index]);
      }
      for (let index = successors.length - 1; index >= 0; index--) {
        pendingVertices.push(successors[index]);
      }
    }
  });
  return layers;
}

/**
 * Splits `edges` into segments that each join two adjacent layers.
 * @returns {{ vertices: Vertex[], layers: Vertex[][] }}
 */
export function buildLayeredGraph(nodes, edges, layerCount) {
  const vertices = [];
  nodes.forEach((node) => {
    node.vertex = addVertex(vertices, node.layer, false, []);
  });
  edges.forEach((edge) => addSegments(vertices, edge));
  return { vertices, layers: fillLayers(nodes, layerCount) };
}
