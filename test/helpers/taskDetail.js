import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectTask } from '../../src/store/selectors/recordSelectors';
import { createDevice } from './device';
import { createPlan } from './plan';
import { renderApp } from './renderApp';

/** Creates `plan` as `createPlan` does, and opens Task Detail for its first task. */
export async function renderTaskDetail(plan) {
  const device = await createDevice();
  const { projectId, taskIds } = createPlan(device, plan);
  const [taskId] = Object.values(taskIds);
  const navigationRef = await renderApp(device, 'TaskDetail', { taskId });
  const getTask = () => device.select(selectTask, taskId);
  return { device, navigationRef, projectId, taskId, taskIds, getTask };
}

/** Presses a switch, checkbox or radio button. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
