import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { reopenTask } from '../../store/actions/completionActions';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { DueChip } from './DueChip';
import { TaskStateIcon } from './TaskStateIcon';
import { TaskSummary } from './TaskSummary';

function StateButton({ view, onComplete }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const completeTaskView = useCompleteTask();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const { task, state } = view;
  const isDone = state === 'done';

  function toggleCompletion() {
    if (isDone) dispatch(reopenTask(task.id));
    else (onComplete ?? completeTaskView)(view);
  }

  return (
    <Touchable
      aria-label={`${isDone ? 'Reopen' : 'Complete'} ${task.title}`}
      isLocked={isReadOnly}
      onPress={guardWrite(toggleCompletion)}
      style={styles.leading}
    >
      <TaskStateIcon state={state} />
    </Touchable>
  );
}

/**
 * A task in a list. Its icon completes or reopens it, and the rest opens Task Detail.
 * @param {object} props
 * @param {import('../../domain/taskViews').TaskView} props.view
 * @param {{ label: string, suffix?: string, icon?: Function, color?: string }[]} props.details The
 *   caption. The task's colour dot stands before the first entry. A `suffix` is never truncated.
 * @param {import('react').ReactNode} [props.leading] Replaces the state button.
 * @param {import('react').ReactNode} [props.trailing] Replaces the due chip.
 * @param {(view: object) => void} [props.onComplete] Replaces the default completion.
 */
export function TaskRow({
  view,
  title = view.task.title,
  details,
  leading,
  trailing,
  isMuted = view.state === 'done',
  onComplete,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { task, state, color } = view;
  const hasDueChip = task.dueAt !== null && state !== 'done';

  return (
    <View style={[styles.row, style]}>
      {leading ? (
        <View style={styles.leading}>{leading}</View>
      ) : (
        <StateButton view={view} onComplete={onComplete} />
      )}
      <Touchable
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.body}
        {...touchableProps}
      >
        <TaskSummary
          title={title}
          details={details}
          color={color}
          chip={trailing ?? (hasDueChip && <DueChip dueAt={task.dueAt} />)}
          isMuted={isMuted}
          isDone={state === 'done'}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  leading: { width: 52, paddingLeft: 4, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, minHeight: 62, paddingVertical: 10, paddingRight: 16, justifyContent: 'center' },
}));
