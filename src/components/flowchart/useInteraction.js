import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

export const IDLE = { type: 'idle' };

function createFocusState(focusTaskId) {
  const interaction = focusTaskId ? { type: 'task', taskId: focusTaskId } : IDLE;
  return { focusTaskId, interaction, touchedTaskId: focusTaskId ?? null };
}

/** A sync, an undo or a filter can remove what is selected. */
function isSubjectInGraph({ taskId, dependency }, graph) {
  if (dependency === undefined) return graph.tasksById.has(taskId);
  return graph.dependencies.some(({ id }) => id === dependency.id);
}

/**
 * Holds what is selected or being linked, and the task that the user touched last. Android's back
 * button ends the interaction before it leaves the screen.
 */
export function useInteraction(graph, focusTaskId) {
  const isScreenFocused = useIsFocused();
  const [state, setState] = useState(() => createFocusState(focusTaskId));
  if (state.focusTaskId !== focusTaskId) setState(createFocusState(focusTaskId));

  const setInteraction = useCallback((interaction) => {
    setState((current) => ({
      ...current,
      interaction,
      touchedTaskId:
        interaction.taskId ?? interaction.dependency?.fromTaskId ?? current.touchedTaskId,
    }));
  }, []);

  const interaction = isSubjectInGraph(state.interaction, graph) ? state.interaction : IDLE;
  const handlesBackButton = isScreenFocused && interaction !== IDLE;

  useEffect(() => {
    if (!handlesBackButton) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setInteraction(IDLE);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackButton, setInteraction]);

  return { interaction, setInteraction, touchedTaskId: state.touchedTaskId };
}
