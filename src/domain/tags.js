import { foldText } from './foldText';
import { tagNameSchema } from './validation';

/** Returns the tag whose name equals `name` apart from case and accents. */
export function findTagByName(tags, name) {
  const foldedName = foldText(name);
  return tags.find((tag) => foldText(tag.name) === foldedName);
}

/** The rules of a tag's name, which must differ from the others. `editedTag` is absent for a new tag. */
export function createUniqueTagNameSchema(tags, editedTag) {
  const otherTags = tags.filter((tag) => tag.id !== editedTag?.id);
  return tagNameSchema.test('unique', (name = '', { createError }) => {
    // Two offline devices can create the same name, and either tag must stay editable.
    if (name === editedTag?.name) return true;
    const duplicate = findTagByName(otherTags, name);
    // A function, because yup would interpolate a "${…}" in a string.
    return !duplicate || createError({ message: () => `You already have “${duplicate.name}”.` });
  });
}

/** @returns {Map<string, number>} The number of tasks that have each tag, by tag id. */
export function countTasksByTagId(tasks) {
  const counts = new Map();
  for (const { tagIds } of tasks) {
    for (const tagId of tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  }
  return counts;
}
