import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes } from './theme';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

/** With `onPress`, the whole banner is a button, and `actionLabel` says what it does. */
export function Banner({ icon: Icon, message, tone = 'warning', actionLabel, onPress, style }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={18} color={colors[content]} />
      <AppText variant="captionStrong" color={content} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <AppText variant="chip" color={content}>
          {actionLabel}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
});
