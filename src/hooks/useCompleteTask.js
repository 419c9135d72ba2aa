import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { summarizeTitles } from '../domain/text';
import { completeTask } from '../store/actions/completionActions';
import { checkWriteAccess } from '../store/actions/writeActions';
import { useDialogs } from './useDialogs';

/**
 * Returns a function that completes a task view's task, after a confirmation if it is blocked. It
 * resolves to whether the task was completed.
 */
export function useCompleteTask() {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();

  return useCallback(
    async ({ task, state, blockingTasks }) => {
      if (!dispatch(checkWriteAccess())) return false;
      const isConfirmed =
        state !== 'blocked' ||
        (await requestConfirmation({
          title: 'Mark as done anyway?',
          message: `This task still waits for ${summarizeTitles(blockingTasks)}.`,
          confirmLabel: 'Done anyway',
        }));
      return isConfirmed && dispatch(completeTask(task.id));
    },
    [dispatch, requestConfirmation],
  );
}
