import { COLUMN_GAP, COLUMN_PITCH, COMPONENT_GAP, NODE_HEIGHT, ROW_PITCH } from './dimensions';

/** Two columns fit an upright phone. */
const MINIMUM_COLUMN_COUNT = 2;
const MAXIMUM_ASPECT_RATIO = 2.5;

// The count doubles instead of growing steadily, so that adding a task rarely reflows the rest.
function chooseColumnCount(components, gap) {
  const totalHeight = components.reduce(
    (sum, { columnCount, height }) => sum + columnCount * (height + gap),
    0,
  );
  let columnCount = MINIMUM_COLUMN_COUNT;
  while (totalHeight / columnCount > MAXIMUM_ASPECT_RATIO * columnCount * COLUMN_PITCH) {
    columnCount *= 2;
  }
  return components.reduce(
    (count, component) => Math.max(count, component.columnCount),
    columnCount,
  );
}

/** Fills rows from left to right, starting at `top`. Returns the bottom of the last row. */
function fillRows(components, { top, rowGap, spacerColumnCount }) {
  const columnCount = chooseColumnCount(components, rowGap);
  let column = 0;
  let rowTop = top;
  let bottom = top;
  components.forEach((component) => {
    if (column + component.columnCount > columnCount) {
      column = 0;
      rowTop = bottom + rowGap;
    }
    component.left = column * COLUMN_PITCH;
    component.top = rowTop;
    column += component.columnCount + spacerColumnCount;
    bottom = Math.max(bottom, rowTop + component.height);
  });
  return bottom;
}

/**
 * Sets each component's `left` and `top`: linked tasks first, then a grid of the unlinked ones.
 * All components share one set of columns.
 * @param {import('./components').Component[]} components
 * @returns {{ width: number, height: number }}
 */
export function packComponents(components) {
  const linked = components.filter(({ edges }) => edges.length > 0);
  const unlinked = components.filter(({ edges }) => edges.length === 0);

  let height = fillRows(linked, { top: 0, rowGap: COMPONENT_GAP, spacerColumnCount: 1 });
  if (unlinked.length > 0) {
    const top = linked.length > 0 ? height + COMPONENT_GAP : 0;
    height = fillRows(unlinked, { top, rowGap: ROW_PITCH - NODE_HEIGHT, spacerColumnCount: 0 });
  }
  const width = components.reduce(
    (right, { left, columnCount }) =>
      Math.max(right, left + columnCount * COLUMN_PITCH - COLUMN_GAP),
    0,
  );
  return { width, height };
}
