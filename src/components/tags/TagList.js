import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { selectTaskCountsByTagId } from '../../store/selectors/tagSelectors';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { TagIconDisc } from './TagIconDisc';

function Footer() {
  return (
    <AppText variant="caption" color="textMuted" style={styles.footer}>
      A project shows the tags of its tasks above the flowchart. Tap one there to filter by it.
    </AppText>
  );
}

export function TagList({ tags, onEdit }) {
  const insets = useSafeAreaInsets();
  const taskCounts = useSelector(selectTaskCountsByTagId);
  const { isReadOnly, guardWrite } = useWriteGuard();

  function renderRow({ item: tag, index }) {
    const usage = taskCounts.has(tag.id) ? formatCount(taskCounts.get(tag.id), 'task') : 'No tasks';
    return (
      <CardSegment isFirst={index === 0} isLast={index === tags.length - 1}>
        <ListRow
          aria-label={`${tag.name}, ${usage}`}
          leading={<TagIconDisc color={tag.color} />}
          label={tag.name}
          caption={usage}
          hasChevron={!isReadOnly}
          onPress={guardWrite(() => onEdit(tag))}
          style={styles.row}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={tags}
      keyExtractor={(tag) => tag.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={Footer}
      contentContainerStyle={{
        paddingTop: 6,
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62 },
  footer: { paddingTop: 14, paddingHorizontal: 8 },
});
