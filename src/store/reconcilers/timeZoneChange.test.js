import { execFileSync } from 'node:child_process';

// Jest's sandbox cannot change the time zone, so a child process runs the device.
const TRAVEL_SCRIPT = `
  globalThis.afterEach = () => {};
  const helpers = require('../../../test/helpers/reminders');
  const anchor = '2027-01-11T10:30';
  const recurrence = { freq: 'daily', interval: 1, byWeekday: null, until: '2027-01-12', anchor };
  const tasks = [{ title: 'Paint', dueAt: helpers.getInstantAfter(90), recurrence }];
  helpers.startReconciledDevice({ tasks }).then(async ({ device, notifier, widget }) => {
    process.env.TZ = 'Europe/London';
    await helpers.reconcile(device);
    console.log(JSON.stringify({ reminders: notifier.listScheduled(), snapshot: widget.getSnapshot() }));
    process.exit();
  });
`;

describe('after travelling from Berlin to London', () => {
  let reminders;
  let snapshot;

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', TRAVEL_SCRIPT], {
      cwd: __dirname,
      env: { ...process.env, TZ: 'Europe/Berlin' },
    });
    ({ reminders, snapshot } = JSON.parse(output));
  });

  test('the current occurrence keeps its instant, and its text follows the local clock', () => {
    expect(reminders[0]).toMatchObject({
      at: Date.parse('2027-01-11T08:30Z'),
      body: 'Due today at 09:30 · Kitchen',
    });
  });

  test('a future occurrence keeps its local time', () => {
    expect(reminders.slice(2).map(({ at }) => new Date(at).toISOString())).toEqual([
      '2027-01-12T09:30:00.000Z',
      '2027-01-12T10:30:00.000Z',
    ]);
  });

  test('the widget is updated', () => {
    expect(snapshot.timeZoneOffset).toBe(0);
  });
});
