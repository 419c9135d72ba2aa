import { StyleSheet, View } from 'react-native';

import { formatDayAndTime } from '../../domain/dateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { Chip } from '../../ui/Chip';
import { CalendarIcon, TagIcon, XIcon } from '../../ui/icons';

/** What was read from the title. `onKeepAsText` receives the words behind the pressed chip. */
export function ParsedChips({ parsedTask: { due, tagNames }, onKeepAsText }) {
  const { now, formats } = useDateContext();
  const chips = tagNames.map((name) => ({ icon: TagIcon, label: name, text: `#${name}` }));
  if (due) {
    const label = formatDayAndTime(due.dueAt, now, formats);
    chips.unshift({ icon: CalendarIcon, label, text: due.text });
  }

  return (
    <View style={styles.chips}>
      {chips.map(({ text, ...chipProps }) => (
        <Chip
          key={text}
          {...chipProps}
          isSelected
          trailingIcon={XIcon}
          accessibilityHint="Keeps these words in the title instead"
          onPress={() => onKeepAsText(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
