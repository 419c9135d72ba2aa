import { useDispatch } from 'react-redux';

import { deleteDependency } from '../../store/actions/dependencyActions';
import { BetweenHorizontalStartIcon, LinkIcon, UnlinkIcon } from '../../ui/icons';
import { useColors } from '../../ui/useTheme';
import { CanvasSheet } from './CanvasSheet';
import { SheetSummary } from './SheetSummary';

export function DependencySheet({ dependency, graph, onAddTask, onClose, onHeightChange }) {
  const colors = useColors();
  const dispatch = useDispatch();
  const { id, fromTaskId, toTaskId } = dependency;

  function handleDelete() {
    onClose();
    dispatch(deleteDependency(id));
  }

  const actions = [
    {
      label: 'Insert a task',
      icon: BetweenHorizontalStartIcon,
      onPress: () => onAddTask({ prerequisiteId: fromTaskId, dependentId: toTaskId }),
    },
    { label: 'Delete link', icon: UnlinkIcon, isDestructive: true, onPress: handleDelete },
  ];

  return (
    <CanvasSheet actions={actions} onHeightChange={onHeightChange} onClose={onClose}>
      <SheetSummary
        title={graph.tasksById.get(toTaskId).title}
        icon={<LinkIcon size={14} color={colors.edge} />}
        description={`Depends on ${graph.tasksById.get(fromTaskId).title}`}
      />
    </CanvasSheet>
  );
}
