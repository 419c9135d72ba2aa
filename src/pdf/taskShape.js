import { getNodeStyle } from '../domain/flowchart/nodeStyle';
import { lightColors } from '../ui/theme';
import { renderElement, renderIcon } from './svg';

/** @param {import('../domain/flowchart/nodeStyle').NodeStyle} style */
export function renderNodeShape(style, { x, y, width, height, cornerRadius }) {
  return renderElement('rect', {
    x,
    y,
    width,
    height,
    rx: cornerRadius,
    fill: style.fill,
    stroke: style.stroke,
    'stroke-width': style.strokeWidth,
    'stroke-dasharray': style.strokeDasharray,
  });
}

const BADGE_SHAPE = { x: 0, y: 0, width: 32, height: 32, cornerRadius: 10 };
const BADGE_ICON = { x: 7, y: 7, size: 18 };

/** Renders a miniature node of `size` points, with only its icon, for the legend and the list. */
export function renderStateBadge({ state, color }, iconName, { x, y, size }) {
  const style = getNodeStyle({ state, color }, lightColors);
  const transform = `translate(${x} ${y}) scale(${size / BADGE_SHAPE.width})`;
  return renderElement('g', { transform }, [
    renderNodeShape(style, BADGE_SHAPE),
    renderIcon(iconName, { ...BADGE_ICON, color: style.textColor }),
  ]);
}
