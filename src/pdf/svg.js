import {
  NODE_ICON_PATHS,
  NODE_ICON_STROKE_WIDTH,
  NODE_ICON_VIEW_BOX_SIZE,
} from '../domain/flowchart/nodeIcons';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

function formatAttribute([name, value]) {
  if (value === undefined) return '';
  return ` ${name}="${typeof value === 'number' ? Number(value.toFixed(3)) : escapeHtml(value)}"`;
}

/**
 * @param {Record<string, string|number|undefined>} attributes Escaped here; undefined is left out.
 * @param {string[]} [children] Markup from the functions of this module, never users' text.
 */
export function renderElement(name, attributes, children = []) {
  const attributeText = Object.entries(attributes).map(formatAttribute).join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

/** Renders one line of `text`, escaped, with its baseline at `y`. */
export function renderText(text, { x, y, fontSize, fontWeight, color, anchor, isStruckThrough }) {
  const attributes = {
    x,
    y,
    fill: color,
    'font-size': fontSize,
    'font-weight': fontWeight,
    'text-anchor': anchor,
    'text-decoration': isStruckThrough ? 'line-through' : undefined,
  };
  return renderElement('text', attributes, [escapeHtml(text)]);
}

export function renderIcon(iconName, { x, y, size, color }) {
  return renderElement('path', {
    d: NODE_ICON_PATHS[iconName],
    transform: `translate(${x} ${y}) scale(${size / NODE_ICON_VIEW_BOX_SIZE})`,
    fill: 'none',
    stroke: color,
    'stroke-width': NODE_ICON_STROKE_WIDTH,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

export function renderRule({ left, right, y, color }) {
  return renderElement('path', {
    d: `M${left} ${y}H${right}`,
    stroke: color,
    'stroke-width': 0.75,
  });
}
