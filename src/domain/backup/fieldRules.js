import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { MAX_TAGS_PER_TASK, MAX_TEXT_LENGTHS } from '../limits';
import { countCodePoints } from '../text';

// Plain predicates rather than the forms' schemas, because a file can hold a million fields.

const MAX_COORDINATE = 10_000_000;

const optional = (isAllowed) => (value) => value === undefined || isAllowed(value);
const nullable = (isAllowed) => (value) => value === null || isAllowed(value);
const unsettable = (isAllowed) => optional(nullable(isAllowed));

const oneOf = (values) => (value) => values.includes(value);
const matching = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const numberIn = (min, max) => (value) => typeof value === 'number' && value >= min && value <= max;
const integerIn = (min, max) => (value) => Number.isInteger(value) && value >= min && value <= max;
const indexOf = (list) => integerIn(0, list.length - 1);
const textUpTo = (maxLength) => (value) =>
  typeof value === 'string' &&
  !value.includes('\0') &&
  (value.length <= maxLength || countCodePoints(value) <= maxLength);
const nameUpTo = (maxLength) => (value) => textUpTo(maxLength)(value) && value.trim() !== '';
const localDate = (pattern) => (value) => matching(pattern)(value) && isValid(parseISO(value));
const setOf = (isAllowed, minCount, maxCount) => (value) =>
  Array.isArray(value) &&
  integerIn(minCount, maxCount)(value.length) &&
  new Set(value).size === value.length &&
  value.every(isAllowed);
const objectWith = (rules) => (value) => findInvalidField(value, rules) === null;

const isBoolean = oneOf([true, false]);
const isColor = matching(/^#[0-9A-F]{6}$/i);
const isInstant = (value) => matching(/^[1-9]\d{3}-/)(value) && new Date(value).toJSON() === value;

const hasRecurrenceFields = objectWith({
  freq: oneOf(['daily', 'weekly', 'monthly', 'yearly']),
  interval: integerIn(1, 99),
  byWeekday: nullable(setOf(integerIn(1, 7), 1, 7)),
  until: nullable(localDate(/^[1-9]\d{3}-\d\d-\d\d$/)),
  anchor: localDate(/^[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d$/),
  hideUntilDue: optional(isBoolean),
});
const isRecurrence = (value) =>
  hasRecurrenceFields(value) && (value.freq === 'weekly' || value.byWeekday === null);
const isCoordinate = numberIn(-MAX_COORDINATE, MAX_COORDINATE);

/** Returns the name of a field of `record` that is unknown or breaks its rule, or null. */
export function findInvalidField(record, rules) {
  if (typeof record !== 'object' || record === null) return 'content';
  return (
    Object.keys(rules).find((name) => !rules[name](record[name])) ??
    Object.keys(record).find((name) => !Object.hasOwn(rules, name)) ??
    null
  );
}

export const FILE_RULES = {
  format: (value) => typeof value === 'string',
  version: integerIn(1, Infinity),
  exportedAt: isInstant,
  tags: Array.isArray,
  places: Array.isArray,
  projects: Array.isArray,
};

export const TAG_RULES = { name: nameUpTo(MAX_TEXT_LENGTHS.tagName), color: isColor };

export const PLACE_RULES = {
  name: nameUpTo(MAX_TEXT_LENGTHS.placeName),
  lat: numberIn(-90, 90),
  lng: numberIn(-180, 180),
  radiusM: integerIn(50, 1000),
};

export const PROJECT_RULES = {
  name: nameUpTo(MAX_TEXT_LENGTHS.projectName),
  color: isColor,
  tasks: Array.isArray,
  dependencies: Array.isArray,
};

export function createTaskRules({ tags, places }) {
  return {
    title: nameUpTo(MAX_TEXT_LENGTHS.taskTitle),
    notes: optional(textUpTo(MAX_TEXT_LENGTHS.taskNotes)),
    color: unsettable(isColor),
    tags: optional(setOf(indexOf(tags), 0, MAX_TAGS_PER_TASK)),
    place: optional(indexOf(places)),
    dueAt: unsettable(isInstant),
    startAt: unsettable(isInstant),
    completedAt: unsettable(isInstant),
    status: optional(oneOf(['open', 'done'])),
    delegated: optional(isBoolean),
    delegatedTo: unsettable(textUpTo(MAX_TEXT_LENGTHS.delegatedTo)),
    recurrence: unsettable(isRecurrence),
    position: unsettable(objectWith({ x: isCoordinate, y: isCoordinate })),
    sortIndex: optional(Number.isFinite),
  };
}

export function createDependencyRules({ tasks }) {
  return { from: indexOf(tasks), to: indexOf(tasks), createdAt: optional(isInstant) };
}
