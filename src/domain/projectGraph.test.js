import * as fc from 'fast-check';

import {
  buildProjectGraph,
  canAddDependency,
  getAncestorIds,
  getDescendantIds,
  listBridgingLinks,
} from './projectGraph';

/** `links` are two-letter strings: "AB" links task A to task B. */
function createGraph(taskIds, links) {
  return buildProjectGraph({
    tasks: [...taskIds].map((id) => ({ id, createdAt: '' })),
    dependencies: links.map((id) => ({ id, fromTaskId: id[0], toTaskId: id[1], createdAt: '' })),
  });
}

test('a dependency with a missing end is left out', () => {
  expect(createGraph('AB', ['AB', 'AC']).dependencies.map(({ id }) => id)).toEqual(['AB']);
});

test.each([
  ['a self-link', 'A', 'A'],
  ['a duplicate', 'A', 'B'],
  ['a link that closes a cycle', 'C', 'A'],
])('%s cannot be added', (_name, fromTaskId, toTaskId) => {
  expect(canAddDependency(createGraph('ABC', ['AB', 'BC']), fromTaskId, toTaskId)).toBe(false);
});

test('a link that repeats an indirect order can be added', () => {
  expect(canAddDependency(createGraph('ABC', ['AB', 'BC']), 'A', 'C')).toBe(true);
});

test('traversal ends on a graph with a cycle', () => {
  expect(getAncestorIds(createGraph('AB', ['AB', 'BA']), 'A')).toEqual(new Set('AB'));
});

test('bridging a task lists only the links that are missing', () => {
  const graph = createGraph('ABCD', ['AB', 'BC', 'BD', 'AD']);

  expect(listBridgingLinks(graph, 'B')).toEqual([{ fromTaskId: 'A', toTaskId: 'C' }]);
});

test('no sequence of allowed links makes a task its own descendant', () => {
  const taskIds = 'ABCDEFG';
  const taskId = fc.constantFrom(...taskIds);
  fc.assert(
    fc.property(fc.array(fc.tuple(taskId, taskId), { maxLength: 40 }), (candidates) => {
      const links = [];
      for (const [fromTaskId, toTaskId] of candidates) {
        if (canAddDependency(createGraph(taskIds, links), fromTaskId, toTaskId)) {
          links.push(fromTaskId + toTaskId);
        }
      }
      const graph = createGraph(taskIds, links);
      return [...taskIds].every((id) => !getDescendantIds(graph, id).has(id));
    }),
    { seed: 1 },
  );
});
