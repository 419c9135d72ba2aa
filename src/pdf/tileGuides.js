import { lightColors } from '../ui/theme';
import { CAPTION_FONT, HEADER_ASIDE_WIDTH } from './pageFrame';
import { renderElement, renderText } from './svg';

/** @import { Tile } from './tiles' */

const MAP_TOP = 28;
const MAP_HEIGHT = 32;
const MAP_CELL = { width: 14, height: 10, gap: 1.5 };

/** The map shows at most this many tiles to each side of the current one. */
const MAP_RADIUS = 8;

const HINT_FONT = { ...CAPTION_FONT, fontSize: 7, anchor: 'middle', color: lightColors.primary };

/** Renders a grid in the header that marks where `tile` lies among the pages around it. */
export function renderPageMap(tile, tiles, area) {
  const nearbyTiles = tiles.filter(
    ({ row, column }) =>
      Math.abs(row - tile.row) <= MAP_RADIUS && Math.abs(column - tile.column) <= MAP_RADIUS,
  );
  const rows = nearbyTiles.map(({ row }) => row);
  const columns = nearbyTiles.map(({ column }) => column);
  const [firstRow, firstColumn] = [Math.min(...rows), Math.min(...columns)];
  const width = (Math.max(...columns) - firstColumn + 1) * MAP_CELL.width;
  const height = (Math.max(...rows) - firstRow + 1) * MAP_CELL.height;
  const scale = Math.min(1, (HEADER_ASIDE_WIDTH - 8) / width, MAP_HEIGHT / height);

  const cells = nearbyTiles.map((other) =>
    renderElement('rect', {
      x: (other.column - firstColumn) * MAP_CELL.width + MAP_CELL.gap,
      y: (other.row - firstRow) * MAP_CELL.height,
      width: MAP_CELL.width - MAP_CELL.gap,
      height: MAP_CELL.height - MAP_CELL.gap,
      rx: 1.5,
      fill: other === tile ? lightColors.primary : lightColors.track,
    }),
  );
  const transform = `translate(${area.x + area.width - width * scale} ${MAP_TOP}) scale(${scale})`;
  return renderElement('g', { transform }, cells);
}

/**
 * Names, on each side of `frame`, the next page in that direction.
 * @param {Tile} tile
 * @param {Tile[]} tiles In page order.
 * @param {{ x: number, y: number, width: number, height: number }} frame The tile on its page.
 */
export function renderNeighborHints(tile, tiles, { x, y, width, height }) {
  const sameRow = tiles.filter(({ row }) => row === tile.row);
  const sameColumn = tiles.filter(({ column }) => column === tile.column);
  const getNeighbor = (line, offset) => line[line.indexOf(tile) + offset];
  const hints = [
    [getNeighbor(sameColumn, -1), `translate(${x + width / 2} ${y - 4})`],
    [getNeighbor(sameColumn, 1), `translate(${x + width / 2} ${y + height + 9})`],
    [getNeighbor(sameRow, -1), `translate(${x - 4} ${y + height / 2}) rotate(-90)`],
    [getNeighbor(sameRow, 1), `translate(${x + width + 4} ${y + height / 2}) rotate(90)`],
  ];
  return hints
    .filter(([neighbor]) => neighbor !== undefined)
    .map(([neighbor, transform]) => {
      const label = renderText(`Continues on page ${tiles.indexOf(neighbor) + 1}`, HINT_FONT);
      return renderElement('g', { transform }, [label]);
    })
    .join('');
}
