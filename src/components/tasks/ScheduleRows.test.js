import { act, screen } from '@testing-library/react-native';

import { pickDate } from '../../../test/helpers/datePicker';
import { pressButton } from '../../../test/helpers/interactions';
import { createDatedTask, getLocalDueTime } from '../../../test/helpers/schedule';
import { pressControl, renderTaskDetail } from '../../../test/helpers/taskDetail';
import { selectTaskView } from '../../store/selectors/viewSelectors';

const UNDATED_PLAN = { tasks: ['Water'] };
const WEEKLY_PLAN = { tasks: [createDatedTask('Water', '2027-01-11T19:00', { freq: 'weekly' })] };

describe('Due', () => {
  test.each([
    ['18:00 for an undated task', UNDATED_PLAN, '2027-01-12T18:00'],
    ['the time of a dated task', WEEKLY_PLAN, '2027-01-12T19:00'],
  ])('a quick choice takes %s', async (_description, plan, expected) => {
    const { device, taskId } = await renderTaskDetail(plan);

    await pressButton('Due');
    await pressButton('Tomorrow');

    expect(getLocalDueTime(device, taskId)).toBe(expected);
  });

  test('the day and the time are picked separately', async () => {
    const { getTask } = await renderTaskDetail(UNDATED_PLAN);
    await pressButton('Due');

    await pickDate('Time', '1970-01-01T07:45:31');
    await pickDate('Day', '2027-07-02T13:13');
    await pressButton('Save');

    expect(getTask().dueAt).toBe('2027-07-02T05:45:00.000Z');
  });

  test('removing the date removes the rule', async () => {
    const { getTask } = await renderTaskDetail(WEEKLY_PLAN);

    await pressButton('Due');
    await pressButton('Remove due date');

    expect(getTask()).toMatchObject({ dueAt: null, recurrence: null });
  });

  test('the sheet keeps the choice after a failed write', async () => {
    const { device } = await renderTaskDetail(UNDATED_PLAN);
    await pressButton('Due');
    await pickDate('Day', '2027-02-02T12:00');
    device.services.database.setWritable(false);

    await pressButton('Save');

    expect(screen.getByLabelText('Day')).toHaveTextContent('Tue 2 Feb');
  });
});

describe('reminder permission', () => {
  test.each([
    ['a first due date', 'Due'],
    ['a rule that sets the first due date', 'Repeat'],
  ])('%s leads to the system prompt', async (_description, rowName) => {
    const { device } = await renderTaskDetail(UNDATED_PLAN);
    device.services.notifier.setPermission('undetermined');

    await pressButton(rowName);
    await pressButton('Save');
    await pressButton('Turn on reminders');

    expect(device.services.notifier.promptCount).toBe(1);
  });
});

describe('Repeat', () => {
  test('the editor shows the rule in words and its next three dates', async () => {
    await renderTaskDetail(WEEKLY_PLAN);
    await pressButton('Repeat');

    await pressControl('checkbox', 'Thursday');
    await pressButton('Increase the interval');

    expect(screen.getByText('Every 2 weeks on Mon and Thu')).toBeOnTheScreen();
    expect(screen.getByText('Mon 11 Jan · Thu 14 Jan · Mon 25 Jan, at 19:00')).toBeOnTheScreen();
  });

  test('the server accepts a rule with every option', async () => {
    const { device, getTask } = await renderTaskDetail(UNDATED_PLAN);
    await pressButton('Repeat');
    await pressButton('Monthly');
    await pressControl('switch', 'Hide until it is due');
    await pressControl('switch', 'End on a date');
    await pickDate('Last day', '2027-06-30T00:10');

    await pressButton('Save');
    await act(() => device.sync());

    expect(getTask().recurrence).toEqual({
      freq: 'monthly',
      interval: 1,
      byWeekday: null,
      until: '2027-06-30',
      anchor: '2027-01-11T18:00',
      hideUntilDue: true,
    });
  });

  test('a weekly rule without a weekday cannot be saved', async () => {
    await renderTaskDetail(WEEKLY_PLAN);
    await pressButton('Repeat');

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day of the week.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('removing the rule keeps the due date', async () => {
    const { getTask } = await renderTaskDetail(WEEKLY_PLAN);

    await pressButton('Repeat');
    await pressButton('Don’t repeat');

    expect(getTask()).toMatchObject({ dueAt: WEEKLY_PLAN.tasks[0].dueAt, recurrence: null });
  });

  test('Skip moves to the date that it names', async () => {
    const { device, taskId } = await renderTaskDetail(WEEKLY_PLAN);

    await pressButton('Skip to Mon 18 Jan');

    expect(getLocalDueTime(device, taskId)).toBe('2027-01-18T19:00');
  });
});

describe('Hide until', () => {
  test('the task is hidden until the start of the picked day', async () => {
    const { getTask } = await renderTaskDetail(UNDATED_PLAN);
    await pressButton('Hide until');

    await pickDate('Day', '2027-01-20T15:00');
    await pressButton('Save');

    expect(getTask().startAt).toBe('2027-01-19T23:00:00.000Z');
  });

  test('a day after the due date gets a warning', async () => {
    await renderTaskDetail(WEEKLY_PLAN);

    await pressButton('Hide until');

    expect(screen.getByText('It is due before then, on Mon 11 Jan.')).toBeOnTheScreen();
  });

  test('Show now makes a hidden task actionable', async () => {
    const { device, taskId } = await renderTaskDetail({
      tasks: [{ title: 'Water', startAt: '2027-01-19T23:00:00.000Z' }],
    });

    await pressButton('Hide until');
    await pressButton('Show now');

    expect(device.select(selectTaskView, taskId).state).toBe('actionable');
  });
});
