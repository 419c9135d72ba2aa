import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useDialogs } from '../../hooks/useDialogs';
import { deleteProject } from '../../store/actions/projectActions';
import { selectOpenTaskCount, selectProjectViews } from '../../store/selectors/viewSelectors';
import { Screen } from '../../ui/Screen';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { TabHeader } from '../common/TabHeader';
import { GettingStarted } from './GettingStarted';
import { ProjectCard } from './ProjectCard';
import { ProjectFormSheet } from './ProjectFormSheet';
import { useProjectCreation } from './useProjectCreation';

function describeDeletion({ project, taskViewsById: { size: taskCount } }) {
  const subject =
    taskCount > 0 ? `The project and its ${formatCount(taskCount, 'task')}` : 'The project';
  return {
    title: `Delete “${project.name}”?`,
    message: `${subject} will be deleted from all your devices. This cannot be undone.`,
    confirmLabel: 'Delete project',
    isDestructive: true,
  };
}

export function ProjectsScreen() {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();
  const { openProjectForm, openTemplates, projectCreationSheet } = useProjectCreation();
  const projectViews = useSelector(selectProjectViews);
  const openCount = useSelector(selectOpenTaskCount);
  const [editedProject, setEditedProject] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const handleAction = useCallback(
    async (actionName, projectView) => {
      if (actionName === 'rename') setEditedProject(projectView.project);
      else if (await requestConfirmation(describeDeletion(projectView))) {
        dispatch(deleteProject(projectView.project.id));
      }
    },
    [dispatch, requestConfirmation],
  );

  const hasProjects = projectViews.length > 0;
  const counts = `${formatCount(projectViews.length, 'project')} · ${formatCount(openCount, 'open task')}`;

  return (
    <Screen>
      <TabHeader title="Projects" subtitle={hasProjects ? counts : 'First this, then that'} />
      {hasProjects ? (
        <>
          <FlashList
            ref={listRef}
            data={projectViews}
            keyExtractor={({ project }) => project.id}
            renderItem={({ item }) => <ProjectCard projectView={item} onAction={handleAction} />}
            contentContainerStyle={styles.content}
          />
          <AddButton label="Add a project" onPress={openProjectForm} />
        </>
      ) : (
        <GettingStarted
          title="No projects yet"
          message="Split a goal into small tasks, link them, and see what comes first."
          actionLabel="Create a project"
          onAction={openProjectForm}
          onTemplatesRequested={openTemplates}
        />
      )}
      {editedProject && (
        <ProjectFormSheet project={editedProject} onClose={() => setEditedProject(null)} />
      )}
      {projectCreationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: 8,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
