import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { SheetLayer } from './SheetLayer';
import { durations, radii } from './theme';
import { createThemedStyles } from './useTheme';

const MAX_WIDTH = 560;
const TOP_GAP = 12;

/**
 * A bottom sheet that opens when it mounts and closes when it unmounts. `onClose` must unmount it.
 * Its children render in a portal: keep a form's state in a child, so that typing does not lag.
 * @param {object} props
 * @param {string} [props.closeLabel] Adds a button beside the title that closes the sheet.
 * @param {boolean} [props.hasOwnList] The child is a sheet list, and the sheet has a fixed height.
 * @param {() => void} [props.onCloseRequest] When set, the backdrop and the back button call it
 *   instead of closing, and dragging does not close. For sheets that hold unsaved text.
 */
export function Sheet({
  title,
  closeLabel,
  onClose,
  onCloseRequest,
  hasOwnList = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durations.medium });
  const modalRef = useRef(null);
  const layerRef = useRef(null);
  const isMountedRef = useRef(false);
  const isGuarded = onCloseRequest !== undefined;
  const requestClose = onCloseRequest ?? onClose;
  const requestCloseRef = useRef(requestClose);

  useEffect(() => {
    requestCloseRef.current = requestClose;
  });

  useEffect(() => {
    const modal = modalRef.current;
    const deactivateLayer = () => layerRef.current?.deactivate();
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestCloseRef.current();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      deactivateLayer();
      // A modal that unmounts before its first layout would otherwise leave its portal behind.
      modal.dismiss();
    };
  }, []);

  // The modal reports its dismissal after the closing animation, when another sheet may be open.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  // These two keep their identity, because a new function would remount what it renders.
  const renderLayer = useCallback(
    (layerProps) => (
      <SheetLayer
        {...layerProps}
        ref={layerRef}
        onAccessibilityEscape={() => requestCloseRef.current()}
      />
    ),
    [],
  );
  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.45}
        accessibilityLabel="Close"
        pressBehavior={isGuarded ? 0 : 'close'}
        onPress={isGuarded ? () => requestCloseRef.current() : undefined}
      />
    ),
    [isGuarded],
  );

  const heading = title && (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="cardTitle"
        numberOfLines={3}
        maxFontSizeMultiplier={1.7}
        style={styles.title}
      >
        {title}
      </AppText>
      {closeLabel && (
        <Button
          label={closeLabel}
          variant="plain"
          isCompact
          onPress={requestClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      animationConfigs={animationConfigs}
      topInset={insets.top + TOP_GAP}
      snapPoints={hasOwnList ? ['85%'] : undefined}
      enableDynamicSizing={!hasOwnList}
      enablePanDownToClose={!isGuarded}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      containerComponent={renderLayer}
      backdropComponent={renderBackdrop}
    >
      {hasOwnList ? (
        <View style={styles.listContent}>
          {heading}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) }]}>
            {heading}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 38, height: 5, backgroundColor: colors.track },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { marginVertical: -10, marginRight: -20 },
  content: { paddingHorizontal: 20, paddingTop: 4, gap: 14 },
  listContent: { flex: 1, paddingHorizontal: 20, paddingTop: 4, gap: 14 },
}));
