import { format } from 'date-fns/format';

import { formatLongDate } from '../domain/dateLabels';
import { measureText } from '../domain/flowchart/textWidth';
import { truncateText } from '../domain/flowchart/textWrap';
import { lightColors } from '../ui/theme';
import { renderElement, renderRule, renderText } from './svg';
import { renderStateBadge } from './taskShape';

export const A4_PORTRAIT = { width: 595, height: 842 };
export const A4_LANDSCAPE = { width: 842, height: 595 };

export const CAPTION_FONT = { fontSize: 8, fontWeight: 500, color: lightColors.textMuted };

const MARGIN = 32;
const HEADER_HEIGHT = 72;
const FOOTER_HEIGHT = 52;
const TITLE_FONT = { fontSize: 17, fontWeight: 700, color: lightColors.text };
const TITLE_INDENT = 16;

/** The room at the header's right end for the page map. */
export const HEADER_ASIDE_WIDTH = 96;

const LEGEND_BADGE_SIZE = 13;
const LEGEND_ENTRIES = [
  { state: 'actionable', iconName: 'play', label: 'Ready' },
  { state: 'blocked', iconName: 'lock', label: 'Waiting' },
  { state: 'delegated', iconName: 'user', label: 'Delegated' },
  { state: 'away', iconName: 'pin', label: 'At a place' },
  { state: 'deferred', iconName: 'hourglass', label: 'Starts later' },
  { state: 'done', iconName: 'check', label: 'Done' },
];

/** Returns the rectangle between a page's header and footer. */
export function getContentArea({ width, height }) {
  return {
    x: MARGIN,
    y: HEADER_HEIGHT,
    width: width - 2 * MARGIN,
    height: height - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
}

function buildSubtitle({ graph, tags, filter, now, formats }) {
  const doneCount = graph.tasks.filter((task) => task.status === 'done').length;
  const tagNames = tags.filter((tag) => filter.tagIds.includes(tag.id)).map((tag) => tag.name);
  const parts = [
    `${formatLongDate(now, formats)}${formats.isMonthFirst ? ',' : ''} ${format(now, 'yyyy')}`,
    graph.tasks.length > 0 && `${doneCount} of ${graph.tasks.length} done`,
    filter.isCompletedHidden && 'Completed tasks hidden',
    tagNames.length > 0 && `Highlighted: ${tagNames.join(', ')}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function renderHeader(pageSize, options) {
  const { name, color } = options.project;
  const width = getContentArea(pageSize).width - HEADER_ASIDE_WIDTH;
  // A long name shrinks before it is abbreviated.
  const fittingFontSize =
    (TITLE_FONT.fontSize * (width - TITLE_INDENT - 1)) / measureText(name, TITLE_FONT);
  const font = {
    ...TITLE_FONT,
    fontSize: Math.max(9, Math.min(TITLE_FONT.fontSize, fittingFontSize)),
  };
  const title = truncateText(name, { ...font, width: width - TITLE_INDENT });
  const subtitle = truncateText(buildSubtitle(options), { ...CAPTION_FONT, width });
  return [
    renderElement('circle', { cx: MARGIN + 5, cy: 42 - font.fontSize * 0.36, r: 5, fill: color }),
    renderText(title, { ...font, x: MARGIN + TITLE_INDENT, y: 42 }),
    renderText(subtitle, { ...CAPTION_FONT, x: MARGIN, y: 57 }),
  ].join('');
}

export function renderLegend(pageSize, color) {
  const y = pageSize.height - FOOTER_HEIGHT + 15;
  let x = MARGIN;
  const entries = LEGEND_ENTRIES.map(({ state, iconName, label }) => {
    const badge = renderStateBadge({ state, color }, iconName, { x, y, size: LEGEND_BADGE_SIZE });
    const labelX = x + LEGEND_BADGE_SIZE + 4;
    x = labelX + measureText(label, CAPTION_FONT) + 12;
    return badge + renderText(label, { ...CAPTION_FONT, x: labelX, y: y + 9.5 });
  });
  const right = pageSize.width - MARGIN;
  return (
    renderRule({ left: MARGIN, right, y: y - 7, color: lightColors.border }) + entries.join('')
  );
}

export function renderPageNumber({ width, height }, pageNumber, pageCount) {
  return renderText(`Thenly · Page ${pageNumber} of ${pageCount}`, {
    ...CAPTION_FONT,
    x: width - MARGIN,
    y: height - FOOTER_HEIGHT + 24.5,
    anchor: 'end',
  });
}
