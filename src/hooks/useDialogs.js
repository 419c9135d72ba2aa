import { createContext, use } from 'react';

export const DialogContext = createContext(null);

/**
 * `requestChoice(props of ChoiceSheet)` resolves to the chosen value, or null.
 * `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a
 * boolean.
 */
export function useDialogs() {
  return use(DialogContext);
}
