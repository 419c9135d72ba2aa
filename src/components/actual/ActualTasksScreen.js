import { useState } from 'react';
import { useSelector } from 'react-redux';

import { formatLongDate } from '../../domain/dateLabels';
import { formatNumber } from '../../domain/text';
import { useDateContext } from '../../hooks/useDateContext';
import { selectProjects } from '../../store/selectors/recordSelectors';
import { selectActionableViews, selectOpenTaskCount } from '../../store/selectors/viewSelectors';
import { Screen } from '../../ui/Screen';
import { AddButton } from '../common/AddButton';
import { TabHeader } from '../common/TabHeader';
import { GettingStarted } from '../projects/GettingStarted';
import { useProjectCreation } from '../projects/useProjectCreation';
import { QuickAddSheet } from '../quickAdd/QuickAddSheet';
import { ActualTaskList, NOTHING_ACTIONABLE_MESSAGE } from './ActualTaskList';

function describeCounts(actionableCount, openCount) {
  const waitingCount = openCount - actionableCount;
  const actionableText = `${formatNumber(actionableCount)} you can do now`;
  return waitingCount > 0
    ? `${actionableText} · ${formatNumber(waitingCount)} waiting`
    : actionableText;
}

export function ActualTasksScreen() {
  const { now, formats } = useDateContext();
  const hasProjects = useSelector((state) => selectProjects(state).length > 0);
  const openCount = useSelector(selectOpenTaskCount);
  const actionableCount = useSelector((state) => selectActionableViews(state).length);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const { openProjectForm, openTemplates, projectCreationSheet } = useProjectCreation();
  const openQuickAdd = () => setIsAddingTask(true);

  return (
    <Screen>
      <TabHeader
        title="Actual tasks"
        subtitle={
          openCount > 0 ? describeCounts(actionableCount, openCount) : formatLongDate(now, formats)
        }
      />
      {openCount > 0 ? (
        <>
          <ActualTaskList />
          <AddButton label="Add a task" onPress={openQuickAdd} />
        </>
      ) : (
        <GettingStarted
          title={NOTHING_ACTIONABLE_MESSAGE}
          actionLabel={hasProjects ? 'Add a task' : 'Create a project'}
          onAction={hasProjects ? openQuickAdd : openProjectForm}
          onTemplatesRequested={openTemplates}
        />
      )}
      {isAddingTask && <QuickAddSheet onClose={() => setIsAddingTask(false)} />}
      {projectCreationSheet}
    </Screen>
  );
}
