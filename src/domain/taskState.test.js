import { getTaskState, isDependencySatisfied } from './taskState';

const NOW = Date.parse('2027-01-11T08:00:00.000Z');
const MONDAY = '2027-01-04T08:00:00.000Z';
const TUESDAY = '2027-01-05T08:00:00.000Z';
const WEDNESDAY = '2027-01-06T08:00:00.000Z';
const FUTURE = '2027-02-01T08:00:00.000Z';

test.each([
  ['done', { status: 'done', delegated: true, startAt: FUTURE }, true, true],
  ['delegated', { status: 'open', delegated: true, startAt: FUTURE }, true, true],
  ['blocked', { status: 'open', delegated: false, startAt: FUTURE }, true, true],
  ['deferred', { status: 'open', delegated: false, startAt: FUTURE }, false, true],
  ['away', { status: 'open', delegated: false, startAt: MONDAY }, false, true],
  ['actionable', { status: 'open', delegated: false, startAt: null }, false, false],
])('%s takes precedence over the states after it', (expectedState, task, isBlocked, isAway) => {
  expect(getTaskState(task, { isBlocked, isAway, now: NOW })).toBe(expectedState);
});

test.each([
  ['never completed', MONDAY, null, null, false],
  ['completed before the link was made', TUESDAY, MONDAY, null, false],
  ['completed after the link was made', MONDAY, TUESDAY, null, true],
  ['completed before its dependent', MONDAY, TUESDAY, WEDNESDAY, false],
  ['completed after its dependent', MONDAY, WEDNESDAY, TUESDAY, true],
])(
  'a recurring prerequisite that was %s',
  (_name, createdAt, completedAt, dependentCompletedAt, isSatisfied) => {
    const prerequisite = { status: 'open', recurrence: { freq: 'weekly' }, completedAt };

    expect(
      isDependencySatisfied({ createdAt }, prerequisite, { completedAt: dependentCompletedAt }),
    ).toBe(isSatisfied);
  },
);
