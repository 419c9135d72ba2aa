import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { findValidationError } from '../../domain/validation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useServices } from '../../hooks/useServices';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { updateTask } from '../../store/actions/taskActions';

const SAVE_DELAY = 600;
const SAVE_FAILURE_MESSAGE = 'This could not be saved yet.';

/**
 * Binds an input to the text field `name` of `task`. The input shows the stored value until the
 * first keystroke, and from then on a local draft, which is saved after a pause, on blur, on leaving
 * and on backgrounding. Only typed text is ever written, so an untouched field follows sync.
 * @param {object} field
 * @param {import('yup').StringSchema} field.schema
 * @param {string|null} [field.emptyValue] What is stored for an empty input.
 */
export function useAutosavedField({ task, name, schema, emptyValue = '' }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestDiscard = useDiscardConfirmation();
  const { lifecycle } = useServices();
  const { isReadOnly } = useWriteGuard();
  /** @type {[{ text: string, status: 'pending'|'saved'|'failed' }|null, Function]} */
  const [draft, setDraft] = useState(null);
  const isUnsaved = draft !== null && draft.status !== 'saved';
  const validationMessage = isUnsaved ? findValidationError(schema, draft.text) : null;
  const errorMessage = draft?.status === 'failed' ? SAVE_FAILURE_MESSAGE : validationMessage;

  /** Returns whether everything that was typed is stored. */
  function saveDraft() {
    if (!isUnsaved) return true;
    if (validationMessage !== null) return false;
    // In read-only mode a write opens the Paywall, which would then answer every attempt to leave.
    const isSaved =
      !isReadOnly &&
      dispatch(updateTask(task.id, { [name]: schema.cast(draft.text) || emptyValue }));
    setDraft({ text: draft.text, status: isSaved ? 'saved' : 'failed' });
    return isSaved;
  }

  function finishEditing() {
    if (saveDraft()) setDraft(null);
  }

  const onSaveDue = useEffectEvent(saveDraft);
  const onBeforeRemove = useEffectEvent(async (event) => {
    // Each field listens, and the first that holds unsaved text asks for all of them.
    if (saveDraft() || event.defaultPrevented) return;
    event.preventDefault();
    const isConfirmed = await requestDiscard({
      title: 'Leave without saving?',
      message: `${errorMessage ?? SAVE_FAILURE_MESSAGE} If you leave, what you typed is lost.`,
    });
    if (isConfirmed) navigation.dispatch(event.data.action);
  });

  useEffect(() => {
    if (draft?.status !== 'pending') return undefined;
    const timer = setTimeout(() => onSaveDue(), SAVE_DELAY);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) onSaveDue();
      }),
    [lifecycle],
  );

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => onBeforeRemove(event)),
    [navigation],
  );

  return {
    errorMessage,
    finishEditing,
    inputProps: {
      value: draft?.text ?? task[name] ?? '',
      onChangeText: (text) => setDraft({ text, status: 'pending' }),
      onBlur: finishEditing,
    },
  };
}
