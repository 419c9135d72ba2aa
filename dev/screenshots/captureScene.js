import path from 'node:path';

import { SCENE_NOW } from './sceneTime';

const SETTLE_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 250;

/** Resolves when the phone has pulled its account for the first time. */
function waitForFirstSync(page) {
  return page.waitForFunction(
    () => globalThis.preview.store.getState().replica.syncState.lastSyncedAt,
  );
}

/**
 * Prepares `scene` once on a new phone and account, and photographs it in each colour scheme.
 * A failed scene leaves a picture of where it stopped.
 */
export async function captureScene(driver, { scene, size, schemes, outputDirectory }) {
  const now = scene.now ?? SCENE_NOW;
  const account = await driver.createAccount({ hasSampleData: true, now, ...scene.account });
  const phone = await driver.openPhone({
    account: scene.isSignedOut ? undefined : account,
    now,
    size,
    colorScheme: schemes[0],
  });
  const getFilePath = (suffix) =>
    path.join(outputDirectory, `${scene.name}.${size.width}x${size.height}.${suffix}.png`);

  try {
    if (!scene.isSignedOut) await waitForFirstSync(phone.page);
    const { page = phone.page } =
      (await scene.prepare?.({ ...phone, account, getEntityId: account.getEntityId })) ?? {};

    const screenshots = [];
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.waitForTimeout(screenshots.length ? THEME_CHANGE_DURATION_MS : SETTLE_DURATION_MS);
      const filePath = getFilePath(scheme);
      await page.screenshot({ path: filePath });
      screenshots.push({ filePath, scheme, caption: scene.name });
    }
    return screenshots;
  } catch (error) {
    await phone.page.screenshot({ path: getFilePath('failed') });
    throw error;
  } finally {
    await phone.close();
  }
}
