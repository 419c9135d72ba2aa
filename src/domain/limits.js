// These mirror server/openapi.yaml and the server's limits, so that an edit made offline is not
// rejected later.

export const MAX_TEXT_LENGTHS = {
  projectName: 80,
  taskTitle: 200,
  taskNotes: 5000,
  delegatedTo: 80,
  tagName: 30,
  placeName: 80,
};

export const MAX_TAGS_PER_TASK = 100;
export const MAX_TASKS_PER_PROJECT = 5000;
export const MAX_DEPENDENCIES_PER_PROJECT = 20_000;
export const MAX_TASKS_PER_ACCOUNT = 100_000;

export const MAX_PASTED_LINE_COUNT = 1000;
export const MAX_BACKUP_MEGABYTES = 20;
