import { draftUpdate } from '../../domain/drafts';
import { collectWithDependentEdits } from '../../sync/editQueue';
import { getRecord } from '../../sync/replica';
import { getNextTimestamp } from '../../sync/serverClock';
import { selectEntitlement } from '../selectors/accountSelectors';
import { paywallRequested } from '../slices/navigationSlice';
import { noticeClosed, noticeShown, selectNotice } from '../slices/noticeSlice';
import { selectReplica } from '../slices/replicaSlice';
import { findExceededLimit } from './limitCheck';
import { commitChange } from './storageActions';

export function showError(message) {
  return noticeShown({ kind: 'error', message });
}

/** Returns the timestamp that a write would get now, for `createdAt` and `completedAt`. */
export function getWriteTimestamp() {
  return (_dispatch, getState, { services }) =>
    getNextTimestamp(selectReplica(getState()).syncState.clock, services.clock.now());
}

/** Returns what the functions that draft several records need. */
export function getDraftContext() {
  return (dispatch, _getState, { services }) => ({
    createId: services.crypto.createId,
    timestamp: dispatch(getWriteTimestamp()),
  });
}

/** Returns whether the account may write. After the trial it opens the Paywall instead. */
export function checkWriteAccess() {
  return (dispatch, getState, { services }) => {
    const entitlement = selectEntitlement(getState(), services.clock.now());
    if (entitlement === 'expired') dispatch(paywallRequested());
    return entitlement === 'trial' || entitlement === 'purchased';
  };
}

function commitUserChange(change) {
  return (dispatch, _getState, { services }) => {
    try {
      dispatch(commitChange(change));
      return true;
    } catch (error) {
      services.crashReporter.recordError(error);
      dispatch(showError('That change could not be saved. Free up some storage and try again.'));
      return false;
    }
  };
}

/**
 * The one write path: checks the entitlement and the limits, then stores and queues the edits, all
 * or none. It returns whether they were written; when not, the user has been told why.
 * @param {import('../../domain/drafts').Draft[]} drafts
 * @param {object} [options]
 * @param {import('../slices/noticeSlice').Notice} [options.holdNotice] Shown with Undo. The edits
 *   are not pushed until it closes.
 */
export function writeEdits(drafts, { holdNotice } = {}) {
  return (dispatch, getState, { services }) => {
    if (!dispatch(checkWriteAccess())) return false;
    const limitMessage = findExceededLimit(getState(), drafts);
    if (limitMessage !== null) {
      dispatch(showError(limitMessage));
      return false;
    }

    const timestamp = dispatch(getWriteTimestamp());
    const edits = drafts.map((draft) => ({ id: services.crypto.createId(), ...draft, timestamp }));
    const { syncState } = selectReplica(getState());
    const isWritten = dispatch(
      commitUserChange({
        addedEdits: edits,
        syncState: { ...syncState, clock: { ...syncState.clock, latestTime: timestamp } },
      }),
    );
    // A sync reads the queue no earlier than the next microtask, so the hold is in time.
    if (isWritten && holdNotice) {
      dispatch(noticeShown({ ...holdNotice, heldEditIds: edits.map((edit) => edit.id) }));
    }
    return isWritten;
  };
}

/** Writes only the fields that differ, so that it cannot overwrite another device's other edits. */
export function updateRecord(entityType, entityId, fields) {
  return (dispatch, getState) => {
    const record = getRecord(selectReplica(getState()), entityType, entityId);
    if (record === null) return false;
    const changedEntries = Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    );
    if (changedEntries.length === 0) return true;
    return dispatch(
      writeEdits([draftUpdate(entityType, entityId, Object.fromEntries(changedEntries))]),
    );
  };
}

/** Reverts the action that the notice `noticeId` reports, if that notice is still showing. */
export function undoNotice(noticeId) {
  return (dispatch, getState) => {
    const notice = selectNotice(getState());
    if (notice?.id !== noticeId) return;
    if (notice.heldEditIds) {
      const { editQueue } = selectReplica(getState());
      const removedEdits = collectWithDependentEdits(editQueue, notice.heldEditIds);
      dispatch(commitUserChange({ removedEdits }));
    } else {
      dispatch(writeEdits(notice.undoDrafts));
    }
    dispatch(noticeClosed(noticeId));
  };
}
