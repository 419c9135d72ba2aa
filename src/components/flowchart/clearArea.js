import { sizes } from '../../ui/theme';

/** Returns the part of a canvas of `size` that stays clear above `coveredHeight`, with margins. */
export function getClearArea(size, coveredHeight) {
  const margin = sizes.screenMargin;
  return {
    x: margin,
    y: margin,
    width: size.width - 2 * margin,
    height: Math.max(sizes.touchTarget, size.height - coveredHeight - 2 * margin),
  };
}
