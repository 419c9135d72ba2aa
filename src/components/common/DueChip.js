import { formatDueChip, getDueUrgency } from '../../domain/dateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { Badge } from '../../ui/Badge';
import { TONES_BY_URGENCY } from '../../ui/tones';

/** `formatLabel(dueAt, now, formats)` replaces the default text. */
export function DueChip({ dueAt, formatLabel = formatDueChip }) {
  const { now, formats } = useDateContext();
  const tone = TONES_BY_URGENCY[getDueUrgency(dueAt, now)];
  return <Badge label={formatLabel(dueAt, now, formats)} tone={tone} />;
}
