import { useDispatch } from 'react-redux';

import {
  changeNotificationPermission,
  claimNotificationOffer,
} from '../store/actions/reminderActions';
import { useDialogs } from './useDialogs';

/**
 * Returns a function to call after a due date is set. It explains notifications and then shows the
 * system prompt, once on a device. After "Not now", Settings is the place to turn them on.
 */
export function useReminderPermission() {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();

  return async function offerReminders() {
    if (!(await dispatch(claimNotificationOffer()))) return;
    const isAccepted = await requestConfirmation({
      title: 'Want a reminder?',
      message: 'Allow notifications, and Thenly tells you when a task is due soon.',
      confirmLabel: 'Turn on reminders',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await dispatch(changeNotificationPermission());
  };
}
