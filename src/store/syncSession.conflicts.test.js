import { startDevice } from '../../test/helpers/device';
import {
  listServerTitles,
  listTitles,
  setOnline,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { completeTask } from './actions/completionActions';
import { createDependency } from './actions/dependencyActions';
import { deleteProject } from './actions/projectActions';
import { createTask, deleteTask, updateTask } from './actions/taskActions';
import { selectQueuedEditCount } from './selectors/accountSelectors';
import { selectTask } from './selectors/recordSelectors';
import { selectProjectView } from './selectors/viewSelectors';
import { selectNotice } from './slices/noticeSlice';

async function startOfflineDevices(plan) {
  const { device, ...ids } = await startSyncedDevice(plan);
  const devices = [device, await startDevice({ backend: device.backend })];
  for (const each of devices) await setOnline(each, false);
  return { devices, ...ids };
}

async function reconnectInOrder(devices) {
  for (const device of devices) await setOnline(device, true);
}

function getDependencies(device, projectId) {
  return device.select(selectProjectView, projectId).graph.dependencies;
}

describe('opposite links made offline on two devices', () => {
  async function syncOppositeLinks() {
    const { devices, projectId, taskIds } = await startOfflineDevices();
    devices[0].dispatch(createDependency(taskIds.A, taskIds.B));
    devices[1].dispatch(createDependency(taskIds.B, taskIds.A));
    await reconnectInOrder(devices);
    return { devices, projectId, taskIds };
  }

  test('leave the first to arrive on both', async () => {
    const { devices, projectId, taskIds } = await syncOppositeLinks();

    for (const device of devices) {
      expect(getDependencies(device, projectId)).toMatchObject([{ fromTaskId: taskIds.A }]);
    }
  });

  test('show the loop message on the second device only', async () => {
    const { devices } = await syncOppositeLinks();

    expect(devices.map((device) => device.select(selectNotice)?.message)).toEqual([
      undefined,
      'This link would create a loop.',
    ]);
  });
});

test('the same link made on two devices exists once', async () => {
  const { devices, projectId, taskIds } = await startOfflineDevices();
  devices.forEach((device) => device.dispatch(createDependency(taskIds.A, taskIds.B)));

  await reconnectInOrder(devices);

  expect(devices.map((device) => getDependencies(device, projectId).length)).toEqual([1, 1]);
});

test('one occurrence completed on two devices advances once', async () => {
  const anchor = '2027-01-11T18:00';
  const recurrence = { freq: 'weekly', interval: 1, byWeekday: null, until: null, anchor };
  const { devices, taskIds } = await startOfflineDevices({
    tasks: [{ title: 'Bins', dueAt: '2027-01-11T17:00:00.000Z', recurrence }],
  });
  devices.forEach((device) => device.dispatch(completeTask(taskIds.Bins)));

  await reconnectInOrder(devices);

  for (const device of devices) {
    expect(device.select(selectTask, taskIds.Bins)).toMatchObject({
      status: 'open',
      dueAt: '2027-01-18T17:00:00.000Z',
    });
  }
});

test('a task added to a project deleted elsewhere goes without an error', async () => {
  const { devices, projectId } = await startOfflineDevices();
  devices[0].dispatch(deleteProject(projectId));
  const taskId = devices[1].dispatch(createTask({ projectId, title: 'C' }));

  await reconnectInOrder(devices);

  expect(devices[1].select(selectTask, taskId)).toBeNull();
  expect(devices[1].select(selectNotice)).toBeNull();
  expect(devices[1].select(selectQueuedEditCount)).toBe(0);
});

test('a delete beats a later edit on another device', async () => {
  const { devices, projectId, taskIds } = await startOfflineDevices();
  devices[0].dispatch(deleteTask(taskIds.A));
  devices[0].services.lifecycle.setForeground(false);
  devices[0].services.lifecycle.setForeground(true);
  devices[1].backend.clock.advance(60_000);
  devices[1].dispatch(updateTask(taskIds.A, { title: 'Renamed' }));

  await reconnectInOrder(devices);

  expect(devices.map((device) => listTitles(device, projectId))).toEqual([['B'], ['B']]);
});

test('edits to different fields of one task are both kept', async () => {
  const { devices, taskIds } = await startOfflineDevices();
  devices[0].dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
  devices[1].dispatch(updateTask(taskIds.A, { notes: 'Oak' }));

  await reconnectInOrder(devices);

  for (const device of devices) {
    expect(device.select(selectTask, taskIds.A)).toMatchObject({ title: 'Renamed', notes: 'Oak' });
  }
});

test.each([
  ['ahead', 86_400_000],
  ['behind', -86_400_000],
])('the later edit wins although the other clock is a day %s', async (_direction, clockError) => {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  const { backend } = device;
  const clock = { now: () => backend.clock.now() + clockError };
  const skewedDevice = await startDevice({ backend, services: { clock } });
  await setOnline(skewedDevice, false);
  const editingDevices = clockError > 0 ? [skewedDevice, device] : [device, skewedDevice];
  for (const [index, each] of editingDevices.entries()) {
    backend.clock.advance(60_000);
    each.dispatch(updateTask(taskIds.A, { title: `Edit ${index + 1}` }));
  }

  await setOnline(skewedDevice, true);

  expect(await listServerTitles(device, projectId)).toEqual(['Edit 2']);
});
