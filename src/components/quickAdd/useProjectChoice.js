import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectProjects } from '../../store/selectors/recordSelectors';
import { selectProjectsByLatestTask } from '../../store/selectors/viewSelectors';

/** Offers no `projects` when `projectId` is given, and else starts on the one last added to. */
export function useProjectChoice(projectId) {
  const store = useStore();
  // The order is fixed while the sheet is open, so that the chips do not move under the finger.
  const [projectOrder] = useState(() =>
    projectId ? [] : selectProjectsByLatestTask(store.getState()),
  );
  const existingProjects = useSelector(selectProjects);
  const projects = projectOrder.filter(({ id }) =>
    existingProjects.some((other) => other.id === id),
  );
  const [chosenId, setChosenId] = useState(null);
  const selectedId = projectId ?? (projects.find(({ id }) => id === chosenId) ?? projects[0])?.id;

  return { projects, selectedId, setChosenId };
}
