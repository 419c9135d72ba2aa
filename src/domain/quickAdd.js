import { findDueDates } from './dueDateText';
import { foldText } from './foldText';
import { MAX_TAGS_PER_TASK, MAX_TEXT_LENGTHS } from './limits';
import { countCodePoints, normalizeLine } from './text';

const HASHTAG = /(^| )#([^\s#,.;:!?]+)[,.;]?(?= |$)/g;
// Longer text is no title, and the date parser is slow on it.
const MAX_PARSED_LENGTH = 1000;

/** "#12" is a number, and not a tag. */
function isTagName(name) {
  return !/^\d+$/.test(name) && countCodePoints(name) <= MAX_TEXT_LENGTHS.tagName;
}

function extractTags(text, literalTexts) {
  const namesByFoldedName = new Map();
  const remainingText = text.replace(HASHTAG, (match, _space, name) => {
    const isFull = namesByFoldedName.size === MAX_TAGS_PER_TASK;
    if (isFull || !isTagName(name) || literalTexts.includes(`#${name}`)) return match;
    namesByFoldedName.set(foldText(name), name);
    return '';
  });
  return { remainingText, tagNames: [...namesByFoldedName.values()] };
}

function extractDue(text, { now, formats, literalTexts }) {
  const due = findDueDates(text, now, formats).findLast(
    (phrase) => !literalTexts.includes(phrase.text) && text[phrase.index - 1] !== '#',
  );
  if (due === undefined) return { title: text, due: null };
  const precedingText = text.slice(0, due.index).replace(/[, ]+$/, '');
  return { title: precedingText + text.slice(due.index + due.text.length), due };
}

/**
 * Reads "Call plumber tomorrow 9am #house". Text that would leave no title is all title.
 * @param {object} context
 * @param {string[]} context.literalTexts Date phrases and hashtags that stay in the title.
 * @returns {{ title: string, tagNames: string[], due: { text: string, dueAt: string }|null }}
 */
export function parseQuickAdd(input, context) {
  const text = normalizeLine(input);
  const unparsed = { title: text, tagNames: [], due: null };
  if (text.length > MAX_PARSED_LENGTH) return unparsed;

  const { remainingText, tagNames } = extractTags(text, context.literalTexts);
  const { title, due } = extractDue(remainingText, context);
  return title.trim() === '' ? unparsed : { title: normalizeLine(title), tagNames, due };
}
