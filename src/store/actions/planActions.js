import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { draftProjectWithPlan, extractPlan } from '../../domain/plan';
import { buildTemplateProject } from '../../domain/templates/templatePlan';
import { selectProjectView } from '../selectors/viewSelectors';
import { getDraftContext, writeEdits } from './writeActions';

const COPY_SUFFIX = ' copy';

/** Returns the new project's id, or null when nothing was written. */
function createProjectWithPlan(project) {
  return (dispatch) => {
    const { projectId, drafts } = draftProjectWithPlan(project, dispatch(getDraftContext()));
    return dispatch(writeEdits(drafts)) ? projectId : null;
  };
}

export function createProjectFromTemplate(template) {
  return (dispatch, _getState, { services }) =>
    dispatch(createProjectWithPlan(buildTemplateProject(template, services.clock.now())));
}

function getCopyName(name) {
  const maxLength = MAX_TEXT_LENGTHS.projectName - COPY_SUFFIX.length;
  return [...name].slice(0, maxLength).join('').trimEnd() + COPY_SUFFIX;
}

/** Copies a project with its links. Every task of the copy is open, and last in the manual order. */
export function duplicateProject(projectId) {
  return (dispatch, getState) => {
    const { project, graph } = selectProjectView(getState(), projectId);
    const { tasks, dependencies } = extractPlan(graph);
    return dispatch(
      createProjectWithPlan({
        name: getCopyName(project.name),
        color: project.color,
        tasks: tasks.map(({ status, completedAt, sortIndex, ...fields }) => fields),
        dependencies,
      }),
    );
  };
}
