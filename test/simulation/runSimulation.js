import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { selectLastSyncedAt } from '../../src/store/selectors/accountSelectors';
import { createPlan } from '../helpers/plan';
import { createSimulationBackend } from './backend';
import { createHistory } from './history';
import { createSimulatedDevice } from './simulatedDevice';
import { CLOCK_ERRORS, closeNotice, performAction, runTimers, STEPS } from './steps';

// Later edits would hide a wrong merge, so the devices become idle and are checked several times.
const ROUND_COUNT = 4;
const STEPS_PER_ROUND = 45;
// Access tokens expire after 15 minutes, so each one is refreshed during a run.
const STEP_DURATION = 10_000;
const MAX_HOP_COUNT = 10_000;
const PAGE_SIZES = [1, 3, 1000];

/** Delivers every message until the devices are idle. It never asks a device to sync. */
async function runUntilIdle(devices) {
  for (let hopCount = 0; hopCount < MAX_HOP_COUNT; hopCount += 1) {
    await flushMicrotasks();
    let isIdle = true;
    for (const device of devices) {
      const isSignedIn = device.isSignedIn();
      if (!isSignedIn) await device.signIn();
      if (!isSignedIn || (await device.transport.deliverNext())) isIdle = false;
    }
    if (isIdle) return;
  }
  throw new Error(`The devices are still busy after ${MAX_HOP_COUNT} hops`);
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
  await runUntilIdle(devices);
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

async function runSteps(context, trace) {
  const { backend, devices, random } = context;
  const reappearanceChecks = devices.map(createReappearanceCheck);
  const reappearedIds = [];
  devices.forEach(({ services }) => services.connectivity.setOnline(random.drawBoolean(0.6)));

  for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) {
    backend.advanceTime(STEP_DURATION);
    const device = random.drawItem(devices);
    const stepName = random.drawWeightedKey(STEPS);
    const detail = await STEPS[stepName].run({ ...context, device });
    await flushMicrotasks();
    trace.push([device.name, stepName, detail].join(' ').trim());
    const isAllowed = stepName === 'undoLatestAction';
    reappearedIds.push(...reappearanceChecks.flatMap((listIds) => listIds({ isAllowed })));
  }
  return reappearedIds;
}

async function pullOnFreshDevice({ backend, random }) {
  const device = createSimulatedDevice({ backend, random, pageSize: 1000, clockError: 0 });
  await runUntilIdle([device]);
  device.stop();
  return device.listRecords();
}

/**
 * Runs three devices of one account through rounds of random edits and faults. After each round it
 * runs them until idle, and calls `onRoundEnd` with the records of a newly signed-in device. Needs
 * Jest's fake `setTimeout`. Each step is appended to `trace`.
 */
export async function runSimulation({ goServer, random, trace, onRoundEnd }) {
  const history = createHistory();
  const backend = await createSimulationBackend(goServer, (edits, response) =>
    history.recordPush(edits, response, backend.now()),
  );
  const devices = ['A', 'B', 'C'].map((name) =>
    createSimulatedDevice({
      backend,
      random,
      name,
      pageSize: name === 'A' ? 1 : random.drawItem(PAGE_SIZES),
      clockError: random.drawItem(CLOCK_ERRORS),
      hasStableClock: name !== 'C',
    }),
  );
  const context = { backend, devices, history, random };
  await runUntilIdle(devices);
  createPlan(
    { dispatch: (action) => performAction({ ...context, device: devices[0] }, action) },
    { tasks: ['First', 'Second', 'Third', 'Fourth'], links: [['First', 'Second']] },
  );
  await runUntilIdle(devices);

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const reappearedIds = await runSteps(context, trace);
    await endFaults(devices);
    const records = await pullOnFreshDevice(context);
    trace.push(`Settled with ${records.length} records`);
    onRoundEnd({ devices, records, writes: history.listWrites(), reappearedIds });
  }
  devices.forEach((device) => device.stop());
}
