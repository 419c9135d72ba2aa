import {
  containsRectangle,
  inflateRectangle,
  intersectsRectangle,
  intersectsRoute,
} from './rectangles';
import { getVisibleRectangle } from './viewport';

/**
 * The part of the scene that is mounted, and the scale for which it was chosen.
 * @typedef {import('./rectangles').Rectangle & { scale: number }} Region
 */

/** How far the region reaches beyond the screen, in points. */
const OVERSCAN = 200;
/** With less overscan than this left, the next region must mount before its nodes are needed. */
const MIN_OVERSCAN = 64;
const MAX_SCALE_RATIO = 1.25;

/** From this scale on, the size of the screen bounds the number of nodes. */
const FULL_DETAIL_SCALE = 0.6;
/** Below this scale, text is too small to draw. */
export const MIN_DETAIL_SCALE = 0.24;
const MAX_DETAILED_NODE_COUNT = 120;

/** @returns {Region} */
export function getRegion(viewport, size) {
  'worklet';
  const { scale } = viewport;
  return { ...inflateRectangle(getVisibleRectangle(viewport, size), OVERSCAN / scale), scale };
}

export function isRegionStale(region, viewport, size) {
  'worklet';
  const { scale } = viewport;
  const neededRectangle = inflateRectangle(
    getVisibleRectangle(viewport, size),
    MIN_OVERSCAN / scale,
  );
  return (
    !containsRectangle(region, neededRectangle) ||
    Math.max(scale / region.scale, region.scale / scale) > MAX_SCALE_RATIO
  );
}

/**
 * Returns the nodes and edges in `region`. During a transition, that includes those which leave it.
 * Without `isDetailed`, the nodes are too small or too many to mount one by one.
 */
export function cullScene(scene, region, isInTransition) {
  const nodes = scene.nodes.filter(
    (node) =>
      intersectsRectangle(region, node) ||
      (isInTransition && node.origin !== null && intersectsRectangle(region, node.origin)),
  );
  const edges = scene.edges.filter(
    ({ points, originPoints }) =>
      intersectsRoute(region, points) ||
      (isInTransition && originPoints !== null && intersectsRoute(region, originPoints)),
  );
  const isDetailed =
    region.scale >= FULL_DETAIL_SCALE ||
    (region.scale >= MIN_DETAIL_SCALE && nodes.length <= MAX_DETAILED_NODE_COUNT);
  return { nodes, edges, isDetailed };
}
