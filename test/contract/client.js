import { randomUUID } from 'node:crypto';
import { matchesSchema } from '../../dev/fakeApi/openApi';

/** Returns a client that sends `session`'s access token. */
export function createClient(backend, session) {
  const headers = { authorization: `Bearer ${session.tokens.accessToken}` };
  const send = (method, path, options) =>
    backend.sendRequest({ method, path, headers, ...options });
  const push = (...edits) => send('POST', '/sync', { body: { edits } });

  return {
    ...session,
    send,
    push,

    /** Pushes edits that must be accepted, and returns the new version. */
    async apply(...edits) {
      const response = await push(...edits);
      expect(response).toEqual({ status: 200, body: { version: expect.any(Number) } });
      return response.body.version;
    },

    /** Pushes edits that must be refused, and returns the rejections. */
    async getRejections(...edits) {
      const { status, body } = await push(...edits);
      expect(status).toBe(422);
      return body.rejections;
    },

    /** Returns a page, which must match openapi.yaml. */
    async pull(since = 0, query = {}) {
      const { body } = await send('GET', '/sync', { query: { since, ...query } });
      expect(body).toEqual({ asymmetricMatch: (page) => matchesSchema('ChangePage', page) });
      return body;
    },
  };
}

/** Creates an account and returns a client that is signed in to it. */
export async function signUp(backend, account) {
  const email = `${randomUUID()}@thenly.example`;
  await backend.createAccount({ email, ...account });
  return createClient(backend, await backend.createSession(email));
}
