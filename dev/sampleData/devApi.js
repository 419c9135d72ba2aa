import { create as createHttpClient } from 'axios';

import { createSampleEdits } from './createSampleEdits';

const MAX_EDITS_PER_PUSH = 500;

/** Returns a client for the accounts of the development server at `apiUrl`. */
export function createDevApi(apiUrl) {
  const client = createHttpClient({ baseURL: apiUrl, proxy: false });

  async function sendRequest(method, url, { data, session } = {}) {
    const headers = session && { Authorization: `Bearer ${session.tokens.accessToken}` };
    try {
      return (await client.request({ method, url, data, headers })).data;
    } catch (error) {
      const { status, data: body } = error.response ?? {};
      const reason = status ? `${status} ${JSON.stringify(body)}` : error.code;
      throw new Error(`${method} ${apiUrl}${url} failed: ${reason}`);
    }
  }

  function isHealthy() {
    return client.get('/health').then(
      () => true,
      () => false,
    );
  }

  /** Creates a verified account, or updates the one that has `account.email`. */
  function saveAccount(account) {
    return sendRequest('POST', '/dev/accounts', { data: account });
  }

  function createSession(email) {
    return sendRequest('POST', '/dev/sessions', { data: { email } });
  }

  function pullChanges(session) {
    return sendRequest('GET', '/sync?since=0', { session });
  }

  async function pushEdits(session, edits) {
    for (let index = 0; index < edits.length; index += MAX_EDITS_PER_PUSH) {
      const data = { edits: edits.slice(index, index + MAX_EDITS_PER_PUSH) };
      await sendRequest('POST', '/sync', { data, session });
    }
  }

  /** Pushes the sample projects, unless the account has or had a project. */
  async function seedSampleData(session, now) {
    const { projects, tombstones } = await pullChanges(session);
    if (projects.length > 0 || tombstones.length > 0) return;
    await pushEdits(session, createSampleEdits(now));
  }

  return { isHealthy, saveAccount, createSession, pullChanges, pushEdits, seedSampleData };
}
