import { View } from 'react-native';

import { IconButton } from './IconButton';
import { PlusIcon } from './icons';
import { sizes } from './theme';
import { createThemedStyles } from './useTheme';

export function FloatingButton(buttonProps) {
  const styles = useStyles();
  return (
    <View style={styles.backing}>
      <IconButton
        icon={PlusIcon}
        size={28}
        color="onPrimary"
        style={styles.button}
        {...buttonProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A pressed or locked button is translucent, and the list must not show through it.
  backing: {
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.primary}4D`,
  },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.primary,
  },
}));
