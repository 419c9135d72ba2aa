import { EmptyState } from '../../ui/EmptyState';
import { PlusIcon } from '../../ui/icons';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { WriteButton } from '../common/WriteButton';

export function EmptyProject({ onAddTask }) {
  return (
    <FirstSyncGate>
      <EmptyState
        title="What comes first?"
        message="Add the steps, or paste a list. Link them, and Thenly shows what you can do now."
      >
        <WriteButton label="Add a task" icon={PlusIcon} onPress={() => onAddTask({})} />
      </EmptyState>
    </FirstSyncGate>
  );
}
