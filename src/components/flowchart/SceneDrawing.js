import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { cullScene } from '../../domain/canvas/culling';
import { createEmphasis } from '../../domain/canvas/emphasis';
import { useDateContext } from '../../hooks/useDateContext';
import { useColors } from '../../ui/useTheme';
import { AnimatedGroup, getPlacementProps } from './animatedShapes';
import { EdgeLayer } from './EdgeLayer';
import { LinkLine } from './LinkLine';
import { OverviewNodes } from './OverviewNodes';
import { TaskNode } from './TaskNode';

/**
 * Draws the part of the scene that is in `region`. The surface has the size of the screen, because
 * Android rasterizes it into one bitmap, and the viewport is a transform inside it.
 */
export function SceneDrawing({
  projectView,
  tagIds,
  interaction,
  scene,
  animatedRevision,
  isInTransition,
  viewport,
  region,
  size,
  drag,
}) {
  const colors = useColors();
  const { now, formats } = useDateContext();
  const { graph, taskViewsById } = projectView;
  const { type, taskId, dependency, targetId, conflict } = interaction;

  const { isNodeDimmed, getEdgeEmphasis } = useMemo(
    () => createEmphasis(graph, tagIds, { type, taskId, dependency }),
    [graph, tagIds, type, taskId, dependency],
  );
  const { nodes, edges, isDetailed } = useMemo(
    () => cullScene(scene, region, isInTransition),
    [scene, region, isInTransition],
  );
  const viewportProps = useAnimatedProps(() => getPlacementProps(viewport.read()));

  const activeNode = scene.nodesByTaskId.get(taskId);
  const targetNode = targetId === taskId ? undefined : scene.nodesByTaskId.get(targetId);
  const draggableTaskId = type === 'task' ? taskId : null;
  const linkColor = conflict ? colors.danger : colors.primary;
  const ringColors = new Map([
    [taskId, colors.primary],
    [targetId, linkColor],
  ]);
  // The active node is drawn last and is never culled, so that it can be dragged anywhere.
  const detailedNodes = [
    ...nodes.filter((node) => node !== activeNode && (isDetailed || node === targetNode)),
    ...(activeNode ? [activeNode] : []),
  ];

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <AnimatedGroup animatedProps={viewportProps}>
        <EdgeLayer
          edges={edges}
          getEdgeEmphasis={getEdgeEmphasis}
          isDetailed={isDetailed}
          scale={region.scale}
          scene={scene}
          animatedRevision={animatedRevision}
          isInTransition={isInTransition && isDetailed}
          dragPosition={drag.nodePosition}
          draggableTaskId={draggableTaskId}
        />
        {!isDetailed && (
          <OverviewNodes
            nodes={nodes.filter((node) => node !== activeNode)}
            taskViewsById={taskViewsById}
            isNodeDimmed={isNodeDimmed}
          />
        )}
        {detailedNodes.map((node) => (
          <TaskNode
            key={node.taskId}
            node={node}
            revision={scene.revision}
            animatedRevision={animatedRevision}
            dragPosition={node.taskId === draggableTaskId ? drag.nodePosition : undefined}
            ringColor={ringColors.get(node.taskId)}
            taskView={taskViewsById.get(node.taskId)}
            isDimmed={node !== targetNode && isNodeDimmed(node.taskId)}
            colors={colors}
            now={now}
            formats={formats}
          />
        ))}
        {interaction.isDragging && (
          <LinkLine
            source={activeNode}
            target={targetNode}
            linkEnd={drag.linkEnd}
            color={linkColor}
          />
        )}
      </AnimatedGroup>
    </Svg>
  );
}
