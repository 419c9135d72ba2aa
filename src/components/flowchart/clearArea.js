import { sizes } from '../../ui/theme';

/** Returns the part of a canvas of `size` that is above `coveredHeight` and inside the margins. */
export function getClearArea(size, insets, coveredHeight) {
  const margin = sizes.screenMargin;
  return {
    x: insets.left + margin,
    y: margin,
    width: size.width - insets.left - insets.right - 2 * margin,
    height: Math.max(sizes.touchTarget, size.height - coveredHeight - 2 * margin),
  };
}
