import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import { formatLongDate } from '../../domain/dateLabels';
import { WEEKDAY_NAMES } from '../../domain/recurrenceLabels';
import { formatCount } from '../../domain/text';
import { selectDateFormats } from '../../store/slices/environmentSlice';
import { AppText } from '../../ui/AppText';
import { durations } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { DayDisc } from '../dates/DayDisc';

const ACTIVATION_DISTANCE = 14;
const PAGING_DISTANCE = 48;
const FADE_DISTANCE = 240;

const PAGING_ACTIONS = [
  { name: 'nextWeek', label: 'Next week' },
  { name: 'previousWeek', label: 'Previous week' },
];

function DayButton({ day, initial, taskCount, isToday, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const formats = useSelector(selectDateFormats);
  return (
    <Touchable
      aria-label={formatLongDate(day, formats)}
      aria-valuetext={formatCount(taskCount, 'task')}
      aria-selected={isSelected}
      style={styles.day}
      {...touchableProps}
    >
      <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={1.4}>
        {initial}
      </AppText>
      <DayDisc
        label={new Date(day).getDate()}
        isSelected={isSelected}
        fill={isToday ? 'primarySoft' : undefined}
        color={isToday ? 'primary' : 'text'}
      />
      <View style={[styles.dot, taskCount === 0 && styles.hidden]} />
    </Touchable>
  );
}

/**
 * The week of `selectedDay`. A swipe picks the first day of the next or previous week that is not
 * past. Days are instants of local midnights, and `days` are the groups of an agenda.
 */
export function WeekStrip({ today, selectedDay, days, onPickDay }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const monday = startOfISOWeek(selectedDay);
  const hasPreviousWeek = monday.getTime() > today;

  function pageWeek(weekStep) {
    onPickDay(Math.max(today, addWeeks(monday, weekStep).getTime()));
  }

  const pan = Gesture.Pan()
    .withTestId('week-strip-pan')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      const weekStep = translationX < 0 ? 1 : -1;
      if (Math.abs(translationX) >= PAGING_DISTANCE && (weekStep > 0 || hasPreviousWeek)) {
        scheduleOnRN(pageWeek, weekStep);
        // The new week enters from the side opposite to the one that the old week left by.
        offset.set(weekStep * FADE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: durations.medium }));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.strip, animatedStyle]}>
        {WEEKDAY_NAMES.map((name, index) => {
          const day = addDays(monday, index).getTime();
          return (
            <DayButton
              key={name}
              day={day}
              initial={name[0]}
              taskCount={days.find((group) => group.day === day)?.entries.length ?? 0}
              isToday={day === today}
              isSelected={day === selectedDay}
              isDisabled={day < today}
              onPress={() => onPickDay(day)}
              accessibilityActions={hasPreviousWeek ? PAGING_ACTIONS : PAGING_ACTIONS.slice(0, 1)}
              onAccessibilityAction={({ nativeEvent }) =>
                pageWeek(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
              }
            />
          );
        })}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: 6 },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingBottom: 4 },
  dot: { width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.accent },
  hidden: { opacity: 0 },
}));
