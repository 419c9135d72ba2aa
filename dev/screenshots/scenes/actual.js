import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { LONG_TEXT_ACCOUNT } from '../longText';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

function createAccount(tasks) {
  const projects = [{ name: 'Garden', color: PALETTE[6].value, tasks }];
  return { hasSampleData: false, edits: createPlanEdits({ projects }, SCENE_NOW) };
}

export default [
  { name: 'actual-list' },
  {
    name: 'actual-completed',
    prepare: async ({ tap, getButton }) => {
      await tap(getButton('Complete Renew passport'));
      await getButton('Undo').waitFor();
    },
  },
  {
    name: 'actual-swiping',
    prepare: ({ swipe, getByText }) =>
      swipe(getByText('Renew passport'), { dx: 120, isHeld: true }),
  },
  {
    name: 'actual-empty-offline',
    account: { hasSampleData: false },
    prepare: ({ setOffline }) => setOffline(true),
  },
  {
    name: 'actual-all-waiting',
    account: createAccount([
      { title: 'Prune the apple tree', delegatedTo: 'Gardener' },
      { title: 'Sow tomatoes', start: { dayOffset: 40, hours: 0 } },
    ]),
    prepare: async ({ tap, getButton }) => {
      await tap(getButton(/Not yet/));
      await tap(getButton(/Delegated/));
    },
  },
  {
    name: 'actual-on-hold',
    prepare: ({ swipe }) => swipe({ x: 160, y: 480 }, { dy: -400 }),
  },
  { name: 'actual-long-text', account: LONG_TEXT_ACCOUNT },
  { name: 'actual-read-only', account: EXPIRED_ACCOUNT },
  {
    name: 'actual-reorder',
    account: createAccount([
      { title: 'Rake leaves' },
      { title: 'Order bulbs' },
      { title: 'Oil the gate' },
    ]),
    prepare: ({ tap, getButton }) => tap(getButton('Reorder')),
  },
];
