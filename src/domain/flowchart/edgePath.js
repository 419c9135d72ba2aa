/** @import { Point } from '../layout/computeLayout' */

export const EDGE_STROKE_WIDTH = 1.5;

const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_HALF_WIDTH = 4.5;

/** The line ends inside the arrowhead, so that no gap shows and the tip stays sharp. */
const LINE_END_INSET = ARROWHEAD_LENGTH - 1;

/** How far the control points of a U-turn lie from its ends. */
export const U_TURN_REACH = 40;

const SAMPLES_PER_CURVE = 16;

function formatPoint(x, y) {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** 1 when the edge leaves and enters its nodes rightwards, and -1 when it does so leftwards. */
function getHeading(points) {
  'worklet';
  return points[1].x < points[0].x ? -1 : 1;
}

/**
 * Returns one cubic curve for each segment, horizontal at both ends. A sloped segment becomes an
 * S-curve within its own x range, and a vertical one a U-turn.
 */
function buildCurves(points) {
  'worklet';
  let heading = getHeading(points);
  return points.slice(1).map((point, index) => {
    const start = points[index];
    const isLast = index === points.length - 2;
    const end = isLast ? { x: point.x - getHeading(points) * LINE_END_INSET, y: point.y } : point;
    if (start.x !== point.x) return { start, controlX: (start.x + end.x) / 2, end };
    const controlX = start.x + heading * U_TURN_REACH;
    heading = -heading;
    return { start, controlX, end };
  });
}

/**
 * @param {Point[]} points At least two.
 * @returns {string} SVG path data of the edge's line, to be stroked.
 */
export function buildEdgePath(points) {
  'worklet';
  const commands = buildCurves(points).map(({ start, controlX, end }) => {
    const endText = formatPoint(end.x, end.y);
    if (start.y === end.y) return `L${endText}`;
    return `C${formatPoint(controlX, start.y)} ${formatPoint(controlX, end.y)} ${endText}`;
  });
  return `M${formatPoint(points[0].x, points[0].y)}${commands.join('')}`;
}

/**
 * @param {Point[]} points At least two.
 * @returns {string} SVG path data of the triangle whose tip is the last point, to be filled.
 */
export function buildArrowheadPath(points) {
  'worklet';
  const { x, y } = points[points.length - 1];
  const baseX = x - getHeading(points) * ARROWHEAD_LENGTH;
  const upperCorner = formatPoint(baseX, y - ARROWHEAD_HALF_WIDTH);
  const lowerCorner = formatPoint(baseX, y + ARROWHEAD_HALF_WIDTH);
  return `M${formatPoint(x, y)}L${upperCorner}L${lowerCorner}Z`;
}

function getCurvePoint({ start, controlX, end }, progress) {
  const rest = 1 - progress;
  return {
    x: rest ** 3 * start.x + 3 * rest * progress * controlX + progress ** 3 * end.x,
    y: start.y + (end.y - start.y) * progress ** 2 * (3 - 2 * progress),
  };
}

/** Returns a polyline that follows the drawn line closely, for hit tests. */
export function sampleEdgePath(points) {
  const samples = [points[0]];
  for (const curve of buildCurves(points)) {
    const sampleCount = curve.start.y === curve.end.y ? 1 : SAMPLES_PER_CURVE;
    for (let sample = 1; sample <= sampleCount; sample += 1) {
      samples.push(getCurvePoint(curve, sample / sampleCount));
    }
  }
  return samples;
}
