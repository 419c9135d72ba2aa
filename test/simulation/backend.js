import { randomUUID } from 'node:crypto';

/**
 * One new account on the Go server, with the true time, which the server's clock follows.
 * `onPush(edits, response)` sees each push that reaches the server.
 */
export async function createSimulationBackend(goServer, onPush) {
  const email = `${randomUUID()}@thenly.example`;
  let offsetMs = 0;
  let serverOffsetMs = null;

  async function fetchJson({ method = 'POST', url, params, authorization = '', body }) {
    const response = await fetch(`${goServer.url}${url}?${new URLSearchParams(params)}`, {
      method,
      headers: { 'content-type': 'application/json', authorization },
      body: JSON.stringify(body),
    });
    return { status: response.status, data: JSON.parse((await response.text()) || 'null') };
  }

  async function sendRequest(request) {
    if (serverOffsetMs !== offsetMs) await fetchJson({ url: '/dev/clock', body: { offsetMs } });
    serverOffsetMs = offsetMs;
    const response = await fetchJson(request);
    if (response.status >= 500 || response.status === 400) {
      throw new Error(`${request.url} answered ${response.status} ${response.data.message}`);
    }
    if (request.body?.edits) {
      backend.version = response.data.version ?? backend.version;
      onPush(request.body.edits, response);
    }
    return response;
  }

  const backend = {
    /** The account's version after the latest accepted push. */
    version: 0,
    /** Pushes that timed out on their device, and can still reach the server. */
    delayedRequests: [],
    sendRequest,
    now: () => Date.now() + offsetMs,
    advanceTime(duration) {
      offsetMs += duration;
    },
    createSession: async () => (await sendRequest({ url: '/dev/sessions', body: { email } })).data,
    async restart() {
      await goServer.restart();
      serverOffsetMs = null;
    },
  };

  await sendRequest({ url: '/dev/accounts', body: { email, password: 'test-password' } });
  return backend;
}
