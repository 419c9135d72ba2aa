import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const LONG_NAME = 'Restoring the old farmhouse kitchen and the pantry before the family reunion';
const LONG_TAG = 'Waiting on the heritage office';
const CHAIN_TITLES = [1, 2, 3, 4, 5, 6].map(
  (step) => `Step ${step}: ask the conservation officer whether the original tiles may be relaid`,
);

function createAccount(project) {
  const plan = {
    tags: [{ name: LONG_TAG, color: PALETTE[2].value }],
    projects: [{ color: PALETTE[0].value, ...project }],
  };
  return { hasSampleData: false, edits: createPlanEdits(plan, SCENE_NOW) };
}

function openProject({ navigate, getEntityId }, name = 'New kitchen') {
  return navigate('Project', { projectId: getEntityId(name) });
}

async function openList(phone, name) {
  await openProject(phone, name);
  await phone.tap(phone.getButton('List view'));
}

async function chooseMenuItem({ tap, getButton, getByText }, label) {
  await tap(getButton('Project menu'));
  await tap(getByText(label));
}

export default [
  { name: 'project-list', prepare: (phone) => openList(phone) },
  {
    name: 'project-list-filtered',
    async prepare(phone) {
      await openList(phone);
      await phone.tap(phone.getButton('Paint'));
      await chooseMenuItem(phone, 'Hide completed');
    },
  },
  {
    name: 'project-task-menu',
    async prepare(phone) {
      await openList(phone);
      await phone.longPress(phone.getButton(/^Order cabinets/));
    },
  },
  {
    name: 'project-menu',
    async prepare(phone) {
      await openProject(phone);
      await phone.tap(phone.getButton('Project menu'));
    },
  },
  {
    name: 'project-empty',
    account: createAccount({ name: 'Garden shed' }),
    prepare: (phone) => openProject(phone, 'Garden shed'),
  },
  {
    name: 'project-all-done',
    account: createAccount({ name: 'Garden shed', tasks: [{ title: 'Paint it', isDone: true }] }),
    async prepare(phone) {
      await openList(phone, 'Garden shed');
      await chooseMenuItem(phone, 'Hide completed');
    },
  },
  {
    name: 'project-deleted',
    prepare: ({ navigate }) => navigate('Project', { projectId: crypto.randomUUID() }),
  },
  {
    name: 'project-offline',
    async prepare(phone) {
      await openProject(phone);
      await phone.setOffline(true);
    },
  },
  {
    name: 'project-read-only',
    account: EXPIRED_ACCOUNT,
    async prepare(phone) {
      await openList(phone);
      await phone.tap(phone.getButton('Project menu'));
    },
  },
  {
    name: 'project-long-text',
    account: createAccount({
      name: LONG_NAME,
      tasks: CHAIN_TITLES.map((title, index) => ({
        title,
        tags: [LONG_TAG],
        due: { dayOffset: index % 2, hours: 17, minutes: 30 },
        prerequisites: CHAIN_TITLES.slice(0, index).slice(-1),
      })),
    }),
    prepare: (phone) => openList(phone, LONG_NAME),
  },
  {
    name: 'project-pdf-progress',
    async prepare(phone) {
      await openProject(phone);
      await phone.page.evaluate(() => {
        globalThis.preview.services.printer.createPdf = () => new Promise(() => {});
      });
      await chooseMenuItem(phone, 'Export PDF');
    },
  },
  {
    name: 'project-pdf',
    async prepare(phone) {
      await openList(phone);
      const popup = phone.page.waitForEvent('popup');
      await chooseMenuItem(phone, 'Export PDF');
      return { page: await popup };
    },
  },
];
