import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitRectangle, frameTasks, listOpeningTaskIds } from '../../domain/canvas/framing';
import { createScene } from '../../domain/canvas/scene';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { sizes } from '../../ui/theme';
import { getClearArea } from './clearArea';
import { DependencySheet } from './DependencySheet';
import { DotGrid } from './DotGrid';
import { LinkHint } from './LinkHint';
import { LinkTip } from './LinkTip';
import { SceneDrawing } from './SceneDrawing';
import { TaskSheet } from './TaskSheet';
import { TouchSurface } from './TouchSurface';
import { useDrag } from './useDrag';
import { IDLE } from './useInteraction';
import { useRegion } from './useRegion';
import { useScene } from './useScene';
import { useViewport } from './useViewport';
import { useViewportFollowing } from './useViewportFollowing';
import { ViewportButtons } from './ViewportButtons';

/** `graph` is the project's graph without the tasks that are hidden. */
export function Canvas({
  projectView,
  graph,
  tagIds,
  size,
  interaction,
  setInteraction,
  touchedTaskId,
  onAddTask,
}) {
  const { isReadOnly } = useWriteGuard();
  const insets = useSafeAreaInsets();
  const controlsBottom = Math.max(insets.bottom, sizes.screenMargin);
  const controlsTop = controlsBottom + sizes.floatingButton;
  const clearArea = getClearArea(size, insets, controlsTop);
  const { type, taskId } = interaction;

  const [opening] = useState(() => {
    const scene = createScene(graph);
    const taskIds = taskId ? [taskId] : listOpeningTaskIds(projectView, graph);
    return { scene, viewport: frameTasks(scene, taskIds, clearArea) };
  });
  const [sheetHeight, setSheetHeight] = useState(0);
  const viewport = useViewport(opening.viewport);
  const region = useRegion(viewport, opening.viewport, size);
  const sceneState = useScene(opening.scene, graph, { touchedTaskId, region });
  const { scene } = sceneState;
  const drag = useDrag();
  const selectedTaskId = type === 'task' ? taskId : null;
  useViewportFollowing({ viewport, scene, size, clearArea, tagIds, selectedTaskId, sheetHeight });

  const sharedProps = { projectView, interaction, viewport, size, drag };
  const sheetProps = {
    onAddTask,
    onHeightChange: setSheetHeight,
    onClose: () => setInteraction(IDLE),
  };
  const needsFirstLink = graph.tasks.length > 1 && projectView.graph.dependencies.length === 0;

  return (
    <>
      <DotGrid viewport={viewport} size={size} />
      <SceneDrawing {...sharedProps} {...sceneState} region={region} tagIds={tagIds} />
      <TouchSurface
        {...sharedProps}
        scene={scene}
        setInteraction={setInteraction}
        onAddTask={onAddTask}
      />
      {type === 'idle' && needsFirstLink && !isReadOnly && (
        <LinkTip bottom={controlsTop + sizes.screenMargin} />
      )}
      {type === 'idle' && graph.tasks.length > 0 && (
        <ViewportButtons
          left={insets.left + sizes.screenMargin}
          bottom={controlsBottom}
          onFitAll={() => viewport.animateTo(fitRectangle(scene.bounds, clearArea))}
          onShowActionable={() =>
            viewport.animateTo(frameTasks(scene, listOpeningTaskIds(projectView, graph), clearArea))
          }
        />
      )}
      {type === 'task' && (
        <TaskSheet
          taskView={projectView.taskViewsById.get(taskId)}
          onLink={() => setInteraction({ type: 'linking', taskId })}
          {...sheetProps}
        />
      )}
      {type === 'dependency' && (
        <DependencySheet dependency={interaction.dependency} graph={graph} {...sheetProps} />
      )}
      {type === 'linking' && (
        <LinkHint
          interaction={interaction}
          graph={graph}
          bottom={controlsBottom}
          onCancel={sheetProps.onClose}
        />
      )}
    </>
  );
}
