/**
 * Maps the scene to the screen: `screen = scene * scale + { x, y }`.
 * @typedef {{ x: number, y: number, scale: number }} Viewport
 */

export const MIN_SCALE = 0.02;
export const MAX_SCALE = 2;

/** How much of the scene's bounds a pan leaves on the screen, in points. */
const MIN_VISIBLE_LENGTH = 120;

const EDGE_SCROLL_ZONE = 48;
/** In points per millisecond, at the very edge. */
const EDGE_SCROLL_SPEED = 0.7;

export function clamp(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function toScenePoint({ x, y, scale }, screenPoint) {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Returns the part of the scene that a canvas of `size` shows. */
export function getVisibleRectangle({ x, y, scale }, size) {
  'worklet';
  return { x: -x / scale, y: -y / scale, width: size.width / scale, height: size.height / scale };
}

/** Zooms by `factor`, and keeps the scene point under `focalPoint` where it is. */
export function zoomViewport(viewport, factor, focalPoint, minScale) {
  'worklet';
  const scale = clamp(viewport.scale * factor, Math.min(minScale, viewport.scale), MAX_SCALE);
  const { x, y } = toScenePoint(viewport, focalPoint);
  return { x: focalPoint.x - x * scale, y: focalPoint.y - y * scale, scale };
}

function getAxisLimits(translation, start, length, screenLength) {
  'worklet';
  const visibleLength = Math.min(MIN_VISIBLE_LENGTH, screenLength / 2);
  return [
    Math.min(translation, visibleLength - start - length),
    Math.max(translation, screenLength - visibleLength - start),
  ];
}

/**
 * Returns the ranges of `x` and `y` that keep `bounds` in sight. They include the current values,
 * so that a viewport which is outside them does not jump.
 */
export function getPanLimits({ x, y, scale }, bounds, size) {
  'worklet';
  return {
    x: getAxisLimits(x, bounds.x * scale, bounds.width * scale, size.width),
    y: getAxisLimits(y, bounds.y * scale, bounds.height * scale, size.height),
  };
}

export function panViewport(viewport, change, bounds, size) {
  'worklet';
  const limits = getPanLimits(viewport, bounds, size);
  return {
    x: clamp(viewport.x + change.x, limits.x[0], limits.x[1]),
    y: clamp(viewport.y + change.y, limits.y[0], limits.y[1]),
    scale: viewport.scale,
  };
}

function getAxisScrollSpeed(position, length) {
  'worklet';
  const startDepth = clamp(1 - position / EDGE_SCROLL_ZONE, 0, 1);
  const endDepth = clamp(1 - (length - position) / EDGE_SCROLL_ZONE, 0, 1);
  return (startDepth - endDepth) * EDGE_SCROLL_SPEED;
}

/** Returns the pan that a finger held at `screenPoint` causes in `duration` milliseconds. */
export function getEdgeScrollChange(screenPoint, size, duration) {
  'worklet';
  return {
    x: getAxisScrollSpeed(screenPoint.x, size.width) * duration,
    y: getAxisScrollSpeed(screenPoint.y, size.height) * duration,
  };
}
