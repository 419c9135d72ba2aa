import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

import { formatWeekdayAndDate } from '../../domain/dateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { TriangleAlertIcon } from '../../ui/icons';
import { Sheet } from '../../ui/Sheet';
import { DateField } from './DateField';
import { FormLayout } from './FormLayout';
import { QuickDayButtons } from './QuickDayButtons';

function StartForm({ task, onSave }) {
  const { now, formats } = useDateContext();
  const tomorrow = addDays(startOfDay(now), 1);
  const isHidden = Date.parse(task.startAt) > now;
  const [date, setDate] = useState(isHidden ? new Date(task.startAt) : tomorrow);

  return (
    <FormLayout
      title="Hide until"
      canClear={isHidden}
      clearLabel="Show now"
      onClear={() => onSave(null)}
      onSave={() => onSave(date.toISOString())}
    >
      <AppText color="textMuted">The task stays out of Actual tasks until this day.</AppText>
      <QuickDayButtons minimumDate={tomorrow} onSelect={(day) => onSave(day.toISOString())} />
      <DateField
        mode="date"
        label="Day"
        value={date}
        minimumDate={tomorrow}
        onChange={(day) => setDate(startOfDay(day))}
      />
      {date.getTime() > Date.parse(task.dueAt) && (
        <Banner
          icon={TriangleAlertIcon}
          message={`It is due before then, on ${formatWeekdayAndDate(task.dueAt, now, formats)}.`}
        />
      )}
    </FormLayout>
  );
}

/** `onSave` receives the new `startAt`, or null. */
export function StartSheet({ task, onSave, onClose }) {
  return (
    <Sheet onClose={onClose}>
      <StartForm task={task} onSave={onSave} />
    </Sheet>
  );
}
