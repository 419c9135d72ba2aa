import { createProjectGraph } from '../../../test/print/documentOptions';
import { hideCompletedTasks, matchesTagFilter } from './filters';

test.each([
  [[], true],
  [['paint', 'weekend'], true],
  [['weekend'], false],
])('the filter %j matches a task tagged paint: %s', (tagIds, expected) => {
  expect(matchesTagFilter({ tagIds: ['paint'] }, tagIds)).toBe(expected);
});

test('hideCompletedTasks removes done tasks and their dependencies', () => {
  const tasks = [{ status: 'done' }, {}, {}];
  const graph = hideCompletedTasks(
    createProjectGraph({
      tasks,
      links: [
        [0, 1],
        [1, 2],
      ],
    }),
  );
  expect(graph.tasks.map(({ id }) => id)).toEqual(['t1', 't2']);
  expect(graph.dependencies.map(({ id }) => id)).toEqual(['1>2']);
});

test('hideCompletedTasks returns the same graph when no task is done', () => {
  const graph = createProjectGraph({ tasks: [{}] });
  expect(hideCompletedTasks(graph)).toBe(graph);
});
