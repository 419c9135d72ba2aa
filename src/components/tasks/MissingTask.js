import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { synchronize } from '../../store/actions/appActions';
import { selectSyncStatus } from '../../store/selectors/accountSelectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CloudOffIcon, TrashIcon } from '../../ui/icons';
import { LoadingState } from '../../ui/LoadingState';

const DELETED_STATE = {
  icon: TrashIcon,
  title: 'This task is no longer here',
  message: 'It was deleted, perhaps on another device.',
};

const UNREACHABLE_STATE = {
  icon: CloudOffIcon,
  title: 'This task is not on this phone',
  message: 'It was deleted, or it will appear here after the next sync.',
};

/** Stands in for a task that this device does not have. Only a sync can tell whether it exists. */
export function MissingTask({ onBack }) {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const [isSearching, setIsSearching] = useState(true);
  const isUnreachable = syncStatus === 'offline' || syncStatus === 'retrying';

  useEffect(() => {
    dispatch(synchronize()).then(() => setIsSearching(false));
  }, [dispatch]);

  if (isSearching && !isUnreachable) return <LoadingState message="Looking for the task…" />;
  return (
    <EmptyState {...(isUnreachable ? UNREACHABLE_STATE : DELETED_STATE)}>
      <Button label="Go back" onPress={onBack} />
    </EmptyState>
  );
}
