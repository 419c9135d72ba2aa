import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { selectSearchResults } from '../../store/selectors/searchSelectors';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SearchIcon } from '../../ui/icons';
import { SectionLabel } from '../../ui/SectionLabel';
import { sizes } from '../../ui/theme';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { ProjectResultRow } from './ProjectResultRow';
import { TaskResultRow } from './TaskResultRow';

const ROW_COMPONENTS = { project: ProjectResultRow, task: TaskResultRow };

function listSectionItems(type, noun, views) {
  if (views.length === 0) return [];
  const rows = views.map((view, index) => ({
    type,
    key: view[type].id,
    view,
    isFirst: index === 0,
    isLast: index === views.length - 1,
  }));
  return [{ type: 'label', key: noun, label: formatCount(views.length, noun) }, ...rows];
}

function listItems({ projectViews, openViews, doneViews }) {
  return [
    ...listSectionItems('project', 'project', projectViews),
    ...listSectionItems('task', 'open task', openViews),
    ...listSectionItems('task', 'completed task', doneViews),
  ];
}

export const SearchResults = memo(function SearchResults({ query }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const results = useSelector((state) => selectSearchResults(state, query));
  const items = useMemo(() => listItems(results), [results]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item: { type, label, view, isFirst, isLast } }) {
    if (type === 'label') return <SectionLabel>{label}</SectionLabel>;
    const Row = ROW_COMPONENTS[type];
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row view={view} terms={results.terms} />
      </CardSegment>
    );
  }

  if (items.length === 0) {
    return (
      <FirstSyncGate>
        <EmptyState
          icon={SearchIcon}
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        />
      </FirstSyncGate>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: insets.bottom + sizes.screenMargin,
      }}
    />
  );
});
