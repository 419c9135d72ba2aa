import { createWidgetSnapshot, getWidgetContent, listContentChangeTimes } from './widgetContent';

const NOW = Date.parse('2027-01-11T08:15');

function createSnapshot(localDueTimes, overrides) {
  return createWidgetSnapshot({
    isSignedIn: true,
    actionableViews: localDueTimes.map((dueTime, index) => ({
      task: { id: `${index}`, title: 'Paint', dueAt: dueTime && new Date(dueTime).toISOString() },
      color: '#6FD0D1',
    })),
    formats: { uses24HourClock: true, isMonthFirst: false },
    now: NOW,
    ...overrides,
  });
}

function getContentAt(snapshot, time) {
  return getWidgetContent(snapshot, { now: new Date(time).getTime(), scheme: 'app.thenly' });
}

test('the widget shows five tasks and counts them all', () => {
  const { rows, countLabel } = getContentAt(createSnapshot(Array(7).fill(null)), NOW);
  expect([rows.length, countLabel]).toEqual([5, '7']);
});

test('a row links to its task', () => {
  expect(getContentAt(createSnapshot([null]), NOW).rows[0].url).toBe('app.thenly://task/0');
});

test.each([
  ['2027-01-11T23:59', { label: 'Tomorrow', urgency: 'later' }],
  ['2027-01-12T00:00', { label: '17:30', urgency: 'today' }],
  ['2027-01-12T17:31', { label: '17:30', urgency: 'overdue' }],
  ['2027-01-13T00:00', { label: 'Yesterday', urgency: 'overdue' }],
])('at %s, the chip of a task due on 12 January is %j', (time, expectedChip) => {
  expect(getContentAt(createSnapshot(['2027-01-12T17:30']), time).rows[0].chip).toEqual(
    expectedChip,
  );
});

test.each([
  ['2027-01-11T09:14', undefined],
  ['2027-01-11T09:15', 'Updated 08:15'],
  ['2027-01-12T07:00', 'Updated 11 Jan'],
])('at %s, the stale label is %s', (time, expectedLabel) => {
  expect(getContentAt(createSnapshot([null]), time).staleLabel).toBe(expectedLabel);
});

test('without tasks, the widget says so', () => {
  expect(getContentAt(createSnapshot([]), NOW).message.title).toBe('Nothing actionable');
});

test.each([
  ['signed out', createSnapshot([], { isSignedIn: false })],
  ['before the first launch', null],
])('%s, the widget asks to sign in', (_name, snapshot) => {
  expect(getContentAt(snapshot, NOW).message.title).toBe('Sign in to Thenly');
});

test('the timeline has the right content at every hour of two weeks with a clock change', () => {
  const now = Date.parse('2027-03-24T08:15');
  const dueTimes = ['2027-03-23T10:00', '2027-03-24T17:30', '2027-03-28T03:30', '2027-04-04T09:10'];
  const snapshot = createSnapshot(dueTimes, { now });
  const changeTimes = listContentChangeTimes(snapshot);

  for (let hour = 0; hour < 14 * 24; hour += 1) {
    const time = now + hour * 3_600_000;
    const entryTime = changeTimes.findLast((changeTime) => changeTime <= time);
    expect(getContentAt(snapshot, entryTime)).toEqual(getContentAt(snapshot, time));
  }
});
