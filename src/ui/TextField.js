import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { fonts, radii } from './theme';
import { createThemedStyles, useColors, useIsDark } from './useTheme';

// iOS makes the selection translucent by itself. Android paints the colour as it is, behind the text.
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

/** An input without a frame. In a sheet it needs `isInSheet`, so that the sheet avoids the keyboard. */
export function PlainInput({ label, isInSheet = false, style, ...inputProps }) {
  const colors = useColors();
  const isDark = useIsDark();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={`${colors.accent}${SELECTION_ALPHA}`}
      selectionHandleColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[{ color: colors.text }, style]}
      {...inputProps}
    />
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel" color="textMuted">
          {label}
        </AppText>
      )}
      <PlainInput
        label={label}
        style={[styles.input, inputStyle, error && styles.invalid]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
}));
