import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '../../ui/Chip';

export function ProjectChoice({ projects, selectedId, onSelect }) {
  return (
    <ScrollView
      horizontal
      aria-label="Project"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {projects.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -20, marginVertical: -6 },
  content: { paddingHorizontal: 20, gap: 8 },
});
