import { EXPIRED_ACCOUNT } from '../trialAccounts';

/**
 * `billing` overrides settings of the store's stand-in, `stalledMethod` names a method of it that
 * never settles, and `buttonLabel` is tapped before `expectedText` appears.
 */
function createScene(name, options) {
  const { account = EXPIRED_ACCOUNT, billing, stalledMethod, buttonLabel, expectedText } = options;
  return {
    name: `paywall-${name}`,
    account,
    async prepare(phone) {
      const { page, navigate, tap, getButton, getByText } = phone;
      await page.evaluate(
        ([settings, methodName]) => {
          Object.assign(globalThis.preview.services.billing, settings);
          if (methodName) globalThis.preview.services.billing[methodName] = () => Promise.race([]);
        },
        [billing, stalledMethod],
      );
      await options.prepare?.(phone);
      await navigate('Paywall');
      if (buttonLabel) await tap(getButton(buttonLabel));
      await getByText(expectedText).waitFor();
    },
  };
}

const BUY = /^Buy for/;

export default [
  createScene('expired', { expectedText: BUY }),
  createScene('trial', { account: { hasSampleData: false }, expectedText: BUY }),
  createScene('loading', { stalledMethod: 'getPrice', expectedText: /Loading price/ }),
  createScene('unavailable', { billing: { isAvailable: false }, expectedText: /not available/ }),
  createScene('offline', {
    prepare: ({ setOffline }) => setOffline(true),
    expectedText: /Connect to buy/,
  }),
  createScene('buying', { stalledMethod: 'buy', buttonLabel: BUY, expectedText: /Buying/ }),
  createScene('pending', {
    billing: { buyResult: 'pending' },
    buttonLabel: BUY,
    expectedText: /waiting for approval/,
  }),
  createScene('cancelled', {
    billing: { buyResult: 'cancelled' },
    buttonLabel: BUY,
    expectedText: /Cancelled/,
  }),
  createScene('failed', {
    billing: { buyResult: 'failed' },
    buttonLabel: BUY,
    expectedText: /did not go through/,
  }),
  createScene('unverified', {
    prepare: ({ page }) => page.route('**/purchases/verify', (route) => route.abort()),
    buttonLabel: BUY,
    expectedText: /Confirm purchase/,
  }),
  createScene('nothing-to-restore', {
    buttonLabel: 'Restore purchase',
    expectedText: /No purchase to restore/,
  }),
  createScene('success', { buttonLabel: BUY, expectedText: /Thenly is yours/ }),
];
