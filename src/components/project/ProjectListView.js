import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listInDependencyOrder } from '../../domain/flowchart/dependencyOrder';
import { hideCompletedTasks, matchesTagFilter } from '../../domain/flowchart/filters';
import { useServices } from '../../hooks/useServices';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { ProjectListRow } from './ProjectListRow';
import { TaskMenuSheet } from './TaskMenuSheet';

const LEVEL_INDENT = 16;
/** Below this width, relative to the text size, a full indent leaves deep rows too little room. */
const NARROW_WIDTH = 360;

/** Takes the props of `FlowchartView`. */
export function ProjectListView({ projectView, filter, focusTaskId, onAddTask }) {
  const { graph, taskViewsById } = projectView;
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [menuTaskId, setMenuTaskId] = useState(null);
  const menuTask = graph.tasksById.get(menuTaskId);

  const rows = useMemo(
    () => listInDependencyOrder(filter.isCompletedHidden ? hideCompletedTasks(graph) : graph),
    [graph, filter.isCompletedHidden],
  );
  const focusIndex = rows.findIndex(({ task }) => task.id === focusTaskId);
  const levelIndent = width / fontScale < NARROW_WIDTH ? LEVEL_INDENT / 2 : LEVEL_INDENT;

  const openMenu = useCallback(
    (taskId) => {
      haptics.signalContact();
      setMenuTaskId(taskId);
    },
    [haptics],
  );

  function renderRow({ item: { task, depth }, index }) {
    return (
      <ProjectListRow
        view={taskViewsById.get(task.id)}
        indent={depth * levelIndent}
        isDimmed={!matchesTagFilter(task, filter.tagIds)}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onAddTask={onAddTask}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ task }) => task.id}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        initialScrollIndex={focusIndex > 0 ? focusIndex : undefined}
        contentContainerStyle={{
          paddingTop: 6,
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE,
        }}
      />
      <AddButton label="Add a task" onPress={() => onAddTask({})} />
      {menuTask && (
        <TaskMenuSheet task={menuTask} onAddTask={onAddTask} onClose={() => setMenuTaskId(null)} />
      )}
    </>
  );
}
