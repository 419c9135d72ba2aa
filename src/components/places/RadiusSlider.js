import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { MAX_RADIUS_M, MIN_RADIUS_M, RELIABLE_RADIUS_M } from '../../domain/places';
import { AppText } from '../../ui/AppText';
import { sizes } from '../../ui/theme';
import { useColors } from '../../ui/useTheme';

const RADIUS_STEP_M = 10;

export function RadiusSlider({ radiusM, onChange, onChangeEnd }) {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={styles.line}>
        <AppText variant="sectionLabel" color="textMuted">
          Radius
        </AppText>
        <AppText variant="button" style={styles.value}>
          {radiusM} m
        </AppText>
      </View>
      <Slider
        accessibilityRole="adjustable"
        accessibilityLabel="Radius"
        accessibilityValue={{ text: `${radiusM} metres` }}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        onValueChange={(value) => onChange(Math.round(value))}
        onSlidingComplete={(value) => onChangeEnd(Math.round(value))}
        style={styles.slider}
      />
      {radiusM < RELIABLE_RADIUS_M ? (
        <AppText variant="caption" color="warning">
          Phones can miss a radius under {RELIABLE_RADIUS_M} m.
        </AppText>
      ) : (
        <View aria-hidden style={styles.line}>
          {[MIN_RADIUS_M, MAX_RADIUS_M].map((limit) => (
            <AppText key={limit} variant="caption" color="textMuted">
              {limit} m
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: sizes.touchTarget, marginVertical: -4 },
});
