import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { formatWeekdayAndDate } from '../../domain/dateLabels';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useDateContext } from '../../hooks/useDateContext';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { reopenTask } from '../../store/actions/completionActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CheckIcon, CircleCheckIcon, RotateCcwIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';
import { LinkSection } from './LinkSection';
import { TaskFieldsCard } from './TaskFieldsCard';
import { TaskTextCard } from './TaskTextCard';

// Leaves room between the caret and the keyboard for the field's error.
const KEYBOARD_CLEARANCE = 56;

function DoneBanner({ completedAt }) {
  const { now, formats } = useDateContext();
  const message = completedAt
    ? `Done on ${formatWeekdayAndDate(completedAt, now, formats)}`
    : 'Done';
  return <Banner icon={CircleCheckIcon} tone="primary" message={message} />;
}

function CompletionButton({ view, onCompleted }) {
  const dispatch = useDispatch();
  const completeTaskView = useCompleteTask();
  const { isReadOnly, guardWrite } = useWriteGuard();

  async function complete() {
    if (await completeTaskView(view)) onCompleted();
  }

  return view.state === 'done' ? (
    <Button
      label="Reopen"
      icon={RotateCcwIcon}
      variant="soft"
      isLocked={isReadOnly}
      onPress={guardWrite(() => dispatch(reopenTask(view.task.id)))}
    />
  ) : (
    <Button label="Mark as done" icon={CheckIcon} isLocked={isReadOnly} onPress={complete} />
  );
}

export function TaskEditor({ view, onCompleted }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { task, state } = view;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {state === 'done' && <DoneBanner completedAt={task.completedAt} />}
        <TaskTextCard view={view} />
        <TaskFieldsCard view={view} />
        <LinkSection task={task} relation="prerequisite" />
        <LinkSection task={task} relation="dependent" />
      </KeyboardAwareScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, sizes.screenMargin) }]}>
        <CompletionButton view={view} onCompleted={onCompleted} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 24, gap: 10 },
  footer: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
