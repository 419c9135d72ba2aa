import { formatWeekdayAndDate } from '../domain/dateLabels';
import { buildArrowheadPath, buildEdgePath, EDGE_STROKE_WIDTH } from '../domain/flowchart/edgePath';
import { getNodeStatus } from '../domain/flowchart/nodeStatus';
import { getNodeStyle, NODE_METRICS } from '../domain/flowchart/nodeStyle';
import { truncateNodeStatus, wrapNodeTitle } from '../domain/flowchart/textWrap';
import { lightColors } from '../ui/theme';
import { getFilterOpacity } from './document';
import { renderElement, renderIcon, renderText } from './svg';
import { renderNodeShape } from './taskShape';

const NOTE_MARK_RADIUS = 10;
const CONNECTOR_HEIGHT = 18;

function renderNoteMark(noteNumber, nodeWidth) {
  const [cx, cy] = [nodeWidth - NOTE_MARK_RADIUS, 2];
  const { surface, edge, text } = lightColors;
  const font = { fontSize: noteNumber < 100 ? 10 : 7, fontWeight: 600, color: text };
  return (
    renderElement('circle', { cx, cy, r: NOTE_MARK_RADIUS, fill: surface, stroke: edge }) +
    renderText(String(noteNumber), {
      ...font,
      x: cx,
      y: cy + font.fontSize * 0.36,
      anchor: 'middle',
    })
  );
}

function renderNode({ taskId, x, y, width, height }, context) {
  const { taskViewsById, noteNumbersByTaskId, filter, now, formats } = context;
  const { cornerRadius, paddingX, titleBaselines } = NODE_METRICS;
  const taskView = taskViewsById.get(taskId);
  const style = getNodeStyle(taskView, lightColors);
  const { textColor: color, fontWeight, isStruckThrough } = style;
  const titleFont = { fontSize: NODE_METRICS.titleFontSize, fontWeight, color, isStruckThrough };
  // "Today" would be wrong by the time that a printed page is read.
  const { iconName, label } = getNodeStatus(taskView, now, formats, formatWeekdayAndDate);

  const opacity = getFilterOpacity([taskView.task], filter);
  return renderElement('g', { transform: `translate(${x} ${y})`, opacity }, [
    renderNodeShape(style, { width, height, cornerRadius }),
    ...wrapNodeTitle(taskView.task.title, fontWeight).map((line, index) =>
      renderText(line, { ...titleFont, x: paddingX, y: titleBaselines[index] }),
    ),
    renderIcon(iconName, {
      x: paddingX,
      y: NODE_METRICS.iconY,
      size: NODE_METRICS.iconSize,
      color,
    }),
    renderText(truncateNodeStatus(label), {
      x: NODE_METRICS.statusX,
      y: NODE_METRICS.statusBaseline,
      fontSize: NODE_METRICS.statusFontSize,
      fontWeight: NODE_METRICS.statusFontWeight,
      color,
    }),
    noteNumbersByTaskId.has(taskId) ? renderNoteMark(noteNumbersByTaskId.get(taskId), width) : '',
  ]);
}

function renderEdge({ dependencyId, points }, { graph, dependenciesById, filter }) {
  const { fromTaskId, toTaskId } = dependenciesById.get(dependencyId);
  const tasks = [graph.tasksById.get(fromTaskId), graph.tasksById.get(toTaskId)];
  return renderElement('g', { opacity: getFilterOpacity(tasks, filter) }, [
    renderElement('path', { d: buildEdgePath(points), fill: 'none' }),
    renderElement('path', { d: buildArrowheadPath(points), stroke: 'none' }),
  ]);
}

/** Stands in for a node that is on another page, so that its arrows do not end in nothing. */
function renderConnector({ node, tileIndex }, bounds) {
  const { x, width } = node;
  const centredY = node.y + (node.height - CONNECTOR_HEIGHT) / 2;
  const y = Math.min(Math.max(centredY, bounds.y), bounds.y + bounds.height - CONNECTOR_HEIGHT);
  const shape = { x, y, width, height: CONNECTOR_HEIGHT, rx: CONNECTOR_HEIGHT / 2 };
  const font = { fontSize: 10, fontWeight: 600, color: lightColors.textMuted, anchor: 'middle' };
  return (
    renderElement('rect', { ...shape, fill: lightColors.surfaceMuted }) +
    renderText(`See page ${tileIndex + 1}`, { ...font, x: x + width / 2, y: y + 12.5 })
  );
}

/**
 * Draws a tile's `bounds` into `frame`, a rectangle of the page with the same proportions.
 * @param {Pick<import('./tiles').Tile, 'bounds'|'nodes'|'edges'|'connectors'>} tile
 * @param {import('./document').DocumentOptions & {
 *   dependenciesById: Map<string, import('../sync/api').Dependency>,
 *   noteNumbersByTaskId: Map<string, number>,
 * }} context
 */
export function renderTile({ bounds, nodes, edges, connectors }, frame, context) {
  const viewBox = `${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`;
  const { edge: color } = lightColors;
  return renderElement('svg', { ...frame, viewBox }, [
    renderElement(
      'g',
      { fill: color, stroke: color, 'stroke-width': EDGE_STROKE_WIDTH },
      edges.map((edge) => renderEdge(edge, context)),
    ),
    ...connectors.map((connector) => renderConnector(connector, bounds)),
    ...nodes.map((node) => renderNode(node, context)),
  ]);
}
