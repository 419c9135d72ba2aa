import { COLUMN_GAP, LANE_PITCH } from '../layout/dimensions';
import { U_TURN_REACH } from './edgePath';

/** @import { Layout, LayoutNode, Point } from '../layout/computeLayout' */

/** With less room than this between its ends, an edge turns back instead of running forwards. */
const MINIMUM_FORWARD_DISTANCE = 16;

/** Returns the ends of the horizontal runs of `points`, cut to the range between `left` and `right`. */
function clipLanes(points, left, right) {
  'worklet';
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const laneLeft = Math.max(start.x, left);
    const laneRight = Math.min(end.x, right);
    if (start.y !== end.y || laneRight - laneLeft < COLUMN_GAP) return [];
    return [
      { x: laneLeft, y: end.y },
      { x: laneRight, y: end.y },
    ];
  });
}

/** The y of a lane between the two nodes if there is room, or else below both. */
function getReturnLaneY(source, target) {
  'worklet';
  const gapTop = Math.min(source.y + source.height, target.y + target.height);
  const gapBottom = Math.max(source.y, target.y);
  if (gapBottom - gapTop >= LANE_PITCH) return (gapTop + gapBottom) / 2;
  return Math.max(source.y + source.height, target.y + target.height) + LANE_PITCH;
}

/**
 * Routes an edge between two freely placed nodes. It keeps what is left of the lanes in
 * `automaticPoints`, because those are clear of the nodes that have not moved.
 * @param {LayoutNode} source
 * @param {LayoutNode} target
 * @param {Point[]} [automaticPoints]
 * @returns {Point[]}
 */
export function rerouteEdge(source, target, automaticPoints = []) {
  'worklet';
  const start = { x: source.x + source.width, y: source.y + source.height / 2 };
  const end = { x: target.x, y: target.y + target.height / 2 };
  if (end.x - start.x >= MINIMUM_FORWARD_DISTANCE) {
    return [start, ...clipLanes(automaticPoints, start.x + COLUMN_GAP, end.x - COLUMN_GAP), end];
  }
  const laneY = getReturnLaneY(source, target);
  return [start, { x: start.x, y: laneY }, { x: end.x, y: laneY }, end];
}

function measureBounds(nodes, edges) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  function includeRectangle(x, y, width, height) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }

  for (const { x, y, width, height } of nodes) includeRectangle(x, y, width, height);
  for (const { points } of edges) {
    points.forEach(({ x, y }, index) => {
      const reach = index > 0 && points[index - 1].x === x ? U_TURN_REACH : 0;
      includeRectangle(x - reach, y - LANE_PITCH / 2, 2 * reach, LANE_PITCH);
    });
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * Moves each node whose task has a stored `position` (its top left corner) and reroutes its edges.
 * Other nodes and edges keep their identity.
 * @param {Layout} layout The layout of `graph`.
 * @param {import('../projectGraph').ProjectGraph} graph
 * @returns {Layout & Point} `x`, `y`, `width` and `height` are the bounds; `x` and `y` may be negative.
 */
export function applyManualPositions(layout, graph) {
  if (!graph.tasks.some((task) => task.position)) return { x: 0, y: 0, ...layout };

  const getPosition = (taskId) => graph.tasksById.get(taskId).position;
  const nodes = layout.nodes.map((node) => {
    const position = getPosition(node.taskId);
    return position ? { ...node, x: position.x, y: position.y } : node;
  });
  const nodesByTaskId = new Map(nodes.map((node) => [node.taskId, node]));
  const dependenciesById = new Map(graph.dependencies.map((link) => [link.id, link]));
  const edges = layout.edges.map((edge) => {
    const { fromTaskId, toTaskId } = dependenciesById.get(edge.dependencyId);
    if (!getPosition(fromTaskId) && !getPosition(toTaskId)) return edge;
    const source = nodesByTaskId.get(fromTaskId);
    return { ...edge, points: rerouteEdge(source, nodesByTaskId.get(toTaskId), edge.points) };
  });
  return { ...measureBounds(nodes, edges), nodes, edges };
}
