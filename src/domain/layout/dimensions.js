export const NODE_WIDTH = 148;
export const NODE_HEIGHT = 68;

export const COLUMN_GAP = 48;
export const COLUMN_PITCH = NODE_WIDTH + COLUMN_GAP;

/** The smallest vertical gap between two nodes. */
export const ROW_GAP = 32;
export const ROW_PITCH = NODE_HEIGHT + ROW_GAP;

/** The smallest vertical distance between two edges that cross the same column. */
export const LANE_PITCH = 16;

/** The vertical gap between two components. */
export const COMPONENT_GAP = 56;
