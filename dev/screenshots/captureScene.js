import path from 'node:path';

import { listAccessibilityProblems } from './accessibilityCheck';
import { SCENE_NOW } from './sceneTime';

const SETTLE_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 250;

/** Resolves when the phone has pulled its account for the first time. */
function waitForFirstSync(page) {
  return page.waitForFunction(
    () => globalThis.preview.store.getState().replica.syncState.lastSyncedAt,
  );
}

/** The part of a file name that identifies a screen size and a text scale. */
export function formatDisplayLabel({ width, height }, textScale = 1) {
  return textScale === 1 ? `${width}x${height}` : `${width}x${height}-text${textScale}`;
}

/**
 * Prepares `scene` once on a new phone and account, and photographs it at each text scale and in
 * each colour scheme. Returns the screenshots and the scene's accessibility problems. A failed
 * scene leaves a picture of where it stopped.
 */
export async function captureScene(driver, { scene, size, schemes, textScales, outputDirectory }) {
  const now = scene.now ?? SCENE_NOW;
  const account = await driver.createAccount({ hasSampleData: true, now, ...scene.account });
  const phone = await driver.openPhone({
    account: scene.isSignedOut ? undefined : account,
    now,
    size,
    colorScheme: schemes[0],
  });
  const getFilePath = (suffix, textScale) =>
    path.join(
      outputDirectory,
      `${scene.name}.${formatDisplayLabel(size, textScale)}.${suffix}.png`,
    );

  try {
    if (!scene.isSignedOut) await waitForFirstSync(phone.page);
    const { page = phone.page } =
      (await scene.prepare?.({ ...phone, account, getEntityId: account.getEntityId })) ?? {};

    const screenshots = [];
    const problems = new Set();
    for (const textScale of textScales) {
      // A hosted page has no `preview`, and keeps its text size.
      await page.evaluate((value) => globalThis.preview?.setTextScale(value), textScale);
      for (const [index, scheme] of schemes.entries()) {
        await page.emulateMedia({ colorScheme: scheme });
        await page.waitForTimeout(index === 0 ? SETTLE_DURATION_MS : THEME_CHANGE_DURATION_MS);
        const filePath = getFilePath(scheme, textScale);
        await page.screenshot({ path: filePath });
        screenshots.push({ filePath, textScale, caption: scene.name });
      }
      for (const problem of await listAccessibilityProblems(page)) problems.add(problem);
    }
    return { screenshots, problems };
  } catch (error) {
    await phone.page.screenshot({ path: getFilePath('failed') });
    throw error;
  } finally {
    await phone.close();
  }
}
