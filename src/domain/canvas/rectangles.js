/** @typedef {{ x: number, y: number, width: number, height: number }} Rectangle */

export function getCenter({ x, y, width, height }) {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function inflateRectangle({ x, y, width, height }, margin) {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function containsRectangle(outer, inner) {
  'worklet';
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns 0 for a point inside the rectangle. */
export function getDistanceToRectangle(point, { x, y, width, height }) {
  'worklet';
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

export function intersectsRectangle(first, second) {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function uniteRectangles(first, second) {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** True when the bounding box of any segment of the route `points` intersects `rectangle`. */
export function intersectsRoute({ x, y, width, height }, points) {
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const isOutside =
      Math.max(start.x, end.x) < x ||
      Math.min(start.x, end.x) > x + width ||
      Math.max(start.y, end.y) < y ||
      Math.min(start.y, end.y) > y + height;
    if (!isOutside) return true;
  }
  return false;
}
