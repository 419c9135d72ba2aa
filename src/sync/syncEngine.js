import { listConfirmations } from './changePage';
import { collectWithDependentEdits } from './editQueue';
import { observeServerTime } from './serverClock';

/** @import { Edit } from './api' */
/** @import { Replica, ReplicaChange } from './replica' */

/**
 * @typedef {object} SyncContext
 * @property {ReturnType<import('./accountApi').createAccountApi>} api
 * @property {{ now: () => number }} clock
 * @property {() => Replica} getReplica
 * @property {() => Edit[]} getBatch The edits that may be pushed now.
 * @property {(change: ReplicaChange) => void} commitChange
 * @property {(message: string) => void} onEditsRejected
 * @property {() => void} onTrialExpired After this call, `getBatch` must return no edits.
 */

/** Returns the accepted edits with their version, or null when the server applied nothing. */
async function pushBatch(context, edits) {
  try {
    const { version } = await context.api.pushEdits(edits);
    return { edits, version };
  } catch (error) {
    if (error.code === 'trial_expired') {
      context.onTrialExpired();
      return null;
    }
    const rejections = error.status === 422 ? error.body?.rejections : undefined;
    if (!rejections?.length) throw error;

    const rejectedEditIds = rejections.map(({ editId }) => editId);
    const { editQueue } = context.getReplica();
    context.commitChange({ removedEdits: collectWithDependentEdits(editQueue, rejectedEditIds) });
    context.onEditsRejected(rejections[0].message);
    return null;
  }
}

/** Accepted edits leave the queue together with the page that contains their effect. */
async function pullAllPages({ api, clock, getReplica, commitChange }, acceptedBatch) {
  let page;
  do {
    page = await api.pullChanges(getReplica().syncState.cursor);
    const { editQueue, syncState } = getReplica();
    const deviceTime = clock.now();
    const removedEdits =
      acceptedBatch !== null && page.cursor >= acceptedBatch.version
        ? acceptedBatch.edits.filter((edit) => editQueue.has(edit.id))
        : [];
    commitChange({
      isReset: page.isReset,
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
    const acceptedBatch = batch.length > 0 ? await pushBatch(context, batch) : null;
    await pullAllPages(context, acceptedBatch);
    batch = context.getBatch();
  } while (batch.length > 0);
}
