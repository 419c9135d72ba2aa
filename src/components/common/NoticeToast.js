import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';

import { undoNotice } from '../../store/actions/writeActions';
import { noticeClosed, selectNotice } from '../../store/slices/noticeSlice';
import { durations, sizes } from '../../ui/theme';
import { NoticeCard } from './NoticeCard';

const NOTICE_DURATION = 5000;
// Clears the tab bar, and the floating button or bottom button of the other screens.
const BOTTOM_CLEARANCE = 68;

const SLIDE_ANIMATION = { type: 'timing', duration: durations.medium };
const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_CONFIG = {
  notice: ({ isVisible, props }) => (
    <View aria-hidden={!isVisible} style={[styles.container, !isVisible && styles.hidden]}>
      {props.message !== undefined && <NoticeCard {...props} />}
    </View>
  ),
};

/** Shows the store's notice, and closes it after a while or when it is swiped away. */
export function NoticeToast() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const notice = useSelector(selectNotice);

  useEffect(() => {
    if (notice === null) {
      Toast.hide();
      return undefined;
    }

    const { id, kind, message, emphasis, heldEditIds, undoDrafts } = notice;
    const closeNotice = () => dispatch(noticeClosed(id));
    Toast.show({
      onHide: closeNotice,
      props: {
        kind,
        message,
        emphasis,
        actionLabel: (heldEditIds ?? undoDrafts) && 'Undo',
        onAction: () => dispatch(undoNotice(id)),
      },
    });
    AccessibilityInfo.announceForAccessibility(message);
    // The library's own timer is cancelled by a touch, which would hold a delete indefinitely.
    const timer = setTimeout(closeNotice, NOTICE_DURATION);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  const bottomOffset = Math.max(insets.bottom, sizes.screenMargin) + BOTTOM_CLEARANCE;

  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  return (
    <KeyboardStickyView
      offset={{ opened: bottomOffset - sizes.screenMargin }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        // Until the first notice, the default type would mount an unlabelled button off the screen.
        type="notice"
        position="bottom"
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
        autoHide={false}
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: sizes.screenMargin },
  hidden: { pointerEvents: 'none' },
});
