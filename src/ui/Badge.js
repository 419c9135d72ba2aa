import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii } from './theme';
import { TONES } from './tones';
import { useColors } from './useTheme';

export function Badge({ label, tone = 'neutral' }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="badge" color={content} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.pill },
});
