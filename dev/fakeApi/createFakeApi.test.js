import { createHash } from 'node:crypto';
import { jwtDecode } from 'jwt-decode';
import { createFakeApi } from './createFakeApi';

const EMAIL = 'ada@example.com';
const CODE_VERIFIER = 'v'.repeat(43);
const REDIRECT_URI = 'app.thenly://auth';

function authorize(api) {
  const query = new URLSearchParams({
    redirect_uri: REDIRECT_URI,
    state: 'some-state',
    code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const authorizationUrl = `https://api.example.com/auth/authorize?${query}`;
  return new URL(api.authorize({ email: EMAIL, authorizationUrl })).searchParams;
}

function exchangeCode(api, code, codeVerifier = CODE_VERIFIER) {
  const body = { code, codeVerifier, redirectUri: REDIRECT_URI };
  return api.handleRequest({ method: 'POST', path: '/auth/session', body });
}

test('an authorization code yields an access token for the account', () => {
  const api = createFakeApi();
  const userId = api.createAccount({ email: EMAIL });

  const { body } = exchangeCode(api, authorize(api).get('code'));

  expect(jwtDecode(body.tokens.accessToken).sub).toBe(userId);
});

test('the redirect carries the state', () => {
  expect(authorize(createFakeApi()).get('state')).toBe('some-state');
});

test('a wrong code verifier is refused', () => {
  const api = createFakeApi();

  const response = exchangeCode(api, authorize(api).get('code'), 'w'.repeat(43));

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_grant' } });
});

test('endSessions closes the sockets of the account', async () => {
  const api = createFakeApi();
  const { accessToken } = api.createSession(EMAIL).tokens;
  const closed = new Promise((resolve) => {
    api.openSocket({ accessToken, onMessage: () => {}, onClose: () => resolve(true) });
  });

  api.endSessions(EMAIL);

  await expect(closed).resolves.toBe(true);
});
