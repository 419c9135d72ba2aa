import { buildAccount } from './accounts';
import { createAuthorizationCodeStore } from './authorizationCodes';
import { routeRequest } from './router';
import { signIn } from './routes';
import { createSessionStore } from './sessions';
import { createSocketRegistry } from './sockets';

/**
 * Creates an in-memory implementation of server/openapi.yaml, which test/contract holds to the
 * same tests as the Go server. `now` returns the server's time in milliseconds.
 */
export function createFakeApi({ now = Date.now } = {}) {
  const accounts = new Map();
  const sessions = createSessionStore(now);
  const authorizationCodes = createAuthorizationCodeStore();
  const sockets = createSocketRegistry(sessions.findSession);
  const state = { now, accounts, sessions, authorizationCodes };

  function createAccount(options) {
    if (accounts.has(options.email)) throw new Error(`${options.email} already has an account.`);
    const account = buildAccount(options, now());
    accounts.set(options.email, account);
    return account.id;
  }

  /** An unknown address signs up, as it can on the hosted page. */
  function findOrCreateAccount(email) {
    if (!accounts.has(email)) createAccount({ email });
    return accounts.get(email);
  }

  return {
    createAccount,
    openSocket: sockets.openSocket,

    handleRequest(request) {
      sockets.scheduleUpdate();
      return routeRequest(state, request);
    },

    authorize({ email, authorizationUrl }) {
      return authorizationCodes.issueCode(findOrCreateAccount(email), authorizationUrl);
    },

    createSession(email) {
      return signIn(state, findOrCreateAccount(email));
    },

    endSessions(email) {
      sessions.endSessions(accounts.get(email));
      sockets.scheduleUpdate();
    },
  };
}
