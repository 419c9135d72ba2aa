import { createDocumentOptions } from '../../../test/print/documentOptions';
import { NODE_ICON_PATHS } from './nodeIcons';
import { getNodeStatus } from './nodeStatus';

test.each([
  [{}, [], 'play', 'Ready'],
  [{ dueAt: '2027-01-11T16:30:00.000Z' }, [], 'clock', 'Today 17:30'],
  [{ dueAt: '2027-01-10T16:30:00.000Z' }, [], 'clock', 'Yesterday'],
  [
    {},
    [
      [1, 0],
      [2, 0],
    ],
    'lock',
    'Waits for 2',
  ],
  [{ delegated: true, delegatedTo: 'Electrician' }, [], 'user', 'Electrician'],
  [{ delegated: true }, [], 'user', 'Delegated'],
  [{ startAt: '2027-01-15T08:00:00.000Z' }, [], 'hourglass', 'Starts Fri'],
  [{ placeId: 'store' }, [], 'pin', 'Hardware store'],
  [{ status: 'done' }, [], 'check', 'Done'],
])('a task with %j and links %j shows %s and "%s"', (fields, links, iconName, label) => {
  const { taskViewsById, now, formats } = createDocumentOptions({ tasks: [fields, {}, {}], links });
  expect(getNodeStatus(taskViewsById.get('t0'), now, formats)).toEqual({ iconName, label });
  expect(NODE_ICON_PATHS).toHaveProperty(iconName);
});
