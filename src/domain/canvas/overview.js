import { NODE_METRICS } from '../flowchart/nodeStyle';

/** With more nodes than this, each is too small for its corners to show. */
const MAX_ROUNDED_NODE_COUNT = 600;

function buildSquarePath({ x, y, width, height }) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function buildRoundedPath({ x, y, width, height }) {
  const r = NODE_METRICS.cornerRadius;
  const [innerWidth, innerHeight] = [width - 2 * r, height - 2 * r];
  return (
    `M${x + r} ${y}h${innerWidth}q${r} 0 ${r} ${r}v${innerHeight}q0 ${r} ${-r} ${r}` +
    `h${-innerWidth}q${-r} 0 ${-r} ${-r}v${-innerHeight}q0 ${-r} ${r} ${-r}z`
  );
}

/**
 * Merges the nodes that look alike into one path each, for a viewport that is zoomed far out.
 * @returns {{ key: string, state: string, color: string, isDimmed: boolean, path: string }[]}
 */
export function batchNodes(nodes, taskViewsById, isNodeDimmed) {
  const buildPath = nodes.length > MAX_ROUNDED_NODE_COUNT ? buildSquarePath : buildRoundedPath;
  const batchesByKey = new Map();
  for (const node of nodes) {
    const { state, color } = taskViewsById.get(node.taskId);
    const isDimmed = isNodeDimmed(node.taskId);
    const key = `${state} ${color} ${isDimmed}`;
    if (!batchesByKey.has(key)) batchesByKey.set(key, { key, state, color, isDimmed, path: '' });
    batchesByKey.get(key).path += buildPath(node);
  }
  return [...batchesByKey.values()];
}
