import { useState } from 'react';
import { View } from 'react-native';

import { combineDayAndTime, getDefaultDueDate } from '../../domain/schedule';
import { useDateContext } from '../../hooks/useDateContext';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { DateField } from './DateField';
import { FormLayout } from './FormLayout';
import { QuickDayButtons } from './QuickDayButtons';

function DueForm({ task, onSave }) {
  const { now } = useDateContext();
  const [date, setDate] = useState(task.dueAt ? new Date(task.dueAt) : getDefaultDueDate(now));

  return (
    <FormLayout
      title="Due date"
      canClear={task.dueAt !== null}
      clearLabel="Remove due date"
      onClear={() => onSave(null)}
      onSave={() => onSave(date.toISOString())}
    >
      <QuickDayButtons onSelect={(day) => onSave(combineDayAndTime(day, date).toISOString())} />
      <View>
        <DateField
          mode="date"
          label="Day"
          value={date}
          onChange={(day) => setDate(combineDayAndTime(day, date))}
        />
        <Divider />
        <DateField
          mode="time"
          label="Time"
          value={date}
          onChange={(time) => setDate(combineDayAndTime(date, time))}
        />
        {task.recurrence !== null && (
          <AppText variant="caption" color="textMuted">
            Later repeats follow this date. Removing it stops them.
          </AppText>
        )}
      </View>
    </FormLayout>
  );
}

/** `onSave` receives the new `dueAt`, or null. */
export function DueSheet({ task, onSave, onClose }) {
  return (
    <Sheet onClose={onClose}>
      <DueForm task={task} onSave={onSave} />
    </Sheet>
  );
}
