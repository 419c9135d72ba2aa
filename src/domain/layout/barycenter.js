/** Up to this size, insertion sort beats a comparator call for each comparison. */
const INSERTION_SORT_LIMIT = 64;

/** Keys are whole multiples of 1 / KEY_SCALE positions: without a JIT, integers are much faster. */
const KEY_SCALE = 16_384;

export function assignPositions(layer) {
  for (let position = 0; position < layer.length; position++) layer[position].position = position;
}

function sortByKey(layer) {
  if (layer.length > INSERTION_SORT_LIMIT) {
    layer.sort(
      (first, second) => first.sortKey - second.sortKey || first.position - second.position,
    );
    assignPositions(layer);
    return;
  }
  let greatestKey = layer[0].sortKey;
  let isChanged = false;
  for (let position = 1; position < layer.length; position++) {
    const vertex = layer[position];
    const { sortKey } = vertex;
    if (sortKey >= greatestKey) {
      greatestKey = sortKey;
      continue;
    }
    let slot = position;
    do {
      layer[slot] = layer[slot - 1];
      slot--;
    } while (slot > 0 && layer[slot - 1].sortKey > sortKey);
    layer[slot] = vertex;
    isChanged = true;
  }
  if (isChanged) assignPositions(layer);
}

/**
 * Sorts `layer` by the mean position of each vertex's neighbours on one side. A vertex without
 * any follows the vertex above it.
 * @param {import('./layeredGraph').Vertex[]} layer
 * @param {boolean} usesPredecessors
 * @param {boolean} reversesTies Reversing the order of ties leads out of a local minimum.
 */
export function sortByBarycenter(layer, usesPredecessors, reversesTies) {
  if (layer.length < 2) return;
  let sortKey = -KEY_SCALE;
  for (let position = 0; position < layer.length; position++) {
    const vertex = layer[position];
    const neighbors = usesPredecessors ? vertex.predecessors : vertex.successors;
    const neighborCount = neighbors.length;
    if (neighborCount > 0) {
      sortKey = neighbors[0].position;
      for (let index = 1; index < neighborCount; index++) sortKey += neighbors[index].position;
      sortKey *= KEY_SCALE;
      if (neighborCount > 1) sortKey = (sortKey / neighborCount) | 0;
      if (reversesTies) sortKey -= position;
    }
    vertex.sortKey = sortKey;
  }
  sortByKey(layer);
}
