import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createFakeCrashReporter } from '../../test/fakes/device';
import { defineBackgroundTasks } from './backgroundTasks';
import { defineGeofenceTask } from './location';

jest.mock('./location', () => ({ defineGeofenceTask: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function defineTasks(handlers, widget = {}) {
  const executorsByName = new Map();
  const system = { crashReporter: createFakeCrashReporter() };
  defineTask.mockImplementation((name, executor) => executorsByName.set(name, executor));
  registerTaskAsync.mockImplementation(async (name) => {
    if (!executorsByName.has(name)) throw new Error(`Task '${name}' is not defined.`);
    system.runRefresh = executorsByName.get(name);
  });
  defineBackgroundTasks(handlers, { crashReporter: system.crashReporter, widget });
  return system;
}

test('the registered task runs the refresh and reports success', async () => {
  const onRefresh = jest.fn(async () => {});
  const result = await defineTasks({ onRefresh }).runRefresh();
  expect([onRefresh.mock.calls.length, result]).toEqual([1, BackgroundTaskResult.Success]);
});

test('a failed refresh is reported to the system and to the crash reporter', async () => {
  const error = new Error('The disk is full');
  const { runRefresh, crashReporter } = defineTasks({ onRefresh: () => Promise.reject(error) });
  expect([await runRefresh(), crashReporter.errors]).toEqual([
    BackgroundTaskResult.Failed,
    [error],
  ]);
});

test('a geofence event reaches its handler', async () => {
  const onGeofenceEvent = jest.fn(async () => {});
  defineTasks({ onGeofenceEvent });
  const [onEvent] = defineGeofenceTask.mock.lastCall;
  await onEvent({ type: 'enter', placeId: 'shop' });
  expect(onGeofenceEvent).toHaveBeenCalledWith({ type: 'enter', placeId: 'shop' });
});

test('a widget that the app draws gets the snapshot handler', () => {
  const loadWidgetSnapshot = jest.fn();
  const widget = { defineDrawTask: jest.fn() };
  defineTasks({ loadWidgetSnapshot }, widget);
  expect(widget.defineDrawTask).toHaveBeenCalledWith(loadWidgetSnapshot);
});
