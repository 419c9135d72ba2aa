import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// `isConnected` is null until it is known. A request is the better test then.
function isOnline({ isConnected }) {
  return isConnected !== false;
}

export function createConnectivity() {
  // Otherwise iOS probes a Google address every minute, for a value that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /**
     * Calls `onChange` with the current state, and after each change. A switch between Wi-Fi and
     * cellular is reported as a disconnection, because it breaks open sockets without an event.
     */
    subscribe(onChange) {
      let connectedType = null;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        const previousType = connectedType;
        connectedType = state.isConnected ? state.type : null;
        if (previousType && connectedType && previousType !== connectedType) onChange(false);
        onChange(isOnline(state));
      });
      // iOS does not report the changes that happen while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') NetInfo.refresh();
      });
      return function unsubscribe() {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
    refresh: async () => isOnline(await NetInfo.refresh()),
  };
}
