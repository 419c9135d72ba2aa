import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** The UI thread's state of a drag that links or moves a node. Each value is null when unused. */
export function useDrag() {
  /** The finger on the screen. */
  const pointer = useSharedValue(null);
  /** Where the finger holds the moving node, from its top left corner. */
  const grabOffset = useSharedValue(null);
  /** The moving node's top left corner in the scene. It stays until the drop has rendered. */
  const nodePosition = useSharedValue(null);
  /** The free end of the link in the scene. */
  const linkEnd = useSharedValue(null);

  return useMemo(
    () => ({ pointer, grabOffset, nodePosition, linkEnd }),
    [pointer, grabOffset, nodePosition, linkEnd],
  );
}
