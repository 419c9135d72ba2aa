import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import {
  delayNextResponse,
  interceptRoute,
  listRequests,
  listServerTitles,
  loseResponse,
  PULL,
  PUSH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { deleteTask, updateTask } from './actions/taskActions';
import { createBackgroundHandlers } from './backgroundHandlers';
import { selectQueuedEditCount, selectSyncStatus } from './selectors/accountSelectors';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function editWhilePushesFail(intercept = () => ({ status: 503 })) {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  const stopFailing = interceptRoute(device, PUSH, intercept);
  device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
  await flushMicrotasks();
  return { device, projectId, stopFailing };
}

describe('a push that times out', () => {
  test('was given 15 s', async () => {
    const { device } = await editWhilePushesFail(loseResponse);

    expect(listRequests(device, PUSH)[0].timeout).toBe(15_000);
  });

  test('keeps its edits queued, and is not reported as a defect', async () => {
    const { device } = await editWhilePushesFail(loseResponse);

    expect(device.select(selectQueuedEditCount)).toBe(1);
    expect(device.select(selectSyncStatus)).toBe('retrying');
    expect(device.services.crashReporter.errors).toEqual([]);
  });

  test('is repeated with the same edit ids', async () => {
    const { device, stopFailing } = await editWhilePushesFail(loseResponse);
    stopFailing();

    await jest.advanceTimersByTimeAsync(2000);

    const pushes = listRequests(device, PUSH);
    expect(pushes.at(-1).body).toEqual(pushes[0].body);
    expect(device.select(selectSyncStatus)).toBe('synced');
  });
});

describe('while the server fails', () => {
  test('the delay between retries doubles up to a minute', async () => {
    const pushTimes = [];
    await editWhilePushesFail(() => {
      pushTimes.push(Date.now());
      return { status: 503 };
    });

    await jest.advanceTimersByTimeAsync(183_000);

    // Jitter shortens each delay by up to a quarter.
    [1, 2, 4, 8, 16, 32, 60, 60].forEach((maxSeconds, index) => {
      const seconds = (pushTimes[index + 1] - pushTimes[index]) / 1000;
      expect(seconds).toBeGreaterThan(maxSeconds * 0.74);
      expect(seconds).toBeLessThanOrEqual(maxSeconds);
    });
  });

  test.each([
    ['offline', ({ connectivity }) => connectivity.setOnline(false)],
    ['in the background', ({ lifecycle }) => lifecycle.setForeground(false)],
  ])('nothing is retried %s', async (_condition, enterCondition) => {
    const { device } = await editWhilePushesFail();

    enterCondition(device.services);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(listRequests(device, PUSH)).toHaveLength(1);
  });

  test('a reconnection retries without waiting for the delay', async () => {
    const { device, projectId, stopFailing } = await editWhilePushesFail();
    await jest.advanceTimersByTimeAsync(120_000);
    await setOnline(device, false);
    stopFailing();

    await setOnline(device, true);

    expect(await listServerTitles(device, projectId)).toEqual(['Renamed']);
  });
});

test.each([PUSH, PULL])('an edit made during %s is sent after it', async (route) => {
  const { device, projectId, taskIds } = await startSyncedDevice();
  const deliverResponse = delayNextResponse(device, route);
  device.dispatch(updateTask(taskIds.A, { title: 'First' }));
  await flushMicrotasks();

  device.dispatch(updateTask(taskIds.B, { title: 'Second' }));
  await deliverResponse();

  expect(await listServerTitles(device, projectId)).toEqual(['First', 'Second']);
});

test('a delete that was held when the app ended is sent after the restart', async () => {
  const { device, projectId, taskIds } = await startSyncedDevice();
  await setOnline(device, false);
  device.dispatch(deleteTask(taskIds.A));
  await restartDevice(device);

  await setOnline(device, true);

  expect(await listServerTitles(device, projectId)).toEqual(['B']);
});

test('a background refresh syncs although the app last heard that it was offline', async () => {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  await setOnline(device, false);
  device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
  device.stop();
  await setOnline(device, true);

  await createBackgroundHandlers(device.store).onRefresh();

  expect(await listServerTitles(device, projectId)).toEqual(['Renamed']);
});
