import { handleReminderResponse, refreshNotificationPermission } from '../actions/reminderActions';
import { selectIsForeground } from '../slices/environmentSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { whenChanged } from './whenChanged';

function selectIsInUse(state) {
  return selectAccountId(state) !== null && selectIsForeground(state);
}

/** Handles taps on reminders, which all open the app, and re-reads the permission on each return. */
export function startReminderListener(startListening) {
  let unsubscribe = null;

  startListening({
    predicate: whenChanged(selectIsInUse),
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      unsubscribe?.();
      unsubscribe = null;
      if (!selectIsInUse(getState())) return undefined;

      unsubscribe = services.notifier.subscribe((response) =>
        dispatch(handleReminderResponse(response)),
      );
      return dispatch(refreshNotificationPermission());
    },
  });
}
