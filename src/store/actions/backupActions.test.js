import { createDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import releasedBackup from '../../domain/backup/version1.fixture.json';
import { selectQueuedEditCount } from '../selectors/accountSelectors';
import { selectPlaces, selectProjects, selectTags } from '../selectors/recordSelectors';
import { selectNotice } from '../slices/noticeSlice';
import { exportBackup, importBackup, pickBackup } from './backupActions';
import { createTasks } from './taskActions';

const BACKUP_TEXT = JSON.stringify(releasedBackup, null, 2);

async function exportText(device) {
  await device.dispatch(exportBackup());
  return device.services.files.sharedFiles.at(-1).text;
}

async function exportContent(device) {
  const { tags, places, projects } = JSON.parse(await exportText(device));
  return { tags, places, projects };
}

async function importText(device, text) {
  device.services.files.pickedText = text;
  const backup = await device.dispatch(pickBackup());
  if (backup !== null) device.dispatch(importBackup(backup));
}

function editBackup(editContent) {
  const backup = JSON.parse(BACKUP_TEXT);
  editContent(backup, backup.projects[0]);
  return JSON.stringify(backup);
}

test.each([
  ['as it was written', BACKUP_TEXT],
  ['saved with a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['saved with CRLF line ends', `${BACKUP_TEXT.replaceAll('\n', '\r\n')}\r\n`],
])('a version 1 backup %s reaches the server whole', async (_name, text) => {
  const device = await createDevice();

  await importText(device, text);
  await device.sync();

  const { tags, places, projects } = releasedBackup;
  const secondDevice = await createDevice({ backend: device.backend });
  expect(await exportContent(secondDevice)).toEqual({ tags, places, projects });
});

test('a second import adds new projects and reuses tags and places', async () => {
  const device = await createDevice();

  await importText(device, BACKUP_TEXT);
  await importText(device, BACKUP_TEXT);

  const counts = [selectProjects, selectTags, selectPlaces].map(
    (list) => device.select(list).length,
  );
  expect(counts).toEqual([2, 1, 1]);
});

test('an account of 10,000 tasks exports and imports as the same plan', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  [source, target].forEach((device) => device.services.connectivity.setOnline(false));
  for (const name of ['North', 'East', 'South', 'West']) {
    const tasks = Array.from({ length: 2500 }, (_, index) => ({ title: `${name} ${index}` }));
    const dependencies = tasks.slice(1).map((_, index) => ({ from: index >> 1, to: index + 1 }));
    source.dispatch(createTasks(createPlan(source, { name }).projectId, { tasks, dependencies }));
  }

  await importText(target, await exportText(source));

  const content = await exportContent(target);
  expect(content.projects.flatMap(({ tasks }) => tasks)).toHaveLength(10_000);
  expect(content).toEqual(await exportContent(source));
});

test.each([
  ['that is truncated', BACKUP_TEXT.slice(0, 200), 'not valid JSON'],
  ['from another app', '{"tasks": []}', 'not a Thenly backup'],
  ['that holds null', 'null', 'not a Thenly backup'],
  ['of a newer version', editBackup((backup) => (backup.version = 2)), 'newer version'],
  ['above the size limit', BACKUP_TEXT + ' '.repeat(20 * 1024 * 1024), 'limit of 20 MB'],
  ['without projects', editBackup((backup) => delete backup.projects), 'invalid “projects”'],
  [
    'with an impossible date',
    editBackup((_, { tasks }) => (tasks[1].dueAt = '2027-02-30T08:00:00.000Z')),
    'task 2 of “Kitchen” has an invalid “dueAt”',
  ],
  ['with a null task', editBackup((_, { tasks }) => (tasks[0] = null)), 'task 1 of “Kitchen”'],
  ['with an unknown field', editBackup((_, { tasks }) => (tasks[0].id = 'x')), 'invalid “id”'],
  [
    'with a link to a missing task',
    editBackup((_, { dependencies }) => dependencies.push({ from: 0, to: 9 })),
    'link 3 of “Kitchen” has an invalid “to”',
  ],
  [
    'with a cycle',
    editBackup((_, { dependencies }) => dependencies.push({ from: 2, to: 0 })),
    'form a loop',
  ],
  [
    'with too many tasks',
    editBackup((_, { tasks }) => tasks.push(...Array(5000).fill({ title: 'Task' }))),
    'up to 5,000 tasks',
  ],
])('a file %s is explained and changes nothing', async (_name, text, expectedCause) => {
  const device = await createDevice();
  device.services.connectivity.setOnline(false);

  await importText(device, text);

  expect(device.select(selectNotice).message).toContain(expectedCause);
  expect(device.select(selectQueuedEditCount)).toBe(0);
});
