import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';

import { getDistanceToRectangle } from '../../domain/canvas/rectangles';
import { buildArrowheadPath, buildEdgePath } from '../../domain/flowchart/edgePath';
import { rerouteEdge } from '../../domain/flowchart/manualPositions';
import { AnimatedPath } from './animatedShapes';

/** The arrow that follows the finger from the node `source`, and snaps to the node `target`. */
export function LinkLine({ source, target, linkEnd, color }) {
  const route = useDerivedValue(() => {
    if (target) return rerouteEdge(source, target);
    const point = linkEnd.get();
    if (point === null || getDistanceToRectangle(point, source) === 0) return null;
    return rerouteEdge(source, { ...point, width: 0, height: 0 });
  });
  const lineProps = useAnimatedProps(() => ({ d: route.get() ? buildEdgePath(route.get()) : '' }));
  const arrowheadProps = useAnimatedProps(() => ({
    d: route.get() ? buildArrowheadPath(route.get()) : '',
  }));

  return (
    <>
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="2 6"
      />
      <AnimatedPath animatedProps={arrowheadProps} fill={color} />
    </>
  );
}
