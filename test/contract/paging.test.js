import { BACKENDS, setUpBackend } from './backends';
import { signUp } from './client';
import {
  createDependency,
  createPlace,
  createProject,
  createTag,
  createTask,
  deleteEntity,
  updateEntity,
} from './edits';

const RECORD_LISTS = ['projects', 'tasks', 'dependencies', 'tags', 'places'];

const listRecords = (page) => RECORD_LISTS.flatMap((name) => page[name]);

/** Applies one page of one row to `replica`, and returns whether more follow. */
async function pullOneRow(client, replica) {
  const page = await client.pull(replica.cursor, { limit: 1 });
  expect(listRecords(page).length + page.tombstones.length).toBeLessThanOrEqual(1);
  listRecords(page).forEach((record) => replica.records.set(record.id, record));
  page.tombstones.forEach(({ entityId }) => replica.records.delete(entityId));
  replica.cursor = page.cursor;
  return page.hasMore;
}

async function expectConvergence(client, replica) {
  while (await pullOneRow(client, replica));
  expect(new Set(replica.records.values())).toEqual(new Set(listRecords(await client.pull())));
}

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const backend = setUpBackend(startBackend);
  let client, replica, project, tag, place, tasks, link, version;

  beforeEach(async () => {
    client = await signUp(backend);
    replica = { cursor: 0, records: new Map() };
    [project, tag, place] = [createProject(), createTag(), createPlace()];
    const references = { tagIds: [tag.entityId], placeId: place.entityId };
    tasks = Array.from({ length: 3 }, () => createTask(project, references));
    link = createDependency(tasks[0], tasks[1]);
    version = await client.apply(project, tag, place, ...tasks, link);
  });

  test('a page returns every entity as it was pushed', async () => {
    const toRecord = (edit, serverFields) => ({
      id: edit.entityId,
      ...edit.fields,
      ...serverFields,
    });
    const [ownerId, updatedAt] = [client.user.id, expect.stringMatching(/\.\d{3}Z$/)];

    expect(await client.pull()).toEqual({
      cursor: version,
      hasMore: false,
      isReset: false,
      serverTime: expect.any(Number),
      user: client.user,
      projects: [toRecord(project, { ownerId, updatedAt })],
      tasks: tasks.map((task) => toRecord(task, { updatedAt })),
      dependencies: [toRecord(link)],
      tags: [toRecord(tag, { ownerId })],
      places: [toRecord(place, { ownerId })],
      tombstones: [],
    });
  });

  test('a page holds only the changes above the cursor', async () => {
    await client.apply(updateEntity(tasks[1], { status: 'done' }));
    const records = listRecords(await client.pull(version));
    expect(records).toMatchObject([{ id: tasks[1].entityId, status: 'done' }]);
  });

  test('a page without changes still has the user', async () => {
    const page = await client.pull(version);
    expect(page).toMatchObject({ cursor: version, hasMore: false, user: client.user, tasks: [] });
  });

  test('a cursor above the version restarts from 0', async () => {
    const page = await client.pull(version + 1, { limit: 1 });
    expect(page).toMatchObject({
      isReset: true,
      hasMore: true,
      projects: [{ id: project.entityId }],
    });
  });

  test.each([
    ['project', () => project],
    ['task', () => tasks[0]],
    ['tag', () => tag],
    ['place', () => place],
  ])('pages of one row follow the cascade from a %s', async (_type, getEntity) => {
    await expectConvergence(client, replica);
    await client.apply(deleteEntity(getEntity()));
    await expectConvergence(client, replica);
  });

  test('pushes between pages lose no row', async () => {
    for (const edit of [updateEntity(project, { name: 'Renamed' }), deleteEntity(tag)]) {
      await pullOneRow(client, replica);
      await client.apply(edit);
    }
    await expectConvergence(client, replica);
  });

  test('another account sees none of the records', async () => {
    const otherClient = await signUp(backend);
    expect(listRecords(await otherClient.pull())).toEqual([]);
  });

  test.each([{}, { since: -1 }, { since: 0, limit: 0 }, { since: 0, limit: 1001 }])(
    'the query %j is a 400',
    async (query) => {
      const response = await client.send('GET', '/sync', { query });
      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );
});
