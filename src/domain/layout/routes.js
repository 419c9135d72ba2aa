import { COLUMN_GAP, COLUMN_PITCH, NODE_WIDTH } from './dimensions';

/** Adds a bend to `y` in the gap before the column at `columnX`. */
function addBend(points, columnX, y) {
  const lastPoint = points[points.length - 1];
  const gapX = columnX - COLUMN_GAP;
  if (lastPoint.x < gapX) points.push({ x: gapX, y: lastPoint.y });
  points.push({ x: columnX, y });
}

/**
 * Returns the polyline of `edge` from its prerequisite to its dependent. Each segment is either
 * horizontal or lies in the gap between two columns.
 * @param {import('./components').Edge} edge
 */
export function routeEdge({ source, target, firstDummy, laneY, isReversed }) {
  const { left, top } = source.component;
  const start = { x: left + source.layer * COLUMN_PITCH + NODE_WIDTH, y: top + source.vertex.y };
  const end = { x: left + target.layer * COLUMN_PITCH, y: top + target.vertex.y };
  if (target.layer === source.layer + 1) return isReversed ? [end, start] : [start, end];

  const points = [start];
  let y = laneY ?? source.vertex.y;
  if (laneY !== null) addBend(points, start.x + COLUMN_GAP, top + y);
  for (let vertex = firstDummy; vertex?.isDummy; vertex = vertex.successors[0]) {
    if (vertex.y === y) continue;
    y = vertex.y;
    addBend(points, left + vertex.layer * COLUMN_PITCH, top + y);
  }
  if (y === target.vertex.y) points.push(end);
  else addBend(points, end.x, end.y);
  return isReversed ? points.reverse() : points;
}
