import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { suggestColor } from '../../domain/colors';
import { projectNameSchema } from '../../domain/validation';
import { createProject, updateProject } from '../../store/actions/projectActions';
import { selectProjects } from '../../store/selectors/recordSelectors';
import { Button } from '../../ui/Button';
import { NameColorSheet } from '../common/NameColorSheet';

/** Edits `project`, or creates one when it is absent. */
export function ProjectFormSheet({ project, onClose, onCreated, onTemplatesRequested }) {
  const dispatch = useDispatch();
  const projects = useSelector(selectProjects);
  const [initialValues] = useState(() => ({
    name: project?.name ?? '',
    color: project?.color ?? suggestColor(projects),
  }));

  function saveProject(_values, changedValues) {
    if (dispatch(updateProject(project.id, changedValues))) onClose();
  }

  function addProject(values) {
    const projectId = dispatch(createProject(values));
    if (projectId === null) return;
    onClose();
    onCreated(projectId);
  }

  return (
    <NameColorSheet
      title={project ? 'Edit project' : 'New project'}
      placeholder="New kitchen"
      submitLabel={project ? 'Save' : 'Create project'}
      initialValues={initialValues}
      nameSchema={projectNameSchema}
      onSubmit={project ? saveProject : addProject}
      onClose={onClose}
    >
      {onTemplatesRequested && (
        <Button
          label="Start from a template"
          variant="plain"
          isCompact
          onPress={onTemplatesRequested}
        />
      )}
    </NameColorSheet>
  );
}
