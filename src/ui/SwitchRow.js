import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { useColors } from './useTheme';

/** The whole row toggles, and is the one element that screen readers see. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.track, true: colors.accent }}
            ios_backgroundColor={colors.track}
            thumbColor={colors.thumb}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
