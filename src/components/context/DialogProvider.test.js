import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice } from '../../../test/helpers/device';
import { openTab } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { expireSession } from '../../store/actions/sessionActions';

test('an unanswered question closes when the session ends', async () => {
  const device = await createDevice();
  createPlan(device, { name: 'Kitchen', tasks: ['Measure'] });
  await renderApp(device);
  await openTab('Projects');
  await act(async () =>
    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true })),
  );
  expect(screen.getByText('Delete “Kitchen”?')).toBeOnTheScreen();

  await act(async () => device.store.dispatch(expireSession()));

  expect(screen.queryByText('Delete “Kitchen”?')).toBeNull();
});
