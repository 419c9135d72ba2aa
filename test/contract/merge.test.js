import { randomUUID } from 'node:crypto';
import { BACKENDS, setUpBackend } from './backends';
import { signUp } from './client';
import {
  TIMESTAMP,
  createDependency,
  createPlace,
  createProject,
  createTag,
  createTask,
  deleteEntity,
  toTombstone,
  updateEntity,
} from './edits';

const DAY_MS = 24 * 60 * 60 * 1000;
const LOOP_REJECTION = { code: 'dependency_cycle', message: 'This link would create a loop.' };

const listIds = (records) => records.map((record) => record.id);

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const backend = setUpBackend(startBackend);
  let client, project, first, second, third;
  const pullFirstTask = async () =>
    (await client.pull()).tasks.find((task) => task.id === first.entityId);

  beforeEach(async () => {
    client = await signUp(backend);
    project = createProject();
    [first, second, third] = [createTask(project), createTask(project), createTask(project)];
    await client.apply(project, first, second, third);
  });

  describe('conflicts', () => {
    test('the later edit wins for each field, whatever the order of arrival', async () => {
      await client.apply(updateEntity(first, { title: 'Later' }, TIMESTAMP + 2));
      await client.apply(updateEntity(first, { title: 'Earlier', notes: 'Kept' }, TIMESTAMP + 1));
      expect(await pullFirstTask()).toMatchObject({ title: 'Later', notes: 'Kept' });
    });

    test('an edit older than the creation changes nothing', async () => {
      const { cursor } = await client.pull();
      expect(await client.apply(updateEntity(first, { title: 'Old' }, TIMESTAMP - 1))).toBe(cursor);
    });

    test('a tie resolves in batch order', async () => {
      await client.apply(updateEntity(first, { title: 'B' }), updateEntity(first, { title: 'A' }));
      expect((await pullFirstTask()).title).toBe('A');
    });

    test('a future timestamp is clamped to the server time', async () => {
      await client.apply(updateEntity(first, { title: 'Fast clock' }, Date.now() + DAY_MS));
      await client.apply(updateEntity(first, { title: 'Next' }, Date.now() + 1000));
      expect((await pullFirstTask()).title).toBe('Next');
    });

    test('a retried edit changes nothing', async () => {
      const edit = updateEntity(first, { title: 'Retried' });
      await client.apply(edit);
      const version = await client.apply(updateEntity(first, { title: 'Next' }));
      expect(await client.apply(edit)).toBe(version);
      expect((await pullFirstTask()).title).toBe('Next');
    });

    test('one occurrence completed on two devices advances once', async () => {
      const dueAt = '2027-01-18T17:00:00.000Z';
      const [early, late] = ['2027-01-11T08:00:00.000Z', '2027-01-11T09:00:00.000Z'];
      await client.apply(updateEntity(first, { dueAt, completedAt: late }, TIMESTAMP + 2));
      await client.apply(updateEntity(first, { dueAt, completedAt: early }, TIMESTAMP + 1));
      expect(await pullFirstTask()).toMatchObject({ dueAt, completedAt: late, status: 'open' });
    });

    test('a create of an existing entity merges its updatable fields', async () => {
      const fields = { ...first.fields, title: 'Again', projectId: randomUUID() };
      await client.apply({ ...first, id: randomUUID(), fields });
      expect(await pullFirstTask()).toMatchObject({ title: 'Again', projectId: project.entityId });
    });

    test('the user is merged like any entity', async () => {
      const user = { entityType: 'user', entityId: client.user.id };
      const { cursor } = await client.pull();
      await client.apply(updateEntity(user, { reminderLeadMinutes: 0 }, TIMESTAMP + 1));
      await client.apply(updateEntity(user, { reminderLeadMinutes: 30 }));
      const page = await client.pull(cursor);
      expect(page).toMatchObject({ cursor: cursor + 1, user: { reminderLeadMinutes: 0 } });
    });
  });

  // Each case runs as one push and as one push per edit, with the same outcome.
  describe.each([
    ['one push', (...edits) => client.apply(...edits)],
    [
      'separate pushes',
      async (...edits) => {
        for (const edit of edits) await client.apply(edit);
      },
    ],
  ])('deletes in %s', (_mode, applyEdits) => {
    test('a delete beats a later edit and a later create', async () => {
      const laterEdit = updateEntity(first, { title: 'Revived' }, TIMESTAMP + 9);
      await applyEdits(deleteEntity(first), laterEdit, { ...first, id: randomUUID() });
      expect(await pullFirstTask()).toBeUndefined();
    });

    test('deleting a task deletes its links', async () => {
      const links = [createDependency(first, second), createDependency(second, third)];
      const keptLink = createDependency(first, third);
      await applyEdits(...links, keptLink, deleteEntity(second));
      const page = await client.pull();
      expect(listIds(page.dependencies)).toEqual([keptLink.entityId]);
      expect(new Set(page.tombstones)).toEqual(new Set([second, ...links].map(toTombstone)));
    });

    test('deleting a project deletes its tasks and links', async () => {
      const link = createDependency(first, second);
      await applyEdits(link, deleteEntity(project), deleteEntity(first));
      const page = await client.pull();
      expect(page).toMatchObject({ projects: [], tasks: [], dependencies: [] });
      const expectedTombstones = [project, first, second, third, link].map(toTombstone);
      expect(new Set(page.tombstones)).toEqual(new Set(expectedTombstones));
    });

    test('a task added to a deleted project is a no-op, as are its later edits', async () => {
      const task = createTask(project);
      const laterEdits = [updateEntity(task, { title: 'Renamed' }), createDependency(task, first)];
      await applyEdits(deleteEntity(project), task, ...laterEdits, deleteEntity(task));
      const page = await client.pull();
      expect(page).toMatchObject({ tasks: [], dependencies: [] });
      expect(page.tombstones).toContainEqual(toTombstone(task));
    });

    test('deleting a tag and a place clears them from their tasks', async () => {
      const [tags, place] = [[createTag(), createTag(), createTag()], createPlace()];
      const tagIds = tags.map((tag) => tag.entityId);
      const assignment = updateEntity(first, { tagIds, placeId: place.entityId });
      await applyEdits(...tags, place, assignment, deleteEntity(tags[1]), deleteEntity(place));
      const expectedFields = { tagIds: [tagIds[0], tagIds[2]], placeId: null };
      expect(await pullFirstTask()).toMatchObject(expectedFields);
    });

    test('deleting a tag leaves the place of its tasks', async () => {
      const [tag, place] = [createTag(), createPlace()];
      const assignment = updateEntity(first, { tagIds: [tag.entityId], placeId: place.entityId });
      await applyEdits(tag, place, assignment, deleteEntity(tag));
      expect(await pullFirstTask()).toMatchObject({ tagIds: [], placeId: place.entityId });
    });

    test('a deleted tag or place is dropped from a later edit', async () => {
      const [tag, place] = [createTag(), createPlace()];
      const fields = { title: 'Kept', tagIds: [tag.entityId], placeId: place.entityId };
      const deletes = [deleteEntity(tag), deleteEntity(place)];
      await applyEdits(tag, place, ...deletes, updateEntity(first, fields));
      expect(await pullFirstTask()).toMatchObject({ title: 'Kept', tagIds: [], placeId: null });
    });

    test('deleting a duplicate link leaves the original', async () => {
      const [link, duplicate] = [createDependency(first, second), createDependency(first, second)];
      await applyEdits(link, duplicate, deleteEntity(duplicate));
      const page = await client.pull();
      expect(listIds(page.dependencies)).toEqual([link.entityId]);
      expect(page.tombstones).toEqual([toTombstone(duplicate)]);
    });

    test.each([
      ['made again', () => createDependency(first, second)],
      ['reversed', () => createDependency(second, first)],
    ])('a deleted link can be %s', async (_action, createReplacement) => {
      const [link, replacement] = [createDependency(first, second), createReplacement()];
      await client.apply(link);
      await applyEdits(deleteEntity(link), replacement);
      expect(listIds((await client.pull()).dependencies)).toEqual([replacement.entityId]);
    });

    test('a path through a deleted task closes no cycle', async () => {
      await client.apply(createDependency(first, second), createDependency(second, third));
      const link = createDependency(third, first);
      await applyEdits(deleteEntity(second), link);
      expect(listIds((await client.pull()).dependencies)).toEqual([link.entityId]);
    });
  });

  describe('links', () => {
    test('of opposite links from two devices, the second is refused', async () => {
      await client.apply(createDependency(first, second));
      const link = createDependency(second, first);
      expect(await client.getRejections(link)).toEqual([{ editId: link.id, ...LOOP_REJECTION }]);
    });

    test('a cycle within one push is refused', async () => {
      const path = [createDependency(first, second), createDependency(second, third)];
      const link = createDependency(third, first);
      const rejections = await client.getRejections(...path, link);
      expect(rejections).toEqual([{ editId: link.id, ...LOOP_REJECTION }]);
    });

    test('a self-link is refused', async () => {
      const rejections = await client.getRejections(createDependency(first, first));
      expect(rejections).toMatchObject([LOOP_REJECTION]);
    });

    test('a link between projects is refused', async () => {
      const otherProject = createProject();
      const task = createTask(otherProject);
      await client.apply(otherProject, task);
      const rejections = await client.getRejections(createDependency(first, task));
      expect(rejections).toMatchObject([{ code: 'invalid_field' }]);
    });
  });
});
