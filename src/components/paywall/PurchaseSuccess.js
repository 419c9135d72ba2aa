import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../../ui/EmptyState';
import { CheckIcon } from '../../ui/icons';

const TITLE = 'Thenly is yours';

export function PurchaseSuccess() {
  const { haptics } = useServices();

  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, [haptics]);

  return (
    <EmptyState
      icon={CheckIcon}
      title={TITLE}
      message="Thank you. The full version is unlocked on every device that you sign in to."
    />
  );
}
