import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatDate } from '../../domain/dateLabels';
import { formatCount } from '../../domain/text';
import { useDateContext } from '../../hooks/useDateContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { exportBackup, importBackup, pickBackup } from '../../store/actions/backupActions';
import { Divider } from '../../ui/Card';
import { DownloadIcon, UploadIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useTheme';

function describeImport({ projects, exportedAt }, now, formats) {
  const countAll = (listName) =>
    projects.reduce((sum, project) => sum + project[listName].length, 0);
  const content = `${formatCount(countAll('tasks'), 'task')} and ${formatCount(countAll('dependencies'), 'link')}`;
  return {
    title: `Import ${formatCount(projects.length, 'project')}?`,
    message: `This backup of ${formatDate(exportedAt, now, formats)} holds ${content}. They are added as new projects, and nothing that you have now is changed.`,
    confirmLabel: 'Import',
  };
}

/** A row that shows progress, and ignores presses, until `onPress` has resolved. */
function ProgressRow({ onPress, ...rowProps }) {
  const colors = useColors();
  const [isRunning, setIsRunning] = useState(false);

  async function handlePress() {
    if (isRunning) return;
    setIsRunning(true);
    await onPress();
    setIsRunning(false);
  }

  return (
    <ListRow
      {...rowProps}
      aria-busy={isRunning}
      hasChevron={!isRunning}
      trailing={isRunning && <ActivityIndicator color={colors.primary} />}
      onPress={handlePress}
    />
  );
}

export function BackupRows() {
  const dispatch = useDispatch();
  const { now, formats } = useDateContext();
  const { requestConfirmation } = useDialogs();
  const { isReadOnly, guardWrite } = useWriteGuard();

  async function pickAndImport() {
    const backup = await dispatch(pickBackup());
    if (backup && (await requestConfirmation(describeImport(backup, now, formats)))) {
      dispatch(importBackup(backup));
    }
  }

  return (
    <>
      <ProgressRow
        icon={DownloadIcon}
        label="Export my data"
        onPress={() => dispatch(exportBackup())}
      />
      <Divider />
      <ProgressRow
        icon={UploadIcon}
        label="Import a backup"
        isLocked={isReadOnly}
        onPress={guardWrite(pickAndImport)}
      />
    </>
  );
}
