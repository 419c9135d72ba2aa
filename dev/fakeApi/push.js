import { getUser } from './accounts';
import { ApiError, EditRejection } from './apiError';
import { applyEdit } from './applyEdit';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_MS = 14 * DAY_MS;
const GRACE_PERIOD_MS = 7 * DAY_MS;

function selectPendingEdits(account, edits, nowMs) {
  const pendingEdits = new Map();
  for (const edit of edits) {
    const id = edit.id.toLowerCase();
    if (account.appliedEditIds.has(id) || pendingEdits.has(id)) continue;
    const timestamp = Math.min(edit.timestamp, nowMs);
    pendingEdits.set(id, { ...edit, id, entityId: edit.entityId.toLowerCase(), timestamp });
  }
  return [...pendingEdits.values()];
}

function checkEntitlement(user, edits, nowMs) {
  const trialEndMs = Date.parse(user.trialStartedAt) + TRIAL_MS;
  const isTooLate = (edit) => edit.timestamp >= trialEndMs || nowMs > trialEndMs + GRACE_PERIOD_MS;
  if (!user.purchased && edits.some(isTooLate)) {
    throw new ApiError('trial_expired', 'The free trial has ended.');
  }
}

/** Applies all of `edits` and returns `{ version }`, or none and returns `{ rejections }`. */
export function pushEdits(account, edits, nowMs) {
  const pendingEdits = selectPendingEdits(account, edits, nowMs);
  checkEntitlement(getUser(account), pendingEdits, nowMs);

  const draft = { ...account.data, rows: new Map(account.data.rows) };
  const serverValues = { ownerId: account.id, updatedAt: new Date(nowMs).toISOString() };
  const rejections = [];
  for (const edit of pendingEdits) {
    try {
      applyEdit(draft, edit, serverValues);
    } catch (error) {
      if (!(error instanceof EditRejection)) throw error;
      rejections.push({ editId: edit.id, code: error.code, message: error.message });
    }
  }
  if (rejections.length > 0) return { rejections };

  account.data = draft;
  pendingEdits.forEach((edit) => account.appliedEditIds.add(edit.id));
  return { version: draft.version };
}
