import * as fc from 'fast-check';

import { createProjectGraph } from '../../../test/print/documentOptions';
import { listInDependencyOrder, MAXIMUM_DEPTH } from './dependencyOrder';

function listRows(taskCount, links) {
  const graph = createProjectGraph({ tasks: new Array(taskCount).fill({}), links });
  return listInDependencyOrder(graph).map(({ task, depth }) => `${'-'.repeat(depth)}${task.id}`);
}

test('keeps chains together, and indents by the longest chain', () => {
  const links = [
    [0, 1],
    [0, 2],
    [1, 4],
    [1, 5],
    [2, 5],
    [3, 6],
    [5, 7],
    [6, 7],
  ];
  expect(listRows(8, links).join(' ')).toBe('t0 -t1 --t4 -t2 --t5 t3 -t6 ---t7');
});

test('lists each task once, below all of its prerequisites', () => {
  const link = fc.uniqueArray(fc.nat(19), { minLength: 2, maxLength: 2 });
  const backwardLink = link.map((ends) => [Math.max(...ends), Math.min(...ends)]);
  fc.assert(
    fc.property(fc.array(backwardLink, { maxLength: 40, size: 'max' }), (links) => {
      const ids = listRows(20, links).map((row) => row.replace(/-/g, ''));
      expect([ids.length, new Set(ids).size]).toEqual([20, 20]);
      expect(links.filter(([from, to]) => ids.indexOf(`t${from}`) > ids.indexOf(`t${to}`))).toEqual(
        [],
      );
    }),
    { seed: 34 },
  );
});

test('caps the depth of a long chain', () => {
  const links = Array.from({ length: 4999 }, (_, index) => [index, index + 1]);
  expect(listRows(5000, links).at(-1)).toBe(`${'-'.repeat(MAXIMUM_DEPTH)}t4999`);
});

test('lists a cycle above the tasks that depend on it', () => {
  expect(
    listRows(3, [
      [1, 2],
      [2, 1],
      [2, 0],
    ]),
  ).toEqual(['t1', '-t2', '--t0']);
});
