import { selectEntitlement, selectHasSendableEdits } from '../selectors/accountSelectors';
import { selectUser } from '../selectors/recordSelectors';
import { selectIsForeground, selectIsOnline } from '../slices/environmentSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { pushResumed } from '../slices/syncSlice';
import { createSyncSession } from '../syncSession';
import { whenChanged } from './whenChanged';

function selectIsLive(state) {
  return selectIsOnline(state) && selectIsForeground(state);
}

/** Keeps one sync session for the signed-in account, and returns the actions' access to it. */
export function startSyncListener(startListening) {
  let session = null;

  startListening({
    predicate: whenChanged(selectAccountId, selectIsLive),
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      const accountId = selectAccountId(getState());
      if (session?.accountId !== accountId) {
        session?.close();
        session = accountId && createSyncSession({ accountId, services, dispatch, getState });
      }
      session?.setLive(selectIsLive(getState()));
    },
  });

  // Edits that join a non-empty queue are sent by the running sync or by its retry.
  startListening({
    predicate: whenChanged(selectHasSendableEdits),
    effect: (_action, { getState }) => {
      if (selectHasSendableEdits(getState())) session.requestSync();
    },
  });

  // A refund and a new purchase can arrive in one pull, which changes only the user.
  startListening({
    predicate: whenChanged(selectEntitlement, selectUser),
    effect: (_action, { dispatch, getState }) => {
      if (selectEntitlement(getState()) !== 'expired') dispatch(pushResumed());
    },
  });

  return {
    getApi: () => session.api,
    requestSync: async () => session?.requestSync(),
  };
}
