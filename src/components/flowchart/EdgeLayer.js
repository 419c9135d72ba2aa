import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { getTransitionProgress, interpolateRoute } from '../../domain/canvas/transition';
import {
  buildArrowheadPath,
  buildEdgePath,
  EDGE_STROKE_WIDTH,
} from '../../domain/flowchart/edgePath';
import { rerouteEdge } from '../../domain/flowchart/manualPositions';
import { DIMMED_OPACITY } from '../../domain/flowchart/nodeStyle';
import { useColors } from '../../ui/useTheme';
import { AnimatedPath } from './animatedShapes';

/** In drawing order. */
const EDGE_STYLES = {
  dimmed: { colorToken: 'edge', width: EDGE_STROKE_WIDTH, opacity: DIMMED_OPACITY },
  normal: { colorToken: 'edge', width: EDGE_STROKE_WIDTH, opacity: 1 },
  chain: { colorToken: 'accent', width: 1.75, opacity: 1 },
  selected: { colorToken: 'primary', width: 2.5, opacity: 1 },
};

/** Zoomed out further, lines keep the width that they have on the screen at this scale. */
const MIN_STROKE_SCALE = 0.3;
/** Zoomed far out, more edges than this only hide the nodes and take longer than a frame to draw. */
const MAX_OVERVIEW_EDGE_COUNT = 1500;
/** Of more moving edges than this, the paths cannot be built within a frame. */
const MAX_ANIMATED_EDGE_COUNT = 300;

function buildPaths(routes) {
  'worklet';
  return {
    lines: routes.map((points) => buildEdgePath(points)).join(''),
    arrowheads: routes.map((points) => buildArrowheadPath(points)).join(''),
  };
}

function StaticEdges({ edges, paint }) {
  const { lines, arrowheads } = buildPaths(edges.map(({ points }) => points));
  return (
    <>
      <Path d={lines} {...paint.line} />
      <Path d={arrowheads} {...paint.arrowhead} />
    </>
  );
}

function MovingEdges({ edges, paint, scene, animatedRevision, dragPosition, draggableTaskId }) {
  const { revision, nodesByTaskId } = scene;
  const motions = edges.map(({ dependency, points, originPoints, automaticPoints }) => ({
    points,
    originPoints: originPoints ?? points,
    automaticPoints,
    source: nodesByTaskId.get(dependency.fromTaskId),
    target: nodesByTaskId.get(dependency.toTaskId),
  }));

  const paths = useDerivedValue(() => {
    const position = dragPosition.get();
    const progress = getTransitionProgress(animatedRevision.get(), revision);
    const isDragged = (node) => position !== null && node.taskId === draggableTaskId;
    const place = (node) => (isDragged(node) ? { ...node, ...position } : node);
    return buildPaths(
      motions.map(({ points, originPoints, automaticPoints, source, target }) =>
        isDragged(source) || isDragged(target)
          ? rerouteEdge(place(source), place(target), automaticPoints)
          : interpolateRoute(originPoints, points, progress),
      ),
    );
  });
  const lineProps = useAnimatedProps(() => ({ d: paths.get().lines }));
  const arrowheadProps = useAnimatedProps(() => ({ d: paths.get().arrowheads }));

  return (
    <>
      <AnimatedPath animatedProps={lineProps} {...paint.line} />
      <AnimatedPath animatedProps={arrowheadProps} {...paint.arrowhead} />
    </>
  );
}

function EdgeGroup({ edges, style, scale, isInTransition, ...motionProps }) {
  const color = useColors()[style.colorToken];
  const strokeWidth = style.width * Math.max(1, MIN_STROKE_SCALE / scale);
  const paint = {
    line: { fill: 'none', stroke: color, strokeWidth, strokeOpacity: style.opacity },
    arrowhead: { fill: color, fillOpacity: style.opacity },
  };

  const { draggableTaskId } = motionProps;
  const canMove = ({ dependency, originPoints }) =>
    (isInTransition && originPoints !== null) ||
    dependency.fromTaskId === draggableTaskId ||
    dependency.toTaskId === draggableTaskId;
  const movingEdges = new Set(edges.filter(canMove).slice(0, MAX_ANIMATED_EDGE_COUNT));
  const staticEdges = edges.filter((edge) => !movingEdges.has(edge));

  return (
    <>
      {staticEdges.length > 0 && <StaticEdges edges={staticEdges} paint={paint} />}
      {movingEdges.size > 0 && (
        <MovingEdges edges={[...movingEdges]} paint={paint} {...motionProps} />
      )}
    </>
  );
}

/** Draws all edges of one style as one path, so that the number of views does not grow. */
export function EdgeLayer({ edges, getEdgeEmphasis, isDetailed, ...groupProps }) {
  const edgesByEmphasis = { dimmed: [], normal: [], chain: [], selected: [] };
  for (const edge of edges) edgesByEmphasis[getEdgeEmphasis(edge.dependency)].push(edge);

  return Object.entries(EDGE_STYLES)
    .filter(
      ([emphasis]) => isDetailed || edgesByEmphasis[emphasis].length <= MAX_OVERVIEW_EDGE_COUNT,
    )
    .map(([emphasis, style]) => (
      <EdgeGroup key={emphasis} edges={edgesByEmphasis[emphasis]} style={style} {...groupProps} />
    ));
}
