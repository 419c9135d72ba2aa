import { openAuthSessionAsync } from 'expo-web-browser';

export function createAuthBrowser(redirectUri) {
  return {
    redirectUri,

    /** Resolves to the redirect URL, or to null when the browser closed without reporting one. */
    async open(url) {
      // An ephemeral session spares iOS users a consent alert, and the page keeps no login cookie.
      const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
      return result.type === 'success' ? result.url : null;
    },
  };
}
