import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';

/** The buttons that end a date sheet. The one that clears the value shows when `canClear`. */
export function SheetActions({ canClear, clearLabel, onClear, canSave = true, onSave }) {
  return (
    <View style={styles.row}>
      {canClear && (
        <Button label={clearLabel} variant="danger" onPress={onClear} style={styles.button} />
      )}
      <Button label="Save" isDisabled={!canSave} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 110 },
});
