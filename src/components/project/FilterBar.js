import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/Chip';
import { XIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';

/** The project's tags as chips, and a chip that shows while completed tasks are hidden. */
export function FilterBar({ tags, filter, onToggleTag, onClearTags, onShowCompleted }) {
  if (tags.length === 0 && !filter.isCompletedHidden) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {filter.isCompletedHidden && (
        <Chip
          label="Completed hidden"
          accessibilityHint="Shows completed tasks"
          isSelected
          trailingIcon={XIcon}
          onPress={onShowCompleted}
        />
      )}
      {tags.length > 0 && (
        <Chip label="All" isSelected={filter.tagIds.length === 0} onPress={onClearTags} />
      )}
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          dotColor={tag.color}
          isSelected={filter.tagIds.includes(tag.id)}
          onPress={() => onToggleTag(tag.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: sizes.screenMargin, gap: 8 },
});
