import { createBackend, createDevice } from '../../../test/helpers/device';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { createDatedTask, getLocalDueTime } from '../../../test/helpers/schedule';
import { selectTask } from '../selectors/recordSelectors';
import { selectTaskView } from '../selectors/viewSelectors';
import { selectNotice } from '../slices/noticeSlice';
import { readClock } from './appActions';
import { completeTask, skipOccurrence } from './completionActions';
import { undoNotice } from './writeActions';

async function setUpLaundry(rule) {
  const device = await createDevice({ backend: createBackend({ purchased: true }) });
  const { taskIds } = createPlan(device, {
    tasks: [
      createDatedTask('Wash', '2027-01-11T10:00', { freq: 'weekly', ...rule }),
      createDatedTask('Dry', '2027-01-11T12:00', { freq: 'weekly' }),
    ],
    links: [['Wash', 'Dry']],
  });
  return { device, washId: taskIds.Wash, dryId: taskIds.Dry };
}

function setLocalTime(device, localDateTime) {
  device.backend.clock.setTime(new Date(localDateTime));
  device.dispatch(readClock());
}

test('weekly Wash unblocks weekly Dry for three weeks running', async () => {
  const { device, washId, dryId } = await setUpLaundry();
  const getDryState = () => device.select(selectTaskView, dryId).state;

  const statesByWeek = ['2027-01-11', '2027-01-18', '2027-01-25'].map((monday) => {
    setLocalTime(device, `${monday}T09:30`);
    const stateBeforeWash = getDryState();
    device.dispatch(completeTask(washId));
    const stateAfterWash = getDryState();
    setLocalTime(device, `${monday}T11:30`);
    device.dispatch(completeTask(dryId));
    return [stateBeforeWash, stateAfterWash, getDryState()];
  });

  expect(statesByWeek).toEqual(Array(3).fill(['blocked', 'actionable', 'blocked']));
  expect(getLocalDueTime(device, dryId)).toBe('2027-02-01T12:00');
});

test('a double tap completes one occurrence', async () => {
  const { device, washId } = await setUpLaundry();

  device.dispatch(completeTask(washId));
  device.dispatch(completeTask(washId));

  expect(getLocalDueTime(device, washId)).toBe('2027-01-18T10:00');
});

test('a deliberate second completion takes the next occurrence', async () => {
  const { device, washId } = await setUpLaundry();

  device.dispatch(completeTask(washId));
  device.backend.clock.advance(5000);
  device.dispatch(completeTask(washId));

  expect(getLocalDueTime(device, washId)).toBe('2027-01-25T10:00');
});

test('the last occurrence leaves the task done', async () => {
  const { device, washId } = await setUpLaundry({ until: '2027-01-17' });

  device.dispatch(completeTask(washId));

  expect(device.select(selectTask, washId).status).toBe('done');
});

test('Undo returns to the completed occurrence', async () => {
  const { device, washId } = await setUpLaundry({ hideUntilDue: true });
  const originalTask = device.select(selectTask, washId);
  device.dispatch(completeTask(washId));

  device.dispatch(undoNotice(device.select(selectNotice).id));

  const { dueAt, startAt, completedAt } = originalTask;
  expect(device.select(selectTask, washId)).toMatchObject({ dueAt, startAt, completedAt });
});

test('skipping an occurrence does not unblock the dependent', async () => {
  const { device, washId } = await setUpLaundry();

  device.dispatch(skipOccurrence(washId));

  expect(listActionableTitles(device)).toEqual(['Wash']);
});

test.each([
  ['2027-01-17T23:59', 'deferred'],
  ['2027-01-18T00:00', 'actionable'],
])('with hideUntilDue, at %s a completed task is %s', async (localDateTime, expectedState) => {
  const { device, washId } = await setUpLaundry({ hideUntilDue: true });
  device.dispatch(completeTask(washId));

  setLocalTime(device, localDateTime);

  expect(device.select(selectTaskView, washId).state).toBe(expectedState);
});
