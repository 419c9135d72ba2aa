import { getNodeStyle } from '../domain/flowchart/nodeStyle';
import { isNodeTitleTruncated, wrapText } from '../domain/flowchart/textWrap';
import { lightColors } from '../ui/theme';
import { getFilterOpacity } from './document';
import { CAPTION_FONT } from './pageFrame';
import { renderElement, renderText } from './svg';

// Paper cannot be tapped, so a node that abbreviates its title refers to a numbered note.

const NOTE_FONT = { ...CAPTION_FONT, fontSize: 8.5, color: lightColors.text };
const HEADING_FONT = { ...CAPTION_FONT, fontWeight: 700 };
const LINE_HEIGHT = 11;
const NOTE_GAP = 3;
const NUMBER_WIDTH = 24;

function buildNoteRow(task, noteNumber, width, filter) {
  const { lines } = wrapText(task.title, { ...NOTE_FONT, width: width - NUMBER_WIDTH });
  const markup = renderElement('g', { opacity: getFilterOpacity([task], filter) }, [
    renderText(String(noteNumber), { ...HEADING_FONT, y: LINE_HEIGHT }),
    ...lines.map((line, index) =>
      renderText(line, { ...NOTE_FONT, x: NUMBER_WIDTH, y: (index + 1) * LINE_HEIGHT }),
    ),
  ]);
  return { height: lines.length * LINE_HEIGHT + NOTE_GAP, markup };
}

/**
 * @param {import('../domain/layout/computeLayout').LayoutNode[]} nodes In reading order.
 * @param {import('./document').DocumentOptions} options
 * @returns {{ noteNumbersByTaskId: Map<string, number>, noteRows: import('./rowPages').Row[] }}
 */
export function buildTitleNotes(nodes, width, { taskViewsById, filter }) {
  const tasks = nodes
    .map(({ taskId }) => taskViewsById.get(taskId))
    .filter((view) =>
      isNodeTitleTruncated(view.task.title, getNodeStyle(view, lightColors).fontWeight),
    )
    .map(({ task }) => task);
  const heading = {
    height: 2 * LINE_HEIGHT,
    markup: renderText('FULL TITLES', { ...HEADING_FONT, y: 1.6 * LINE_HEIGHT }),
  };
  const rows = tasks.map((task, index) => buildNoteRow(task, index + 1, width, filter));
  return {
    noteNumbersByTaskId: new Map(tasks.map((task, index) => [task.id, index + 1])),
    noteRows: rows.length > 0 ? [heading, ...rows] : [],
  };
}
