import { useSelector } from 'react-redux';

import { selectLastSyncedAt, selectSyncStatus } from '../../store/selectors/accountSelectors';
import { LoadingState } from '../../ui/LoadingState';

/** Wraps an empty state, which would mislead while the account's first pull is still running. */
export function FirstSyncGate({ children }) {
  const isLoading = useSelector(
    (state) => selectLastSyncedAt(state) === null && selectSyncStatus(state) === 'syncing',
  );
  return isLoading ? <LoadingState message="Fetching your plans…" /> : children;
}
