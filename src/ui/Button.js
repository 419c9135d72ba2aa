import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  soft: { fill: 'primarySoft', content: 'primary' },
  danger: { fill: 'dangerSoft', content: 'danger' },
  plain: { content: 'primary' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {Icon && !isLoading && <Icon size={20} strokeWidth={2.4} color={colors[content]} />}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
});
