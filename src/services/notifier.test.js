import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.thenly' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-notifications', () => ({ __esModule: true }));

const TAP = 'expo.modules.notifications.actions.DEFAULT';
const IN_ONE_HOUR = Date.now() + 3_600_000;

/** Fills the mocked module with the library's behaviour, and returns the system's state. */
function mockSystem() {
  const system = {
    pending: new Map(),
    presented: new Map(),
    alarmIds: new Set(),
    categories: new Map(),
    channelIds: new Set(),
    listeners: new Set(),
    lastResponse: null,
    respond(identifier, actionIdentifier) {
      const request = system.pending.get(identifier);
      system.presented.set(identifier, request);
      const response = { actionIdentifier, notification: { request } };
      system.lastResponse = response;
      system.listeners.forEach((listener) => listener(response));
    },
  };
  Object.assign(Notifications, {
    DEFAULT_ACTION_IDENTIFIER: TAP,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (handler) => Object.assign(system, handler),
    setNotificationChannelAsync: async (id) => system.channelIds.add(id),
    setNotificationCategoryAsync: async (id, actions) => system.categories.set(id, actions),
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.hadChannelAtPrompt = system.channelIds.size > 0;
    },
    async scheduleNotificationAsync(request) {
      const isPast = Math.floor(request.trigger.date / 1000) * 1000 <= Date.now();
      if (isPast) throw new Error('time interval must be greater than 0');
      system.pending.set(request.identifier, JSON.parse(JSON.stringify(request)));
      system.alarmIds.add(request.identifier);
      return request.identifier;
    },
    cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    getPresentedNotificationsAsync: async () =>
      [...system.presented.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => system.presented.delete(id),
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => Object.assign(system, { lastResponse: null }),
    addNotificationResponseReceivedListener(listener) {
      system.listeners.add(listener);
      return { remove: () => system.listeners.delete(listener) };
    },
  });
  return system;
}

function createReminder(id, overrides) {
  const dueAt = '2027-01-11T16:30:00.000Z';
  const texts = { title: 'Paint', body: 'Due now · Kitchen' };
  return { id, taskId: 'paint', at: IN_ONE_HOUR, dueAt, ...texts, canComplete: true, ...overrides };
}

