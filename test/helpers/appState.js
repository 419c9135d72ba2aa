import { AppState } from 'react-native';

/** Makes Jest's inert `AppState` behave as the real one. Returns a function that changes it. */
export function mockAppState(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(appState) {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
