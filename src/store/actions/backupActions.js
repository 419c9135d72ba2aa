import { format } from 'date-fns/format';

import { createBackup } from '../../domain/backup/createBackup';
import { draftBackup } from '../../domain/backup/draftBackup';
import { BackupError, parseBackup } from '../../domain/backup/parseBackup';
import { MAX_BACKUP_MEGABYTES } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { selectPlaces, selectTags } from '../selectors/recordSelectors';
import { selectProjectViews } from '../selectors/viewSelectors';
import { noticeShown } from '../slices/noticeSlice';
import { getDraftContext, showError, writeEdits } from './writeActions';

const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function exportBackup() {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const account = {
      projectViews: selectProjectViews(getState()),
      tags: selectTags(getState()),
      places: selectPlaces(getState()),
    };
    try {
      const fileName = `Thenly backup ${format(now, 'yyyy-MM-dd')}.json`;
      const { byteCount } = await services.files.shareJson(fileName, createBackup(account, now));
      if (byteCount > MAX_BACKUP_BYTE_COUNT) {
        dispatch(
          showError(
            `This export holds everything, but Thenly imports only up to ${MAX_BACKUP_MEGABYTES} MB.`,
          ),
        );
      }
    } catch (error) {
      services.crashReporter.recordError(error);
      dispatch(showError('The backup could not be made. Free up some storage and try again.'));
    }
  };
}

async function readBackup(file) {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(`This file is larger than the limit of ${MAX_BACKUP_MEGABYTES} MB.`);
  }
  const backup = parseBackup(await file.readText());
  if (backup.projects.length + backup.tags.length + backup.places.length === 0) {
    throw new BackupError('This backup is empty.');
  }
  return backup;
}

/** Resolves to the checked content of a file that the user picks, or else to null. */
export function pickBackup() {
  return async (dispatch, _getState, { services }) => {
    try {
      const file = await services.files.pickFile();
      return file && (await readBackup(file));
    } catch (error) {
      const isExplained = error instanceof BackupError;
      dispatch(showError(isExplained ? error.message : 'This file could not be read as text.'));
      return null;
    }
  };
}

export function importBackup(backup) {
  return (dispatch, getState) => {
    const drafts = draftBackup(backup, {
      existingTags: selectTags(getState()),
      existingPlaces: selectPlaces(getState()),
      ...dispatch(getDraftContext()),
    });
    if (!dispatch(writeEdits(drafts))) return;
    const message = `Imported ${formatCount(backup.projects.length, 'project')}.`;
    dispatch(noticeShown({ kind: 'success', message }));
  };
}
