import { draftDeletion, draftDependency } from '../../domain/drafts';
import { canAddDependency } from '../../domain/projectGraph';
import { selectTask } from '../selectors/recordSelectors';
import { selectProjectView } from '../selectors/viewSelectors';
import { getWriteTimestamp, showError, writeEdits } from './writeActions';

/** Makes `toTaskId` wait for `fromTaskId`, and returns whether the link was written. */
export function createDependency(fromTaskId, toTaskId) {
  return (dispatch, getState, { services }) => {
    const projectId = selectTask(getState(), fromTaskId)?.projectId;
    if (projectId === undefined || selectTask(getState(), toTaskId)?.projectId !== projectId) {
      return false;
    }

    const { graph } = selectProjectView(getState(), projectId);
    if (!canAddDependency(graph, fromTaskId, toTaskId)) {
      services.haptics.signalRejection();
      dispatch(showError('This link would create a loop.'));
      return false;
    }

    const draft = draftDependency(
      services.crypto.createId(),
      { projectId, fromTaskId, toTaskId },
      dispatch(getWriteTimestamp()),
    );
    const isWritten = dispatch(writeEdits([draft]));
    if (isWritten) services.haptics.signalContact();
    return isWritten;
  };
}

export function deleteDependency(dependencyId) {
  return writeEdits([draftDeletion('dependency', dependencyId)], {
    holdNotice: { kind: 'deleted', message: 'Link removed.' },
  });
}
