import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Badge } from '../ui/Badge';
import { CalendarIcon, ClockIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { useColors, useIsDark } from '../ui/useTheme';

/**
 * @typedef {object} DatePickerProps
 * @property {'date'|'time'} mode
 * @property {string} label
 * @property {Date} value
 * @property {string} valueLabel `value` as the app formats it.
 * @property {Date} [minimumDate]
 * @property {boolean} uses24HourClock
 * @property {(date: Date) => void} onChange Only the part of `date` that `mode` names is meaningful.
 */

const ICONS = { date: CalendarIcon, time: ClockIcon };

/** iOS has views: an inline calendar, and a compact control that opens the time wheels. */
function InlinePicker({ mode, label, value, minimumDate, onChange }) {
  const colors = useColors();
  const isDark = useIsDark();
  const picker = (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'compact'}
      accessibilityLabel={label}
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
  if (mode === 'date') return picker;
  return <ListRow icon={ICONS.time} label={label} trailing={picker} style={styles.row} />;
}

/** Android has only dialogs, so a row shows the value and opens one. */
function DialogPicker({ mode, label, value, valueLabel, minimumDate, uses24HourClock, onChange }) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <ListRow
      icon={ICONS[mode]}
      label={label}
      aria-label={label}
      aria-valuetext={valueLabel}
      trailing={<Badge label={valueLabel} tone="primary" />}
      hasChevron
      onPress={openDialog}
      style={styles.row}
    />
  );
}

/** @type {import('react').ComponentType<DatePickerProps>} */
export const DatePicker = Platform.select({ ios: InlinePicker, android: DialogPicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
  row: { paddingHorizontal: 0 },
});
