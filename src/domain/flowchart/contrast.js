const MIX_STEP_COUNT = 10;

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the `#RRGGBB` colour that is `amount` (0 to 1) of the way from `base` to `overlay`. */
export function mixColors(base, overlay, amount) {
  const overlayChannels = parseChannels(overlay);
  const digits = parseChannels(base).map((channel, index) =>
    Math.round(channel + (overlayChannels[index] - channel) * amount)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first, second) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Darkens or lightens `color` until its contrast with `background` reaches `minimumRatio`. */
export function ensureContrast(color, background, minimumRatio) {
  const isBackgroundLight =
    getContrastRatio('#000000', background) > getContrastRatio('#FFFFFF', background);
  const extreme = isBackgroundLight ? '#000000' : '#FFFFFF';
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, extreme, step / MIX_STEP_COUNT);
    if (getContrastRatio(candidate, background) >= minimumRatio) return candidate;
  }
  return extreme;
}
