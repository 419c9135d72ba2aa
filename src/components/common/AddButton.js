import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { selectNotice } from '../../store/slices/noticeSlice';
import { FloatingButton } from '../../ui/FloatingButton';
import { durations, sizes } from '../../ui/theme';

const TOAST_CLEARANCE = 92;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.floatingButton + 2 * sizes.screenMargin;

/** The floating "+". Above the tab bar it shares its spot with the toast, and moves up for it. */
export function AddButton({ label, onPress }) {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const hasNotice = useSelector((state) => selectNotice(state) !== null);
  const { isReadOnly, guardWrite } = useWriteGuard();

  const offset = isInTab && hasNotice ? -TOAST_CLEARANCE : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: durations.medium }) }],
  }));
  const position = {
    right: insets.right + sizes.screenMargin,
    bottom: isInTab ? sizes.screenMargin : Math.max(insets.bottom, sizes.screenMargin),
  };

  return (
    <Animated.View style={[styles.container, position, animatedStyle]}>
      <FloatingButton label={label} isLocked={isReadOnly} onPress={guardWrite(onPress)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
});
