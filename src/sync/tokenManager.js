import { jwtDecode } from 'jwt-decode';

import { SessionEndedError } from './errors';

const EXPIRY_MARGIN = 30_000;

/** Holds one account's tokens. Concurrent callers share one refresh. */
export function createTokenManager({ accountId, tokenStorage, sendRequest, getServerTime }) {
  let tokens = null;
  let pendingRefresh = null;

  async function loadTokens() {
    if (tokens === null) {
      const storedTokens = await tokenStorage.load();
      if (storedTokens === null || jwtDecode(storedTokens.accessToken).sub !== accountId) {
        throw new SessionEndedError();
      }
      tokens ??= storedTokens;
    }
    return tokens;
  }

  async function rotateTokens() {
    try {
      const rotatedTokens = await sendRequest({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      });
      // Using the new refresh token invalidates the stored one, so it is stored first.
      await tokenStorage.save(rotatedTokens);
      tokens = rotatedTokens;
    } catch (error) {
      throw error.status === 401 ? new SessionEndedError() : error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Returns the token that succeeds `staleAccessToken`, refreshing unless another caller has. */
  async function replaceAccessToken(staleAccessToken) {
    if (tokens.accessToken === staleAccessToken) await (pendingRefresh ??= rotateTokens());
    return tokens.accessToken;
  }

  async function getAccessToken() {
    const { accessToken } = await loadTokens();
    const isExpiring = jwtDecode(accessToken).exp * 1000 - getServerTime() < EXPIRY_MARGIN;
    return isExpiring ? replaceAccessToken(accessToken) : accessToken;
  }

  return { getAccessToken, replaceAccessToken };
}
