import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { mockAppState } from '../../test/helpers/appState';
import { createConnectivity } from './connectivity';

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

let currentState;
let unsubscribe;

// The library's JavaScript runs unchanged on this native module.
beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => currentState);
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

async function subscribeOn(nativeState) {
  currentState = nativeState;
  const setAppState = mockAppState('active');
  const connectivity = createConnectivity();
  const changes = [];
  unsubscribe = connectivity.subscribe((isOnline) => {
    if (isOnline !== changes.at(-1)) changes.push(isOnline);
  });
  await flushMicrotasks();
  return { connectivity, changes, setAppState };
}

function emitNativeState(nativeState) {
  currentState = nativeState;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

test('a lost connection and its return are reported', async () => {
  const { changes } = await subscribeOn(WIFI);

  emitNativeState(NO_NETWORK);
  emitNativeState(CELLULAR);

  expect(changes).toEqual([true, false, true]);
});

test('an unknown state counts as online', async () => {
  const { changes } = await subscribeOn({ type: 'unknown', isConnected: null });

  expect(changes).toEqual([true]);
});

test('a switch from Wi-Fi to cellular is reported as a reconnection', async () => {
  const { changes } = await subscribeOn(WIFI);

  emitNativeState(CELLULAR);

  expect(changes).toEqual([true, false, true]);
});

test('a change of signal strength is not', async () => {
  const { changes } = await subscribeOn(WIFI);

  emitNativeState({ ...WIFI, details: { strength: 40 } });

  expect(changes).toEqual([true]);
});

test('a change without an event is noticed on return to the foreground', async () => {
  const { changes, setAppState } = await subscribeOn(NO_NETWORK);
  currentState = WIFI;

  setAppState('active');
  await flushMicrotasks();

  expect(changes).toEqual([false, true]);
});

test('`refresh` asks the system again', async () => {
  const { connectivity } = await subscribeOn(NO_NETWORK);
  currentState = WIFI;

  expect(await connectivity.refresh()).toBe(true);
});

test('no reachability probe is sent', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await subscribeOn(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});
