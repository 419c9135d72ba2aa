import { PALETTE } from '../domain/colors';
import { darkColors, lightColors } from './theme';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger', 'warning'].flatMap((content) => [
    [content, 'background'],
    [content, 'surface'],
  ]),
  ...Object.values(TONES).map(({ content, fill }) => [content, fill]),
  ['onPrimary', 'primary'],
  ['onToast', 'toast'],
  ['toastAccent', 'toast'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s is readable on %s', (content, fill) => {
    expect(getContrast(colors[content], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(PALETTE)('text is readable on $name', ({ value }) => {
  expect(getContrast(lightColors.onTaskColor, value)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
