import { setOnline, startSyncedDevice } from '../../../test/helpers/sync';
import { draftCreation } from '../../domain/drafts';
import { applyChange, EMPTY_REPLICA } from '../../sync/replica';
import { selectQueuedEditCount } from '../selectors/accountSelectors';
import { selectNotice } from '../slices/noticeSlice';
import { findExceededLimit } from './limitCheck';
import { createTasks } from './taskActions';

/** Returns a state whose records are spread evenly over `projectCount` projects. */
function createState(entityType, recordCount, projectCount) {
  const confirm = (type, record) => ({ entityType: type, entityId: record.id, record });
  const projects = Array.from({ length: projectCount }, (_, index) =>
    confirm('project', { id: `project-${index}` }),
  );
  const records = Array.from({ length: recordCount }, (_, index) =>
    confirm(entityType, { id: `record-${index}`, projectId: `project-${index % projectCount}` }),
  );
  return { replica: applyChange(EMPTY_REPLICA, { confirmations: [...projects, ...records] }) };
}

test.each([
  ['A project can hold up to 5,000 tasks.', 'task', 5000, 1],
  ['A project can hold up to 20,000 links.', 'dependency', 20_000, 1],
  ['An account can hold up to 100,000 tasks.', 'task', 100_000, 25],
])('only the record past the limit gets "%s"', (message, entityType, limit, projectCount) => {
  const state = createState(entityType, limit - 1, projectCount);
  const drafts = ['last', 'excess'].map((id) =>
    draftCreation(entityType, id, { projectId: 'project-0' }),
  );

  expect(findExceededLimit(state, drafts.slice(0, 1))).toBeNull();
  expect(findExceededLimit(state, drafts)).toBe(message);
});

test('a write past a limit queues none of its edits, and says so offline', async () => {
  const { device, projectId } = await startSyncedDevice({ tasks: ['A'] });
  await setOnline(device, false);
  const tasks = Array.from({ length: 5000 }, () => ({ title: 'Step' }));

  device.dispatch(createTasks(projectId, { tasks, dependencies: [] }));

  expect(device.select(selectQueuedEditCount)).toBe(0);
  expect(device.select(selectNotice).message).toBe('A project can hold up to 5,000 tasks.');
});
