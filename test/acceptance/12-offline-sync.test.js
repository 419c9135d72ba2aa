import { act, screen, waitFor } from '@testing-library/react-native';

import { createDevice, startDevice } from '../helpers/device';
import { enterText, pressButton } from '../helpers/interactions';
import { createPlan, listActionableTitles } from '../helpers/plan';
import { renderApp } from '../helpers/renderApp';

test('a task created offline appears on a second device within 10 s of reconnecting', async () => {
  const firstDevice = await createDevice();
  createPlan(firstDevice);
  await renderApp(firstDevice);
  const secondDevice = await startDevice({ backend: firstDevice.backend });

  act(() => firstDevice.services.connectivity.setOnline(false));
  await pressButton('Add a task');
  await enterText('Task title', 'Measure the walls');
  await pressButton('Add task');
  await pressButton('Done');
  expect(screen.getByText('Measure the walls')).toBeOnTheScreen();
  expect(listActionableTitles(secondDevice)).toEqual([]);

  act(() => firstDevice.services.connectivity.setOnline(true));

  await waitFor(() => expect(listActionableTitles(secondDevice)).toEqual(['Measure the walls']), {
    timeout: 10_000,
  });
});
