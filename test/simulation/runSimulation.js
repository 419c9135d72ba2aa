import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { selectLastSyncedAt } from '../../src/store/selectors/accountSelectors';
import { createPlan } from '../helpers/plan';
import { createSimulationBackend } from './backend';
import { createHistory } from './history';
import { createSimulatedDevice } from './simulatedDevice';
import { CLOCK_ERRORS, closeNotice, performAction, runTimers, STEPS } from './steps';

const STEP_COUNT = 160;
// Access tokens expire after 15 minutes, so each one is refreshed during a run.
const STEP_DURATION = 10_000;
const MAX_SETTLING_HOP_COUNT = 10_000;
const PAGE_SIZES = [1, 3, 1000];

/** Delivers every message until the devices are idle. It never asks a device to sync. */
async function settle(devices) {
  for (let hopCount = 0; hopCount < MAX_SETTLING_HOP_COUNT; hopCount += 1) {
    await flushMicrotasks();
    let isIdle = true;
    for (const device of devices) {
      const isSignedIn = device.isSignedIn();
      if (!isSignedIn) await device.signIn();
      if (!isSignedIn || (await device.transport.deliverNext())) isIdle = false;
    }
    if (isIdle) return;
  }
  throw new Error(`The devices are still busy after ${MAX_SETTLING_HOP_COUNT} hops`);
}

async function endFaults(devices) {
  for (const device of devices) {
    device.setWritable(true);
    device.services.connectivity.setOnline(true);
    device.services.lifecycle.setForeground(true);
    closeNotice({ device });
  }
  await flushMicrotasks();
  runTimers();
  await settle(devices);
}

/** Returns a function that lists the records that a device shows again after it removed them. */
function createReappearanceCheck(device) {
  const removedIds = new Set();
  let previousIds = new Set();

  return function listReappearedIds({ isAllowed }) {
    // The full pull after a sign-in replaces the records page by page.
    if (device.select(selectLastSyncedAt) === null) {
      removedIds.clear();
      return [];
    }
    const ids = new Set(device.listRecords().map(({ id }) => id));
    const reappearedIds = [...ids].filter((id) => removedIds.delete(id));
    [...previousIds].filter((id) => !ids.has(id)).forEach((id) => removedIds.add(id));
    previousIds = ids;
    return isAllowed ? [] : reappearedIds;
  };
}

/**
 * Runs three devices of one account through random edits and faults, lets them settle, and signs in
 * on a fourth. Needs Jest's fake `setTimeout`. Each step is appended to `trace`.
 */
export async function runSimulation({ goServer, random, trace }) {
  const history = createHistory();
  const backend = await createSimulationBackend(goServer, (edits, response) =>
    history.recordPush(edits, response, backend.now()),
  );
  const createDevice = (options) => createSimulatedDevice({ backend, random, ...options });
  const devices = ['A', 'B', 'C'].map((name) =>
    createDevice({
      name,
      pageSize: name === 'A' ? 1 : random.drawItem(PAGE_SIZES),
      clockError: random.drawItem(CLOCK_ERRORS),
      hasStableClock: name !== 'C',
    }),
  );
  await settle(devices);
  createPlan(
    { dispatch: (action) => performAction({ device: devices[0], backend, history }, action) },
    { tasks: ['First', 'Second', 'Third'], links: [['First', 'Second']] },
  );
  await settle(devices);

  const reappearanceChecks = devices.map(createReappearanceCheck);
  const reappearedIds = [];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    backend.advanceTime(STEP_DURATION);
    const device = random.drawItem(devices);
    const stepName = random.drawWeightedKey(STEPS);
    const detail = await STEPS[stepName].run({ device, devices, backend, history, random });
    await flushMicrotasks();
    trace.push([stepIndex, device.name, stepName, detail].join(' ').trim());
    const isAllowed = stepName === 'undoLatestAction';
    reappearedIds.push(...reappearanceChecks.flatMap((listIds) => listIds({ isAllowed })));
  }

  await endFaults(devices);
  const freshDevice = createDevice({ name: 'fresh', pageSize: 1000, clockError: 0 });
  await settle([freshDevice]);
  [...devices, freshDevice].forEach((device) => device.stop());
  return {
    devices,
    records: freshDevice.listRecords(),
    writes: history.listWrites(),
    reappearedIds,
  };
}
