import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { reopenTask } from '../../store/actions/completionActions';
import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useColors } from '../../ui/useTheme';
import { DueChip } from './DueChip';
import { TaskStateIcon } from './TaskStateIcon';

function Detail({ icon: Icon, label, color = 'textMuted', dotColor, ellipsizeMode }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      {dotColor && <ColorDot color={dotColor} />}
      {Icon && <Icon size={13} color={colors[color]} />}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        ellipsizeMode={ellipsizeMode}
        style={styles.detailLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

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
 * @param {{ label: string, icon?: Function, color?: string }[]} props.details The caption. The
 *   task's colour dot stands before the first entry.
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
        <View style={styles.text}>
          <AppText
            variant={isMuted ? 'label' : 'row'}
            color={isMuted ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={state === 'done' && styles.doneTitle}
          >
            {title}
          </AppText>
          <View style={styles.details}>
            {details.map((detail, index) => (
              <Detail key={index} dotColor={index === 0 ? color : undefined} {...detail} />
            ))}
          </View>
        </View>
        {trailing ?? (hasDueChip && <DueChip dueAt={task.dueAt} />)}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  leading: { width: 52, paddingLeft: 4, alignItems: 'center', justifyContent: 'center' },
  body: {
    flex: 1,
    minHeight: 62,
    paddingVertical: 10,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  detailLabel: { flexShrink: 1 },
}));
