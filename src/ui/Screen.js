import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './useTheme';

/** Keeps its content clear of the top and the sides. The bottom inset is left to the content. */
export function Screen({ style, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
