import { Pressable, StyleSheet } from 'react-native';

/**
 * A button that shows the press. `isLocked` makes it look disabled while it still receives the
 * press, which is how a control leads to the Paywall in read-only mode.
 */
export function Touchable({ style, isDisabled = false, isLocked = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      accessibilityHint={isLocked ? 'Needs the full version' : undefined}
      style={({ pressed }) => [
        style,
        (isDisabled || isLocked) && styles.disabled,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
