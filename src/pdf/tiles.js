import { U_TURN_REACH } from '../domain/flowchart/edgePath';

/** @import { Layout, LayoutEdge, LayoutNode } from '../domain/layout/computeLayout' */

/**
 * The part of a flowchart that one page shows.
 * @typedef {object} Tile
 * @property {number} row
 * @property {number} column
 * @property {{ x: number, y: number, width: number, height: number }} bounds In layout coordinates.
 * @property {LayoutNode[]} nodes Each lies wholly inside `bounds`, and is in no other tile.
 * @property {LayoutEdge[]} edges Those that may pass through `bounds`.
 */

/** The room around a tile's nodes, in which its edges show where they lead. */
const PADDING = { x: 24, y: 16 };

/**
 * Groups nodes into bands along one axis, each at most `maxLength` long. Two bands overlap where
 * no straight cut passes between their nodes.
 */
function splitIntoBands(nodes, axis, maxLength) {
  const sizeField = axis === 'x' ? 'width' : 'height';
  const bands = [];
  for (const node of [...nodes].sort((first, second) => first[axis] - second[axis])) {
    const start = node[axis] - PADDING[axis];
    const end = node[axis] + node[sizeField] + PADDING[axis];
    const band = bands[bands.length - 1];
    if (band !== undefined && end - band.start <= maxLength) {
      band.nodes.push(node);
      band.length = end - band.start;
      continue;
    }
    if (band !== undefined) {
      band.length = Math.max(band.length, Math.min(start - band.start, maxLength));
    }
    bands.push({ start, length: end - start, nodes: [node] });
  }
  return bands;
}

function overlapsRange(first, second, start, length) {
  return (
    Math.max(first, second) + U_TURN_REACH > start &&
    Math.min(first, second) - U_TURN_REACH < start + length
  );
}

function passesThrough({ points }, { x, y, width, height }) {
  return points.some(
    (point, index) =>
      index > 0 &&
      overlapsRange(points[index - 1].x, point.x, x, width) &&
      overlapsRange(points[index - 1].y, point.y, y, height),
  );
}

/**
 * Splits `layout` into a grid of tiles of at most `width` by `height` that cut no node.
 * @param {Layout} layout
 * @returns {Tile[]} Row by row, without the tiles that have no node.
 */
export function splitIntoTiles(layout, { width, height }) {
  const rowBands = splitIntoBands(layout.nodes, 'y', height);
  const rowsByNode = new Map(
    rowBands.flatMap(({ nodes }, row) => nodes.map((node) => [node, row])),
  );

  const tiles = splitIntoBands(layout.nodes, 'x', width).flatMap((columnBand, column) => {
    const columnEdges = layout.edges.filter(({ points }) =>
      overlapsRange(points[0].x, points[points.length - 1].x, columnBand.start, columnBand.length),
    );
    const rows = new Set(columnBand.nodes.map((node) => rowsByNode.get(node)));
    return Array.from(rows, (row) => {
      const { start: y, length } = rowBands[row];
      const bounds = { x: columnBand.start, y, width: columnBand.length, height: length };
      const nodes = columnBand.nodes.filter((node) => rowsByNode.get(node) === row);
      const edges = columnEdges.filter((edge) => passesThrough(edge, bounds));
      return { row, column, bounds, nodes, edges };
    });
  });
  return tiles.sort((first, second) => first.row - second.row || first.column - second.column);
}
