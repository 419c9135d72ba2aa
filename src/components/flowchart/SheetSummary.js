import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';

// The sheet does not scroll, and must leave the selected node visible.
const MAX_FONT_SCALE = 1.4;

/** The title of a selection, above an icon and a line that describes it. */
export function SheetSummary({ title, icon, description }) {
  return (
    <View style={styles.summary}>
      <AppText variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.descriptionRow}>
        {icon}
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.description}
        >
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, gap: 2 },
  descriptionRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  description: { flexShrink: 1 },
});
