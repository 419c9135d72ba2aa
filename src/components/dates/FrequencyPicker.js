import { View } from 'react-native';

import { FREQUENCIES } from '../../domain/recurrenceLabels';
import { AppText } from '../../ui/AppText';
import { radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';

export function FrequencyPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Frequency" style={styles.track}>
      {Object.entries(FREQUENCIES).map(([freq, { label }]) => (
        <Touchable
          key={freq}
          role="radio"
          aria-checked={freq === value}
          onPress={() => onChange(freq)}
          style={styles.option}
        >
          <View style={[styles.segment, freq === value && styles.selectedSegment]}>
            <AppText
              variant="chip"
              color={freq === value ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  option: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
  selectedSegment: { backgroundColor: colors.primary },
}));
