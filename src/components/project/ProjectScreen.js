import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectProjectView } from '../../store/selectors/viewSelectors';
import { Screen } from '../../ui/Screen';
import { DeletedProject } from './DeletedProject';
import { ProjectContent } from './ProjectContent';

/** Returns a number that changes whenever the route receives new `params`, even equal ones. */
function useNavigationCount(params) {
  const [latest, setLatest] = useState({ params, count: 0 });
  if (latest.params !== params) setLatest({ params, count: latest.count + 1 });
  return latest.count;
}

export function ProjectScreen({ navigation, route }) {
  const { projectId, focusTaskId } = route.params;
  const projectView = useSelector((state) => selectProjectView(state, projectId));
  // A new request starts afresh, because the List view or a filter could hide its task.
  const navigationCount = useNavigationCount(route.params);
  const goBack = () => navigation.goBack();

  return (
    <Screen>
      {projectView === null ? (
        <DeletedProject onBack={goBack} />
      ) : (
        <ProjectContent
          key={navigationCount}
          projectView={projectView}
          initialFocusTaskId={focusTaskId}
          onBack={goBack}
        />
      )}
    </Screen>
  );
}
