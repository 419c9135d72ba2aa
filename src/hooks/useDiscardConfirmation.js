import { useDialogs } from './useDialogs';

/** Returns a function that asks `{ title, message }` and resolves to whether to discard the input. */
export function useDiscardConfirmation() {
  const { requestConfirmation } = useDialogs();
  return function requestDiscard(question) {
    return requestConfirmation({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  };
}
