import { createFakeConnectivity } from '../../test/fakes/device';

const TOKEN_KEY = 'tokens';
const POPUP_POLL_INTERVAL = 300;

export function createBrowserTokenStorage() {
  return {
    load: async () => JSON.parse(localStorage.getItem(TOKEN_KEY)),
    save: async (tokens) => localStorage.setItem(TOKEN_KEY, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  };
}

/** Opens the hosted page in a popup, whose last page, auth.html, broadcasts the redirect URL. */
export function createPopupAuthBrowser() {
  const channel = new BroadcastChannel('auth');
  return {
    redirectUri: `${location.origin}/auth.html`,
    open(url) {
      const popup = window.open(url, 'auth', 'width=390,height=760');
      return new Promise((resolve) => {
        const timer = setInterval(() => {
          if (!popup.closed) return;
          clearInterval(timer);
          setTimeout(resolve, POPUP_POLL_INTERVAL, null);
        }, POPUP_POLL_INTERVAL);
        channel.onmessage = ({ data }) => resolve(data);
      });
    },
  };
}

/** Follows the browser's online state, and can also be set by the dev panel. */
export function createBrowserConnectivity() {
  const connectivity = createFakeConnectivity();
  const copyBrowserState = () => connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', copyBrowserState);
  window.addEventListener('offline', copyBrowserState);
  copyBrowserState();
  return connectivity;
}
