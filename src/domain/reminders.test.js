import * as fc from 'fast-check';

import { describeLeadTime } from './reminderLabels';
import { createReminderPlanner, MAX_REMINDER_COUNT, planReminders } from './reminders';

const NOW = Date.parse('2027-01-11T09:00');
const MINUTE = 60_000;
const FORMATS = { uses24HourClock: true, isMonthFirst: false };

function createView(localDueTime, { task, ...view } = {}) {
  const dueAt = new Date(localDueTime).toISOString();
  return {
    task: { id: 'paint', title: 'Paint', dueAt, recurrence: null, ...task },
    project: { name: 'Kitchen' },
    state: 'actionable',
    ...view,
  };
}

function createDailyView(anchor, until = null) {
  return createView(anchor, {
    task: { recurrence: { freq: 'daily', interval: 1, until, anchor } },
  });
}

function createOptions(datedViews, options) {
  return { datedViews, snoozes: [], leadMinutes: 60, formats: FORMATS, ...options };
}

const plan = (datedViews, options) => planReminders(createOptions(datedViews, options), NOW);
const listTimes = (reminders) => reminders.map(({ at }) => at);
const parseTimes = (...localTimes) => localTimes.map((localTime) => Date.parse(localTime));

describe('times', () => {
  test('a task reminds at the lead time and at the due time', () => {
    expect(listTimes(plan([createView('2027-01-11T17:30')]))).toEqual(
      parseTimes('2027-01-11T16:30', '2027-01-11T17:30'),
    );
  });

  test('a lead time that has passed is skipped', () => {
    expect(listTimes(plan([createView('2027-01-11T09:30')]))).toEqual(
      parseTimes('2027-01-11T09:30'),
    );
  });

  test('a lead time of zero gives one reminder', () => {
    expect(plan([createView('2027-01-11T17:30')], { leadMinutes: 0 })).toHaveLength(1);
  });

  test('an overdue task has no reminder', () => {
    expect(plan([createView('2027-01-11T09:00')])).toEqual([]);
  });

  test('an overdue repeating task reminds of its future occurrences', () => {
    expect(listTimes(plan([createDailyView('2026-12-01T08:00', '2027-01-12')]))).toEqual(
      parseTimes('2027-01-12T07:00', '2027-01-12T08:00'),
    );
  });

  test('an occurrence is not announced before the previous one is due', () => {
    const reminders = plan([createDailyView('2027-01-11T18:00', '2027-01-12')], {
      leadMinutes: 1440,
    });
    expect(listTimes(reminders)).toEqual(parseTimes('2027-01-11T18:00', '2027-01-12T18:00'));
  });

  test('a task that repeats without end fills the limit', () => {
    expect(plan([createDailyView('2027-01-11T18:00')])).toHaveLength(MAX_REMINDER_COUNT);
  });

  test('a snooze that ends at the due time adds no second reminder', () => {
    const view = createView('2027-01-11T09:15');
    const snooze = { view, dueAt: view.task.dueAt, at: Date.parse(view.task.dueAt) };
    expect(plan([view], { snoozes: [snooze] })).toHaveLength(1);
  });

  test('the plan equals the earliest of all possible reminders', () => {
    const dueMinutes = fc.array(fc.integer({ min: -500, max: 3000 }), { size: 'large' });
    fc.assert(
      fc.property(dueMinutes, fc.integer({ min: 1, max: 1440 }), (minutes, leadMinutes) => {
        const dueTimes = minutes.map((minute) => NOW + minute * MINUTE).sort();
        const expectedTimes = dueTimes
          .flatMap((dueTime) => [dueTime - leadMinutes * MINUTE, dueTime])
          .filter((time) => time > NOW)
          .sort()
          .slice(0, MAX_REMINDER_COUNT);
        const views = dueTimes.map((dueTime) => createView(dueTime));
        expect(listTimes(plan(views, { leadMinutes }))).toEqual(expectedTimes);
      }),
      { seed: 14, numRuns: 40 },
    );
  });
});

describe('texts', () => {
  test.each([
    ['2027-01-11T17:30', 60, 'Due today at 17:30 · Kitchen'],
    ['2027-01-12T00:30', 60, 'Due tomorrow at 00:30 · Kitchen'],
    ['2027-01-15T17:30', 2880, 'Due Fri at 17:30 · Kitchen'],
    ['2027-01-11T17:30', 0, 'Due now · Kitchen'],
  ])('a task due %s, %i minutes before: %s', (dueTime, leadMinutes, expectedBody) => {
    expect(plan([createView(dueTime)], { leadMinutes })[0].body).toBe(expectedBody);
  });

  test('a snoozed reminder says when the task was due', () => {
    const view = createView('2027-01-10T17:30');
    const snoozes = [{ view, dueAt: view.task.dueAt, at: NOW + MINUTE }];
    expect(plan([view], { snoozes })[0].body).toBe('Was due yesterday at 17:30 · Kitchen');
  });

  test('a blocked task says what it waits for, and offers no Done', () => {
    const view = createView('2027-01-11T09:30', {
      state: 'blocked',
      blockingTasks: [{ title: 'Sand' }],
    });
    expect(plan([view])).toMatchObject([
      { body: 'Due now · Kitchen\nWaits for Sand', canComplete: false },
    ]);
  });

  test('a delegated task says who has it', () => {
    const view = createView('2027-01-11T09:30', {
      state: 'delegated',
      task: { delegatedTo: 'Sam' },
    });
    expect(plan([view])[0].body).toBe('Due now · Kitchen\nWith Sam');
  });

  test.each([
    [0, 'At the due time'],
    [90, '90 minutes before'],
    [60, '1 hour before'],
    [2880, '2 days before'],
  ])('a lead time of %i minutes reads "%s"', (leadMinutes, expectedLabel) => {
    expect(describeLeadTime(leadMinutes)).toBe(expectedLabel);
  });
});

describe('the planner', () => {
  const createPlanner = () =>
    createReminderPlanner(createOptions([createView('2027-01-11T12:00')]));

  test('reuses its plan until a reminder passes', () => {
    const getReminders = createPlanner();
    expect(getReminders(NOW)).toBe(getReminders(NOW + MINUTE));
  });

  test('plans again after a reminder has passed', () => {
    const getReminders = createPlanner();
    getReminders(NOW);
    expect(getReminders(Date.parse('2027-01-11T11:00'))).toHaveLength(1);
  });

  test('plans again after the clock is set back', () => {
    const getReminders = createPlanner();
    getReminders(Date.parse('2027-01-11T13:00'));
    expect(getReminders(NOW)).toHaveLength(2);
  });
});
