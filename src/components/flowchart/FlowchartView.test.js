import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { BackHandler } from 'react-native';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import {
  CANVAS_SIZE,
  dragCanvas,
  findNodeCenter,
  getNode,
  layOutCanvas,
  longPressAndDrag,
  queryNode,
  renderFlowchart,
  tapCanvas,
} from '../../../test/helpers/flowchart';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createTask, deleteTask } from '../../store/actions/taskActions';
import { selectTask } from '../../store/selectors/recordSelectors';

const PAIR = { tasks: ['A', 'B'], links: [['A', 'B']] };
const EMPTY_POINT = { x: 200, y: 40 };

const querySheet = (title) => screen.queryByLabelText(new RegExp(`^Details of ${title}\\.`));

/** Returns the chain "1" → "2" → …, of which the first `doneCount` tasks are done. */
function createChain(length, doneCount = 0) {
  const titles = Array.from({ length }, (_, index) => String(index + 1));
  return {
    tasks: titles.map((title, index) => ({ title, status: index < doneCount ? 'done' : 'open' })),
    links: titles.slice(1).map((title, index) => [titles[index], title]),
  };
}

async function expectNodeInView(title) {
  const { x } = await findNodeCenter(title);
  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(CANVAS_SIZE.width);
}

async function tapArrow(fromTitle, toTitle) {
  const [start, end] = [await findNodeCenter(fromTitle), await findNodeCenter(toTitle)];
  await tapCanvas({ x: (start.x + end.x) / 2, y: start.y + 15 });
}

async function submitQuickAdd(title) {
  await enterText('Task title', title);
  await pressButton('Add task');
}

afterEach(() => jest.restoreAllMocks());

describe('the viewport', () => {
  test('opens on the actionable task, and mounts nothing far from it', async () => {
    await renderFlowchart(createChain(20, 10));

    await expectNodeInView('11');
    expect([queryNode('1'), queryNode('20')]).toEqual([null, null]);
  });

  test('opens on the focused task, with its sheet', async () => {
    await renderFlowchart(createChain(20), { focusTitle: '15' });

    await expectNodeInView('15');
    expect(querySheet('15')).toBeOnTheScreen();
  });

  test('keeps its centre when the phone is rotated', async () => {
    await renderFlowchart(PAIR);
    const { x, y } = await findNodeCenter('A');

    await layOutCanvas({ width: CANVAS_SIZE.width + 400, height: CANVAS_SIZE.height - 400 });

    expect(await findNodeCenter('A')).toEqual({ x: x + 200, y: y - 200 });
  });

  test('stays still on the screen when a banner takes height from the canvas', async () => {
    await renderFlowchart(PAIR);
    const { x, y } = await findNodeCenter('A');

    await layOutCanvas({ ...CANVAS_SIZE, height: CANVAS_SIZE.height - 60 });

    expect(await findNodeCenter('A')).toEqual({ x, y: y - 60 });
  });

  test('stays still when another device adds a task', async () => {
    const { device, projectId, taskIds } = await renderFlowchart(createChain(6));
    const center = await findNodeCenter('1');
    const otherDevice = await createDevice({ backend: device.backend });

    await act(async () => {
      otherDevice.dispatch(createTask({ projectId, title: '0' }, { dependentId: taskIds[1] }));
      await otherDevice.sync();
      await device.sync();
    });

    expect(getNode('0')).toBeOnTheScreen();
    expect(await findNodeCenter('1')).toEqual(center);
  });

  test('follows a task that is added here', async () => {
    await renderFlowchart(createChain(6), { focusTitle: '1' });
    await pressButton('Add before');

    await submitQuickAdd('0');

    await expectNodeInView('0');
  });
});

