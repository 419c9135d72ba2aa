import { buildProjectGraph } from '../../src/domain/projectGraph';

/**
 * Returns a project graph with only the fields that the canvas reads.
 * @param {(string|object)[]} tasks Ids, or fields with an `id`, in creation order.
 * @param {[string, string][]} [links] Pairs of ids: prerequisite, dependent.
 */
export function createCanvasGraph(tasks, links = []) {
  const formatCreatedAt = (index) => new Date(index).toISOString();
  return buildProjectGraph({
    tasks: tasks.map((task, index) => ({
      position: null,
      tagIds: [],
      createdAt: formatCreatedAt(index),
      ...(typeof task === 'string' ? { id: task } : task),
    })),
    dependencies: links.map(([fromTaskId, toTaskId], index) => ({
      id: `${fromTaskId}-${toTaskId}`,
      fromTaskId,
      toTaskId,
      createdAt: formatCreatedAt(index),
    })),
  });
}

/** Returns a graph of `chainCount` chains of `chainLength` tasks, with the ids "0", "1" and so on. */
export function createChainGraph(chainLength, chainCount = 1) {
  const taskIds = Array.from({ length: chainLength * chainCount }, (_, index) => String(index));
  const links = taskIds
    .filter((_, index) => index % chainLength > 0)
    .map((taskId) => [String(taskId - 1), taskId]);
  return createCanvasGraph(taskIds, links);
}
