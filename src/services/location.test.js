import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocation, defineGeofenceTask } from './location';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  GeofencingEventType: { Enter: 1, Exit: 2 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));

const GEOFENCE = { id: 'shop', lat: 52.5, lng: 13.4, radiusM: 150 };
const POSITION = { coords: { latitude: 52.5, longitude: 13.4, accuracy: 12 }, timestamp: 1000 };
const FIX = { lat: 52.5, lng: 13.4, accuracyM: 12, timestamp: 1000 };

const location = createLocation();
const createResponse = (status, details) => ({ status, granted: status === 'granted', ...details });

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  ['disabled', { isEnabled: false, foreground: 'denied' }],
  ['undetermined', { foreground: 'undetermined' }],
  ['denied', { foreground: 'denied' }],
  ['approximate', { details: { ios: { accuracy: 'reduced' } }, background: 'granted' }],
  ['approximate', { details: { android: { accuracy: 'coarse' } } }],
  ['whileInUse', { details: { ios: { accuracy: 'full' } } }],
  ['always', { details: { android: { accuracy: 'fine' } }, background: 'granted' }],
])('the access is %s for %j', async (expectedAccess, system) => {
  const { isEnabled = true, foreground = 'granted', background = 'undetermined', details } = system;
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(createResponse(foreground, details));
  Location.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(background));
  expect(await location.getAccess()).toBe(expectedAccess);
});

describe('a fix', () => {
  beforeEach(() => Location.getLastKnownPositionAsync.mockResolvedValue(null));

  test('comes from the cache when that is recent', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
    expect(await location.getFix()).toEqual(FIX);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test("is otherwise measured, without Android's dialog", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
    expect(await location.getFix()).toEqual(FIX);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test('is null when the system fails', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
    expect(await location.getFix()).toBeNull();
  });

  test('is null when the system never answers', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const fix = location.getFix();
    await jest.runAllTimersAsync();
    expect(await fix).toBeNull();
  });
});

describe('a watch', () => {
  test('reports fixes', () => {
    const onFix = jest.fn();
    Location.watchPositionAsync.mockImplementation(async (_options, report) => report(POSITION));
    location.watchFixes({ onFix, onError: jest.fn() });
    expect(onFix).toHaveBeenCalledWith(FIX);
  });

  test('can be stopped before it has started', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(subscription);
    await location.watchFixes({ onFix: jest.fn(), onError: jest.fn() })();
    expect(subscription.remove).toHaveBeenCalled();
  });

  test('reports a refusal as an error', async () => {
    const onError = jest.fn();
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    await location.watchFixes({ onFix: jest.fn(), onError })();
    expect(onError).toHaveBeenCalled();
  });
});

describe('geofences', () => {
  const regionsByTaskName = new Map();

  beforeEach(() => {
    regionsByTaskName.clear();
    Location.startGeofencingAsync.mockImplementation(async (taskName, regions) => {
      if (regions.length === 0) throw new Error('Regions array cannot be empty.');
      regionsByTaskName.set(taskName, regions);
    });
    TaskManager.isTaskRegisteredAsync.mockImplementation(async (name) =>
      regionsByTaskName.has(name),
    );
    TaskManager.unregisterTaskAsync.mockImplementation(async (name) => {
      if (!regionsByTaskName.delete(name)) throw new Error(`Task '${name}' not found.`);
    });
  });

  test('are registered with the task that is defined', async () => {
    defineGeofenceTask(jest.fn());
    await location.setGeofences([GEOFENCE]);
    const [[taskName]] = TaskManager.defineTask.mock.calls;
    expect(regionsByTaskName.get(taskName)).toEqual([
      { identifier: 'shop', latitude: 52.5, longitude: 13.4, radius: 150 },
    ]);
  });

  test('are cleared by an empty list, also when none are registered', async () => {
    await location.setGeofences([GEOFENCE]);
    await location.setGeofences([]);
    await location.setGeofences([]);
    expect(regionsByTaskName.size).toBe(0);
  });

  test.each([
    [
      { type: 'enter', placeId: 'shop' },
      { data: { eventType: 1, region: { identifier: 'shop' } } },
    ],
    [{ type: 'exit', placeId: 'shop' }, { data: { eventType: 2, region: { identifier: 'shop' } } }],
    [{ type: 'error' }, { data: null, error: { message: 'Geofencing not available.' } }],
  ])('report %j', async (expectedEvent, taskBody) => {
    const onEvent = jest.fn();
    defineGeofenceTask(onEvent);
    const [[, runTask]] = TaskManager.defineTask.mock.calls;
    await runTask(taskBody);
    expect(onEvent).toHaveBeenCalledWith(expectedEvent);
  });
});
