import { useCallback, useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

import { getEdgeScrollChange, panViewport } from '../../domain/canvas/viewport';

/** After a stalled frame, the canvas scrolls no further than in this many milliseconds. */
const MAX_FRAME_DURATION = 50;

/** While `isEnabled`, scrolls the canvas when the shared value `pointer` is near its border. */
export function useEdgeScroll({ isEnabled, pointer, viewport, bounds, size }) {
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const point = pointer.get();
      if (point === null) return;
      const duration = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION);
      const change = getEdgeScrollChange(point, size, duration);
      if (change.x === 0 && change.y === 0) return;
      viewport.jumpTo(panViewport(viewport.read(), change, bounds, size));
    },
    [pointer, viewport, bounds, size],
  );
  const frameCallback = useFrameCallback(scrollFrame, false);

  useEffect(() => {
    frameCallback.setActive(isEnabled);
  }, [frameCallback, isEnabled]);
}
