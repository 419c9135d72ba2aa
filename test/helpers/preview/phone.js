import { createTouchGestures } from './touch';

export const TIME_ZONE = 'Europe/Berlin';

const ACTION_TIMEOUT_MS = 15_000;
const LAUNCH_TIMEOUT_MS = 120_000;
const UNTHROTTLED = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

/** Returns the insets of an iPhone of this size: tall ones have a sensor housing and a home bar. */
function getSafeAreaInsets({ width, height }) {
  if (Math.max(width, height) < 800) return { top: 20, right: 0, bottom: 0, left: 0 };
  if (width > height) return { top: 0, right: 47, bottom: 21, left: 47 };
  return { top: 47, right: 0, bottom: 34, left: 0 };
}

async function forwardRequest(route) {
  await route.fulfill({ response: await route.fetch() });
}

/**
 * Opens the preview in a browser context of its own, which stands for one phone. `close()` throws
 * if any page of the context had an uncaught error.
 */
export async function openPhone(
  browser,
  { previewUrl, apiUrl, session, now, size = { width: 390, height: 844 }, colorScheme = 'light' },
) {
  const context = await browser.newContext({
    viewport: size,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    colorScheme,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    // Chromium treats a page that was loaded through `forwardRequest` as a public site.
    permissions: ['local-network-access'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);

  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  context.on('console', (message) => {
    if (message.type() !== 'error' || NETWORK_ERROR_PATTERN.test(message.text())) return;
    console.warn(`console.error in the preview: ${message.text()}`);
  });

  const isPreviewUrl = (url) => url.host === new URL(previewUrl).host;
  // Metro's sockets would reload the page whenever a source file changes.
  await context.routeWebSocket(isPreviewUrl, () => {});
  await context.addInitScript(
    (options) => {
      globalThis.previewOptions = options;
    },
    { apiUrl, session, now },
  );

  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(size) });
  const gestures = createTouchGestures(cdpSession);

  function assertNoPageErrors() {
    if (pageErrors.length === 0) return;
    const stacks = pageErrors.splice(0).map((error) => error.stack || error.message);
    throw new Error(`Uncaught error in the preview:\n${stacks.join('\n')}`);
  }

  /** Loads the preview again. Its database and tokens stay, as they do when an app restarts. */
  async function restartApp() {
    await page.goto(previewUrl);
    assertNoPageErrors();
    await page.waitForFunction(() => globalThis.preview?.navigation.isReady());
  }

  async function setOffline(isOffline) {
    // An installed app starts without a network, so the preview's own files stay reachable.
    if (isOffline) await context.route(isPreviewUrl, forwardRequest);
    else await context.unroute(isPreviewUrl);
    await context.setOffline(isOffline);
    // On a reload, every CDP session restores its own value of `navigator.onLine`.
    await cdpSession.send('Network.overrideNetworkState', { ...UNTHROTTLED, offline: isOffline });
  }

  function navigate(screenName, params) {
    return page.evaluate(
      (route) => globalThis.preview.navigation.navigate(route.screenName, route.params),
      { screenName, params },
    );
  }

  /** Returns the visible element whose text is `text`; screens under the top one are hidden. */
  function getByText(text) {
    return page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** Returns the visible button whose accessibility label is or matches `name`. */
  function getButton(name) {
    return page.getByRole('button', { name, exact: true }).last();
  }

  /** Taps "Sign in", and returns the popup with the server's hosted page. */
  async function openSignInPage() {
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      gestures.tap(getButton('Sign in')),
    ]);
    await popup.setViewportSize(size);
    await popup.waitForURL(`${apiUrl}/**`);
    return popup;
  }

  async function close() {
    await context.close();
    assertNoPageErrors();
  }

  try {
    await restartApp();
  } catch (error) {
    await close();
    throw error;
  }
  return {
    page,
    ...gestures,
    getByText,
    getButton,
    navigate,
    openSignInPage,
    restartApp,
    setOffline,
    close,
  };
}
