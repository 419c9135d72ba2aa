import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { selectTask } from '../../store/selectors/recordSelectors';
import { Sheet } from '../../ui/Sheet';
import { QuickAddForm } from './QuickAddForm';

function selectTitle(state, { prerequisiteId, dependentId }) {
  const prerequisite = selectTask(state, prerequisiteId);
  const dependent = selectTask(state, dependentId);
  if (prerequisite && dependent) return `Between “${prerequisite.title}” and “${dependent.title}”`;
  if (prerequisite) return `After “${prerequisite.title}”`;
  return dependent ? `Before “${dependent.title}”` : 'New task';
}

/** Stays open for the next task. It closes after a pasted outline, to show the result. */
export function QuickAddSheet({ projectId, prerequisiteId, dependentId, onClose }) {
  const links = { prerequisiteId, dependentId };
  const title = useSelector((state) => selectTitle(state, links));
  const requestReminderPermission = useReminderPermission();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const hasAddedDueDateRef = useRef(false);
  const confirmDiscard = useDiscardGuard(hasUnsavedText, close);

  // The question waits until now, so that it does not interrupt typing.
  function close() {
    onClose();
    if (hasAddedDueDateRef.current) requestReminderPermission();
  }

  function handleAdded({ isOutline, hasDueDate }) {
    hasAddedDueDateRef.current ||= hasDueDate;
    if (isOutline) close();
  }

  return (
    <Sheet title={title} closeLabel="Done" onClose={close} onCloseRequest={confirmDiscard}>
      <QuickAddForm
        projectId={projectId}
        links={links}
        onUnsavedTextChange={setHasUnsavedText}
        onAdded={handleAdded}
      />
    </Sheet>
  );
}
