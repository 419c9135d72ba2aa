import { subDays } from 'date-fns';

import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';

const LONG_NAMES = ['Waiting on the heritage office', 'W'.repeat(30)];

function openTags({ navigate }) {
  return navigate('Tags');
}

async function openTagForm(phone) {
  await openTags(phone);
  await phone.tap(phone.getButton(/^Paint,/));
}

async function openPicker({ navigate, getEntityId, tap, getButton }) {
  await navigate('TaskDetail', { taskId: getEntityId('Pick up paint samples') });
  await tap(getButton(/^Tags/));
}

export default [
  { name: 'tags-list', prepare: openTags },
  { name: 'tags-empty', account: { hasSampleData: false }, prepare: openTags },
  {
    name: 'tags-read-only',
    account: { trialStartedAt: subDays(Date.now(), 15).toISOString() },
    prepare: openTags,
  },
  {
    name: 'tags-long-text',
    account: {
      edits: createPlanEdits(
        { tags: LONG_NAMES.map((name, index) => ({ name, color: PALETTE[index + 2].value })) },
        SCENE_NOW,
      ),
    },
    prepare: openTags,
  },
  {
    name: 'tags-duplicate-name',
    async prepare(phone) {
      await openTagForm(phone);
      await phone.page.getByRole('textbox', { name: 'Name' }).fill('wéekend');
    },
  },
  {
    name: 'tags-delete',
    async prepare(phone) {
      await openTagForm(phone);
      await phone.tap(phone.getButton('Delete tag'));
    },
  },
  { name: 'tags-picker', prepare: openPicker },
  {
    name: 'tags-picker-create',
    async prepare(phone) {
      await openPicker(phone);
      await phone.page.getByRole('textbox', { name: 'Find or create a tag' }).fill('Week');
    },
  },
];
