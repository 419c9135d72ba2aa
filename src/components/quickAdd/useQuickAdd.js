import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { readPastedOutline } from '../../domain/outlinePlan';
import { parseQuickAdd } from '../../domain/quickAdd';
import { findValidationError, taskTitleSchema } from '../../domain/validation';
import { useDateContext } from '../../hooks/useDateContext';
import { useServices } from '../../hooks/useServices';
import { createOutlineTasks, createParsedTask } from '../../store/actions/quickAddActions';

/**
 * The state of the quick-add form. Text of several lines is an `outline`, and one line is a
 * `parsedTask`. `isSequential` chains the tasks of either. `submit` returns whether it added them.
 */
export function useQuickAdd({ projectId, prerequisiteId, dependentId }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { now, formats } = useDateContext();
  const [text, setText] = useState('');
  const [literalTexts, setLiteralTexts] = useState([]);
  const [isSequential, setIsSequential] = useState(false);
  const [previousTask, setPreviousTask] = useState(null);
  const [isEmptySubmitted, setIsEmptySubmitted] = useState(false);

  const outline = useMemo(() => readPastedOutline(text), [text]);
  const parsedTask = outline ? null : parseQuickAdd(text, { now, formats, literalTexts });
  const error = outline ? outline.error : findValidationError(taskTitleSchema, parsedTask.title);

  function changeText(nextText) {
    setText(nextText);
    setIsEmptySubmitted(false);
  }

  function submit() {
    setIsEmptySubmitted(text.trim() === '');
    if (error !== null) return false;

    const followsPreviousTask = isSequential && previousTask !== null;
    const links = {
      prerequisiteId: followsPreviousTask ? previousTask.id : prerequisiteId,
      dependentId,
    };
    const taskIds = dispatch(
      outline
        ? createOutlineTasks(projectId, { lines: outline.lines, isSequential }, links)
        : createParsedTask(projectId, parsedTask, links),
    );
    if (taskIds === null) return false;

    haptics.signalContact();
    setPreviousTask(parsedTask && { id: taskIds[0], title: parsedTask.title });
    setText('');
    setLiteralTexts([]);
    return true;
  }

  return {
    text,
    outline,
    parsedTask,
    error: text.trim() !== '' || isEmptySubmitted ? error : null,
    isSequential,
    previousTask,
    changeText,
    setIsSequential,
    keepAsText: (literalText) => setLiteralTexts([...literalTexts, literalText]),
    submit,
  };
}
