/** Up to this size, insertion sort is faster than setting up a native sort. */
const INSERTION_SORT_LIMIT = 24;

/** Keys are whole multiples of 1 / KEY_SCALE positions: without a JIT, integers are much faster. */
const KEY_SCALE = 16_384;

export function assignPositions(layer) {
  for (let position = 0; position < layer.length; position++) layer[position].position = position;
}

/** Sorts numbers that each hold a key and a position, which needs no comparator calls. */
function sortNatively(layer) {
  const size = layer.length;
  const entries = new Float64Array(size);
  for (let position = 0; position < size; position++) {
    entries[position] = layer[position].sortKey * size + position;
  }
  entries.sort();
  const unsorted = layer.slice();
  for (let position = 0; position < size; position++) {
    const vertex = unsorted[entries[position] % size];
    vertex.position = position;
    layer[position] = vertex;
  }
}

function sortByInsertion(layer) {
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
  let sortKey = 0;
  for (let position = 0; position < layer.length; position++) {
    const vertex = layer[position];
    const neighbors = usesPredecessors ? vertex.predecessors : vertex.successors;
    const neighborCount = neighbors.length;
    if (neighborCount > 0) {
      sortKey = neighbors[0].position;
      for (let index = 1; index < neighborCount; index++) sortKey += neighbors[index].position;
      sortKey *= KEY_SCALE;
      if (neighborCount > 1) sortKey = (sortKey / neighborCount) | 0;
      if (reversesTies) sortKey += layer.length - position;
    }
    vertex.sortKey = sortKey;
  }
  if (layer.length > INSERTION_SORT_LIMIT) sortNatively(layer);
  else sortByInsertion(layer);
}
