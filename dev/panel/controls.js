import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/ui/AppText';
import { Chip } from '../../src/ui/Chip';

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** `options` maps each label to the value that `onChange` receives. */
export function OptionChips({ options, value, onChange }) {
  return (
    <View style={styles.chips}>
      {Object.entries(options).map(([label, option]) => (
        <Chip
          key={label}
          label={label}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

export function TextLines({ lines, emptyText }) {
  return (lines.length > 0 ? lines : [emptyText]).map((line, index) => (
    <AppText key={index} variant="caption" color={lines.length > 0 ? 'text' : 'textMuted'}>
      {line}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
