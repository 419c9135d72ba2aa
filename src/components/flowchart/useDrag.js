import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** The UI thread's state of the gesture in progress. Each value is null when unused. */
export function useDrag() {
  /** The finger on the screen. */
  const pointer = useSharedValue(null);
  /** Where the finger holds the moving node, from its top left corner. */
  const grabOffset = useSharedValue(null);
  /** The moving node's top left corner in the scene. It stays until the drop has rendered. */
  const nodePosition = useSharedValue(null);
  /** The free end of the link in the scene. */
  const linkEnd = useSharedValue(null);
  /** The point between two fingers on the screen. */
  const pinchCenter = useSharedValue(null);

  return useMemo(
    () => ({ pointer, grabOffset, nodePosition, linkEnd, pinchCenter }),
    [pointer, grabOffset, nodePosition, linkEnd, pinchCenter],
  );
}
