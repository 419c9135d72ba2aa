import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { useColors } from '../../ui/useTheme';

/** Below this width, relative to the text size, the caption needs the space under the chip. */
const NARROW_WIDTH = 350;

function Detail({ icon: Icon, label, suffix, color = 'textMuted', dotColor, ...textProps }) {
  const colors = useColors();
  return (
    <View style={styles.detail}>
      {dotColor && <ColorDot color={dotColor} />}
      {Icon && <Icon size={13} color={colors[color]} />}
      <AppText variant="caption" color={color} style={styles.detailLabel} {...textProps}>
        {label}
      </AppText>
      {suffix && (
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

/** The text of a `TaskRow`. With less room, `chip` moves beside the title and then below the text. */
export function TaskSummary({ title, details, color, chip, isMuted, isDone }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsTextLarge();
  const isNarrow = width / fontScale < NARROW_WIDTH;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText
            variant={isMuted ? 'label' : 'row'}
            color={isMuted ? 'textMuted' : 'text'}
            numberOfLines={isStacked ? 4 : 2}
            style={[styles.title, isDone && styles.doneTitle]}
          >
            {title}
          </AppText>
          {isNarrow && !isStacked && chip}
        </View>
        <View style={styles.details}>
          {details.map((detail, index) => (
            <Detail
              key={index}
              dotColor={index === 0 ? color : undefined}
              numberOfLines={isStacked ? 2 : 1}
              {...detail}
            />
          ))}
        </View>
        {isStacked && chip && <View style={styles.stackedChip}>{chip}</View>}
      </View>
      {!isNarrow && !isStacked && chip}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, gap: 2 },
  title: { flex: 1, minWidth: 0 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  detailLabel: { flexShrink: 1 },
  stackedChip: { paddingTop: 4, alignItems: 'flex-start' },
});
