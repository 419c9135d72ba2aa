import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { startDevice } from '../../../test/helpers/device';
import {
  delayNextResponse,
  listRequests,
  listTitles,
  PULL,
  PUSH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../../test/helpers/sync';
import { selectQueuedEditCount, selectSyncStatus } from '../selectors/accountSelectors';
import { selectNotice } from '../slices/noticeSlice';
import { createTask, updateTask } from './taskActions';

test('an edit made offline survives a restart', async () => {
  const { device, projectId } = await startSyncedDevice();
  await setOnline(device, false);
  device.dispatch(createTask({ projectId, title: 'C' }));

  await restartDevice(device);

  expect(listTitles(device, projectId)).toEqual(['A', 'B', 'C']);
});

describe('an edit that cannot be stored', () => {
  async function editOnFullDisk() {
    const { device, projectId, taskIds } = await startSyncedDevice();
    device.services.database.setWritable(false);
    device.dispatch(createTask({ projectId, title: 'C' }, { prerequisiteId: taskIds.A }));
    device.services.database.setWritable(true);
    return { device, projectId };
  }

  test('tells the user', async () => {
    const { device } = await editOnFullDisk();

    expect(device.select(selectNotice).message).toMatch(/could not be saved/);
  });

  test('is not shown', async () => {
    const { device, projectId } = await editOnFullDisk();

    expect(listTitles(device, projectId)).toEqual(['A', 'B']);
  });

  test('leaves no part of itself to be sent after a restart', async () => {
    const { device } = await editOnFullDisk();

    await restartDevice(device);

    expect(listRequests(device, PUSH)).toEqual([]);
  });
});

describe('a pulled page that cannot be stored', () => {
  test('is pulled again', async () => {
    const { device, projectId } = await startSyncedDevice();
    const otherDevice = await startDevice({ backend: device.backend });
    device.services.database.setWritable(false);
    otherDevice.dispatch(createTask({ projectId, title: 'C' }));
    await flushMicrotasks();
    expect(device.select(selectSyncStatus)).toBe('retrying');

    device.services.database.setWritable(true);
    await device.sync();

    expect(listTitles(device, projectId)).toEqual(['A', 'B', 'C']);
  });

  test('leaves the edits that it confirms in the queue', async () => {
    const { device, projectId, taskIds } = await startSyncedDevice();
    const deliverResponse = delayNextResponse(device, PULL);
    device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
    device.services.database.setWritable(false);

    await deliverResponse();
    await restartDevice(device);

    expect(device.select(selectQueuedEditCount)).toBe(1);
    expect(listTitles(device, projectId)).toEqual(['Renamed', 'B']);
  });
});
