import { EmptyState } from '../../ui/EmptyState';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { WriteButton } from '../common/WriteButton';

/** The empty state of a tab that a first project, a first task or a template would fill. */
export function GettingStarted({ title, message, actionLabel, onAction, onTemplatesRequested }) {
  return (
    <FirstSyncGate>
      <EmptyState title={title} message={message}>
        <WriteButton label={actionLabel} onPress={onAction} />
        <WriteButton label="Start from a template" variant="plain" onPress={onTemplatesRequested} />
      </EmptyState>
    </FirstSyncGate>
  );
}
