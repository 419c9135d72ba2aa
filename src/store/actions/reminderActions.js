import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { formatTime } from '../../domain/dateLabels';
import { SNOOZE_MINUTES } from '../../domain/reminders';
import { selectIsReminderCurrent, selectReminderSnoozes } from '../selectors/reminderSelectors';
import { selectTaskView } from '../selectors/viewSelectors';
import { selectDeviceState } from '../slices/deviceSlice';
import { selectDateFormats } from '../slices/environmentSlice';
import { taskDetailRequested } from '../slices/navigationSlice';
import { noticeShown } from '../slices/noticeSlice';
import { notificationPermissionRead, selectNotificationPermission } from '../slices/reminderSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { reconcileDevice } from './appActions';
import { completeTask } from './completionActions';
import { updateDeviceState } from './storageActions';
import { updateRecord } from './writeActions';

export function setReminderLeadMinutes(reminderLeadMinutes) {
  return (dispatch, getState) =>
    dispatch(updateRecord('user', selectAccountId(getState()), { reminderLeadMinutes }));
}

export function refreshNotificationPermission() {
  return async (dispatch, _getState, { services }) => {
    dispatch(notificationPermissionRead(await services.notifier.permission()));
  };
}

/** Resolves to true at most once on a device: when the permission should be offered now. */
export function claimNotificationOffer() {
  return async (dispatch, getState) => {
    await dispatch(refreshNotificationPermission());
    const isUndetermined = selectNotificationPermission(getState()) === 'undetermined';
    if (!isUndetermined || selectDeviceState(getState()).hasOfferedNotifications) return false;
    dispatch(updateDeviceState({ hasOfferedNotifications: true }));
    return true;
  };
}

/** Shows the system prompt while the system still allows one, and its settings after that. */
export function changeNotificationPermission() {
  return async (dispatch, getState, { services }) => {
    if (selectNotificationPermission(getState()) !== 'undetermined') {
      await services.links.openSettings();
      return;
    }
    dispatch(updateDeviceState({ hasOfferedNotifications: true }));
    await services.notifier.requestPermission();
    await dispatch(refreshNotificationPermission());
    await dispatch(reconcileDevice());
  };
}

export function openExactAlarmSettings() {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.openExactAlarmSettings();
    await dispatch(reconcileDevice());
  };
}

function snoozeReminder({ taskId, dueAt }) {
  return (dispatch, getState, { services }) => {
    const at = startOfMinute(addMinutes(services.clock.now(), SNOOZE_MINUTES)).getTime();
    const otherSnoozes = selectReminderSnoozes(getState()).filter(
      (snooze) => snooze.taskId !== taskId,
    );
    dispatch(updateDeviceState({ reminderSnoozes: [...otherSnoozes, { taskId, dueAt, at }] }));

    const time = formatTime(at, selectDateFormats(getState()));
    dispatch(noticeShown({ kind: 'info', message: `Snoozed until ${time}.`, emphasis: time }));
    dispatch(reconcileDevice());
  };
}

function completeReminder({ taskId }) {
  return (dispatch, getState) => {
    // Task Detail asks for the confirmation that a blocked task needs.
    const isBlocked = selectTaskView(getState(), taskId).state === 'blocked';
    dispatch(isBlocked ? taskDetailRequested(taskId) : completeTask(taskId));
  };
}

/**
 * @param {object} response
 * @param {'open'|'complete'|'snooze'} response.action
 * @param {import('../../domain/reminders').Reminder} response.reminder
 */
export function handleReminderResponse({ action, reminder }) {
  return (dispatch, getState) => {
    if (action === 'open') {
      dispatch(taskDetailRequested(reminder.taskId));
    } else if (selectIsReminderCurrent(getState(), reminder)) {
      dispatch(action === 'complete' ? completeReminder(reminder) : snoozeReminder(reminder));
    } else {
      dispatch(taskDetailRequested(reminder.taskId));
      dispatch(
        noticeShown({ kind: 'info', message: 'That reminder was out of date. Nothing changed.' }),
      );
    }
  };
}
