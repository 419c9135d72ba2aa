import { darkColors, lightColors } from '../ui/theme';
import { TONES, TONES_BY_URGENCY } from '../ui/tones';

// The logo has the same colours in both themes.
export const LOGO_COLORS = { fill: lightColors.primary, line: '#FFFFFF', accent: '#FFC46B' };

function createPalette(colors) {
  const { surface, text, textMuted, primary } = colors;
  const chipEntries = Object.entries(TONES_BY_URGENCY).map(([urgency, tone]) => [
    urgency,
    { fill: colors[TONES[tone].fill], content: colors[TONES[tone].content] },
  ]);
  const chips = Object.fromEntries(chipEntries);
  return { surface, text, textMuted, primary, chips, logo: LOGO_COLORS };
}

export const PALETTES = { light: createPalette(lightColors), dark: createPalette(darkColors) };
