import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { View } from 'react-native';

import { AppText } from '../../src/ui/AppText';
import { ClockIcon } from '../../src/ui/icons';
import { ListRow } from '../../src/ui/ListRow';
import { createThemedStyles } from '../../src/ui/useTheme';
import { PreviewCalendar } from './PreviewCalendar';

const TIME_PATTERN = 'HH:mm';

// The browser's input ignores the page's locale, so it lies transparent over the formatted time.
const OVERLAY_STYLE = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };

function PreviewTimeRow({ label, value, valueLabel, onChange }) {
  const styles = useStyles();
  const control = (
    <View style={styles.control}>
      <AppText variant="label">{valueLabel}</AppText>
      <input
        type="time"
        aria-label={label}
        value={format(value, TIME_PATTERN)}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) =>
          target.value && onChange(parse(target.value, TIME_PATTERN, value))
        }
        style={OVERLAY_STYLE}
      />
    </View>
  );
  return <ListRow icon={ClockIcon} label={label} trailing={control} style={styles.row} />;
}

/** Stands in for the phone's pickers, laid out as on iOS. */
export function PreviewDatePicker({ mode, ...props }) {
  return mode === 'date' ? <PreviewCalendar {...props} /> : <PreviewTimeRow {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: 0 },
  control: {
    paddingHorizontal: 12,
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.surfaceMuted,
  },
}));
