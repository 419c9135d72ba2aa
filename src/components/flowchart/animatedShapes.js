import Animated from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

export const AnimatedGroup = Animated.createAnimatedComponent(G);
export const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * Returns the animated props that place a group. They use `transform`, because G drops `matrix`
 * when Reanimated renders the values of a settled animation through React.
 */
export function getPlacementProps({ x, y, scale }) {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}
