import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { createFakeBilling } from '../../../test/fakes/billing';
import { createBackend, createDevice, START_TIME, startDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import { selectEntitlement, selectQueuedEditCount } from '../selectors/accountSelectors';
import { selectNotice } from '../slices/noticeSlice';
import { outcomeDismissed, selectPurchaseOutcome } from '../slices/purchaseSlice';
import { selectIsPushRefused } from '../slices/syncSlice';
import { readClock } from './appActions';
import { buyFullVersion, restorePurchase } from './purchaseActions';
import { signOut } from './sessionActions';

function createExpiredBackend() {
  return createBackend({ trialStartedAt: subDays(START_TIME, 15).getTime() });
}

function startExpiredDevice() {
  return startDevice({ backend: createExpiredBackend() });
}

/** The fakes answer within microtasks, which all run before a timer does. */
function waitForListeners() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Returns a function that lets verification succeed again. */
function failVerification({ services: { server } }, status = 503, code = 'unavailable') {
  const { interceptRequest } = server;
  server.interceptRequest = async (request, respond) =>
    request.path === '/purchases/verify' ? { status, body: { code } } : respond();
  return () => Object.assign(server, { interceptRequest });
}

describe('buying', () => {
  test('unlocks the account and finishes the transaction', async () => {
    const device = await startExpiredDevice();

    await device.dispatch(buyFullVersion());

    expect(device.select(selectEntitlement)).toBe('purchased');
    expect(device.services.billing.storeAccount.isFinished).toBe(true);
  });

  test('is remembered offline after a restart', async () => {
    const device = await startExpiredDevice();
    await device.dispatch(buyFullVersion());

    device.services.connectivity.setOnline(false);
    device.terminate();
    device.start();

    expect(device.select(selectEntitlement)).toBe('purchased');
  });

  test.each(['cancelled', 'pending', 'failed'])('stays read-only when %s', async (buyResult) => {
    const device = await startExpiredDevice();
    device.services.billing.buyResult = buyResult;

    expect(await device.dispatch(buyFullVersion())).toBe(buyResult);
    expect(device.select(selectEntitlement)).toBe('expired');
  });

  test.each([
    [503, 'unavailable', 'unverified'],
    [409, 'purchase_pending', 'pending'],
    [409, 'purchase_in_use', 'inUse'],
    [422, 'invalid_receipt', 'invalid'],
  ])('leaves the transaction unfinished after %i %s', async (status, code, expectedOutcome) => {
    const device = await startExpiredDevice();
    failVerification(device, status, code);

    expect(await device.dispatch(buyFullVersion())).toBe(expectedOutcome);
    expect(device.services.billing.storeAccount.isFinished).toBe(false);
  });

  test('opens the store once for a double tap', async () => {
    const device = await startExpiredDevice();
    const buy = jest.spyOn(device.services.billing, 'buy');

    await Promise.all([device.dispatch(buyFullVersion()), device.dispatch(buyFullVersion())]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('does not charge an account that another device has unlocked', async () => {
    const firstDevice = await startExpiredDevice();
    const secondDevice = await createDevice({ backend: firstDevice.backend });
    await firstDevice.dispatch(buyFullVersion());

    expect(await secondDevice.dispatch(buyFullVersion())).toBe('purchased');
    expect(secondDevice.services.billing.storeAccount.transaction).toBeNull();
  });

  test('leaves the transaction unfinished when the user signs out meanwhile', async () => {
    const device = await startExpiredDevice();
    const { billing } = device.services;
    const { buy } = billing;
    billing.buy = () => device.dispatch(signOut()).then(buy);

    expect(await device.dispatch(buyFullVersion())).toBeNull();
    expect(billing.storeAccount.isFinished).toBe(false);
  });

  test('sends the edits that the server refused after the trial', async () => {
    const device = await startDevice();
    device.services.connectivity.setOnline(false);
    createPlan(device, { tasks: ['Paint'] });
    device.backend.clock.setTime(addDays(START_TIME, 30));
    device.services.connectivity.setOnline(true);
    await device.sync();
    expect(device.select(selectIsPushRefused)).toBe(true);

    await device.dispatch(buyFullVersion());
    await waitForListeners();

    expect(device.select(selectQueuedEditCount)).toBe(0);
  });
});

describe('restoring', () => {
  test('reports that the store account has bought nothing', async () => {
    const device = await startExpiredDevice();

    expect(await device.dispatch(restorePurchase())).toBe('notOwned');
  });

  test('reports an outage of the store', async () => {
    const device = await startExpiredDevice();
    device.services.billing.isAvailable = false;

    expect(await device.dispatch(restorePurchase())).toBe('storeUnavailable');
  });

  test('needs a connection', async () => {
    const device = await startExpiredDevice();
    device.services.connectivity.setOnline(false);

    expect(await device.dispatch(restorePurchase())).toBe('offline');
  });

  test("refuses another account's purchase", async () => {
    const owner = await startExpiredDevice();
    await owner.dispatch(buyFullVersion());
    const otherDevice = await startDevice({
      backend: owner.backend,
      email: 'other@thenly.example',
      services: { billing: createFakeBilling(owner.services.billing.storeAccount) },
    });

    expect(await otherDevice.dispatch(restorePurchase())).toBe('inUse');
  });
});

describe('an unfinished transaction', () => {
  async function startDeviceWithUnverifiedPayment() {
    const device = await startExpiredDevice();
    const restoreVerification = failVerification(device);
    await device.dispatch(buyFullVersion());
    restoreVerification();
    return device;
  }

  test.each([
    ['at launch', (device) => [device.terminate(), device.start()]],
    ['on return', ({ services }) => [false, true].forEach(services.lifecycle.setForeground)],
    ['on reconnection', ({ services }) => [false, true].forEach(services.connectivity.setOnline)],
    ['a minute later', (device) => device.dispatch(readClock())],
  ])('is verified %s', async (_description, triggerVerification) => {
    const device = await startDeviceWithUnverifiedPayment();

    triggerVerification(device);
    await waitForListeners();

    expect(device.select(selectEntitlement)).toBe('purchased');
  });

  test('keeps its outcome when the Paywall closes', async () => {
    const device = await startDeviceWithUnverifiedPayment();

    device.dispatch(outcomeDismissed());

    expect(device.select(selectPurchaseOutcome)).toBe('unverified');
  });

  test('that is approved late unlocks the account with a notice', async () => {
    const device = await startExpiredDevice();

    device.services.billing.completePurchase();
    await waitForListeners();

    expect(device.select(selectNotice).message).toBe('Full version unlocked. Thank you!');
  });

  test('cannot be listed during an outage, which is not reported', async () => {
    const device = await createDevice({ backend: createExpiredBackend() });
    device.services.billing.isAvailable = false;

    device.start();
    await waitForListeners();

    expect(device.services.crashReporter.errors).toEqual([]);
  });
});
