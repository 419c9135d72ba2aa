import { getDefaultDueDate, getDueFields, getRecurrenceFields } from './schedule';

const NOW = new Date('2027-01-11T09:00').getTime();
const WEEKLY = { freq: 'weekly', interval: 1, byWeekday: [1], until: null, hideUntilDue: false };
const MONTHLY = { ...WEEKLY, freq: 'monthly', byWeekday: null };
const UNDATED_TASK = { dueAt: null, startAt: null, recurrence: null };

function toInstant(localDateTime) {
  return new Date(localDateTime).toISOString();
}

function createTask(localDueTime, rule = null) {
  const task = { ...UNDATED_TASK, dueAt: toInstant(localDueTime) };
  return { ...task, ...getRecurrenceFields(task, rule, NOW) };
}

describe('getDefaultDueDate', () => {
  test.each([
    ['2027-01-11T17:59', '2027-01-11T18:00'],
    ['2027-01-11T18:00', '2027-01-12T18:00'],
    ['2027-03-27T20:00', '2027-03-28T18:00'],
  ])('at %s is %s', (now, expected) => {
    expect(getDefaultDueDate(new Date(now).getTime())).toEqual(new Date(expected));
  });
});

describe('getDueFields', () => {
  test('moves the anchor with the due date', () => {
    const task = createTask('2027-01-11T19:00', WEEKLY);

    const { recurrence } = getDueFields(task, toInstant('2027-01-13T08:30'));

    expect(recurrence.anchor).toBe('2027-01-13T08:30');
  });

  test('clears the rule with the due date', () => {
    const task = createTask('2027-01-11T19:00', WEEKLY);

    expect(getDueFields(task, null)).toEqual({ dueAt: null, recurrence: null });
  });

  test('keeps a due day that the weekdays exclude, and the weekdays', () => {
    const task = createTask('2027-01-11T19:00', { ...WEEKLY, byWeekday: [1, 4] });
    const dueAt = toInstant('2027-01-12T19:00');

    expect(getDueFields(task, dueAt)).toMatchObject({ dueAt, recurrence: { byWeekday: [1, 4] } });
  });

  test('changes nothing when the date is saved unchanged', () => {
    const task = createTask('2027-01-31T19:00', MONTHLY);

    expect(getDueFields(task, task.dueAt)).toEqual({});
  });

  test('moves startAt while hideUntilDue is on', () => {
    const task = createTask('2027-01-18T19:00', { ...WEEKLY, hideUntilDue: true });

    const { startAt } = getDueFields(task, toInstant('2027-01-20T19:00'));

    expect(startAt).toBe(toInstant('2027-01-20T00:00'));
  });

  test('leaves a startAt that the user set', () => {
    const task = { ...UNDATED_TASK, startAt: toInstant('2027-01-15T00:00') };

    expect(getDueFields(task, toInstant('2027-01-20T19:00'))).not.toHaveProperty('startAt');
  });
});

describe('getRecurrenceFields', () => {
  test('gives an undated task a due date and an anchor', () => {
    expect(getRecurrenceFields(UNDATED_TASK, MONTHLY, NOW)).toMatchObject({
      dueAt: toInstant('2027-01-11T18:00'),
      recurrence: { anchor: '2027-01-11T18:00' },
    });
  });

  test('moves the due date to the first of the weekdays', () => {
    const task = createTask('2027-01-15T07:00', { ...WEEKLY, byWeekday: [2, 4] });

    expect(task).toMatchObject({
      dueAt: toInstant('2027-01-19T07:00'),
      recurrence: { anchor: '2027-01-19T07:00', byWeekday: [2, 4] },
    });
  });

  test('leaves a single weekday to the anchor', () => {
    const { recurrence } = createTask('2027-01-11T19:00', { ...WEEKLY, byWeekday: [3] });

    expect(recurrence).toMatchObject({ byWeekday: null, anchor: '2027-01-13T19:00' });
  });

  test('sets the anchor again when the interval changes', () => {
    const task = {
      ...createTask('2027-01-11T19:00', WEEKLY),
      dueAt: toInstant('2027-01-18T19:00'),
    };

    const { recurrence } = getRecurrenceFields(task, { ...WEEKLY, interval: 2 }, NOW);

    expect(recurrence.anchor).toBe('2027-01-18T19:00');
  });

  test('keeps the 31st when only the end changes during February', () => {
    const task = {
      ...createTask('2027-01-31T19:00', MONTHLY),
      dueAt: toInstant('2027-02-28T19:00'),
    };

    const { recurrence } = getRecurrenceFields(task, { ...MONTHLY, until: '2027-12-31' }, NOW);

    expect(recurrence).toMatchObject({ anchor: '2027-01-31T19:00', until: '2027-12-31' });
  });

  test('hides the task until its due day when hideUntilDue goes on', () => {
    const task = createTask('2027-01-18T19:00', { ...WEEKLY, hideUntilDue: true });

    expect(task.startAt).toBe(toInstant('2027-01-18T00:00'));
  });

  test.each([
    ['hideUntilDue goes off', WEEKLY],
    ['the rule is removed', null],
  ])('shows the task again when %s', (_description, rule) => {
    const task = createTask('2027-01-18T19:00', { ...WEEKLY, hideUntilDue: true });

    expect(getRecurrenceFields(task, rule, NOW).startAt).toBeNull();
  });
});
