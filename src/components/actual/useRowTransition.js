import { useCallback, useEffect, useState } from 'react';

import { durations } from '../../ui/theme';

const TRANSITION_TIMEOUT = 2 * durations.medium;

/**
 * Await `beginTransition` before a change to the rows of the list at `listRef`, and provide
 * `isTransitioning` to its cells through `RowTransitionContext`.
 */
export function useRowTransition(listRef) {
  const [changeCount, setChangeCount] = useState(0);

  useEffect(() => {
    if (changeCount === 0) return undefined;
    const timer = setTimeout(() => setChangeCount(0), TRANSITION_TIMEOUT);
    return () => clearTimeout(timer);
  }, [changeCount]);

  const beginTransition = useCallback(async () => {
    setChangeCount((count) => count + 1);
    // A cell must have rendered with its exiting animation before the render that removes it.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    listRef.current?.prepareForLayoutAnimationRender();
  }, [listRef]);

  return { isTransitioning: changeCount > 0, beginTransition };
}
