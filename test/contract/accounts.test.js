import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { jwtDecode } from 'jwt-decode';
import { matchesSchema } from '../../dev/fakeApi/openApi';
import { BACKENDS, setUpBackend } from './backends';
import { createClient, signUp } from './client';
import { createProject } from './edits';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };
const TRIAL_EXPIRED = { status: 403, body: { code: 'trial_expired' } };

const getTimeDaysAgo = (dayCount) => Date.now() - dayCount * DAY_MS;
const createProjectDaysAgo = (dayCount) => ({
  ...createProject(),
  timestamp: getTimeDaysAgo(dayCount),
});

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const backend = setUpBackend(startBackend);
  const post = (path, body) => backend.sendRequest({ method: 'POST', path, body });
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  const signOut = ({ refreshToken }) => post('/auth/sign-out', { refreshToken });
  const signUpDaysAgo = (dayCount, account) =>
    signUp(backend, { trialStartedAt: new Date(getTimeDaysAgo(dayCount)), ...account });
  let client;

  beforeEach(async () => {
    client = await signUp(backend);
  });

  describe('sessions', () => {
    test('a session matches its schema, and its token names the user', () => {
      expect(matchesSchema('Session', client)).toBe(true);
      expect(jwtDecode(client.tokens.accessToken).sub).toBe(client.user.id);
    });

    test('a second sign-in does not restart the trial', async () => {
      await backend.setClockOffset(DAY_MS);
      const { user } = await backend.createSession(client.user.email);
      expect(user.trialStartedAt).toBe(client.user.trialStartedAt);
    });

    test('an unknown authorization code is an invalid grant', async () => {
      const request = { code: 'x', codeVerifier: 'v'.repeat(43), redirectUri: 'app.thenly:/auth' };
      const response = await post('/auth/session', request);
      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_grant' } });
    });

    test('a request without a token is a 401, even if it is malformed', async () => {
      expect(await post('/sync', {})).toMatchObject(UNAUTHORIZED);
    });

    test('an access token expires, and a refresh replaces it', async () => {
      await backend.setClockOffset(16 * MINUTE_MS);
      expect(await client.push(createProject())).toMatchObject(UNAUTHORIZED);

      const { body: tokens } = await refresh(client.tokens);
      await createClient(backend, { tokens }).apply(createProject());
    });

    test('a refresh can be retried after a lost response', async () => {
      await refresh(client.tokens);
      const retry = await refresh(client.tokens);
      expect(await refresh(retry.body)).toMatchObject({ status: 200 });
    });

    test('reusing a refresh token after its successor ends the session', async () => {
      const second = await refresh(client.tokens);
      const third = await refresh(second.body);
      expect(await refresh(client.tokens)).toMatchObject(UNAUTHORIZED);
      expect(await refresh(third.body)).toMatchObject(UNAUTHORIZED);
    });

    test('sign-out ends that session only', async () => {
      const otherClient = createClient(backend, await backend.createSession(client.user.email));
      expect(await signOut(client.tokens)).toMatchObject({ status: 204 });
      expect(await client.push(createProject())).toMatchObject(UNAUTHORIZED);
      await otherClient.apply(createProject());
    });

    test('deleting the account ends its sessions', async () => {
      await client.apply(createProject());
      expect(await client.send('DELETE', '/account')).toMatchObject({ status: 204 });
      expect(await refresh(client.tokens)).toMatchObject(UNAUTHORIZED);
    });
  });

  describe('trial', () => {
    test('after the trial, a push is refused and a pull works', async () => {
      const expiredClient = await signUpDaysAgo(15);
      expect(await expiredClient.push(createProjectDaysAgo(0))).toMatchObject(TRIAL_EXPIRED);
      expect((await expiredClient.pull()).projects).toEqual([]);
    });

    test('an edit made on day 13 is accepted on day 15', async () => {
      const expiredClient = await signUpDaysAgo(15);
      expect(await expiredClient.push(createProjectDaysAgo(2))).toMatchObject({ status: 200 });
    });

    test('an edit made on day 13 is refused on day 22', async () => {
      const expiredClient = await signUpDaysAgo(22);
      expect(await expiredClient.push(createProjectDaysAgo(9))).toMatchObject(TRIAL_EXPIRED);
    });
  });

  describe('purchases', () => {
    const verifyReceipt = (buyer, receipt) =>
      buyer.send('POST', '/purchases/verify', { body: { store: 'apple', receipt } });

    test('a purchase lets an expired account push', async () => {
      const expiredClient = await signUpDaysAgo(30);
      const response = await verifyReceipt(expiredClient, `stand-in:${randomUUID()}`);
      expect(response).toMatchObject({ status: 200, body: { purchased: true } });
      await expiredClient.apply(createProjectDaysAgo(0));
    });

    test('a purchase raises the version', async () => {
      const { cursor } = await client.pull();
      await verifyReceipt(client, `stand-in:${randomUUID()}`);
      expect((await client.pull(cursor)).cursor).toBeGreaterThan(cursor);
    });

    test('a purchase belongs to one account', async () => {
      const receipt = `stand-in:${randomUUID()}`;
      await verifyReceipt(client, receipt);
      const response = await verifyReceipt(await signUp(backend), receipt);
      expect(response).toMatchObject({ status: 409, body: { code: 'purchase_in_use' } });
    });

    test('an invalid receipt is refused', async () => {
      const response = await verifyReceipt(client, 'not-a-receipt');
      expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
    });
  });

  describe('change signal', () => {
    test('the socket sends the version when it opens', async () => {
      const version = await client.apply(createProject());
      const socket = backend.openSocket(client.tokens.accessToken);
      expect(await once(socket, 'signal')).toEqual([{ version }]);
    });

    test('the socket sends the version after a push', async () => {
      const socket = backend.openSocket(client.tokens.accessToken);
      await once(socket, 'signal');
      const nextSignal = once(socket, 'signal');
      const version = await client.apply(createProject());
      expect(await nextSignal).toEqual([{ version }]);
    });

    test('sign-out closes the socket', async () => {
      const socket = backend.openSocket(client.tokens.accessToken);
      await once(socket, 'signal');
      const closed = once(socket, 'close');
      await signOut(client.tokens);
      await expect(closed).resolves.toEqual([]);
    });

    test('an invalid token closes the socket without a signal', async () => {
      const onSignal = jest.fn();
      await once(backend.openSocket('not-a-token').on('signal', onSignal), 'close');
      expect(onSignal).not.toHaveBeenCalled();
    });
  });
});
