import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getDistanceToRectangle } from '../../domain/canvas/rectangles';
import {
  getPanLimits,
  panViewport,
  toScenePoint,
  zoomViewport,
} from '../../domain/canvas/viewport';

const LONG_PRESS_DURATION = 300;
const PAN_MIN_DISTANCE = 8;
/** A finger that rests on a node near the border must not start to scroll the canvas. */
const LINK_MIN_DISTANCE = 12;

/** Returns the scene point under `screenPoint`, with the viewport's scale. */
export function readTouch(viewport, screenPoint) {
  'worklet';
  const current = viewport.read();
  return { ...toScenePoint(current, screenPoint), scale: current.scale };
}

function panBy({ viewport, bounds, size }, { changeX, changeY }) {
  'worklet';
  viewport.jumpTo(panViewport(viewport.read(), { x: changeX, y: changeY }, bounds, size));
}

function releasePan({ viewport, bounds, size }, { velocityX, velocityY }) {
  'worklet';
  const limits = getPanLimits(viewport.read(), bounds, size);
  viewport.startMomentum({ x: velocityX, y: velocityY }, limits);
}

/** Moves `draggableNode` when it starts on that node, and otherwise the viewport. */
function createPanGesture(canvas, { handleNodeDrop }) {
  const { viewport, draggableNode } = canvas;
  const { pointer, grabOffset, nodePosition } = canvas.drag;
  return Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      viewport.stopAnimation();
      const touch = readTouch(viewport, event);
      if (draggableNode === null || getDistanceToRectangle(touch, draggableNode) > 0) return;
      grabOffset.set({ x: touch.x - draggableNode.x, y: touch.y - draggableNode.y });
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1 && grabOffset.get() !== null) {
        grabOffset.set(null);
        pointer.set(null);
        nodePosition.set(null);
      }
      if (grabOffset.get() === null) panBy(canvas, event);
      else pointer.set({ x: event.x, y: event.y });
    })
    .onEnd((event, isReleased) => {
      const offset = grabOffset.get();
      pointer.set(null);
      if (offset !== null && draggableNode !== null && isReleased) {
        const touch = readTouch(viewport, event);
        const position = { x: touch.x - offset.x, y: touch.y - offset.y };
        nodePosition.set(position);
        scheduleOnRN(handleNodeDrop, draggableNode.taskId, position);
        return;
      }
      nodePosition.set(null);
      if (isReleased) releasePan(canvas, event);
    })
    .onFinalize(() => grabOffset.set(null));
}

/** The focal point comes from the touches, whose coordinates are always relative to the canvas. */
function createPinchGesture({ viewport, minScale, drag: { pinchCenter } }) {
  return Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      pinchCenter.set(second ? { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 } : null);
    })
    .onChange(({ scaleChange }) => {
      const focalPoint = pinchCenter.get();
      if (focalPoint === null) return;
      viewport.jumpTo(zoomViewport(viewport.read(), scaleChange, focalPoint, minScale));
    })
    .onFinalize(() => pinchCenter.set(null));
}

/** Links the node on which the finger has rested. It pans once `handleLinkStart` clears `linkEnd`. */
function createLinkGesture(canvas, { handleLinkStart, handleLinkEnd }) {
  const { viewport } = canvas;
  const { pointer, linkEnd } = canvas.drag;
  return Gesture.Pan()
    .withTestId('canvas-link')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION)
    .onStart((event) => {
      const touch = readTouch(viewport, event);
      linkEnd.set(touch);
      scheduleOnRN(handleLinkStart, touch);
    })
    .onChange((event) => {
      const hasMoved = Math.hypot(event.translationX, event.translationY) > LINK_MIN_DISTANCE;
      if (pointer.get() === null && !hasMoved) return;
      if (linkEnd.get() === null) panBy(canvas, event);
      else pointer.set({ x: event.x, y: event.y });
    })
    .onEnd((event, isReleased) => {
      if (isReleased && linkEnd.get() === null) releasePan(canvas, event);
      pointer.set(null);
      linkEnd.set(null);
      scheduleOnRN(handleLinkEnd, readTouch(viewport, event), isReleased);
    });
}

function createTapGesture({ viewport }, { handleTap }) {
  return Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(PAN_MIN_DISTANCE)
    .onEnd((event, isRecognized) => {
      if (isRecognized) scheduleOnRN(handleTap, readTouch(viewport, event));
    });
}

/**
 * @param {{ viewport, drag, bounds, size, minScale, draggableNode }} canvas Copied to the UI thread,
 *   so it must not hold the scene.
 * @param {ReturnType<import('./useTouchActions').useTouchActions>} actions
 */
export function createCanvasGesture(canvas, actions) {
  return Gesture.Race(
    createLinkGesture(canvas, actions),
    Gesture.Simultaneous(createPanGesture(canvas, actions), createPinchGesture(canvas)),
    createTapGesture(canvas, actions),
  );
}
