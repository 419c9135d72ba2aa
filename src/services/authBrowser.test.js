import NativeWebBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { Linking } from 'react-native';

import { mockAppState } from '../../test/helpers/appState';
import { createAuthBrowser } from './authBrowser';

// The library's JavaScript runs unchanged. On Android it races a link against the app's return.
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: async () => ({ type: 'opened' }),
}));

const REDIRECT_URI = 'app.thenly:/auth';

/** Opens the page, which redirects to `redirectUrl`, or is closed by the user when that is null. */
async function openUntil(redirectUrl) {
  const setAppState = mockAppState('background');
  let onLink;
  Linking.addEventListener.mockImplementation((_type, listener) => {
    onLink = listener;
    return { remove() {} };
  });
  NativeWebBrowser.openAuthSessionAsync.mockResolvedValue(
    redirectUrl ? { type: 'success', url: redirectUrl } : { type: 'cancel' },
  );

  const result = createAuthBrowser(REDIRECT_URI).open('https://api.thenly.example/auth/authorize');
  await new Promise(setImmediate);
  if (redirectUrl) onLink?.({ url: redirectUrl });
  setAppState('active');
  await new Promise(setImmediate);
  return result;
}

test('resolves to the redirect URL', async () => {
  expect(await openUntil(`${REDIRECT_URI}?code=1`)).toBe(`${REDIRECT_URI}?code=1`);
});

test('resolves to null when the user closes the browser', async () => {
  expect(await openUntil(null)).toBeNull();
});
