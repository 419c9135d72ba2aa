import { draftCreation } from '../drafts';
import { foldText } from '../foldText';
import { draftProjectWithPlan } from '../plan';

const getTagKey = ({ name }) => foldText(name);
const getPlaceKey = ({ name, lat, lng, radiusM }) => `${lat} ${lng} ${radiusM} ${name}`;

/** Returns an id for each of `records`, and the drafts of those that the account lacks. */
function draftMissingRecords(entityType, records, { existingRecords, getKey, createId }) {
  const existingIds = new Map(existingRecords.map((record) => [getKey(record), record.id]));
  const drafts = [];
  const ids = records.map((record) => {
    if (existingIds.has(getKey(record))) return existingIds.get(getKey(record));
    const id = createId();
    drafts.push(draftCreation(entityType, id, record));
    return id;
  });
  return { ids, drafts };
}

/** Returns the drafts that add a parsed backup as new projects. Equal tags and places are reused. */
export function draftBackup(backup, { existingTags, existingPlaces, createId, timestamp }) {
  const tags = draftMissingRecords('tag', backup.tags, {
    existingRecords: existingTags,
    getKey: getTagKey,
    createId,
  });
  const places = draftMissingRecords('place', backup.places, {
    existingRecords: existingPlaces,
    getKey: getPlaceKey,
    createId,
  });

  function resolveReferences({ tags: tagIndexes = [], place: placeIndex, ...fields }) {
    const tagIds = [...new Set(tagIndexes.map((index) => tags.ids[index]))];
    return { ...fields, tagIds, placeId: places.ids[placeIndex] ?? null };
  }

  const projectDrafts = backup.projects.flatMap(
    (project, index) =>
      draftProjectWithPlan(
        { ...project, tasks: project.tasks.map(resolveReferences) },
        { createId, timestamp: timestamp + index },
      ).drafts,
  );
  return tags.drafts.concat(places.drafts, projectDrafts);
}
