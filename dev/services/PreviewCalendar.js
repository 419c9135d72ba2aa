import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayDisc } from '../../src/components/dates/DayDisc';
import { WEEKDAY_NAMES } from '../../src/domain/recurrenceLabels';
import { useDateContext } from '../../src/hooks/useDateContext';
import { AppText } from '../../src/ui/AppText';
import { IconButton } from '../../src/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../src/ui/icons';
import { Touchable } from '../../src/ui/Touchable';

const COLUMN_PERCENT = 14.28;

function DayButton({ day, isSelected, ...touchableProps }) {
  const { now } = useDateContext();
  return (
    <Touchable aria-label={format(day, 'd MMMM yyyy')} style={styles.cell} {...touchableProps}>
      <DayDisc
        label={day.getDate()}
        isSelected={isSelected}
        color={isSameDay(day, now) ? 'primary' : 'text'}
      />
    </Touchable>
  );
}

export function PreviewCalendar({ label, value, minimumDate, onChange }) {
  const [month, setMonth] = useState(startOfMonth(value));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  return (
    <View role="group" aria-label={label}>
      <View style={styles.header}>
        <AppText variant="row" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="sectionLabel"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {name.slice(0, 3)}
          </AppText>
        ))}
        <View style={{ width: `${(getISODay(month) - 1) * COLUMN_PERCENT}%` }} />
        {days.map((day) => (
          <DayButton
            key={day.getDate()}
            day={day}
            isSelected={isSameDay(day, value)}
            isDisabled={day < minimumDate}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14 },
  weekday: { width: `${COLUMN_PERCENT}%`, paddingVertical: 6, textAlign: 'center' },
  cell: { width: `${COLUMN_PERCENT}%`, height: 44, alignItems: 'center', justifyContent: 'center' },
});
