import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { synchronize } from '../../store/actions/appActions';
import { selectSyncStatus } from '../../store/selectors/accountSelectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CloudOffIcon, TrashIcon } from '../../ui/icons';
import { useColors } from '../../ui/useTheme';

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
  const colors = useColors();
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const [isSearching, setIsSearching] = useState(true);
  const isUnreachable = syncStatus === 'offline' || syncStatus === 'retrying';

  useEffect(() => {
    dispatch(synchronize()).then(() => setIsSearching(false));
  }, [dispatch]);

  if (isSearching && !isUnreachable) {
    return (
      <ActivityIndicator
        aria-label="Looking for the task"
        size="large"
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return (
    <EmptyState {...(isUnreachable ? UNREACHABLE_STATE : DELETED_STATE)}>
      <Button label="Go back" onPress={onBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
