import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMinScale } from '../../domain/canvas/framing';
import { formatCount } from '../../domain/text';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { createCanvasGesture, readTouch } from './canvasGesture';
import { useEdgeScroll } from './useEdgeScroll';
import { useTouchActions } from './useTouchActions';

function describeFlowchart({ project, graph, viewsByState }) {
  const counts = `${formatCount(graph.tasks.length, 'task')}, ${viewsByState.actionable.length} ready`;
  return `Flowchart of ${project.name}: ${counts}. Switch to the List view to read and edit them.`;
}

/** Covers the drawing and takes every touch, so that hits are computed from the scene. */
export const TouchSurface = memo(function TouchSurface({
  projectView,
  scene,
  viewport,
  size,
  drag,
  interaction,
  setInteraction,
  onAddTask,
}) {
  const { isReadOnly } = useWriteGuard();
  const actions = useTouchActions({
    graph: projectView.graph,
    scene,
    drag,
    interaction,
    setInteraction,
    onAddTask,
  });

  const { bounds } = scene;
  const { pointer, grabOffset, nodePosition, linkEnd } = drag;
  const { handleLinkMove } = actions;
  const isDraggable = interaction.type === 'task' && !isReadOnly;
  const draggableNode = isDraggable ? scene.nodesByTaskId.get(interaction.taskId) : null;
  const minScale = getMinScale(bounds, size);

  useEdgeScroll({
    isEnabled: isDraggable || interaction.isDragging === true,
    pointer,
    viewport,
    bounds,
    size,
  });

  // The scene also moves under a finger that holds still while the canvas scrolls.
  useAnimatedReaction(
    () => pointer.get() && readTouch(viewport, pointer.get()),
    (touch) => {
      if (touch === null) return;
      const offset = grabOffset.get();
      if (linkEnd.get() !== null) {
        linkEnd.set(touch);
        scheduleOnRN(handleLinkMove, touch);
      } else if (offset !== null) {
        nodePosition.set({ x: touch.x - offset.x, y: touch.y - offset.y });
      }
    },
  );

  const canvas = { viewport, drag, bounds, size, minScale, draggableNode };
  return (
    <GestureDetector gesture={createCanvasGesture(canvas, actions)}>
      <View
        accessible
        role="img"
        aria-label={describeFlowchart(projectView)}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
