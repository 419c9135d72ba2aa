import { StyleSheet, View } from 'react-native';

import { WEEKDAY_NAMES } from '../../domain/recurrenceLabels';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DayDisc } from './DayDisc';

/** `value` holds ISO weekdays. */
export function WeekdayPicker({ value, onChange }) {
  return (
    <View style={styles.row}>
      {WEEKDAY_NAMES.map((name, index) => {
        const weekday = index + 1;
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday])
            }
            style={styles.option}
          >
            <DayDisc
              label={name[0]}
              fill="surfaceMuted"
              color="textMuted"
              isSelected={isSelected}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the sheet's margins, so that seven touch targets fit on the narrowest phone.
  row: { flexDirection: 'row', marginHorizontal: -14, paddingBottom: 8, justifyContent: 'center' },
  option: {
    flex: 1,
    maxWidth: 52,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
