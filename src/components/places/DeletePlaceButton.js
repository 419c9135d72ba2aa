import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useDialogs } from '../../hooks/useDialogs';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { deletePlace } from '../../store/actions/placeActions';
import { selectOpenTaskCountsByPlaceId } from '../../store/selectors/placeSelectors';
import { IconButton } from '../../ui/IconButton';
import { TrashIcon } from '../../ui/icons';

export function DeletePlaceButton({ place, onDeleted }) {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const taskCount = useSelector(selectOpenTaskCountsByPlaceId).get(place.id) ?? 0;

  async function requestDeletion() {
    const isConfirmed =
      taskCount === 0 ||
      (await requestConfirmation({
        title: `Delete “${place.name}”?`,
        message: `The place is removed from ${formatCount(taskCount, 'open task')}. No task is deleted.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed && dispatch(deletePlace(place))) onDeleted();
  }

  return (
    <IconButton
      icon={TrashIcon}
      label="Delete place"
      color="danger"
      isLocked={isReadOnly}
      onPress={guardWrite(requestDeletion)}
    />
  );
}
