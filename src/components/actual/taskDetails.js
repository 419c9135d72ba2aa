import { formatDay, getDueUrgency } from '../../domain/dateLabels';
import { formatFrequency } from '../../domain/recurrenceLabels';
import { describeTaskState } from '../../domain/stateLabels';
import {
  AlarmClockIcon,
  CalendarClockIcon,
  LockOpenIcon,
  MapPinIcon,
  RepeatIcon,
} from '../../ui/icons';

/** The task's own deadline says enough when it comes first. */
function describeHiddenDeadline({ task, neededFor }, now, formats) {
  if (neededFor === null || (task.dueAt !== null && task.dueAt <= neededFor.dueAt)) return null;
  return {
    icon: AlarmClockIcon,
    label: `Needed for ${neededFor.title}`,
    suffix: formatDay(neededFor.dueAt, now, formats),
    color: getDueUrgency(neededFor.dueAt, now) === 'overdue' ? 'danger' : 'warning',
  };
}

/** Returns the `details` of a `TaskRow` in Actual Tasks. */
export function listTaskDetails(view, now, formats) {
  const { task, project, state, place, unlockCount } = view;
  const { recurrence } = task;
  return [
    { label: project.name },
    state === 'deferred' && {
      icon: CalendarClockIcon,
      label: describeTaskState(view, now, formats),
    },
    place && state !== 'away' && { icon: MapPinIcon, label: place.name },
    recurrence && { icon: RepeatIcon, label: formatFrequency(recurrence) },
    unlockCount > 0 && { icon: LockOpenIcon, label: `unlocks ${unlockCount}` },
    describeHiddenDeadline(view, now, formats),
  ].filter(Boolean);
}
