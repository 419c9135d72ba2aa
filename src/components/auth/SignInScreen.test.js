import { act, screen } from '@testing-library/react-native';

import { createDevice, TEST_EMAIL } from '../../../test/helpers/device';
import { pressButton } from '../../../test/helpers/interactions';
import { renderApp } from '../../../test/helpers/renderApp';

async function renderSignedOutApp() {
  const device = await createDevice({ isSignedIn: false });
  await renderApp(device);
  return device;
}

test('signing in opens the tabs', async () => {
  await renderSignedOutApp();

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Actual tab')).toBeSelected();
});

test('the trial terms show before the trial starts', async () => {
  await renderSignedOutApp();

  expect(screen.getByText(/Free for 14 days/)).toBeOnTheScreen();
});

test('offline, Retry keeps asking for a connection', async () => {
  const device = await renderSignedOutApp();
  act(() => device.services.connectivity.setOnline(false));

  await pressButton('Retry');

  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
});

test('Retry signs in once an unreachable server answers again', async () => {
  const { services } = await renderSignedOutApp();
  services.server.interceptRequest = () => Promise.reject(new Error('timeout'));
  await pressButton('Sign in');
  services.server.interceptRequest = (_request, respond) => respond();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Actual tab')).toBeOnTheScreen();
});

test('an ended session returns to sign-in and says that changes are kept', async () => {
  const device = await createDevice();
  await renderApp(device);

  await act(async () => device.backend.api.endSessions(TEST_EMAIL));

  expect(await screen.findByText(/Your changes are saved on this phone/)).toBeOnTheScreen();
});
