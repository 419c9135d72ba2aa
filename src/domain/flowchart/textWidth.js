import { INTER_CHARACTERS_BY_WIDTH } from './interWidths';

const ZERO_WIDTH_JOINER = 0x200d;
const EMOJI_PRESENTATION_SELECTOR = '\uFE0F';

/** Code points that attach to the one before: combining marks, joiners, selectors, skin tones. */
const EXTENDING_RANGES = [
  [0x0300, 0x036f],
  [0x0483, 0x0489],
  [0x0591, 0x05c7],
  [0x064b, 0x065f],
  [0x0900, 0x0903],
  [0x093a, 0x094f],
  [0x0e31, 0x0e31],
  [0x0e34, 0x0e3a],
  [0x0e47, 0x0e4e],
  [0x1ab0, 0x1aff],
  [0x1dc0, 0x1dff],
  [0x200c, 0x200d],
  [0x20d0, 0x20ff],
  [0x3099, 0x309a],
  [0xfe00, 0xfe0f],
  [0xfe20, 0xfe2f],
  [0x1f3fb, 0x1f3ff],
  [0xe0020, 0xe01ef],
];
const REGIONAL_INDICATOR_RANGES = [[0x1f1e6, 0x1f1ff]];
const EMOJI_RANGES = [
  [0x2190, 0x2bff],
  [0x1f000, 0x1faff],
];
const FULL_WIDTH_RANGES = [
  [0x1100, 0x11ff],
  [0x2e80, 0xd7ff],
  [0xf900, 0xfaff],
  [0xff00, 0xff60],
  [0x20000, 0x3ffff],
];

// System fonts draw what Inter lacks, so these widths, in font sizes, are generous estimates.
const EMOJI_WIDTH = 1.4;
const FULL_WIDTH = 1;
const FALLBACK_WIDTH = 0.8;

function indexWidths(charactersByWidth) {
  return new Map(
    Object.entries(charactersByWidth).flatMap(([width, characters]) =>
      Array.from(characters, (character) => [character, Number(width) / 100]),
    ),
  );
}

const MEDIUM_WIDTHS = indexWidths(INTER_CHARACTERS_BY_WIDTH[500]);
const BOLD_WIDTHS = indexWidths(INTER_CHARACTERS_BY_WIDTH[700]);

function isInRanges(codePoint, ranges) {
  return (
    codePoint >= ranges[0][0] &&
    ranges.some(([first, last]) => codePoint >= first && codePoint <= last)
  );
}

/** Splits `text` into what a reader sees as single characters. Hermes has no `Intl.Segmenter`. */
export function splitGraphemes(text) {
  const graphemes = [];
  let isJoined = false;
  let isFlagOpen = false;
  for (const character of text) {
    const codePoint = character.codePointAt(0);
    const isIndicator = isInRanges(codePoint, REGIONAL_INDICATOR_RANGES);
    const isAttached =
      isJoined || (isIndicator && isFlagOpen) || isInRanges(codePoint, EXTENDING_RANGES);
    if (isAttached && graphemes.length > 0) graphemes[graphemes.length - 1] += character;
    else graphemes.push(character);
    isJoined = codePoint === ZERO_WIDTH_JOINER;
    isFlagOpen = isIndicator && !isFlagOpen;
  }
  return graphemes;
}

/** True for Chinese, Japanese and Korean characters, between which a line may break. */
export function isFullWidth(grapheme) {
  return isInRanges(grapheme.codePointAt(0), FULL_WIDTH_RANGES);
}

/** Returns the width of one grapheme. A `fontWeight` above 500 is measured as bold. */
export function measureGrapheme(grapheme, { fontSize, fontWeight }) {
  const widths = fontWeight > 500 ? BOLD_WIDTHS : MEDIUM_WIDTHS;
  if (widths.has(grapheme)) return widths.get(grapheme) * fontSize;
  const isEmoji =
    isInRanges(grapheme.codePointAt(0), EMOJI_RANGES) ||
    grapheme.includes(EMOJI_PRESENTATION_SELECTOR);
  if (isEmoji) return EMOJI_WIDTH * fontSize;
  if (isFullWidth(grapheme)) return FULL_WIDTH * fontSize;
  const baseLetter = grapheme.normalize('NFD')[0];
  return (widths.get(baseLetter) ?? FALLBACK_WIDTH) * fontSize;
}

export function measureText(text, font) {
  return splitGraphemes(text).reduce((sum, grapheme) => sum + measureGrapheme(grapheme, font), 0);
}
