import { useSelector } from 'react-redux';

import { selectProjectView } from '../../store/selectors/viewSelectors';
import { Screen } from '../../ui/Screen';
import { DeletedProject } from '../project/DeletedProject';
import { ProjectContent } from '../project/ProjectContent';

export function ProjectScreen({ navigation, route }) {
  const { projectId, focusTaskId } = route.params;
  const projectView = useSelector((state) => selectProjectView(state, projectId));
  const goBack = () => navigation.goBack();

  return (
    <Screen>
      {projectView === null ? (
        <DeletedProject onBack={goBack} />
      ) : (
        <ProjectContent projectView={projectView} focusTaskId={focusTaskId} onBack={goBack} />
      )}
    </Screen>
  );
}
