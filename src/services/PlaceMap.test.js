import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { config } from '../config/env';
import { PlaceMap } from './PlaceMap';

jest.mock('../config/env', () => ({ config: {} }));
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const state = {};

  function checkToken() {
    if (!state.token) throw new Error('Using MapView requires a valid access token.');
  }

  return {
    mapbox: state,
    async setAccessToken(token) {
      await Promise.resolve();
      state.token = token;
    },
    setTelemetryEnabled(isEnabled) {
      checkToken();
      state.isTelemetryEnabled = isEnabled;
    },
    MapView(props) {
      checkToken();
      return <View testID="map" {...props} />;
    },
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: (stop) => Object.assign(state, { stop }) }));
      return null;
    },
  };
});

const { mapbox } = jest.requireMock('@rnmapbox/maps');

const CAMERA = { lat: 52.5, lng: 13.4, zoom: 15 };

async function renderMap(mapboxToken = 'pk.test') {
  Object.assign(config, { mapboxToken });
  Object.assign(mapbox, { token: null, isTelemetryEnabled: true, stop: null });
  const handlers = { onCameraChange: jest.fn(), onAvailabilityChange: jest.fn() };
  const createMap = (camera) => <PlaceMap camera={camera} bottomInset={0} {...handlers} />;
  render(createMap(CAMERA));
  await act(async () => {});
  return { ...handlers, moveCamera: (camera) => screen.rerender(createMap(camera)) };
}

function emitEvent(name, payload) {
  fireEvent(screen.getByTestId('map'), name, payload);
}

function emitCameraChange(center, isGestureActive) {
  emitEvent('cameraChanged', { properties: { center, zoom: 14 }, gestures: { isGestureActive } });
}

test('without a token no map is mounted, and it is reported as unavailable', async () => {
  const { onAvailabilityChange } = await renderMap(null);
  expect([screen.toJSON(), onAvailabilityChange.mock.calls]).toEqual([null, [[false]]]);
});

test('telemetry is turned off', async () => {
  await renderMap();
  expect(mapbox.isTelemetryEnabled).toBe(false);
});

test('a loading error counts only until the map has loaded', async () => {
  const { onAvailabilityChange } = await renderMap();
  ['mapLoadingError', 'didFinishLoadingMap', 'mapLoadingError'].forEach((name) => emitEvent(name));
  expect(onAvailabilityChange.mock.calls).toEqual([[false], [true]]);
});

test('a camera that is set while the map loads is applied afterwards', async () => {
  const { moveCamera } = await renderMap();
  moveCamera({ lat: 48, lng: 11, zoom: 16 });
  emitEvent('didFinishLoadingMap');
  expect(mapbox.stop).toMatchObject({ centerCoordinate: [11, 48], zoomLevel: 16 });
});

test("a fling is the user's move, and the app's next move is not", async () => {
  const { moveCamera, onCameraChange } = await renderMap();
  emitEvent('didFinishLoadingMap');
  emitCameraChange([13.5, 52.5], true);
  emitCameraChange([13.6, 52.5], false);
  moveCamera({ ...CAMERA });
  emitCameraChange([13.5, 52.5], false);
  const flags = onCameraChange.mock.calls.map(([{ isMovedByUser }]) => isMovedByUser);
  expect(flags).toEqual([true, true, false]);
});

test('a centre beyond the antimeridian is reported within ±180°', async () => {
  const { onCameraChange } = await renderMap();
  emitCameraChange([190, -17], true);
  expect(onCameraChange).toHaveBeenCalledWith(expect.objectContaining({ lat: -17, lng: -170 }));
});
