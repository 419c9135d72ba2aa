import { randomUUID } from 'node:crypto';
import { findRow, patchRecord, saveRow } from './rows';

const DEFAULT_REMINDER_LEAD_MINUTES = 60;

/** Returns a new account. Its trial starts at the first sign-in unless `trialStartedAt` is given. */
export function buildAccount({ email, trialStartedAt, purchased = false }, nowMs) {
  const id = randomUUID();
  const account = { id, email, data: { version: 0, rows: new Map() }, appliedEditIds: new Set() };
  const record = {
    id,
    email,
    createdAt: new Date(nowMs).toISOString(),
    trialStartedAt: trialStartedAt === undefined ? null : new Date(trialStartedAt).toISOString(),
    purchased,
    purchaseId: purchased ? randomUUID() : null,
    reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES,
  };
  saveRow(account.data, { entityType: 'user', id, record, fieldTimestamps: {} });
  return account;
}

export function getUser(account) {
  return findRow(account.data, 'user', account.id).record;
}

export function updateUser(account, fields) {
  patchRecord(account.data, 'user', account.id, fields);
}
