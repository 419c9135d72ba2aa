import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { describeTaskState } from '../../domain/stateLabels';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useDateContext } from '../../hooks/useDateContext';
import { reopenTask } from '../../store/actions/completionActions';
import {
  ArrowLeftToLineIcon,
  ArrowRightToLineIcon,
  CheckIcon,
  ChevronRightIcon,
  LinkIcon,
  RotateCcwIcon,
} from '../../ui/icons';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useTheme';
import { DueChip } from '../common/DueChip';
import { TaskStateIcon } from '../common/TaskStateIcon';
import { CanvasSheet } from './CanvasSheet';
import { SheetSummary } from './SheetSummary';

export function TaskSheet({ taskView, onAddTask, onLink, onClose, onHeightChange }) {
  const colors = useColors();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestCompletion = useCompleteTask();
  const { now, formats } = useDateContext();
  const { task, state } = taskView;
  const description = describeTaskState(taskView, now, formats);

  async function handleComplete() {
    if (await requestCompletion(taskView)) onClose();
  }

  function openDetails() {
    onClose();
    navigation.navigate('TaskDetail', { taskId: task.id });
  }

  const actions = [
    {
      label: 'Add before',
      icon: ArrowLeftToLineIcon,
      onPress: () => onAddTask({ dependentId: task.id }),
    },
    {
      label: 'Add after',
      icon: ArrowRightToLineIcon,
      onPress: () => onAddTask({ prerequisiteId: task.id }),
    },
    { label: 'Link', icon: LinkIcon, onPress: onLink },
    state === 'done'
      ? { label: 'Reopen', icon: RotateCcwIcon, onPress: () => dispatch(reopenTask(task.id)) }
      : { label: 'Done', icon: CheckIcon, onPress: handleComplete },
  ];

  return (
    <CanvasSheet actions={actions} onHeightChange={onHeightChange} onClose={onClose}>
      <Touchable
        aria-label={`Details of ${task.title}. ${description}`}
        onPress={openDetails}
        style={styles.details}
      >
        <SheetSummary
          title={task.title}
          icon={<TaskStateIcon state={state} size={14} />}
          description={description}
        />
        {task.dueAt !== null && state !== 'done' && <DueChip dueAt={task.dueAt} />}
        <ChevronRightIcon size={20} color={colors.edge} />
      </Touchable>
    </CanvasSheet>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
