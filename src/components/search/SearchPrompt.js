import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTags } from '../../store/selectors/recordSelectors';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { SearchIcon } from '../../ui/icons';

const MAX_SUGGESTED_TAGS = 6;

/** Shows while the field is empty, and offers tags as ready-made searches. */
export function SearchPrompt({ onSearch }) {
  const tags = useSelector(selectTags);
  return (
    <EmptyState
      icon={SearchIcon}
      title="Find anything"
      message="Search projects, titles, notes, tags and the people you delegated to."
    >
      <View style={styles.chips}>
        {tags.slice(0, MAX_SUGGESTED_TAGS).map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            dotColor={tag.color}
            onPress={() => onSearch(`#${tag.name}`)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
