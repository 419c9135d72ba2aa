import { useRecyclingState } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useDateContext } from '../../hooks/useDateContext';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { CheckIcon } from '../../ui/icons';
import { durations } from '../../ui/theme';
import { createThemedStyles, useColors } from '../../ui/useTheme';
import { TaskRow } from '../common/TaskRow';
import { TaskStateIcon } from '../common/TaskStateIcon';
import { listTaskDetails } from './taskDetails';

const SWIPE_THRESHOLD = 88;

function DoneUnderlay({ isTrailing = false }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.underlay, isTrailing && styles.trailing]}>
      <CheckIcon size={22} strokeWidth={2.6} color={colors.onPrimary} />
      <AppText variant="button" color="onPrimary">
        Done
      </AppText>
    </View>
  );
}

/** A tap on its circle ticks the row before it leaves the list. A swipe either way completes it. */
export const ActualTaskRow = memo(function ActualTaskRow({
  view,
  isFirst,
  isLast,
  onBeforeLayoutChange,
}) {
  const { now, formats } = useDateContext();
  const completeTaskView = useCompleteTask();
  const swipeableRef = useRef(null);
  const taskId = view.task.id;
  const [isTicked, setIsTicked] = useRecyclingState(false, [taskId]);

  // The list reuses this row for other tasks.
  useLayoutEffect(() => swipeableRef.current?.reset(), [taskId]);

  async function complete() {
    await onBeforeLayoutChange();
    await completeTaskView(view);
    // The row stays when the task repeats, or when the write was refused.
    setIsTicked(false);
    swipeableRef.current?.close();
  }

  function tickAndComplete() {
    setIsTicked(true);
    setTimeout(complete, durations.medium);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        testID={`swipe-${taskId}`}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        renderLeftActions={() => <DoneUnderlay />}
        renderRightActions={() => <DoneUnderlay isTrailing />}
        onSwipeableWillOpen={complete}
      >
        <TaskRow
          view={view}
          details={listTaskDetails(view, now, formats)}
          leading={isTicked && <TaskStateIcon state="done" />}
          isMuted={isTicked}
          onComplete={tickAndComplete}
        />
      </Swipeable>
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  underlay: {
    flex: 1,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.primary,
  },
  trailing: { justifyContent: 'flex-end' },
}));
