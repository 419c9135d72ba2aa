import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ChevronRightIcon } from './icons';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useColors } from './useTheme';

/**
 * A row of a card or a menu. `leading` replaces the icon, and `trailing` stands after `value` and
 * `badge`, which large text moves below the label. `color` is the colour token of both the icon and
 * the label.
 */
export function ListRow({
  icon: Icon,
  leading,
  label,
  caption,
  value,
  badge,
  trailing,
  color,
  hasChevron = false,
  labelStyle,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const isStacked = useIsTextLarge();
  const Container = touchableProps.onPress ? Touchable : View;
  const valueText = value !== undefined && (
    <AppText color="textMuted" numberOfLines={isStacked ? 2 : 1} style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  return (
    <Container style={[styles.row, style]} {...touchableProps}>
      {Icon ? <Icon size={21} color={colors[color ?? 'primary']} /> : leading}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={color ?? 'text'}
          numberOfLines={isStacked ? 4 : 2}
          style={labelStyle}
        >
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
        {isStacked && valueText}
        {isStacked && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isStacked && valueText}
      {!isStacked && badge}
      {trailing}
      {hasChevron && <ChevronRightIcon size={18} color={colors.edge} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%' },
  stackedBadge: { paddingTop: 4, alignItems: 'flex-start' },
});
