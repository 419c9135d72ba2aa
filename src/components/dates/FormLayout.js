import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

/**
 * The title and buttons of a date sheet. Save stands at the top, because on a small phone the
 * calendar fills the sheet. The button that clears the value shows when `canClear`.
 */
export function FormLayout({
  title,
  canSave = true,
  onSave,
  canClear,
  clearLabel,
  onClear,
  children,
}) {
  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={1.7}
          style={styles.title}
        >
          {title}
        </AppText>
        <Button label="Save" isCompact isDisabled={!canSave} onPress={onSave} />
      </View>
      {children}
      {canClear && <Button label={clearLabel} variant="danger" isCompact onPress={onClear} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
