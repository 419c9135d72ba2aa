import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FlowIllustration } from './FlowIllustration';
import { IconDisc } from './IconDisc';

/** Fills the space that it is given. `children` are the buttons that offer the next step. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon ? <IconDisc icon={icon} size={76} tone={tone} /> : <FlowIllustration />}
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: 32,
    paddingTop: 16,
    paddingBottom: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
  },
  text: { maxWidth: 304, paddingTop: 6, gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 304, gap: 6 },
});
