import { shallowEqual } from 'react-redux';

import { createReminderPlanner, isOccurrenceOpen } from '../../domain/reminders';
import { selectDeviceState } from '../slices/deviceSlice';
import { selectDateFormats } from '../slices/environmentSlice';
import { selectNotificationPermission } from '../slices/reminderSlice';
import { createSelector } from './createSelector';
import { selectTask, selectUser } from './recordSelectors';
import { selectDatedViews } from './viewSelectors';

export function selectReminderLeadMinutes(state) {
  return selectUser(state)?.reminderLeadMinutes ?? 0;
}

/** Whether the occurrence that a reminder or snooze is for is still to be done. */
export function selectIsReminderCurrent(state, { taskId, dueAt }) {
  return isOccurrenceOpen(selectTask(state, taskId), dueAt);
}

export function selectReminderSnoozes(state) {
  return selectDeviceState(state).reminderSnoozes;
}

const selectCurrentSnoozes = createSelector(
  [(state) => state],
  (state) =>
    selectReminderSnoozes(state).filter((snooze) => selectIsReminderCurrent(state, snooze)),
  {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
    devModeChecks: { identityFunctionCheck: 'never' },
  },
);

// The last input is the time zone's offset, which moves future occurrences and changes the texts.
const selectReminderPlanner = createSelector(
  [
    selectDatedViews,
    selectCurrentSnoozes,
    selectReminderLeadMinutes,
    selectDateFormats,
    (_state, timeZoneOffset) => timeZoneOffset,
  ],
  (datedViews, currentSnoozes, leadMinutes, formats) => {
    const snoozes = currentSnoozes.map(({ taskId, dueAt, at }) => ({
      view: datedViews.find(({ task }) => task.id === taskId),
      dueAt,
      at,
    }));
    return createReminderPlanner({ datedViews, snoozes, leadMinutes, formats });
  },
);

/** The reminders that should be scheduled at the time `now`. */
export function selectPlannedReminders(state, now) {
  // iOS refuses to schedule a notification without the permission.
  if (selectNotificationPermission(state) !== 'granted') return [];
  return selectReminderPlanner(state, new Date(now).getTimezoneOffset())(now);
}

/** Due dates that were synced from another device need a permission that was never requested. */
export function selectAreRemindersBlocked(state) {
  const permission = selectNotificationPermission(state);
  if (permission === 'undetermined') return selectDatedViews(state).length > 0;
  return permission === 'denied';
}
