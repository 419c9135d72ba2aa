import { MenuSheet } from '../../ui/MenuSheet';
import { useTaskActions } from './useTaskActions';

export function TaskMenuSheet({ task, onAddTask, onClose }) {
  const actions = useTaskActions(task, onAddTask);
  return <MenuSheet title={task.title} items={actions} onClose={onClose} />;
}
