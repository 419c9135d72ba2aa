import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FolderIcon } from '../../ui/icons';
import { StackHeader } from '../../ui/StackHeader';
import { FirstSyncGate } from '../common/FirstSyncGate';

export function DeletedProject({ onBack }) {
  return (
    <>
      <StackHeader onBack={onBack} />
      <FirstSyncGate>
        <EmptyState
          icon={FolderIcon}
          title="This project was deleted"
          message="Its tasks were deleted with it."
        >
          <Button label="Go back" onPress={onBack} />
        </EmptyState>
      </FirstSyncGate>
    </>
  );
}
