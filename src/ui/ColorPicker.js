import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../domain/colors';
import { CheckIcon } from './icons';
import { sizes } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

export function ColorPicker({ value: selectedValue, onChange, isLocked }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {PALETTE.map(({ name, value }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            isLocked={isLocked}
            onPress={() => onChange(value)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
              <View style={[styles.swatch, { backgroundColor: value }]}>
                {isSelected && <CheckIcon size={16} strokeWidth={3} color={colors.onTaskColor} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
