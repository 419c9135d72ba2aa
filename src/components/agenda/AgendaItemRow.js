import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet } from 'react-native';

import { formatDay, formatWeekdayAndDate } from '../../domain/dateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { Button } from '../../ui/Button';
import { Card, CardSegment } from '../../ui/Card';
import { RepeatIcon, SunIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { AgendaEntryRow } from './AgendaEntryRow';

function DayLabel({ day }) {
  const { now, formats } = useDateContext();
  const date = formatWeekdayAndDate(day, now, formats);
  const isNear = differenceInCalendarDays(day, now) <= 1;
  return <SectionLabel>{isNear ? `${formatDay(day, now, formats)} · ${date}` : date}</SectionLabel>;
}

/** @param {{ item: import('./agendaItems').AgendaItem }} props */
export function AgendaItemRow({ item, onShowMoreOccurrences }) {
  switch (item.type) {
    case 'overdueLabel':
      return <SectionLabel color="danger">Overdue</SectionLabel>;
    case 'dayLabel':
      return <DayLabel day={item.day} />;
    case 'freeDay':
      return (
        <Card>
          <ListRow icon={SunIcon} color="textMuted" label="Nothing due" style={styles.freeDay} />
        </Card>
      );
    case 'moreOccurrences':
      return (
        <Button
          label="Show later repeats"
          icon={RepeatIcon}
          variant="soft"
          isCompact
          onPress={onShowMoreOccurrences}
          style={styles.moreButton}
        />
      );
    default: {
      const { view, dueAt, isOccurrence } = item.entry;
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <AgendaEntryRow
            view={view}
            dueAt={dueAt}
            isOccurrence={isOccurrence}
            isOverdue={Date.parse(dueAt) < item.day}
          />
        </CardSegment>
      );
    }
  }
}

const styles = StyleSheet.create({
  freeDay: { minHeight: 56, paddingLeft: 17, gap: 14 },
  moreButton: { marginTop: 20 },
});
