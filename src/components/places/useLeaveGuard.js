import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../../hooks/useDialogs';

/**
 * Asks before the close button or Android's back button discards unsaved changes. Returns a function
 * that leaves the screen without the question.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    const canLeave =
      isFinishedRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });

  return function leaveScreen() {
    isFinishedRef.current = true;
    navigation.goBack();
  };
}
