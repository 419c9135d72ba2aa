import { millisecondsInDay } from 'date-fns/constants';

import { createBackend, START_TIME } from '../../test/helpers/device';
import {
  delayNextResponse,
  listRequests,
  listServerTitles,
  listTitles,
  PUSH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { readClock } from './actions/appActions';
import { verifyUnfinishedTransactions } from './actions/purchaseActions';
import { updateTask } from './actions/taskActions';
import { selectEntitlement, selectQueuedEditCount } from './selectors/accountSelectors';
import { selectRequestedRoute } from './slices/navigationSlice';

function getTimeAfterDays(dayCount) {
  return START_TIME + dayCount * millisecondsInDay;
}

async function editOfflineOnDay13() {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  await setOnline(device, false);
  device.backend.clock.setTime(getTimeAfterDays(13));
  device.dispatch(updateTask(taskIds.A, { title: 'Day 13' }));
  return { device, projectId };
}

test('an edit made on day 13 is accepted on day 15', async () => {
  const { device, projectId } = await editOfflineOnDay13();
  device.backend.clock.setTime(getTimeAfterDays(15));

  await setOnline(device, true);

  expect(await listServerTitles(device, projectId)).toEqual(['Day 13']);
});

describe('a 403', () => {
  async function pushOnDay22() {
    const { device, projectId } = await editOfflineOnDay13();
    device.backend.clock.setTime(getTimeAfterDays(22));
    await setOnline(device, true);
    return { device, projectId };
  }

  test('keeps the queue, also across a restart', async () => {
    const { device, projectId } = await pushOnDay22();

    await restartDevice(device);

    expect(device.select(selectQueuedEditCount)).toBe(1);
    expect(listTitles(device, projectId)).toEqual(['Day 13']);
  });

  test('opens the Paywall', async () => {
    const { device } = await pushOnDay22();

    expect(device.select(selectRequestedRoute)).toEqual({ name: 'Paywall' });
  });

  test('is not repeated by later syncs', async () => {
    const { device } = await pushOnDay22();

    await device.sync();

    expect(listRequests(device, PUSH)).toHaveLength(1);
  });

  test('that arrives after a purchase does not hold the queue back', async () => {
    const { device, projectId } = await editOfflineOnDay13();
    device.backend.clock.setTime(getTimeAfterDays(22));
    const deliverResponse = delayNextResponse(device, PUSH);
    await setOnline(device, true);
    await device.services.billing.buy();
    await device.dispatch(verifyUnfinishedTransactions());

    await deliverResponse();

    expect(await listServerTitles(device, projectId)).toEqual(['Day 13']);
  });
});

describe("the phone's clock", () => {
  /** `setDays` sets the true time and the phone's time, and lets the app read its clock. */
  async function startWithOwnClock() {
    const backend = createBackend();
    let clockError = 0;
    const clock = { now: () => backend.clock.now() + clockError };
    const { device, ...ids } = await startSyncedDevice(undefined, { backend, services: { clock } });
    await setOnline(device, false);
    function setDays({ trueDay, phoneDay }) {
      backend.clock.setTime(getTimeAfterDays(trueDay));
      clockError = (phoneDay - trueDay) * millisecondsInDay;
      device.dispatch(readClock());
    }
    return { device, setDays, ...ids };
  }

  test('moved back after the trial does not reopen it, even after a restart', async () => {
    const { device, setDays, taskIds } = await startWithOwnClock();
    setDays({ trueDay: 15, phoneDay: 15 });

    setDays({ trueDay: 15, phoneDay: 1 });
    await restartDevice(device);

    expect(device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }))).toBe(false);
  });

  test('moved back during the trial does not extend it', async () => {
    const { device, setDays } = await startWithOwnClock();
    setDays({ trueDay: 13, phoneDay: 13 });
    setDays({ trueDay: 13, phoneDay: 1 });

    setDays({ trueDay: 15, phoneDay: 3 });

    expect(device.select(selectEntitlement)).toBe('expired');
  });

  test('moved back while the app was closed is corrected by the next pull', async () => {
    const { device, setDays } = await startWithOwnClock();
    setDays({ trueDay: 15, phoneDay: 1 });

    await setOnline(device, true);

    expect(device.select(selectEntitlement)).toBe('expired');
  });

  test('moved forward by mistake does not end the trial for good', async () => {
    const { device, setDays, taskIds } = await startWithOwnClock();
    device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
    setDays({ trueDay: 1, phoneDay: 400 });
    setDays({ trueDay: 1, phoneDay: 1 });

    await setOnline(device, true);

    expect(device.select(selectEntitlement)).toBe('trial');
  });
});
