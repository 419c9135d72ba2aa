import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useDialogs } from '../../hooks/useDialogs';
import { deleteTag } from '../../store/actions/tagActions';
import { selectTags } from '../../store/selectors/recordSelectors';
import { selectTaskCountsByTagId } from '../../store/selectors/tagSelectors';
import { TagIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { RecordList } from '../common/RecordList';
import { SyncBanner } from '../common/SyncBanner';
import { TagFormSheet } from './TagFormSheet';
import { TagRow } from './TagRow';

const EMPTY_STATE = {
  icon: TagIcon,
  title: 'No tags yet',
  message: 'Tag tasks by tool, person or mood, and filter a flowchart down to them.',
};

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
      <RecordList
        records={tags}
        renderRow={(tag, rowProps) => <TagRow tag={tag} {...rowProps} />}
        footnote="A project shows the tags of its tasks above the flowchart. Tap one there to filter by it."
        emptyState={EMPTY_STATE}
        addLabel="New tag"
        onAdd={() => setIsCreating(true)}
        onEdit={(tag) => setEditedTagId(tag.id)}
      />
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
