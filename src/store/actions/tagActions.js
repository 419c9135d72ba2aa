import { suggestColor } from '../../domain/colors';
import { draftCreation, draftDeletion, draftUpdate } from '../../domain/drafts';
import { MAX_TAGS_PER_TASK } from '../../domain/limits';
import { selectTags, selectTask } from '../selectors/recordSelectors';
import { selectTaskTagIds } from '../selectors/tagSelectors';
import { updateTask } from './taskActions';
import { showError, updateRecord, writeEdits } from './writeActions';

export const TAG_LIMIT_MESSAGE = `A task can have up to ${MAX_TAGS_PER_TASK} tags.`;

/** Returns the new tag's id, or null when nothing was written. */
export function createTag({ name, color }) {
  return (dispatch, _getState, { services }) => {
    const tagId = services.crypto.createId();
    return dispatch(writeEdits([draftCreation('tag', tagId, { name, color })])) ? tagId : null;
  };
}

export function updateTag(tagId, fields) {
  return updateRecord('tag', tagId, fields);
}

/** The server removes the tag from its tasks, so Undo has only this one edit to withdraw. */
export function deleteTag({ id, name }) {
  return writeEdits([draftDeletion('tag', id)], {
    holdNotice: { kind: 'deleted', message: `Deleted ${name}.`, emphasis: name },
  });
}

/** Writes `precedingDrafts` in the same transaction, and returns whether the task has the tag. */
export function addTaskTag(taskId, tagId, precedingDrafts = []) {
  return (dispatch, getState) => {
    if (selectTask(getState(), taskId) === null) return false;
    const tagIds = selectTaskTagIds(getState(), taskId);
    if (tagIds.includes(tagId)) return true;
    if (tagIds.length >= MAX_TAGS_PER_TASK) {
      dispatch(showError(TAG_LIMIT_MESSAGE));
      return false;
    }
    const draft = draftUpdate('task', taskId, { tagIds: [...tagIds, tagId] });
    return dispatch(writeEdits([...precedingDrafts, draft]));
  };
}

/** Creates a tag in the least used colour and adds it to the task: both, or neither. */
export function createTaskTag(taskId, name) {
  return (dispatch, getState, { services }) => {
    const tagId = services.crypto.createId();
    const color = suggestColor(selectTags(getState()));
    return dispatch(addTaskTag(taskId, tagId, [draftCreation('tag', tagId, { name, color })]));
  };
}

export function removeTaskTag(taskId, tagId) {
  return (dispatch, getState) => {
    const tagIds = selectTaskTagIds(getState(), taskId).filter((id) => id !== tagId);
    return dispatch(updateTask(taskId, { tagIds }));
  };
}
