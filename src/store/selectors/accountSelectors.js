import { getEntitlement } from '../../domain/entitlement';
import { estimateServerTime } from '../../sync/serverClock';
import { selectIsForeground, selectIsOnline, selectNow } from '../slices/environmentSlice';
import { selectFirstHeldEditId } from '../slices/noticeSlice';
import { selectReplica } from '../slices/replicaSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { selectHasSyncFailed, selectIsPushRefused } from '../slices/syncSlice';
import { selectUser } from './recordSelectors';

/** True while a signed-in user has the app in the foreground. */
export function selectIsInUse(state) {
  return selectAccountId(state) !== null && selectIsForeground(state);
}

export function selectServerTime(state, deviceTime = selectNow(state)) {
  return estimateServerTime(selectReplica(state).syncState.clock, deviceTime);
}

/** @returns {'trial'|'purchased'|'expired'|null} Null while signed out. */
export function selectEntitlement(state, deviceTime) {
  const user = selectUser(state);
  return user && getEntitlement(user, selectServerTime(state, deviceTime));
}

export function selectIsReadOnly(state) {
  return selectEntitlement(state) === 'expired';
}

export function selectQueuedEditCount(state) {
  return selectReplica(state).editQueue.size;
}

/** Device time of the last complete pull. Null until the first one on this device. */
export function selectLastSyncedAt(state) {
  return selectReplica(state).syncState.lastSyncedAt;
}

export function selectHasSendableEdits(state) {
  const oldestEdit = selectReplica(state).editQueue.first();
  return (
    oldestEdit !== undefined &&
    oldestEdit.id !== selectFirstHeldEditId(state) &&
    !selectIsPushRefused(state)
  );
}

/** @returns {'offline'|'retrying'|'syncing'|'synced'} */
export function selectSyncStatus(state) {
  if (!selectIsOnline(state)) return 'offline';
  if (selectHasSyncFailed(state)) return 'retrying';
  return selectHasSendableEdits(state) || selectLastSyncedAt(state) === null ? 'syncing' : 'synced';
}
