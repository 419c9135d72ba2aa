import { hideCompletedTasks, matchesTagFilter } from '../domain/flowchart/filters';
import { DIMMED_OPACITY } from '../domain/flowchart/nodeStyle';
import { CAPTION_FONT, renderHeader, renderLegend, renderPageNumber } from './pageFrame';
import { escapeHtml, renderElement, renderText } from './svg';

/**
 * @typedef {object} DocumentOptions
 * @property {import('../sync/api').Project} project
 * @property {import('../domain/projectGraph').ProjectGraph} graph The whole project, unfiltered.
 * @property {Map<string, import('../domain/taskViews').TaskView>} taskViewsById
 * @property {import('../sync/api').Tag[]} tags
 * @property {{ tagIds: string[], isCompletedHidden: boolean }} filter
 * @property {number} now
 * @property {import('../domain/dateLabels').DateFormats} formats
 * @property {{ weight: number, base64: string }[]} fontFaces Inter 500, 600 and 700, as TrueType.
 *
 * @typedef {object} PrintDocument
 * @property {string} html
 * @property {number} width Of a page, in points.
 * @property {number} height
 * @property {string} fileName
 */

/** A block as tall as its page can spill over through rounding, and leave a blank page. */
const PAGE_SLACK = 8;

export function getVisibleGraph({ graph, filter }) {
  return filter.isCompletedHidden ? hideCompletedTasks(graph) : graph;
}

/** Returns the opacity attribute of what depicts `tasks`: dimmed unless all match the tag filter. */
export function getFilterOpacity(tasks, { tagIds }) {
  return tasks.every((task) => matchesTagFilter(task, tagIds)) ? undefined : DIMMED_OPACITY;
}

function renderFontFace({ weight, base64 }) {
  return `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;
}

// Web views map CSS pixels to points differently, so each page is one SVG that fills the paper's
// width. Contextual forms are off because they would change typed text, such as "->" to an arrow.
function renderStyles({ width, height }, fontFaces) {
  return `${fontFaces.map(renderFontFace).join('')}
@page{size:${width}pt ${height}pt;margin:0}
body{margin:0;font-family:Inter,system-ui,sans-serif;font-variant-ligatures:none;text-rendering:geometricPrecision}
.page{position:relative;padding-top:${(100 * (height - PAGE_SLACK)) / width}%;overflow:hidden;break-inside:avoid}
.page+.page{page-break-before:always}
.page>svg{position:absolute;top:0;left:0;width:100%;height:100%}`;
}

function renderEmptyMessage({ width, height }, { graph }) {
  const message = graph.tasks.length === 0 ? 'No tasks yet.' : 'Every task is done.';
  const position = { x: width / 2, y: height / 2, anchor: 'middle' };
  return renderText(message, { ...CAPTION_FONT, fontSize: 12, ...position });
}

/**
 * Puts a header, legend and page number around the SVG markup of each page.
 * @param {{ pageSize: { width: number, height: number }, pages: string[], fileName: string }} content
 * @param {DocumentOptions} options
 * @returns {PrintDocument}
 */
export function assembleDocument({ pageSize, pages, fileName }, options) {
  const { project, fontFaces } = options;
  const header = renderHeader(pageSize, options);
  const legend = renderLegend(pageSize, project.color);
  const viewBox = `0 0 ${pageSize.width} ${pageSize.height - PAGE_SLACK}`;
  const contents = pages.length > 0 ? pages : [renderEmptyMessage(pageSize, options)];
  const sections = contents.map((content, index) => {
    const pageNumber = renderPageNumber(pageSize, index + 1, contents.length);
    const svg = renderElement('svg', { viewBox }, [header, content, legend, pageNumber]);
    return renderElement('section', { class: 'page' }, [svg]);
  });
  const html = `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(project.name)}</title>
<style>${renderStyles(pageSize, fontFaces)}</style>
</head><body>${sections.join('')}</body></html>`;
  return { html, ...pageSize, fileName };
}
