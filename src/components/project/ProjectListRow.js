import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTaskState } from '../../domain/stateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { CardSegment } from '../../ui/Card';
import { TaskRow } from '../common/TaskRow';
import { useTaskActions } from './useTaskActions';

export const ProjectListRow = memo(function ProjectListRow({
  view,
  indent,
  isDimmed,
  isFirst,
  isLast,
  onAddTask,
  onOpenMenu,
}) {
  const { now, formats } = useDateContext();
  const actions = useTaskActions(view.task, onAddTask);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    actions.find(({ label }) => label === actionName)?.onPress();
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[{ paddingLeft: indent }, isDimmed && styles.dimmed]}>
        <TaskRow
          view={view}
          details={[{ label: describeTaskState(view, now, formats), ellipsizeMode: 'middle' }]}
          isMuted={view.state !== 'actionable'}
          accessibilityHint={isDimmed ? 'Has none of the selected tags' : undefined}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onLongPress={() => onOpenMenu(view.task.id)}
        />
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.35 },
});
