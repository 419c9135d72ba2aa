import { View } from 'react-native';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { radii, sizes } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from './useTheme';

/** A pill that can be pressed. Its touch target is taller than the pill. */
export function Chip({
  label,
  dotColor,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
  ...touchableProps
}) {
  const colors = useColors();
  const styles = useStyles();
  const contentColor = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor && <ColorDot color={dotColor} />}
        {Icon && <Icon size={15} color={colors[contentColor]} />}
        <AppText
          variant="chip"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={15} color={colors[contentColor]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
}));
