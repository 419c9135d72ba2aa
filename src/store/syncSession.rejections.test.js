import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import {
  interceptRoute,
  listRequests,
  listServerTitles,
  listTitles,
  PUSH,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { taskTitleSchema } from '../domain/validation';
import { createTask, createTasks, updateTask } from './actions/taskActions';
import { selectQueuedEditCount } from './selectors/accountSelectors';
import { selectNotice } from './slices/noticeSlice';

const OVERLONG_TITLE = 'x'.repeat(201);

async function syncTitle(title) {
  const { device, projectId } = await startSyncedDevice({ tasks: [] });
  device.dispatch(createTask({ projectId, title }));
  await flushMicrotasks();
  return { device, serverTitles: await listServerTitles(device, projectId) };
}

test('a title of 200 emoji syncs', async () => {
  const { serverTitles } = await syncTitle('🧭'.repeat(200));

  expect(serverTitles).toEqual(['🧭'.repeat(200)]);
});

test('a title that is typed with a NUL character syncs without it', async () => {
  const { serverTitles } = await syncTitle(taskTitleSchema.cast('Pack\0'));

  expect(serverTitles).toEqual(['Pack']);
});

test('a NUL character that reaches the queue is refused, and does not block it', async () => {
  const { device } = await syncTitle('Pack\0');

  expect(device.select(selectNotice).message).toBe('The title could not be saved.');
  expect(device.select(selectQueuedEditCount)).toBe(0);
});

describe('one bad edit in a batch', () => {
  async function syncBadBatch({ fillerCount = 0 } = {}) {
    const { device, projectId, taskIds } = await startSyncedDevice();
    const notices = new Set();
    device.store.subscribe(() => notices.add(device.select(selectNotice)));

    device.dispatch(updateTask(taskIds.A, { title: 'Before' }));
    const badTaskId = device.dispatch(createTask({ projectId, title: OVERLONG_TITLE }));
    const tasks = Array.from({ length: fillerCount }, () => ({ title: 'Filler' }));
    device.dispatch(createTasks(projectId, { tasks, dependencies: [] }));
    device.dispatch(updateTask(badTaskId, { notes: 'Oak' }));
    device.dispatch(createTask({ projectId, title: 'After' }, { prerequisiteId: badTaskId }));
    await flushMicrotasks();

    const messages = [...notices].filter(Boolean).map(({ message }) => message);
    return { device, projectId, badTaskId, messages };
  }

  test('shows its message once', async () => {
    const { messages } = await syncBadBatch();

    expect(messages).toEqual(['The title can have at most 200 characters.']);
  });

  test('does not keep the rest from the server', async () => {
    const { device, projectId } = await syncBadBatch();

    expect(await listServerTitles(device, projectId)).toEqual(['Before', 'B', 'After']);
  });

  test('disappears from the device', async () => {
    const { device, projectId } = await syncBadBatch();

    expect(listTitles(device, projectId)).toEqual(['Before', 'B', 'After']);
  });

  test('takes its dependent edits with it, also those beyond the batch', async () => {
    const { device, badTaskId } = await syncBadBatch({ fillerCount: 500 });

    const [, ...laterPushes] = listRequests(device, PUSH);
    expect(JSON.stringify(laterPushes)).not.toContain(badTaskId);
    expect(device.select(selectQueuedEditCount)).toBe(0);
  });
});

test.each([400, 403, 404, 413, 422, 429, 500, 503])(
  'a %i that lists no edit drops none',
  async (status) => {
    const { device, taskIds } = await startSyncedDevice();
    interceptRoute(device, PUSH, () => ({ status, body: '<html>Proxy error</html>' }));

    device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
    await flushMicrotasks();

    expect(device.select(selectQueuedEditCount)).toBe(1);
  },
);

describe('a long queue', () => {
  async function syncTasks(taskCount, fields) {
    const { device, projectId } = await startSyncedDevice({ tasks: [] });
    const tasks = Array.from({ length: taskCount }, () => ({ title: 'Step', ...fields }));
    device.dispatch(createTasks(projectId, { tasks, dependencies: [] }));
    await flushMicrotasks();
    const bodies = listRequests(device, PUSH).map(({ body }) => body);
    return { bodies, serverTitles: await listServerTitles(device, projectId) };
  }

  test('is split at 500 edits', async () => {
    const { bodies, serverTitles } = await syncTasks(1001);

    expect(bodies.map(({ edits }) => edits.length)).toEqual([500, 500, 1]);
    expect(serverTitles).toHaveLength(1001);
  });

  test.each([
    ['four-byte characters', '🧭'],
    ['characters that JSON escapes', '\u0001'],
  ])('is split at 1 MiB of %s', async (_description, character) => {
    const { bodies, serverTitles } = await syncTasks(60, { notes: character.repeat(5000) });

    const byteCounts = bodies.map((body) => Buffer.byteLength(JSON.stringify(body)));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1024 * 1024);
    expect(serverTitles).toHaveLength(60);
  });
});
