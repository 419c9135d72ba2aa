import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Divider } from '../../ui/Card';
import { sizes } from '../../ui/theme';
import { AgendaItemRow } from './AgendaItemRow';
import { getAgendaItemKey } from './agendaItems';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 50 };

/** Scrolls to `pickedDay` whenever `pick` changes, and reports the day at the top to the strip. */
export function AgendaList({ items, pick, pickedDay, onScrollToDay, onShowMoreOccurrences }) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  // A short list cannot bring the picked day to the top, which must not change the selection.
  const isUserScrollingRef = useRef(false);

  const scrollToPickedDay = useEffectEvent(() => {
    isUserScrollingRef.current = false;
    const index = items.findIndex(({ day }) => day === pickedDay);
    if (index === 0) listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    else listRef.current.scrollToIndex({ index, animated: !isMotionReduced });
  });
  useEffect(() => {
    scrollToPickedDay();
  }, [pick]);

  function handleViewableItemsChanged({ viewableItems: [topToken] }) {
    if (isUserScrollingRef.current && topToken?.item) onScrollToDay(topToken.item.day);
  }

  function handleTouchStart() {
    isUserScrollingRef.current = true;
  }

  return (
    <View onTouchStart={handleTouchStart} style={styles.container}>
      <Divider />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getAgendaItemKey}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <AgendaItemRow item={item} onShowMoreOccurrences={onShowMoreOccurrences} />
        )}
        // The anchor row can move to another day, and the list must not follow it there.
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: 32 },
});
