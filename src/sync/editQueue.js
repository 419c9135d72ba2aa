import { getTrialEndTime } from '../domain/entitlement';

const MAX_BATCH_EDIT_COUNT = 500;
// The server's limit is 1 MiB. The remainder is for the envelope and the separators.
const MAX_BATCH_BYTE_COUNT = 1_000_000;
const REFERENCE_FIELDS = ['projectId', 'fromTaskId', 'toTaskId', 'placeId', 'tagIds'];

/**
 * Returns the oldest edits that fit one push. The batch ends before `firstHeldEditId`, because later
 * edits can rely on a held delete. It also ends where the trial did, so that the server's refusal of
 * later edits does not block earlier ones.
 */
export function takeBatch(editQueue, { firstHeldEditId, user }) {
  const trialEndTime = getTrialEndTime(user);
  const encoder = new TextEncoder();
  const batch = [];
  let byteCount = 0;
  for (const edit of editQueue.values()) {
    if (edit.id === firstHeldEditId || batch.length === MAX_BATCH_EDIT_COUNT) break;
    byteCount += encoder.encode(JSON.stringify(edit)).length;
    if (byteCount > MAX_BATCH_BYTE_COUNT) break;
    if (batch[0]?.timestamp < trialEndTime && edit.timestamp >= trialEndTime) break;
    batch.push(edit);
  }
  return batch;
}

/** Returns the edits in `editIds`, and every queued edit that needs an entity that they create. */
export function collectWithDependentEdits(editQueue, editIds) {
  const selectedEditIds = new Set(editIds);
  const missingEntityIds = new Set();
  const edits = [];
  for (const edit of editQueue.values()) {
    const referencedIds = [edit.entityId, ...REFERENCE_FIELDS.flatMap((name) => edit.fields[name])];
    if (selectedEditIds.has(edit.id) || referencedIds.some((id) => missingEntityIds.has(id))) {
      edits.push(edit);
      if (edit.operation === 'create') missingEntityIds.add(edit.entityId);
    }
  }
  return edits;
}
