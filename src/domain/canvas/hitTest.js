import { sampleEdgePath, U_TURN_REACH } from '../flowchart/edgePath';
import { getDistanceToRectangle, inflateRectangle, intersectsRoute } from './rectangles';
import { clamp } from './viewport';

/** Half of a 44-point touch target. */
const TOUCH_RADIUS = 22;

function findNearest(items, getDistance, maxDistance) {
  let nearestItem = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getDistance(item);
    // Of overlapping nodes, the later one is drawn on top.
    if (distance <= nearestDistance) [nearestItem, nearestDistance] = [item, distance];
  }
  return nearestItem;
}

/** Returns the node nearest to the scene point `point`, or null if none is within `maxDistance`. */
export function findNearestNode(nodes, point, maxDistance = Infinity) {
  return findNearest(nodes, (node) => getDistanceToRectangle(point, node), maxDistance);
}

function getDistanceToSegment(point, start, end) {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = clamp(projection / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(start.x + dx * fraction - point.x, start.y + dy * fraction - point.y);
}

function getDistanceToEdge(point, { points }) {
  const samples = sampleEdgePath(points);
  return Math.min(
    ...samples.slice(1).map((end, index) => getDistanceToSegment(point, samples[index], end)),
  );
}

function findNearestEdge(edges, point, maxDistance) {
  const reach = inflateRectangle({ ...point, width: 0, height: 0 }, maxDistance + U_TURN_REACH);
  const nearbyEdges = edges.filter(({ points }) => intersectsRoute(reach, points));
  return findNearest(nearbyEdges, (edge) => getDistanceToEdge(point, edge), maxDistance);
}

/** Returns the node under a finger at the scene point `point`, or null. */
export function findTouchedNode({ nodes }, point, scale) {
  return findNearestNode(nodes, point, TOUCH_RADIUS / 2 / scale);
}

/**
 * Returns `{ node }`, `{ edge }` or `{}` for a tap at the scene point `point`. An edge wins over a
 * near miss of a node, except at a scale where a node is itself smaller than a finger.
 */
export function findTapTarget(scene, point, scale) {
  const node = findTouchedNode(scene, point, scale);
  const isNodeHit =
    node !== null &&
    (getDistanceToRectangle(point, node) === 0 || node.height * scale < TOUCH_RADIUS);
  const edge = isNodeHit ? null : findNearestEdge(scene.edges, point, TOUCH_RADIUS / scale);
  if (edge !== null) return { edge };
  return node === null ? {} : { node };
}
