import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getNextOccurrenceFields } from '../../domain/completion';
import { formatDay, formatDayAndTime, formatWeekdayAndDate } from '../../domain/dateLabels';
import { describeRecurrence } from '../../domain/recurrenceLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { skipOccurrence } from '../../store/actions/completionActions';
import { setDueAt, setRecurrence } from '../../store/actions/scheduleActions';
import { updateTask } from '../../store/actions/taskActions';
import { Divider } from '../../ui/Card';
import { CalendarIcon, HourglassIcon, RepeatIcon, SkipForwardIcon } from '../../ui/icons';
import { DueChip } from '../common/DueChip';
import { FieldRow } from '../common/FieldRow';
import { DueSheet } from '../dates/DueSheet';
import { RecurrenceSheet } from '../dates/RecurrenceSheet';
import { StartSheet } from '../dates/StartSheet';

function SkipRow({ task }) {
  const dispatch = useDispatch();
  const { now, formats } = useDateContext();
  const nextFields = task.status === 'open' ? getNextOccurrenceFields(task, now) : null;
  if (nextFields === null) return null;

  return (
    <>
      <FieldRow
        icon={SkipForwardIcon}
        color="primary"
        label={`Skip to ${formatWeekdayAndDate(nextFields.dueAt, now, formats)}`}
        hasChevron={false}
        onPress={() => dispatch(skipOccurrence(task.id))}
      />
      <Divider />
    </>
  );
}

/** The rows Due, Repeat, Skip and Hide until, with their sheets. */
export function ScheduleRows({ task }) {
  const dispatch = useDispatch();
  const requestReminderPermission = useReminderPermission();
  const { now, formats } = useDateContext();
  const [sheet, setSheet] = useState(null);
  const { id, dueAt, startAt, recurrence } = task;
  const sheetProps = { task, onClose: () => setSheet(null) };

  // After a failed write the sheet stays open, so that the choice is not lost.
  function saveAndClose(action, { setsDueDate = false } = {}) {
    if (!dispatch(action)) return;
    setSheet(null);
    if (setsDueDate && dueAt === null) requestReminderPermission();
  }

  return (
    <>
      <FieldRow
        icon={CalendarIcon}
        label="Due"
        value={dueAt === null ? 'No date' : formatDayAndTime(dueAt, now, formats)}
        badge={
          dueAt !== null &&
          task.status === 'open' && <DueChip dueAt={dueAt} formatLabel={formatDayAndTime} />
        }
        onPress={() => setSheet('due')}
      />
      <Divider />
      <FieldRow
        icon={RepeatIcon}
        label="Repeat"
        value={recurrence === null ? 'Never' : undefined}
        caption={recurrence && describeRecurrence(recurrence, now, formats)}
        onPress={() => setSheet('recurrence')}
      />
      <Divider />
      <SkipRow task={task} />
      <FieldRow
        icon={HourglassIcon}
        label="Hide until"
        value={Date.parse(startAt) > now ? formatDay(startAt, now, formats) : 'Not hidden'}
        onPress={() => setSheet('start')}
      />
      {sheet === 'due' && (
        <DueSheet
          {...sheetProps}
          onSave={(value) => saveAndClose(setDueAt(id, value), { setsDueDate: value !== null })}
        />
      )}
      {sheet === 'recurrence' && (
        <RecurrenceSheet
          {...sheetProps}
          onSave={(rule) => saveAndClose(setRecurrence(id, rule), { setsDueDate: rule !== null })}
        />
      )}
      {sheet === 'start' && (
        <StartSheet
          {...sheetProps}
          onSave={(value) => saveAndClose(updateTask(id, { startAt: value }))}
        />
      )}
    </>
  );
}
