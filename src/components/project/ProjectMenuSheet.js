import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { duplicateProject } from '../../store/actions/planActions';
import { clearTaskPositions } from '../../store/actions/taskActions';
import { noticeShown } from '../../store/slices/noticeSlice';
import {
  CopyIcon,
  EyeIcon,
  EyeOffIcon,
  FileDownIcon,
  PencilIcon,
  PrinterIcon,
  WandSparklesIcon,
} from '../../ui/icons';
import { MenuSheet } from '../../ui/MenuSheet';
import { VIEW_MODES } from './viewModes';

export function ProjectMenuSheet({
  projectView: { project, graph },
  viewMode,
  isCompletedHidden,
  onChangeViewMode,
  onPrint,
  onExport,
  onToggleCompleted,
  onEdit,
  onClose,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const otherViewMode = viewMode === 'list' ? 'flowchart' : 'list';
  const canTidyUp = viewMode === 'flowchart' && graph.tasks.some((task) => task.position !== null);

  function openDuplicate() {
    const projectId = dispatch(duplicateProject(project.id));
    if (projectId === null) return;
    navigation.replace('Project', { projectId });
    dispatch(noticeShown({ kind: 'success', message: 'Duplicated. This is the copy.' }));
  }

  const viewItems = [
    { ...VIEW_MODES[otherViewMode], onPress: () => onChangeViewMode(otherViewMode) },
    isCompletedHidden
      ? { icon: EyeIcon, label: 'Show completed', onPress: onToggleCompleted }
      : { icon: EyeOffIcon, label: 'Hide completed', onPress: onToggleCompleted },
    { icon: PrinterIcon, label: 'Print', onPress: onPrint },
    { icon: FileDownIcon, label: 'Export PDF', onPress: onExport },
  ];
  const writeItems = [
    canTidyUp && {
      icon: WandSparklesIcon,
      label: 'Tidy up',
      onPress: () => dispatch(clearTaskPositions(project.id)),
    },
    { icon: PencilIcon, label: 'Edit project', onPress: onEdit },
    { icon: CopyIcon, label: 'Duplicate', onPress: openDuplicate },
  ]
    .filter(Boolean)
    .map((item) => ({ ...item, isLocked: isReadOnly, onPress: guardWrite(item.onPress) }));

  const items = graph.tasks.length > 0 ? [...viewItems, ...writeItems] : writeItems;
  return <MenuSheet title={project.name} items={items} onClose={onClose} />;
}
