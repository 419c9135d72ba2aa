import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TriangleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';

export function FailureScreen({ title, message, actionLabel, onAction }) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlertIcon} tone="warning" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
