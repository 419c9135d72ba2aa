import { PALETTE } from '../../../src/domain/colors';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const LONG_PROJECT = {
  name: 'Restoring the old farmhouse on Schloßstraße before the family reunion in summer',
  color: PALETTE[2].value,
  tasks: [
    {
      title: 'Ask the conservation officer whether the tiles on the street side may be relaid',
      notes: `${'The survey lists every room. '.repeat(40)}The office is at Schloßstraße 12, second floor, open on Tuesdays.`,
      due: { dayOffset: 0, hours: 17, minutes: 30 },
    },
    { title: 'Photograph the façade from Schloßstraße', isDone: true },
  ],
};

function createSearch(query) {
  return async ({ navigate, page }) => {
    await navigate('Search');
    await page.getByRole('searchbox').fill(query);
  };
}

export default [
  { name: 'search-prompt', prepare: createSearch('') },
  { name: 'search-results', prepare: createSearch('paint') },
  { name: 'search-delegate', prepare: createSearch('electri') },
  { name: 'search-nothing-found', prepare: createSearch('submarine') },
  {
    name: 'search-read-only',
    account: EXPIRED_ACCOUNT,
    prepare: createSearch('the'),
  },
  {
    name: 'search-long-text',
    account: { edits: createPlanEdits({ projects: [LONG_PROJECT] }, SCENE_NOW) },
    prepare: createSearch('schlossstrasse'),
  },
];
