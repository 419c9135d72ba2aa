import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const LayerStackContext = createContext(null);

/** Android has no `aria-modal`, so TalkBack needs everything below the top sheet to be hidden. */
function getImportance(isCovered) {
  return isCovered ? 'no-hide-descendants' : 'auto';
}

/** Draws the open sheets above `children`. */
export function SheetProvider({ children }) {
  const [layerIds, setLayerIds] = useState([]);
  const layerStack = useMemo(() => ({ topLayerId: layerIds.at(-1), setLayerIds }), [layerIds]);
  return (
    <LayerStackContext value={layerStack}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={getImportance(layerIds.length > 0)}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </LayerStackContext>
  );
}

/**
 * Holds one sheet and its backdrop. It is a sibling of the screens, which is all that `aria-modal`
 * hides from VoiceOver. After `ref.current.deactivate()` it takes no touches: one would stop the
 * closing animation, and leave open a sheet that has no owner.
 */
export function SheetLayer({ ref, onAccessibilityEscape, children }) {
  const layerId = useId();
  const { topLayerId, setLayerIds } = use(LayerStackContext);
  const [isActive, setIsActive] = useState(true);
  const isTop = layerId === topLayerId;

  useImperativeHandle(ref, () => ({ deactivate: () => setIsActive(false) }), []);

  useEffect(() => {
    if (!isActive) return undefined;
    setLayerIds((layerIds) => [...layerIds, layerId]);
    return () => setLayerIds((layerIds) => layerIds.filter((id) => id !== layerId));
  }, [isActive, layerId, setLayerIds]);

  return (
    <View
      aria-modal={isTop}
      collapsable={false}
      importantForAccessibility={getImportance(!isTop)}
      onAccessibilityEscape={onAccessibilityEscape}
      style={[StyleSheet.absoluteFill, isActive ? styles.active : styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  active: { pointerEvents: 'box-none' },
  inactive: { pointerEvents: 'none' },
});
