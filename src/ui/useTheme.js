import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './theme';

export function useIsDark() {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDark() ? darkColors : lightColors;
}

/** Creates a hook that returns the style sheet which `defineStyles` gives for the current theme. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
