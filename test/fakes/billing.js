export const FAKE_PRICE = '$14.99';

/** What one Apple or Google account has bought. Devices that share it can restore its purchase. */
function createFakeStoreAccount() {
  return { transaction: null, isFinished: false };
}

/**
 * The store's billing. Set `buyResult` to `purchased`, `pending`, `cancelled` or `failed`, and
 * `isAvailable` to false for an outage. `completePurchase` delivers a pending purchase.
 */
export function createFakeBilling(storeAccount = createFakeStoreAccount()) {
  const listeners = new Set();

  function checkAvailability() {
    if (!billing.isAvailable) throw new Error('The store is unavailable');
  }

  function recordPurchase() {
    // The development server keeps its purchases between runs, so a counter would repeat an id.
    const id = Math.random().toString(36).slice(2);
    storeAccount.transaction ??= { id, store: 'apple', receipt: `stand-in:${id}` };
  }

  const billing = {
    storeAccount,
    isAvailable: true,
    buyResult: 'purchased',

    async getPrice() {
      checkAvailability();
      return FAKE_PRICE;
    },
    async buy() {
      checkAvailability();
      if (billing.buyResult === 'failed') throw new Error('The payment was declined');
      if (billing.buyResult !== 'purchased') return { status: billing.buyResult };
      recordPurchase();
      return { status: 'purchased', transaction: storeAccount.transaction };
    },
    async restore() {
      checkAvailability();
      const { transaction } = storeAccount;
      return transaction ? { status: 'purchased', transaction } : { status: 'notOwned' };
    },
    async listUnfinishedTransactions() {
      checkAvailability();
      const { transaction, isFinished } = storeAccount;
      return transaction && !isFinished ? [transaction] : [];
    },
    async finishTransaction() {
      storeAccount.isFinished = true;
    },
    subscribe(onUpdate) {
      listeners.add(onUpdate);
      return () => listeners.delete(onUpdate);
    },

    completePurchase() {
      recordPurchase();
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}
