import { formatDueChip, getDueUrgency } from './dateLabels';

const NOW = Date.parse('2027-01-11T09:00:00+01:00');
const EUROPEAN_FORMATS = { uses24HourClock: true, isMonthFirst: false };
const AMERICAN_FORMATS = { uses24HourClock: false, isMonthFirst: true };

test.each([
  ['2027-01-08T18:00:00+01:00', '8 Jan', 'Jan 8'],
  ['2027-01-10T23:59:00+01:00', 'Yesterday', 'Yesterday'],
  ['2027-01-11T17:30:00+01:00', '17:30', '5:30 PM'],
  ['2027-01-12T00:00:00+01:00', 'Tomorrow', 'Tomorrow'],
  ['2027-01-17T18:00:00+01:00', 'Sun', 'Sun'],
  ['2027-01-18T18:00:00+01:00', '18 Jan', 'Jan 18'],
  ['2028-01-18T18:00:00+01:00', '18 Jan 2028', 'Jan 18, 2028'],
])('the chip for %s reads %s, or %s in American formats', (dueAt, european, american) => {
  const labels = [EUROPEAN_FORMATS, AMERICAN_FORMATS].map((formats) =>
    formatDueChip(dueAt, NOW, formats),
  );

  expect(labels).toEqual([european, american]);
});

test.each([
  ['2027-01-11T08:59:00+01:00', 'overdue'],
  ['2027-01-11T23:59:00+01:00', 'today'],
  ['2027-01-12T00:00:00+01:00', 'later'],
])('a task due at %s is %s', (dueAt, expectedUrgency) => {
  expect(getDueUrgency(dueAt, NOW)).toBe(expectedUrgency);
});
