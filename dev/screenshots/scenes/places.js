import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const LONG_NAME = 'The recycling centre behind the old railway goods yard, by the second gate';

/** Changes the system's setting as a user does: outside the app. */
function setAccess({ page }, access) {
  return page.evaluate((nextAccess) => {
    const { lifecycle, location } = globalThis.preview.services;
    lifecycle.setForeground(false);
    location.setAccess(nextAccess);
    lifecycle.setForeground(true);
  }, access);
}

function loseSignal({ page }) {
  return page.evaluate(() => globalThis.preview.services.location.setPosition(null));
}

function openPlaces({ navigate }) {
  return navigate('Places');
}

function openNewPlace({ navigate }) {
  return navigate('PlacePicker');
}

function openStoredPlace({ navigate, getEntityId }) {
  return navigate('PlacePicker', { placeId: getEntityId('Hardware store') });
}

async function enterName({ page, tap }) {
  const field = page.getByRole('textbox', { name: 'Name' });
  await tap(field);
  await field.fill('Office');
}

async function reduceRadius({ page, swipe }) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await swipe({ x: x + width / 8, y: y + height / 2 }, { dx: -width / 12 });
}

function runSteps(...steps) {
  return async (phone) => {
    for (const step of steps) await step(phone);
  };
}

const withAccess = (access) => (phone) => setAccess(phone, access);
const tapButton = (label) => (phone) => phone.tap(phone.getButton(label));
const goOffline = ({ setOffline }) => setOffline(true);

export default [
  { name: 'places-picker-edit', prepare: openStoredPlace },
  { name: 'places-picker-small-radius', prepare: runSteps(openNewPlace, enterName, reduceRadius) },
  { name: 'places-picker-invalid', prepare: runSteps(openNewPlace, tapButton('Save place')) },
  { name: 'places-picker-offer', prepare: runSteps(withAccess('undetermined'), openNewPlace) },
  { name: 'places-picker-denied', prepare: runSteps(withAccess('denied'), openNewPlace) },
  { name: 'places-picker-no-map', prepare: runSteps(goOffline, openNewPlace) },
  {
    name: 'places-picker-no-position',
    prepare: runSteps(
      goOffline,
      withAccess('denied'),
      openNewPlace,
      enterName,
      tapButton('Save place'),
    ),
  },
  {
    name: 'places-background-offer',
    prepare: runSteps(withAccess('whileInUse'), openNewPlace, enterName, tapButton('Save place')),
  },
  { name: 'places-delete', prepare: runSteps(openStoredPlace, tapButton('Delete place')) },
  { name: 'places-list', prepare: openPlaces },
  { name: 'places-empty', account: { hasSampleData: false }, prepare: openPlaces },
  {
    name: 'places-inactive-long-text',
    account: {
      edits: createPlanEdits(
        { places: [{ name: LONG_NAME, lat: 52.5, lng: 13.4, radiusM: 1000 }] },
        SCENE_NOW,
      ),
    },
    prepare: runSteps(withAccess('approximate'), openPlaces),
  },
  {
    name: 'places-read-only',
    account: EXPIRED_ACCOUNT,
    prepare: openPlaces,
  },
  {
    name: 'places-choice',
    async prepare({ navigate, getEntityId, tap, getButton }) {
      await navigate('TaskDetail', { taskId: getEntityId('Pick up paint samples') });
      await tap(getButton(/^Place/));
    },
  },
  { name: 'places-note-no-fix', prepare: loseSignal },
];
