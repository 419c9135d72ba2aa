import { useWriteGuard } from '../../hooks/useWriteGuard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PlusIcon } from '../../ui/icons';
import { FirstSyncGate } from '../common/FirstSyncGate';

export function EmptyProject({ onAddTask }) {
  const { isReadOnly, guardWrite } = useWriteGuard();
  return (
    <FirstSyncGate>
      <EmptyState
        title="What comes first?"
        message="Add the steps, or paste a list. Link them, and Thenly shows what you can do now."
      >
        <Button
          label="Add task"
          icon={PlusIcon}
          isLocked={isReadOnly}
          onPress={guardWrite(() => onAddTask({}))}
        />
      </EmptyState>
    </FirstSyncGate>
  );
}
