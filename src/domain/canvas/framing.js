import { findNearestNode } from './hitTest';
import { getCenter, intersectsRectangle, uniteRectangles } from './rectangles';
import { clamp, getVisibleRectangle, MIN_SCALE } from './viewport';

/** @import { Rectangle } from './rectangles' */
/** @import { Viewport } from './viewport' */

const READABLE_SCALE = 0.8;
/** Below this scale, revealing a node zooms in on it. */
const LEGIBLE_SCALE = 0.3;

/** The states whose tasks the flowchart opens on, by preference. */
const OPENING_STATES = ['actionable', 'away', 'deferred', 'delegated', 'blocked', 'done'];

function getFittingScale(rectangle, area) {
  return Math.min(area.width / rectangle.width, area.height / rectangle.height);
}

function centerRectangle(rectangle, area, scale) {
  const sceneCenter = getCenter(rectangle);
  const screenCenter = getCenter(area);
  return {
    x: screenCenter.x - sceneCenter.x * scale,
    y: screenCenter.y - sceneCenter.y * scale,
    scale,
  };
}

/**
 * Centres `rectangle`, as large as it fits but at most at its natural size.
 * @param {Rectangle} rectangle In the scene.
 * @param {Rectangle} area The part of the screen that nothing covers.
 * @returns {Viewport}
 */
export function fitRectangle(rectangle, area) {
  return centerRectangle(rectangle, area, clamp(getFittingScale(rectangle, area), MIN_SCALE, 1));
}

/** A pinch zooms out a little beyond the scale at which all of `bounds` fits. */
export function getMinScale(bounds, size) {
  return clamp(getFittingScale(bounds, size) * 0.7, MIN_SCALE, LEGIBLE_SCALE);
}

/** Centres bounds that are shorter than the area, and leaves no gap beside longer ones. */
function fillAxis(translation, start, length, areaStart, areaLength) {
  const startAligned = areaStart - start;
  const endAligned = startAligned + areaLength - length;
  if (length <= areaLength) return (startAligned + endAligned) / 2;
  return clamp(translation, endAligned, startAligned);
}

/**
 * Shows the first of `taskIds` at a readable scale, with as many of the others, and then of their
 * neighbours, as fit beside it.
 * @returns {Viewport}
 */
export function frameTasks({ graph, nodesByTaskId, bounds }, taskIds, area) {
  const isReadable = (rectangle) => getFittingScale(rectangle, area) >= READABLE_SCALE;
  if (taskIds.length === 0 || isReadable(bounds)) return fitRectangle(bounds, area);

  const candidateIds = [
    ...taskIds,
    ...taskIds.flatMap((id) => graph.outgoingByTaskId.get(id).map((link) => link.toTaskId)),
    ...taskIds.flatMap((id) => graph.incomingByTaskId.get(id).map((link) => link.fromTaskId)),
  ];
  const frame = candidateIds
    .map((taskId) => nodesByTaskId.get(taskId))
    .reduce((rectangle, node) => {
      const union = uniteRectangles(rectangle, node);
      return isReadable(union) ? union : rectangle;
    });
  const { x, y, scale } = fitRectangle(frame, area);
  return {
    x: fillAxis(x, bounds.x * scale, bounds.width * scale, area.x, area.width),
    y: fillAxis(y, bounds.y * scale, bounds.height * scale, area.y, area.height),
    scale,
  };
}

/** Returns the ids of the tasks of `graph` that are closest to actionable, most urgent first. */
export function listOpeningTaskIds({ viewsByState }, graph) {
  const state = OPENING_STATES.find((candidate) => viewsByState[candidate].length > 0);
  return (viewsByState[state] ?? [])
    .map(({ task }) => task.id)
    .filter((taskId) => graph.tasksById.has(taskId));
}

/** Returns the nearest of `nodes` when the viewport shows none of them, and otherwise null. */
export function findNodeToRecover(nodes, viewport, size) {
  const visibleRectangle = getVisibleRectangle(viewport, size);
  if (nodes.some((node) => intersectsRectangle(visibleRectangle, node))) return null;
  return findNearestNode(nodes, getCenter(visibleRectangle));
}

/** The start of the rectangle wins when it is longer than the area. */
function revealOnAxis(translation, start, length, areaStart, areaLength) {
  const startAligned = areaStart - start;
  return Math.max(startAligned, Math.min(translation, startAligned + areaLength - length));
}

/** Returns the viewport nearest to `viewport` that shows `rectangle` inside `area`. */
export function revealRectangle({ x, y, scale }, rectangle, area) {
  if (scale < LEGIBLE_SCALE) return centerRectangle(rectangle, area, READABLE_SCALE);
  return {
    x: revealOnAxis(x, rectangle.x * scale, rectangle.width * scale, area.x, area.width),
    y: revealOnAxis(y, rectangle.y * scale, rectangle.height * scale, area.y, area.height),
    scale,
  };
}
