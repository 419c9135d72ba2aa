import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../domain/colors';
import { CheckIcon } from './icons';
import { sizes } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

// The palette wraps between its halves when eight touch targets do not fit in one row.
const PALETTE_HALVES = [PALETTE.slice(0, PALETTE.length / 2), PALETTE.slice(PALETTE.length / 2)];

function Swatch({ name, value, isSelected, ...touchableProps }) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      style={styles.option}
      {...touchableProps}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View style={[styles.swatch, { backgroundColor: value }]}>
          {isSelected && <CheckIcon size={16} strokeWidth={3} color={colors.onTaskColor} />}
        </View>
      </View>
    </Touchable>
  );
}

export function ColorPicker({ value: selectedValue, onChange, isLocked, style }) {
  return (
    <View role="radiogroup" aria-label="Colour" style={[styles.palette, style]}>
      {PALETTE_HALVES.map((entries, index) => (
        <View key={index} style={styles.half}>
          {entries.map(({ name, value }) => (
            <Swatch
              key={value}
              name={name}
              value={value}
              isSelected={value === selectedValue}
              isLocked={isLocked}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexDirection: 'row' },
  option: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
