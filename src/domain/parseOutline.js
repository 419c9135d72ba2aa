import { normalizeLine, normalizeMultilineText } from './text';

const TAB_WIDTH = 4;

const INDENTATION = /^[\s>]*/;
/** Rules, heading underlines and code fences. */
const DECORATION_LINE = /^(?:(?:[-*_=]\s*){3,}|```.*)$/;
/** The private-use characters are the Symbol and Wingdings bullets that Word copies. */
const SYMBOL_BULLET = /^[•◦▪▫‣⁃∙·・○◯●■□◆◇❖►▶▸➢➤→☐☑☒✓✔✗✘✅⬜◻◼\uF020-\uF0FF]\uFE0F?\s*/;
/** Without a space, a dash is a bullet only before a letter: "-5 degrees" is a title. */
const DASH_BULLET = /^(?:[-*+–—](?:\s+|$)|[-–—](?=\p{L}))/u;
const HEADING = /^#{1,6}\s+/;
const CHECKBOX = /^(?:\[[ xX✓/-]?\]|\([ xX]\))(?:\s+|$|(?=\p{L}))/u;
const NUMBER = /^(?:\(?\d{1,4}\)|\d{1,4}\.)(?:\s+|$|(?=\p{L}))/u;
const LOWERCASE_LETTER = /^\(?(?:[a-z]|[ivx]{2,5})[.)]\s+/;
const UPPERCASE_LETTER = /^\(?(?:[A-Z]|[IVX]{2,5})[.)]\s+/;
const SECTION_NUMBER = /^(\d{1,3}(?:\.\d{1,3})*)[.)]?\s+/;
/** Word's second- and third-level bullets, which it copies without their indentation. */
const WORD_BULLET_LEVELS = [
  { pattern: /^o(?:\t| {2})\s*/, level: 1 },
  { pattern: /^[§\uF0A7](?:\t| {2})\s*/, level: 2 },
];

function measureIndentation(indentation) {
  return [...indentation].reduce(
    (width, character) =>
      character === '\t' ? width + TAB_WIDTH - (width % TAB_WIDTH) : width + 1,
    0,
  );
}

function splitLines(text) {
  return normalizeMultilineText(text)
    .replaceAll('\u00A0', ' ')
    .split('\n')
    .map((line) => {
      const [indentation] = INDENTATION.exec(line);
      return { width: measureIndentation(indentation), content: line.slice(indentation.length) };
    })
    .filter(({ content }) => content !== '' && !DECORATION_LINE.test(content.trim()));
}

/**
 * Reads a marker that implies a nesting level. "1.5" is a section number only after a section "1",
 * so that "1.5 kg of flour" stays whole.
 */
function readLevelMarker(content, sectionNumbers) {
  const wordBullet = WORD_BULLET_LEVELS.find(({ pattern }) => pattern.test(content));
  if (wordBullet) return { level: wordBullet.level, rest: content.replace(wordBullet.pattern, '') };

  const [marker, number] = SECTION_NUMBER.exec(content) ?? [];
  const parts = number?.split('.') ?? [];
  if (parts.length > 1 && sectionNumbers.has(parts.slice(0, -1).join('.'))) {
    sectionNumbers.add(number);
    return { level: parts.length - 1, rest: content.slice(marker.length) };
  }
  if (parts.length === 1 && NUMBER.test(content)) sectionNumbers.add(number);
  return { level: 0, rest: content };
}

function removeInlineMarkup(text) {
  return text
    .replace(/\[([^[\]]+)\]\([^()\s]+\)/g, '$1')
    .replace(/(\*\*|~~|`)(\S(?:.{0,300}?\S)??)\1/g, '$2');
}

/**
 * Reads a pasted list. A line is one level below the nearest line above it that is indented less.
 * @returns {{ title: string, depth: number }[]}
 */
export function parseOutline(text) {
  const lines = splitLines(text);
  // A single "J. Smith" is a name, and not a list.
  const hasUppercaseMarkers =
    lines.filter((line) => UPPERCASE_LETTER.test(line.content)).length > 1;
  const markers = [HEADING, SYMBOL_BULLET, DASH_BULLET, NUMBER, LOWERCASE_LETTER]
    .concat(hasUppercaseMarkers ? [UPPERCASE_LETTER] : [])
    .concat(CHECKBOX, SYMBOL_BULLET);

  const sectionNumbers = new Set();
  const ancestorWidths = [];
  const outline = [];
  for (const line of lines) {
    const { level, rest } = readLevelMarker(line.content, sectionNumbers);
    const unmarkedText = markers.reduce((content, marker) => content.replace(marker, ''), rest);
    const title = normalizeLine(removeInlineMarkup(unmarkedText));
    if (title === '') continue;

    // The level is a fraction of a column, so it decides only between equally indented lines.
    const width = line.width + level / 10;
    while (ancestorWidths.at(-1) >= width) ancestorWidths.pop();
    outline.push({ title, depth: ancestorWidths.length });
    ancestorWidths.push(width);
  }
  return outline;
}
