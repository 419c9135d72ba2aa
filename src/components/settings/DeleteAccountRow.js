import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { deleteAccount } from '../../store/actions/sessionActions';
import { showError } from '../../store/actions/writeActions';
import { selectUser } from '../../store/selectors/recordSelectors';
import { selectIsOnline } from '../../store/slices/environmentSlice';
import { noticeShown } from '../../store/slices/noticeSlice';
import { isTransientError, SessionEndedError } from '../../sync/errors';
import { TrashIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useTheme';

// The first sheet's button opens under the finger, so a double tap alone must not delete.
const FINAL_DIALOG = {
  title: 'This cannot be undone',
  message: 'To keep a copy of your plans, go back and export your data first.',
  confirmLabel: 'Delete permanently',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

function createDeletionDialog({ email, purchased }) {
  const purchaseNote = purchased ? '\n\nYou can restore your purchase in a new account.' : '';
  return {
    title: 'Delete your account?',
    message: `This deletes ${email} with all of its projects, tasks, tags and places, on every device.${purchaseNote}`,
    confirmLabel: 'Continue',
    isDestructive: true,
  };
}

export function DeleteAccountRow() {
  const dispatch = useDispatch();
  const colors = useColors();
  const { crashReporter } = useServices();
  const { requestConfirmation } = useDialogs();
  const user = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleDelete() {
    if (!isOnline) {
      dispatch(showError('You are offline. Connect to delete your account.'));
      return;
    }
    if (!(await requestConfirmation(createDeletionDialog(user)))) return;
    if (!(await requestConfirmation(FINAL_DIALOG))) return;

    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      dispatch(noticeShown({ kind: 'deleted', message: 'Your account has been deleted' }));
    } catch (error) {
      const isExpected = isTransientError(error) || error instanceof SessionEndedError;
      if (!isExpected) crashReporter.recordError(error);
      dispatch(showError('Your account could not be deleted. Try again in a moment.'));
    }
    setIsDeleting(false);
  }

  return (
    <ListRow
      icon={TrashIcon}
      label="Delete account"
      color="danger"
      trailing={isDeleting && <ActivityIndicator color={colors.danger} />}
      aria-busy={isDeleting}
      disabled={isDeleting}
      onPress={handleDelete}
    />
  );
}
