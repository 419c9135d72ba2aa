import { Text } from 'react-native';

import { typography } from './theme';
import { useColors } from './useTheme';

/** `variant` names a typography token and `color` a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
