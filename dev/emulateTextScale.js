import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

function scaleStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, textScale) {
  if (textScale === 1 || !allowFontScaling) return style;
  const multiplier = Math.min(textScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

/** Adds a phone's text size setting, which react-native-web lacks. Returns its setter. */
export function emulateTextScale() {
  let textScale = 1;

  // This listener is the first, so every other one receives the changed `fontScale`.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = textScale;
  });

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const { fontScale } = useWindowDimensions();
      return render({ ...props, style: scaleStyle(props, fontScale) }, ref);
    };
  }

  return function setTextScale(value) {
    textScale = value;
    globalThis.visualViewport.dispatchEvent(new Event('resize'));
  };
}
