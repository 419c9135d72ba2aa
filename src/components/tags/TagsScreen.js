import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useDialogs } from '../../hooks/useDialogs';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { deleteTag } from '../../store/actions/tagActions';
import { selectTags } from '../../store/selectors/recordSelectors';
import { selectTaskCountsByTagId } from '../../store/selectors/tagSelectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PlusIcon, TagIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { AddButton } from '../common/AddButton';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { SyncBanner } from '../common/SyncBanner';
import { TagFormSheet } from './TagFormSheet';
import { TagList } from './TagList';

function NoTags({ onCreate }) {
  const { isReadOnly, guardWrite } = useWriteGuard();
  return (
    <FirstSyncGate>
      <EmptyState
        icon={TagIcon}
        title="No tags yet"
        message="Tag tasks by tool, person or mood, and filter a flowchart down to them."
      >
        <Button
          label="New tag"
          icon={PlusIcon}
          isLocked={isReadOnly}
          onPress={guardWrite(onCreate)}
        />
      </EmptyState>
    </FirstSyncGate>
  );
}

export function TagsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();
  const tags = useSelector(selectTags);
  const taskCounts = useSelector(selectTaskCountsByTagId);
  const [isCreating, setIsCreating] = useState(false);
  const [editedTagId, setEditedTagId] = useState(null);
  const editedTag = tags.find((tag) => tag.id === editedTagId);

  async function requestTagDeletion(tag) {
    setEditedTagId(null);
    const isConfirmed =
      !taskCounts.has(tag.id) ||
      (await requestConfirmation({
        title: `Delete “${tag.name}”?`,
        message: `The tag is removed from ${formatCount(taskCounts.get(tag.id), 'task')}. No task is deleted.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) dispatch(deleteTag(tag));
  }

  return (
    <Screen>
      <StackHeader title="Tags" onBack={() => navigation.goBack()} />
      <SyncBanner />
      {tags.length === 0 ? (
        <NoTags onCreate={() => setIsCreating(true)} />
      ) : (
        <>
          <TagList tags={tags} onEdit={(tag) => setEditedTagId(tag.id)} />
          <AddButton label="New tag" onPress={() => setIsCreating(true)} />
        </>
      )}
      {isCreating && <TagFormSheet onClose={() => setIsCreating(false)} />}
      {editedTag && (
        <TagFormSheet
          tag={editedTag}
          onDelete={() => requestTagDeletion(editedTag)}
          onClose={() => setEditedTagId(null)}
        />
      )}
    </Screen>
  );
}
