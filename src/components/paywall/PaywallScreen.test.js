import { act, screen } from '@testing-library/react-native';

import { FAKE_PRICE } from '../../../test/fakes/billing';
import { createDevice } from '../../../test/helpers/device';
import { pressButton } from '../../../test/helpers/interactions';
import { renderApp } from '../../../test/helpers/renderApp';

const BUY_LABEL = `Buy for ${FAKE_PRICE}`;

async function renderPaywall(billingOverrides) {
  const device = await createDevice();
  Object.assign(device.services.billing, billingOverrides);
  const navigation = await renderApp(device, 'Paywall');
  return { ...device.services, navigation };
}

function neverSettle() {
  return new Promise(() => {});
}

test('during the trial it says how many days are left', async () => {
  await renderPaywall();

  expect(screen.getByText(/^14 days left in your trial\./)).toBeOnTheScreen();
});

test('nothing can be bought before the price is known', async () => {
  await renderPaywall({ getPrice: neverSettle });

  expect(screen.getByRole('button', { name: 'Loading price…' })).toBeBusy();
});

test('Try again loads the price after an outage of the store', async () => {
  const { billing } = await renderPaywall({ isAvailable: false });
  expect(screen.getByText(/The store is not available/)).toBeOnTheScreen();
  billing.isAvailable = true;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('offline, Buy is disabled with a reason', async () => {
  const { connectivity } = await renderPaywall();

  await act(async () => connectivity.setOnline(false));

  expect(screen.getByText(/Connect to buy or restore/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
});

test('Restore is disabled while buying', async () => {
  await renderPaywall({ buy: neverSettle });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: 'Buying…' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

test.each([
  ['cancelled', /You have not been charged/],
  ['failed', /did not go through/],
  ['pending', /waiting for approval/],
])('a %s purchase is explained', async (buyResult, expectedText) => {
  await renderPaywall({ buyResult });

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an earlier failure is gone when the Paywall opens again', async () => {
  const { navigation } = await renderPaywall({ buyResult: 'failed' });
  await pressButton(BUY_LABEL);
  await screen.findByText(/did not go through/);
  await pressButton('Close');

  await act(async () => navigation.navigate('Paywall'));

  expect(screen.queryByText(/did not go through/)).not.toBeOnTheScreen();
});

test('a payment that is not confirmed yet is not offered for sale again', async () => {
  const { server } = await renderPaywall();
  server.interceptRequest = () => Promise.reject(new Error('timeout'));

  await pressButton(BUY_LABEL);

  expect(await screen.findByRole('button', { name: 'Confirm purchase' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
});

test('Continue closes the Paywall after a purchase', async () => {
  const { navigation } = await renderPaywall();
  await pressButton(BUY_LABEL);

  await pressButton('Continue');

  expect(navigation.getCurrentRoute().name).toBe('Actual');
});
