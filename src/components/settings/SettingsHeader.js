import { useSelector } from 'react-redux';

import { useDateContext } from '../../hooks/useDateContext';
import {
  selectLastSyncedAt,
  selectQueuedEditCount,
  selectSyncStatus,
} from '../../store/selectors/accountSelectors';
import { selectUser } from '../../store/selectors/recordSelectors';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { formatSyncLabel } from './syncLabel';

const NO_BREAK_SPACE = '\u00A0';

export function SettingsHeader() {
  const email = useSelector((state) => selectUser(state)?.email);
  const syncLabel = formatSyncLabel({
    syncStatus: useSelector(selectSyncStatus),
    queuedEditCount: useSelector(selectQueuedEditCount),
    lastSyncedAt: useSelector(selectLastSyncedAt),
    ...useDateContext(),
  });
  // After a long address, the label moves to the second line as a whole.
  const subtitle = `${email} · ${syncLabel.replaceAll(' ', NO_BREAK_SPACE)}`;
  return <ScreenHeader title="Settings" subtitle={subtitle} />;
}
