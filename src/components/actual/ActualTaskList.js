import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  selectActionableGroups,
  selectWaitingSections,
} from '../../store/selectors/actualSelectors';
import { AppText } from '../../ui/AppText';
import { FlowIllustration } from '../../ui/FlowIllustration';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { LocationNote } from '../places/LocationNote';
import { ActualTaskRow } from './ActualTaskRow';
import { GroupLabel } from './GroupLabel';
import { HiddenDeadlineCard } from './HiddenDeadlineCard';
import { listActualItems } from './listItems';
import { SectionSubheading } from './SectionSubheading';
import { SectionToggle } from './SectionToggle';
import { RowTransitionContext, TransitionCell } from './TransitionCell';
import { useRowTransition } from './useRowTransition';

export const NOTHING_ACTIONABLE_MESSAGE = 'Nothing actionable — add tasks in a project.';

function ListHeader({ isEverythingWaiting }) {
  return (
    <>
      <LocationNote />
      <HiddenDeadlineCard />
      {isEverythingWaiting && (
        <View style={styles.waiting}>
          <FlowIllustration width={150} />
          <AppText variant="cardTitle" style={styles.waitingText}>
            {NOTHING_ACTIONABLE_MESSAGE}
          </AppText>
        </View>
      )}
    </>
  );
}

export function ActualTaskList() {
  const listRef = useRef(null);
  const { isTransitioning, beginTransition } = useRowTransition(listRef);
  const actionableGroups = useSelector(selectActionableGroups);
  const waitingSections = useSelector(selectWaitingSections);
  const [expandedStates, setExpandedStates] = useState([]);
  useScrollToTop(listRef);

  const items = useMemo(
    () => listActualItems(actionableGroups, waitingSections, expandedStates),
    [actionableGroups, waitingSections, expandedStates],
  );

  async function toggleSection(state) {
    await beginTransition();
    setExpandedStates((states) =>
      states.includes(state) ? states.filter((other) => other !== state) : [...states, state],
    );
  }

  function renderItem({ item: { type, key, ...itemProps } }) {
    if (type === 'label') return <GroupLabel groupKey={key} {...itemProps} />;
    if (type === 'subheading') return <SectionSubheading title={itemProps.title} />;
    if (type === 'toggle') return <SectionToggle {...itemProps} onToggle={toggleSection} />;
    return <ActualTaskRow {...itemProps} onBeforeLayoutChange={beginTransition} />;
  }

  return (
    <RowTransitionContext value={isTransitioning}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        CellRendererComponent={TransitionCell}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // Otherwise a task that becomes the most urgent would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ListHeader isEverythingWaiting={actionableGroups.length === 0} />}
        contentContainerStyle={styles.content}
      />
    </RowTransitionContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: ADD_BUTTON_CLEARANCE },
  waiting: { paddingTop: 48, paddingBottom: 20, alignItems: 'center', gap: 24 },
  waitingText: { maxWidth: 280, textAlign: 'center' },
});
