import { verifyUnfinishedTransactions } from '../actions/purchaseActions';
import { clockTicked, selectIsForeground, selectIsOnline } from '../slices/environmentSlice';
import { selectPurchaseOutcome } from '../slices/purchaseSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { whenChanged } from './whenChanged';

function selectCanVerify(state) {
  return selectAccountId(state) !== null && selectIsForeground(state) && selectIsOnline(state);
}

/** Verifies unfinished transactions at launch, on return, on reconnection and as they arrive. */
export function startPurchaseListener(startListening) {
  let unsubscribe = null;

  startListening({
    predicate: whenChanged(selectCanVerify),
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      unsubscribe?.();
      unsubscribe = null;
      if (!selectCanVerify(getState())) return undefined;

      unsubscribe = services.billing.subscribe(() => dispatch(verifyUnfinishedTransactions()));
      return dispatch(verifyUnfinishedTransactions());
    },
  });

  // While the server is unreachable, the clock retries a paid transaction each minute.
  startListening({
    predicate: (action, state) =>
      clockTicked.match(action) &&
      selectPurchaseOutcome(state) === 'unverified' &&
      selectCanVerify(state),
    effect: (_action, { dispatch }) => dispatch(verifyUnfinishedTransactions()),
  });
}
