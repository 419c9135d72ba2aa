import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/**
 * @typedef {object} Transaction
 * @property {string} id
 * @property {'apple'|'google'} store
 * @property {string} receipt Apple's signed transaction, or Google's purchase token.
 *
 * @typedef {object} BillingResult
 * @property {'purchased'|'pending'|'cancelled'|'notOwned'} status
 * @property {Transaction} [transaction] Present when `status` is `purchased`.
 */

/** The store's billing, through modules/store-billing. A failure of the store rejects. */
export function createBilling({ productId }) {
  const nativeModule = requireNativeModule('StoreBilling');
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  function createTransaction({ id, receipt }) {
    return { id, store, receipt };
  }

  /** @returns {BillingResult} */
  function createResult({ status, ...fields }) {
    return status === 'purchased' ? { status, transaction: createTransaction(fields) } : { status };
  }

  return {
    /** Resolves to the price as the store formats it, with its currency. */
    getPrice: () => nativeModule.getPrice(productId),

    /** The store records `accountId` in the purchase, so that no other account can claim it. */
    buy: async (accountId) => createResult(await nativeModule.buy(productId, accountId)),

    restore: async () => createResult(await nativeModule.restore(productId)),

    async listUnfinishedTransactions() {
      return (await nativeModule.listUnfinishedTransactions(productId)).map(createTransaction);
    },

    /** On Google Play, the server's acknowledgement has already finished the transaction. */
    async finishTransaction({ id }) {
      if (store === 'apple') await nativeModule.finishTransaction(id);
    },

    /** Calls `onUpdate` when a transaction arrives outside `buy`, such as an approved one. */
    subscribe(onUpdate) {
      const subscription = nativeModule.addListener('onTransactionUpdate', onUpdate);
      return () => subscription.remove();
    },
  };
}
