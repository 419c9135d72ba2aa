import { useDialogs } from './useDialogs';

/** Returns a sheet's `onCloseRequest`: it asks before closing while `hasUnsavedText` is true. */
export function useDiscardGuard(hasUnsavedText, onClose) {
  const { requestConfirmation } = useDialogs();
  if (!hasUnsavedText) return undefined;

  return async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  };
}
