import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until `hide` is called. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
