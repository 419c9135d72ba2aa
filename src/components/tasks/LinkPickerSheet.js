import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { foldText } from '../../domain/foldText';
import { listLinkCandidates } from '../../domain/taskLinks';
import { taskTitleSchema } from '../../domain/validation';
import { createDependency } from '../../store/actions/dependencyActions';
import { createTask } from '../../store/actions/taskActions';
import { AppText } from '../../ui/AppText';
import { PlusIcon, UnlinkIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { RowStateIcon } from './RowStateIcon';

const TEXTS = {
  prerequisite: {
    title: 'What must be done first?',
    cycleReason: 'It comes later, so a link would create a loop.',
  },
  dependent: {
    title: 'What does this task unlock?',
    cycleReason: 'It comes first, so a link would create a loop.',
  },
};

function CandidateRow({ candidate: { view, closesCycle }, cycleReason, onSelect }) {
  const { task, state } = view;
  if (closesCycle) {
    return (
      <ListRow
        accessible
        role="button"
        aria-disabled
        icon={UnlinkIcon}
        color="textMuted"
        label={task.title}
        caption={cycleReason}
        style={styles.row}
      />
    );
  }
  return (
    <ListRow
      leading={<RowStateIcon state={state} />}
      label={task.title}
      value={state === 'done' ? 'Done' : undefined}
      onPress={() => onSelect(task.id)}
      style={styles.row}
    />
  );
}

function CandidateList({ projectView, taskId, relation, onClose }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const query = foldText(useDeferredValue(text));
  const isPrerequisite = relation === 'prerequisite';

  const candidates = useMemo(
    () =>
      listLinkCandidates(projectView, taskId, relation).map((candidate) => ({
        ...candidate,
        foldedTitle: foldText(candidate.view.task.title),
      })),
    [projectView, taskId, relation],
  );
  const matches = useMemo(
    () => candidates.filter(({ foldedTitle }) => foldedTitle.includes(query)),
    [candidates, query],
  );
  const newTitle = taskTitleSchema.cast(text);
  const canCreate =
    taskTitleSchema.isValidSync(text) && !matches.some(({ foldedTitle }) => foldedTitle === query);

  function linkTask(otherTaskId) {
    const taskIds = isPrerequisite ? [otherTaskId, taskId] : [taskId, otherTaskId];
    if (dispatch(createDependency(...taskIds))) onClose();
  }

  function createLinkedTask() {
    const fields = { projectId: projectView.project.id, title: newTitle };
    const links = isPrerequisite ? { dependentId: taskId } : { prerequisiteId: taskId };
    if (dispatch(createTask(fields, links)) !== null) onClose();
  }

  return (
    <>
      <TextField
        isInSheet
        isLabelHidden
        label="Find or create a task"
        placeholder="Find or create a task"
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={({ view }) => view.task.id}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            cycleReason={TEXTS[relation].cycleReason}
            onSelect={linkTask}
          />
        )}
        ListFooterComponent={
          canCreate && (
            <ListRow
              icon={PlusIcon}
              color="primary"
              label={`Create “${newTitle}”`}
              onPress={createLinkedTask}
              style={styles.row}
            />
          )
        }
        ListEmptyComponent={
          <AppText color="textMuted" style={styles.hint}>
            {query === ''
              ? 'This project has no other task to link. Type a title to create one.'
              : 'No task to link matches.'}
          </AppText>
        }
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      />
    </>
  );
}

/** Picks, or creates, a task of the same project that becomes the `relation` of `taskId`. */
export function LinkPickerSheet(props) {
  return (
    <Sheet
      title={TEXTS[props.relation].title}
      closeLabel="Cancel"
      hasOwnList
      onClose={props.onClose}
    >
      <CandidateList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  hint: { paddingVertical: 8 },
});
