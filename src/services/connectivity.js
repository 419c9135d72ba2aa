import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null until it is known. A request is the better test then.
function isOnline({ isConnected }) {
  return isConnected !== false;
}

export function createConnectivity() {
  // Otherwise iOS probes a Google address every minute, for a value that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `onChange` with the current state, and after each change. */
    subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(isOnline(state))),
    refresh: async () => isOnline(await NetInfo.refresh()),
  };
}
