import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';

import { DialogContext } from '../../hooks/useDialogs';
import { ChoiceSheet } from '../../ui/ChoiceSheet';

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const dialogCountRef = useRef(0);

  const dialogs = useMemo(() => {
    function requestChoice(sheetProps) {
      dialogCountRef.current += 1;
      return new Promise((resolve) =>
        setDialog({ key: dialogCountRef.current, sheetProps, resolve }),
      );
    }

    async function requestConfirmation({ confirmLabel, isDestructive = false, ...sheetProps }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const choices = [{ value: true, label: confirmLabel, variant }];
      return (await requestChoice({ ...sheetProps, choices })) === true;
    }

    return { requestChoice, requestConfirmation };
  }, []);

  function handleAnswer(value) {
    setDialog((currentDialog) => (currentDialog === dialog ? null : currentDialog));
    dialog.resolve(value);
  }

  // The modal provider stands inside this context, so that sheets can open dialogs too.
  return (
    <DialogContext value={dialogs}>
      <BottomSheetModalProvider>
        {children}
        {dialog && <ChoiceSheet key={dialog.key} {...dialog.sheetProps} onAnswer={handleAnswer} />}
      </BottomSheetModalProvider>
    </DialogContext>
  );
}
