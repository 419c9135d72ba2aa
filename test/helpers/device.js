import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { loadApp, startApp, synchronize } from '../../src/store/actions/appActions';
import { startSession } from '../../src/store/actions/sessionActions';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeClock } from '../fakes/clock';
import { createFakeServices } from '../fakes/createFakeServices';

export const TEST_EMAIL = 'planner@thenly.example';

/** Monday 11 January 2027, 09:00 in the tests' time zone. */
export const START_TIME = Date.parse('2027-01-11T09:00:00+01:00');

const runningDevices = new Set();

afterEach(() => {
  runningDevices.forEach((device) => device.stop());
});

/**
 * An in-memory server with one account, and the clock that it shares with its devices.
 * @param {{ trialStartedAt?: number, purchased?: boolean }} [account]
 */
export function createBackend(account = {}) {
  const clock = createFakeClock(START_TIME);
  const api = createFakeApi({ now: clock.now });
  api.createAccount({ email: TEST_EMAIL, ...account });
  return { api, clock };
}

/** A phone with the real store on fake services. It runs no view and follows no events yet. */
export async function createDevice({
  backend = createBackend(),
  email = TEST_EMAIL,
  isSignedIn = true,
  services: serviceOverrides,
} = {}) {
  const services = { ...createFakeServices({ ...backend, email }), ...serviceOverrides };
  let stopApp = null;

  const device = {
    backend,
    services,
    store: createAppStore(services),
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...parameters) => selector(device.store.getState(), ...parameters),
    sync: () => device.dispatch(synchronize()),

    /** Brings the app to the foreground without a view. */
    start() {
      stopApp = device.dispatch(startApp());
      runningDevices.add(device);
    },
    stop() {
      stopApp?.();
      stopApp = null;
      runningDevices.delete(device);
    },
    /** Ends the process: only the database, the keychain and the system's state remain. */
    terminate() {
      device.stop();
      device.store = createAppStore(services);
    },
  };

  if (isSignedIn) {
    device.dispatch(loadApp());
    await device.dispatch(startSession(backend.api.createSession(email)));
    await device.sync();
  }
  return device;
}

/** A signed-in device whose app is in the foreground, for tests of the store. */
export async function startDevice(options) {
  const device = await createDevice(options);
  device.start();
  await device.sync();
  return device;
}
