import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';

import { createDevice, TEST_EMAIL } from '../../test/helpers/device';
import {
  delayNextResponse,
  interceptRoute,
  listRequests,
  listServerTitles,
  loseResponse,
  PULL,
  REFRESH,
  restartDevice,
  setOnline,
  startSyncedDevice,
} from '../../test/helpers/sync';
import { signIn, signOut } from './actions/sessionActions';
import { updateTask } from './actions/taskActions';
import { selectSyncStatus } from './selectors/accountSelectors';
import { selectSessionStatus, selectSignInProblem } from './slices/sessionSlice';

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

function expireAccessToken(device) {
  device.backend.clock.advance(millisecondsInHour);
}

test('an access token that has expired is refreshed before it is sent', async () => {
  const device = await createDevice();
  device.services.server.requests.length = 0;
  expireAccessToken(device);

  await device.sync();

  expect(device.services.server.requests.map(({ path }) => path)).toEqual([
    '/auth/refresh',
    '/sync',
  ]);
});

test('concurrent 401s cause one refresh', async () => {
  const device = await createDevice();
  const { accessToken } = await device.services.tokenStorage.load();
  interceptRoute(device, PULL, ({ headers }, respond) =>
    headers.authorization.endsWith(accessToken) ? UNAUTHORIZED : respond(),
  );
  const api = device.dispatch((_dispatch, _getState, { connection }) => connection.getApi());

  await Promise.all([api.pullChanges(0), api.pullChanges(0), api.pullChanges(0)]);

  expect(listRequests(device, REFRESH)).toHaveLength(1);
});

test('a 401 after the refresh returns to sign-in without another refresh', async () => {
  const device = await createDevice();
  interceptRoute(device, PULL, () => UNAUTHORIZED);

  await device.sync();

  expect(listRequests(device, REFRESH)).toHaveLength(1);
  expect(device.select(selectSignInProblem)).toBe('sessionEnded');
});

test.each([
  ['whose response is lost', loseResponse],
  ['that fails with a 503', () => ({ status: 503 })],
])('a refresh %s is repeated, and the session goes on', async (_description, intercept) => {
  const device = await createDevice();
  expireAccessToken(device);
  const stopFailing = interceptRoute(device, REFRESH, intercept);
  await device.sync();
  stopFailing();

  await device.sync();

  expect(device.select(selectSessionStatus)).toBe('signedIn');
  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('the session survives a keychain that refuses writes for two refreshes', async () => {
  const device = await createDevice();
  const save = jest.spyOn(device.services.tokenStorage, 'save');
  for (const errorMessage of ['First failure', 'Second failure']) {
    save.mockRejectedValueOnce(new Error(errorMessage));
    expireAccessToken(device);
    await device.sync();
  }

  await restartDevice(device);

  expect(device.select(selectSessionStatus)).toBe('signedIn');
});

test('a keychain that is locked does not end the session', async () => {
  const device = await createDevice();
  jest.spyOn(device.services.tokenStorage, 'load').mockRejectedValue(new Error('Locked'));

  await restartDevice(device);

  expect(device.select(selectSessionStatus)).toBe('signedIn');
});

test('a 401 that ends in sign-in keeps the queue, which is sent after it', async () => {
  const { device, projectId, taskIds } = await startSyncedDevice({ tasks: ['A'] });
  await setOnline(device, false);
  device.dispatch(updateTask(taskIds.A, { title: 'Renamed' }));
  device.backend.api.endSessions(TEST_EMAIL);
  await setOnline(device, true);
  await restartDevice(device);
  expect(device.select(selectSessionStatus)).toBe('signedOut');

  await device.dispatch(signIn());
  await flushMicrotasks();

  expect(await listServerTitles(device, projectId)).toEqual(['Renamed']);
});

test('an ended session leaves none of the pulled records on the phone', async () => {
  const { device } = await startSyncedDevice({ tasks: ['A'] });

  device.backend.api.endSessions(TEST_EMAIL);
  await device.sync();

  expect(device.services.database.selectRows('SELECT * FROM records', [])).toEqual([]);
});

test('a refresh that is answered after sign-out stores no tokens', async () => {
  const device = await createDevice();
  expireAccessToken(device);
  const deliverResponse = delayNextResponse(device, REFRESH);
  device.sync();
  await flushMicrotasks();

  await device.dispatch(signOut());
  await deliverResponse();

  expect(await device.services.tokenStorage.load()).toBeNull();
});
