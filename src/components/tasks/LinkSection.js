import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { describeTaskState } from '../../domain/stateLabels';
import { listTaskLinks } from '../../domain/taskLinks';
import { formatNumber, summarizeTitles } from '../../domain/text';
import { useDateContext } from '../../hooks/useDateContext';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { deleteDependency } from '../../store/actions/dependencyActions';
import { selectProjectView } from '../../store/selectors/viewSelectors';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ChevronDownIcon, PlusIcon, TriangleAlertIcon, XIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { DueChip } from '../common/DueChip';
import { LinkPickerSheet } from './LinkPickerSheet';
import { RowStateIcon } from './RowStateIcon';

// The rows are not virtualized, and a task can have thousands of links.
const PAGE_SIZE = 20;

const TEXTS = {
  prerequisite: {
    heading: 'Depends on',
    addLabel: 'Add a task that this depends on',
    lateReason: 'due after this task, but must be done first',
  },
  dependent: {
    heading: 'Unlocks',
    addLabel: 'Add a task that this unlocks',
    lateReason: 'due before this task, but must wait for it',
  },
};

function describeLateLinks(lateLinks, relation) {
  const titles = summarizeTitles(lateLinks.map(({ view }) => view.task));
  return `${titles} ${lateLinks.length === 1 ? 'is' : 'are'} ${TEXTS[relation].lateReason}.`;
}

function LinkRow({ link: { dependencyId, view, isSatisfied }, relation }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const { now, formats } = useDateContext();
  const { task, state } = view;
  const isDone = state === 'done';
  const isOccurrenceDone = relation === 'prerequisite' && isSatisfied && !isDone;

  return (
    <View style={styles.link}>
      <ListRow
        leading={<RowStateIcon state={isOccurrenceDone ? 'done' : state} />}
        label={task.title}
        aria-valuetext={describeTaskState(view, now, formats)}
        caption={isOccurrenceDone ? 'Done for this time' : undefined}
        color={isDone ? 'textMuted' : undefined}
        labelStyle={isDone && styles.doneTitle}
        badge={task.dueAt !== null && !isDone && <DueChip dueAt={task.dueAt} />}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id }, { pop: true })}
        style={styles.linkBody}
      />
      <IconButton
        icon={XIcon}
        label={`Remove the link to ${task.title}`}
        color="textMuted"
        size={18}
        isLocked={isReadOnly}
        onPress={guardWrite(() => dispatch(deleteDependency(dependencyId)))}
      />
    </View>
  );
}

/** Lists, adds and removes the tasks that have `relation` to `task`. */
export function LinkSection({ task, relation }) {
  const projectView = useSelector((state) => selectProjectView(state, task.projectId));
  const { isReadOnly, guardWrite } = useWriteGuard();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const links = listTaskLinks(projectView, task.id, relation);
  const lateLinks = links.filter(({ isLate }) => isLate);

  return (
    <View>
      <SectionLabel style={styles.heading}>{TEXTS[relation].heading}</SectionLabel>
      {lateLinks.length > 0 && (
        <Banner
          icon={TriangleAlertIcon}
          message={describeLateLinks(lateLinks, relation)}
          style={styles.warning}
        />
      )}
      <Card hasDividers>
        {links.slice(0, visibleCount).map((link) => (
          <LinkRow key={link.dependencyId} link={link} relation={relation} />
        ))}
        {links.length > visibleCount && (
          <ListRow
            icon={ChevronDownIcon}
            color="textMuted"
            label="Show more"
            value={formatNumber(links.length - visibleCount)}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        <ListRow
          icon={PlusIcon}
          color="primary"
          label="Add a task"
          aria-label={TEXTS[relation].addLabel}
          isLocked={isReadOnly}
          onPress={guardWrite(() => setIsPickerOpen(true))}
        />
      </Card>
      {isPickerOpen && (
        <LinkPickerSheet
          projectView={projectView}
          taskId={task.id}
          relation={relation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 8 },
  warning: { marginBottom: 8 },
  link: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  linkBody: { flex: 1, paddingRight: 0 },
  doneTitle: { textDecorationLine: 'line-through' },
});
