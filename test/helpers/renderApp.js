import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { FakeDatePicker } from '../fakes/DatePicker';
import { FakePlaceMap } from '../fakes/PlaceMap';

/**
 * Mounts the whole app on `device`, and opens the screen `routeName` when it is given.
 * @returns The navigation container's ref.
 */
export async function renderApp(device, routeName, params) {
  const services = { DatePicker: FakeDatePicker, PlaceMap: FakePlaceMap, ...device.services };
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} store={device.store} navigationRef={navigationRef} />);

  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(() => device.sync());
  if (routeName) await act(async () => navigationRef.navigate(routeName, params));
  return navigationRef;
}
