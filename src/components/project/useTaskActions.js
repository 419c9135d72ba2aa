import { useDeleteTask } from '../../hooks/useDeleteTask';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { ArrowLeftToLineIcon, ArrowRightToLineIcon, TrashIcon } from '../../ui/icons';

/** The actions of a List view row, as items of a `MenuSheet`. */
export function useTaskActions(task, onAddTask) {
  const requestTaskDeletion = useDeleteTask();
  const { isReadOnly, guardWrite } = useWriteGuard();
  return [
    {
      icon: ArrowLeftToLineIcon,
      label: 'Add before',
      onPress: () => onAddTask({ dependentId: task.id }),
    },
    {
      icon: ArrowRightToLineIcon,
      label: 'Add after',
      onPress: () => onAddTask({ prerequisiteId: task.id }),
    },
    { icon: TrashIcon, label: 'Delete', color: 'danger', onPress: () => requestTaskDeletion(task) },
  ].map((action) => ({ ...action, isLocked: isReadOnly, onPress: guardWrite(action.onPress) }));
}
