import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRegion, isRegionStale } from '../../domain/canvas/culling';

/** Returns the part of the scene to mount. It changes only when the viewport nears its border. */
export function useRegion(viewport, initialViewport, size) {
  const [region, setRegion] = useState(() => getRegion(initialViewport, size));
  const requestedRegion = useSharedValue(region);

  useAnimatedReaction(
    () => viewport.read(),
    (currentViewport) => {
      if (!isRegionStale(requestedRegion.get(), currentViewport, size)) return;
      const nextRegion = getRegion(currentViewport, size);
      requestedRegion.set(nextRegion);
      scheduleOnRN(setRegion, nextRegion);
    },
  );

  return region;
}
