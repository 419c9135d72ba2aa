import { memo } from 'react';

import { formatTime } from '../../domain/dateLabels';
import { formatFrequency } from '../../domain/recurrenceLabels';
import { describeTaskState } from '../../domain/stateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { MapPinIcon, RepeatIcon } from '../../ui/icons';
import { useColors } from '../../ui/useTheme';
import { DueChip } from '../common/DueChip';
import { TaskRow } from '../common/TaskRow';

function formatDueTime(dueAt, _now, formats) {
  return formatTime(dueAt, formats);
}

function listDetails(view, now, formats) {
  const { task, project, state, place } = view;
  return [
    { label: state === 'actionable' ? project.name : describeTaskState(view, now, formats) },
    state === 'actionable' && place && { icon: MapPinIcon, label: place.name },
    task.recurrence && { icon: RepeatIcon, label: formatFrequency(task.recurrence) },
  ].filter(Boolean);
}

/** Under a day's label the chip shows the time. In the overdue group it shows the day. */
export const AgendaEntryRow = memo(function AgendaEntryRow({
  view,
  dueAt,
  isOccurrence,
  isOverdue,
}) {
  const colors = useColors();
  const { now, formats } = useDateContext();
  const chip = <DueChip dueAt={dueAt} formatLabel={isOverdue ? undefined : formatDueTime} />;

  if (!isOccurrence) {
    return <TaskRow view={view} details={listDetails(view, now, formats)} trailing={chip} />;
  }
  return (
    <TaskRow
      view={view}
      details={[{ label: view.project.name }]}
      leading={<RepeatIcon size={22} strokeWidth={1.8} color={colors.edge} />}
      trailing={chip}
      isMuted
      accessibilityHint="A later repeat of this task"
    />
  );
});
