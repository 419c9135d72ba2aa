import { AppState } from 'react-native';

export function createLifecycle() {
  return {
    /**
     * Calls `onChange` with whether the app is in the foreground, now and after each change. iOS is
     * `inactive` under a system alert, which still counts as the foreground.
     */
    subscribe(onChange) {
      const reportState = (appState) => onChange(appState !== 'background');
      const subscription = AppState.addEventListener('change', reportState);
      reportState(AppState.currentState);
      return () => subscription.remove();
    },
  };
}
