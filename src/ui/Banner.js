import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes } from './theme';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useColors } from './useTheme';

// A banner often stands outside the scrolling content, and must leave room for it.
const MAX_FONT_SCALE = 1.5;

/** With `onPress`, the whole banner is a button, and `actionLabel` says what it does. */
export function Banner({ icon: Icon, message, tone = 'warning', actionLabel, onPress, style }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const isStacked = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={18} color={colors[content]} />
      <View style={[styles.text, !isStacked && styles.inlineText]}>
        <AppText
          variant="captionStrong"
          color={content}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={!isStacked && styles.inlineMessage}
        >
          {message}
        </AppText>
        {actionLabel && (
          <AppText
            variant="chip"
            color={content}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={isStacked && styles.stackedAction}
          >
            {actionLabel}
          </AppText>
        )}
      </View>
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
  text: { flex: 1, columnGap: 10, rowGap: 4 },
  inlineText: { flexDirection: 'row', alignItems: 'center' },
  inlineMessage: { flex: 1 },
  stackedAction: { textDecorationLine: 'underline' },
});
