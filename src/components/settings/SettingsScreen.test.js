import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createBackend, createDevice, START_TIME, TEST_EMAIL } from '../../../test/helpers/device';
import { openTab, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { draftDeletion } from '../../domain/drafts';
import { writeEdits } from '../../store/actions/writeActions';
import { selectQueuedEditCount } from '../../store/selectors/accountSelectors';
import { selectAccountId } from '../../store/slices/sessionSlice';

async function renderSettings(account) {
  const device = await createDevice({ backend: createBackend(account) });
  const navigation = await renderApp(device);
  await openTab('Settings');
  return { device, navigation };
}

function getTrialStart(elapsedDayCount) {
  return subDays(START_TIME, elapsedDayCount).getTime();
}

test('the header shows the account and the sync time', async () => {
  await renderSettings();

  expect(screen.getByText(`${TEST_EMAIL} · Synced just now`)).toBeOnTheScreen();
});

test.each([
  ['9 days left in your trial', { trialStartedAt: getTrialStart(5) }],
  ['1 day left in your trial', { trialStartedAt: getTrialStart(13) }],
  ['Your trial has ended', { trialStartedAt: getTrialStart(15) }],
  ['Full version', { purchased: true }],
])('the entitlement can be "%s"', async (expectedText, account) => {
  await renderSettings(account);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Buy', 'Paywall'],
  [/^Tags/, 'Tags'],
  [/^Places/, 'Places'],
])('%s opens the %s screen', async (buttonName, expectedRouteName) => {
  const { navigation } = await renderSettings();

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

test('Restore says when there is nothing to restore', async () => {
  await renderSettings();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/No purchase to restore/)).toBeOnTheScreen();
});

describe('signing out', () => {
  test('first sends a delete that is still held for Undo', async () => {
    const { device } = await renderSettings();
    await act(async () => {
      const { projectId } = createPlan(device);
      const holdNotice = { kind: 'deleted', message: 'Project deleted' };
      device.dispatch(writeEdits([draftDeletion('project', projectId)], { holdNotice }));
    });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
    expect(device.select(selectQueuedEditCount)).toBe(0);
  });

  async function requestSignOutWithUnsyncedEdits() {
    const { device } = await renderSettings();
    await act(async () => {
      device.services.connectivity.setOnline(false);
      createPlan(device, { tasks: ['Paint'] });
    });
    await pressButton('Sign out');
    await screen.findByText('2 changes have not synced');
    return device;
  }

  test('keeps unsynced edits when the warning is declined', async () => {
    const device = await requestSignOutWithUnsyncedEdits();

    await pressButton('Stay signed in');

    expect(device.select(selectQueuedEditCount)).toBe(2);
  });

  test('returns to sign-in when the warning is accepted', async () => {
    await requestSignOutWithUnsyncedEdits();

    await pressButton('Sign out anyway');

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function openFinalConfirmation() {
    await pressButton('Delete account');
    await pressButton('Continue');
  }

  test('removes it from the server after two confirmations', async () => {
    const { device } = await renderSettings();
    const accountId = device.select(selectAccountId);
    await openFinalConfirmation();

    await pressButton('Delete permanently');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(device.backend.api.createSession(TEST_EMAIL).user.id).not.toBe(accountId);
  });

  test('sends nothing when it is cancelled', async () => {
    const { device } = await renderSettings();
    await openFinalConfirmation();

    await pressButton('Keep my account');

    expect(device.services.server.requests.map(({ method }) => method)).not.toContain('DELETE');
  });

  test('needs a connection', async () => {
    const { device } = await renderSettings();
    await act(async () => device.services.connectivity.setOnline(false));

    await pressButton('Delete account');

    expect(await screen.findByText(/Connect to delete your account/)).toBeOnTheScreen();
  });

  test('stays signed in when the server does not answer', async () => {
    const { device } = await renderSettings();
    device.services.server.interceptRequest = () => Promise.reject(new Error('timeout'));
    await openFinalConfirmation();

    await pressButton('Delete permanently');

    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
    expect(device.select(selectAccountId)).not.toBeNull();
  });
});
