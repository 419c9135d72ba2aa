import { AccessibilityInfo } from 'react-native';

/** Caches the system's asynchronous answer, so that a screen can read it in its first render. */
export function createScreenReader() {
  let isEnabled = false;
  function setEnabled(value) {
    isEnabled = value;
  }
  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  return { isEnabled: () => isEnabled };
}
