import { screen } from '@testing-library/react-native';

import { createDevice } from '../helpers/device';
import { openTab, pressButton } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

beforeEach(async () => {
  await renderApp(await createDevice({ isSignedIn: false }));
  await pressButton('Sign in');
});

test('a new account opens on an empty Actual Tasks', async () => {
  expect(await screen.findByText('Nothing actionable — add tasks in a project.')).toBeOnTheScreen();
});

test('a new account has an empty Projects tab', async () => {
  await openTab('Projects');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
