import { draftDeletion, draftProject } from '../../domain/drafts';
import { getWriteTimestamp, updateRecord, writeEdits } from './writeActions';

/** Returns the new project's id, or null when nothing was written. */
export function createProject({ name, color }) {
  return (dispatch, _getState, { services }) => {
    const projectId = services.crypto.createId();
    const draft = draftProject(projectId, { name, color }, dispatch(getWriteTimestamp()));
    return dispatch(writeEdits([draft])) ? projectId : null;
  };
}

export function updateProject(projectId, fields) {
  return updateRecord('project', projectId, fields);
}

export function deleteProject(projectId) {
  return writeEdits([draftDeletion('project', projectId)]);
}
