import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AppText } from '../../ui/AppText';
import { durations, radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const MAX_WIDTH = 720;
/** In a narrower window, equal widths would not hold the longest label. */
const EQUAL_ACTIONS_MIN_WIDTH = 360;
const CLOSE_DISTANCE = 40;
const CLOSE_VELOCITY = 500;

function SheetAction({ label, icon: Icon, isDestructive = false, onPress }) {
  const colors = useColors();
  const styles = useStyles();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const isNarrow = useWindowDimensions().width < EQUAL_ACTIONS_MIN_WIDTH;
  const color = isDestructive ? 'danger' : 'primary';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.action,
        isNarrow && styles.narrowAction,
        isDestructive && styles.destructiveAction,
      ]}
      isLocked={isReadOnly}
      onPress={guardWrite(onPress)}
    >
      <Icon size={20} strokeWidth={2.2} color={colors[color]} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.4} style={styles.actionLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * The sheet of a selection. It is not modal, so the canvas above it still takes touches. In
 * landscape, its actions stand beside its summary to leave the canvas some height.
 */
export function CanvasSheet({ actions, onHeightChange, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const closeGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: durations.short }));
    });

  return (
    <Animated.View
      entering={SlideInDown.duration(durations.medium)}
      exiting={SlideOutDown.duration(durations.medium)}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.container}
    >
      <GestureDetector gesture={closeGesture}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 16) }, dragStyle]}
        >
          <View style={styles.handle} />
          <View style={[styles.content, isLandscape && styles.landscapeContent]}>
            <View style={isLandscape && styles.half}>{children}</View>
            <View style={[styles.actions, isLandscape && styles.half]}>
              {actions.map((action) => (
                <SheetAction key={action.label} {...action} />
              ))}
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingHorizontal: sizes.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}, 0 0 0 1px ${colors.border}`,
  },
  handle: {
    width: 38,
    height: 5,
    marginVertical: 9,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: 12 },
  landscapeContent: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  actions: { flexDirection: 'row', gap: 8 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 62,
    paddingVertical: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
  narrowAction: { flexBasis: 'auto', minWidth: sizes.touchTarget },
  destructiveAction: { backgroundColor: colors.dangerSoft },
  actionLabel: { textAlign: 'center' },
}));
