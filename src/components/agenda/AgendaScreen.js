import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';

import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarDaysIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { TabHeader } from '../common/TabHeader';
import { listAgendaItems } from './agendaItems';
import { AgendaList } from './AgendaList';
import { useAgenda } from './useAgenda';
import { WeekStrip } from './WeekStrip';

export function AgendaScreen({ navigation }) {
  const { agenda, range, pick, pickedDay, pickDay, showMoreOccurrences } = useAgenda();
  const [scrolledDay, setScrolledDay] = useState(null);
  const items = useMemo(
    () => listAgendaItems(agenda, range, pickedDay),
    [agenda, range, pickedDay],
  );
  const { today } = range;
  const selectedDay = Math.max(today, scrolledDay ?? pickedDay);
  const isEmpty =
    range.firstDay === today && agenda.overdueEntries.length === 0 && agenda.days.length === 0;

  function jumpToDay(day) {
    setScrolledDay(null);
    pickDay(day);
  }

  if (isEmpty) {
    return (
      <Screen>
        <TabHeader title="Agenda" subtitle={format(today, 'MMMM yyyy')} />
        <FirstSyncGate>
          <EmptyState
            icon={CalendarDaysIcon}
            title="Nothing is scheduled"
            message="Give a task a due date, and it shows here on its day."
          >
            <Button label="Go to your projects" onPress={() => navigation.navigate('Projects')} />
          </EmptyState>
        </FirstSyncGate>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Agenda" subtitle={format(selectedDay, 'MMMM yyyy')}>
        {selectedDay !== today && <Chip label="Today" onPress={() => jumpToDay(today)} />}
      </TabHeader>
      <WeekStrip today={today} selectedDay={selectedDay} days={agenda.days} onPickDay={jumpToDay} />
      <AgendaList
        items={items}
        pick={pick}
        pickedDay={pickedDay}
        onScrollToDay={setScrolledDay}
        onShowMoreOccurrences={showMoreOccurrences}
      />
    </Screen>
  );
}
