import { applyManualPositions } from '../domain/flowchart/manualPositions';
import { computeLayout } from '../domain/layout/computeLayout';
import { assembleDocument, getVisibleGraph } from './document';
import { buildFileName } from './fileName';
import { renderTile } from './flowchartDrawing';
import { A4_LANDSCAPE, getContentArea } from './pageFrame';
import { paginateRows, stackRows } from './rowPages';
import { renderNeighborHints, renderPageMap } from './tileGuides';
import { splitIntoTiles } from './tiles';
import { buildTitleNotes } from './titleNotes';

const AREA = getContentArea(A4_LANDSCAPE);

/** A flowchart of up to this many pages each way, at one point per dp, is scaled onto one page. */
const SINGLE_PAGE_SPAN = 2;

/** Points per dp of a split flowchart: six columns on a page, with titles above 8 points. */
const TILE_SCALE = 0.65;

/** Room above and below a tile for the names of the neighbouring pages. */
const HINT_HEIGHT = 6;

/** Room for outlines and note marks around a flowchart that is on one page, in dp. */
const OUTLINE_PADDING = 10;

function getFittingScale({ width, height }, availableHeight) {
  return Math.min(1, AREA.width / width, availableHeight / height);
}

function sortInReadingOrder(nodes) {
  return [...nodes].sort((first, second) => first.x - second.x || first.y - second.y);
}

function createDrawingContext(nodes, options) {
  return {
    ...options,
    ...buildTitleNotes(nodes, AREA.width, options),
    dependenciesById: new Map(options.graph.dependencies.map((link) => [link.id, link])),
  };
}

function renderWholeFlowchart({ x, y, width, height, nodes, edges }, options) {
  const bounds = {
    x: x - OUTLINE_PADDING,
    y: y - OUTLINE_PADDING,
    width: width + 2 * OUTLINE_PADDING,
    height: height + 2 * OUTLINE_PADDING,
  };
  const context = createDrawingContext(sortInReadingOrder(nodes), options);

  // The notes share the page unless that would make a small drawing much smaller still.
  const heightAboveNotes = context.noteRows.reduce((rest, row) => rest - row.height, AREA.height);
  const smallestScale = Math.min(TILE_SCALE, 0.85 * getFittingScale(bounds, AREA.height));
  const areNotesOnPage = getFittingScale(bounds, heightAboveNotes) >= smallestScale;
  const availableHeight = areNotesOnPage ? heightAboveNotes : AREA.height;

  const scale = getFittingScale(bounds, availableHeight);
  const frame = {
    x: AREA.x + (AREA.width - bounds.width * scale) / 2,
    y: AREA.y + (availableHeight - bounds.height * scale) / 2,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
  const drawing = renderTile({ bounds, nodes, edges, connectors: [] }, frame, context);
  if (!areNotesOnPage) return [drawing, ...paginateRows(context.noteRows, AREA)];
  return [drawing + stackRows(context.noteRows, { x: AREA.x, y: AREA.y + availableHeight })];
}

function renderSplitFlowchart(layout, options) {
  const tiles = splitIntoTiles(layout, {
    width: AREA.width / TILE_SCALE,
    height: (AREA.height - 2 * HINT_HEIGHT) / TILE_SCALE,
  });
  const context = createDrawingContext(
    tiles.flatMap((tile) => sortInReadingOrder(tile.nodes)),
    options,
  );
  const pages = tiles.map((tile) => {
    const frame = {
      x: AREA.x,
      y: AREA.y + HINT_HEIGHT,
      width: tile.bounds.width * TILE_SCALE,
      height: tile.bounds.height * TILE_SCALE,
    };
    const guides = renderPageMap(tile, tiles, AREA) + renderNeighborHints(tile, tiles, frame);
    return renderTile(tile, frame, context) + guides;
  });
  return [...pages, ...paginateRows(context.noteRows, AREA)];
}

function renderPages(options) {
  const graph = getVisibleGraph(options);
  if (graph.tasks.length === 0) return [];
  const taskIds = graph.tasks.map((task) => task.id);
  const automaticLayout = computeLayout({ taskIds, dependencies: graph.dependencies });
  const layout = applyManualPositions(automaticLayout, graph);
  const fitsSinglePage =
    layout.width <= SINGLE_PAGE_SPAN * A4_LANDSCAPE.width &&
    layout.height <= SINGLE_PAGE_SPAN * A4_LANDSCAPE.height;
  return (fitsSinglePage ? renderWholeFlowchart : renderSplitFlowchart)(layout, options);
}

/**
 * Builds the project's flowchart for A4 landscape.
 * @param {import('./document').DocumentOptions} options
 * @returns {import('./document').PrintDocument}
 */
export function buildFlowchartDocument(options) {
  const fileName = buildFileName(options.project.name);
  return assembleDocument(
    { pageSize: A4_LANDSCAPE, pages: renderPages(options), fileName },
    options,
  );
}
