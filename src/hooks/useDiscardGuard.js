import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Returns a sheet's `onCloseRequest`: it asks before closing while `hasUnsavedText` is true. */
export function useDiscardGuard(hasUnsavedText, onClose) {
  const requestDiscard = useDiscardConfirmation();
  if (!hasUnsavedText) return undefined;

  return async function confirmDiscard() {
    if (await requestDiscard({ title: 'Discard what you typed?' })) onClose();
  };
}
