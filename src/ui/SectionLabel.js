import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ color = 'textMuted', style, children }) {
  return (
    <AppText role="heading" variant="sectionLabel" color={color} style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 18, paddingBottom: 8, paddingHorizontal: 8 },
});
