import { StyleSheet, View } from 'react-native';

import { CheckIcon } from './icons';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useColors } from './useTheme';

/** Each item holds the props of a `ListRow`, plus `isSelected`. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose }) {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(({ onPress, isSelected, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            aria-selected={isSelected}
            trailing={isSelected && <CheckIcon size={20} color={colors.primary} />}
            style={styles.row}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: 0 },
});
