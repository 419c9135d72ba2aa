import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { createAgendaRange } from '../../domain/agenda';
import { selectAgenda, selectToday } from '../../store/selectors/agendaSelectors';

const EMPTY_AGENDA = { overdueEntries: [], days: [], hasLaterOccurrences: false };

/** A hidden tab keeps its last agenda, so that edits on other screens do not pay for grouping. */
function useFocusedAgenda(range) {
  const isFocused = useIsFocused();
  return useSelector(
    (state) => (isFocused ? selectAgenda(state, range) : EMPTY_AGENDA),
    (previous, next) => next === EMPTY_AGENDA || previous === next,
  );
}

/**
 * The agenda from the week of the picked day on. `pick` is a new object for every `pickDay` call,
 * so that picking the same day again scrolls to it again.
 */
export function useAgenda() {
  const today = useSelector(selectToday);
  const [pick, setPick] = useState({ day: today });
  const [pageCount, setPageCount] = useState(1);
  const pickedDay = Math.max(today, pick.day);
  const { firstDay } = createAgendaRange(today, pickedDay);
  const range = useMemo(
    () => createAgendaRange(today, firstDay, pageCount),
    [today, firstDay, pageCount],
  );

  return {
    agenda: useFocusedAgenda(range),
    range,
    pick,
    pickedDay,
    pickDay(day) {
      setPick({ day });
      if (createAgendaRange(today, day).firstDay !== firstDay) setPageCount(1);
    },
    showMoreOccurrences: () => setPageCount(pageCount + 1),
  };
}
