import { startDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import { createTags, listTaskTagNames } from '../../../test/helpers/tags';
import { MAX_TAGS_PER_TASK } from '../../domain/limits';
import { selectTags, selectTask } from '../selectors/recordSelectors';
import { noticeClosed, selectNotice } from '../slices/noticeSlice';
import { addTaskTag, createTaskTag, deleteTag, removeTaskTag } from './tagActions';
import { deleteTask } from './taskActions';
import { undoNotice } from './writeActions';

const FULL_TAG_NAMES = Array.from({ length: MAX_TAGS_PER_TASK }, (_, index) => `Tag ${index}`);

async function createTaggedTask(tagNames) {
  const device = await startDevice();
  const tagIds = createTags(device, tagNames);
  const { taskIds } = createPlan(device, { tasks: [{ title: 'Task', tagIds }] });
  return { device, tagIds, taskId: taskIds.Task };
}

test('a tag created for a task reaches a second device with it', async () => {
  const { device, taskId } = await createTaggedTask(['Paint']);

  device.dispatch(createTaskTag(taskId, 'Weekend'));
  await device.sync();

  const secondDevice = await startDevice({ backend: device.backend });
  expect(listTaskTagNames(secondDevice, taskId)).toEqual(['Paint', 'Weekend']);
});

test('adding a tag that the task has changes nothing', async () => {
  const { device, taskId, tagIds } = await createTaggedTask(['Paint']);

  device.dispatch(addTaskTag(taskId, tagIds[0]));

  expect(listTaskTagNames(device, taskId)).toEqual(['Paint']);
});

test('removing a tag from a task keeps its other tags', async () => {
  const { device, taskId, tagIds } = await createTaggedTask(['Paint', 'Weekend']);

  device.dispatch(removeTaskTag(taskId, tagIds[0]));

  expect(listTaskTagNames(device, taskId)).toEqual(['Weekend']);
});

test('at the limit, no tag is created and the message names the limit', async () => {
  const { device, taskId } = await createTaggedTask(FULL_TAG_NAMES);

  device.dispatch(createTaskTag(taskId, 'One more'));

  expect(device.select(selectTags)).toHaveLength(MAX_TAGS_PER_TASK);
  expect(device.select(selectNotice).message).toBe('A task can have up to 100 tags.');
});

test('a deleted tag does not count towards the limit', async () => {
  const { device, taskId } = await createTaggedTask(FULL_TAG_NAMES);
  device.dispatch(deleteTag(device.select(selectTags)[0]));

  device.dispatch(createTaskTag(taskId, 'One more'));

  expect(device.select(selectTask, taskId).tagIds).toHaveLength(MAX_TAGS_PER_TASK);
  expect(listTaskTagNames(device, taskId)).toContain('One more');
});

test('no tag is created for a deleted task', async () => {
  const { device, taskId } = await createTaggedTask([]);
  device.dispatch(deleteTask(taskId));

  device.dispatch(createTaskTag(taskId, 'Paint'));

  expect(device.select(selectTags)).toEqual([]);
});

test('a deleted tag is removed from its tasks once the delete is synced', async () => {
  const { device, taskId } = await createTaggedTask(['Paint']);

  device.dispatch(deleteTag(device.select(selectTags)[0]));
  device.dispatch(noticeClosed(device.select(selectNotice).id));
  await device.sync();

  expect(device.select(selectTask, taskId).tagIds).toEqual([]);
});

test('Undo returns a deleted tag to its tasks', async () => {
  const { device, taskId } = await createTaggedTask(['Paint']);
  device.dispatch(deleteTag(device.select(selectTags)[0]));
  await device.sync();

  device.dispatch(undoNotice(device.select(selectNotice).id));

  expect(listTaskTagNames(device, taskId)).toEqual(['Paint']);
});
