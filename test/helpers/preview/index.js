import { randomUUID } from 'node:crypto';

import { createSampleEdits } from '../../../dev/sampleData/createSampleEdits';
import { createDevApi } from '../../../dev/sampleData/devApi';
import { launchChromium } from '../chromium';
import { startGoServer } from '../goServer';
import { openPhone } from './phone';
import { startStaticPreview } from './staticPreview';

const PASSWORD = 'correct-horse-battery';

function wrapRunningServer(url) {
  return { url, stop() {} };
}

function startServerForPreview(previewUrl) {
  const env = { CORS_ORIGINS: previewUrl, REDIRECT_URIS: `${previewUrl}/auth.html` };
  return startGoServer({ env });
}

/**
 * Starts Chromium, the preview and the Go server. `PREVIEW_URL` and `API_URL` each name a running
 * one to use instead; `server.restart()` exists only without `API_URL`.
 */
export async function startPreviewDriver() {
  const { PREVIEW_URL, API_URL } = process.env;
  const preview = PREVIEW_URL ? wrapRunningServer(PREVIEW_URL) : await startStaticPreview();
  const server = API_URL ? wrapRunningServer(API_URL) : await startServerForPreview(preview.url);
  const browser = await launchChromium();
  const api = createDevApi(server.url);
  const openPhones = new Set();

  /**
   * Creates an account with a unique address. `trialStartedAt` is judged by the server's clock, and
   * the sample data's dates are relative to `now`. `edits` are pushed after the sample data.
   */
  async function createAccount({ hasSampleData, edits = [], now, trialStartedAt, purchased } = {}) {
    const login = { email: `sam.${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
    const allEdits = [...(hasSampleData ? createSampleEdits(now ?? Date.now()) : []), ...edits];
    // The trial is set last, because the server refuses the edits of an expired account.
    if (allEdits.length > 0) {
      await api.saveAccount(login);
      await api.pushEdits(await api.createSession(login.email), allEdits);
    }
    await api.saveAccount({ ...login, trialStartedAt, purchased });

    /** Returns the id of the project, task, tag or place that has this name or title. */
    function getEntityId(name) {
      const edit = allEdits.find(({ fields }) => (fields.name ?? fields.title) === name);
      if (!edit) throw new Error(`The account was created without an entity named "${name}".`);
      return edit.entityId;
    }
    return { ...login, getEntityId };
  }

  /** Opens a phone that is signed in to `account`, or signed out without one. */
  async function openAccountPhone({ account, ...options } = {}) {
    const session = account && (await api.createSession(account.email));
    const urls = { previewUrl: preview.url, apiUrl: server.url };
    const phone = await openPhone(browser, { ...options, ...urls, session });
    openPhones.add(phone);
    phone.page.once('close', () => openPhones.delete(phone));
    return phone;
  }

  /** Closes every open phone, and throws if one had an uncaught error. */
  async function closePhones() {
    await Promise.all([...openPhones].map((phone) => phone.close()));
  }

  async function stop() {
    await browser.close();
    await Promise.all([server.stop(), preview.stop()]);
  }

  return { api, browser, server, createAccount, openPhone: openAccountPhone, closePhones, stop };
}
