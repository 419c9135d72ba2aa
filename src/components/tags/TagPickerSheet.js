import { useState } from 'react';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Sheet } from '../../ui/Sheet';
import { TagPickerForm } from './TagPickerForm';

export function TagPickerSheet({ taskId, onClose }) {
  const [hasUnsavedName, setHasUnsavedName] = useState(false);
  const confirmDiscard = useDiscardGuard(hasUnsavedName, onClose);
  return (
    <Sheet title="Tags" closeLabel="Done" onClose={onClose} onCloseRequest={confirmDiscard}>
      <TagPickerForm
        taskId={taskId}
        onNameChange={(name) => setHasUnsavedName(name.trim() !== '')}
      />
    </Sheet>
  );
}
