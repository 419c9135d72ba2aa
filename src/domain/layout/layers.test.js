import * as fc from 'fast-check';

import { createGraph } from '../../../bench/graphs';
import { buildGraph } from './components';
import { breakCycles } from './cycles';
import { assignLayers } from './layers';

const TASK_COUNT = 6;

function sumEdgeLengths(links, layers) {
  return links.reduce((sum, [from, to]) => sum + layers[to] - layers[from], 0);
}

/** Tries every assignment. Each link leads from a lower to a higher task index. */
function findMinimumLength(links, layers = []) {
  if (layers.length === TASK_COUNT) return sumEdgeLengths(links, layers);
  const incoming = links.filter(([, to]) => to === layers.length);
  let minimum = Infinity;
  for (
    let layer = Math.max(0, ...incoming.map(([from]) => layers[from] + 1));
    layer < TASK_COUNT;
    layer++
  ) {
    minimum = Math.min(minimum, findMinimumLength(links, [...layers, layer]));
  }
  return minimum;
}

test('assignLayers gives a small graph the minimum total edge length', () => {
  const indexes = Array.from({ length: TASK_COUNT }, (_, index) => index);
  const allLinks = indexes.flatMap((to) => indexes.slice(0, to).map((from) => [from, to]));
  const linksArbitrary = fc
    .subarray(allLinks, { minLength: 5, maxLength: 8 })
    .filter((links) => new Set(links.flat()).size === TASK_COUNT);
  fc.assert(
    fc.property(linksArbitrary, (links) => {
      const { taskIds, dependencies } = createGraph(TASK_COUNT, links);
      const { nodes } = buildGraph(taskIds, dependencies);
      assignLayers(breakCycles(nodes));
      const layers = nodes.map((node) => node.layer);
      expect(sumEdgeLengths(links, layers)).toBe(findMinimumLength(links));
    }),
    { seed: 22, numRuns: 100 },
  );
});
