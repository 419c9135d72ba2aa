import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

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

// The tap waits until the sheet is at rest. Before that, the browser would scroll to the field.
async function enterText({ page, tap }, fieldLabel, text) {
  const field = page.getByRole('textbox', { name: fieldLabel });
  await tap(field);
  await field.fill(text);
}

export default [
  { name: 'tags-list', prepare: openTags },
  { name: 'tags-empty', account: { hasSampleData: false }, prepare: openTags },
  {
    name: 'tags-read-only',
    account: EXPIRED_ACCOUNT,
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
      await enterText(phone, 'Name', 'wéekend');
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
      await enterText(phone, 'Find or create a tag', 'Week');
    },
  },
];
