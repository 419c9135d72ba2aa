import { PALETTE } from '../../src/domain/colors';
import { createPlanEdits } from '../sampleData/createSampleEdits';
import { SCENE_NOW } from './sceneTime';

const FIRST_TITLE =
  'Ask the building management whether the load-bearing wall between the kitchen and the dining room may be opened up';

/** An account whose names and titles are near their limits. */
export const LONG_TEXT_ACCOUNT = {
  hasSampleData: false,
  edits: createPlanEdits(
    {
      projects: [
        {
          name: 'Renovating the ground floor of the old house by the river before the summer',
          color: PALETTE[2].value,
          tasks: [
            { title: FIRST_TITLE },
            {
              title:
                'Send the structural engineer’s drawings and the signed consent to the council',
              due: { dayOffset: 2, hours: 12 },
              prerequisites: [FIRST_TITLE],
            },
            {
              title: 'Donaudampfschifffahrtsgesellschaftskapitänswitwenrente',
              due: { dayOffset: 400, hours: 9 },
            },
          ],
        },
      ],
    },
    SCENE_NOW,
  ),
};
