/** Up to this size, insertion sort beats a comparator call for each comparison. */
const INSERTION_SORT_LIMIT = 64;

/** Far below any difference between two barycentres, so it only decides ties. */
const TIE_BREAK_STEP = 1e-9;

export function assignPositions(layer) {
  for (let position = 0; position < layer.length; position++) layer[position].position = position;
}

function sortByKey(layer) {
  if (layer.length > INSERTION_SORT_LIMIT) {
    layer.sort(
      (first, second) => first.sortKey - second.sortKey || first.position - second.position,
    );
    return;
  }
  for (let position = 1; position < layer.length; position++) {
    const vertex = layer[position];
    const { sortKey } = vertex;
    let slot = position;
    for (; slot > 0 && layer[slot - 1].sortKey > sortKey; slot--) layer[slot] = layer[slot - 1];
    layer[slot] = vertex;
  }
}

/**
 * Sorts `layer` by the mean position of each vertex's neighbours on one side. A vertex without
 * any follows the vertex above it.
 * @param {import('./layeredGraph').Vertex[]} layer
 * @param {boolean} usesPredecessors
 * @param {boolean} reversesTies Reversing the order of ties leads out of a local minimum.
 */
export function sortByBarycenter(layer, usesPredecessors, reversesTies) {
  let sortKey = -1;
  for (let position = 0; position < layer.length; position++) {
    const vertex = layer[position];
    const neighbors = usesPredecessors ? vertex.predecessors : vertex.successors;
    const neighborCount = neighbors.length;
    if (neighborCount > 0) {
      sortKey = neighbors[0].position;
      for (let index = 1; index < neighborCount; index++) sortKey += neighbors[index].position;
      if (neighborCount > 1) sortKey /= neighborCount;
      if (reversesTies) sortKey -= position * TIE_BREAK_STEP;
    }
    vertex.sortKey = sortKey;
  }
  sortByKey(layer);
  assignPositions(layer);
}
