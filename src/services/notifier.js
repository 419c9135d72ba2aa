import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SNOOZE_MINUTES } from '../domain/reminders';

/** @import { Reminder } from '../domain/reminders' */

const CHANNEL_ID = 'reminders';
const COMPLETABLE_CATEGORY_ID = 'reminder';
const BLOCKED_CATEGORY_ID = 'blockedReminder';
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

// iOS truncates the date to whole seconds, and throws when the result is not in the future.
const MINIMUM_DELAY = 2000;

// An action that stays in the background never reaches a terminated app.
const ACTION_OPTIONS = { opensAppToForeground: true };
const COMPLETE_ACTION = { identifier: 'complete', buttonTitle: 'Done', options: ACTION_OPTIONS };
const SNOOZE_ACTION = {
  identifier: 'snooze',
  buttonTitle: `Snooze ${SNOOZE_MINUTES} min`,
  options: ACTION_OPTIONS,
};

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerChannelAndCategories() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Tasks that are due soon',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(COMPLETABLE_CATEGORY_ID, [
    COMPLETE_ACTION,
    SNOOZE_ACTION,
  ]);
  await Notifications.setNotificationCategoryAsync(BLOCKED_CATEGORY_ID, [SNOOZE_ACTION]);
}

/** @returns {Reminder} */
function readReminder({ identifier, content: { title, body, data } }) {
  return { ...data, id: identifier, title, body };
}

/** @returns {Promise<'granted'|'denied'|'undetermined'>} */
async function readPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before its first prompt, so only `canAskAgain` tells them apart.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function listPending() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(readReminder);
}

async function listDelivered() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  // Android also lists the summary that it adds to a group of notifications.
  return notifications.map(({ request }) => readReminder(request)).filter(({ taskId }) => taskId);
}

/** Cancels the task's pending reminders, except those in `retainedIds`. */
async function cancel(taskId, retainedIds = []) {
  for (const reminder of await listPending()) {
    if (reminder.taskId === taskId && !retainedIds.includes(reminder.id)) {
      await Notifications.cancelScheduledNotificationAsync(reminder.id);
    }
  }
}

export function createNotifier() {
  const isAndroid = Platform.OS === 'android';
  let isRegistered = false;
  let areAlarmsSet = !isAndroid;
  let handledResponseKey = null;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function ensureRegistered() {
    if (isRegistered) return;
    await registerChannelAndCategories();
    isRegistered = true;
  }

  /**
   * Replaces a pending reminder that has the same id, and resolves to that id.
   * @param {Omit<Reminder, 'taskId'|'at'>} details
   */
  async function schedule(taskId, at, { id, dueAt, title, body, canComplete }) {
    await ensureRegistered();
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        categoryIdentifier: canComplete ? COMPLETABLE_CATEGORY_ID : BLOCKED_CATEGORY_ID,
        data: { taskId, at, dueAt, canComplete },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at, Date.now() + MINIMUM_DELAY),
        channelId: CHANNEL_ID,
      },
    });
  }

  /**
   * Android drops the alarms of an app that is force-stopped or loses the exact alarm permission,
   * while the library still lists them. So they are set again, once in each process.
   */
  async function restoreAlarms() {
    if (areAlarmsSet) return;
    for (const reminder of await listPending()) {
      if (reminder.at > Date.now()) await schedule(reminder.taskId, reminder.at, reminder);
    }
    areAlarmsSet = true;
  }

  /** Resolves when the user returns. */
  async function openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    });
    // An alarm keeps the precision that it was set with.
    areAlarmsSet = false;
  }

  /** Calls `onResponse` with the response that opened the app, if any, and with each later one. */
  function subscribe(onResponse) {
    function handleResponse({ actionIdentifier, notification }) {
      Notifications.clearLastNotificationResponse();
      const reminder = readReminder(notification.request);
      // At launch, one response can arrive both as the last response and as an event.
      const responseKey = `${reminder.id}/${actionIdentifier}`;
      if (!reminder.taskId || responseKey === handledResponseKey) return;
      handledResponseKey = responseKey;

      const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
      // Android leaves the notification in place after one of its buttons is pressed.
      if (!isTap) Notifications.dismissNotificationAsync(reminder.id);
      onResponse({ action: isTap ? 'open' : actionIdentifier, reminder });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  }

  return {
    permission: readPermission,
    async requestPermission() {
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    hasExactAlarmSetting: isAndroid && Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL,
    openExactAlarmSettings,
    restoreAlarms,
    schedule,
    cancel,
    listPending,
    listDelivered,
    dismiss: Notifications.dismissNotificationAsync,
    subscribe,
  };
}
