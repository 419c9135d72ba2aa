import { COLUMN_GAP, COLUMN_PITCH, NODE_WIDTH } from './dimensions';

/**
 * Returns the polyline of `edge` from its prerequisite to its dependent. Each segment is either
 * horizontal or lies in the gap between two columns.
 * @param {import('./components').Edge} edge
 */
export function routeEdge({ source, target, dummies, laneY, isReversed }) {
  const { left, top } = source.component;
  const targetX = left + target.layer * COLUMN_PITCH;
  const targetY = top + target.vertex.y;
  const points = [{ x: left + source.layer * COLUMN_PITCH + NODE_WIDTH, y: top + source.vertex.y }];

  if (dummies === null) {
    extendRoute(points, points[0].x + COLUMN_GAP, top + laneY);
  } else {
    for (let index = 0; index < dummies.length; index++) {
      extendRoute(points, left + dummies[index].layer * COLUMN_PITCH, top + dummies[index].y);
    }
  }
  extendRoute(points, targetX, targetY);
  if (points[points.length - 1].x < targetX) points.push({ x: targetX, y: targetY });
  return isReversed ? points.reverse() : points;
}

/** Adds a bend in the gap before the column at `columnX`, unless the route is at `y` already. */
function extendRoute(points, columnX, y) {
  const lastPoint = points[points.length - 1];
  if (lastPoint.y === y) return;
  if (lastPoint.x < columnX - COLUMN_GAP) points.push({ x: columnX - COLUMN_GAP, y: lastPoint.y });
  points.push({ x: columnX, y });
}
