import { EditRejection } from './apiError';
import { getSchema, matchesSchema } from './openApi';

const TRIMMED_FIELDS = ['name', 'title'];
const FIELD_LABELS = {
  color: 'colour',
  completedAt: 'completion date',
  createdAt: 'creation date',
  delegated: 'delegation',
  delegatedTo: 'delegate’s name',
  dueAt: 'due date',
  fromTaskId: 'link',
  lat: 'location',
  lng: 'location',
  name: 'name',
  notes: 'notes',
  placeId: 'place',
  position: 'position',
  projectId: 'project',
  radiusM: 'radius',
  recurrence: 'repeat rule',
  reminderLeadMinutes: 'reminder time',
  sortIndex: 'order',
  startAt: 'start date',
  status: 'status',
  tagIds: 'tags',
  title: 'title',
  toTaskId: 'link',
};

function getSchemaName(entityType) {
  return entityType[0].toUpperCase() + entityType.slice(1);
}

function isStorableInstant(text) {
  const year = new Date(text).getUTCFullYear();
  return year >= 1 && year <= 9999;
}

function isStorableDate(text) {
  return isStorableInstant(text) && new Date(text).toISOString().startsWith(text);
}

function isValidRecurrence({ freq, byWeekday, until, anchor }) {
  return (
    (freq === 'weekly' || byWeekday === null) &&
    (until === null || isStorableDate(until)) &&
    isStorableDate(anchor.slice(0, 10))
  );
}

function createFieldRejection(name, value, { maxLength, maxItems }) {
  const label = FIELD_LABELS[name];
  let message = `The ${label} could not be saved.`;
  if (typeof value === 'string' && [...value].length > maxLength) {
    message = `The ${label} can have at most ${maxLength.toLocaleString('en')} characters.`;
  } else if (Array.isArray(value) && value.length > maxItems) {
    message = `A task can have at most ${maxItems} ${label}.`;
  } else if (value === '' && TRIMMED_FIELDS.includes(name)) {
    message = `The ${label} cannot be empty.`;
  }
  return new EditRejection('invalid_field', message);
}

function parseField(schemaName, name, input) {
  const property = getSchema(schemaName).properties[name];
  const isText = typeof input === 'string';
  const value = isText && TRIMMED_FIELDS.includes(name) ? input.trim() : input;
  const isValid =
    matchesSchema(`${schemaName}/properties/${name}`, value) &&
    !(isText && value.includes('\0')) &&
    !(isText && property.format === 'date-time' && !isStorableInstant(value)) &&
    !(name === 'recurrence' && value && !isValidRecurrence(value));
  if (!isValid) throw createFieldRejection(name, value, property);

  if (name === 'tagIds') return [...new Set(value.map((id) => id.toLowerCase()))];
  if (!isText) return value;
  if (property.format === 'date-time') return new Date(value).toISOString();
  return property.format === 'uuid' ? value.toLowerCase() : value.toWellFormed();
}

/** Returns the names of the fields that `operation` may carry. */
export function getWritableFields(entityType, operation) {
  if (operation === 'delete') return [];
  return Object.entries(getSchema(getSchemaName(entityType)).properties)
    .filter(([, property]) => !property.readOnly)
    .filter(([, property]) => operation === 'create' || !property['x-create-only'])
    .map(([name]) => name);
}

/** Returns the edit's fields in their stored form, or throws an `EditRejection`. */
export function parseFields({ entityType, operation, fields }) {
  if (entityType === 'user' && operation !== 'update') {
    throw new EditRejection('invalid_operation', 'This change cannot be made to an account.');
  }
  const writableFields = getWritableFields(entityType, operation);
  const names = Object.keys(fields).sort();
  const isIncomplete = operation === 'create' && names.length < writableFields.length;
  if (isIncomplete || names.some((name) => !writableFields.includes(name))) {
    throw new EditRejection('invalid_field', 'This change could not be saved.');
  }
  return Object.fromEntries(
    names.map((name) => [name, parseField(getSchemaName(entityType), name, fields[name])]),
  );
}
