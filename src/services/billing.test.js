import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createBilling } from './billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const PRODUCT_ID = 'app.thenly.full';
const NATIVE_PURCHASE = { status: 'purchased', id: '2000001', receipt: 'signed-receipt' };
const TRANSACTION = {
  id: '2000001',
  store: Platform.select({ ios: 'apple', android: 'google' }),
  receipt: 'signed-receipt',
};

/** Mirrors modules/store-billing, where only the Swift module has `finishTransaction`. */
function createBillingOnMock() {
  const listeners = new Map();
  const unfinishedIds = new Set([NATIVE_PURCHASE.id]);
  const nativeModule = {
    getPrice: jest.fn(async () => '14,99 €'),
    buy: jest.fn(async () => NATIVE_PURCHASE),
    restore: jest.fn(async () => NATIVE_PURCHASE),
    listUnfinishedTransactions: async () => [NATIVE_PURCHASE],
    ...(Platform.OS === 'ios' && { finishTransaction: async (id) => unfinishedIds.delete(id) }),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  requireNativeModule.mockImplementation((name) => ({ StoreBilling: nativeModule })[name]);
  return {
    billing: createBilling({ productId: PRODUCT_ID }),
    nativeModule,
    unfinishedIds,
    emitUpdate: () => listeners.get('onTransactionUpdate')?.({}),
  };
}

test("the price is the store's text for the configured product", async () => {
  const { billing, nativeModule } = createBillingOnMock();

  expect(await billing.getPrice()).toBe('14,99 €');
  expect(nativeModule.getPrice).toHaveBeenCalledWith(PRODUCT_ID);
});

test('buying passes the account id to the store', async () => {
  const { billing, nativeModule } = createBillingOnMock();

  await billing.buy('account-id');

  expect(nativeModule.buy).toHaveBeenCalledWith(PRODUCT_ID, 'account-id');
});

test.each(['buy', 'restore'])("%s names this platform's store", async (method) => {
  const { billing } = createBillingOnMock();

  expect(await billing[method]()).toEqual({ status: 'purchased', transaction: TRANSACTION });
});

test.each(['pending', 'cancelled', 'notOwned'])(
  'a %s result has no transaction',
  async (status) => {
    const { billing, nativeModule } = createBillingOnMock();
    nativeModule.restore.mockResolvedValue({ status });

    expect(await billing.restore()).toStrictEqual({ status });
  },
);

test('unfinished transactions are listed', async () => {
  const { billing } = createBillingOnMock();

  expect(await billing.listUnfinishedTransactions()).toEqual([TRANSACTION]);
});

test('only StoreKit is asked to finish a transaction', async () => {
  const { billing, unfinishedIds } = createBillingOnMock();

  await billing.finishTransaction(TRANSACTION);

  expect(unfinishedIds.size).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('updates arrive until the subscription ends', () => {
  const { billing, emitUpdate } = createBillingOnMock();
  const onUpdate = jest.fn();
  const unsubscribe = billing.subscribe(onUpdate);

  emitUpdate();
  unsubscribe();
  emitUpdate();

  expect(onUpdate).toHaveBeenCalledTimes(1);
});
