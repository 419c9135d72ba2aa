import { SessionEndedError } from './errors';
import { createHttpClient } from './httpClient';
import { createTokenManager } from './tokenManager';

/** @import { ChangePage, Edit, PurchaseRequest, PushResult, User } from './api' */

/**
 * The routes that need a session, bound to one account.
 * @param {object} options
 * @param {AbortSignal} options.signal Aborts every request when the account is closed.
 * @param {() => void} options.onSessionEnded Called before a `SessionEndedError` is thrown.
 */
export function createAccountApi({ accountId, services, signal, getServerTime, onSessionEnded }) {
  const sendRequest = createHttpClient(services.server, signal);
  const { getAccessToken, replaceAccessToken } = createTokenManager({
    accountId,
    tokenStorage: services.tokenStorage,
    sendRequest,
    getServerTime,
  });

  function sendWithToken(request, accessToken) {
    return sendRequest({ ...request, headers: { Authorization: `Bearer ${accessToken}` } });
  }

  async function sendWithOneRefresh(request) {
    const accessToken = await getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendWithToken(request, await replaceAccessToken(accessToken));
    }
  }

  async function sendAuthorized(request) {
    try {
      return await sendWithOneRefresh(request);
    } catch (error) {
      if (error.status !== 401 && !(error instanceof SessionEndedError)) throw error;
      if (!signal.aborted) onSessionEnded();
      throw new SessionEndedError();
    }
  }

  return {
    getAccessToken,
    /** @returns {Promise<ChangePage>} */
    pullChanges: (since) => sendAuthorized({ method: 'get', url: '/sync', params: { since } }),
    /** @type {(edits: Edit[]) => Promise<PushResult>} */
    pushEdits: (edits) => sendAuthorized({ method: 'post', url: '/sync', data: { edits } }),
    /** @type {(purchase: PurchaseRequest) => Promise<User>} */
    verifyPurchase: (purchase) =>
      sendAuthorized({ method: 'post', url: '/purchases/verify', data: purchase }),
    deleteAccount: () => sendAuthorized({ method: 'delete', url: '/account' }),
  };
}
