import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

/**
 * How an attempt to buy or restore ended. `unverified` means that the store has taken the payment
 * and the server has not confirmed it yet.
 * @typedef {'purchased'|'cancelled'|'pending'|'failed'|'notOwned'|'storeUnavailable'|'offline'
 *   |'unverified'|'inUse'|'invalid'} PurchaseOutcome
 */

const INITIAL_STATE = {
  /** @type {'buying'|'restoring'|null} */
  activity: null,
  /** @type {PurchaseOutcome|null} */
  outcome: null,
};

/** The outcome while a payment is still on its way, or else null. */
function getUnsettledOutcome({ outcome }) {
  return outcome === 'pending' || outcome === 'unverified' ? outcome : null;
}

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: INITIAL_STATE,
  reducers: {
    purchaseStarted(purchase, { payload: activity }) {
      purchase.activity = activity;
    },
    purchaseEnded: (_purchase, { payload: outcome }) => ({ activity: null, outcome }),
    verificationEnded(purchase, { payload: outcome }) {
      purchase.outcome = outcome;
    },
    outcomeDismissed(purchase) {
      purchase.outcome = getUnsettledOutcome(purchase);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => INITIAL_STATE),
  selectors: {
    selectPurchaseActivity: (purchase) => purchase.activity,
    selectPurchaseOutcome: (purchase) => purchase.outcome,
    selectUnsettledOutcome: getUnsettledOutcome,
  },
});

export const { purchaseStarted, purchaseEnded, verificationEnded, outcomeDismissed } =
  purchaseSlice.actions;
export const { selectPurchaseActivity, selectPurchaseOutcome, selectUnsettledOutcome } =
  purchaseSlice.selectors;
