import { useMemo } from 'react';
import { cancelAnimation, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import { durations } from '../../ui/theme';

/**
 * Holds the viewport on the UI thread, where it changes without rendering. Every method of the
 * result is a worklet, and can be called from either thread.
 * @param {import('../../domain/canvas/viewport').Viewport} initialViewport
 */
export function useViewport(initialViewport) {
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);
  const destination = useSharedValue(null);

  return useMemo(() => {
    function read() {
      'worklet';
      return { x: x.get(), y: y.get(), scale: scale.get() };
    }

    return {
      // Reanimated finds what an animated prop depends on by searching its closure for these.
      values: { x, y, scale },
      read,
      /** Where `animateTo` is heading, so that a second adjustment builds on the first. */
      readDestination() {
        'worklet';
        return destination.get() ?? read();
      },
      jumpTo(target) {
        'worklet';
        destination.set(null);
        x.set(target.x);
        y.set(target.y);
        scale.set(target.scale);
      },
      animateTo(target) {
        'worklet';
        const config = { duration: durations.medium };
        destination.set(target);
        x.set(withTiming(target.x, config));
        y.set(withTiming(target.y, config));
        scale.set(withTiming(target.scale, config));
      },
      startMomentum(velocity, limits) {
        'worklet';
        x.set(withDecay({ velocity: velocity.x, clamp: limits.x }));
        y.set(withDecay({ velocity: velocity.y, clamp: limits.y }));
      },
      stopAnimation() {
        'worklet';
        destination.set(null);
        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(scale);
      },
    };
  }, [x, y, scale, destination]);
}
