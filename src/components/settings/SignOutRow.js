import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useDialogs } from '../../hooks/useDialogs';
import { synchronize } from '../../store/actions/appActions';
import { signOut } from '../../store/actions/sessionActions';
import { selectIsReadOnly, selectQueuedEditCount } from '../../store/selectors/accountSelectors';
import { noticeClosed, selectNotice } from '../../store/slices/noticeSlice';
import { selectAccountId } from '../../store/slices/sessionSlice';
import { LogOutIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useTheme';

function createSignOutDialog(state) {
  const editCount = selectQueuedEditCount(state);
  if (editCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your plans are saved in your account. They leave this phone until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  const remedy = selectIsReadOnly(state) ? 'unlock the full version' : 'let Thenly reconnect';
  return {
    title: `${formatCount(editCount, 'change has', 'changes have')} not synced`,
    message: `Signing out now loses what is only on this phone. To keep it, stay signed in and ${remedy}.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function SignOutRow() {
  const dispatch = useDispatch();
  const { getState } = useStore();
  const colors = useColors();
  const { requestConfirmation } = useDialogs();
  const [isSyncing, setIsSyncing] = useState(false);

  async function sendQueuedEdits() {
    // A delete is held back while its Undo is showing.
    dispatch(noticeClosed(selectNotice(getState())?.id));
    setIsSyncing(true);
    await dispatch(synchronize());
    setIsSyncing(false);
  }

  async function handleSignOut() {
    if (selectQueuedEditCount(getState()) > 0) await sendQueuedEdits();
    const hasSessionEnded = selectAccountId(getState()) === null;
    if (hasSessionEnded) return;
    if (await requestConfirmation(createSignOutDialog(getState()))) dispatch(signOut());
  }

  return (
    <ListRow
      icon={LogOutIcon}
      label="Sign out"
      value={isSyncing ? 'Syncing…' : undefined}
      trailing={isSyncing && <ActivityIndicator color={colors.primary} />}
      aria-busy={isSyncing}
      disabled={isSyncing}
      onPress={handleSignOut}
    />
  );
}
