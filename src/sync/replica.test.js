import * as fc from 'fast-check';

import { createFakeDatabase } from '../../test/fakes/database';
import { loadReplica, saveChange } from './persistence';
import { applyChange, EMPTY_REPLICA, getCollection, getRecord } from './replica';
import { migrateDatabase } from './schema';

const PROJECT_IDS_BY_TASK_ID = { a: 'first', b: 'first', c: 'second' };
const TASK_IDS = Object.keys(PROJECT_IDS_BY_TASK_ID);
const PARAMETERS = { seed: 20270111, numRuns: 200 };

const FIELD_ARBITRARIES = {
  title: fc.constantFrom('Pack', 'Load'),
  dueAt: fc.constantFrom(null, '2027-01-11T17:00:00.000Z'),
  tagIds: fc.subarray(['x', 'y']),
};

const taskArbitrary = fc
  .tuple(fc.constantFrom(...TASK_IDS), fc.record(FIELD_ARBITRARIES))
  .map(([id, fields]) => ({ id, projectId: PROJECT_IDS_BY_TASK_ID[id], ...fields }));

const draftArbitrary = fc.oneof(
  taskArbitrary.map(({ id, ...fields }) => ({ operation: 'create', entityId: id, fields })),
  fc.record({
    operation: fc.constantFrom('update', 'update', 'delete'),
    entityId: fc.constantFrom(...TASK_IDS),
    fields: fc.record(FIELD_ARBITRARIES, { requiredKeys: [] }),
  }),
);

const stepArbitrary = fc.record({
  isReset: fc.constantFrom(false, false, false, true),
  rows: fc.uniqueArray(fc.tuple(taskArbitrary, fc.boolean()), { selector: ([task]) => task.id }),
  drafts: fc.array(draftArbitrary, { maxLength: 25 }),
  removalIndexes: fc.array(fc.nat(40), { maxLength: 25 }),
});

/** A list of `{ change, queue, confirmedById }`, with the last two as they are after `change`. */
const historyArbitrary = fc.array(stepArbitrary, { maxLength: 12 }).map((steps) => {
  let queue = [];
  let confirmedById = {};
  return steps.map(({ isReset, rows, drafts, removalIndexes }, stepIndex) => {
    const confirmations = rows.map(([task, isDeleted]) => ({
      entityType: 'task',
      entityId: task.id,
      record: isDeleted ? null : task,
    }));
    const removedEdits = queue.filter((_, index) => removalIndexes.includes(index));
    const addedEdits = drafts.map((draft, index) => ({
      id: `${stepIndex}.${index}`,
      entityType: 'task',
      ...draft,
    }));
    queue = [...queue.filter((edit) => !removedEdits.includes(edit)), ...addedEdits];
    confirmedById = {
      ...(isReset ? {} : confirmedById),
      ...Object.fromEntries(confirmations.map(({ entityId, record }) => [entityId, record])),
    };
    return { change: { isReset, confirmations, removedEdits, addedEdits }, queue, confirmedById };
  });
});

function replayQueue(confirmedById, queue) {
  const tasksById = { ...confirmedById };
  for (const { operation, entityId: id, fields } of queue) {
    if (operation === 'delete') tasksById[id] = null;
    if (operation === 'create' && !tasksById[id]) tasksById[id] = { id, ...fields };
    if (operation === 'update' && tasksById[id]) tasksById[id] = { ...tasksById[id], ...fields };
  }
  return TASK_IDS.map((id) => tasksById[id] ?? null);
}

function listTasks(replica) {
  return TASK_IDS.map((id) => getRecord(replica, 'task', id));
}

/** Calls `check(step, replica, previousReplica)` after each change of every generated history. */
function expectAfterEachChange(check) {
  const property = fc.property(historyArbitrary, (history) => {
    history.reduce((previousReplica, step) => {
      const replica = applyChange(previousReplica, step.change);
      check(step, replica, previousReplica);
      return replica;
    }, EMPTY_REPLICA);
  });
  fc.assert(property, PARAMETERS);
}

test('the visible records are the confirmed ones with the whole queue replayed', () => {
  expectAfterEachChange(({ confirmedById, queue }, replica) => {
    expect(listTasks(replica)).toEqual(replayQueue(confirmedById, queue));
  });
});

test('the queue keeps its order', () => {
  expectAfterEachChange(({ queue }, replica) => {
    expect([...replica.editQueue.keys()]).toEqual(queue.map(({ id }) => id));
  });
});

test("a project's collection holds exactly its visible records", () => {
  expectAfterEachChange((_step, replica) => {
    for (const projectId of ['first', 'second']) {
      const tasks = listTasks(replica).filter((task) => task?.projectId === projectId);
      expect(getCollection(replica, 'task', projectId)).toEqual(
        new Map(tasks.map((task) => [task.id, task])),
      );
    }
  });
});

test('a record keeps its identity exactly when its content is unchanged', () => {
  expectAfterEachChange((_step, replica, previousReplica) => {
    const previousTasks = listTasks(previousReplica);
    listTasks(replica).forEach((task, index) => {
      const isUnchanged = JSON.stringify(task) === JSON.stringify(previousTasks[index]);
      expect(task === previousTasks[index]).toBe(isUnchanged);
    });
  });
});

test('the stored replica loads as the one in memory', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const database = createFakeDatabase();
    migrateDatabase(database);
    const changes = history.map(({ change }) => change);
    changes.forEach((change) => saveChange(database, 'account', change));

    const replica = changes.reduce(applyChange, EMPTY_REPLICA);
    const loadedReplica = applyChange(EMPTY_REPLICA, loadReplica(database, 'account'));
    expect(listTasks(loadedReplica)).toEqual(listTasks(replica));
    expect([...loadedReplica.editQueue.keys()]).toEqual([...replica.editQueue.keys()]);
  });
  fc.assert(property, PARAMETERS);
});
