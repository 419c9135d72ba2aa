import { formatTime, formatWeekdayAndDate } from '../../domain/dateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { useServices } from '../../hooks/useServices';

/** The phone's own picker for a day (`mode` "date") or a time of day (`mode` "time"). */
export function DateField({ mode, value, ...pickerProps }) {
  const { DatePicker } = useServices();
  const { now, formats } = useDateContext();
  return (
    <DatePicker
      mode={mode}
      value={value}
      valueLabel={
        mode === 'date' ? formatWeekdayAndDate(value, now, formats) : formatTime(value, formats)
      }
      uses24HourClock={formats.uses24HourClock}
      {...pickerProps}
    />
  );
}
