import { formatTime, formatWeekdayAndDate, getDueUrgency } from '../domain/dateLabels';
import { listInDependencyOrder } from '../domain/flowchart/dependencyOrder';
import { getNodeStatus } from '../domain/flowchart/nodeStatus';
import { measureText } from '../domain/flowchart/textWidth';
import { wrapText } from '../domain/flowchart/textWrap';
import { describeTaskState } from '../domain/stateLabels';
import { lightColors } from '../ui/theme';
import { assembleDocument, getFilterOpacity, getVisibleGraph } from './document';
import { buildFileName } from './fileName';
import { A4_PORTRAIT, CAPTION_FONT, getContentArea } from './pageFrame';
import { paginateRows } from './rowPages';
import { renderElement, renderRule, renderText } from './svg';
import { renderStateBadge } from './taskShape';

const AREA = getContentArea(A4_PORTRAIT);
const INDENT = 16;
const BADGE_SIZE = 18;
const BADGE_GAP = 9;
const ROW_PADDING = 7;
const TITLE_FONT_SIZE = 10.5;
const TITLE_LINE_HEIGHT = 13;
const DETAIL_LINE_HEIGHT = 11;
const DUE_COLUMN_WIDTH = 136;

// Unlike the screen, paper names every prerequisite and gives no relative date.
function describeState(taskView, statusLabel, { now, formats }) {
  const { state, blockingTasks } = taskView;
  if (state === 'blocked') return `Waits for ${blockingTasks.map(({ title }) => title).join(', ')}`;
  return state === 'deferred' ? statusLabel : describeTaskState(taskView, now, formats);
}

function describeTask(taskView, statusLabel, options) {
  const { task, state, place } = taskView;
  const parts = [
    place !== null && state !== 'away' && `At ${place.name}`,
    task.recurrence !== null && 'Repeats',
    ...options.tags.filter((tag) => task.tagIds.includes(tag.id)).map((tag) => `#${tag.name}`),
  ];
  return [describeState(taskView, statusLabel, options), ...parts.filter(Boolean)].join(' · ');
}

function renderDueChip({ dueAt, status }, { now, formats }) {
  if (dueAt === null || status === 'done') return '';
  const isOverdue = getDueUrgency(dueAt, now) === 'overdue';
  const date = `${formatWeekdayAndDate(dueAt, now, formats)}, ${formatTime(dueAt, formats)}`;
  const font = { ...CAPTION_FONT, fontWeight: 600 };
  const width = measureText(date, font) + 12;
  const x = AREA.width - width;
  const fill = isOverdue ? lightColors.dangerSoft : lightColors.surfaceMuted;
  const color = isOverdue ? lightColors.danger : font.color;
  return (
    renderElement('rect', { x, y: ROW_PADDING + 4, width, height: 16, rx: 8, fill }) +
    renderText(date, { ...font, color, x: x + width / 2, y: ROW_PADDING + 15, anchor: 'middle' })
  );
}

/** @returns {import('./rowPages').Row} */
function buildTaskRow({ task, depth }, options) {
  const { taskViewsById, filter, now, formats } = options;
  const taskView = taskViewsById.get(task.id);
  const status = getNodeStatus(taskView, now, formats, formatWeekdayAndDate);
  const isMuted = taskView.state === 'blocked' || taskView.state === 'done';
  const titleFont = {
    fontSize: TITLE_FONT_SIZE,
    fontWeight: taskView.state === 'actionable' ? 700 : 500,
    color: isMuted ? lightColors.textMuted : lightColors.text,
    isStruckThrough: taskView.state === 'done',
  };

  const badge = { x: depth * INDENT, y: ROW_PADDING + 3, size: BADGE_SIZE };
  const x = badge.x + BADGE_SIZE + BADGE_GAP;
  const width = AREA.width - x - (task.dueAt === null ? 0 : DUE_COLUMN_WIDTH);
  const titleLines = wrapText(task.title, { ...titleFont, width }).lines;
  const details = describeTask(taskView, status.label, options);
  const detailLines = wrapText(details, { ...CAPTION_FONT, width, maxLineCount: 2 }).lines;
  const titleBottom = ROW_PADDING + titleLines.length * TITLE_LINE_HEIGHT;
  const height = titleBottom + detailLines.length * DETAIL_LINE_HEIGHT + ROW_PADDING;

  const content = renderElement('g', { opacity: getFilterOpacity([task], filter) }, [
    renderStateBadge(taskView, status.iconName, badge),
    ...titleLines.map((line, index) =>
      renderText(line, { ...titleFont, x, y: ROW_PADDING + 10 + index * TITLE_LINE_HEIGHT }),
    ),
    ...detailLines.map((line, index) =>
      renderText(line, { ...CAPTION_FONT, x, y: titleBottom + 9 + index * DETAIL_LINE_HEIGHT }),
    ),
    renderDueChip(task, options),
  ]);
  const rule = renderRule({ left: 0, right: AREA.width, y: 0, color: lightColors.border });
  return { height, markup: rule + content };
}

/**
 * Builds the project's List view for A4 portrait.
 * @param {import('./document').DocumentOptions} options
 * @returns {import('./document').PrintDocument}
 */
export function buildListDocument(options) {
  const rows = listInDependencyOrder(getVisibleGraph(options)).map((entry) =>
    buildTaskRow(entry, options),
  );
  const fileName = buildFileName(options.project.name, ' list');
  return assembleDocument(
    { pageSize: A4_PORTRAIT, pages: paginateRows(rows, AREA), fileName },
    options,
  );
}
