import { PlusIcon } from './icons';
import { sizes } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from './useTheme';

export function FloatingButton({ label, ...touchableProps }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <PlusIcon size={26} strokeWidth={2.4} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.primary}4D`,
  },
}));
