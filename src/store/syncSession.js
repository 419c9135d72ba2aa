import { createAccountApi } from '../sync/accountApi';
import { createBackoff } from '../sync/backoff';
import { subscribeToChanges } from '../sync/changeSignal';
import { takeBatch } from '../sync/editQueue';
import { isTransientError } from '../sync/errors';
import { createSerialRunner } from '../sync/serialRunner';
import { runSync } from '../sync/syncEngine';
import { expireSession } from './actions/sessionActions';
import { commitChange } from './actions/storageActions';
import { showError } from './actions/writeActions';
import { selectServerTime } from './selectors/accountSelectors';
import { selectUser } from './selectors/recordSelectors';
import { selectIsOnline } from './slices/environmentSlice';
import { paywallRequested } from './slices/navigationSlice';
import { selectFirstHeldEditId } from './slices/noticeSlice';
import { selectReplica } from './slices/replicaSlice';
import { pushRefused, selectIsPushRefused, syncFailed, syncSucceeded } from './slices/syncSlice';

function selectBatch(state) {
  if (selectIsPushRefused(state)) return [];
  return takeBatch(selectReplica(state).editQueue, {
    firstHeldEditId: selectFirstHeldEditId(state),
    user: selectUser(state),
  });
}

/**
 * Connects the sync engine to the store for one sign-in. After `close`, a response that is still on
 * its way can no longer reach the store, which may by then hold another account.
 */
export function createSyncSession({ accountId, services, dispatch, getState }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const requestSync = createSerialRunner(attemptSync);
  const backoff = createBackoff(requestSync);
  let unsubscribe = null;

  const api = createAccountApi({
    accountId,
    services,
    signal,
    getServerTime: () => selectServerTime(getState(), services.clock.now()),
    onSessionEnded: () => dispatch(expireSession()),
  });

  function dispatchWhileOpen(action) {
    if (signal.aborted) throw new Error(`The sync session of account ${accountId} is closed`);
    dispatch(action);
  }

  async function attemptSync() {
    try {
      // A suspended app, or one without a view, is not told that the connection is back.
      const isOnline = selectIsOnline(getState()) || (await services.connectivity.refresh());
      if (signal.aborted || !isOnline) return;
      await runSync({
        api,
        clock: services.clock,
        getReplica: () => selectReplica(getState()),
        getUser: () => selectUser(getState()),
        getBatch: () => selectBatch(getState()),
        commitChange: (change) => dispatchWhileOpen(commitChange(change)),
        onEditsRejected: (message) => dispatchWhileOpen(showError(message)),
        onTrialExpired: () => {
          dispatchWhileOpen(pushRefused());
          dispatchWhileOpen(paywallRequested());
        },
      });
      backoff.reset();
      dispatchWhileOpen(syncSucceeded());
    } catch (error) {
      if (signal.aborted) return;
      if (!isTransientError(error)) services.crashReporter.recordError(error);
      dispatch(syncFailed());
      if (unsubscribe !== null) backoff.scheduleRetry();
    }
  }

  /** While live, the session listens for changes and retries failed syncs. */
  function setLive(isLive) {
    if (isLive === (unsubscribe !== null)) return;
    backoff.reset();
    unsubscribe?.();
    unsubscribe = null;
    if (!isLive) return;

    unsubscribe = subscribeToChanges({
      server: services.server,
      getAccessToken: api.getAccessToken,
      onVersion: (version) => {
        if (version !== selectReplica(getState()).syncState.cursor) requestSync();
      },
      // A pull covers the gap, and finds out whether the session has ended.
      onInterrupted: requestSync,
    });
    requestSync();
  }

  function close() {
    abortController.abort();
    setLive(false);
  }

  return { accountId, api, requestSync, setLive, close };
}
