import { createContext, use } from 'react';
import Animated, { FadeInLeft, FadeOut, LinearTransition } from 'react-native-reanimated';

import { durations } from '../../ui/theme';

/** Whether the rows are changing. Cells that the list recycles while it scrolls must not animate. */
export const RowTransitionContext = createContext(false);

// Reanimated skips these when Reduce Motion is on.
const TRANSITION_PROPS = {
  entering: FadeInLeft.duration(durations.medium),
  exiting: FadeOut.duration(durations.short),
  layout: LinearTransition.duration(durations.medium),
};

/** The `CellRendererComponent` of a list whose rows slide in, leave and close the gap. */
export function TransitionCell(cellProps) {
  const isTransitioning = use(RowTransitionContext);
  return <Animated.View {...cellProps} {...(isTransitioning && TRANSITION_PROPS)} />;
}
