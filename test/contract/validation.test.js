import { randomUUID } from 'node:crypto';
import { BACKENDS, setUpBackend } from './backends';
import { signUp } from './client';
import { createDependency, createProject, createTask, deleteEntity, updateEntity } from './edits';

const WEEKLY = {
  freq: 'weekly',
  interval: 1,
  byWeekday: [1, 4],
  until: '2027-12-31',
  anchor: '2027-01-04T09:00',
};
const GENERIC_MESSAGE = 'This change could not be saved.';
const DUE_DATE_MESSAGE = 'The due date could not be saved.';
const REPEAT_MESSAGE = 'The repeat rule could not be saved.';

const ACCEPTED_FIELDS = [
  ['200 emoji', { title: '😀'.repeat(200) }],
  ['a repeat rule', { recurrence: { ...WEEKLY, hideUntilDue: true } }],
  ['a position', { position: { x: -0.1, y: 1234567.891 } }],
  ['the first instant', { dueAt: '0001-01-01T00:00:00.000Z' }],
  ['the last instant', { dueAt: '9999-12-31T23:59:59.999Z' }],
];

const NORMALIZED_FIELDS = [
  ['a padded title', { title: ` ${'a'.repeat(200)}\n` }, { title: 'a'.repeat(200) }],
  ['a lone surrogate', { notes: 'a\uD800b' }, { notes: 'a\uFFFDb' }],
  ['an offset', { dueAt: '2027-03-01T10:00:00+02:00' }, { dueAt: '2027-03-01T08:00:00.000Z' }],
];

const REFUSED_FIELDS = [
  ['201 emoji', { title: '😀'.repeat(201) }, 'The title can have at most 200 characters.'],
  ['long notes', { notes: 'a'.repeat(5001) }, 'The notes can have at most 5,000 characters.'],
  ['a blank title', { title: ' \u00A0\uFEFF' }, 'The title cannot be empty.'],
  ['a NUL character', { notes: 'a\0b' }, 'The notes could not be saved.'],
  ['a null title', { title: null }, 'The title could not be saved.'],
  [
    '101 tags',
    { tagIds: Array.from({ length: 101 }, () => randomUUID()) },
    'A task can have at most 100 tags.',
  ],
  ['30 February', { dueAt: '2027-02-30T10:00:00Z' }, DUE_DATE_MESSAGE],
  ['year 0', { dueAt: '0000-06-01T10:00:00Z' }, DUE_DATE_MESSAGE],
  ['year 10000 in UTC', { dueAt: '9999-12-31T23:00:00-05:00' }, DUE_DATE_MESSAGE],
  [
    'an impossible anchor',
    { recurrence: { ...WEEKLY, anchor: '2027-02-30T09:00' } },
    REPEAT_MESSAGE,
  ],
  ['an impossible end', { recurrence: { ...WEEKLY, until: '2027-04-31' } }, REPEAT_MESSAGE],
  ['weekdays in a daily rule', { recurrence: { ...WEEKLY, freq: 'daily' } }, REPEAT_MESSAGE],
  ['an unknown field', { priority: 1 }, GENERIC_MESSAGE],
  ['a read-only field', { updatedAt: '2027-01-01T00:00:00Z' }, GENERIC_MESSAGE],
  ['a create-only field', { projectId: randomUUID() }, GENERIC_MESSAGE],
];

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const backend = setUpBackend(startBackend);
  let client, project, task, user;

  beforeEach(async () => {
    client = await signUp(backend);
    user = { entityType: 'user', entityId: client.user.id };
    project = createProject();
    task = createTask(project);
    await client.apply(project, task);
  });

  test.each(ACCEPTED_FIELDS)('stores %s', async (_case, fields) => {
    await client.apply(updateEntity(task, fields));
    expect((await client.pull()).tasks).toMatchObject([fields]);
  });

  test.each(NORMALIZED_FIELDS)('normalizes %s', async (_case, fields, expectedFields) => {
    await client.apply(updateEntity(task, fields));
    expect((await client.pull()).tasks).toMatchObject([expectedFields]);
  });

  test.each(REFUSED_FIELDS)('refuses %s', async (_case, fields, message) => {
    const edit = updateEntity(task, fields);
    const expectedRejection = { editId: edit.id, code: 'invalid_field', message };
    expect(await client.getRejections(edit)).toEqual([expectedRejection]);
  });

  test('a new repeat rule replaces the old one whole', async () => {
    await client.apply(updateEntity(task, { recurrence: { ...WEEKLY, hideUntilDue: true } }));
    await client.apply(updateEntity(task, { recurrence: WEEKLY }));
    expect((await client.pull()).tasks[0].recurrence).toEqual(WEEKLY);
  });

  test.each([
    ['an incomplete create', () => ({ ...createProject(), fields: {} }), 'invalid_field'],
    [
      'a delete with fields',
      () => ({ ...deleteEntity(task), fields: task.fields }),
      'invalid_field',
    ],
    ['a purchase by edit', () => updateEntity(user, { purchased: true }), 'invalid_field'],
    ['a delete of the user', () => deleteEntity(user), 'invalid_operation'],
    ['a delete of an unknown task', () => deleteEntity(createTask(project)), 'unknown_entity'],
    ['an unknown tag', () => updateEntity(task, { tagIds: [randomUUID()] }), 'unknown_entity'],
  ])('refuses %s', async (_case, buildEdit, code) => {
    expect(await client.getRejections(buildEdit())).toMatchObject([{ code }]);
  });

  test('one bad edit applies nothing, and the rest can be sent again', async () => {
    const goodEdit = updateEntity(task, { title: 'Renamed' });
    await client.getRejections(goodEdit, updateEntity(project, { name: '' }));
    expect((await client.pull()).tasks).toMatchObject([{ title: task.fields.title }]);

    await client.apply(goodEdit);
    expect((await client.pull()).tasks).toMatchObject([{ title: 'Renamed' }]);
  });

  test('edits that depend on a rejected edit are rejected too', async () => {
    const badProject = createProject({ name: '' });
    const [first, second] = [createTask(badProject), createTask(badProject)];
    const edits = [badProject, first, second, createDependency(first, second), deleteEntity(first)];

    const rejections = await client.getRejections(...edits, createTask(project));

    expect(rejections.map(({ editId }) => editId)).toEqual(edits.map(({ id }) => id));
  });

  test.each([
    ['no edits', () => []],
    ['501 edits', () => Array.from({ length: 501 }, () => createProject())],
    ['an id that is no UUID', () => [{ ...createProject(), entityId: '1' }]],
    ['an unknown entity type', () => [{ ...createProject(), entityType: 'note' }]],
  ])('a push with %s is a 400', async (_case, buildEdits) => {
    const response = await client.push(...buildEdits());
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  test('task 5,001 of a project is refused', async () => {
    const createTasks = (length) => Array.from({ length }, () => createTask(project));
    for (let pushCount = 0; pushCount < 9; pushCount += 1) await client.apply(...createTasks(500));

    expect(await client.getRejections(...createTasks(500))).toMatchObject([
      { code: 'limit_exceeded', message: 'A project can have at most 5,000 tasks.' },
    ]);
  });

  test('a push above 1 MiB is a 413', async () => {
    const response = await client.push(updateEntity(task, { notes: 'a'.repeat(1024 * 1024) }));
    expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
  });
});
