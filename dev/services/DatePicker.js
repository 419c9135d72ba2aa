import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { ClockIcon } from '../../src/ui/icons';
import { ListRow } from '../../src/ui/ListRow';
import { fonts } from '../../src/ui/theme';
import { useColors, useIsDark } from '../../src/ui/useTheme';
import { PreviewCalendar } from './PreviewCalendar';

const TIME_PATTERN = 'HH:mm';

function PreviewTimeRow({ label, value, onChange }) {
  const colors = useColors();
  const isDark = useIsDark();
  const input = (
    <input
      type="time"
      aria-label={label}
      required
      value={format(value, TIME_PATTERN)}
      onChange={({ target }) => target.value && onChange(parse(target.value, TIME_PATTERN, value))}
      style={{
        padding: '7px 10px',
        border: 0,
        borderRadius: 8,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${fonts.medium}`,
      }}
    />
  );
  return (
    <ListRow icon={ClockIcon} label={label} trailing={input} style={{ paddingHorizontal: 0 }} />
  );
}

/** Stands in for the phone's pickers, laid out as on iOS. */
export function PreviewDatePicker({ mode, ...props }) {
  return mode === 'date' ? <PreviewCalendar {...props} /> : <PreviewTimeRow {...props} />;
}
