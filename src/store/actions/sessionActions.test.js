import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createDevice, startDevice, TEST_EMAIL } from '../../../test/helpers/device';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import {
  delayNextResponse,
  listRequests,
  listServerTitles,
  PULL,
  PUSH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../../test/helpers/sync';
import { selectSessionStatus, selectSignInProblem } from '../slices/sessionSlice';
import { completeSignIn, signIn, signOut, startSession } from './sessionActions';
import { updateTask } from './taskActions';

const CODE_EXCHANGE = 'POST /auth/session';

async function signInAs(device, email) {
  await device.dispatch(startSession(device.backend.api.createSession(email)));
  await flushMicrotasks();
}

function countAccountRows({ services: { database } }) {
  return ['records', 'edit_queue', 'sync_states'].flatMap((table) =>
    database.selectRows(`SELECT account_id FROM ${table}`, []),
  ).length;
}

describe('the redirect', () => {
  /** The user signs in on the hosted page, and the browser reports `dismiss`. */
  async function signInWithDismissal() {
    const device = await startDevice({ isSignedIn: false });
    const { authBrowser } = device.services;
    const { open } = authBrowser;
    let redirectUrl;
    authBrowser.open = async (url) => {
      redirectUrl = await open(url);
      return null;
    };
    await device.dispatch(signIn());
    return { device, redirectUrl };
  }

  async function openLink(device, url) {
    device.services.links.openUrl(url);
    await flushMicrotasks();
  }

  test('that never comes returns to sign-in without a problem', async () => {
    const { device } = await signInWithDismissal();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
    expect(device.select(selectSignInProblem)).toBeNull();
  });

  test('signs in as a link after `dismiss`', async () => {
    const { device, redirectUrl } = await signInWithDismissal();

    await openLink(device, redirectUrl);

    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test('signs in as the launch URL of a new process', async () => {
    const { device, redirectUrl } = await signInWithDismissal();
    device.terminate();
    await openLink(device, redirectUrl);

    await restartDevice(device);

    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test("is used once when it is both a link and the browser's result", async () => {
    const device = await startDevice({ isSignedIn: false });
    const { authBrowser, links } = device.services;
    const { open } = authBrowser;
    authBrowser.open = async (url) => {
      const redirectUrl = await open(url);
      links.openUrl(redirectUrl);
      return redirectUrl;
    };

    await device.dispatch(signIn());
    await flushMicrotasks();

    expect(listRequests(device, CODE_EXCHANGE)).toHaveLength(1);
    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test('with a wrong `state` is ignored, and the right one still works', async () => {
    const { device, redirectUrl } = await signInWithDismissal();

    await openLink(device, redirectUrl.replace('state=', 'state=wrong'));
    expect(listRequests(device, CODE_EXCHANGE)).toEqual([]);

    await openLink(device, redirectUrl);
    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test('with a wrong code shows that sign-in was refused', async () => {
    const { device, redirectUrl } = await signInWithDismissal();

    await openLink(device, redirectUrl.replace('code=', 'code=wrong'));

    expect(device.select(selectSignInProblem)).toBe('refused');
  });

  test('that is not a valid URL is ignored', async () => {
    const { device } = await signInWithDismissal();

    await device.dispatch(completeSignIn('app.thenly.dev://not a host'));

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });
});

describe('a second account on the same phone', () => {
  async function switchAccountWithQueuedEdit() {
    const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
    await setOnline(device, false);
    device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
    device.backend.api.endSessions(TEST_EMAIL);
    await setOnline(device, true);
    device.services.server.requests.length = 0;
    await signInAs(device, 'second@thenly.example');
    return { device, projectId };
  }

  test("sees none of the first account's data", async () => {
    const { device } = await switchAccountWithQueuedEdit();

    await restartDevice(device);

    expect(listActionableTitles(device)).toEqual([]);
  });

  test("sends none of the first account's edits", async () => {
    const { device } = await switchAccountWithQueuedEdit();

    expect(listRequests(device, PUSH)).toEqual([]);
  });

  test("leaves the first account's queue when it signs out", async () => {
    const { device, projectId } = await switchAccountWithQueuedEdit();
    await device.dispatch(signOut());

    await signInAs(device, TEST_EMAIL);

    expect(await listServerTitles(device, projectId)).toEqual(['Renamed']);
  });

  test('lends its tokens to no other account', async () => {
    const device = await createDevice();
    const { tokens } = device.backend.api.createSession('second@thenly.example');
    await device.services.tokenStorage.save(tokens);
    device.services.server.requests.length = 0;

    await restartDevice(device);

    expect(device.services.server.requests).toEqual([]);
    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });
});

describe('signing out', () => {
  async function signOutDuring(route) {
    const device = await startDevice();
    const deliverResponse = delayNextResponse(device, route);
    createPlan(device, { tasks: ['A'] });
    await flushMicrotasks();
    await device.dispatch(signOut());
    return { device, deliverResponse };
  }

  test.each([PUSH, PULL])('during %s leaves nothing on the phone', async (route) => {
    const { device, deliverResponse } = await signOutDuring(route);

    await deliverResponse();

    expect(countAccountRows(device)).toBe(0);
    expect(device.services.crashReporter.errors).toEqual([]);
  });

  test('during a pull keeps that page from the next account', async () => {
    const { device, deliverResponse } = await signOutDuring(PULL);
    await signInAs(device, 'second@thenly.example');

    await deliverResponse();

    expect(listActionableTitles(device)).toEqual([]);
  });

  test('ends the session on the server', async () => {
    const device = await createDevice();
    const body = await device.services.tokenStorage.load();

    await device.dispatch(signOut());

    const request = { method: 'POST', path: '/auth/refresh', body };
    expect(device.backend.api.handleRequest(request).status).toBe(401);
  });

  test('offline removes the data and the tokens', async () => {
    const { device } = await startSyncedDevice();
    await setOnline(device, false);

    await device.dispatch(signOut());

    expect(countAccountRows(device)).toBe(0);
    expect(await device.services.tokenStorage.load()).toBeNull();
  });
});

test('a new installation clears the tokens that the keychain has kept', async () => {
  const { services } = await createDevice();

  await startDevice({ isSignedIn: false, services: { tokenStorage: services.tokenStorage } });

  expect(await services.tokenStorage.load()).toBeNull();
});
