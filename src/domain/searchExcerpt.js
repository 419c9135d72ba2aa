import { foldCharacters } from './foldText';

/** @typedef {{ text: string, isMatch: boolean }} Segment */

/** The code points kept before the first match: few enough that it shows on a narrow phone. */
const LEADING_LENGTH = 16;
const MAX_SEGMENT_COUNT = 12;

function flagMatchedOffsets(foldedText, terms) {
  const flags = new Uint8Array(foldedText.length);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      flags.fill(1, offset, offset + term.length);
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }
  return flags;
}

/**
 * Splits `text`, as it was typed, where the folded `terms` start and end.
 * @returns {Segment[]}
 */
export function splitByMatches(text, terms) {
  const flags = flagMatchedOffsets(foldCharacters(text), terms);
  if (!flags.includes(1)) return [{ text, isMatch: false }];

  const segments = [];
  let segment;
  let offset = 0;
  for (const character of text) {
    // Folding changes lengths: "ß" takes two offsets, and a combining accent none.
    const length = character < '\x80' ? 1 : foldCharacters(character).length;
    const isMatch =
      length === 0 ? segment?.isMatch === true : flags[offset] + flags[offset + length - 1] > 0;
    if (segment?.isMatch !== isMatch) {
      segment = { text: '', isMatch };
      segments.push(segment);
    }
    segment.text += character;
    offset += length;
  }
  return segments;
}

function shortenLeadingText(text) {
  const characters = [...text];
  if (characters.length <= LEADING_LENGTH) return text;
  const ending = characters.slice(-LEADING_LENGTH).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/**
 * Returns `text` as one line that starts shortly before its first match.
 * @returns {Segment[]|null} Null when no term matches.
 */
export function buildExcerpt(text, terms) {
  const [first, ...others] = splitByMatches(text.replace(/\s+/g, ' ').trim(), terms);
  if (!first.isMatch && others.length === 0) return null;
  const leading = first.isMatch ? first : { ...first, text: shortenLeadingText(first.text) };
  return [leading, ...others].slice(0, MAX_SEGMENT_COUNT);
}
