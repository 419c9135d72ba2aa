import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { createDevice } from '../../../test/helpers/device';
import { openTab, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { createDatedTask } from '../../../test/helpers/schedule';
import { readClock } from '../../store/actions/appActions';

const BINS = createDatedTask('Bins', '2027-01-13T07:00', { freq: 'weekly' });

async function renderAgenda(plan) {
  const device = await createDevice();
  createPlan(device, plan);
  await renderApp(device);
  await openTab('Agenda');
  return device;
}

function getDayButton(name) {
  return screen.getByRole('button', { name });
}

async function swipeWeekStrip(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('week-strip-pan'), [{}, { translationX }]),
  );
}

test('without a due date the agenda says how to fill it', async () => {
  await renderAgenda({ tasks: ['Undated'] });

  expect(screen.getByText('Nothing is scheduled')).toBeOnTheScreen();
});

test('an overdue task shows its day in the overdue group', async () => {
  await renderAgenda({ tasks: [createDatedTask('Measure', '2027-01-10T18:00')] });

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('blocked and delegated tasks say why they wait', async () => {
  await renderAgenda({
    tasks: [
      { ...createDatedTask('Quotes', '2027-01-12T12:00'), delegated: true, delegatedTo: 'Sam' },
      createDatedTask('Order', '2027-01-15T09:00'),
    ],
    links: [['Quotes', 'Order']],
  });

  expect(screen.getByText('With Sam')).toBeOnTheScreen();
  expect(screen.getByText('Waits for Quotes')).toBeOnTheScreen();
});

test('future occurrences are listed, and only the due one can be completed', async () => {
  await renderAgenda({ tasks: [BINS] });

  expect(screen.getAllByText('Bins')).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: 'Complete Bins' })).toHaveLength(1);
});

test('later repeats are listed on request', async () => {
  await renderAgenda({ tasks: [BINS] });

  await pressButton('Show later repeats');

  expect(screen.getByRole('heading', { name: 'Wed 17 Feb' })).toBeOnTheScreen();
});

test('a picked day without tasks says so', async () => {
  await renderAgenda({ tasks: [createDatedTask('Dentist', '2027-01-11T15:00')] });

  await pressButton('Thursday 14 January');

  expect(getDayButton('Thursday 14 January')).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Thu 14 Jan' })).toBeOnTheScreen();
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
});

test('a swipe starts the list at the next week', async () => {
  await renderAgenda({ tasks: [BINS] });

  await swipeWeekStrip(-120);

  expect(getDayButton('Monday 18 January')).toBeSelected();
  expect(screen.queryByRole('heading', { name: 'Wed 13 Jan' })).toBeNull();
});

test('a swipe does not page into the past', async () => {
  await renderAgenda({ tasks: [BINS] });

  await swipeWeekStrip(120);

  expect(getDayButton('Monday 11 January')).toBeSelected();
});

test('a screen reader pages with an action, and Today returns', async () => {
  await renderAgenda({ tasks: [BINS] });
  const event = { nativeEvent: { actionName: 'nextWeek' } };
  await act(async () => fireEvent(getDayButton('Monday 11 January'), 'accessibilityAction', event));

  await pressButton('Today');

  expect(getDayButton('Monday 11 January')).toBeSelected();
});

test('after midnight the agenda starts on the new day', async () => {
  const device = await renderAgenda({ tasks: [BINS] });

  device.backend.clock.setTime(new Date('2027-01-12T00:00'));
  await act(async () => device.dispatch(readClock()));

  expect(screen.getByRole('heading', { name: 'Today · Tue 12 Jan' })).toBeOnTheScreen();
});

test('a completion on another tab shows on returning', async () => {
  await renderAgenda({ tasks: [createDatedTask('Dentist', '2027-01-11T15:00')] });
  await openTab('Actual');
  await pressButton('Complete Dentist');

  await openTab('Agenda');

  expect(await screen.findByText('Nothing is scheduled')).toBeOnTheScreen();
});
