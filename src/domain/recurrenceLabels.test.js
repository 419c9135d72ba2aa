import { describeRecurrence, formatFrequency } from './recurrenceLabels';

const NOW = new Date('2027-01-11T09:00').getTime();
const FORMATS = { uses24HourClock: true, isMonthFirst: false };
const RULE = { interval: 1, byWeekday: null, until: null, anchor: '2027-01-11T00:30' };

test.each([
  ['Every day', { freq: 'daily' }],
  ['Every 3 days, until 31 Mar', { freq: 'daily', interval: 3, until: '2027-03-31' }],
  ['Every week on Monday', { freq: 'weekly' }],
  ['Every 2 weeks on Mon, Wed and Sun', { freq: 'weekly', interval: 2, byWeekday: [7, 1, 3] }],
  ['Every week on weekdays', { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5] }],
  ['Every week on weekends', { freq: 'weekly', byWeekday: [6, 7] }],
  ['Every month on the 11th', { freq: 'monthly' }],
  [
    'Every month on the 30th (or the last of February)',
    { freq: 'monthly', anchor: '2027-01-30T09:00' },
  ],
  ['Every month on the last day', { freq: 'monthly', anchor: '2027-01-31T09:00' }],
  ['Every year on 11 Jan, until 1 Jan 2030', { freq: 'yearly', until: '2030-01-01' }],
])('describeRecurrence gives "%s"', (expected, fields) => {
  expect(describeRecurrence({ ...RULE, ...fields }, NOW, FORMATS)).toBe(expected);
});

test.each([
  ['Weekly', 1],
  ['Every 3 weeks', 3],
])('formatFrequency gives "%s"', (expected, interval) => {
  expect(formatFrequency({ freq: 'weekly', interval })).toBe(expected);
});
