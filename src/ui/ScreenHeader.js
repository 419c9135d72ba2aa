import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { sizes } from './theme';

/** The large title of a tab. `children` are its buttons. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 12,
    paddingBottom: 8,
    paddingLeft: sizes.screenMargin + 4,
    paddingRight: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1 },
});
