import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CircleCheckIcon } from '../../ui/icons';
import { AddButton } from '../common/AddButton';

/** Shows when every task is done and completed tasks are hidden. */
export function FinishedProject({ onShowCompleted, onAddTask }) {
  return (
    <>
      <EmptyState
        icon={CircleCheckIcon}
        title="Every task is done"
        message="Completed tasks are hidden in this project."
      >
        <Button label="Show them" variant="soft" onPress={onShowCompleted} />
      </EmptyState>
      <AddButton label="Add a task" onPress={() => onAddTask({})} />
    </>
  );
}
