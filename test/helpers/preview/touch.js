import { setTimeout as sleep } from 'node:timers/promises';

const FRAME_DURATION_MS = 16;
const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 650;
const DROP_DELAY_MS = 150;
const PINCH_START_DISTANCE = 120;

/** Returns the point of `target`, which is a point or a locator (its centre). */
async function getPoint(target) {
  if ('x' in target) return target;
  // This also waits until the element is visible and has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/**
 * Returns gestures that reach the page as real touch events. Every target is a Playwright locator or
 * an `{ x, y }` point. With `isHeld`, the finger stays down until `releaseTouch()`.
 */
export function createTouchGestures(cdpSession) {
  function dispatchTouch(type, points) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function releaseTouch() {
    return dispatchTouch('touchEnd', []);
  }

  async function moveTouches(startPoints, endPoints) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const points = startPoints.map((start, index) =>
        interpolatePoint(start, endPoints[index], step / MOVE_STEP_COUNT),
      );
      await Promise.all([dispatchTouch('touchMove', points), sleep(FRAME_DURATION_MS)]);
    }
  }

  async function dragTouch(start, end, { delayMs, isHeld }) {
    await dispatchTouch('touchStart', [start]);
    await sleep(delayMs);
    await moveTouches([start], [end]);
    if (!isHeld) await releaseTouch();
  }

  async function tap(target) {
    await dispatchTouch('touchStart', [await getPoint(target)]);
    await releaseTouch();
  }

  async function longPress(target) {
    await dispatchTouch('touchStart', [await getPoint(target)]);
    await sleep(LONG_PRESS_DURATION_MS);
    await releaseTouch();
  }

  async function swipe(target, { dx = 0, dy = 0, isHeld = false }) {
    const start = await getPoint(target);
    await dragTouch(start, { x: start.x + dx, y: start.y + dy }, { delayMs: 0, isHeld });
  }

  async function longPressAndDrag(source, destination, { isHeld = false } = {}) {
    const start = await getPoint(source);
    const end = await getPoint(destination);
    await dragTouch(start, end, { delayMs: LONG_PRESS_DURATION_MS, isHeld: true });
    if (isHeld) return;
    // A release in motion starts a fling in Chromium, which then takes the next tap to stop it.
    await sleep(DROP_DELAY_MS);
    await releaseTouch();
  }

  /** A `scale` above 1 spreads the fingers. */
  async function pinch(target, scale) {
    const { x, y } = await getPoint(target);
    const getFingerPoints = (distance) => [
      { x: x - distance / 2, y },
      { x: x + distance / 2, y },
    ];
    const startPoints = getFingerPoints(PINCH_START_DISTANCE);
    await dispatchTouch('touchStart', startPoints);
    await moveTouches(startPoints, getFingerPoints(PINCH_START_DISTANCE * scale));
    await releaseTouch();
  }

  return { tap, longPress, swipe, longPressAndDrag, pinch, releaseTouch };
}
