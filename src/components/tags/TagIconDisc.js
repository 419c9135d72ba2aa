import { StyleSheet, View } from 'react-native';

import { TagIcon } from '../../ui/icons';
import { useColors } from '../../ui/useTheme';

export function TagIconDisc({ color }) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { backgroundColor: color }]}>
      <TagIcon size={15} color={colors.onTaskColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
