import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { suggestColor } from '../../domain/colors';
import { createUniqueTagNameSchema } from '../../domain/tags';
import { createTag, updateTag } from '../../store/actions/tagActions';
import { selectTags } from '../../store/selectors/recordSelectors';
import { Button } from '../../ui/Button';
import { TrashIcon } from '../../ui/icons';
import { NameColorSheet } from '../common/NameColorSheet';

/** Edits `tag`, or creates one when it is absent. */
export function TagFormSheet({ tag, onDelete, onClose }) {
  const dispatch = useDispatch();
  const tags = useSelector(selectTags);
  const [initialValues] = useState(() => ({
    name: tag?.name ?? '',
    color: tag?.color ?? suggestColor(tags),
  }));

  function saveTag(values, changedValues) {
    if (dispatch(tag ? updateTag(tag.id, changedValues) : createTag(values))) {
      onClose();
    }
  }

  return (
    <NameColorSheet
      title={tag ? 'Edit tag' : 'New tag'}
      placeholder="Errands"
      submitLabel={tag ? 'Save' : 'Create tag'}
      initialValues={initialValues}
      nameSchema={createUniqueTagNameSchema(tags, tag)}
      onSubmit={saveTag}
      onClose={onClose}
    >
      {tag && <Button label="Delete tag" icon={TrashIcon} variant="danger" onPress={onDelete} />}
    </NameColorSheet>
  );
}
