import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDeleteTask } from '../../hooks/useDeleteTask';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { selectTaskView } from '../../store/selectors/viewSelectors';
import { IconButton } from '../../ui/IconButton';
import { TrashIcon, WorkflowIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { SyncBanner } from '../common/SyncBanner';
import { MissingTask } from './MissingTask';
import { TaskEditor } from './TaskEditor';

export function TaskDetailScreen({ navigation, route }) {
  const { taskId } = route.params;
  const view = useSelector((state) => selectTaskView(state, taskId));
  const requestTaskDeletion = useDeleteTask();
  const { isReadOnly } = useWriteGuard();
  const [isDeleting, setIsDeleting] = useState(false);

  // Closing waits until the editor has unmounted, so that its fields do not ask about their text.
  useEffect(() => {
    if (isDeleting && view === null) navigation.goBack();
  }, [isDeleting, navigation, view]);

  // A second tap during the closing transition must not close the screen below.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function showInFlowchart() {
    const params = { projectId: view.project.id, focusTaskId: taskId };
    navigation.navigate('Project', params, { pop: true });
  }

  async function deleteTask() {
    setIsDeleting(true);
    if (!(await requestTaskDeletion(view.task))) setIsDeleting(false);
  }

  if (view === null) {
    return (
      <Screen>
        <StackHeader onBack={closeScreen} />
        {!isDeleting && <MissingTask onBack={closeScreen} />}
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={view.project.name} onBack={closeScreen}>
        <IconButton icon={WorkflowIcon} label="Show in flowchart" onPress={showInFlowchart} />
        <IconButton
          icon={TrashIcon}
          label="Delete task"
          color="danger"
          isLocked={isReadOnly}
          onPress={deleteTask}
        />
      </StackHeader>
      {isReadOnly && <SyncBanner />}
      <TaskEditor view={view} onCompleted={closeScreen} />
    </Screen>
  );
}
