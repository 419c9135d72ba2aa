import { StyleSheet, View } from 'react-native';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { PlainInput } from '../../ui/TextField';
import { sizes, typography } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/**
 * The input of a `useAutosavedField` result, with its error. In read-only mode it is text that
 * leads to the Paywall.
 */
export function AutosavedInput({
  field,
  variant,
  maxFontSizeMultiplier = 2,
  style,
  ...inputProps
}) {
  const { isReadOnly, guardWrite } = useWriteGuard();
  const { value } = field.inputProps;
  return (
    <View>
      {isReadOnly ? (
        <Touchable onPress={guardWrite(field.finishEditing)} style={[styles.input, style]}>
          <AppText
            variant={variant}
            color={value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {value || inputProps.placeholder}
          </AppText>
        </Touchable>
      ) : (
        <PlainInput
          multiline
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          scrollEnabled={false}
          textAlignVertical="top"
          style={[typography[variant], styles.input, style]}
          {...inputProps}
          {...field.inputProps}
        />
      )}
      <FieldError message={field.errorMessage} style={styles.error} />
    </View>
  );
}

/** Makes the return key close the keyboard, for text that wraps but holds no line break. */
export const SINGLE_LINE_PROPS = { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' };

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingHorizontal: 0, paddingTop: 10, paddingBottom: 6 },
  error: { paddingBottom: 8 },
});
