import { draftCreation, draftDeletion, draftUpdate } from '../../domain/drafts';
import { selectTask } from '../selectors/recordSelectors';
import { updateRecord, writeEdits } from './writeActions';

/**
 * Returns the new place's id, or null when nothing was written.
 * @param {{ name: string, lat: number, lng: number, radiusM: number }} fields
 * @param {string} [taskId] A task that is tied to the place in the same transaction.
 */
export function createPlace(fields, taskId) {
  return (dispatch, getState, { services }) => {
    const placeId = services.crypto.createId();
    const drafts = [draftCreation('place', placeId, fields)];
    if (taskId !== undefined && selectTask(getState(), taskId) !== null) {
      drafts.push(draftUpdate('task', taskId, { placeId }));
    }
    return dispatch(writeEdits(drafts)) ? placeId : null;
  };
}

export function updatePlace(placeId, fields) {
  return updateRecord('place', placeId, fields);
}

/** The server clears the place from its tasks, so Undo has only this one edit to withdraw. */
export function deletePlace({ id, name }) {
  return writeEdits([draftDeletion('place', id)], {
    holdNotice: { kind: 'deleted', message: `Deleted ${name}.`, emphasis: name },
  });
}
