import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { LONG_TEXT_ACCOUNT } from '../longText';
import { openTask } from '../openTask';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const LATE_PREREQUISITE_PROJECT = {
  name: 'Thesis',
  color: PALETTE[2].value,
  tasks: [
    { title: 'Proofread', due: { dayOffset: 9, hours: 18 } },
    { title: 'Print', due: { dayOffset: 4, hours: 12 }, prerequisites: ['Proofread'] },
  ],
};

const LONG_TITLE = 'Send the structural engineer’s drawings and the signed consent to the council';

async function openPrerequisitePicker(phone) {
  await openTask(phone, 'Remove old units');
  await phone.tap(phone.getButton('Add a task that this depends on'));
}

async function clearTitle(phone) {
  await openTask(phone, 'Measure the walls');
  await phone.page.getByLabel('Title').fill('');
}

export default [
  { name: 'task-detail', prepare: (phone) => openTask(phone, 'Pick up paint samples') },
  { name: 'task-detail-delegated', prepare: (phone) => openTask(phone, 'Get three quotes') },
  { name: 'task-detail-repeating', prepare: (phone) => openTask(phone, 'Water the plants') },
  { name: 'task-detail-done', prepare: (phone) => openTask(phone, 'Set the budget') },
  {
    name: 'task-detail-late-prerequisite',
    account: {
      hasSampleData: false,
      edits: createPlanEdits({ projects: [LATE_PREREQUISITE_PROJECT] }, SCENE_NOW),
    },
    prepare: (phone) => openTask(phone, 'Print'),
  },
  {
    name: 'task-detail-links',
    async prepare(phone) {
      await openTask(phone, 'Measure the walls');
      await phone.getButton('Add a task that this unlocks').scrollIntoViewIfNeeded();
    },
  },
  { name: 'task-detail-link-picker', prepare: openPrerequisitePicker },
  {
    name: 'task-detail-link-picker-filtered',
    async prepare(phone) {
      await openPrerequisitePicker(phone);
      await phone.page.getByLabel('Find or create a task').fill('Paint');
    },
  },
  { name: 'task-detail-invalid', prepare: clearTitle },
  {
    name: 'task-detail-leaving-invalid',
    async prepare(phone) {
      await clearTitle(phone);
      await phone.tap(phone.getButton('Back'));
    },
  },
  {
    name: 'task-detail-long-text',
    account: LONG_TEXT_ACCOUNT,
    prepare: (phone) => openTask(phone, LONG_TITLE),
  },
  {
    name: 'task-detail-read-only',
    account: EXPIRED_ACCOUNT,
    prepare: (phone) => openTask(phone, 'Get three quotes'),
  },
  {
    name: 'task-detail-missing',
    prepare: ({ navigate }) => navigate('TaskDetail', { taskId: crypto.randomUUID() }),
  },
];
