import { TASK_DEFAULTS } from '../drafts';
import { extractPlan, findBackLinks } from '../plan';

export const BACKUP_FORMAT = 'thenly-backup';
export const BACKUP_VERSION = 1;

function indexById(records) {
  return new Map(records.map((record, index) => [record.id, index]));
}

/** Fields at their default are left out, which keeps a large account below the size limit. */
function describeTask({ tagIds, placeId, ...fields }, tagIndexes, placeIndexes) {
  const tags = tagIds.filter((id) => tagIndexes.has(id)).map((id) => tagIndexes.get(id));
  const entries = Object.entries(fields).filter(([name, value]) => value !== TASK_DEFAULTS[name]);
  return {
    ...Object.fromEntries(entries),
    tags: tags.length > 0 ? tags : undefined,
    place: placeIndexes.get(placeId),
  };
}

/**
 * Returns the text of a backup file, in the format that docs/backup-format.md describes.
 * @param {{ projectViews: import('../projectView').ProjectView[], tags: object[], places: object[] }} account
 */
export function createBackup({ projectViews, tags, places }, now) {
  const tagIndexes = indexById(tags);
  const placeIndexes = indexById(places);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    tags: tags.map(({ name, color }) => ({ name, color })),
    places: places.map(({ name, lat, lng, radiusM }) => ({ name, lat, lng, radiusM })),
    projects: projectViews.map(({ project: { name, color }, graph }) => {
      const plan = extractPlan(graph);
      // An unsynced link can close a cycle with another device's, and an import refuses cycles.
      const backLinks = findBackLinks(plan);
      return {
        name,
        color,
        tasks: plan.tasks.map((task) => describeTask(task, tagIndexes, placeIndexes)),
        dependencies: plan.dependencies.filter((dependency) => !backLinks.has(dependency)),
      };
    }),
  });
}
