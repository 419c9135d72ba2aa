import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { DialogContext } from '../../hooks/useDialogs';
import { selectAccountId } from '../../store/slices/sessionSlice';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { SheetProvider } from '../../ui/SheetLayer';

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const dialogCountRef = useRef(0);
  const accountId = useSelector(selectAccountId);

  // A question outlives the screen that asked it, and must not be answered for another account.
  useEffect(() => () => setDialog(null), [accountId]);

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

  // The sheet provider stands inside this context, so that sheets can open dialogs too.
  return (
    <DialogContext value={dialogs}>
      <SheetProvider>
        {children}
        {dialog && <ChoiceSheet key={dialog.key} {...dialog.sheetProps} onAnswer={handleAnswer} />}
      </SheetProvider>
    </DialogContext>
  );
}
