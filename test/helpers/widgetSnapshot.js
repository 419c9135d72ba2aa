export const SNAPSHOT_TIME = Date.parse('2027-01-11T08:15');

const DUE_TIMES_BY_TITLE = {
  'Measure the walls': '2027-01-10T18:00',
  'Pick up paint samples': '2027-01-11T17:30',
  'Water the plants': '2027-01-12T19:00',
  'Renew passport': '2027-01-15T18:00',
  'Outline chapter two': null,
};

/** Five of six actionable tasks, whose ids are their indexes. */
export const FULL_SNAPSHOT = {
  isSignedIn: true,
  tasks: Object.entries(DUE_TIMES_BY_TITLE).map(([title, dueTime], index) => ({
    taskId: String(index),
    title,
    dueAt: dueTime && new Date(dueTime).toISOString(),
    color: '#6FD0D1',
  })),
  taskCount: 6,
  formats: { uses24HourClock: true, isMonthFirst: false },
  timeZoneOffset: -60,
  updatedAt: SNAPSHOT_TIME,
};

export const EMPTY_SNAPSHOT = { ...FULL_SNAPSHOT, tasks: [], taskCount: 0 };

export const SIGNED_OUT_SNAPSHOT = { ...EMPTY_SNAPSHOT, isSignedIn: false };
