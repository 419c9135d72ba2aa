import { LONG_TEXT_ACCOUNT } from '../longText';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const SWIPE_SETTLE_DURATION = 1000;

function openTab({ tap, page }) {
  return tap(page.getByLabel('Projects tab'));
}

async function swipeFirstProject(phone) {
  await openTab(phone);
  await phone.swipe(phone.getByText('Next: Measure the walls'), { dx: -160 });
  await phone.page.waitForTimeout(SWIPE_SETTLE_DURATION);
}

export default [
  { name: 'projects-list', prepare: openTab },
  { name: 'projects-empty', account: { hasSampleData: false }, prepare: openTab },
  { name: 'projects-long-text', account: LONG_TEXT_ACCOUNT, prepare: openTab },
  { name: 'projects-read-only', account: EXPIRED_ACCOUNT, prepare: openTab },
  { name: 'projects-swiped', prepare: swipeFirstProject },
  {
    name: 'projects-delete',
    prepare: async (phone) => {
      await swipeFirstProject(phone);
      await phone.tap(phone.page.getByText('Delete').first());
    },
  },
  {
    name: 'projects-name-missing',
    prepare: async (phone) => {
      await openTab(phone);
      await phone.tap(phone.getButton('Add a project'));
      await phone.tap(phone.getButton('Create project'));
    },
  },
];
