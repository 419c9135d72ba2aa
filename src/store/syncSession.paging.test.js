import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { startDevice, TEST_EMAIL } from '../../test/helpers/device';
import { createPlan, listActionableTitles } from '../../test/helpers/plan';
import {
  delayNextResponse,
  interceptRoute,
  listRequests,
  listTitles,
  PULL,
  PUSH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { updateProject } from './actions/projectActions';
import { signIn } from './actions/sessionActions';
import { commitChange } from './actions/storageActions';
import { createTask, updateTask } from './actions/taskActions';
import { selectTask } from './selectors/recordSelectors';
import { selectReplica } from './slices/replicaSlice';

/** Serves `pageCount` pages of one row, and then fails. Returns a function that ends this. */
function interruptPullAfter(device, pageCount) {
  let remainingPageCount = pageCount;
  return interceptRoute(device, PULL, (request) => {
    if (remainingPageCount-- <= 0) throw new Error('Network Error');
    return device.backend.api.handleRequest({ ...request, query: { ...request.query, limit: 1 } });
  });
}

describe('a task that arrives a page before its project', () => {
  async function pullTaskOnly() {
    const device = await startDevice();
    await setOnline(device, false);
    const otherDevice = await startDevice({ backend: device.backend });
    const { projectId } = createPlan(otherDevice, { tasks: ['A'] });
    await otherDevice.sync();
    otherDevice.dispatch(updateProject(projectId, { name: 'Renamed' }));
    await otherDevice.sync();
    const resumePull = interruptPullAfter(device, 1);
    await setOnline(device, true);
    return { device, resumePull };
  }

  test('is hidden until then', async () => {
    const { device } = await pullTaskOnly();

    expect(listActionableTitles(device)).toEqual([]);
  });

  test('appears with its project, also after a restart in between', async () => {
    const { device, resumePull } = await pullTaskOnly();
    resumePull();

    await restartDevice(device);

    expect(listActionableTitles(device)).toEqual(['A']);
  });
});

test('a new task stays visible when another device moves it to a later page', async () => {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  const otherDevice = await startDevice({ backend: device.backend });
  const deliverResponse = delayNextResponse(device, PUSH);
  const taskId = device.dispatch(createTask({ projectId, title: 'New' }));
  await flushMicrotasks();
  for (const editedTaskId of [taskIds.A, taskId]) {
    otherDevice.dispatch(updateTask(editedTaskId, { notes: 'Oak' }));
    await otherDevice.sync();
  }
  interruptPullAfter(device, 1);

  await deliverResponse();

  expect(listTitles(device, projectId)).toEqual(['A', 'New']);
});

test('a reconnection without changes pulls once', async () => {
  const { device } = await startSyncedDevice();
  await setOnline(device, false);

  await setOnline(device, true);

  expect(listRequests(device, PULL)).toHaveLength(1);
});

describe('after the server is restored from a backup', () => {
  /** The device holds a task that the server has lost, and one edit that it has not sent. */
  async function startAheadOfServer(cursorLead) {
    const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
    await setOnline(device, false);
    const record = { ...device.select(selectTask, taskIds.A), id: 'lost', title: 'Lost' };
    const { syncState } = device.select(selectReplica);
    device.dispatch(
      commitChange({
        confirmations: [{ entityType: 'task', entityId: record.id, record }],
        syncState: { ...syncState, cursor: syncState.cursor + cursorLead },
      }),
    );
    device.dispatch(createTask({ projectId, title: 'Queued' }));
    return { device, projectId };
  }

  test("a cursor above the server's version replaces the records and keeps the queue", async () => {
    const { device, projectId } = await startAheadOfServer(100);

    await setOnline(device, true);
    await restartDevice(device);

    expect(listTitles(device, projectId)).toEqual(['A', 'Queued']);
  });

  test('signing in again replaces the records, although the version has caught up', async () => {
    const { device, projectId } = await startAheadOfServer(1);
    device.backend.api.endSessions(TEST_EMAIL);
    await setOnline(device, true);

    await device.dispatch(signIn());
    await flushMicrotasks();

    expect(listTitles(device, projectId)).toEqual(['A', 'Queued']);
  });
});
