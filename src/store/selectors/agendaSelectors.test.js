import { format } from 'date-fns/format';

import { createDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import { createDatedTask } from '../../../test/helpers/schedule';
import { createAgendaRange } from '../../domain/agenda';
import { updateTask } from '../actions/taskActions';
import { selectAgenda, selectToday } from './agendaSelectors';

async function setUpAgenda(tasks, localFirstDay) {
  const device = await createDevice();
  const { taskIds } = createPlan(device, { tasks });
  const firstDay = localFirstDay && new Date(`${localFirstDay}T00:00`).getTime();
  const range = createAgendaRange(device.select(selectToday), firstDay);
  return { device, taskIds, range, agenda: device.select(selectAgenda, range) };
}

function listTitles(entries) {
  return entries.map(({ view }) => view.task.title);
}

function getTitlesByDay({ days }) {
  return Object.fromEntries(
    days.map(({ day, entries }) => [format(day, 'd MMM'), listTitles(entries)]),
  );
}

test('tasks are grouped by local day, earliest first', async () => {
  const { agenda } = await setUpAgenda([
    createDatedTask('Midnight', '2027-01-13T00:00'),
    createDatedTask('Late', '2027-01-12T23:59'),
    createDatedTask('Early', '2027-01-12T00:30'),
  ]);

  expect(getTitlesByDay(agenda)).toEqual({ '12 Jan': ['Early', 'Late'], '13 Jan': ['Midnight'] });
});

test('undated and done tasks are left out', async () => {
  const doneTask = { ...createDatedTask('Done', '2027-01-12T10:00'), status: 'done' };
  const { agenda } = await setUpAgenda(['Undated', doneTask]);

  expect(agenda.days).toEqual([]);
});

test('only tasks of earlier days are overdue', async () => {
  const { agenda } = await setUpAgenda([
    createDatedTask('Yesterday', '2027-01-10T23:59'),
    createDatedTask('This morning', '2027-01-11T07:00'),
  ]);

  expect(listTitles(agenda.overdueEntries)).toEqual(['Yesterday']);
});

test('occurrences stand among the due dates by time, for three weeks', async () => {
  const { agenda } = await setUpAgenda([
    createDatedTask('Bins', '2027-01-11T10:00', { freq: 'weekly' }),
    createDatedTask('Dentist', '2027-01-18T15:00'),
  ]);

  expect(getTitlesByDay(agenda)).toEqual({
    '11 Jan': ['Bins'],
    '18 Jan': ['Bins', 'Dentist'],
    '25 Jan': ['Bins'],
  });
});

test('a due date beyond the occurrences is still listed', async () => {
  const { agenda } = await setUpAgenda([createDatedTask('Passport', '2031-06-01T10:00')]);

  expect(getTitlesByDay(agenda)).toEqual({ '1 Jun': ['Passport'] });
});

test('the occurrences of an overdue task continue tomorrow', async () => {
  const { agenda } = await setUpAgenda([
    createDatedTask('Pills', '2026-12-01T20:00', { freq: 'daily', until: '2027-01-13' }),
  ]);

  expect(getTitlesByDay(agenda)).toEqual({ '12 Jan': ['Pills'], '13 Jan': ['Pills'] });
});

test.each([
  ['2027-01-31', false],
  ['2027-02-01', true],
])('with a rule until %s, hasLaterOccurrences is %s', async (until, expected) => {
  const { agenda } = await setUpAgenda([
    createDatedTask('Pills', '2027-01-11T20:00', { freq: 'daily', until }),
  ]);

  expect(agenda.hasLaterOccurrences).toBe(expected);
});

test('a later week starts on its Monday, without the overdue group', async () => {
  const { agenda } = await setUpAgenda(
    [createDatedTask('Rent', '2027-01-01T00:00', { freq: 'monthly' })],
    '2027-03-03',
  );

  expect(agenda.overdueEntries).toEqual([]);
  expect(getTitlesByDay(agenda)).toEqual({ '1 Mar': ['Rent'] });
});

test('a daily task has one entry a day across a clock change', async () => {
  const { agenda } = await setUpAgenda(
    [createDatedTask('Pills', '2027-01-11T23:30', { freq: 'daily' })],
    '2027-03-22',
  );

  expect(agenda.days.map(({ entries }) => entries.length)).toEqual(Array(21).fill(1));
});

test('daily tasks that start together keep their own intervals and ends', async () => {
  const { agenda } = await setUpAgenda([
    createDatedTask('A', '2027-01-12T08:00', { freq: 'daily', until: '2027-01-13' }),
    createDatedTask('B', '2027-01-12T08:00', { freq: 'daily', until: '2027-01-14' }),
    createDatedTask('C', '2027-01-11T08:00', { freq: 'daily', until: '2027-01-14', interval: 2 }),
  ]);

  expect(getTitlesByDay(agenda)).toMatchObject({ '13 Jan': ['C', 'A', 'B'], '14 Jan': ['B'] });
});

test('an edit reuses the occurrences of the other tasks', async () => {
  const { device, taskIds, range, agenda } = await setUpAgenda([
    createDatedTask('Bins', '2027-01-11T10:00', { freq: 'weekly' }),
    createDatedTask('Dentist', '2027-01-12T15:00'),
  ]);

  device.dispatch(updateTask(taskIds.Dentist, { title: 'Doctor' }));

  expect(device.select(selectAgenda, range).days.at(-1).entries[0]).toBe(
    agenda.days.at(-1).entries[0],
  );
});
