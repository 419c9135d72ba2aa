import { createAnchor } from './recurrence';
import { createRecurrenceForm, previewRecurrence } from './recurrenceForm';

const NOW = new Date('2027-01-11T09:00').getTime();

function previewForm(localDueTime, changes) {
  const task = { dueAt: new Date(localDueTime).toISOString(), startAt: null, recurrence: null };
  return previewRecurrence(task, { ...createRecurrenceForm(task, NOW), ...changes }, NOW);
}

test('a new rule is weekly on the due day', () => {
  const { dueAts } = previewForm('2027-01-13T08:00');

  expect(dueAts.map(createAnchor)).toEqual([
    '2027-01-13T08:00',
    '2027-01-20T08:00',
    '2027-01-27T08:00',
  ]);
});

test('the preview of an overdue task leaves out missed dates', () => {
  const { dueAts } = previewForm('2027-01-01T08:00', { freq: 'daily' });

  expect(createAnchor(dueAts[1])).toBe('2027-01-12T08:00');
});

test('the end is inclusive and shortens the preview', () => {
  const end = { hasEnd: true, endDate: new Date('2027-01-20T00:00') };

  expect(previewForm('2027-01-13T08:00', end).dueAts).toHaveLength(2);
});

test('a weekly rule needs a weekday', () => {
  expect(previewForm('2027-01-13T08:00', { weekdays: [] }).errorMessage).toMatch(/one day/);
});

test('the end cannot precede the first of the weekdays', () => {
  const changes = { weekdays: [5], hasEnd: true, endDate: new Date('2027-01-14T00:00') };

  expect(previewForm('2027-01-13T08:00', changes).errorMessage).toMatch(/first due day/);
});

test('the form of a stored rule holds that rule', () => {
  const recurrence = {
    freq: 'weekly',
    interval: 2,
    byWeekday: [1, 4],
    until: '2027-03-31',
    anchor: '2027-01-11T19:00',
    hideUntilDue: true,
  };
  const task = { dueAt: new Date(recurrence.anchor).toISOString(), recurrence };

  const preview = previewRecurrence(task, createRecurrenceForm(task, NOW), NOW);

  expect(preview.recurrence).toEqual(recurrence);
});
