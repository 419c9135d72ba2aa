import { areRemindersEqual, groupIdsByTask } from '../../domain/reminders';
import { refreshNotificationPermission } from '../actions/reminderActions';
import { updateDeviceState } from '../actions/storageActions';
import {
  selectIsReminderCurrent,
  selectPlannedReminders,
  selectReminderSnoozes,
} from '../selectors/reminderSelectors';
import { selectDeviceState } from '../slices/deviceSlice';

async function cancelUnexpected(notifier, pendingReminders, expectedIdsByTaskId) {
  const taskIds = pendingReminders
    .filter(({ taskId, id }) => !expectedIdsByTaskId[taskId]?.includes(id))
    .map(({ taskId }) => taskId);
  for (const taskId of new Set(taskIds)) await notifier.cancel(taskId, expectedIdsByTaskId[taskId]);
}

async function scheduleMissing(notifier, pendingReminders, plannedReminders) {
  const pendingById = new Map(pendingReminders.map((reminder) => [reminder.id, reminder]));
  for (const reminder of plannedReminders) {
    const pendingReminder = pendingById.get(reminder.id);
    if (pendingReminder !== undefined && areRemindersEqual(pendingReminder, reminder)) continue;
    await notifier.schedule(reminder.taskId, reminder.at, reminder);
  }
}

/** Compares with the system's own list, which a restored backup or an interrupted run can change. */
function updatePendingReminders() {
  return async (dispatch, getState, { services: { notifier, clock } }) => {
    const pendingReminders = await notifier.listPending();
    const state = getState();
    const now = clock.now();
    const plannedReminders = selectPlannedReminders(state, now);
    // Android delivers an inexact alarm late, so a reminder whose time has passed can still arrive.
    const lateReminders = pendingReminders.filter(
      (reminder) => reminder.at <= now && selectIsReminderCurrent(state, reminder),
    );
    const scheduledNotificationIds = groupIdsByTask([...lateReminders, ...plannedReminders]);

    // Cancelling comes first, so that the system's limit is never exceeded.
    await cancelUnexpected(notifier, pendingReminders, scheduledNotificationIds);
    await scheduleMissing(notifier, pendingReminders, plannedReminders);

    const storedIds = selectDeviceState(getState()).scheduledNotificationIds;
    if (JSON.stringify(storedIds) !== JSON.stringify(scheduledNotificationIds)) {
      dispatch(updateDeviceState({ scheduledNotificationIds }));
    }
  };
}

function dismissOutdatedReminders() {
  return async (_dispatch, getState, { services: { notifier } }) => {
    for (const reminder of await notifier.listDelivered()) {
      if (!selectIsReminderCurrent(getState(), reminder)) await notifier.dismiss(reminder.id);
    }
  };
}

function removeEndedSnoozes() {
  return (dispatch, getState, { services: { clock } }) => {
    const snoozes = selectReminderSnoozes(getState());
    const reminderSnoozes = snoozes.filter(
      (snooze) => snooze.at > clock.now() && selectIsReminderCurrent(getState(), snooze),
    );
    if (reminderSnoozes.length < snoozes.length) dispatch(updateDeviceState({ reminderSnoozes }));
  };
}

/** Signed out, the state holds no task, so every reminder and snooze is removed. */
export function reconcileReminders() {
  return async (dispatch, _getState, { services: { notifier } }) => {
    await dispatch(refreshNotificationPermission());
    await dispatch(updatePendingReminders());
    await dispatch(dismissOutdatedReminders());
    dispatch(removeEndedSnoozes());
    await notifier.restoreAlarms();
  };
}
