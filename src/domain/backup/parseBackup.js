import { findBackLinks } from '../plan';
import { BACKUP_FORMAT, BACKUP_VERSION } from './createBackup';
import {
  createDependencyRules,
  createTaskRules,
  FILE_RULES,
  findInvalidField,
  PLACE_RULES,
  PROJECT_RULES,
  TAG_RULES,
} from './fieldRules';

/** A file that cannot be imported. Its message is written for the user. */
export class BackupError extends Error {
  name = 'BackupError';
}

function checkRecords(records, rules, describeRecord) {
  records.forEach((record, index) => {
    const fieldName = findInvalidField(record, rules);
    if (fieldName === null) return;
    throw new BackupError(
      `This backup is damaged: ${describeRecord(index + 1)} has an invalid “${fieldName}”.`,
    );
  });
}

function checkProject(project, taskRules) {
  const { name, tasks, dependencies } = project;
  checkRecords(tasks, taskRules, (number) => `task ${number} of “${name}”`);
  checkRecords(
    dependencies,
    createDependencyRules(project),
    (number) => `link ${number} of “${name}”`,
  );
  if (findBackLinks(project).size > 0) {
    throw new BackupError(`This backup is damaged: the links of “${name}” form a loop.`);
  }
}

function parseJson(text) {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError('This file is not a complete Thenly backup: it is not valid JSON.');
  }
}

/** Returns the content of a backup file after checking all of it, or throws a `BackupError`. */
export function parseBackup(text) {
  const backup = parseJson(text);
  if (backup?.format !== BACKUP_FORMAT) throw new BackupError('This file is not a Thenly backup.');
  if (backup.version > BACKUP_VERSION) {
    throw new BackupError('This backup is from a newer version of Thenly. Update the app first.');
  }

  checkRecords([backup], FILE_RULES, () => 'the file');
  checkRecords(backup.tags, TAG_RULES, (number) => `tag ${number}`);
  checkRecords(backup.places, PLACE_RULES, (number) => `place ${number}`);
  checkRecords(backup.projects, PROJECT_RULES, (number) => `project ${number}`);
  const taskRules = createTaskRules(backup);
  backup.projects.forEach((project) => checkProject(project, taskRules));
  return backup;
}
