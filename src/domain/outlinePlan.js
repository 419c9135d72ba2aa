import { MAX_PASTED_LINE_COUNT, MAX_TEXT_LENGTHS } from './limits';
import { parseOutline } from './parseOutline';
import { countCodePoints, formatNumber, normalizeMultilineText } from './text';

function countLines(text) {
  return normalizeMultilineText(text)
    .split('\n')
    .filter((line) => line.trim() !== '').length;
}

/**
 * Returns null for text of one line. Otherwise it returns the outline's lines, and the user's
 * message if they cannot become tasks.
 */
export function readPastedOutline(text) {
  const lineCount = countLines(text);
  if (lineCount < 2) return null;
  if (lineCount > MAX_PASTED_LINE_COUNT) {
    const error = `Paste up to ${formatNumber(MAX_PASTED_LINE_COUNT)} lines at a time. This has ${formatNumber(lineCount)}.`;
    return { lines: [], error };
  }

  const lines = parseOutline(text);
  if (lines.length === 0) return { lines, error: 'These lines have no text for a task.' };
  const longLine = lines.find(({ title }) => countCodePoints(title) > MAX_TEXT_LENGTHS.taskTitle);
  if (longLine === undefined) return { lines, error: null };
  const opening = [...longLine.title].slice(0, 24).join('');
  return {
    lines,
    error: `The line “${opening}…” is longer than ${MAX_TEXT_LENGTHS.taskTitle} characters.`,
  };
}

/**
 * Returns the links between an outline's lines, as `{ from, to }` indexes. A line is a prerequisite
 * of the line that it stands under. In sequence, that holds through the siblings that follow it.
 */
export function listOutlineLinks(lines, { isSequential }) {
  const siblingsByParentIndex = new Map();
  const ancestorIndexes = [];
  lines.forEach(({ depth }, index) => {
    const parentIndex = ancestorIndexes[depth - 1];
    if (!siblingsByParentIndex.has(parentIndex)) siblingsByParentIndex.set(parentIndex, []);
    siblingsByParentIndex.get(parentIndex).push(index);
    ancestorIndexes[depth] = index;
  });

  return [...siblingsByParentIndex]
    .flatMap(([parentIndex, siblings]) =>
      siblings.map((from, position) => ({
        from,
        to: isSequential ? (siblings[position + 1] ?? parentIndex) : parentIndex,
      })),
    )
    .filter(({ to }) => to !== undefined);
}