async function createNotifierWith(...reminders) {
  const system = mockSystem();
  const notifier = createNotifier();
  for (const reminder of reminders) await notifier.schedule(reminder.taskId, reminder.at, reminder);
  return { system, notifier };
}

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  test('a reminder is listed as it was scheduled', async () => {
    const { notifier } = await createNotifierWith(createReminder('first'));
    expect(await notifier.listPending()).toEqual([createReminder('first')]);
  });

  test('a time that has just passed is still delivered', async () => {
    const { system } = await createNotifierWith(createReminder('first', { at: Date.now() - 1 }));
    expect(system.pending.size).toBe(1);
  });

  test.each([
    [true, ['Done', 'Snooze 15 min']],
    [false, ['Snooze 15 min']],
  ])('with canComplete %s, the buttons are %j', async (canComplete, expectedTitles) => {
    const { system } = await createNotifierWith(createReminder('first', { canComplete }));
    const actions = system.categories.get(system.pending.get('first').content.categoryIdentifier);
    expect(actions.map(({ buttonTitle }) => buttonTitle)).toEqual(expectedTitles);
  });

  test("cancelling leaves retained reminders and other tasks' reminders", async () => {
    const { system, notifier } = await createNotifierWith(
      createReminder('first'),
      createReminder('retained'),
      createReminder('other', { taskId: 'sand' }),
    );
    await notifier.cancel('paint', ['retained']);
    expect([...system.pending.keys()]).toEqual(['retained', 'other']);
  });

  test('a reminder shows while the app is open', async () => {
    const { system } = await createNotifierWith();
    expect(await system.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('a group summary is not listed as a delivered reminder', async () => {
    const { system, notifier } = await createNotifierWith();
    system.presented.set('summary', { identifier: 'summary', content: { data: {} } });
    expect(await notifier.listDelivered()).toEqual([]);
  });
});

describe('the permission', () => {
  test.each([
    ['iOS before its prompt', 'undetermined', false, true, 'undetermined'],
    ['Android 13 before its prompt', 'denied', false, true, 'undetermined'],
    ['a final refusal', 'denied', false, false, 'denied'],
    ['Android with notifications switched off', 'denied', true, true, 'denied'],
    ['a grant', 'granted', true, true, 'granted'],
  ])('is read for %s', async (_name, status, granted, canAskAgain, expectedPermission) => {
    const { system, notifier } = await createNotifierWith();
    system.permission = { status, granted, canAskAgain };
    expect(await notifier.permission()).toBe(expectedPermission);
  });

  test('is requested after the channel exists, which only Android has', async () => {
    const { system, notifier } = await createNotifierWith();
    await notifier.requestPermission();
    expect(system.hadChannelAtPrompt).toBe(Platform.OS === 'android');
  });
});

describe('responses', () => {
  async function subscribeAfter(respond) {
    const { system, notifier } = await createNotifierWith(createReminder('first'));
    const onResponse = jest.fn();
    respond?.(system);
    return { system, notifier, onResponse, unsubscribe: notifier.subscribe(onResponse) };
  }

  test('the tap that launched the app is reported', async () => {
    const { onResponse } = await subscribeAfter((system) => system.respond('first', TAP));
    expect(onResponse.mock.calls).toEqual([
      [{ action: 'open', reminder: createReminder('first') }],
    ]);
  });

  test('a response that also arrives as an event is reported once', async () => {
    const { system, onResponse } = await subscribeAfter(({ respond }) =>
      respond('first', 'snooze'),
    );
    system.respond('first', 'snooze');
    expect(onResponse).toHaveBeenCalledTimes(1);
  });

  test('a handled response is cleared, so that the next launch does not repeat it', async () => {
    const { system } = await subscribeAfter();
    system.respond('first', TAP);
    expect(system.lastResponse).toBeNull();
  });

  test('a button dismisses its notification', async () => {
    const { system } = await subscribeAfter();
    system.respond('first', 'complete');
    expect(system.presented.size).toBe(0);
  });

  test('nothing is reported after unsubscribing', async () => {
    const { system, onResponse, unsubscribe } = await subscribeAfter();
    unsubscribe();
    system.respond('first', TAP);
    expect(onResponse).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  async function createNotifierWithRestoredAlarms() {
    const { system, notifier } = await createNotifierWith(createReminder('first'));
    await notifier.restoreAlarms();
    system.alarmIds.clear();
    return { system, notifier };
  }

  test('a new process sets the alarms that a force stop dropped', async () => {
    const { system } = await createNotifierWithRestoredAlarms();
    await createNotifier().restoreAlarms();
    expect([...system.alarmIds]).toEqual(['first']);
  });

  test('one process restores them only once', async () => {
    const { system, notifier } = await createNotifierWithRestoredAlarms();
    await notifier.restoreAlarms();
    expect(system.alarmIds.size).toBe(0);
  });

  test('alarms are set again after the exact alarm setting', async () => {
    const { system, notifier } = await createNotifierWithRestoredAlarms();
    await notifier.openExactAlarmSettings();
    await notifier.restoreAlarms();
    expect([...system.alarmIds]).toEqual(['first']);
  });

  test("the exact alarm setting opens on the app's own page", async () => {
    const { notifier } = await createNotifierWith();
    await notifier.openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenLastCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.thenly' },
    );
  });

  test.each([
    [30, false],
    [31, true],
  ])('API level %i has the exact alarm setting: %s', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    expect((await createNotifierWith()).notifier.hasExactAlarmSetting).toBe(expected);
  });
});
