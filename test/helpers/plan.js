import { PALETTE } from '../../src/domain/colors';
import { createDependency } from '../../src/store/actions/dependencyActions';
import { createProject } from '../../src/store/actions/projectActions';
import { createTask } from '../../src/store/actions/taskActions';
import { selectActionableViews } from '../../src/store/selectors/viewSelectors';

/**
 * Creates a project through the app's own actions.
 * @param {object} plan
 * @param {(string|object)[]} [plan.tasks] Titles, or fields with a `title`.
 * @param {[string, string][]} [plan.links] Pairs of titles: prerequisite, dependent.
 * @returns {{ projectId: string, taskIds: Record<string, string> }} The task ids by title.
 */
export function createPlan(device, { name = 'Kitchen', tasks = [], links = [] } = {}) {
  const projectId = device.dispatch(createProject({ name, color: PALETTE[0].value }));
  const taskIds = {};
  for (const task of tasks) {
    const fields = typeof task === 'string' ? { title: task } : task;
    taskIds[fields.title] = device.dispatch(createTask({ projectId, ...fields }));
  }
  for (const [fromTitle, toTitle] of links) {
    device.dispatch(createDependency(taskIds[fromTitle], taskIds[toTitle]));
  }
  return { projectId, taskIds };
}

export function listActionableTitles(device) {
  return device.select(selectActionableViews).map(({ task }) => task.title);
}
