import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buyFullVersion } from '../../src/store/actions/purchaseActions';
import { deleteAccount } from '../../src/store/actions/sessionActions';
import { createFakeBilling } from '../fakes/billing';
import { createBackend, createDevice, START_TIME } from '../helpers/device';
import { openTab, pressButton } from '../helpers/interactions';
import { createPlan } from '../helpers/plan';
import { renderApp } from '../helpers/renderApp';

const EXPIRED_ACCOUNT = { trialStartedAt: subDays(START_TIME, 15).getTime() };

function createDeviceInSameStore({ backend, services }, options) {
  const billing = createFakeBilling(services.billing.storeAccount);
  return createDevice({ backend, services: { billing }, ...options });
}

async function expectEditingToWork(device) {
  await act(async () => createPlan(device, { tasks: ['Measure the walls'] }));
  await openTab('Actual');
  expect(await screen.findByText('Measure the walls')).toBeOnTheScreen();
}

test('after a purchase on device 1, Restore on device 2 enables editing', async () => {
  const firstDevice = await createDevice({ backend: createBackend(EXPIRED_ACCOUNT) });
  const secondDevice = await createDeviceInSameStore(firstDevice);
  // Without its socket, device 2 has not heard of the purchase when Restore is tapped.
  secondDevice.services.lifecycle.setForeground(false);
  await renderApp(secondDevice);
  await firstDevice.dispatch(buyFullVersion());
  await openTab('Settings');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Purchase restored')).toBeOnTheScreen();
  await expectEditingToWork(secondDevice);
});

test('signing in on device 2 after the purchase enables editing by itself', async () => {
  const firstDevice = await createDevice({ backend: createBackend(EXPIRED_ACCOUNT) });
  await firstDevice.dispatch(buyFullVersion());
  const secondDevice = await createDeviceInSameStore(firstDevice, { isSignedIn: false });
  await renderApp(secondDevice);

  await pressButton('Sign in');

  await screen.findByLabelText('Actual tab');
  await expectEditingToWork(secondDevice);
});

test("Restore moves a deleted account's purchase to a new account", async () => {
  const firstDevice = await createDevice();
  await firstDevice.dispatch(buyFullVersion());
  await firstDevice.dispatch(deleteAccount());
  const email = 'new@thenly.example';
  firstDevice.backend.api.createAccount({ email, ...EXPIRED_ACCOUNT });
  const secondDevice = await createDeviceInSameStore(firstDevice, { email });
  await renderApp(secondDevice, 'Paywall');

  await pressButton('Restore purchase');

  await pressButton('Continue');
  await expectEditingToWork(secondDevice);
});
