import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { ApiError } from './apiError';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

function encodeToken(claims) {
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** Keeps sessions and their tokens. */
export function createSessionStore(now) {
  const sessions = new Set();
  const accessGrants = new Map();
  const refreshGrants = new Map();

  function issueTokens(session, generation) {
    const exp = Math.floor(now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
    const accessToken = encodeToken({ sub: session.account.id, exp, jti: randomUUID() });
    const refreshToken = encodeToken({ sub: session.account.id, jti: randomUUID() });
    accessGrants.set(accessToken, { session, expiresAtMs: exp * 1000 });
    refreshGrants.set(refreshToken, { session, generation });
    return { accessToken, refreshToken };
  }

  return {
    startSession(account) {
      const session = { account, lastUsedGeneration: 0 };
      sessions.add(session);
      return issueTokens(session, 0);
    },

    /** A token can be retried until its successor is used. After that, it ends the session. */
    rotateTokens(refreshToken) {
      const { session, generation } = refreshGrants.get(refreshToken) ?? {};
      if (generation < session?.lastUsedGeneration) sessions.delete(session);
      if (!sessions.has(session)) throw new ApiError('unauthorized', 'The session has ended.');
      session.lastUsedGeneration = generation;
      return issueTokens(session, generation + 1);
    },

    /** Returns the session of a valid, unexpired access token, or undefined. */
    findSession(accessToken) {
      const { session, expiresAtMs } = accessGrants.get(accessToken) ?? {};
      return sessions.has(session) && now() < expiresAtMs ? session : undefined;
    },

    signOut(refreshToken) {
      sessions.delete(refreshGrants.get(refreshToken)?.session);
    },

    endSessions(account) {
      for (const session of sessions) {
        if (session.account === account) sessions.delete(session);
      }
    },
  };
}
