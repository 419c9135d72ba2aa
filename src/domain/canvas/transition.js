import { clamp } from './viewport';

const ADDED_NODE_START_SCALE = 0.4;

/**
 * Returns how far the transition to `revision` has run, from 0 to 1. `animatedRevision` only ever
 * rises, so a scene that has just rendered is at 0 before its animation starts.
 */
export function getTransitionProgress(animatedRevision, revision) {
  'worklet';
  return clamp(animatedRevision - revision + 1, 0, 1);
}

function interpolatePoint(start, end, progress) {
  'worklet';
  return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
}

/** Returns a node's top left corner and scale. An added node grows from its centre. */
export function getNodePlacement(node, progress) {
  'worklet';
  const { x, y } = interpolatePoint(node.origin ?? node, node, progress);
  const shrinkage = node.isAdded ? (1 - ADDED_NODE_START_SCALE) * (1 - progress) : 0;
  return {
    x: x + (node.width * shrinkage) / 2,
    y: y + (node.height * shrinkage) / 2,
    scale: 1 - shrinkage,
  };
}

/** The route with fewer points repeats its first point, so that both ends stay on their nodes. */
export function interpolateRoute(startPoints, endPoints, progress) {
  'worklet';
  if (progress === 0) return startPoints;
  if (progress === 1) return endPoints;
  const pointCount = Math.max(startPoints.length, endPoints.length);
  const getPoint = (points, index) => points[Math.max(0, index - pointCount + points.length)];
  return Array.from({ length: pointCount }, (_, index) =>
    interpolatePoint(getPoint(startPoints, index), getPoint(endPoints, index), progress),
  );
}
