import { execFileSync } from 'node:child_process';

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import * as fc from 'fast-check';

import { createAnchor, getNextDueAt, listOccurrences } from './recurrence';
import cases from './recurrence.cases.json';

const MILLISECONDS_PER_HOUR = 3_600_000;

// Jest's sandbox cannot change the time zone, so a child process evaluates the cases.
const CASE_SCRIPT = `
  const { getNextDueAt } = require('./recurrence');
  const results = require('./recurrence.cases.json').map((testCase) => {
    process.env.TZ = testCase.timeZone;
    return [testCase.name, getNextDueAt(testCase)];
  });
  console.log(JSON.stringify(results));
`;

function createRecurrence(overrides) {
  const anchor = '2027-01-11T09:00';
  return { freq: 'daily', interval: 1, byWeekday: null, until: null, anchor, ...overrides };
}

function matchesRule(date, { freq, interval, byWeekday, anchor }) {
  const anchorDate = new Date(anchor);
  if (freq === 'daily') return differenceInCalendarDays(date, anchorDate) % interval === 0;
  if (freq === 'weekly') {
    return (
      differenceInCalendarISOWeeks(date, anchorDate) % interval === 0 &&
      (byWeekday ?? [getISODay(anchorDate)]).includes(getISODay(date))
    );
  }
  return (
    differenceInCalendarMonths(date, anchorDate) % (interval * (freq === 'yearly' ? 12 : 1)) ===
      0 && date.getDate() === Math.min(anchorDate.getDate(), getDaysInMonth(date))
  );
}

function scanForNextDueAt({ dueAt, recurrence, now }) {
  for (let dayOffset = 0; ; dayOffset += 1) {
    const date = addDays(recurrence.anchor, dayOffset);
    const isLateEnough =
      date > new Date(now) && date - new Date(dueAt) >= 12 * MILLISECONDS_PER_HOUR;
    if (isLateEnough && matchesRule(date, recurrence)) return date.toISOString();
  }
}

const instantArbitrary = fc
  .integer({ min: 0, max: 2 * 365 * 24 })
  .map((hours) => new Date(Date.UTC(2027, 0, 1, hours, 30)).toISOString());

const recurrenceArbitrary = fc.record({
  freq: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
  interval: fc.integer({ min: 1, max: 5 }),
  byWeekday: fc.option(fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 })),
  until: fc.constant(null),
  anchor: instantArbitrary.map(createAnchor),
});

describe('getNextDueAt', () => {
  let resultsByName;

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', CASE_SCRIPT], {
      cwd: __dirname,
    });
    resultsByName = new Map(JSON.parse(output));
  });

  test.each(cases)('$name ($timeZone)', ({ name, expected }) => {
    expect(resultsByName.get(name)).toBe(expected && new Date(expected).toISOString());
  });

  test('agrees with a day-by-day scan from the anchor', () => {
    const optionsArbitrary = fc.record({
      dueAt: instantArbitrary,
      now: instantArbitrary,
      recurrence: recurrenceArbitrary,
    });
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        expect(getNextDueAt(options)).toBe(scanForNextDueAt(options));
      }),
      { seed: 11, numRuns: 400 },
    );
  });

  test('throws on an invalid date', () => {
    const options = { dueAt: 'soon', now: '2027-01-11T08:00:00Z', recurrence: createRecurrence() };
    expect(() => getNextDueAt(options)).toThrow(RangeError);
  });
});

describe('listOccurrences', () => {
  const dueAt = '2027-01-11T08:00:00.000Z';

  test('includes an occurrence at endAt', () => {
    const endAt = '2027-01-13T08:00:00.000Z';
    expect(listOccurrences({ dueAt, recurrence: createRecurrence(), endAt })).toEqual([
      '2027-01-12T08:00:00.000Z',
      endAt,
    ]);
  });

  test('stops at until', () => {
    const recurrence = createRecurrence({ until: '2027-01-14' });
    expect(listOccurrences({ dueAt, recurrence, limit: 10 })).toHaveLength(3);
  });

  test('throws without endAt and limit', () => {
    expect(() => listOccurrences({ dueAt, recurrence: createRecurrence() })).toThrow(RangeError);
  });

  test('returns limit distinct instants in ascending order', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, (recurrence) => {
        const occurrences = listOccurrences({ dueAt, recurrence, limit: 20 });
        expect(occurrences).toHaveLength(20);
        expect(occurrences).toEqual([...new Set(occurrences)].sort());
      }),
      { seed: 12 },
    );
  });
});

test('createAnchor returns the local date and time', () => {
  expect(createAnchor('2027-07-31T22:30:00.000Z')).toBe('2027-08-01T00:30');
});
