import { createHash } from 'node:crypto';

import { createAuthorizationRequest, readAuthorizationCode } from '../sync/authorization';
import { createCrypto } from './crypto';

// As both native modules: lower-case ids, and hexadecimal or padded base64 digests.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const nodeCrypto = require('node:crypto');
  return {
    randomUUID: () => nodeCrypto.randomUUID(),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm.replace('-', '')).update(text).digest(encoding),
  };
});
jest.mock('expo-crypto/build/aes', () => ({}));

// The presets install Expo's `URLSearchParams`, which the phone has too.
async function createRequest() {
  const { url, attempt } = await createAuthorizationRequest({
    server: { url: 'https://api.thenly.example' },
    authBrowser: { redirectUri: 'app.thenly:/auth' },
    crypto: createCrypto(),
  });
  return { parameters: Object.fromEntries(new URL(url).searchParams), attempt };
}

test('the code verifier has the form that PKCE requires', async () => {
  const { attempt } = await createRequest();

  expect(attempt.codeVerifier).toMatch(/^[\w.~-]{43,128}$/);
});

test("the request carries the verifier's unpadded base64url digest", async () => {
  const { parameters, attempt } = await createRequest();

  expect(parameters).toEqual({
    redirect_uri: 'app.thenly:/auth',
    state: attempt.state,
    code_challenge: createHash('sha256').update(attempt.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

test('the code is read from a redirect without a host', async () => {
  const { attempt } = await createRequest();

  const redirectUrl = `app.thenly:/auth?code=a%2Bb&state=${attempt.state}#`;

  expect(readAuthorizationCode(redirectUrl, attempt)).toBe('a+b');
});
