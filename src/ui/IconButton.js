import { sizes } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from './useTheme';

/** `label` is read by screen readers. `isRaised` draws the button as a disc. */
export function IconButton({
  icon: Icon,
  label,
  color = 'primary',
  size = 22,
  isRaised = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isRaised && styles.raised, style]}
      {...touchableProps}
    >
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
