import { useState } from 'react';
import { View } from 'react-native';

import { formatTime, formatWeekdayAndDate } from '../../domain/dateLabels';
import { createRecurrenceForm, createRule, previewRecurrence } from '../../domain/recurrenceForm';
import { describeRecurrence, FREQUENCIES } from '../../domain/recurrenceLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { radii } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';
import { DateField } from './DateField';
import { FormLayout } from './FormLayout';
import { IntervalStepper } from './IntervalStepper';
import { WeekdayPicker } from './WeekdayPicker';

function RecurrenceSummary({ recurrence, dueAts }) {
  const styles = useStyles();
  const { now, formats } = useDateContext();
  const dates = dueAts.map((dueAt) => formatWeekdayAndDate(dueAt, now, formats));
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <AppText variant="chip" color="primary">
        {describeRecurrence(recurrence, now, formats)}
      </AppText>
      <AppText variant="caption">
        {dates.join(' · ')}, at {formatTime(dueAts[0], formats)}
      </AppText>
    </View>
  );
}

function RecurrenceForm({ task, onSave }) {
  const styles = useStyles();
  const { now } = useDateContext();
  const [form, setForm] = useState(() => createRecurrenceForm(task, now));
  const { errorMessage, recurrence, dueAts } = previewRecurrence(task, form, now);
  const createSetter = (name) => (value) => setForm({ ...form, [name]: value });

  return (
    <FormLayout
      title="Repeat"
      canClear={task.recurrence !== null}
      clearLabel="Don’t repeat"
      onClear={() => onSave(null)}
      canSave={errorMessage === null}
      onSave={() => onSave(createRule(form))}
    >
      <SegmentedControl options={FREQUENCIES} value={form.freq} onChange={createSetter('freq')} />
      <View>
        <IntervalStepper
          freq={form.freq}
          interval={form.interval}
          onChange={createSetter('interval')}
        />
        {form.freq === 'weekly' && (
          <WeekdayPicker value={form.weekdays} onChange={createSetter('weekdays')} />
        )}
        <Divider />
        <SwitchRow
          label="Hide until it is due"
          caption="Comes back on each due day"
          isOn={form.hideUntilDue}
          onChange={createSetter('hideUntilDue')}
          style={styles.row}
        />
        <Divider />
        <SwitchRow
          label="End on a date"
          isOn={form.hasEnd}
          onChange={createSetter('hasEnd')}
          style={styles.row}
        />
        {form.hasEnd && (
          <DateField
            mode="date"
            label="Last day"
            value={form.endDate}
            onChange={createSetter('endDate')}
          />
        )}
      </View>
      {/* The error takes the summary's space, so that the weekdays do not move under a finger. */}
      {errorMessage === null ? (
        <RecurrenceSummary recurrence={recurrence} dueAts={dueAts} />
      ) : (
        <View style={[styles.summary, styles.invalidSummary]}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </FormLayout>
  );
}

/** `onSave` receives the new rule, or null. */
export function RecurrenceSheet({ task, onSave, onClose }) {
  return (
    <Sheet onClose={onClose}>
      <RecurrenceForm task={task} onSave={onSave} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: 0 },
  summary: {
    minHeight: 68,
    padding: 14,
    gap: 4,
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
  invalidSummary: { backgroundColor: colors.dangerSoft },
}));
