import { getTrialEndTime } from '../domain/entitlement';
import { collectWithDependentEdits, takeBatch } from './editQueue';

const USER = { trialStartedAt: '2027-01-11T08:00:00.000Z' };
const TRIAL_END_TIME = getTrialEndTime(USER);

function createQueue(edits) {
  const defaults = { entityId: 'other', operation: 'update', fields: {}, timestamp: 0 };
  return new Map(edits.map((edit, id) => [id, { id, ...defaults, ...edit }]));
}

function listIds(edits) {
  return edits.map(({ id }) => id);
}

test('a batch ends before a held edit', () => {
  const batch = takeBatch(createQueue([{}, {}, {}]), { firstHeldEditId: 1, user: USER });

  expect(listIds(batch)).toEqual([0]);
});

test.each([
  ['ends where the trial did', [-2, -1, 0], [0, 1]],
  ['that starts after the trial is not split', [0, 1], [0, 1]],
])('a batch %s', (_description, offsets, expectedIds) => {
  const queue = createQueue(offsets.map((offset) => ({ timestamp: TRIAL_END_TIME + offset })));

  expect(listIds(takeBatch(queue, { firstHeldEditId: null, user: USER }))).toEqual(expectedIds);
});

test('the dependents of a creation include those of its dependents', () => {
  const queue = createQueue([
    { operation: 'create', entityId: 'project' },
    { operation: 'create', entityId: 'task', fields: { projectId: 'project' } },
    {},
    { entityId: 'task' },
  ]);

  expect(listIds(collectWithDependentEdits(queue, [0]))).toEqual([0, 1, 3]);
});

test('an update has no dependents', () => {
  const queue = createQueue([{ entityId: 'task' }, { entityId: 'task' }]);

  expect(listIds(collectWithDependentEdits(queue, [0]))).toEqual([0]);
});
