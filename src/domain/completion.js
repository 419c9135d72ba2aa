import { startOfDay } from 'date-fns/startOfDay';

import { getNextDueAt } from './recurrence';

/** Returns the fields that move `task` to its next occurrence, or null when none is left. */
export function getNextOccurrenceFields(task, now) {
  const { dueAt, recurrence } = task;
  if (recurrence === null || dueAt === null) return null;

  const nextDueAt = getNextDueAt({ dueAt, recurrence, now: new Date(now).toISOString() });
  if (nextDueAt === null) return null;
  if (!recurrence.hideUntilDue) return { dueAt: nextDueAt };
  return { dueAt: nextDueAt, startAt: startOfDay(nextDueAt).toISOString() };
}

/**
 * @param {{ now: number, timestamp: number }} times The device time picks the next occurrence. The
 *   edit timestamp becomes `completedAt`, which is compared across devices.
 */
export function getCompletionFields(task, { now, timestamp }) {
  const completedAt = new Date(timestamp).toISOString();
  return { completedAt, ...(getNextOccurrenceFields(task, now) ?? { status: 'done' }) };
}
