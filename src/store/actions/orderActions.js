import { draftUpdate } from '../../domain/drafts';
import { planMove } from '../../domain/manualOrder';
import { selectUndatedViews } from '../selectors/actualSelectors';
import { writeEdits } from './writeActions';

/** Moves an undated actionable task to `toIndex` among the others. */
export function moveUndatedTask(taskId, toIndex) {
  return (dispatch, getState) => {
    const tasks = selectUndatedViews(getState()).map(({ task }) => task);
    const fromIndex = tasks.findIndex((task) => task.id === taskId);
    if (fromIndex === -1 || toIndex < 0 || toIndex >= tasks.length) return false;

    const drafts = planMove(tasks, fromIndex, toIndex).map((change) =>
      draftUpdate('task', change.taskId, { sortIndex: change.sortIndex }),
    );
    return dispatch(writeEdits(drafts));
  };
}
