import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../helpers/interactions';
import { createLocatedDevice, getPositionAt } from '../helpers/places';
import { createPlan } from '../helpers/plan';
import { renderApp } from '../helpers/renderApp';

const queryActualTask = () => screen.queryByRole('button', { name: 'Complete Buy paint' });

test('a task tied to a place 200 m away is actual only inside the radius', async () => {
  const device = await createLocatedDevice({ position: getPositionAt(0) });
  const moveTo = (distanceM) =>
    act(async () => device.services.location.setPosition(getPositionAt(distanceM)));
  const { taskIds } = createPlan(device, { tasks: ['Buy paint'] });
  await renderApp(device, 'TaskDetail', { taskId: taskIds['Buy paint'] });

  await pressButton(/^Place/);
  await pressButton('New place');
  const camera = { ...getPositionAt(200), zoom: 15, isMovedByUser: true };
  await act(async () => fireEvent(screen.getByLabelText('Map'), 'cameraChange', camera));
  await enterText('Name', 'Hardware store');
  await pressButton('Save place');
  await pressButton(/^Back/);
  expect(await screen.findByRole('button', { name: /^Elsewhere/ })).toBeOnTheScreen();
  expect(queryActualTask()).toBeNull();

  await moveTo(120);
  expect(queryActualTask()).toBeOnTheScreen();

  await moveTo(-100);
  expect(queryActualTask()).toBeNull();
});
