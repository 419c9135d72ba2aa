import { useDispatch, useStore } from 'react-redux';

import { listBridgingLinks } from '../domain/projectGraph';
import { deleteTask } from '../store/actions/taskActions';
import { checkWriteAccess } from '../store/actions/writeActions';
import { selectProjectView } from '../store/selectors/viewSelectors';
import { useDialogs } from './useDialogs';

function describeBridge(graph, links) {
  if (links.length > 1) return 'The tasks after it can wait for the tasks before it instead.';
  const [{ fromTaskId, toTaskId }] = links;
  const getTitle = (taskId) => graph.tasksById.get(taskId).title;
  return `“${getTitle(toTaskId)}” can wait for “${getTitle(fromTaskId)}” instead.`;
}

/**
 * Returns a function that deletes a task, with Undo. For a task inside a chain it first offers to
 * keep the chain linked. It resolves to whether the task was deleted.
 */
export function useDeleteTask() {
  const dispatch = useDispatch();
  const store = useStore();
  const { requestChoice } = useDialogs();

  return async function requestTaskDeletion(task) {
    if (!dispatch(checkWriteAccess())) return false;
    const { graph } = selectProjectView(store.getState(), task.projectId);
    const links = listBridgingLinks(graph, task.id);
    if (links.length === 0) return dispatch(deleteTask(task.id));

    const shouldBridge = await requestChoice({
      title: 'Keep the chain linked?',
      message: describeBridge(graph, links),
      choices: [
        { value: true, label: 'Delete and keep the chain' },
        { value: false, label: 'Delete with its links', variant: 'danger' },
      ],
    });
    return shouldBridge !== null && dispatch(deleteTask(task.id, { shouldBridge }));
  };
}
