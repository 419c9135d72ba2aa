import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import ReorderableList from 'react-native-reorderable-list';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import { pressButton } from '../../../test/helpers/interactions';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { completeTask } from '../../store/actions/completionActions';
import * as taskDetails from './taskDetails';

function getInstantAfter(hourCount) {
  return addHours(START_TIME, hourCount).toISOString();
}

async function renderPlan(plan) {
  const device = await createDevice();
  const ids = createPlan(device, plan);
  return { device, ...ids, navigation: await renderApp(device) };
}

function listRowTitles() {
  return screen
    .getAllByRole('button', { name: /^Complete / })
    .map(({ props }) => props.accessibilityLabel.replace('Complete ', ''));
}

afterEach(() => jest.restoreAllMocks());

test('overdue tasks come first, then dated ones, then the manual order', async () => {
  await renderPlan({
    tasks: [
      'Undated',
      { title: 'Next week', dueAt: getInstantAfter(170) },
      { title: 'Today', dueAt: getInstantAfter(2) },
      { title: 'Late', dueAt: getInstantAfter(-30) },
      'Undated too',
    ],
  });

  expect(listRowTitles()).toEqual(['Late', 'Today', 'Next week', 'Undated', 'Undated too']);
});

test('tapping the circle replaces the task with the one that it unlocks', async () => {
  await renderPlan({ tasks: ['Measure', 'Order'], links: [['Measure', 'Order']] });

  await pressButton('Complete Measure');

  await waitFor(() => expect(listRowTitles()).toEqual(['Order']));
});

test('a swipe completes the task', async () => {
  await renderPlan({ tasks: ['Measure', 'Order'] });

  await act(() => screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableWillOpen('right'));

  await waitFor(() => expect(listRowTitles()).toEqual(['Order']));
});

test('Undo brings a completed task back', async () => {
  await renderPlan({ tasks: ['Measure', 'Order'], links: [['Measure', 'Order']] });
  await pressButton('Complete Measure');

  await pressButton('Undo');

  expect(listRowTitles()).toEqual(['Measure']);
});

test('completing a task renders only the rows that changed', async () => {
  const { device, taskIds } = await renderPlan({
    tasks: ['First', 'Second', 'Measure', 'Fourth', 'Order', 'Last'],
    links: [['Measure', 'Order']],
  });
  const listTaskDetails = jest.spyOn(taskDetails, 'listTaskDetails');

  await act(async () => device.dispatch(completeTask(taskIds.Measure)));

  const renderedTitles = listTaskDetails.mock.calls.map(([view]) => view.task.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Order']));
});

test('a row counts the tasks that wait for it alone', async () => {
  await renderPlan({
    tasks: ['Measure', 'Order', 'Rewire', { title: 'Quote', delegated: true }],
    links: [
      ['Measure', 'Order'],
      ['Measure', 'Rewire'],
      ['Quote', 'Rewire'],
    ],
  });

  expect(screen.getByText('unlocks 1')).toBeOnTheScreen();
});

describe('hidden deadlines', () => {
  function renderThesis(hoursUntilDue) {
    return renderPlan({
      tasks: [
        'Outline',
        'Write',
        { title: 'Submit thesis', dueAt: getInstantAfter(hoursUntilDue) },
      ],
      links: [
        ['Outline', 'Write'],
        ['Write', 'Submit thesis'],
      ],
    });
  }

  test('an indirect prerequisite names the deadline', async () => {
    await renderThesis(4 * 24);

    expect(screen.getByRole('button', { name: 'Needed for Submit thesis' })).toHaveTextContent(
      /Fri$/,
    );
  });

  test('a deadline in four days has no card', async () => {
    await renderThesis(4 * 24);

    expect(screen.queryByText(/still waiting/)).toBeNull();
  });

  test('a deadline in three days has a card that opens its chain', async () => {
    const { navigation, projectId, taskIds } = await renderThesis(3 * 24);

    await pressButton(/still waiting/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Project',
      params: { projectId, focusTaskId: taskIds['Submit thesis'] },
    });
  });
});

describe('waiting tasks', () => {
  test('delegated tasks unfold under one heading per person', async () => {
    await renderPlan({
      tasks: [
        { title: 'Quote', delegated: true, delegatedTo: 'Electrician' },
        { title: 'Rewire', delegated: true, delegatedTo: 'electrician' },
      ],
    });

    await pressButton(/Delegated/);

    expect(screen.getAllByRole('heading', { name: /electrician/i })).toHaveLength(1);
  });

  test('a hidden task joins the list when its start time passes', async () => {
    const { device } = await renderPlan({
      tasks: [{ title: 'Sow', startAt: getInstantAfter(24) }],
    });
    expect(screen.queryByText('Sow')).toBeNull();

    device.services.clock.setTime(getInstantAfter(25));
    await act(async () => device.services.lifecycle.setForeground(true));

    expect(listRowTitles()).toEqual(['Sow']);
  });
});

describe('reordering', () => {
  test('a drag writes one edit', async () => {
    const { device } = await renderPlan({ tasks: ['Rake', 'Sow', 'Water'] });
    await pressButton('Reorder');
    act(() => device.services.connectivity.setOnline(false));

    act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 2, to: 0 }));

    expect(listActionableTitles(device)).toEqual(['Water', 'Rake', 'Sow']);
    expect(device.select((state) => state.replica.editQueue.size)).toBe(1);
  });

  test('a screen reader moves a task with an action', async () => {
    const { device } = await renderPlan({ tasks: ['Rake', 'Sow', 'Water'] });
    await pressButton('Reorder');

    await act(async () =>
      fireEvent(screen.getByText('Rake'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );

    expect(listActionableTitles(device)).toEqual(['Sow', 'Rake', 'Water']);
  });
});

test('offline, a banner says that changes are kept', async () => {
  const { device } = await renderPlan({ tasks: ['Measure'] });

  act(() => device.services.connectivity.setOnline(false));

  expect(screen.getByText('Offline. Changes are saved on this phone.')).toBeOnTheScreen();
});

test('a slow push shows "Syncing…"', async () => {
  const { device } = await renderPlan({ tasks: ['Measure', 'Order'] });
  device.services.server.interceptRequest = () => new Promise(() => {});

  await pressButton('Complete Measure');

  expect(await screen.findByText('Syncing…')).toBeOnTheScreen();
});
