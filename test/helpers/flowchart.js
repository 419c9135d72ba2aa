import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { Rect, Text } from 'react-native-svg';

import { NODE_HEIGHT, NODE_WIDTH } from '../../src/domain/layout/dimensions';
import { selectProjectView } from '../../src/store/selectors/viewSelectors';
import { createDevice } from './device';
import { createPlan } from './plan';
import { renderApp } from './renderApp';

export const CANVAS_SIZE = { width: 390, height: 700 };

const SETTLE_INTERVAL = 100;

/** Gives the flowchart a size, without which it draws nothing. Jest does not lay out views. */
export async function layOutCanvas(size = CANVAS_SIZE) {
  const canvas = await screen.findByTestId('flowchart');
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: size } }));
}

/**
 * Opens the flowchart of a synced project.
 * @param {Parameters<typeof createPlan>[1]} plan
 * @param {{ focusTitle?: string }} [options]
 */
export async function renderFlowchart(plan, { focusTitle } = {}) {
  const device = await createDevice();
  const { projectId, taskIds } = createPlan(device, plan);
  const params = { projectId, focusTaskId: taskIds[focusTitle] };
  const navigation = await renderApp(device, 'Project', params);
  await layOutCanvas();

  /** Returns the project's dependencies as pairs of titles. */
  function listLinks() {
    const { dependencies, tasksById } = device.select(selectProjectView, projectId).graph;
    return dependencies.map(({ fromTaskId, toTaskId }) =>
      [fromTaskId, toTaskId].map((taskId) => tasksById.get(taskId).title),
    );
  }
  return { device, navigation, projectId, taskIds, listLinks };
}

export function getNode(title) {
  return screen.getByTestId(`node:${title}`);
}

export function queryNode(title) {
  return screen.queryByTestId(`node:${title}`);
}

/** Returns what the node of the task `title` draws. */
export function getNodeAppearance(title) {
  const node = getNode(title);
  const card = node.findAllByType(Rect).at(-1);
  const texts = node.findAllByType(Text);
  return {
    opacity: node.props.fillOpacity ?? 1,
    fill: card.props.fill,
    isDashed: card.props.strokeDasharray !== undefined,
    fontFamily: texts[0].props.fontFamily,
    status: texts.at(-1).props.children,
  };
}

/** Maps the node's centre through the animated transform of every group around it. */
function readNodeCenter(title) {
  let point = { x: NODE_WIDTH / 2, y: NODE_HEIGHT / 2 };
  for (let element = getNode(title); element !== null; element = element.parent) {
    const transform = element.props.jestAnimatedProps?.value.transform;
    if (transform === undefined) continue;
    const { translateX, translateY, scale } = Object.assign({}, ...transform);
    point = { x: point.x * scale + translateX, y: point.y * scale + translateY };
  }
  return point;
}

/** Returns the centre of the node on the canvas, once it has stopped moving. */
export function findNodeCenter(title) {
  return waitFor(async () => {
    const center = readNodeCenter(title);
    await new Promise((resolve) => setTimeout(resolve, SETTLE_INTERVAL));
    expect(readNodeCenter(title)).toEqual(center);
    return center;
  });
}

/** A `target` is a task's title or a point on the canvas. */
function findPoint(target) {
  return typeof target === 'string' ? findNodeCenter(target) : target;
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

async function fireDrag(testId, source, target) {
  const start = await findPoint(source);
  const end = await findPoint(target);
  const atRest = { velocityX: 0, velocityY: 0 };
  const startEvent = { ...start, ...atRest, translationX: 0, translationY: 0 };
  const translation = { translationX: end.x - start.x, translationY: end.y - start.y };
  const endEvent = { ...end, ...atRest, ...translation };
  await fireGesture(testId, [
    { state: State.BEGAN, ...startEvent },
    { state: State.ACTIVE, ...startEvent },
    { state: State.ACTIVE, ...endEvent },
    { state: State.END, ...endEvent },
  ]);
}

export async function tapCanvas(target) {
  const point = await findPoint(target);
  await fireGesture('canvas-tap', [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
}

export function dragCanvas(source, target) {
  return fireDrag('canvas-pan', source, target);
}

export function longPressAndDrag(source, target) {
  return fireDrag('canvas-link', source, target);
}
