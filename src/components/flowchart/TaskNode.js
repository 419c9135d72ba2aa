import { memo } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { getNodePlacement, getTransitionProgress } from '../../domain/canvas/transition';
import { NODE_METRICS } from '../../domain/flowchart/nodeStyle';
import { AnimatedGroup, getPlacementProps } from './animatedShapes';
import { NodeCard } from './NodeCard';

const RING_GAP = 4.5;

/**
 * Places a card, and moves it during a transition or a drag.
 * @param {object} props
 * @param {string} [props.ringColor] Draws a ring around the card.
 * @param {object} [props.dragPosition] A shared value, given only to the node that can be dragged.
 */
export const TaskNode = memo(function TaskNode({
  node,
  revision,
  animatedRevision,
  dragPosition,
  ringColor,
  ...cardProps
}) {
  const animatedProps = useAnimatedProps(() => {
    const position = dragPosition?.get();
    const progress = getTransitionProgress(animatedRevision.get(), revision);
    return getPlacementProps(
      position ? { ...position, scale: 1 } : getNodePlacement(node, progress),
    );
  });

  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <NodeCard {...cardProps} />
      {ringColor && (
        <Rect
          x={-RING_GAP}
          y={-RING_GAP}
          width={node.width + 2 * RING_GAP}
          height={node.height + 2 * RING_GAP}
          rx={NODE_METRICS.cornerRadius + RING_GAP}
          fill="none"
          stroke={ringColor}
          strokeWidth={2.25}
        />
      )}
    </AnimatedGroup>
  );
});
