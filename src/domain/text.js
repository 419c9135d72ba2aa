// Control characters other than tab and line feed, zero-width spaces and byte-order marks.
const INVISIBLE_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F\u200B\uFEFF]/g;

export function countCodePoints(text) {
  return [...text].length;
}

/** Normalizes line ends, and removes the invisible characters that pasted text can carry. */
export function normalizeMultilineText(text) {
  return text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(INVISIBLE_CHARACTERS, '');
}

/** Normalizes a title or name to one trimmed line. */
export function normalizeLine(text) {
  return normalizeMultilineText(text).replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function formatNumber(number) {
  return number.toLocaleString('en-US');
}

/** "1 task", "1,200 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Paint", "Paint and 2 more". */
export function summarizeTitles(tasks) {
  const [{ title }] = tasks;
  return tasks.length === 1 ? title : `${title} and ${tasks.length - 1} more`;
}
