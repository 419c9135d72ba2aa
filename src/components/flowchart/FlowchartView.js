import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideCompletedTasks } from '../../domain/flowchart/filters';
import { AddButton } from '../common/AddButton';
import { Canvas } from './Canvas';
import { IDLE, useInteraction } from './useInteraction';

/**
 * @param {object} props
 * @param {import('../../domain/projectView').ProjectView} props.projectView
 * @param {{ tagIds: string[], isCompletedHidden: boolean }} props.filter
 * @param {string} [props.focusTaskId] The task to open on, selected.
 * @param {(links: { prerequisiteId?: string, dependentId?: string }) => void} props.onAddTask
 */
export function FlowchartView({ projectView, filter, focusTaskId, onAddTask }) {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(null);
  const graph = useMemo(
    () => (filter.isCompletedHidden ? hideCompletedTasks(projectView.graph) : projectView.graph),
    [filter.isCompletedHidden, projectView.graph],
  );
  const interactionState = useInteraction(graph, focusTaskId);
  const { interaction, setInteraction } = interactionState;

  const handleAddTask = useCallback(
    (links) => {
      setInteraction(IDLE);
      onAddTask(links);
    },
    [setInteraction, onAddTask],
  );

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can be laid out without a size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  // In landscape, the canvas reaches past the screen's padding to the edges of the display.
  const bleed = { marginLeft: -insets.left, marginRight: -insets.right };

  // A sheet's closing animation would keep the canvas on screen after it has unmounted.
  return (
    <LayoutAnimationConfig skipExiting>
      <View testID="flowchart" onLayout={handleLayout} style={[styles.container, bleed]}>
        {size && (
          <Canvas
            projectView={projectView}
            graph={graph}
            tagIds={filter.tagIds}
            size={size}
            onAddTask={handleAddTask}
            {...interactionState}
          />
        )}
        {interaction === IDLE && <AddButton label="Add a task" onPress={() => onAddTask({})} />}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
