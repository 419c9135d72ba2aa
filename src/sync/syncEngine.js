import { listConfirmations } from './changePage';
import { collectWithDependentEdits } from './editQueue';
import { observeServerTime } from './serverClock';

/** @import { Edit, User } from './api' */
/** @import { Replica, ReplicaChange } from './replica' */

/**
 * @typedef {object} SyncContext
 * @property {ReturnType<import('./accountApi').createAccountApi>} api
 * @property {{ now: () => number }} clock
 * @property {() => Replica} getReplica
 * @property {() => User} getUser Keeps its identity until the user changes.
 * @property {() => Edit[]} getBatch The edits that may be pushed now.
 * @property {(change: ReplicaChange) => void} commitChange
 * @property {(message: string) => void} onEditsRejected
 * @property {() => void} onTrialExpired After this call, `getBatch` must return no edits.
 */

/** Returns the accepted edits: all of `edits`, or none. */
async function pushBatch(context, edits) {
  const user = context.getUser();
  try {
    await context.api.pushEdits(edits);
    return edits;
  } catch (error) {
    if (error.code === 'trial_expired') {
      // A purchase that was verified during the request makes the refusal obsolete.
      if (context.getUser() === user) context.onTrialExpired();
      return [];
    }
    const rejections = error.status === 422 ? error.body?.rejections : undefined;
    if (!rejections?.length) throw error;

    const rejectedEditIds = rejections.map(({ editId }) => editId);
    const { editQueue } = context.getReplica();
    context.commitChange({ removedEdits: collectWithDependentEdits(editQueue, rejectedEditIds) });
    context.onEditsRejected(rejections[0].message);
    return [];
  }
}

/**
 * `acceptedEdits` leave the queue with the last page. An earlier page can pass the push's version
 * without their records, because a record that has changed again since is on a later page.
 */
async function pullAllPages({ api, clock, getReplica, commitChange }, acceptedEdits) {
  let page;
  do {
    const { cursor } = getReplica().syncState;
    page = await api.pullChanges(cursor);
    const { editQueue, syncState } = getReplica();
    const deviceTime = clock.now();
    const removedEdits = page.hasMore ? [] : acceptedEdits;
    commitChange({
      isReset: page.isReset || cursor === 0,
      hasMorePages: page.hasMore,
      confirmations: listConfirmations(page),
      removedEdits,
      syncState: {
        cursor: page.cursor,
        lastSyncedAt: page.hasMore ? syncState.lastSyncedAt : deviceTime,
        clock: observeServerTime(syncState.clock, {
          serverTime: page.serverTime,
          deviceTime,
          hasQueuedEdits: editQueue.size > removedEdits.length,
        }),
      },
    });
  } while (page.hasMore);
}

/**
 * Pushes and pulls until no edit is left to send. After a failure the unconfirmed edits are still
 * queued, and sending them again is safe.
 * @param {SyncContext} context
 */
export async function runSync(context) {
  let batch = context.getBatch();
  do {
    const acceptedEdits = batch.length > 0 ? await pushBatch(context, batch) : [];
    await pullAllPages(context, acceptedEdits);
    batch = context.getBatch();
  } while (batch.length > 0);
}
