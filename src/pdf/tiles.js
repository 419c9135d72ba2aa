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
 * @property {{ node: LayoutNode, tileIndex: number }[]} connectors Nodes of other tiles whose
 *   edges end inside `bounds`.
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

/** Returns the indexes of the bands that overlap the range from `start` to `end`. */
function findBands(bands, start, end) {
  let low = 0;
  let high = bands.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (bands[middle].start + bands[middle].length > start) high = middle;
    else low = middle + 1;
  }
  const indexes = [];
  for (let index = low; index < bands.length && bands[index].start < end; index += 1) {
    indexes.push(index);
  }
  return indexes;
}

/** Returns the tiles that the rectangle between two points overlaps, widened by `reach`. */
function findTiles({ rowBands, columnBands, tilesByCell }, first, second, reach) {
  const top = Math.min(first.y, second.y) - reach;
  const left = Math.min(first.x, second.x) - reach;
  return findBands(rowBands, top, Math.max(first.y, second.y) + reach).flatMap((row) =>
    findBands(columnBands, left, Math.max(first.x, second.x) + reach)
      .map((column) => tilesByCell.get(`${row},${column}`))
      .filter(Boolean),
  );
}

function createTiles(rowBands, columnBands) {
  const rowsByNode = new Map(
    rowBands.flatMap(({ nodes }, row) => nodes.map((node) => [node, row])),
  );
  const tilesByCell = new Map();
  columnBands.forEach(({ start: x, length: width, nodes }, column) => {
    for (const node of nodes) {
      const row = rowsByNode.get(node);
      const cell = `${row},${column}`;
      if (!tilesByCell.has(cell)) {
        const bounds = { x, y: rowBands[row].start, width, height: rowBands[row].length };
        tilesByCell.set(cell, { row, column, bounds, nodes: [], edges: [], connectors: [] });
      }
      tilesByCell.get(cell).nodes.push(node);
    }
  });
  return tilesByCell;
}

function assignEdges(grid, edges) {
  for (const edge of edges) {
    const { points } = edge;
    const tiles = points
      .slice(1)
      .flatMap((end, index) => findTiles(grid, points[index], end, U_TURN_REACH));
    for (const tile of new Set(tiles)) tile.edges.push(edge);
  }
}

function assignConnectors(grid, tiles) {
  tiles.forEach((ownTile, tileIndex) => {
    for (const node of ownTile.nodes) {
      const y = node.y + node.height / 2;
      for (const tile of findTiles(grid, { x: node.x, y }, { x: node.x + node.width, y }, 0)) {
        if (tile !== ownTile) tile.connectors.push({ node, tileIndex });
      }
    }
  });
}

/**
 * Splits `layout` into a grid of tiles of at most `width` by `height` that cut no node.
 * @param {Layout} layout
 * @returns {Tile[]} Row by row, without the tiles that have no node.
 */
export function splitIntoTiles({ nodes, edges }, { width, height }) {
  const rowBands = splitIntoBands(nodes, 'y', height);
  const columnBands = splitIntoBands(nodes, 'x', width);
  const grid = { rowBands, columnBands, tilesByCell: createTiles(rowBands, columnBands) };
  const tiles = [...grid.tilesByCell.values()].sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );
  assignEdges(grid, edges);
  assignConnectors(grid, tiles);
  return tiles;
}
