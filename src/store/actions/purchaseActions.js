import { createConfirmation } from '../../sync/changePage';
import { isTransientError, SessionEndedError } from '../../sync/errors';
import { selectEntitlement } from '../selectors/accountSelectors';
import { selectIsOnline } from '../slices/environmentSlice';
import { noticeShown } from '../slices/noticeSlice';
import {
  purchaseEnded,
  purchaseStarted,
  selectPurchaseActivity,
  verificationEnded,
} from '../slices/purchaseSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { synchronize } from './appActions';
import { commitChange } from './storageActions';

const OUTCOMES_BY_ERROR_CODE = {
  purchase_in_use: 'inUse',
  purchase_pending: 'pending',
  invalid_receipt: 'invalid',
};

function selectIsPurchased(state) {
  return selectEntitlement(state) === 'purchased';
}

/**
 * Resolves to the outcome. The store keeps offering a transaction until it is finished, so it is
 * finished only after the server has recorded it.
 */
function verifyTransaction(transaction) {
  return async (dispatch, getState, { services, connection }) => {
    if (selectAccountId(getState()) === null) return 'unverified';
    try {
      const { store, receipt } = transaction;
      const user = await connection.getApi().verifyPurchase({ store, receipt });
      dispatch(commitChange({ confirmations: [createConfirmation('user', user)] }));
    } catch (error) {
      const outcome = OUTCOMES_BY_ERROR_CODE[error.code];
      const isExpected = outcome || isTransientError(error) || error instanceof SessionEndedError;
      if (!isExpected) services.crashReporter.recordError(error);
      return outcome ?? 'unverified';
    }
    await services.billing.finishTransaction(transaction).catch(services.crashReporter.recordError);
    return 'purchased';
  };
}

/** Runs one attempt at a time, and resolves to its outcome, or to null when it was superseded. */
function runAttempt({ activity, requestResult, failureOutcome }) {
  return async (dispatch, getState, { services }) => {
    if (selectPurchaseActivity(getState()) !== null) return null;
    const accountId = selectAccountId(getState());

    async function requestOutcome() {
      if (!selectIsOnline(getState())) return 'offline';
      // The account may have been unlocked on another device, or in the other store.
      await dispatch(synchronize());
      if (selectIsPurchased(getState())) return 'purchased';
      try {
        const { status, transaction } = await requestResult(services.billing, accountId);
        return transaction ? await dispatch(verifyTransaction(transaction)) : status;
      } catch (error) {
        services.crashReporter.recordError(error);
        return failureOutcome;
      }
    }

    dispatch(purchaseStarted(activity));
    const outcome = await requestOutcome();
    if (selectAccountId(getState()) !== accountId) return null;
    dispatch(purchaseEnded(outcome));
    return outcome;
  };
}

export function buyFullVersion() {
  return runAttempt({
    activity: 'buying',
    requestResult: (billing, accountId) => billing.buy(accountId),
    failureOutcome: 'failed',
  });
}

export function restorePurchase() {
  return runAttempt({
    activity: 'restoring',
    requestResult: (billing) => billing.restore(),
    failureOutcome: 'storeUnavailable',
  });
}

/** Verifies the payments that were approved late, or whose first verification did not finish. */
export function verifyUnfinishedTransactions() {
  return async (dispatch, getState, { services }) => {
    const accountId = selectAccountId(getState());
    // A phone without a store account fails here at every launch, which is not worth a report.
    const transactions = await services.billing.listUnfinishedTransactions().catch(() => []);

    for (const transaction of transactions) {
      const wasPurchased = selectIsPurchased(getState());
      const outcome = await dispatch(verifyTransaction(transaction));
      if (selectAccountId(getState()) !== accountId) return;
      dispatch(verificationEnded(outcome));

      const isAttemptRunning = selectPurchaseActivity(getState()) !== null;
      if (outcome === 'purchased' && !wasPurchased && !isAttemptRunning) {
        dispatch(noticeShown({ kind: 'success', message: 'Full version unlocked. Thank you!' }));
      }
    }
  };
}
