import { TextInput } from 'react-native';

/** Removes two differences between a browser's text fields and a phone's. */
export function emulatePhoneInputs() {
  // The bottom sheet calls this method of React Native, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  // A browser scrolls the page to a field that takes the focus while its sheet is sliding in.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling() {
    focus.call(this, { preventScroll: true });
  };
}
