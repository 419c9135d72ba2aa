import { formatSyncLabel } from './syncLabel';

const SYNCED_STATE = {
  syncStatus: 'synced',
  queuedEditCount: 0,
  now: Date.parse('2027-01-11T09:41:00'),
  formats: { uses24HourClock: true, isMonthFirst: false },
};

test.each([
  // `now` changes once a minute, so the last sync can be later than it.
  ['Synced just now', { lastSyncedAt: Date.parse('2027-01-11T09:41:30') }],
  ['Synced 59 min ago', { lastSyncedAt: Date.parse('2027-01-11T08:42:00') }],
  ['Synced at 08:41', { lastSyncedAt: Date.parse('2027-01-11T08:41:00') }],
  ['Synced on 9 Jan', { lastSyncedAt: Date.parse('2027-01-09T20:00:00') }],
  ['Syncing…', { syncStatus: 'syncing', queuedEditCount: 1 }],
  ['2 changes not synced', { syncStatus: 'offline', queuedEditCount: 2 }],
  ['Not synced yet', { syncStatus: 'offline', lastSyncedAt: null }],
])('the label can be "%s"', (expectedLabel, state) => {
  expect(formatSyncLabel({ ...SYNCED_STATE, ...state })).toBe(expectedLabel);
});
