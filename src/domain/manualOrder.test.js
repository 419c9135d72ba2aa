import * as fc from 'fast-check';

import { planMove } from './manualOrder';

function createTasks(sortIndexes) {
  return sortIndexes.map((sortIndex, index) => ({ id: `task-${index}`, sortIndex }));
}

test('a move changes only the moved task', () => {
  expect(planMove(createTasks([10, 20, 30]), 2, 1)).toEqual([{ taskId: 'task-2', sortIndex: 15 }]);
});

test('a moved task lands at its target, also among equal sort indexes', () => {
  const sortIndexes = fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(sortIndexes, fc.nat(), fc.nat(), (values, fromSeed, toSeed) => {
      const tasks = createTasks([...values].sort());
      const [fromIndex, toIndex] = [fromSeed % tasks.length, toSeed % tasks.length];
      const expectedIds = tasks.map(({ id }) => id);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      for (const { taskId, sortIndex } of planMove(tasks, fromIndex, toIndex)) {
        tasks.find(({ id }) => id === taskId).sortIndex = sortIndex;
      }

      tasks.sort((first, second) => first.sortIndex - second.sortIndex);
      expect(tasks.map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 1 },
  );
});