describe('a selected task', () => {
  test('is deselected by a tap on empty canvas', async () => {
    await renderFlowchart(PAIR, { focusTitle: 'A' });

    await tapCanvas(EMPTY_POINT);

    expect(querySheet('A')).toBeNull();
  });

  test('is deselected by the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderFlowchart(PAIR);
    await tapCanvas('A');
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => {
      expect(handleBackPress()).toBe(true);
    });

    expect(querySheet('A')).toBeNull();
  });

  test('is deselected when it is deleted', async () => {
    const { device, taskIds } = await renderFlowchart(PAIR, { focusTitle: 'A' });

    await act(async () => device.dispatch(deleteTask(taskIds.A)));

    expect(querySheet('A')).toBeNull();
  });

  test('opens its details on a second tap', async () => {
    const { navigation } = await renderFlowchart(PAIR, { focusTitle: 'A' });

    await tapCanvas('A');

    expect(navigation.getCurrentRoute().name).toBe('TaskDetail');
  });

  test('can be reopened when it is done', async () => {
    const { device, taskIds } = await renderFlowchart(createChain(2, 1), { focusTitle: '1' });

    await pressButton('Reopen');

    expect(device.select(selectTask, taskIds[1]).status).toBe('open');
  });

  test('stores the position to which it is dragged', async () => {
    const { device, taskIds } = await renderFlowchart(PAIR, { focusTitle: 'A' });
    const { x, y } = await findNodeCenter('A');

    await dragCanvas('A', { x: x + 20, y: y - 100 });

    expect(device.select(selectTask, taskIds.A).position).toEqual({ x: 20, y: -100 });
  });

  test('is linked by Link and a tap on the target', async () => {
    const { listLinks } = await renderFlowchart({ tasks: ['A', 'B'] }, { focusTitle: 'B' });
    await pressButton('Link');

    await tapCanvas('A');

    expect(listLinks()).toEqual([['B', 'A']]);
  });
});

describe('a long press', () => {
  test('released on empty canvas adds a dependent task', async () => {
    const { listLinks } = await renderFlowchart({ tasks: ['A'] });

    await longPressAndDrag('A', EMPTY_POINT);
    await submitQuickAdd('B');

    expect(listLinks()).toEqual([['A', 'B']]);
  });

  test('released on its own node selects it', async () => {
    await renderFlowchart(PAIR);

    await longPressAndDrag('A', 'A');

    expect(querySheet('A')).toBeOnTheScreen();
  });

  test('gives a haptic signal when it starts, reaches a target and links', async () => {
    const { device } = await renderFlowchart({ tasks: ['A', 'B'] });

    await longPressAndDrag('A', 'B');

    expect(device.services.haptics.signals).toEqual(['contact', 'contact', 'contact']);
  });
});

describe('a tapped arrow', () => {
  test('can be deleted', async () => {
    const { listLinks } = await renderFlowchart(PAIR);
    await tapArrow('A', 'B');

    await pressButton('Delete link');

    expect(listLinks()).toEqual([]);
  });

  test('comes back with Undo', async () => {
    const { listLinks } = await renderFlowchart(PAIR);
    await tapArrow('A', 'B');
    await pressButton('Delete link');

    await pressButton('Undo');

    expect(listLinks()).toEqual(PAIR.links);
  });

  test('takes an inserted task', async () => {
    const { listLinks } = await renderFlowchart(PAIR);
    await tapArrow('A', 'B');
    await pressButton('Insert a task');

    await submitQuickAdd('C');

    expect(listLinks().sort()).toEqual([
      ['A', 'C'],
      ['C', 'B'],
    ]);
  });
});

test.each([
  ['a long press', () => longPressAndDrag('A', 'B')],
  ['Link', () => pressButton('Link')],
])('after the trial, %s opens the Paywall', async (_, startLinking) => {
  const { device, navigation } = await renderFlowchart({ tasks: ['A', 'B'] }, { focusTitle: 'A' });
  act(() => device.backend.clock.setTime(addDays(START_TIME, 15)));

  await startLinking();

  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('hiding completed tasks removes their nodes', async () => {
  await renderFlowchart(createChain(2, 1));
  await pressButton('Project menu');

  await pressButton('Hide completed');

  expect(queryNode('1')).toBeNull();
  await expectNodeInView('2');
});

test('a screen reader is pointed to the List view', async () => {
  await renderFlowchart(PAIR);

  expect(screen.getByLabelText(/2 tasks, 1 ready\. Switch to the List view/)).toBeOnTheScreen();
});
