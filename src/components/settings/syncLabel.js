import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTime } from '../../domain/dateLabels';
import { formatCount } from '../../domain/text';

function formatSyncTime(lastSyncedAt, now, formats) {
  const minuteCount = differenceInMinutes(now, lastSyncedAt);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isSameDay(lastSyncedAt, now)) return `at ${formatTime(lastSyncedAt, formats)}`;
  return `on ${formatDate(lastSyncedAt, now, formats)}`;
}

/** "Synced just now", "Syncing…" or "3 changes not synced". */
export function formatSyncLabel({ syncStatus, queuedEditCount, lastSyncedAt, now, formats }) {
  if (syncStatus === 'syncing') return 'Syncing…';
  if (queuedEditCount > 0) return `${formatCount(queuedEditCount, 'change')} not synced`;
  if (lastSyncedAt === null) return 'Not synced yet';
  return `Synced ${formatSyncTime(lastSyncedAt, now, formats)}`;
}
