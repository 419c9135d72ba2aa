import { string } from 'yup';

import { MAX_TEXT_LENGTHS } from './limits';
import { countCodePoints, formatNumber, normalizeLine, normalizeMultilineText } from './text';

// Each schema's `cast` gives the value to store, and its messages are shown at the field.

function createTextSchema(normalize, maxLength) {
  return string()
    .transform(normalize)
    .test(
      'maxLength',
      ({ value }) =>
        `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(countCodePoints(value))}.`,
      (value = '') => countCodePoints(value) <= maxLength,
    );
}

function createNameSchema(maxLength, requiredMessage) {
  return createTextSchema(normalizeLine, maxLength).required(requiredMessage);
}

export const projectNameSchema = createNameSchema(
  MAX_TEXT_LENGTHS.projectName,
  'Give the project a name.',
);
export const taskTitleSchema = createNameSchema(
  MAX_TEXT_LENGTHS.taskTitle,
  'Give the task a title.',
);
export const tagNameSchema = createNameSchema(MAX_TEXT_LENGTHS.tagName, 'Give the tag a name.');
export const placeNameSchema = createNameSchema(
  MAX_TEXT_LENGTHS.placeName,
  'Give the place a name.',
);
export const taskNotesSchema = createTextSchema(normalizeMultilineText, MAX_TEXT_LENGTHS.taskNotes);
export const delegatedToSchema = createTextSchema(normalizeLine, MAX_TEXT_LENGTHS.delegatedTo);

/** Returns the message for `text`, or null when `schema` accepts it. */
export function findValidationError(schema, text) {
  try {
    schema.validateSync(text);
    return null;
  } catch (error) {
    return error.message;
  }
}
