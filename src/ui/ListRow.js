import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ChevronRightIcon } from './icons';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

/**
 * A row of a card or a menu. `leading` replaces the icon, and `trailing` stands after the value.
 * `color` is the colour token of both the icon and the label.
 */
export function ListRow({
  icon: Icon,
  leading,
  label,
  caption,
  value,
  trailing,
  color,
  hasChevron = false,
  labelStyle,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...touchableProps}>
      {Icon ? <Icon size={21} color={colors[color ?? 'primary']} /> : leading}
      <View style={styles.text}>
        <AppText variant="label" color={color ?? 'text'} numberOfLines={2} style={labelStyle}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {value !== undefined && (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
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
});
