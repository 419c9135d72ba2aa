import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDay, getDueUrgency } from '../../domain/dateLabels';
import { describeTaskState } from '../../domain/stateLabels';
import { formatCount } from '../../domain/text';
import { useDateContext } from '../../hooks/useDateContext';
import { selectHiddenDeadlines } from '../../store/selectors/actualSelectors';
import { AppText } from '../../ui/AppText';
import { AlarmClockIcon, ChevronRightIcon } from '../../ui/icons';
import { radii } from '../../ui/theme';
import { TONES } from '../../ui/tones';
import { Touchable } from '../../ui/Touchable';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { useColors } from '../../ui/useTheme';

/** Names the most urgent blocked task, which the list itself never shows, and opens its chain. */
export function HiddenDeadlineCard() {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { now, formats } = useDateContext();
  const deadlineViews = useSelector(selectHiddenDeadlines);
  if (deadlineViews.length === 0) return null;

  const [view] = deadlineViews;
  const { id, projectId, title, dueAt } = view.task;
  const isOverdue = getDueUrgency(dueAt, now) === 'overdue';
  const { fill, content } = TONES[isOverdue ? 'danger' : 'warning'];
  const otherCount = deadlineViews.length - 1;

  return (
    <Touchable
      accessibilityHint="Shows its chain in the flowchart"
      onPress={() => navigation.navigate('Project', { projectId, focusTaskId: id })}
      style={[styles.card, { backgroundColor: colors[fill] }]}
    >
      <AlarmClockIcon size={22} color={colors[content]} />
      <View style={styles.text}>
        <AppText variant="sectionLabel" color={content}>
          {isOverdue ? 'Overdue' : `Due ${formatDay(dueAt, now, formats)}`}, but still waiting
        </AppText>
        <AppText variant="row" numberOfLines={isTextLarge ? 4 : 2}>
          {title}
        </AppText>
        <AppText variant="caption" color={content} numberOfLines={isTextLarge ? 2 : 1}>
          {describeTaskState(view, now, formats)}
        </AppText>
        {otherCount > 0 && (
          <AppText variant="captionStrong" color={content}>
            {formatCount(otherCount, 'more waiting task')} in the Agenda
          </AppText>
        )}
      </View>
      <ChevronRightIcon size={18} color={colors[content]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: { flex: 1, gap: 2 },
});
