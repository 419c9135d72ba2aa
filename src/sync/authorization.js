import { createHttpClient } from './httpClient';

/**
 * Starts the authorization code flow with PKCE.
 * @returns The hosted page's `url`, and the `attempt` that `exchangeCode` needs afterwards.
 */
export async function createAuthorizationRequest({ server, crypto, authBrowser }) {
  // Two version 4 UUIDs are 72 unreserved characters with 244 random bits.
  const codeVerifier = crypto.createId() + crypto.createId();
  const state = crypto.createId();
  const digest = await crypto.hashToBase64(codeVerifier);
  const query = new URLSearchParams({
    redirect_uri: authBrowser.redirectUri,
    state,
    code_challenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', ''),
    code_challenge_method: 'S256',
  });
  return { url: `${server.url}/auth/authorize?${query}`, attempt: { codeVerifier, state } };
}

/** Returns the code in `redirectUrl`, or null when that URL does not answer `attempt`. */
export function readAuthorizationCode(redirectUrl, attempt) {
  // The system passes on any link to the app, including those for which `new URL` throws.
  const searchParams = new URLSearchParams(/\?([^#]*)/.exec(redirectUrl)?.[1] ?? '');
  return searchParams.get('state') === attempt.state ? searchParams.get('code') : null;
}

/** @returns {Promise<import('./api').Session>} */
export function exchangeCode({ server, authBrowser }, code, { codeVerifier }) {
  return createHttpClient(server)({
    method: 'post',
    url: '/auth/session',
    data: { code, codeVerifier, redirectUri: authBrowser.redirectUri },
  });
}

export function revokeSession({ server }, { refreshToken }) {
  return createHttpClient(server)({
    method: 'post',
    url: '/auth/sign-out',
    data: { refreshToken },
  });
}
