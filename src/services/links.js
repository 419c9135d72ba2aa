import { addEventListener, getInitialURL, openSettings } from 'expo-linking';

export function createLinks() {
  return {
    openSettings,

    /** Calls `onUrl` with the URL that launched the app, if any, and with each later one. */
    subscribe(onUrl) {
      const subscription = addEventListener('url', ({ url }) => onUrl(url));
      getInitialURL().then((url) => url && onUrl(url));
      return () => subscription.remove();
    },
  };
}
