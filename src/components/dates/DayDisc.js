import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { useColors } from '../../ui/useTheme';

/** A day's number or initial in a circle. The tokens `fill` and `color` apply while unselected. */
export function DayDisc({ label, isSelected, fill, color }) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { backgroundColor: colors[isSelected ? 'primary' : fill] }]}>
      <AppText variant="row" color={isSelected ? 'onPrimary' : color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 38,
    height: 38,
    borderRadius: 19,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
