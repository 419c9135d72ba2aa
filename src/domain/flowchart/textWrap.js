import { NODE_WIDTH } from '../layout/dimensions';
import { NODE_METRICS } from './nodeStyle';
import { isFullWidth, measureGrapheme, splitGraphemes } from './textWidth';

const ELLIPSIS = '…';

/** Returns the index after the last grapheme from `start` that fits `width`; at least one fits. */
function findFittingEnd(graphemes, start, width, font) {
  let usedWidth = 0;
  for (let end = start; end < graphemes.length; end += 1) {
    usedWidth += measureGrapheme(graphemes[end], font);
    if (usedWidth > width) return Math.max(end, start + 1);
  }
  return graphemes.length;
}

function canBreakBefore(graphemes, index) {
  const previous = graphemes[index - 1];
  return (
    graphemes[index] === ' ' ||
    previous === '-' ||
    previous === '/' ||
    isFullWidth(previous) ||
    isFullWidth(graphemes[index])
  );
}

/** Returns the last break opportunity up to `fittingEnd`, or `fittingEnd` inside a long word. */
function findLineEnd(graphemes, start, fittingEnd) {
  for (let end = fittingEnd; end > start; end -= 1) {
    if (end === graphemes.length || canBreakBefore(graphemes, end)) return end;
  }
  return fittingEnd;
}

/**
 * Breaks `text` into lines of at most `width`. SVG text does not wrap by itself.
 * @param {string} text
 * @param {{ width: number, fontSize: number, fontWeight: number, maxLineCount?: number }} options
 * @returns {{ lines: string[], isTruncated: boolean }} A truncated text ends with an ellipsis.
 */
export function wrapText(text, { width, maxLineCount = Infinity, ...font }) {
  const graphemes = splitGraphemes(text.trim().replace(/\s+/g, ' '));
  const lines = [];
  let start = 0;
  while (start < graphemes.length) {
    const fittingEnd = findFittingEnd(graphemes, start, width, font);
    if (fittingEnd < graphemes.length && lines.length === maxLineCount - 1) {
      const end = findFittingEnd(graphemes, start, width - measureGrapheme(ELLIPSIS, font), font);
      lines.push(graphemes.slice(start, end).join('').trimEnd() + ELLIPSIS);
      return { lines, isTruncated: true };
    }
    const end = findLineEnd(graphemes, start, fittingEnd);
    lines.push(graphemes.slice(start, end).join(''));
    start = graphemes[end] === ' ' ? end + 1 : end;
  }
  return { lines, isTruncated: false };
}

/** Returns `text` on one line of at most `options.width`, with an ellipsis if it is longer. */
export function truncateText(text, options) {
  return wrapText(text, { ...options, maxLineCount: 1 }).lines[0] ?? '';
}

function fitNodeTitle(title, fontWeight) {
  return wrapText(title, {
    width: NODE_WIDTH - 2 * NODE_METRICS.paddingX,
    fontSize: NODE_METRICS.titleFontSize,
    fontWeight,
    maxLineCount: NODE_METRICS.titleBaselines.length,
  });
}

/** @returns {string[]} At most two lines that fit a node, the last with an ellipsis if needed. */
export function wrapNodeTitle(title, fontWeight) {
  return fitNodeTitle(title, fontWeight).lines;
}

export function isNodeTitleTruncated(title, fontWeight) {
  return fitNodeTitle(title, fontWeight).isTruncated;
}

/** Returns as much of a status label as fits a node. */
export function truncateNodeStatus(label) {
  return truncateText(label, {
    width: NODE_WIDTH - NODE_METRICS.statusX - NODE_METRICS.paddingX,
    fontSize: NODE_METRICS.statusFontSize,
    fontWeight: NODE_METRICS.statusFontWeight,
  });
}
