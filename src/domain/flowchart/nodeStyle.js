import { ensureContrast, mixColors } from './contrast';

const TEXT_CONTRAST_RATIO = 4.5;
const OUTLINE_CONTRAST_RATIO = 3;

/** The opacity of what the tag filter does not match. */
export const DIMMED_OPACITY = 0.22;

/** Where a node's contents go, measured from its top left corner. */
export const NODE_METRICS = {
  cornerRadius: 16,
  paddingX: 12,
  titleFontSize: 13,
  titleBaselines: [22, 37],
  iconSize: 12,
  iconY: 46,
  statusX: 28,
  statusBaseline: 56,
  statusFontSize: 11,
  statusFontWeight: 600,
};

/** `tint` is the share of the task's colour in the fill. */
const APPEARANCE_BY_STATE = {
  actionable: { tint: 1, outlineTint: 1, textToken: 'onTaskColor' },
  away: { tint: 0.35, outlineTint: 1, textToken: 'text' },
  deferred: { tint: 0.35, outlineTint: 1, textToken: 'text' },
  delegated: { tint: 0.2, outlineTint: 1, textToken: 'text' },
  blocked: { tint: 0.2, outlineTint: 0.5, textToken: 'textMuted' },
  done: { tint: 0.1, outlineTint: 0.3, textToken: 'textMuted' },
};

/**
 * @typedef {object} NodeStyle
 * @property {string} fill Opaque, so that nothing shows through a node.
 * @property {string} stroke
 * @property {number} strokeWidth
 * @property {string|undefined} strokeDasharray
 * @property {string} textColor For the title, the icon and the status; at least 4.5:1 on `fill`.
 * @property {500|700} fontWeight Of the title.
 * @property {boolean} isStruckThrough
 */

/**
 * @param {{ state: import('../taskState').TaskState, color: string }} taskView
 * @param {Record<string, string>} colors The theme's light or dark colours.
 * @returns {NodeStyle}
 */
export function getNodeStyle({ state, color }, colors) {
  const { tint, outlineTint, textToken } = APPEARANCE_BY_STATE[state];
  const fill = mixColors(colors.surface, color, tint);
  const outline = mixColors(colors.surface, color, outlineTint);
  const isDashed = state === 'delegated';
  return {
    fill,
    stroke: isDashed ? ensureContrast(outline, fill, OUTLINE_CONTRAST_RATIO) : outline,
    strokeWidth: isDashed ? 1.75 : 1,
    strokeDasharray: isDashed ? '5 4' : undefined,
    textColor: ensureContrast(colors[textToken], fill, TEXT_CONTRAST_RATIO),
    fontWeight: state === 'actionable' ? 700 : 500,
    isStruckThrough: state === 'done',
  };
}
