import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { UnavailablePlaceMap } from '../../../test/fakes/PlaceMap';
import { enterText, openTab, pressButton } from '../../../test/helpers/interactions';
import {
  changeAccessInSettings,
  createLocatedDevice,
  createPlaceTask,
  getPositionAt,
  SHOP,
} from '../../../test/helpers/places';
import { renderApp } from '../../../test/helpers/renderApp';
import { pressControl } from '../../../test/helpers/taskDetail';
import { UNSET_POSITION } from '../../domain/places';
import { updatePlace } from '../../store/actions/placeActions';
import { selectPlaces, selectTask } from '../../store/selectors/recordSelectors';

const HERE = getPositionAt(0);
const NO_MAP = { PlaceMap: UnavailablePlaceMap };

async function openNewPlace(options) {
  const device = await createLocatedDevice({ position: HERE, ...options });
  await renderApp(device, 'Places');
  await pressButton('New place');
  return device;
}

async function renderWithShop(routeName, options) {
  const device = await createLocatedDevice({ position: HERE, ...options });
  const ids = createPlaceTask(device);
  const navigationRef = await renderApp(device, routeName, ids);
  return { device, navigationRef, ...ids };
}

async function saveAs(name) {
  await enterText('Name', name);
  await pressButton('Save place');
}

function moveMap(position, isMovedByUser = true) {
  const camera = { ...position, zoom: 15, isMovedByUser };
  return act(async () => fireEvent(screen.getByLabelText('Map'), 'cameraChange', camera));
}

describe('a new place', () => {
  test('starts at the current location, with a radius of 150 m', async () => {
    const device = await openNewPlace();
    await saveAs('  Home ');
    expect(device.select(selectPlaces)).toMatchObject([{ name: 'Home', ...HERE, radiusM: 150 }]);
  });

  test('takes the position under the pin and the radius of the slider', async () => {
    const device = await openNewPlace();
    await moveMap(getPositionAt(900));
    await act(async () => fireEvent(screen.getByLabelText('Radius'), 'valueChange', 400));
    await saveAs('Park');
    expect(device.select(selectPlaces)).toMatchObject([{ ...getPositionAt(900), radiusM: 400 }]);
  });

  test('takes no position from a camera that the user did not move', async () => {
    await openNewPlace({ position: null });
    await moveMap(getPositionAt(900), false);
    await saveAs('Park');
    expect(await screen.findByText('Save without a position?')).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await openNewPlace();
    await saveAs('  ');
    expect(await screen.findByText('Give the place a name.')).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openNewPlace();
    await enterText('Name', 'Home');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  test('is discarded after the answer', async () => {
    await openNewPlace();
    await enterText('Name', 'Home');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
  });
});

describe('without a map', () => {
  test('the current location is saved when the user chooses it', async () => {
    const device = await openNewPlace({ services: NO_MAP });
    await pressButton('Use current location');
    await saveAs('Home');
    expect(device.select(selectPlaces)).toMatchObject([HERE]);
  });

  test('a name and radius are saved without a position, after a question', async () => {
    const device = await openNewPlace({ services: NO_MAP });
    await saveAs('Office');
    await pressButton('Save anyway');
    expect(device.select(selectPlaces)).toMatchObject([{ name: 'Office', ...UNSET_POSITION }]);
    expect(await screen.findByRole('button', { name: /no position, Inactive$/ })).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is requested after an explanation', async () => {
    const { location } = (await openNewPlace({ access: 'undetermined' })).services;
    await screen.findByText('Use your location?');
    expect(location.promptCount).toBe(0);
    await pressButton('Continue');
    expect(await location.getAccess()).toBe('whileInUse');
  });

  test('for the background is offered after the first place alone', async () => {
    await openNewPlace({ access: 'whileInUse' });
    await saveAs('Home');
    await pressButton('Not now');
    await pressButton('New place');
    await saveAs('Office');
    await screen.findByRole('button', { name: /^Office/ });
    expect(screen.queryByText('Keep the widget up to date?')).toBeNull();
  });

  test('when denied, is explained with a link to the settings', async () => {
    const device = await openNewPlace({ access: 'denied' });
    await pressButton(/Location is off for Thenly, so the place is inactive/);
    expect(device.services.links.settingsOpenCount).toBe(1);
  });

  test('when denied, leaves the saved place inactive', async () => {
    await openNewPlace({ access: 'denied' });
    await moveMap(HERE);
    await saveAs('Home');
    expect(await screen.findByRole('button', { name: /^Home.*Inactive$/ })).toBeOnTheScreen();
  });

  test("when location is off on the phone, leads to the phone's switch", async () => {
    const device = await openNewPlace({ access: 'disabled' });
    await pressButton(/Location is off on this phone/);
    expect(device.services.location.activationRequestCount).toBe(1);
  });

  test('is shown live in Settings', async () => {
    const { device } = await renderWithShop();
    await openTab('Settings');
    await act(() => changeAccessInSettings(device, 'whileInUse'));
    expect(screen.getByRole('button', { name: /^Location/ })).toHaveTextContent(/While using/);
  });
});

describe('a stored place', () => {
  test('shows its task count, and that the device is there', async () => {
    await renderWithShop('Places');
    expect(
      await screen.findByRole('button', { name: /^Shop, 1 open task.*Here$/ }),
    ).toBeOnTheScreen();
  });

  test('keeps a change that arrived while it was renamed', async () => {
    const { device, placeId } = await renderWithShop('Places');
    await pressButton(/^Shop/);
    await act(async () => device.dispatch(updatePlace(placeId, { radiusM: 600 })));
    await saveAs('Paint shop');
    expect(device.select(selectPlaces)).toMatchObject([
      { ...SHOP, name: 'Paint shop', radiusM: 600 },
    ]);
  });

  test('is deleted after a confirmation that counts its tasks', async () => {
    const { device } = await renderWithShop('PlacePicker');
    await pressButton('Delete place');
    await screen.findByText(/removed from 1 open task/);
    await pressButton('Delete');
    expect(device.select(selectPlaces)).toEqual([]);
  });

  test('leads to the Paywall after the trial', async () => {
    const { device, navigationRef } = await renderWithShop('Places');
    device.backend.clock.advance(15 * millisecondsInDay);
    await pressButton(/^Shop/);
    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  test('can be taken off a task and put back', async () => {
    const { device, placeId, taskId } = await renderWithShop('TaskDetail');
    const chosenIds = [];
    for (const name of ['Anywhere', /^Shop/]) {
      await pressButton(/^Place/);
      await pressControl('radio', name);
      chosenIds.push(device.select(selectTask, taskId).placeId);
    }
    expect(chosenIds).toEqual([null, placeId]);
  });
});

test('Actual Tasks has a note until there is a fix', async () => {
  const { device } = await renderWithShop(undefined, { position: null });
  await screen.findByText('Your location can’t be found, so tasks at places are hidden.');
  await act(async () => device.services.location.setPosition(HERE));
  expect(screen.queryByText(/tasks at places are hidden/)).toBeNull();
});
