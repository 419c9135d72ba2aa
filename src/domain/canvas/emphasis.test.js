import { createCanvasGraph } from '../../../test/helpers/scene';
import { createEmphasis, findLinkConflict } from './emphasis';

const graph = createCanvasGraph(
  [{ id: 'a', tagIds: ['x'] }, { id: 'b', tagIds: ['x'] }, 'c', 'd'],
  [
    ['a', 'b'],
    ['b', 'c'],
    ['b', 'd'],
  ],
);

function listEdgeEmphases(tagIds, interaction) {
  return graph.dependencies.map(createEmphasis(graph, tagIds, interaction).getEdgeEmphasis);
}

test('selecting a task highlights its chain, and not its sibling', () => {
  expect(listEdgeEmphases([], { type: 'task', taskId: 'c' })).toEqual([
    'chain',
    'selected',
    'normal',
  ]);
});

test('an edge is dimmed when either of its tasks misses the filter', () => {
  expect(listEdgeEmphases(['x'], { type: 'idle' })).toEqual(['normal', 'dimmed', 'dimmed']);
});

test('while linking, the tasks that would close a cycle are dimmed', () => {
  const { isNodeDimmed } = createEmphasis(graph, [], { type: 'linking', taskId: 'c' });

  expect(['a', 'b', 'c', 'd'].filter(isNodeDimmed)).toEqual(['a', 'b']);
});

test.each([
  ['c', 'a', 'cycle'],
  ['a', 'b', 'duplicate'],
  ['c', 'd', null],
  ['c', null, null],
  ['deleted', 'a', null],
])('a link from %s to %s has the conflict %s', (taskId, targetId, expectedConflict) => {
  expect(findLinkConflict(graph, { taskId, targetId })).toBe(expectedConflict);
});
