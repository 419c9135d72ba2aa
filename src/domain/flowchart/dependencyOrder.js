import { buildGraph } from '../layout/components';
import { breakCycles } from '../layout/cycles';

/** Deeper tasks are indented no further, so that a long chain stays readable. */
export const MAXIMUM_DEPTH = 4;

/**
 * Lists each task once, below all of its prerequisites and directly after the last of them where
 * possible. In a cycle, the dependency that points left in the flowchart is the one not honoured.
 * @param {import('../projectGraph').ProjectGraph} graph
 * @returns {{ task: import('../../sync/api').Task, depth: number }[]} `depth` is the length of the
 *   longest chain of prerequisites, up to `MAXIMUM_DEPTH`.
 */
export function listInDependencyOrder(graph) {
  const taskIds = graph.tasks.map((task) => task.id);
  const { nodes } = buildGraph(taskIds, graph.dependencies);
  breakCycles(nodes);

  const progressByNode = new Map(
    nodes.map((node) => [node, { depth: 0, unlistedCount: node.incoming.length }]),
  );
  const readyNodes = nodes.filter((node) => node.incoming.length === 0).reverse();
  const rows = [];
  while (readyNodes.length > 0) {
    const node = readyNodes.pop();
    const { depth } = progressByNode.get(node);
    rows.push({ task: graph.tasksById.get(node.taskId), depth: Math.min(depth, MAXIMUM_DEPTH) });
    for (const { target } of [...node.outgoing].reverse()) {
      const progress = progressByNode.get(target);
      progress.depth = Math.max(progress.depth, depth + 1);
      progress.unlistedCount -= 1;
      if (progress.unlistedCount === 0) readyNodes.push(target);
    }
  }
  return rows;
}
