import {
  createAuthorizationRequest,
  exchangeCode,
  readAuthorizationCode,
  revokeSession,
} from '../../sync/authorization';
import { createConfirmation } from '../../sync/changePage';
import { isTransientError } from '../../sync/errors';
import { deleteReplica, loadReplica, saveChange } from '../../sync/persistence';
import { observeServerTime } from '../../sync/serverClock';
import { deviceStateChanged, selectDeviceState } from '../slices/deviceSlice';
import { selectReplica } from '../slices/replicaSlice';
import {
  accountOpened,
  selectAccountId,
  selectSessionStatus,
  signedOut,
  signInStarted,
} from '../slices/sessionSlice';
import { commitChange, updateDeviceState } from './storageActions';

export function openAccount(accountId) {
  return (dispatch, _getState, { services }) =>
    dispatch(accountOpened({ accountId, change: loadReplica(services.database, accountId) }));
}

/**
 * Keeps the account's stored queue and pulls its records again. Restoring the server from a backup
 * ends every session, and the restored version can pass this device's old cursor before it returns.
 * @param {import('../../sync/api').Session} session
 */
export function startSession({ tokens, user, serverTime }) {
  return async (dispatch, getState, { services }) => {
    await services.tokenStorage.save(tokens);
    saveChange(services.database, user.id, { confirmations: [createConfirmation('user', user)] });
    dispatch(openAccount(user.id));

    const { syncState, editQueue } = selectReplica(getState());
    const clock = observeServerTime(syncState.clock, {
      serverTime,
      deviceTime: services.clock.now(),
      hasQueuedEdits: editQueue.size > 0,
    });
    dispatch(commitChange({ syncState: { cursor: 0, lastSyncedAt: null, clock } }));
    dispatch(updateDeviceState({ accountId: user.id }));
  };
}

function failSignIn(error) {
  return (dispatch, _getState, { services }) => {
    const isTransient = isTransientError(error);
    if (!isTransient) services.crashReporter.recordError(error);
    dispatch(signedOut(isTransient ? 'unreachable' : 'refused'));
  };
}

/**
 * Android can deliver the redirect as the browser's result, as a link, or as the launch URL of a
 * new process. The first delivery uses up the stored attempt, and other URLs are ignored.
 */
export function completeSignIn(redirectUrl) {
  return async (dispatch, getState, { services }) => {
    const { signInAttempt } = selectDeviceState(getState());
    const code = signInAttempt && readAuthorizationCode(redirectUrl, signInAttempt);
    if (!code) return;

    try {
      dispatch(updateDeviceState({ signInAttempt: null }));
      dispatch(signInStarted());
      await dispatch(startSession(await exchangeCode(services, code, signInAttempt)));
    } catch (error) {
      dispatch(failSignIn(error));
    }
  };
}

export function signIn() {
  return async (dispatch, getState, { services }) => {
    if (selectSessionStatus(getState()) !== 'signedOut') return;
    dispatch(signInStarted());
    try {
      const { url, attempt } = await createAuthorizationRequest(services);
      dispatch(updateDeviceState({ signInAttempt: attempt }));
      const redirectUrl = await services.authBrowser.open(url);
      if (redirectUrl !== null) await dispatch(completeSignIn(redirectUrl));

      const isUnanswered = selectDeviceState(getState()).signInAttempt !== null;
      if (isUnanswered) dispatch(signedOut());
    } catch (error) {
      dispatch(failSignIn(error));
    }
  };
}

/**
 * Returns to sign-in after the server ended the session. The account's queue stays stored. Its
 * records do not, because the account may have been deleted, and a sign-in pulls them again.
 */
export function expireSession() {
  return (dispatch, getState, { services }) => {
    const accountId = selectAccountId(getState());
    dispatch(signedOut('sessionEnded'));
    dispatch(updateDeviceState({ accountId: null }));
    saveChange(services.database, accountId, { isReset: true });
  };
}

/** Removes the account's data from this device, with any unsynced edits. It works offline. */
export function signOut() {
  return async (dispatch, getState, { services }) => {
    deleteReplica(services.database, selectAccountId(getState()));
    dispatch(deviceStateChanged({ accountId: null }));
    dispatch(signedOut());

    try {
      const tokens = await services.tokenStorage.load();
      await services.tokenStorage.clear();
      if (tokens !== null) await revokeSession(services, tokens);
    } catch (error) {
      // Offline, the server's session lasts until it expires, but no device holds its tokens.
      if (!isTransientError(error)) services.crashReporter.recordError(error);
    }
  };
}

/** Rejects, and changes nothing, when the server cannot be reached. */
export function deleteAccount() {
  return async (dispatch, _getState, { connection }) => {
    await connection.getApi().deleteAccount();
    await dispatch(signOut());
  };
}
