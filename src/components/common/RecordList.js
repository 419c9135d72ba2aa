import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { PlusIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from './AddButton';
import { FirstSyncGate } from './FirstSyncGate';
import { WriteButton } from './WriteButton';

/**
 * The account's tags or places in one card, with the button that adds one.
 * @param {object} props
 * @param {(record: object, rowProps: object) => import('react').ReactNode} props.renderRow Returns
 *   a `ListRow` that has `rowProps`.
 * @param {{ icon: Function, title: string, message: string }} props.emptyState
 */
export function RecordList({
  records,
  renderRow,
  header,
  footnote,
  emptyState,
  addLabel,
  onAdd,
  onEdit,
}) {
  const insets = useSafeAreaInsets();
  const { isReadOnly, guardWrite } = useWriteGuard();

  if (records.length === 0) {
    return (
      <FirstSyncGate>
        <EmptyState {...emptyState}>
          <WriteButton label={addLabel} icon={PlusIcon} onPress={onAdd} />
        </EmptyState>
      </FirstSyncGate>
    );
  }

  function renderItem({ item: record, index }) {
    const onPress = guardWrite(() => onEdit(record));
    return (
      <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
        {renderRow(record, { hasChevron: !isReadOnly, onPress, style: styles.row })}
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={
          <AppText variant="caption" color="textMuted" style={styles.footnote}>
            {footnote}
          </AppText>
        }
        contentContainerStyle={{
          paddingTop: 6,
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE,
        }}
      />
      <AddButton label={addLabel} onPress={onAdd} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62 },
  footnote: { paddingTop: 14, paddingHorizontal: 8 },
});
