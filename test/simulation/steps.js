import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createDependency } from '../../src/store/actions/dependencyActions';
import { undoNotice } from '../../src/store/actions/writeActions';
import { noticeClosed, selectNotice } from '../../src/store/slices/noticeSlice';
import { drawActionInputs, USER_ACTIONS } from './userActions';

export const CLOCK_ERRORS = [0, millisecondsInDay, -millisecondsInDay];

/** Dispatches `action` as the user of `device`, and records the edits that it queues. */
export function performAction({ device, backend, history }, action) {
  const previousEditIds = new Set(device.listQueuedEdits().map(({ id }) => id));
  const startTime = backend.now();
  const result = device.dispatch(action);
  const edits = device.listQueuedEdits().filter(({ id }) => !previousEditIds.has(id));
  history.recordWrites(device, edits, { startTime, endTime: backend.now() });
  return result;
}

async function makeEdit(context) {
  const { device, random } = context;
  device.services.lifecycle.setForeground(true);
  if (!device.isSignedIn()) return device.signIn();

  const actionName = random.drawWeightedKey(USER_ACTIONS);
  const action = USER_ACTIONS[actionName].createAction(drawActionInputs(device, random));
  if (action) performAction(context, action);
  return actionName;
}

/** Two devices link the same tasks, each before it can hear of the other's link. */
function linkBothWays(context) {
  const { device, devices, random } = context;
  const tasks = device.listRecords().filter(({ entityType }) => entityType === 'task');
  const task = random.drawItem(tasks);
  const otherTask = random.drawItem(
    tasks.filter((each) => each !== task && each.projectId === task.projectId),
  );
  if (otherTask === undefined) return;
  const otherDevice = random.drawItem(devices.filter((each) => each !== device));
  performAction(context, createDependency(task.id, otherTask.id));
  performAction({ ...context, device: otherDevice }, createDependency(otherTask.id, task.id));
}

function undoLatestAction(context) {
  const { device, history } = context;
  const { id, heldEditIds, undoDrafts } = device.select(selectNotice) ?? {};
  if (!heldEditIds && !undoDrafts) return;
  performAction(context, undoNotice(id));
  if (heldEditIds && device.isWritable) history.withdrawWrites(heldEditIds);
}

export function closeNotice({ device }) {
  device.dispatch(noticeClosed(device.select(selectNotice)?.id));
}

async function deliverMessages({ device, random }) {
  for (let hopCount = 1 + random.drawInteger(12); hopCount > 0; hopCount -= 1) {
    await device.transport.deliverNext();
  }
}

async function loseResponse({ device }) {
  await device.transport.deliverNext();
  device.transport.loseExchanges();
}

async function deliverDelayedPush({ backend }) {
  const request = backend.delayedRequests.shift();
  if (request) await backend.sendRequest(request);
}

function changeConnectivity({ device, random }) {
  const isOnline = random.drawBoolean(0.6);
  device.services.connectivity.setOnline(isOnline);
  if (!isOnline) device.transport.disconnect();
}

function restartApp({ device }) {
  const readState = () => ({ records: device.listRecords(), edits: device.listQueuedEdits() });
  if (!device.isSignedIn()) return;
  const previousState = readState();
  device.restart();
  expect(readState()).toEqual(previousState);
}

async function restartServer({ backend, devices, random }) {
  // A restart takes as long as the rest of a run.
  if (!random.drawBoolean(0.3)) return 'skipped';
  await backend.restart();
  devices.forEach(({ transport }) => transport.disconnect());
  return undefined;
}

async function endSession({ backend, device }) {
  const { refreshToken } = await device.services.tokenStorage.load();
  await backend.sendRequest({ url: '/auth/sign-out', body: { refreshToken } });
  device.transport.disconnect();
}

function changeClock({ devices, random }) {
  devices.find(({ hasStableClock }) => !hasStableClock).clockError = random.drawItem(CLOCK_ERRORS);
}

/** Fires the retry timers and the app's minute timer. */
export function runTimers() {
  jest.advanceTimersByTime(millisecondsInMinute);
}

/** What can happen next. `run` may return a detail for the trace. */
export const STEPS = {
  makeEdit: { weight: 84, run: makeEdit },
  linkBothWays: { weight: 6, run: linkBothWays },
  undoLatestAction: { weight: 16, run: undoLatestAction },
  closeNotice: { weight: 8, run: closeNotice },
  deliverMessages: { weight: 48, run: deliverMessages },
  loseRequest: { weight: 4, run: ({ device }) => device.transport.loseExchanges() },
  loseResponse: { weight: 8, run: loseResponse },
  deliverDelayedPush: { weight: 3, run: deliverDelayedPush },
  changeConnectivity: { weight: 12, run: changeConnectivity },
  leaveApp: { weight: 2, run: ({ device }) => device.services.lifecycle.setForeground(false) },
  changeFreeSpace: {
    weight: 4,
    run: ({ device, random }) => device.setWritable(random.drawBoolean(0.75)),
  },
  restartApp: { weight: 5, run: restartApp },
  restartServer: { weight: 1, run: restartServer },
  endSession: { weight: 1, run: endSession },
  changeClock: { weight: 3, run: changeClock },
  runTimers: { weight: 8, run: runTimers },
};
