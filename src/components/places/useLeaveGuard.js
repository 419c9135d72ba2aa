import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

/**
 * Asks before the close button or Android's back button discards unsaved changes. Returns a function
 * that leaves the screen without the question.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const requestDiscard = useDiscardConfirmation();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    const canLeave =
      isFinishedRef.current || (await requestDiscard({ title: 'Discard your changes?' }));
    if (canLeave) navigation.dispatch(action);
  });

  return function leaveScreen() {
    isFinishedRef.current = true;
    navigation.goBack();
  };
}
